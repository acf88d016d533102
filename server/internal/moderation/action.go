package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
)

var historySQL = fmt.Sprintf(`
	SELECT history.*, %s FROM moderation_history history LEFT JOIN users ON users.id = history.named_author_id
	WHERE (history.created_at, history.id) < (?, ?) ORDER BY history.created_at DESC, history.id DESC LIMIT %d`,
	author.Columns("users"), pagination.QueryLimit)

type historyRow struct {
	author.Row
	ID              uuid.UUID
	CreatedAt       time.Time
	Action          api.ModerationAction
	TargetType      api.TargetType
	TargetID        *uuid.UUID
	Snapshot        string
	ModeratorHandle *string
	CanUndo         bool
}

// CreateModerationAction applies and records an action.
func (h *Handler) CreateModerationAction(ctx context.Context, request api.CreateModerationActionRequestObject) (api.CreateModerationActionResponseObject, error) {
	body := request.Body
	changed, err := queryTarget(h.DB.WithContext(ctx), "apply_moderation_action(?, ?, ?, ?)",
		session.GetUserID(ctx), body.TargetType, body.TargetID, body.Action)
	if err != nil {
		return nil, err
	}
	if body.Action == api.ModerationActionBan && changed.NamedAuthorID != nil {
		h.Sockets.DisconnectUser(*changed.NamedAuthorID)
	}
	h.publishCounts(changed)
	return api.CreateModerationAction204Response{}, nil
}

// ListModerationActions returns the recorded actions, newest first.
func (h *Handler) ListModerationActions(ctx context.Context, request api.ListModerationActionsRequestObject) (api.ListModerationActionsResponseObject, error) {
	cursor, err := pagination.ParseNewestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var rows []historyRow
	if err := h.DB.WithContext(ctx).Raw(historySQL, cursor.CreatedAt, cursor.ID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read moderation history: %w", err)
	}

	rows, nextCursor := pagination.CutPage(rows, func(row historyRow) pagination.Cursor {
		return pagination.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.ModerationRecord, len(rows))
	for index, row := range rows {
		items[index] = api.ModerationRecord{
			ID:              row.ID,
			Action:          row.Action,
			TargetType:      row.TargetType,
			TargetID:        row.TargetID,
			Author:          row.ToAuthor(),
			Snapshot:        row.Snapshot,
			ModeratorHandle: row.ModeratorHandle,
			CanUndo:         row.CanUndo,
			CreatedAt:       row.CreatedAt,
		}
	}
	return api.ListModerationActions200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
