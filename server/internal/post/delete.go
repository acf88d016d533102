package post

import (
	"context"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/searchindex"
	"koyoi.app/server/internal/session"
)

// DeletePost erases the text and images of the caller's post, and succeeds when repeated. Triggers erase its comments
// and notifications.
func (h *Handler) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := lockOwnPost(tx, session.GetUserID(ctx), request.ID)
		if err != nil {
			return err
		}
		post.State, post.Body = api.ContentStateDeleted, ""
		if err := attachImages(tx, &post, nil); err != nil {
			return err
		}
		if err := tx.Select("state", "body", "images").Updates(&post).Error; err != nil {
			return err
		}
		return searchindex.Delete(tx, post.ID)
	})
	return api.DeletePost204Response{}, err
}
