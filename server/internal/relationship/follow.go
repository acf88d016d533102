package relationship

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
)

// A mute in either direction gives this one refusal, which does not reveal the mute.
var errFollowUnavailable = apperror.New(api.ErrorCodeFollowUnavailable, "user cannot be followed")

// FollowUser implements PUT /users/{id}/follow.
func (h *Handler) FollowUser(ctx context.Context, request api.FollowUserRequestObject) (api.FollowUserResponseObject, error) {
	callerID, targetID := session.GetUserID(ctx), request.ID
	var notifications []model.CreatedNotification
	err := h.changeRelationship(ctx, callerID, targetID, func(tx *gorm.DB) error {
		var muteCount int64
		err := tx.Model(&model.Mute{}).
			Where("(muter_id, muted_id) IN ((?, ?), (?, ?))", callerID, targetID, targetID, callerID).Count(&muteCount).Error
		if err != nil {
			return fmt.Errorf("count mutes: %w", err)
		}
		if muteCount > 0 {
			return errFollowUnavailable
		}

		follow := model.Follow{FollowerID: callerID, FolloweeID: targetID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&follow).Error; err != nil {
			return fmt.Errorf("insert follow: %w", err)
		}
		return tx.Raw("SELECT * FROM create_notification('follow', ?, ?)", targetID, callerID).Scan(&notifications).Error
	})
	if err != nil {
		return nil, err
	}
	h.Notifier.Deliver(notifications)
	return api.FollowUser204Response{}, nil
}

// UnfollowUser implements DELETE /users/{id}/follow.
func (h *Handler) UnfollowUser(ctx context.Context, request api.UnfollowUserRequestObject) (api.UnfollowUserResponseObject, error) {
	err := h.DB.WithContext(ctx).
		Delete(&model.Follow{}, "follower_id = ? AND followee_id = ?", session.GetUserID(ctx), request.ID).Error
	if err != nil {
		return nil, fmt.Errorf("delete follow: %w", err)
	}
	return api.UnfollowUser204Response{}, nil
}
