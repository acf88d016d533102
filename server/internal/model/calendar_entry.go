package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// CalendarEntry is a row of calendar_entries, which is readable only inside rowsecurity.RunAsOwner.
// A tombstone has IsDeleted set and no content.
type CalendarEntry struct {
	OwnerID       uuid.UUID `gorm:"primaryKey"`
	ID            uuid.UUID `gorm:"primaryKey"`
	Version       int64
	IsDeleted     bool
	Title         string
	Date          *time.Time
	Time          *string
	Note          string
	Tag           api.CalendarTag
	PhotoURL      *string
	RemindAt      *time.Time
	RepeatsYearly bool
	UpdatedAt     time.Time
}

// ToAPI converts an entry that is not a tombstone.
func (e CalendarEntry) ToAPI() api.CalendarEntry {
	entry := api.CalendarEntry{
		ID:            e.ID,
		Version:       e.Version,
		Title:         e.Title,
		Time:          e.Time,
		Note:          e.Note,
		Tag:           e.Tag,
		PhotoURL:      e.PhotoURL,
		RemindAt:      e.RemindAt,
		RepeatsYearly: e.RepeatsYearly,
		UpdatedAt:     e.UpdatedAt,
	}
	entry.Date.Time = *e.Date
	return entry
}
