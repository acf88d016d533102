package model

import (
	"time"

	"github.com/google/uuid"
)

// Like records that a user likes a post. A trigger keeps the post's like_count equal to the number of rows.
type Like struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	PostID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time `gorm:"autoCreateTime:false;default:now()"`
}
