package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestEntryKeepsEveryField(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	created := createEntry(hana, apptest.Object{
		"title": " 記念日 ", "date": "2024-02-29", "time": "00:30", "note": "one\r\ntwo", "tag": "anniversary",
		"remind_at": "2024-02-29T00:15:00+09:00", "repeats_yearly": true,
	})

	entry := getEntry(hana, created.ID)
	assert.Equal(t, created, entry)
	assert.Equal(t, "記念日", entry.Title)
	assert.Equal(t, "2024-02-29", entry.Date.String())
	assert.Equal(t, new("00:30"), entry.Time)
	assert.Equal(t, "one\ntwo", entry.Note)
	assert.Equal(t, api.CalendarTagAnniversary, entry.Tag)
	assert.Equal(t, new(time.Date(2024, time.February, 28, 15, 15, 0, 0, time.UTC)), entry.RemindAt)
	assert.True(t, entry.RepeatsYearly)
}

func TestEditClearsOmittedFields(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, apptest.Object{"time": "19:00", "note": "Bring flowers", "repeats_yearly": true})

	editTitle(hana, entry, "Second date").RequireSuccess()

	edited := getEntry(hana, entry.ID)
	assert.Equal(t, "Second date", edited.Title)
	assert.Nil(t, edited.Time)
	assert.Empty(t, edited.Note)
	assert.False(t, edited.RepeatsYearly)
}

func TestInvalidFieldIsRefused(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	for _, testCase := range []struct{ field, value string }{
		{"title", " "},
		{"title", strings.Repeat("❤️‍🔥", 61)},
		{"note", strings.Repeat("あ", 2001)},
		{"date", "2027-02-29"},
		{"time", "24:00"},
		{"tag", "birthday"},
		{"remind_at", "9999-12-31T23:59:59-10:00"},
		{"photo_url", "https://example.com/photo.jpg"},
	} {
		putEntry(hana, uuid.New(), apptest.Object{testCase.field: testCase.value}).RequireInvalid(testCase.field)
	}
}

func TestLongestTitleAndNoteAreAccepted(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	response := putEntry(hana, uuid.New(), apptest.Object{"title": strings.Repeat("❤️‍🔥", 60), "note": strings.Repeat("❤️‍🔥", 2000)})

	response.RequireStatus(http.StatusOK)
}

func TestRepeatedWriteReturnsTheSameVersion(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	fields := apptest.Object{
		"title": "Dinner ", "time": "19:00", "remind_at": "2027-01-01T18:00:00.123456789+09:00",
		"photo_url": hana.UploadImage(api.MediaPurposeCalendar).URL,
	}
	first := createEntry(hana, fields)

	repeated := apptest.Decode[api.CalendarEntry](putEntry(hana, first.ID, fields))

	assert.Equal(t, first, repeated)
}

func TestStaleEditIsAConflict(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)
	editTitle(hana, entry, "From the phone").RequireSuccess()

	editTitle(hana, entry, "From the tablet").RequireError(api.ErrorCodeVersionConflict)

	assert.Equal(t, "From the phone", getEntry(hana, entry.ID).Title)
}

func TestOneOfSeveralSimultaneousEditsWins(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return editTitle(hana, entry, uuid.NewString()) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, apptest.CountStatuses(responses))
}

func TestStaleDeletionIsAConflict(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)
	editTitle(hana, entry, "Edited").RequireSuccess()

	deleteEntry(hana, entry).RequireError(api.ErrorCodeVersionConflict)

	assert.Equal(t, "Edited", getEntry(hana, entry.ID).Title)
}

func TestEditRestoresADeletedEntry(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)
	deleteEntry(hana, entry).RequireSuccess()

	editTitle(hana, entry, "Edited offline").RequireSuccess()

	assert.Equal(t, "Edited offline", getEntry(hana, entry.ID).Title)
}

func TestDeletedEntryIsNotFound(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)

	deleteEntry(hana, entry).RequireSuccess()

	hana.Get(getEntryPath(entry.ID)).RequireError(api.ErrorCodeNotFound)
}

func TestRepeatedDeletionSucceeds(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)
	deleteEntry(hana, entry).RequireSuccess()

	deleteEntry(hana, entry).RequireStatus(http.StatusNoContent)
}
