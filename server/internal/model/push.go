package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// PushToken is the device token of one session.
type PushToken struct {
	SessionID    uuid.UUID `gorm:"primaryKey"`
	UserID       uuid.UUID
	Token        string
	Platform     api.Platform
	Prefs        api.PushPreferences `gorm:"serializer:json"`
	Locale       api.Locale
	RegisteredAt time.Time `gorm:"default:now()"`
}

// PendingPush is a notification that has yet to be pushed to one session's device.
type PendingPush struct {
	ID             int64
	NotificationID uuid.UUID
	SessionID      uuid.UUID
	AttemptCount   int
	DueAt          time.Time
}
