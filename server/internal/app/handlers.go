package app

import (
	"koyoi.app/server/internal/account"
	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/calendar"
	"koyoi.app/server/internal/comment"
	"koyoi.app/server/internal/event"
	"koyoi.app/server/internal/health"
	"koyoi.app/server/internal/legal"
	"koyoi.app/server/internal/like"
	"koyoi.app/server/internal/media"
	"koyoi.app/server/internal/moderation"
	"koyoi.app/server/internal/notification"
	"koyoi.app/server/internal/passkey"
	"koyoi.app/server/internal/post"
	"koyoi.app/server/internal/push"
	"koyoi.app/server/internal/relationship"
	"koyoi.app/server/internal/search"
	"koyoi.app/server/internal/upload"
	"koyoi.app/server/internal/user"
)

// The aliases give the embedded fields distinct names.
type (
	accountHandler      = account.Handler
	authHandler         = auth.Handler
	billingHandler      = billing.Handler
	calendarHandler     = calendar.Handler
	commentHandler      = comment.Handler
	eventHandler        = event.Handler
	healthHandler       = health.Handler
	legalHandler        = legal.Handler
	likeHandler         = like.Handler
	mediaHandler        = media.Handler
	moderationHandler   = moderation.Handler
	notificationHandler = notification.Handler
	passkeyHandler      = passkey.Handler
	postHandler         = post.Handler
	pushHandler         = push.Handler
	relationshipHandler = relationship.Handler
	searchHandler       = search.Handler
	userHandler         = user.Handler
)

// handlers implements every operation through the embedded feature handlers.
type handlers struct {
	*accountHandler
	*authHandler
	*billingHandler
	*calendarHandler
	*commentHandler
	*eventHandler
	*healthHandler
	*legalHandler
	*likeHandler
	*mediaHandler
	*moderationHandler
	*notificationHandler
	*passkeyHandler
	*postHandler
	*pushHandler
	*relationshipHandler
	*searchHandler
	*userHandler
}

func (a *App) newHandlers(accounts auth.Accounts, notifier *notification.Notifier) handlers {
	uploads := upload.NewStore(a.config.MediaDirectory)
	return handlers{
		accountHandler: &account.Handler{DB: a.DB, Uploads: uploads, Jobs: a.Jobs, Limiter: a.limiter, Disconnector: a.hub},
		authHandler: &auth.Handler{
			DB:              a.DB,
			Accounts:        accounts,
			Sessions:        a.Sessions,
			Disconnector:    a.hub,
			Limiter:         a.limiter,
			Mailer:          a.services.Mailer,
			LimitPerIP:      a.config.SignInLimitPerIP,
			LimitPerAddress: a.config.SignInLimitPerAddress,
		},
		billingHandler:      &billing.Handler{DB: a.DB, Limiter: a.limiter, Stores: a.services.Stores},
		calendarHandler:     &calendar.Handler{DB: a.DB},
		commentHandler:      &comment.Handler{DB: a.DB, Notifier: notifier, Publisher: a.hub},
		eventHandler:        &event.Handler{DB: a.DB, Jobs: a.Jobs},
		healthHandler:       &health.Handler{DB: a.DB, Redis: a.requestRedis},
		legalHandler:        &legal.Handler{Operator: a.config.Operator},
		likeHandler:         &like.Handler{DB: a.DB, Notifier: notifier, Publisher: a.hub},
		mediaHandler:        &media.Handler{DB: a.DB, Store: uploads, Decoder: media.NewDecoder(), Limiter: a.limiter},
		moderationHandler:   &moderation.Handler{DB: a.DB, Limiter: a.limiter, Sockets: a.hub},
		notificationHandler: &notification.Handler{DB: a.DB},
		passkeyHandler: &passkey.Handler{
			DB:                a.DB,
			Sessions:          a.Sessions,
			Limiter:           a.limiter,
			PublicURL:         a.config.PublicURL,
			LimitPerIP:        a.config.SignInLimitPerIP,
			IsRedirectAllowed: a.services.IsRedirectAllowed,
		},
		postHandler:         &post.Handler{DB: a.DB},
		pushHandler:         &push.Handler{DB: a.DB, Senders: a.services.PushSenders},
		relationshipHandler: &relationship.Handler{DB: a.DB, Notifier: notifier},
		searchHandler:       &search.Handler{DB: a.DB},
		userHandler:         &user.Handler{DB: a.DB},
	}
}
