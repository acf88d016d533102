package model

import (
	"time"

	"github.com/google/uuid"
)

// Follow records that one user follows another.
type Follow struct {
	FollowerID uuid.UUID `gorm:"primaryKey"`
	FolloweeID uuid.UUID `gorm:"primaryKey"`
	CreatedAt  time.Time `gorm:"autoCreateTime:false;default:now()"`
}

// Mute records that one user has muted another.
type Mute struct {
	MuterID   uuid.UUID `gorm:"primaryKey"`
	MutedID   uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time `gorm:"autoCreateTime:false;default:now()"`
}
