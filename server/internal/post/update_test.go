package post_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	image := hana.UploadImage(api.MediaPurposePost)
	expected := hana.CreatePost("Story", apptest.Object{"background_id": "dusk", "image_urls": []string{image.URL}})

	edited := apptest.Decode[api.Post](hana.Patch(buildPostPath(expected.ID), apptest.Object{"body": "Edited", "category": "secret"}))

	assert.NotNil(t, edited.EditedAt)
	expected.Body, expected.Category, expected.EditedAt = "Edited", api.CategorySecret, edited.EditedAt
	assert.Equal(t, expected, edited)
}

func TestClosingCommentsDoesNotMarkThePostEdited(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("Story")
	update := apptest.Object{"body": "Story", "image_urls": []string{}, "event_id": nil, "allow_comments": false}

	edited := apptest.Decode[api.Post](hana.Patch(buildPostPath(post.ID), update))

	assert.False(t, edited.AllowComments)
	assert.Nil(t, edited.EditedAt)
}

func TestEditStopsServingARemovedImage(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	kept, removed := hana.UploadImage(api.MediaPurposePost), hana.UploadImage(api.MediaPurposePost)
	post := hana.CreatePost("Story", apptest.Object{"image_urls": []string{kept.URL, removed.URL}})

	hana.Patch(buildPostPath(post.ID), apptest.Object{"image_urls": []string{kept.URL}}).RequireSuccess()

	hana.Get(kept.URL).RequireStatus(http.StatusOK)
	hana.Get(removed.URL).RequireStatus(http.StatusNotFound)
}

func TestRefusedEditLosesNothing(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	image := hana.UploadImage(api.MediaPurposePost)
	post := hana.CreatePost("Story", apptest.Object{"image_urls": []string{image.URL}})
	update := apptest.Object{"body": "Edited", "image_urls": []string{}, "event_id": insertEvent(t, server, time.Hour).ID}

	hana.Patch(buildPostPath(post.ID), update).RequireInvalid("event_id")

	assert.Equal(t, post, hana.GetPost(post.ID))
	hana.Get(image.URL).RequireStatus(http.StatusOK)
}

func TestEditKeepsAnEventThatHasEnded(t *testing.T) {
	server := apptest.New(t)
	hana, event := server.NewMember("hana"), insertActiveEvent(t, server)
	post := hana.CreatePost("Story", apptest.Object{"event_id": event.ID})
	server.Exec("UPDATE events SET ends_at = now()")

	response := hana.Patch(buildPostPath(post.ID), apptest.Object{"body": "Edited", "event_id": event.ID})

	assert.Equal(t, &event.ID, apptest.Decode[api.Post](response).EventID)
}

func TestEditDetachesAnEventWithNull(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("Story", apptest.Object{"event_id": insertActiveEvent(t, server).ID})

	response := hana.Patch(buildPostPath(post.ID), apptest.Object{"event_id": nil})

	assert.Nil(t, apptest.Decode[api.Post](response).EventID)
}

func TestEditRefusesAnotherMembersPost(t *testing.T) {
	server := apptest.New(t)
	post := server.NewMember("hana").CreatePost("Story")

	server.NewMember("yuki").Patch(buildPostPath(post.ID), apptest.Object{"body": "Edited"}).RequireError(api.ErrorCodeNotFound)
}

func TestEditDoesNotWriteToADeletedPost(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("Story")
	hana.Delete(buildPostPath(post.ID)).RequireSuccess()

	hana.Patch(buildPostPath(post.ID), apptest.Object{"body": "Edited"}).RequireError(api.ErrorCodeNotFound)

	assert.Zero(t, server.CountRows("posts WHERE body <> ''"))
}
