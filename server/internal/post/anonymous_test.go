package post_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestAnonymousPostHasNoAuthorEvenForItsOwner(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	post := hana.CreateAnonymousPost("Story")

	assert.Nil(t, post.Author)
	assert.True(t, post.IsOwn)
}

func TestEditCannotChangeAnonymity(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreateAnonymousPost("Story")

	hana.Patch(buildPostPath(post.ID), apptest.Object{"is_anonymous": false}).RequireInvalid("is_anonymous")
}

func TestAnonymousBanEndsOnlyAnonymousPosting(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	server.Exec("INSERT INTO anonymous_bans VALUES ('post', ?, ?)", hana.CreateAnonymousPost("Story").ID, hana.ID)

	anonymous := hana.Post("/posts", apptest.BuildPost("Story", apptest.Object{"is_anonymous": true}))
	named := hana.Post("/posts", apptest.BuildPost("Story"))

	anonymous.RequireError(api.ErrorCodeAnonymousPostingDisabled)
	named.RequireStatus(http.StatusCreated)
}

func TestAnonymousBanRefusesRewritingAnAnonymousPost(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreateAnonymousPost("Story")
	server.Exec("INSERT INTO anonymous_bans VALUES ('post', ?, ?)", hana.CreateAnonymousPost("Banned story").ID, hana.ID)

	hana.Patch(buildPostPath(post.ID), apptest.Object{"body": "Edited"}).RequireError(api.ErrorCodeAnonymousPostingDisabled)

	assert.Equal(t, post, hana.GetPost(post.ID))
}

func TestHideAffectsOnePostForOneMember(t *testing.T) {
	server := apptest.New(t)
	hana, yuki, sora := server.NewMember("hana"), server.NewMember("yuki"), server.NewMember("sora")
	hidden, other := hana.CreateAnonymousPost("First"), hana.CreateAnonymousPost("Second")

	yuki.Put(buildPostPath(hidden.ID)+"/hide", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{other.ID}, yuki.ListPostIDs("/feeds/new"))
	assert.Equal(t, []uuid.UUID{other.ID, hidden.ID}, sora.ListPostIDs("/feeds/new"))
}

func TestHideSucceedsWhenRepeatedConcurrently(t *testing.T) {
	server := apptest.New(t)
	yuki := server.NewMember("yuki")
	path := buildPostPath(server.NewMember("hana").CreateAnonymousPost("Story").ID) + "/hide"

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return yuki.Put(path, nil) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("post_hides"))
}

func TestUnhideShowsThePostAgain(t *testing.T) {
	server := apptest.New(t)
	yuki := server.NewMember("yuki")
	post := server.NewMember("hana").CreateAnonymousPost("Story")
	yuki.Put(buildPostPath(post.ID)+"/hide", nil).RequireSuccess()

	yuki.Delete(buildPostPath(post.ID) + "/hide").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{post.ID}, yuki.ListPostIDs("/feeds/new"))
}

func TestHideRefusesANamedPost(t *testing.T) {
	server := apptest.New(t)
	post := server.NewMember("hana").CreatePost("Story")

	server.NewMember("yuki").Put(buildPostPath(post.ID)+"/hide", nil).RequireError(api.ErrorCodeNotFound)
}

func TestAuthorsMuteClosesCommentsOnNamedPostsOnly(t *testing.T) {
	server := apptest.New(t)
	hana, yuki := server.NewMember("hana"), server.NewMember("yuki")
	named, anonymous := hana.CreatePost("Named"), hana.CreateAnonymousPost("Anonymous")

	hana.Mute(yuki)

	assert.False(t, yuki.GetPost(named.ID).AllowComments)
	assert.True(t, yuki.GetPost(anonymous.ID).AllowComments)
}
