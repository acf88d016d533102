package app

import (
	"context"
	"time"

	"github.com/labstack/echo/v5/middleware"

	"koyoi.app/server/internal/account"
	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/health"
	"koyoi.app/server/internal/legal"
	"koyoi.app/server/internal/mail"
	"koyoi.app/server/internal/passkey"
	"koyoi.app/server/internal/upload"
	"koyoi.app/server/internal/user"
	"koyoi.app/server/internal/webpage"
)

const accountJobInterval = 10 * time.Minute

// AccountServices are the outside systems of sign-in.
type AccountServices struct {
	Mailer mail.Mailer
	// IsRedirectAllowed decides which apps the passkey page may return to.
	IsRedirectAllowed func(uri string) bool
}

func newAccountServices(cfg config.Config) (AccountServices, error) {
	mailer, err := mail.NewSMTPMailer(cfg.SMTP)
	if err != nil {
		return AccountServices{}, err
	}
	return AccountServices{Mailer: mailer, IsRedirectAllowed: passkey.IsAppRedirect}, nil
}

type (
	accountHandler = account.Handler
	authHandler    = auth.Handler
	healthHandler  = health.Handler
	legalHandler   = legal.Handler
	passkeyHandler = passkey.Handler
	userHandler    = user.Handler
)

type accountHandlers struct {
	*accountHandler
	*authHandler
	*healthHandler
	*legalHandler
	*passkeyHandler
	*userHandler
}

func (a *App) wireAccounts(ctx context.Context) (accountHandlers, error) {
	accounts := auth.Accounts{DB: a.DB, HashKey: a.config.EmailHashKey}
	if err := accounts.CheckHashKey(ctx); err != nil {
		return accountHandlers{}, err
	}
	handlers := accountHandlers{
		accountHandler: &account.Handler{
			DB:           a.DB,
			Uploads:      upload.NewStore(a.config.MediaDirectory),
			Jobs:         a.Jobs,
			Limiter:      a.limiter,
			Disconnector: a.disconnector,
		},
		authHandler: &auth.Handler{
			DB:              a.DB,
			Accounts:        accounts,
			Sessions:        a.Sessions,
			Disconnector:    a.disconnector,
			Limiter:         a.limiter,
			Mailer:          a.services.Mailer,
			LimitPerIP:      a.config.SignInLimitPerIP,
			LimitPerAddress: a.config.SignInLimitPerAddress,
		},
		healthHandler: &health.Handler{DB: a.DB, Redis: a.requestRedis},
		legalHandler:  &legal.Handler{Operator: a.config.Operator},
		passkeyHandler: &passkey.Handler{
			DB:                a.DB,
			Sessions:          a.Sessions,
			Limiter:           a.limiter,
			PublicURL:         a.config.PublicURL,
			LimitPerIP:        a.config.SignInLimitPerIP,
			IsRedirectAllowed: a.services.IsRedirectAllowed,
		},
		userHandler: &user.Handler{DB: a.DB},
	}

	webpage.RegisterRoutes(a.Echo)
	handlers.RegisterPageRoutes(a.Echo,
		middleware.BodyLimit(maxBodyBytes), middleware.ContextTimeout(requestTimeout), client.Identify)
	a.Jobs.Schedule(account.PurgeJob, accountJobInterval, handlers.PurgeDeleted)
	a.Jobs.Schedule(auth.CleanupJob, accountJobInterval, handlers.DeleteExpired)
	a.Jobs.Schedule(passkey.CleanupJob, accountJobInterval, handlers.DeleteExpiredTokens)
	return handlers, nil
}
