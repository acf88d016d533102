package model

import (
	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// AnonymousBan ends a user's anonymous posting because of one anonymous post or comment.
type AnonymousBan struct {
	TargetType api.TargetType `gorm:"primaryKey"`
	TargetID   uuid.UUID      `gorm:"primaryKey"`
	UserID     uuid.UUID
}
