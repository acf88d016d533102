package app

import (
	"context"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/appstore"
	"koyoi.app/server/internal/billing/playstore"
	"koyoi.app/server/internal/calendar"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/moderation"
)

// TrustServices are the outside systems of billing.
type TrustServices struct {
	Stores billing.Stores
}

func newTrustServices(_ context.Context, cfg config.Config) (TrustServices, error) {
	stores := billing.Stores{}
	if cfg.Store.AppStore.IsConfigured() {
		client, err := appstore.NewClient(cfg.Store.AppStore, appstore.BaseURLs)
		if err != nil {
			return TrustServices{}, err
		}
		stores[api.PlatformIos] = client
	}
	if cfg.Store.PlayStore.IsConfigured() {
		client, err := playstore.NewClient(cfg.Store.PlayStore, playstore.BaseURL)
		if err != nil {
			return TrustServices{}, err
		}
		stores[api.PlatformAndroid] = client
	}
	return TrustServices{Stores: stores}, nil
}

type (
	billingHandler    = billing.Handler
	calendarHandler   = calendar.Handler
	moderationHandler = moderation.Handler
)

type trustHandlers struct {
	*billingHandler
	*calendarHandler
	*moderationHandler
}

func (a *App) wireTrust() (trustHandlers, error) {
	billing.RegisterRecheckJobs(a.Jobs, a.DB, a.services.Stores)
	return trustHandlers{
		billingHandler:    &billing.Handler{DB: a.DB, Limiter: a.limiter, Stores: a.services.Stores},
		calendarHandler:   &calendar.Handler{DB: a.DB},
		moderationHandler: &moderation.Handler{DB: a.DB, Limiter: a.limiter, Sockets: a.hub},
	}, nil
}
