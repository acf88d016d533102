// Package comment lists, creates and deletes the comments under a post.
package comment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/model"
)

// Notifier delivers committed notifications.
type Notifier interface {
	Deliver(notifications []model.CreatedNotification)
}

// CountPublisher tells open screens that a post's counts have changed.
type CountPublisher interface {
	PublishPostCounts(postID uuid.UUID)
}

// Handler implements the comment operations.
type Handler struct {
	DB        *gorm.DB
	Notifier  Notifier
	Publisher CountPublisher
}
