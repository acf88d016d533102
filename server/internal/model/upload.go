package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Upload is a stored image and its list-size variant.
type Upload struct {
	Name        string `gorm:"primaryKey"`
	OwnerID     *uuid.UUID
	Purpose     api.MediaPurpose
	Width       int
	Height      int
	AttachedTo  *uuid.UUID
	IsDiscarded bool
	CreatedAt   time.Time `gorm:"autoCreateTime:false;default:now()"`
}
