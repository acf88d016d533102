package model

import (
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
)

// Passkey is a user's WebAuthn credential.
type Passkey struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	CreatedAt    time.Time           `gorm:"autoCreateTime:false;default:now()"`
	LastUsedAt   *time.Time
}

// PasskeyToken is a single-use secret of the browser hand-off, with what its next step needs.
type PasskeyToken struct {
	Hash          []byte `gorm:"primaryKey"`
	Purpose       string
	UserID        *uuid.UUID
	SessionID     *uuid.UUID
	RedirectURI   string
	CodeChallenge string
	Ceremony      *webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt     time.Time
}
