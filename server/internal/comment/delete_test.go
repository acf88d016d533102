package comment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestCommenterAndPostAuthorMayDelete(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")

	for _, member := range []*apptest.Member{yui, hana} {
		comment := yui.Comment(post.ID, "Hello")
		member.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, 2, server.CountRows("comments WHERE state = 'deleted' AND body = ''"))
}

func TestOtherMemberCannotDelete(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	comment := hana.Comment(post.ID, "Hello")

	server.NewMember("yui").Delete("/comments/" + comment.ID.String()).RequireError(api.ErrorCodeNotFound)

	assert.Len(t, hana.ListComments(post.ID), 1)
}

func TestRepeatedDeletionLowersTheCountOnce(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("A story")
	hana.Comment(post.ID, "Kept")
	path := "/comments/" + hana.Comment(post.ID, "Deleted").ID.String()

	hana.Delete(path).RequireSuccess()
	hana.Delete(path).RequireSuccess()

	assert.Equal(t, 1, hana.GetPost(post.ID).CommentCount)
}

func TestDeletingAPostErasesItsComments(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	server.NewMember("yui").Comment(post.ID, "Hello")

	hana.Delete("/posts/" + post.ID.String()).RequireSuccess()

	assert.Equal(t, 1, server.CountRows("comments WHERE state = 'deleted' AND body = ''"))
	assert.Equal(t, 1, server.CountRows("posts WHERE comment_count = 0"))
}
