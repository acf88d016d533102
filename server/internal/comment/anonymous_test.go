package comment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestAuthorsCommentUnderAnonymousPostHasNoProfile(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreateAnonymousPost("A story")

	created := hana.Comment(post.ID, "Thank you")
	listed := server.NewMember("yui").ListComments(post.ID)

	assert.Nil(t, created.Author)
	require.Len(t, listed, 1)
	assert.Nil(t, listed[0].Author)
	assert.True(t, listed[0].IsPostAuthor)
}

func TestReadersCommentUnderAnonymousPostIsNamed(t *testing.T) {
	server := apptest.New(t)
	post := server.NewMember("hana").CreateAnonymousPost("A story")

	comment := server.NewMember("yui").Comment(post.ID, "Good luck")

	require.NotNil(t, comment.Author)
	assert.Equal(t, "yui", comment.Author.Handle)
}

func TestMutingOrBanningTheAuthorLeavesAnonymousComments(t *testing.T) {
	for _, name := range []string{"muted", "banned"} {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			post := hana.CreateAnonymousPost("A story")
			hana.Comment(post.ID, "Thank you")
			expected := yui.ListComments(post.ID)

			apptest.UserRemovals[name](server, yui, hana)

			assert.Len(t, expected, 1)
			assert.Equal(t, expected, yui.ListComments(post.ID))
		})
	}
}

func TestAnonymousPostAcceptsAMutedMembersCommentUnseenByItsAuthor(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreateAnonymousPost("A story")
	hana.Mute(yui)

	comment := yui.Comment(post.ID, "Hello")

	assert.Equal(t, []api.Comment{comment}, yui.ListComments(post.ID))
	assert.Empty(t, hana.ListComments(post.ID))
	assert.Empty(t, hana.ListNotifications())
}

func TestAnonymousBanEndsOnlyAnonymousComments(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	anonymousPost, namedPost := hana.CreateAnonymousPost("A story"), hana.CreatePost("A story")
	server.Exec("INSERT INTO anonymous_bans (target_type, target_id, user_id) VALUES ('post', ?, ?)", anonymousPost.ID, hana.ID)

	hana.SendComment(anonymousPost.ID, "Hello").RequireError(api.ErrorCodeAnonymousPostingDisabled)
	hana.SendComment(namedPost.ID, "Hello").RequireStatus(http.StatusCreated)
}
