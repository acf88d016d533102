package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	headerTimeout   = 10 * time.Second
	socketTimeout   = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 64 << 10
)

// Serve handles requests on listener, and jobs, until ctx ends. It then lets open requests and running jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The loops outlive ctx because the last requests still publish events and enqueue jobs.
	loopContext, stopLoops := context.WithCancel(context.WithoutCancel(ctx))
	var loops sync.WaitGroup
	loops.Go(func() { a.Jobs.Forward(loopContext) })
	loops.Go(func() { a.hub.Run(loopContext) })
	defer loops.Wait()
	defer stopLoops()

	group, ctx := errgroup.WithContext(ctx)
	if a.config.RunsJobs {
		group.Go(func() error { return a.Jobs.Work(ctx, a.backgroundRedis) })
	}

	server := &http.Server{
		Handler:           a.Echo,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       socketTimeout,
		WriteTimeout:      socketTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(slog.DiscardHandler, slog.LevelError), // Its lines hold the client's IP.
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownContext), server.Close())
	})
	return group.Wait()
}
