package app

import (
	"context"

	"koyoi.app/server/internal/config"
)

// TrustServices are the outside systems of billing.
type TrustServices struct{}

func newTrustServices(context.Context, config.Config) (TrustServices, error) {
	return TrustServices{}, nil
}

type trustHandlers struct{}

func (a *App) wireTrust() (trustHandlers, error) {
	return trustHandlers{}, nil
}
