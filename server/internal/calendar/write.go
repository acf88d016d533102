package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/rowsecurity"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/upload"
)

const nextVersionSQL = `
	INSERT INTO calendar_versions (owner_id, version) VALUES (?, 1)
	ON CONFLICT (owner_id) DO UPDATE SET version = calendar_versions.version + 1 RETURNING version`

var errVersionConflict = apperror.New(api.ErrorCodeVersionConflict, "base_version is not the entry's current version")

// PutCalendarEntry creates, replaces or restores an entry. Repeating an applied write returns the stored entry.
func (h *Handler) PutCalendarEntry(ctx context.Context, request api.PutCalendarEntryRequestObject) (api.PutCalendarEntryResponseObject, error) {
	entry, err := parseEntry(*request.Body)
	if err != nil {
		return nil, err
	}
	entry.OwnerID, entry.ID = session.GetUserID(ctx), request.ID

	err = rowsecurity.RunAsOwner(ctx, h.DB, entry.OwnerID, func(tx *gorm.DB) error {
		current, nextVersion, err := beginWrite(tx, entry.OwnerID, entry.ID)
		if err != nil {
			return err
		}
		// An edit wins over a deletion, so a tombstone never conflicts.
		if current != nil && !current.IsDeleted {
			if hasSameContent(*current, entry) {
				entry = *current
				return nil
			}
			if current.Version != request.Body.BaseVersion {
				return errVersionConflict
			}
		}
		entry.Version = nextVersion
		return saveEntry(tx, &entry)
	})
	if err != nil {
		return nil, err
	}
	return api.PutCalendarEntry200JSONResponse(entry.ToAPI()), nil
}

// DeleteCalendarEntry replaces an entry with a tombstone. Deleting a tombstone succeeds.
func (h *Handler) DeleteCalendarEntry(ctx context.Context, request api.DeleteCalendarEntryRequestObject) (api.DeleteCalendarEntryResponseObject, error) {
	ownerID := session.GetUserID(ctx)
	err := rowsecurity.RunAsOwner(ctx, h.DB, ownerID, func(tx *gorm.DB) error {
		current, nextVersion, err := beginWrite(tx, ownerID, request.ID)
		switch {
		case err != nil:
			return err
		case current == nil:
			return errEntryNotFound
		case current.IsDeleted:
			return nil
		case current.Version != request.Params.BaseVersion:
			return errVersionConflict
		default:
			return saveEntry(tx, &model.CalendarEntry{OwnerID: ownerID, ID: request.ID, Version: nextVersion, IsDeleted: true})
		}
	})
	if err != nil {
		return nil, err
	}
	return api.DeleteCalendarEntry204Response{}, nil
}

// beginWrite takes the owner's next version, which blocks their other writes until tx ends, and then reads the entry.
func beginWrite(tx *gorm.DB, ownerID, id uuid.UUID) (current *model.CalendarEntry, nextVersion int64, err error) {
	if err := tx.Raw(nextVersionSQL, ownerID).Scan(&nextVersion).Error; err != nil {
		return nil, 0, fmt.Errorf("increment calendar version: %w", err)
	}
	current, err = findEntry(tx, ownerID, id)
	return current, nextVersion, err
}

func saveEntry(tx *gorm.DB, entry *model.CalendarEntry) error {
	photoTarget := upload.Target{Purpose: api.MediaPurposeCalendar, ObjectID: entry.ID, OwnerID: entry.OwnerID, Field: "photo_url"}
	if err := upload.AttachOptional(tx, photoTarget, entry.PhotoURL); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}, clause.Returning{}).Create(entry).Error
}
