package passkey

import (
	"context"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
)

var errInvalidCredential = apperror.Invalid("credential", "did not pass verification")

func (h *Handler) beginRegistration(ctx context.Context, request authorizationRequest) (publicKey any, token model.PasskeyToken, err error) {
	relyingParty, err := h.newRelyingParty()
	if err != nil {
		return nil, token, err
	}
	ticket, err := h.redeemToken(ctx, ticketToken, request.Ticket)
	if err != nil {
		return nil, token, err
	}
	owner, err := h.loadOwner(ctx, "id = ?", ticket.UserID)
	if err != nil {
		return nil, token, err
	}
	existing := webauthn.Credentials(owner.WebAuthnCredentials()).CredentialDescriptors()
	options, ceremony, err := relyingParty.BeginRegistration(owner, webauthn.WithExclusions(existing))
	if err != nil {
		return nil, token, err
	}
	return options.Response, model.PasskeyToken{UserID: ticket.UserID, SessionID: ticket.SessionID, Ceremony: ceremony}, nil
}

func (h *Handler) finishRegistration(ctx context.Context, token model.PasskeyToken, response []byte) error {
	relyingParty, err := h.newRelyingParty()
	if err != nil {
		return err
	}
	owner, err := h.loadOwner(ctx, "id = ?", token.UserID)
	if err != nil {
		return err
	}
	attestation, err := protocol.ParseCredentialCreationResponseBytes(response)
	if err != nil {
		return errInvalidCredential
	}
	credential, err := relyingParty.CreateCredential(owner, *token.Ceremony, attestation)
	if err != nil {
		return errInvalidCredential
	}

	err = h.DB.WithContext(ctx).Create(&model.Passkey{UserID: owner.user.ID, CredentialID: credential.ID, Credential: *credential}).Error
	if database.IsUniqueViolation(err) || database.IsInvalidValue(err) {
		return errInvalidCredential
	}
	return err
}
