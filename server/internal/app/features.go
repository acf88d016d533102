package app

import (
	"context"

	"koyoi.app/server/internal/config"
)

// Services are the outside systems that the server talks to. The development server and tests pass fakes.
type Services struct {
	AccountServices
	SocialServices
	TrustServices
}

// NewServices builds the real clients that cfg describes.
func NewServices(ctx context.Context, cfg config.Config) (services Services, err error) {
	if services.AccountServices, err = newAccountServices(cfg); err != nil {
		return Services{}, err
	}
	if services.SocialServices, err = newSocialServices(ctx, cfg); err != nil {
		return Services{}, err
	}
	if services.TrustServices, err = newTrustServices(ctx, cfg); err != nil {
		return Services{}, err
	}
	return services, nil
}

// handlers implements every operation through the embedded feature handlers.
type handlers struct {
	accountHandlers
	contentHandlers
	socialHandlers
	trustHandlers
}

func (a *App) wireFeatures(ctx context.Context) (err error) {
	var all handlers
	// The social features come first because they set a.disconnector.
	if all.socialHandlers, err = a.wireSocial(); err != nil {
		return err
	}
	if all.contentHandlers, err = a.wireContent(); err != nil {
		return err
	}
	if all.trustHandlers, err = a.wireTrust(); err != nil {
		return err
	}
	if all.accountHandlers, err = a.wireAccounts(ctx); err != nil {
		return err
	}
	return a.registerOperations(all)
}
