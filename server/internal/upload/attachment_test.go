package upload_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func sendPostWithImages(member *apptest.Member, urls ...string) *apptest.Response {
	return member.Post("/posts", apptest.BuildPost("Story", apptest.Object{"image_urls": urls}))
}

func TestAnotherMembersUploadIsRefused(t *testing.T) {
	server := apptest.New(t)
	stored := server.NewMember("hana").UploadImage(api.MediaPurposePost)

	sendPostWithImages(server.NewMember("yuki"), stored.URL).RequireInvalid("image_urls")
}

func TestCalendarPhotoCannotBePublished(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	sendPostWithImages(hana, hana.UploadImage(api.MediaPurposeCalendar).URL).RequireInvalid("image_urls")
}

func TestOtherSpellingsOfAnOwnURLAreRefused(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)

	for _, url := range []string{"https://example.com" + stored.URL, stored.URL + "?x", stored.ThumbnailURL} {
		sendPostWithImages(hana, url).RequireInvalid("image_urls")
	}
}

func TestUploadAttachesToOneOfSeveralConcurrentPosts(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response { return sendPostWithImages(hana, stored.URL) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusBadRequest: 3}, apptest.CountStatuses(responses))
}

func TestRefusedPostLeavesItsUploadsUsable(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)
	sendPostWithImages(hana, stored.URL, "/media/unknown.jpg").RequireInvalid("image_urls")

	sendPostWithImages(hana, stored.URL).RequireStatus(http.StatusCreated)
}

func TestPostWithItsAuthorsIDDoesNotDiscardTheAvatar(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	avatar := hana.UploadImage(api.MediaPurposeAvatar)
	hana.Patch("/me", apptest.Object{"avatar_url": avatar.URL}).RequireSuccess()

	hana.CreatePost("Story", apptest.Object{"id": hana.ID, "image_urls": []string{}})

	hana.Get(avatar.URL).RequireStatus(http.StatusOK)
}
