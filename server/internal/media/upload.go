package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
)

const (
	maxFileBytes = 15 << 20
	// A larger file waits for the decoder in a temporary file.
	maxFormMemoryBytes = 1 << 20
)

// The limit protects the disk. It is far above the 80 photos of a day's posts, to leave room for a calendar's first sync.
var uploadRule = ratelimit.Rule{Name: "upload", Limit: 500, Window: 24 * time.Hour, FailsOpen: true}

// Avatars have one URL for every use, so they are stored small.
var maxSideByPurpose = map[api.MediaPurpose]int{
	api.MediaPurposePost:     2048,
	api.MediaPurposeAvatar:   512,
	api.MediaPurposeBanner:   1600,
	api.MediaPurposeCalendar: 2048,
}

// UploadMedia stores an image, re-encoded from its pixels so that no metadata survives.
func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	userID := session.GetUserID(ctx)
	if err := h.Limiter.Check(ctx, uploadRule, userID.String()); err != nil {
		return nil, err
	}
	form, err := request.Body.ReadForm(maxFormMemoryBytes)
	if err != nil {
		return nil, classifyFormError(err)
	}
	defer form.RemoveAll() //nolint:errcheck // The upload's outcome does not depend on it.
	purpose, fileHeader, err := parseForm(form)
	if err != nil {
		return nil, err
	}
	file, err := fileHeader.Open()
	if err != nil {
		return nil, apperror.Unavailable("temporary storage", err)
	}
	defer file.Close()

	picture, err := h.Decoder.Decode(ctx, io.NewSectionReader(file, 0, fileHeader.Size), maxSideByPurpose[purpose])
	if err != nil {
		return nil, err
	}
	image, err := h.Store.Create(ctx, h.DB, userID, purpose, picture)
	return api.UploadMedia201JSONResponse(image), err
}

func classifyFormError(err error) error {
	if echo.StatusCode(err) == http.StatusRequestEntityTooLarge {
		return err
	}
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return apperror.Unavailable("temporary storage", err)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "request body is not a complete multipart form")
}

func parseForm(form *multipart.Form) (api.MediaPurpose, *multipart.FileHeader, error) {
	purposes, files := form.Value["purpose"], form.File["file"]
	switch {
	case len(purposes) != 1 || !api.MediaPurpose(purposes[0]).Valid():
		return "", nil, apperror.Invalid("purpose", "must be post, avatar, banner or calendar")
	case len(files) != 1:
		return "", nil, apperror.Invalid("file", "must be exactly one file")
	case len(form.Value) > 1 || len(form.File) > 1:
		return "", nil, apperror.New(api.ErrorCodeInvalidRequest, "form must have no fields besides file and purpose")
	case files[0].Size > maxFileBytes:
		return "", nil, apperror.New(api.ErrorCodePayloadTooLarge, fmt.Sprintf("file must not exceed %d bytes", maxFileBytes))
	default:
		return api.MediaPurpose(purposes[0]), files[0], nil
	}
}
