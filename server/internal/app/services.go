package app

import (
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/appstore"
	"koyoi.app/server/internal/billing/playstore"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/mail"
	"koyoi.app/server/internal/passkey"
	"koyoi.app/server/internal/push"
)

// Services are the outside systems that the server talks to. The development server and tests pass fakes.
type Services struct {
	Mailer      mail.Mailer
	PushSenders push.Senders
	Stores      billing.Stores
	// IsRedirectAllowed decides which apps the passkey page may return to.
	IsRedirectAllowed func(uri string) bool
}

// NewServices builds the real clients that cfg describes.
func NewServices(cfg config.Config) (Services, error) {
	mailer, err := mail.NewSMTPMailer(cfg.SMTP)
	if err != nil {
		return Services{}, err
	}
	pushSenders, err := push.NewSenders(cfg.Push)
	if err != nil {
		return Services{}, err
	}
	stores, err := newStores(cfg)
	if err != nil {
		return Services{}, err
	}
	return Services{Mailer: mailer, PushSenders: pushSenders, Stores: stores, IsRedirectAllowed: passkey.IsAppRedirect}, nil
}

func newStores(cfg config.Config) (billing.Stores, error) {
	stores := billing.Stores{}
	if cfg.Store.AppStore.IsConfigured() {
		client, err := appstore.NewClient(cfg.Store.AppStore, appstore.BaseURLs)
		if err != nil {
			return nil, err
		}
		stores[api.PlatformIos] = client
	}
	if cfg.Store.PlayStore.IsConfigured() {
		client, err := playstore.NewClient(cfg.Store.PlayStore, playstore.BaseURL)
		if err != nil {
			return nil, err
		}
		stores[api.PlatformAndroid] = client
	}
	return stores, nil
}
