package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Notification tells its recipient of a like, comment, follow or event. The database derives TargetID.
type Notification struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	RecipientID uuid.UUID
	Type        api.NotificationType
	ActorID     *uuid.UUID
	PostID      *uuid.UUID
	CommentID   *uuid.UUID
	EventID     *uuid.UUID
	TargetID    uuid.UUID `gorm:"->"`
	Read        bool
	CreatedAt   time.Time `gorm:"autoCreateTime:false;default:now()"`
}

// NotificationKey identifies a notification and its recipient, without any content.
type NotificationKey struct {
	ID          uuid.UUID `json:"id"`
	RecipientID uuid.UUID `json:"recipient_id"`
}

// CreatedNotification is a result row of the SQL function create_notification.
type CreatedNotification struct {
	NotificationKey
	HasPendingPush bool
}
