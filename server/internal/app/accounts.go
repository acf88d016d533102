package app

import (
	"context"
	"time"

	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/health"
	"koyoi.app/server/internal/mail"
	"koyoi.app/server/internal/user"
)

// AccountServices are the outside systems of sign-in.
type AccountServices struct {
	Mailer mail.Mailer
}

func newAccountServices(cfg config.Config) (AccountServices, error) {
	mailer, err := mail.NewSMTPMailer(cfg.SMTP)
	if err != nil {
		return AccountServices{}, err
	}
	return AccountServices{Mailer: mailer}, nil
}

type (
	authHandler   = auth.Handler
	healthHandler = health.Handler
	userHandler   = user.Handler
)

type accountHandlers struct {
	*authHandler
	*healthHandler
	*userHandler
}

func (a *App) wireAccounts(ctx context.Context) (accountHandlers, error) {
	accounts := auth.Accounts{DB: a.DB, HashKey: a.config.EmailHashKey}
	if err := accounts.CheckHashKey(ctx); err != nil {
		return accountHandlers{}, err
	}
	emailSignIn := &auth.Handler{
		DB:              a.DB,
		Accounts:        accounts,
		Sessions:        a.Sessions,
		Disconnector:    a.disconnector,
		Limiter:         a.limiter,
		Mailer:          a.services.Mailer,
		LimitPerIP:      a.config.SignInLimitPerIP,
		LimitPerAddress: a.config.SignInLimitPerAddress,
	}
	a.Jobs.Schedule(auth.CleanupJob, 10*time.Minute, emailSignIn.DeleteExpired)

	return accountHandlers{
		authHandler:   emailSignIn,
		healthHandler: &health.Handler{DB: a.DB, Redis: a.requestRedis},
		userHandler:   &user.Handler{DB: a.DB},
	}, nil
}
