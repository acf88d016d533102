package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Purchase binds a store subscription to a user, and holds what the store said about it at CheckedAt.
// IsReplaced marks a subscription that a plan change superseded. NextCheckAt is nil once it cannot return.
type Purchase struct {
	Platform       api.Platform `gorm:"primaryKey"`
	SubscriptionID string       `gorm:"primaryKey"`
	UserID         uuid.UUID
	ProductID      string
	IsActive       bool
	IsReplaced     bool
	ExpiresAt      time.Time
	CheckedAt      time.Time
	NextCheckAt    *time.Time
}

// Entitlement summarizes a user's purchases. It grants premium while Premium is set and ExpiresAt is in the future.
type Entitlement struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Premium   bool
	ProductID *string
	ExpiresAt *time.Time
}
