package passkey

import (
	"context"
	"errors"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"koyoi.app/server/internal/model"
)

func (h *Handler) beginSignIn(_ context.Context, request authorizationRequest) (publicKey any, token model.PasskeyToken, err error) {
	relyingParty, err := h.newRelyingParty()
	if err != nil {
		return nil, token, err
	}
	options, ceremony, err := relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return nil, token, err
	}
	token = model.PasskeyToken{RedirectURI: request.RedirectURI, CodeChallenge: request.CodeChallenge, Ceremony: ceremony}
	return options.Response, token, nil
}

// finishSignIn verifies the authenticator's response and returns the one-time code for the app.
func (h *Handler) finishSignIn(ctx context.Context, token model.PasskeyToken, response []byte) (string, error) {
	relyingParty, err := h.newRelyingParty()
	if err != nil {
		return "", err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(response)
	if err != nil {
		return "", errInvalidCredential
	}
	owner, err := h.loadOwner(ctx, "id = (SELECT user_id FROM passkeys WHERE credential_id = ?)", assertion.RawID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", errInvalidCredential
	}
	if err != nil {
		return "", err
	}
	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner, nil }
	credential, err := relyingParty.ValidateDiscoverableLogin(getOwner, *token.Ceremony, assertion)
	if err != nil || credential.Authenticator.CloneWarning {
		return "", errInvalidCredential
	}

	// The credential's counter and backup state change with use.
	err = h.DB.WithContext(ctx).Where("credential_id = ?", credential.ID).
		Updates(model.Passkey{Credential: *credential, LastUsedAt: new(time.Now())}).Error
	if err != nil {
		return "", err
	}
	return h.issueToken(ctx, codeToken,
		model.PasskeyToken{UserID: &owner.user.ID, RedirectURI: token.RedirectURI, CodeChallenge: token.CodeChallenge})
}
