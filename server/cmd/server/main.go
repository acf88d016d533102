// Command server runs and administers the Koyoi API. docs/deployment.md describes its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/logging"
	"koyoi.app/server/internal/moderation"
)

const usage = `usage: server <command>

  serve                     run the HTTP server and the job worker
  migrate                   apply pending database migrations
  grant-moderator <handle>  give a member the moderator role`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, variables map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx, variables)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate(ctx, variables)
	case len(arguments) == 2 && arguments[0] == "grant-moderator":
		return grantModerator(ctx, variables, arguments[1])
	default:
		return errors.New(usage)
	}
}

func serve(ctx context.Context, variables map[string]string) error {
	cfg, err := config.Load(variables)
	if err != nil {
		return err
	}
	services, err := app.NewServices(cfg)
	if err != nil {
		return err
	}
	if err := database.CheckMigrated(ctx, cfg.DatabaseURL); err != nil {
		return err
	}

	logger := slog.New(logging.NewHandler(os.Stdout))
	instance, err := app.New(ctx, cfg, services, logger)
	if err != nil {
		return err
	}
	defer instance.Close()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", cfg.ListenAddress)
	return instance.Serve(ctx, listener)
}

func migrate(ctx context.Context, variables map[string]string) error {
	cfg, err := config.LoadDatabase(variables)
	if err != nil {
		return err
	}
	return database.Migrate(ctx, cfg.DatabaseURL)
}

func grantModerator(ctx context.Context, variables map[string]string, handle string) error {
	cfg, err := config.LoadDatabase(variables)
	if err != nil {
		return err
	}
	db, err := database.Open(cfg.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return moderation.GrantModerator(ctx, db, handle)
}
