package comment

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
)

// Deleting a post locks it before its comments, so this does too.
const lockParentPostSQL = `SELECT posts.id FROM comments JOIN posts ON posts.id = comments.post_id
	WHERE comments.id = ? AND ? IN (comments.author_id, posts.author_id) FOR NO KEY UPDATE OF posts`

// DeleteComment implements DELETE /comments/{id}. Triggers correct the count and remove the notification.
func (h *Handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	var postID uuid.UUID
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Raw(lockParentPostSQL, request.ID, session.GetUserID(ctx)).Row().Scan(&postID); err != nil {
			return err
		}
		return tx.Model(&model.Comment{}).Where("id = ?", request.ID).
			Updates(map[string]any{"state": api.ContentStateDeleted, "body": ""}).Error
	})
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.NotFound("comment")
	}
	if err != nil {
		return nil, fmt.Errorf("delete comment: %w", err)
	}
	h.Publisher.PublishPostCounts(postID)
	return api.DeleteComment204Response{}, nil
}
