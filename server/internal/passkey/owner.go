package passkey

import (
	"context"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"

	"koyoi.app/server/internal/model"
)

// owner is a user with their passkeys, newest first. It implements webauthn.User.
type owner struct {
	user     model.User
	passkeys []model.Passkey
}

// loadOwner finds a banned user too, so that the ban is disclosed after verification.
func (h *Handler) loadOwner(ctx context.Context, condition string, value any) (found owner, err error) {
	db := h.DB.WithContext(ctx)
	if err := db.Where("status <> 'deleted'").Take(&found.user, condition, value).Error; err != nil {
		return owner{}, err
	}
	err = db.Order("created_at DESC").Find(&found.passkeys, "user_id = ?", found.user.ID).Error
	return found, err
}

// WebAuthnID is random, and no other member ever sees it.
func (o owner) WebAuthnID() []byte {
	return []byte(o.user.AuthSubject)
}

// WebAuthnName appears in the device's password manager, where a handle would identify the member to whoever looks.
// The date of joining tells two accounts apart.
func (o owner) WebAuthnName() string {
	return "Koyoi " + o.user.CreatedAt.Format(time.DateOnly)
}

func (o owner) WebAuthnDisplayName() string {
	return o.WebAuthnName()
}

func (o owner) WebAuthnCredentials() []webauthn.Credential {
	credentials := make([]webauthn.Credential, len(o.passkeys))
	for index, passkey := range o.passkeys {
		credentials[index] = passkey.Credential
	}
	return credentials
}
