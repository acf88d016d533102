// Package calendar stores each member's private entries and syncs them by version. Every query runs under row security.
package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/rowsecurity"
	"koyoi.app/server/internal/session"
)

const maxChangeCount = 500

var errEntryNotFound = apperror.NotFound("calendar entry")

// Handler implements the calendar operations.
type Handler struct {
	DB *gorm.DB
}

// GetCalendarEntry returns one of the caller's entries.
func (h *Handler) GetCalendarEntry(ctx context.Context, request api.GetCalendarEntryRequestObject) (api.GetCalendarEntryResponseObject, error) {
	ownerID := session.GetUserID(ctx)
	var entry *model.CalendarEntry
	err := rowsecurity.RunAsOwner(ctx, h.DB, ownerID, func(tx *gorm.DB) (err error) {
		entry, err = findEntry(tx, ownerID, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	if entry == nil || entry.IsDeleted {
		return nil, errEntryNotFound
	}
	return api.GetCalendarEntry200JSONResponse(entry.ToAPI()), nil
}

// ListCalendarChanges returns the caller's entries and tombstones after since_version.
func (h *Handler) ListCalendarChanges(ctx context.Context, request api.ListCalendarChangesRequestObject) (api.ListCalendarChangesResponseObject, error) {
	ownerID := session.GetUserID(ctx)
	var sinceVersion int64
	if request.Params.SinceVersion != nil {
		sinceVersion = *request.Params.SinceVersion
	}
	var entries []model.CalendarEntry
	err := rowsecurity.RunAsOwner(ctx, h.DB, ownerID, func(tx *gorm.DB) error {
		return tx.Where("owner_id = ? AND version > ?", ownerID, sinceVersion).
			Order("version").Limit(maxChangeCount + 1).Find(&entries).Error
	})
	if err != nil {
		return nil, fmt.Errorf("read calendar changes: %w", err)
	}

	changes := make([]api.CalendarChange, min(len(entries), maxChangeCount))
	for index := range changes {
		if changes[index], err = toChange(entries[index]); err != nil {
			return nil, err
		}
	}
	return api.ListCalendarChanges200JSONResponse{Items: changes, HasMore: len(entries) > maxChangeCount}, nil
}

func toChange(entry model.CalendarEntry) (change api.CalendarChange, err error) {
	if entry.IsDeleted {
		err = change.FromCalendarTombstone(api.CalendarTombstone{ID: entry.ID, Version: entry.Version, IsDeleted: true})
	} else {
		err = change.FromCalendarEntry(entry.ToAPI())
	}
	return change, err
}

// findEntry returns the entry or its tombstone, or nil when the owner never stored that id.
func findEntry(tx *gorm.DB, ownerID, id uuid.UUID) (*model.CalendarEntry, error) {
	var entry model.CalendarEntry
	result := tx.Where("owner_id = ? AND id = ?", ownerID, id).Find(&entry)
	if result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &entry, result.Error
}
