package post_test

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

func TestCreatePostAppliesDefaults(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	post := hana.CreatePost("He remembered my birthday.")

	assert.Equal(t, api.Post{
		ID:            post.ID,
		Author:        &api.Author{ID: hana.ID, Handle: "hana", DisplayName: hana.DisplayName},
		Category:      api.CategoryMutual,
		Body:          "He remembered my birthday.",
		Images:        []api.Image{},
		ImageUrls:     []string{},
		BackgroundID:  "plain",
		AllowComments: true,
		State:         api.ContentStateVisible,
		IsOwn:         true,
		CreatedAt:     post.CreatedAt,
	}, post)
}

func TestCreatePostStoresClosedComments(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	post := hana.CreatePost("No advice, please.", apptest.Object{"allow_comments": false})

	assert.False(t, hana.GetPost(post.ID).AllowComments)
}

func TestCreatePostCleansOnlyOuterWhitespaceAndLineEnds(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	post := hana.CreatePost("　 ﾃﾞｰﾄ\r\n<b>'); -- @viewer_id ?\n")

	assert.Equal(t, "ﾃﾞｰﾄ\n<b>'); -- @viewer_id ?", post.Body)
}

func TestCreatePostAccepts2000GraphemeClusters(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	body := strings.Repeat("❤️‍🔥", 2000)

	assert.Equal(t, body, hana.CreatePost(body).Body)
}

func TestCreatePostRefusesInvalidFields(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	cases := []struct {
		field string
		value any
	}{
		{"body", " \n　"},
		{"body", strings.Repeat("❤️‍🔥", 2001)},
		{"category", "gossip"},
		{"background_id", "unknown"},
		{"background_id", ""},
		{"event_id", uuid.New()},
		{"event_id", insertEvent(t, server, time.Hour).ID},
		{"event_id", insertEvent(t, server, -3*time.Hour).ID},
		{"image_urls", []string{"https://example.com/media/photo.jpg"}},
		{"anonymous", true},
	}

	for _, c := range cases {
		hana.Post("/posts", apptest.BuildPost("Story", apptest.Object{c.field: c.value})).RequireInvalid(c.field)
	}

	assert.Zero(t, server.CountRows("posts"))
}

func TestCreatePostAttachesAnActiveEvent(t *testing.T) {
	server := apptest.New(t)
	event := insertActiveEvent(t, server)

	post := server.NewMember("hana").CreatePost("Story", apptest.Object{"event_id": event.ID})

	assert.Equal(t, &event.ID, post.EventID)
	assert.Equal(t, &event.Title, post.EventTitle)
}

func TestCreatePostKeepsTheOrderOfImages(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	first, second := hana.UploadImage(api.MediaPurposePost), hana.UploadImage(api.MediaPurposePost)

	post := hana.CreatePost("Story", apptest.Object{"image_urls": []string{second.URL, first.URL}})

	assert.Equal(t, []api.Image{second, first}, post.Images)
	assert.Equal(t, []string{second.URL, first.URL}, post.ImageUrls)
}

func TestRacingRetriesStoreOnePost(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	body := apptest.BuildPost("Story", apptest.Object{"image_urls": []string{hana.UploadImage(api.MediaPurposePost).URL}})

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response { return hana.Post("/posts", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 6}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("posts"))
}

func TestRetryReturnsTheOriginalPost(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	original := hana.CreatePost("First version")

	retried := hana.CreatePost("Second version", apptest.Object{"id": original.ID})

	assert.Equal(t, original, retried)
}

func TestRetryDoesNotRestoreADeletedPost(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	body := apptest.BuildPost("Story")
	hana.Delete(buildPostPath(apptest.Decode[api.Post](hana.Post("/posts", body)).ID)).RequireSuccess()

	hana.Post("/posts", body).RequireError(api.ErrorCodeNotFound)
}

func TestOneOfSeveralMembersGetsAContestedID(t *testing.T) {
	server := apptest.New(t)
	members := []*apptest.Member{server.NewMember("hana"), server.NewMember("yuki"), server.NewMember("sora")}
	body := apptest.BuildPost("Story")

	responses := apptest.SendConcurrently(3, func(index int) *apptest.Response { return members[index].Post("/posts", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 2}, apptest.CountStatuses(responses))
}
