package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/media"
)

func createEntryWithPhoto(member *apptest.Member) (api.CalendarEntry, api.Image) {
	photo := member.UploadImage(api.MediaPurposeCalendar)
	return createEntry(member, apptest.Object{"photo_url": photo.URL}), photo
}

func TestPhotoIsServedToItsOwnerOnly(t *testing.T) {
	server := apptest.New(t)
	hana, ren, moderator := server.NewMember("hana"), server.NewMember("ren"), server.NewModerator("moderator")

	_, photo := createEntryWithPhoto(hana)

	for _, url := range []string{photo.URL, photo.ThumbnailURL} {
		hana.Get(url).RequireStatus(http.StatusOK)
		for _, other := range []*apptest.Client{ren.Client, moderator.Client, server.Guest} {
			other.Get(url).RequireError(api.ErrorCodeNotFound)
		}
	}
}

func TestEntryRefusesAPhotoThatIsNotAnUnusedCalendarUploadOfTheCaller(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	_, usedPhoto := createEntryWithPhoto(hana)
	publicPhoto := hana.UploadImage(api.MediaPurposePost)
	foreignPhoto := server.NewMember("ren").UploadImage(api.MediaPurposeCalendar)

	for _, photo := range []api.Image{usedPhoto, publicPhoto, foreignPhoto} {
		putEntry(hana, uuid.New(), apptest.Object{"photo_url": photo.URL}).RequireInvalid("photo_url")
	}
}

func TestWriteWithAnotherMembersEntryIDLeavesTheirPhoto(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	entry, photo := createEntryWithPhoto(hana)

	putEntry(server.NewMember("ren"), entry.ID, nil).RequireSuccess()

	hana.Get(photo.URL).RequireStatus(http.StatusOK)
}

// The test role is no superuser, so the cleanup job cannot see the entry.
func TestCleanupKeepsAnOldPhoto(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	_, photo := createEntryWithPhoto(hana)
	server.Exec("UPDATE uploads SET created_at = now() - interval '1 year'")

	server.RunJob(media.CleanupJob)

	hana.Get(photo.URL).RequireStatus(http.StatusOK)
}

func TestCleanupErasesThePhotoOfADeletedEntry(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	entry, _ := createEntryWithPhoto(hana)
	deleteEntry(hana, entry).RequireSuccess()

	server.RunJob(media.CleanupJob)

	assert.Zero(t, server.CountMediaFiles())
}
