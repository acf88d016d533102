// Package auth signs members in with a mailed code, and signs them out.
package auth

import (
	"context"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/mail"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
)

// Handler implements email sign-in and sign-out.
type Handler struct {
	DB           *gorm.DB
	Accounts     Accounts
	Sessions     *session.Manager
	Disconnector session.Disconnector
	Limiter      *ratelimit.Limiter
	Mailer       mail.Mailer
	// LimitPerIP and LimitPerAddress are the numbers of codes mailed in an hour. The limits on attempts follow from them.
	LimitPerIP      int
	LimitPerAddress int
}

// StartSignIn mails a code. It does not read the users table, so its answer cannot reveal whether an account exists.
func (h *Handler) StartSignIn(ctx context.Context, request api.StartSignInRequestObject) (api.StartSignInResponseObject, error) {
	address, err := parseAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	perIP := ratelimit.Rule{Name: "sign-in-start-ip", Limit: h.LimitPerIP, Window: time.Hour}
	perAddress := ratelimit.Rule{Name: "sign-in-start-address", Limit: h.LimitPerAddress, Window: time.Hour}
	if err := h.checkLimits(ctx, perIP, perAddress, address); err != nil {
		return nil, err
	}

	code, err := h.issueCode(ctx, address)
	if err != nil {
		return nil, err
	}
	if err := h.Mailer.Send(ctx, buildCodeMessage(address, code, client.SelectLocale(ctx, request.Body.Locale))); err != nil {
		return nil, err
	}
	return api.StartSignIn204Response{}, nil
}

// VerifySignIn exchanges a code for a session, and creates the account on its first sign-in.
func (h *Handler) VerifySignIn(ctx context.Context, request api.VerifySignInRequestObject) (api.VerifySignInResponseObject, error) {
	address, err := parseAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	perIP := ratelimit.Rule{Name: "sign-in-verify-ip", Limit: h.LimitPerIP * maxAttemptsPerCode, Window: time.Hour}
	// The window is a day, so that requesting fresh codes does not buy many more guesses.
	perAddress := ratelimit.Rule{Name: "sign-in-verify-address", Limit: h.LimitPerAddress * maxAttemptsPerCode, Window: 24 * time.Hour}
	if err := h.checkLimits(ctx, perIP, perAddress, address); err != nil {
		return nil, err
	}

	if err := h.redeemCode(ctx, address, request.Body.Code); err != nil {
		return nil, err
	}
	user, err := h.Accounts.FindOrCreate(ctx, address)
	if err != nil {
		return nil, err
	}
	newSession, err := h.Sessions.SignIn(ctx, user)
	if err != nil {
		return nil, err
	}
	return api.VerifySignIn200JSONResponse(newSession), nil
}

// SignOut revokes the caller's session and closes its sockets.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	sessionID := session.GetCaller(ctx).SessionID
	if err := h.Sessions.Revoke(ctx, sessionID); err != nil {
		return nil, err
	}
	h.Disconnector.DisconnectSession(sessionID)
	return api.SignOut204Response{}, nil
}

func (h *Handler) checkLimits(ctx context.Context, perIP, perAddress ratelimit.Rule, address string) error {
	if err := h.Limiter.Check(ctx, perIP, client.GetNetwork(ctx)); err != nil {
		return err
	}
	return h.Limiter.Check(ctx, perAddress, address)
}
