package passkey

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/ratelimit"
)

// ceremonyStart is what the page needs to call navigator.credentials.
type ceremonyStart struct {
	Ceremony  string `json:"ceremony"`
	PublicKey any    `json:"public_key"`
}

// ceremonyResult holds no code after a registration.
type ceremonyResult struct {
	Code string `json:"code,omitempty"`
}

func (h *Handler) beginCeremony(c *echo.Context) error {
	ctx := c.Request().Context()
	var request authorizationRequest
	if err := echo.BindBody(c, &request); err != nil {
		return err
	}
	if err := h.checkRequest(request); err != nil {
		return err
	}
	// The ceremony has no secret that could be guessed, so the limit only bounds the stored rows.
	limit := ratelimit.Rule{Name: "passkey-ceremony-ip", Limit: h.LimitPerIP, Window: time.Hour, FailsOpen: true}
	if err := h.Limiter.Check(ctx, limit, client.GetNetwork(ctx)); err != nil {
		return err
	}

	begin := h.beginSignIn
	if request.Ticket != "" {
		begin = h.beginRegistration
	}
	publicKey, token, err := begin(ctx, request)
	if err != nil {
		return err
	}
	ceremony, err := h.issueToken(ctx, ceremonyToken, token)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, ceremonyStart{Ceremony: ceremony, PublicKey: publicKey})
}

func (h *Handler) finishCeremony(c *echo.Context) error {
	ctx := c.Request().Context()
	var request struct {
		Ceremony   string          `json:"ceremony"`
		Credential json.RawMessage `json:"credential"`
	}
	if err := echo.BindBody(c, &request); err != nil {
		return err
	}
	token, err := h.redeemToken(ctx, ceremonyToken, request.Ceremony)
	if err != nil {
		return err
	}

	var result ceremonyResult
	if token.UserID != nil {
		err = h.finishRegistration(ctx, token, request.Credential)
	} else {
		result.Code, err = h.finishSignIn(ctx, token, request.Credential)
	}
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, result)
}

// newRelyingParty fails when PUBLIC_URL names an IP address. The rest of the server works with one.
func (h *Handler) newRelyingParty() (*webauthn.WebAuthn, error) {
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:          h.PublicURL.Hostname(),
		RPDisplayName: "Koyoi",
		RPOrigins:     []string{h.PublicURL.Scheme + "://" + h.PublicURL.Host},
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
	})
	if err != nil {
		return nil, apperror.Unavailable("WebAuthn for the host of PUBLIC_URL", err)
	}
	return relyingParty, nil
}
