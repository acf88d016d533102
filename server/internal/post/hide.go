package post

import (
	"context"

	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
)

// HidePost hides another member's anonymous post from the caller, who cannot mute its author. It does not apply the
// visibility rule, under which a repeated request would find no post.
func (h *Handler) HidePost(ctx context.Context, request api.HidePostRequestObject) (api.HidePostResponseObject, error) {
	db, userID := h.DB.WithContext(ctx), session.GetUserID(ctx)
	var post model.Post
	err := db.Take(&post, "id = ? AND state = 'visible' AND is_anonymous AND author_id <> ?", request.ID, userID).Error
	if err != nil {
		return nil, err
	}
	err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.PostHide{UserID: userID, PostID: post.ID}).Error
	return api.HidePost204Response{}, err
}

// UnhidePost undoes HidePost.
func (h *Handler) UnhidePost(ctx context.Context, request api.UnhidePostRequestObject) (api.UnhidePostResponseObject, error) {
	err := h.DB.WithContext(ctx).Delete(&model.PostHide{}, "user_id = ? AND post_id = ?", session.GetUserID(ctx), request.ID).Error
	return api.UnhidePost204Response{}, err
}
