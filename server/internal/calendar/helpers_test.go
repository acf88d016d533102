package calendar_test

import (
	"fmt"
	"maps"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

// changePage keeps each change as an object, since it may be an entry or a tombstone.
type changePage struct {
	Items   []apptest.Object `json:"items"`
	HasMore bool             `json:"has_more"`
}

func getEntryPath(id uuid.UUID) string {
	return "/calendar/entries/" + id.String()
}

// putEntry sends a valid new entry, with fields overriding its values.
func putEntry(member *apptest.Member, id uuid.UUID, fields apptest.Object) *apptest.Response {
	body := apptest.Object{"base_version": 0, "title": "First date", "date": "2027-01-01", "tag": "date"}
	maps.Copy(body, fields)
	return member.Put(getEntryPath(id), body)
}

func createEntry(member *apptest.Member, fields apptest.Object) api.CalendarEntry {
	return apptest.Decode[api.CalendarEntry](putEntry(member, uuid.New(), fields))
}

func editTitle(member *apptest.Member, base api.CalendarEntry, title string) *apptest.Response {
	return putEntry(member, base.ID, apptest.Object{"base_version": base.Version, "title": title})
}

func getEntry(member *apptest.Member, id uuid.UUID) api.CalendarEntry {
	return apptest.Decode[api.CalendarEntry](member.Get(getEntryPath(id)))
}

func deleteEntry(member *apptest.Member, base api.CalendarEntry) *apptest.Response {
	return member.Delete(fmt.Sprintf("%s?base_version=%d", getEntryPath(base.ID), base.Version))
}

func listChanges(member *apptest.Member, sinceVersion int64) changePage {
	return apptest.Decode[changePage](member.Get(fmt.Sprintf("/calendar/entries?since_version=%d", sinceVersion)))
}
