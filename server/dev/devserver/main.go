// Command devserver runs the server with local defaults, fake outside services, seed data and the /dev routes.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/redis/go-redis/v9/logging"

	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
)

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a new database and media directory, and delete both on exit")
	logLevel := slog.LevelWarn
	flag.TextVar(&logLevel, "log-level", logLevel, "lowest level to log; info lists every request")
	flag.Parse()

	logging.Disable() // go-redis would print each failed dial before the one line that names REDIS_URL.
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel})))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isEphemeral)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, "Cannot run the server:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(ctx context.Context, isEphemeral bool) (err error) {
	cfg, err := loadConfig(isEphemeral)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	if err := createStorage(ctx, cfg); err != nil {
		return err
	}
	if isEphemeral {
		defer func() { err = errors.Join(err, deleteStorage(context.WithoutCancel(ctx), cfg)) }()
	}
	if err := database.Migrate(ctx, cfg.DatabaseURL); err != nil {
		return err
	}
	return serve(ctx, cfg, listener)
}

func serve(ctx context.Context, cfg config.Config, listener net.Listener) error {
	storeDB, err := database.Open(cfg.DatabaseURL, 1)
	if err != nil {
		return err
	}
	defer database.Close(storeDB)
	fakes, err := newFakes(ctx, storeDB)
	if err != nil {
		return err
	}

	instance, err := app.New(ctx, cfg, fakes.buildServices(), slog.Default())
	if err != nil {
		return err
	}
	defer instance.Close()

	registerDevRoutes(instance, fakes)
	if err := seedWhenEmpty(ctx, cfg, instance); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	fmt.Println("Server ready at", cfg.PublicURL.String())
	return instance.Serve(ctx, listener)
}
