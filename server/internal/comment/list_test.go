package comment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestCommentsAreListedOldestFirst(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("A story")
	first, second := hana.Comment(post.ID, "First"), hana.Comment(post.ID, "Second")

	assert.Equal(t, []api.Comment{first, second}, hana.ListComments(post.ID))
}

func TestCommentsWithOneTimestampSpanPagesWithoutRepeats(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	insertComments(server, hana, post, 21, time.Hour)

	firstPage := apptest.Decode[api.CommentPage](hana.Get(buildCommentsPath(post)))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apptest.Decode[api.CommentPage](hana.Get(buildCommentsPath(post) + "?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 20)
	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
	assert.Nil(t, secondPage.NextCursor)
}

func TestCommentsAreLabelledForTheViewer(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	yui.Comment(post.ID, "Question")
	hana.Comment(post.ID, "Answer")

	comments := yui.ListComments(post.ID)

	require.Len(t, comments, 2)
	assert.Equal(t, []bool{true, false}, []bool{comments[0].IsOwn, comments[1].IsOwn})
	assert.Equal(t, []bool{false, true}, []bool{comments[0].IsPostAuthor, comments[1].IsPostAuthor})
}

func TestRemovedMembersCommentsAreFilteredBeforeThePageLimit(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			post := hana.CreatePost("A story")
			insertComments(server, yui, post, 25, time.Hour)
			ownComment := hana.Comment(post.ID, "Thank you")

			removeUser(server, hana, yui)

			assert.Equal(t, []api.Comment{ownComment}, hana.ListComments(post.ID))
		})
	}
}

func TestRemovedCommentIsNeitherListedNorCounted(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			server := apptest.New(t)
			hana := server.NewMember("hana")
			post := hana.CreatePost("A story")
			server.NewMember("yui").Comment(post.ID, "Hello")

			server.Exec("UPDATE comments SET state = ?", state)

			assert.Empty(t, hana.ListComments(post.ID))
			assert.Zero(t, hana.GetPost(post.ID).CommentCount)
		})
	}
}

func TestCommentsOfRemovedPostAreNotFound(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			server := apptest.New(t)
			post := server.NewMember("hana").CreatePost("A story")
			server.Exec("UPDATE posts SET state = ?", state)

			server.NewMember("yui").Get(buildCommentsPath(post)).RequireError(api.ErrorCodeNotFound)
		})
	}
}

func TestCommentsOfRemovedAuthorsPostAreNotFound(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			post := hana.CreatePost("A story")
			removeUser(server, yui, hana)

			yui.Get(buildCommentsPath(post)).RequireError(api.ErrorCodeNotFound)
		})
	}
}
