// Package passkey registers passkeys and signs members in with them, on a page that the app opens in the browser.
//
// The hand-off follows RFC 8252 and RFC 7636. The page returns a one-time code to the app, never a session token, and
// only the holder of the PKCE verifier can exchange that code. A ticket from a signed-in session makes the page
// register a passkey instead.
package passkey

import (
	"context"
	"encoding/base64"
	"fmt"
	"net/url"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
)

const maxPasskeysPerUser = pagination.PageSize

var ticketLimit = ratelimit.Rule{Name: "passkey-ticket", Limit: 30, Window: time.Hour, FailsOpen: true}

// Handler implements the passkey operations and the hosted page.
type Handler struct {
	DB        *gorm.DB
	Sessions  *session.Manager
	Limiter   *ratelimit.Limiter
	PublicURL url.URL
	// LimitPerIP is the number of ceremonies that one client may begin in an hour.
	LimitPerIP int
	// IsRedirectAllowed decides which redirect_uri values may receive a code.
	IsRedirectAllowed func(uri string) bool
}

// IsAppRedirect reports whether uri is the released app's.
func IsAppRedirect(uri string) bool {
	return uri == "koyoi://passkey"
}

// ListPasskeys returns all of the caller's passkeys.
func (h *Handler) ListPasskeys(ctx context.Context, _ api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	owner, err := h.loadOwner(ctx, "id = ?", session.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := make([]api.Passkey, len(owner.passkeys))
	for index, passkey := range owner.passkeys {
		items[index] = api.Passkey{
			ID:         passkey.ID,
			IsSynced:   passkey.Credential.Flags.BackupState,
			CreatedAt:  passkey.CreatedAt,
			LastUsedAt: passkey.LastUsedAt,
		}
	}
	return api.ListPasskeys200JSONResponse{Items: items}, nil
}

// DeletePasskey removes one of the caller's passkeys.
func (h *Handler) DeletePasskey(ctx context.Context, request api.DeletePasskeyRequestObject) (api.DeletePasskeyResponseObject, error) {
	result := h.DB.WithContext(ctx).Delete(&model.Passkey{}, "id = ? AND user_id = ?", request.ID, session.GetUserID(ctx))
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("passkey")
	}
	return api.DeletePasskey204Response{}, nil
}

// CreatePasskeyTicket lets the hosted page register a passkey for the caller.
func (h *Handler) CreatePasskeyTicket(
	ctx context.Context, _ api.CreatePasskeyTicketRequestObject,
) (api.CreatePasskeyTicketResponseObject, error) {
	caller := session.GetCaller(ctx)
	if err := h.Limiter.Check(ctx, ticketLimit, caller.UserID.String()); err != nil {
		return nil, err
	}
	owner, err := h.loadOwner(ctx, "id = ?", caller.UserID)
	if err != nil {
		return nil, err
	}
	if len(owner.passkeys) >= maxPasskeysPerUser {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, fmt.Sprintf("an account holds at most %d passkeys", maxPasskeysPerUser))
	}
	ticket, err := h.issueToken(ctx, ticketToken, model.PasskeyToken{UserID: &caller.UserID, SessionID: &caller.SessionID})
	if err != nil {
		return nil, err
	}
	return api.CreatePasskeyTicket201JSONResponse{Ticket: ticket}, nil
}

// ExchangePasskeyCode turns the hosted page's one-time code into a session.
func (h *Handler) ExchangePasskeyCode(
	ctx context.Context, request api.ExchangePasskeyCodeRequestObject,
) (api.ExchangePasskeyCodeResponseObject, error) {
	code, err := h.redeemToken(ctx, codeToken, request.Body.Code)
	if err != nil {
		return nil, err
	}
	challenge := base64.RawURLEncoding.EncodeToString(hashSecret(request.Body.CodeVerifier))
	if challenge != code.CodeChallenge || request.Body.RedirectURI != code.RedirectURI {
		return nil, apperror.New(api.ErrorCodeInvalidCode, "code_verifier or redirect_uri does not match the code")
	}
	owner, err := h.loadOwner(ctx, "id = ?", code.UserID)
	if err != nil {
		return nil, err
	}
	newSession, err := h.Sessions.SignIn(ctx, owner.user)
	if err != nil {
		return nil, err
	}
	return api.ExchangePasskeyCode200JSONResponse(newSession), nil
}
