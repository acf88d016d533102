// Package media receives images, serves them to those who may see them, and erases the unused ones.
package media

import (
	"context"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/upload"
)

// The job that runs CleanUp. Its interval is how long the files of a deleted post can remain on disk.
const (
	CleanupJob      = "media:cleanup"
	CleanupInterval = time.Minute
)

// Handler implements the operations tagged "media".
type Handler struct {
	DB      *gorm.DB
	Store   *upload.Store
	Decoder *Decoder
	Limiter *ratelimit.Limiter
}

// CleanUp erases the uploads that were detached or never attached.
func (h *Handler) CleanUp(ctx context.Context) error {
	if err := upload.DiscardUnattached(h.DB.WithContext(ctx)); err != nil {
		return err
	}
	return h.Store.EraseDiscarded(ctx, h.DB)
}
