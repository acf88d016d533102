package relationship

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
)

type mutedUserRow struct {
	author.Row
	CreatedAt time.Time
}

// MuteUser implements PUT /users/{id}/mute.
func (h *Handler) MuteUser(ctx context.Context, request api.MuteUserRequestObject) (api.MuteUserResponseObject, error) {
	callerID, targetID := session.GetUserID(ctx), request.ID
	err := h.changeRelationship(ctx, callerID, targetID, func(tx *gorm.DB) error {
		mute := model.Mute{MuterID: callerID, MutedID: targetID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&mute).Error; err != nil {
			return fmt.Errorf("insert mute: %w", err)
		}
		return tx.Delete(&model.Follow{},
			"(follower_id, followee_id) IN ((?, ?), (?, ?))", callerID, targetID, targetID, callerID).Error
	})
	if err != nil {
		return nil, err
	}
	return api.MuteUser204Response{}, nil
}

// UnmuteUser implements DELETE /users/{id}/mute.
func (h *Handler) UnmuteUser(ctx context.Context, request api.UnmuteUserRequestObject) (api.UnmuteUserResponseObject, error) {
	err := h.DB.WithContext(ctx).Delete(&model.Mute{}, "muter_id = ? AND muted_id = ?", session.GetUserID(ctx), request.ID).Error
	if err != nil {
		return nil, fmt.Errorf("delete mute: %w", err)
	}
	return api.UnmuteUser204Response{}, nil
}

// ListMutes implements GET /mutes.
func (h *Handler) ListMutes(ctx context.Context, request api.ListMutesRequestObject) (api.ListMutesResponseObject, error) {
	cursor, err := pagination.ParseNewestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var rows []mutedUserRow
	err = h.DB.WithContext(ctx).Table("mutes").
		Select("mutes.created_at, "+author.Columns("users")).
		Joins("JOIN users ON users.id = mutes.muted_id AND users.status = 'active'").
		Where("mutes.muter_id = ?", session.GetUserID(ctx)).
		Where("(mutes.created_at, mutes.muted_id) < (?, ?)", cursor.CreatedAt, cursor.ID).
		Order("mutes.created_at DESC, mutes.muted_id DESC").Limit(pagination.QueryLimit).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list mutes: %w", err)
	}

	rows, nextCursor := pagination.CutPage(rows, func(row mutedUserRow) pagination.Cursor {
		return pagination.Cursor{CreatedAt: row.CreatedAt, ID: row.ProfileID}
	})
	items := make([]api.Author, len(rows))
	for index, row := range rows {
		items[index] = *row.ToAuthor()
	}
	return api.ListMutes200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
