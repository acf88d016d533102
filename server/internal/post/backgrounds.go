package post

import (
	"context"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

// ListBackgrounds lists every background in picker order.
func (h *Handler) ListBackgrounds(ctx context.Context, _ api.ListBackgroundsRequestObject) (api.ListBackgroundsResponseObject, error) {
	var page api.ListBackgrounds200JSONResponse
	err := h.DB.WithContext(ctx).Model(&model.Background{}).Order("sort_order").Find(&page.Items).Error
	return page, err
}
