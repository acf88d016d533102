package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/visibility"
)

// deliveryPause lets changes accumulate, so that a burst of likes costs one query and one message per subscriber.
const deliveryPause = 50 * time.Millisecond

var visibleCountsSQL = `SELECT subscriptions.viewer_id, posts.id AS post_id, posts.like_count, posts.comment_count
	FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[])) subscriptions (post_id, viewer_id)
	JOIN posts ON posts.id = subscriptions.post_id ` + visibility.PostAuthorJoin + `
	WHERE ` + visibility.PostDetailCondition("subscriptions.viewer_id")

type postCounts struct {
	PostID       uuid.UUID `json:"postId"`
	LikeCount    int       `json:"like_count"`
	CommentCount int       `json:"comment_count"`
}

type subscription struct {
	postID   uuid.UUID
	viewerID uuid.UUID
}

func (h *Hub) deliver(ctx context.Context, batch changes) {
	err := errors.Join(h.deliverNotifications(ctx, batch.Notifications), h.deliverPostCounts(ctx, batch.PostIDs))
	if err != nil && ctx.Err() == nil {
		h.logger.Warn("realtime changes were not delivered", "error", err)
	}
	time.Sleep(deliveryPause)
}

func (h *Hub) deliverNotifications(ctx context.Context, keys []model.NotificationKey) error {
	if len(keys) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	byRecipient, err := h.notifications.ReadByRecipient(ctx, ids)
	if err != nil {
		return err
	}
	for recipientID, notifications := range byRecipient {
		for _, c := range h.clients.listByUser(recipientID) {
			for _, notification := range notifications {
				c.send(&serverMessage{Type: "notification:new", Data: notification})
			}
		}
	}
	return nil
}

func (h *Hub) deliverPostCounts(ctx context.Context, changedPostIDs []uuid.UUID) error {
	subscribers := h.groupSubscribers(changedPostIDs)
	if len(subscribers) == 0 {
		return nil
	}
	var postIDs, viewerIDs []uuid.UUID
	for key := range subscribers {
		postIDs, viewerIDs = append(postIDs, key.postID), append(viewerIDs, key.viewerID)
	}

	var rows []struct {
		ViewerID uuid.UUID
		Counts   postCounts `gorm:"embedded"`
	}
	err := h.db.WithContext(ctx).Raw(visibleCountsSQL, database.ToArray(postIDs), database.ToArray(viewerIDs)).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("read post counts: %w", err)
	}
	for _, row := range rows {
		for _, c := range subscribers[subscription{postID: row.Counts.PostID, viewerID: row.ViewerID}] {
			c.send(&serverMessage{Type: "post:counts", Data: row.Counts})
		}
	}
	return nil
}

// groupSubscribers lists each client once per post, however often the post appears in postIDs.
func (h *Hub) groupSubscribers(postIDs []uuid.UUID) map[subscription][]*client {
	subscribers := map[subscription][]*client{}
	isGrouped := map[uuid.UUID]bool{}
	for _, postID := range postIDs {
		if isGrouped[postID] {
			continue
		}
		isGrouped[postID] = true
		for _, c := range h.clients.listByPost(postID) {
			key := subscription{postID: postID, viewerID: c.userID}
			subscribers[key] = append(subscribers[key], c)
		}
	}
	return subscribers
}
