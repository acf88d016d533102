// Package user creates, edits and shows profiles.
package user

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/session"
)

// A muted user's profile stays readable, so that the caller can unmute them there.
const publicProfileSQL = `SELECT id, handle, display_name, avatar_url, bio, show_handle_on_share, follower_count, following_count,
		EXISTS (SELECT FROM follows WHERE follower_id = @viewer_id AND followee_id = users.id) AS is_following,
		EXISTS (SELECT FROM mutes WHERE muter_id = @viewer_id AND muted_id = users.id) AS is_muted
	FROM users WHERE id = @user_id AND status = 'active' AND handle IS NOT NULL`

// Handler implements the operations tagged "user".
type Handler struct {
	DB *gorm.DB
}

// GetUser returns the part of a profile that every member may see.
func (h *Handler) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	var profile api.User
	result := h.DB.WithContext(ctx).
		Raw(publicProfileSQL, sql.Named("viewer_id", session.GetUserID(ctx)), sql.Named("user_id", request.ID)).
		Scan(&profile)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("user")
	}
	return api.GetUser200JSONResponse(profile), nil
}
