// Package notification lists notifications and delivers new ones. The SQL function create_notification stores them, in
// the transaction of their cause.
package notification

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/visibility"
)

// maxUnreadCount bounds the cost of counting, which checks the visibility of each row.
const maxUnreadCount = 1000

// Handler implements the notification operations.
type Handler struct {
	DB *gorm.DB
}

// ListNotifications implements GET /notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	cursor, err := pagination.ParseNewestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var rows []notificationRow
	err = filterByRecipient(selectRows(h.DB.WithContext(ctx)), session.GetUserID(ctx)).
		Where("(notifications.created_at, notifications.id) < (?, ?)", cursor.CreatedAt, cursor.ID).
		Order("notifications.created_at DESC, notifications.id DESC").Limit(pagination.QueryLimit).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}

	rows, nextCursor := pagination.CutPage(rows, func(row notificationRow) pagination.Cursor {
		return pagination.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI()
	}
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetUnreadCount implements GET /notifications/unread-count.
func (h *Handler) GetUnreadCount(ctx context.Context, _ api.GetUnreadCountRequestObject) (api.GetUnreadCountResponseObject, error) {
	db := h.DB.WithContext(ctx)
	unread := filterByRecipient(db.Table("notifications").Joins(visibility.NotificationJoins), session.GetUserID(ctx)).
		Select("notifications.id").Where("NOT notifications.read").Limit(maxUnreadCount)
	var unreadCount int64
	if err := db.Table("(?) unread", unread).Count(&unreadCount).Error; err != nil {
		return nil, fmt.Errorf("count unread notifications: %w", err)
	}
	return api.GetUnreadCount200JSONResponse{UnreadCount: int(unreadCount)}, nil
}

// MarkNotificationsRead implements POST /notifications/read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	unread := h.DB.WithContext(ctx).Model(&model.Notification{}).Where("recipient_id = ? AND NOT read", session.GetUserID(ctx))
	if request.Body != nil && request.Body.Until != nil {
		unread = unread.Where("created_at <= ?", *request.Body.Until)
	}
	if err := unread.Update("read", true).Error; err != nil {
		return nil, fmt.Errorf("mark notifications read: %w", err)
	}
	return api.MarkNotificationsRead204Response{}, nil
}

// filterByRecipient keeps the recipient's visible notifications. The query needs visibility.NotificationJoins.
func filterByRecipient(query *gorm.DB, recipientID uuid.UUID) *gorm.DB {
	return query.Where("notifications.recipient_id = @recipient_id AND "+visibility.NotificationCondition("@recipient_id"),
		sql.Named("recipient_id", recipientID))
}
