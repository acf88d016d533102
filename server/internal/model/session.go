package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one sign-in on one device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}
