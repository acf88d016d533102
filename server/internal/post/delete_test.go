package post_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/media"
)

func TestDeleteErasesEveryCopyOfTheText(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("Story")

	hana.Delete(buildPostPath(post.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, server.CountRows("posts WHERE state = 'deleted' AND body = ''"))
	assert.Zero(t, server.CountRows("post_search"))
}

func TestDeleteErasesCommentsAndNotifications(t *testing.T) {
	server := apptest.New(t)
	hana, yuki := server.NewMember("hana"), server.NewMember("yuki")
	post := hana.CreatePost("Story")
	yuki.Like(post.ID)
	yuki.Comment(post.ID, "Congratulations")

	hana.Delete(buildPostPath(post.ID)).RequireSuccess()

	assert.Zero(t, server.CountRows("comments WHERE body <> ''"))
	assert.Zero(t, server.CountRows("notifications"))
}

func TestDeleteErasesImages(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("Story", apptest.Object{"image_urls": []string{hana.UploadImage(api.MediaPurposePost).URL}})

	hana.Delete(buildPostPath(post.ID)).RequireSuccess()
	server.RunJob(media.CleanupJob)

	assert.Zero(t, server.CountMediaFiles())
	assert.Zero(t, server.CountRows("posts WHERE images <> '[]'"))
}

func TestDeleteSucceedsWhenRepeated(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	path := buildPostPath(hana.CreatePost("Story").ID)
	hana.Delete(path).RequireSuccess()

	hana.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestDeleteRefusesAnotherMembersPost(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("Story")

	server.NewMember("yuki").Delete(buildPostPath(post.ID)).RequireError(api.ErrorCodeNotFound)

	assert.Equal(t, post, hana.GetPost(post.ID))
}
