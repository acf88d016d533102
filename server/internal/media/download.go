package media

import (
	"context"
	"embed"
	"errors"
	"io/fs"
	"net/http"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/upload"
)

const (
	backgroundCacheControl = "public, max-age=604800"
	// A file never changes, but no shared cache may keep it after its deletion.
	uploadCacheControl   = "private, max-age=31536000, immutable"
	calendarCacheControl = "no-store"
)

//go:embed backgrounds/*.jpg
var backgrounds embed.FS

var errNotFound = apperror.NotFound("media")

// GetMedia serves a background's artwork or an upload. A calendar photo is served to its owner only.
func (h *Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	name, isUpload := upload.ParseFileName(request.Name)
	if !isUpload {
		return openBackground(request.Name)
	}
	stored, err := h.findReadableUpload(ctx, name)
	if err != nil {
		return nil, err
	}
	file, err := h.Store.Open(request.Name)
	if err != nil {
		return nil, apperror.Unavailable("media storage", err)
	}
	if stored.Purpose == api.MediaPurposeCalendar {
		return imageResponse{file: file, cacheControl: calendarCacheControl}, nil
	}
	return imageResponse{file: file, cacheControl: uploadCacheControl}, nil
}

func openBackground(fileName string) (api.GetMediaResponseObject, error) {
	file, err := backgrounds.Open("backgrounds/" + fileName)
	if err != nil {
		return nil, errNotFound
	}
	return imageResponse{file: file, cacheControl: backgroundCacheControl}, nil
}

// findReadableUpload hides a deleted account's images before the purge job discards them. Banners belong to their event.
func (h *Handler) findReadableUpload(ctx context.Context, name string) (model.Upload, error) {
	var stored model.Upload
	err := h.DB.WithContext(ctx).
		Where("name = ? AND NOT is_discarded", name).
		Where("purpose <> 'calendar' OR owner_id = ?", session.GetUserID(ctx)).
		Where("purpose = 'banner' OR (SELECT status FROM users WHERE id = owner_id) <> 'deleted'").
		Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return stored, errNotFound
	}
	return stored, err
}

// imageResponse adds Cache-Control to the generated response, which closes the file.
type imageResponse struct {
	file         fs.File
	cacheControl string
}

func (r imageResponse) VisitGetMediaResponse(writer http.ResponseWriter) error {
	info, err := r.file.Stat()
	if err != nil {
		return errors.Join(err, r.file.Close())
	}
	writer.Header().Set(echo.HeaderCacheControl, r.cacheControl)
	return api.GetMedia200ImageJpegResponse{Body: r.file, ContentLength: info.Size()}.VisitGetMediaResponse(writer)
}
