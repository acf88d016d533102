package app

import (
	"fmt"
	"os"

	"koyoi.app/server/internal/media"
	"koyoi.app/server/internal/post"
	"koyoi.app/server/internal/search"
	"koyoi.app/server/internal/upload"
)

type (
	postHandler   = post.Handler
	searchHandler = search.Handler
	mediaHandler  = media.Handler
)

type contentHandlers struct {
	*postHandler
	*searchHandler
	*mediaHandler
}

func (a *App) wireContent() (contentHandlers, error) {
	if err := os.MkdirAll(a.config.MediaDirectory, 0o750); err != nil {
		return contentHandlers{}, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	content := contentHandlers{
		postHandler:   &post.Handler{DB: a.DB},
		searchHandler: &search.Handler{DB: a.DB},
		mediaHandler: &media.Handler{
			DB: a.DB, Store: upload.NewStore(a.config.MediaDirectory), Decoder: media.NewDecoder(), Limiter: a.limiter,
		},
	}
	a.Jobs.Schedule(media.CleanupJob, media.CleanupInterval, content.CleanUp)
	return content, nil
}
