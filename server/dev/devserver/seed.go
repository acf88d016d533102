package main

import (
	"context"

	"koyoi.app/server/dev/seed"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/model"
)

func seedWhenEmpty(ctx context.Context, cfg config.Config, instance *app.App) error {
	var userCount int64
	if err := instance.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	accounts := auth.Accounts{DB: instance.DB, HashKey: cfg.EmailHashKey}
	signIn := func(ctx context.Context, email string) (string, error) {
		user, err := accounts.FindOrCreate(ctx, email)
		if err != nil {
			return "", err
		}
		return instance.Sessions.Create(ctx, user)
	}
	// An interrupted seed would leave a database that is neither empty nor complete.
	return seed.Run(context.WithoutCancel(ctx), seed.Target{DB: instance.DB, Handler: instance.Echo, SignIn: signIn})
}
