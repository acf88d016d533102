package comment

import (
	"context"
	"database/sql"
	"fmt"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/visibility"
)

// ListComments implements GET /posts/{id}/comments.
func (h *Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	cursor, err := pagination.ParseOldestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	db, viewerID := h.DB.WithContext(ctx), session.GetUserID(ctx)
	if _, err := visibility.FindPost(db, viewerID, request.ID); err != nil {
		return nil, err
	}

	var rows []commentRow
	err = selectRows(db).
		Where("comments.post_id = ?", request.ID).
		Where("(comments.created_at, comments.id) > (?, ?)", cursor.CreatedAt, cursor.ID).
		Where(visibility.CommentCondition("@viewer_id"), sql.Named("viewer_id", viewerID)).
		Order("comments.created_at, comments.id").Limit(pagination.QueryLimit).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list comments: %w", err)
	}

	rows, nextCursor := pagination.CutPage(rows, func(row commentRow) pagination.Cursor {
		return pagination.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.Comment, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(viewerID)
	}
	return api.ListComments200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
