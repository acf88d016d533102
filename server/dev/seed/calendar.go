package seed

import (
	"context"
	"net/http"
	"time"

	"koyoi.app/server/internal/api"
)

const reminderHour = 9

func (s *seeder) createCalendarEntry(ctx context.Context, entry calendarEntry) error {
	photoURL, err := s.uploadScene(ctx, entry.Owner, api.MediaPurposeCalendar, entry.Photo)
	if err != nil {
		return err
	}
	date := time.Now().AddDate(-entry.YearsAgo, 0, entry.Day)
	write := api.CalendarEntryWrite{
		Title:         entry.Title,
		Time:          entry.Time,
		Note:          &entry.Note,
		Tag:           entry.Tag,
		PhotoURL:      photoURL,
		RepeatsYearly: &entry.RepeatsYearly,
	}
	write.Date.Time = date
	if entry.HasReminder {
		write.RemindAt = new(time.Date(date.Year(), date.Month(), date.Day(), reminderHour, 0, 0, 0, time.Local))
	}
	return s.call(ctx, entry.Owner, http.MethodPut, "/calendar/entries/"+deriveID(entry.Title).String(), write, nil)
}
