package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/pagination"
)

var queueSQL = fmt.Sprintf(`
	SELECT queue.*, %s FROM moderation_queue queue LEFT JOIN users ON users.id = queue.named_author_id
	WHERE (queue.created_at, queue.id) > (?, ?) ORDER BY queue.created_at, queue.id LIMIT %d`,
	author.Columns("users"), pagination.QueryLimit)

type queueRow struct {
	author.Row
	ID          uuid.UUID
	CreatedAt   time.Time
	TargetType  api.TargetType
	TargetID    uuid.UUID
	Snapshot    string
	Images      []api.Image       `gorm:"serializer:json"`
	Reasons     []api.ReasonCount `gorm:"serializer:json"`
	ReportCount int
	IsHidden    bool
}

// ListModerationReports returns the targets that have open reports, oldest first.
func (h *Handler) ListModerationReports(ctx context.Context, request api.ListModerationReportsRequestObject) (api.ListModerationReportsResponseObject, error) {
	cursor, err := pagination.ParseOldestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	db := h.DB.WithContext(ctx)
	var rows []queueRow
	if err := db.Raw(queueSQL, cursor.CreatedAt, cursor.ID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read moderation queue: %w", err)
	}
	var openCount int64
	if err := db.Table("moderation_queue").Count(&openCount).Error; err != nil {
		return nil, fmt.Errorf("count moderation queue: %w", err)
	}

	rows, nextCursor := pagination.CutPage(rows, func(row queueRow) pagination.Cursor {
		return pagination.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.ReportedTarget, len(rows))
	for index, row := range rows {
		items[index] = api.ReportedTarget{
			TargetType:      row.TargetType,
			TargetID:        row.TargetID,
			Author:          row.ToAuthor(),
			Snapshot:        row.Snapshot,
			Images:          row.Images,
			Reasons:         row.Reasons,
			ReportCount:     row.ReportCount,
			IsHidden:        row.IsHidden,
			FirstReportedAt: row.CreatedAt,
		}
	}
	return api.ListModerationReports200JSONResponse{Items: items, NextCursor: nextCursor, OpenCount: int(openCount)}, nil
}
