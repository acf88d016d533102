package app

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/labstack/echo/v5/middleware"

	"koyoi.app/server/internal/account"
	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/event"
	"koyoi.app/server/internal/media"
	"koyoi.app/server/internal/notification"
	"koyoi.app/server/internal/passkey"
	"koyoi.app/server/internal/push"
	"koyoi.app/server/internal/realtime"
	"koyoi.app/server/internal/webpage"
)

const cleanupInterval = 10 * time.Minute

func (a *App) wireFeatures(ctx context.Context) error {
	if err := os.MkdirAll(a.config.MediaDirectory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	accounts := auth.Accounts{DB: a.DB, HashKey: a.config.EmailHashKey}
	if err := accounts.CheckHashKey(ctx); err != nil {
		return err
	}

	channel := a.config.RedisNamespace + ":realtime"
	a.hub = realtime.NewHub(a.DB, &notification.Reader{DB: a.DB}, a.backgroundRedis, channel, a.logger)
	notifier := &notification.Notifier{
		Publisher: a.hub,
		Pushes:    push.NewDispatcher(a.DB, a.Jobs, a.services.PushSenders, a.logger),
	}
	features := a.newHandlers(accounts, notifier)

	a.registerJobs(features, notifier)
	a.registerExtraRoutes(features)
	return a.registerOperations(features)
}

func (a *App) registerJobs(features handlers, notifier *notification.Notifier) {
	a.Jobs.Schedule(account.PurgeJob, cleanupInterval, features.PurgeDeleted)
	a.Jobs.Schedule(auth.CleanupJob, cleanupInterval, features.DeleteExpired)
	a.Jobs.Schedule(passkey.CleanupJob, cleanupInterval, features.DeleteExpiredTokens)
	a.Jobs.Schedule(media.CleanupJob, media.CleanupInterval, features.CleanUp)
	billing.RegisterRecheckJobs(a.Jobs, a.DB, a.services.Stores)
	event.RegisterNoticeJob(a.Jobs, a.DB, notifier)
}

// registerExtraRoutes adds the routes that are not operations of the OpenAPI file: the socket and the hosted pages.
func (a *App) registerExtraRoutes(features handlers) {
	a.Echo.GET("/realtime", realtime.NewHandler(a.hub, a.Sessions).Connect)
	webpage.RegisterRoutes(a.Echo)
	features.RegisterPageRoutes(a.Echo,
		middleware.BodyLimit(maxBodyBytes), middleware.ContextTimeout(requestTimeout), client.Identify)
}
