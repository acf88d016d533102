package app

import (
	"context"

	"koyoi.app/server/internal/comment"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/event"
	"koyoi.app/server/internal/like"
	"koyoi.app/server/internal/notification"
	"koyoi.app/server/internal/push"
	"koyoi.app/server/internal/realtime"
	"koyoi.app/server/internal/relationship"
)

// SocialServices are the outside systems of notifications.
type SocialServices struct {
	PushSenders push.Senders
}

func newSocialServices(_ context.Context, cfg config.Config) (SocialServices, error) {
	senders, err := push.NewSenders(cfg.Push)
	return SocialServices{PushSenders: senders}, err
}

type (
	commentHandler      = comment.Handler
	eventHandler        = event.Handler
	likeHandler         = like.Handler
	notificationHandler = notification.Handler
	pushHandler         = push.Handler
	relationshipHandler = relationship.Handler
)

type socialHandlers struct {
	*commentHandler
	*eventHandler
	*likeHandler
	*notificationHandler
	*pushHandler
	*relationshipHandler
}

func (a *App) wireSocial() (socialHandlers, error) {
	channel := a.config.RedisNamespace + ":realtime"
	hub := realtime.NewHub(a.DB, &notification.Reader{DB: a.DB}, a.backgroundRedis, channel, a.logger)
	a.hub, a.disconnector = hub, hub
	a.loops = append(a.loops, hub.Run)
	a.Echo.GET("/realtime", realtime.NewHandler(hub, a.Sessions).Connect)

	notifier := &notification.Notifier{
		Publisher: hub,
		Pushes:    push.NewDispatcher(a.DB, a.Jobs, a.services.PushSenders, a.logger),
	}
	event.RegisterNoticeJob(a.Jobs, a.DB, notifier)

	return socialHandlers{
		commentHandler:      &comment.Handler{DB: a.DB, Notifier: notifier, Publisher: hub},
		eventHandler:        &event.Handler{DB: a.DB, Jobs: a.Jobs},
		likeHandler:         &like.Handler{DB: a.DB, Notifier: notifier, Publisher: hub},
		notificationHandler: &notification.Handler{DB: a.DB},
		pushHandler:         &push.Handler{DB: a.DB, Senders: a.services.PushSenders},
		relationshipHandler: &relationship.Handler{DB: a.DB, Notifier: notifier},
	}, nil
}
