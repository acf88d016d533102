// Package like adds and removes likes. Both operations are idempotent, and a trigger maintains the count.
package like

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/visibility"
)

// The key share lock comes before the like's own row lock, in the same order as the account purge takes them.
var visiblePostSQL = `SELECT posts.id, posts.author_id FROM posts ` + visibility.PostAuthorJoin + `
	WHERE posts.id = @post_id AND ` + visibility.PostDetailCondition("@user_id") + ` FOR KEY SHARE OF posts`

// Each write is a single statement, so the lock on a popular post's count is never held across a round trip.
var (
	likeSQL = `WITH post AS (` + visiblePostSQL + `),
		inserted AS (INSERT INTO likes (user_id, post_id) SELECT @user_id, id FROM post ON CONFLICT DO NOTHING RETURNING user_id)
		SELECT notification.*
		FROM post, inserted, create_notification('like', post.author_id, inserted.user_id, post.id) notification`

	unlikeSQL = `DELETE FROM likes WHERE user_id = @user_id AND post_id = (SELECT id FROM (` + visiblePostSQL + `) post)`
)

// Notifier delivers committed notifications.
type Notifier interface {
	Deliver(notifications []model.CreatedNotification)
}

// CountPublisher tells open screens that a post's counts have changed.
type CountPublisher interface {
	PublishPostCounts(postID uuid.UUID)
}

// Handler implements the like operations.
type Handler struct {
	DB        *gorm.DB
	Notifier  Notifier
	Publisher CountPublisher
}

// LikePost implements PUT /posts/{id}/like.
func (h *Handler) LikePost(ctx context.Context, request api.LikePostRequestObject) (api.LikePostResponseObject, error) {
	arguments := map[string]any{"post_id": request.ID, "user_id": session.GetUserID(ctx)}
	var notifications []model.CreatedNotification
	if err := h.DB.WithContext(ctx).Raw(likeSQL, arguments).Scan(&notifications).Error; err != nil {
		return nil, fmt.Errorf("insert like: %w", err)
	}
	h.Notifier.Deliver(notifications)

	likeCount, err := h.publishLikeCount(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.LikePost200JSONResponse{IsLiked: true, LikeCount: likeCount}, nil
}

// UnlikePost implements DELETE /posts/{id}/like.
func (h *Handler) UnlikePost(ctx context.Context, request api.UnlikePostRequestObject) (api.UnlikePostResponseObject, error) {
	arguments := map[string]any{"post_id": request.ID, "user_id": session.GetUserID(ctx)}
	if err := h.DB.WithContext(ctx).Exec(unlikeSQL, arguments).Error; err != nil {
		return nil, fmt.Errorf("delete like: %w", err)
	}

	likeCount, err := h.publishLikeCount(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UnlikePost200JSONResponse{IsLiked: false, LikeCount: likeCount}, nil
}

// publishLikeCount returns the count after the trigger has run, or not_found for a post that the caller may not see,
// which the write has skipped.
func (h *Handler) publishLikeCount(ctx context.Context, postID uuid.UUID) (int, error) {
	post, err := visibility.FindPost(h.DB.WithContext(ctx), session.GetUserID(ctx), postID)
	if err != nil {
		return 0, err
	}
	h.Publisher.PublishPostCounts(postID)
	return post.LikeCount, nil
}
