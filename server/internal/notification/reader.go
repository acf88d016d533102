package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
	"koyoi.app/server/internal/visibility"
)

const previewLength = 100

// notificationRow is a notification with its actor's profile and its target's text.
type notificationRow struct {
	model.Notification
	author.Row
	TargetText string
}

// Reader loads notifications for delivery over sockets.
type Reader struct {
	DB *gorm.DB
}

// ReadByRecipient returns those of the notifications that their recipients may see, oldest first, by recipient id.
func (r *Reader) ReadByRecipient(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID][]api.Notification, error) {
	var rows []notificationRow
	err := selectRows(r.DB.WithContext(ctx)).
		Where("notifications.id = ANY (?)", database.ToArray(ids)).
		Where(visibility.NotificationCondition("notifications.recipient_id")).
		Order("notifications.created_at").
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read notifications: %w", err)
	}
	byRecipient := map[uuid.UUID][]api.Notification{}
	for _, row := range rows {
		byRecipient[row.RecipientID] = append(byRecipient[row.RecipientID], row.toAPI())
	}
	return byRecipient, nil
}

func selectRows(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").Joins(visibility.NotificationJoins).
		Select(`notifications.id, notifications.recipient_id, notifications.type, notifications.target_id, notifications.read,
			notifications.created_at, coalesce(comments.body, posts.body, events.title, '') AS target_text, ` +
			author.Columns("actors"))
}

func (row notificationRow) toAPI() api.Notification {
	return api.Notification{
		ID:        row.ID,
		Type:      row.Type,
		Actor:     row.ToAuthor(),
		TargetID:  row.TargetID,
		Preview:   text.Truncate(row.TargetText, previewLength),
		Read:      row.Read,
		CreatedAt: row.CreatedAt,
	}
}
