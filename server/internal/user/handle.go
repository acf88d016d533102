package user

import (
	"context"
	"database/sql"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/text"
)

var handlePattern = regexp.MustCompile(`^[A-Za-z0-9_]{3,20}$`)

// GetHandleAvailability reports whether the caller could take a handle now.
func (h *Handler) GetHandleAvailability(
	ctx context.Context, request api.GetHandleAvailabilityRequestObject,
) (api.GetHandleAvailabilityResponseObject, error) {
	handle, err := parseHandle(request.Params.Handle)
	if err != nil {
		return nil, err
	}
	isTaken, err := isHandleTaken(h.DB.WithContext(ctx), handle, session.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetHandleAvailability200JSONResponse{IsAvailable: !isTaken}, nil
}

func parseHandle(value string) (string, error) {
	handle := text.Normalize(value)
	if !handlePattern.MatchString(handle) {
		return "", apperror.Invalid("handle", "must be 3 to 20 ASCII letters, digits and underscores")
	}
	return handle, nil
}

// isHandleTaken reports whether a user other than callerID has the handle, or a deleted account still reserves it.
func isHandleTaken(db *gorm.DB, handle string, callerID uuid.UUID) (isTaken bool, err error) {
	err = db.Raw(`SELECT EXISTS (SELECT FROM users WHERE lower(handle) = lower(@handle) AND id <> @caller_id)
		OR EXISTS (SELECT FROM handle_reservations WHERE handle = lower(@handle) AND expires_at > now())`,
		sql.Named("handle", handle), sql.Named("caller_id", callerID)).Scan(&isTaken).Error
	return isTaken, err
}
