package app

import (
	"context"

	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/health"
)

// AccountServices are the outside systems of sign-in.
type AccountServices struct{}

func newAccountServices(config.Config) (AccountServices, error) {
	return AccountServices{}, nil
}

type healthHandler = health.Handler

type accountHandlers struct {
	*healthHandler
}

func (a *App) wireAccounts(context.Context) (accountHandlers, error) {
	return accountHandlers{
		healthHandler: &health.Handler{DB: a.DB, Redis: a.requestRedis},
	}, nil
}
