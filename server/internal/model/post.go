package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Post is a story. A deleted post keeps its row, without content, so that it still counts toward the daily limit.
type Post struct {
	ID            uuid.UUID
	AuthorID      uuid.UUID
	Category      api.Category
	Body          string
	Images        []api.Image `gorm:"serializer:json;default:'[]'"`
	BackgroundID  string      `gorm:"default:plain"`
	EventID       *uuid.UUID
	AllowComments bool
	IsAnonymous   bool
	LikeCount     int              `gorm:"->"`
	CommentCount  int              `gorm:"->"`
	State         api.ContentState `gorm:"default:visible"`
	CreatedAt     time.Time        `gorm:"autoCreateTime:false;default:now()"`
	EditedAt      *time.Time
}
