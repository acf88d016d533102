package app

import (
	"context"

	"koyoi.app/server/internal/config"
)

// SocialServices are the outside systems of notifications.
type SocialServices struct{}

func newSocialServices(context.Context, config.Config) (SocialServices, error) {
	return SocialServices{}, nil
}

type socialHandlers struct{}

func (a *App) wireSocial() (socialHandlers, error) {
	return socialHandlers{}, nil
}
