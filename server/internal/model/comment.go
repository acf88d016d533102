package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Comment is a reply to a post. IsAnonymous marks one by the author of an anonymous post under that post.
type Comment struct {
	ID          uuid.UUID
	PostID      uuid.UUID
	AuthorID    uuid.UUID
	Body        string
	IsAnonymous bool
	State       api.ContentState `gorm:"default:visible"`
	CreatedAt   time.Time        `gorm:"autoCreateTime:false;default:now()"`
}
