package model

import "github.com/google/uuid"

// PostHide records that a member chose not to see an anonymous post.
type PostHide struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	PostID uuid.UUID `gorm:"primaryKey"`
}
