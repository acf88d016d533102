package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestPostImageIsCachedOnTheDeviceOnly(t *testing.T) {
	server := apptest.New(t)
	stored := server.NewMember("hana").UploadImage(api.MediaPurposePost)

	response := server.Guest.Get(stored.URL).RequireStatus(http.StatusOK)

	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestCalendarPhotoIsServedToItsOwnerUncached(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	response := hana.Get(hana.UploadImage(api.MediaPurposeCalendar).URL).RequireStatus(http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestCalendarPhotoIsMissingForEveryoneElse(t *testing.T) {
	server := apptest.New(t)
	stored := server.NewMember("hana").UploadImage(api.MediaPurposeCalendar)

	for _, client := range []*apptest.Client{server.Guest, server.NewMember("yuki").Client, server.NewModerator("staff").Client} {
		client.Get(stored.URL).RequireError(api.ErrorCodeNotFound)
		client.Get(stored.ThumbnailURL).RequireError(api.ErrorCodeNotFound)
	}
}

func TestImageDisappearsWithItsOwnersAccount(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)

	apptest.UserRemovals["deleted"](server, nil, hana)

	server.Guest.Get(stored.URL).RequireError(api.ErrorCodeNotFound)
}

func TestImageSurvivesItsOwnersBan(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)
	hana.CreateAnonymousPost("Story", apptest.Object{"image_urls": []string{stored.URL}})

	apptest.UserRemovals["banned"](server, nil, hana)

	server.Guest.Get(stored.URL).RequireStatus(http.StatusOK)
}

func TestUnknownNamesAreNotFound(t *testing.T) {
	guest := apptest.New(t).Guest

	for _, name := range []string{"unknown.jpg", "background-unknown.jpg", "..%2Fdownload.go", "%2E"} {
		guest.Get("/media/" + name).RequireError(api.ErrorCodeNotFound)
	}
}
