package calendar

import (
	"reflect"
	"time"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
)

const (
	maxTitleLength = 60
	maxNoteLength  = 2000
)

// parseEntry returns the content of a write in the form in which it is stored.
func parseEntry(body api.CalendarEntryWrite) (model.CalendarEntry, error) {
	title, err := text.Parse("title", body.Title, 1, maxTitleLength)
	if err != nil {
		return model.CalendarEntry{}, err
	}
	// The validator fills in the schema's defaults for note and repeats_yearly.
	note, err := text.Parse("note", *body.Note, 0, maxNoteLength)
	if err != nil {
		return model.CalendarEntry{}, err
	}
	return model.CalendarEntry{
		Title:         title,
		Date:          &body.Date.Time,
		Time:          body.Time,
		Note:          note,
		Tag:           body.Tag,
		PhotoURL:      body.PhotoURL,
		RemindAt:      body.RemindAt,
		RepeatsYearly: *body.RepeatsYearly,
	}, nil
}

func hasSameContent(a, b model.CalendarEntry) bool {
	return a.Title == b.Title && a.Note == b.Note && a.Tag == b.Tag && a.RepeatsYearly == b.RepeatsYearly &&
		reflect.DeepEqual(a.Time, b.Time) && reflect.DeepEqual(a.PhotoURL, b.PhotoURL) &&
		isSameInstant(a.Date, b.Date) && isSameInstant(a.RemindAt, b.RemindAt)
}

// isSameInstant compares at the precision that PostgreSQL stores.
func isSameInstant(a, b *time.Time) bool {
	if a == nil || b == nil {
		return a == b
	}
	return a.UnixMicro() == b.UnixMicro()
}
