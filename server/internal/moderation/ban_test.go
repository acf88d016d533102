package moderation_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func sendAnonymousPost(member *apptest.Member) *apptest.Response {
	return member.Post("/posts", apptest.BuildPost("Another story", apptest.Object{"is_anonymous": true}))
}

func TestBanEndsTheSession(t *testing.T) {
	f := newFixture(t)

	f.moderatePost(api.ModerationActionBan)

	f.author.Get("/feeds/new").RequireError(api.ErrorCodeUnauthorized)
}

func TestBanClosesTheSocketOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	socket := f.NewInstance().NewSession(f.author).OpenSocket()
	socket.Drain()

	f.moderatePost(api.ModerationActionBan)

	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestBanRemovesTheAuthorsOtherNamedPosts(t *testing.T) {
	f := newFixture(t)
	otherPost := f.author.CreatePost("Another story")

	f.moderatePost(api.ModerationActionBan)

	assert.False(t, f.isInFeed(otherPost))
}

func TestModeratorCannotBanThemselves(t *testing.T) {
	f := newFixture(t)

	f.moderator.SendAction(api.ModerationActionBan, api.TargetTypeUser, f.moderator.ID).RequireInvalid("action")
}

func TestUnbanRestoresTheAccountAndThePost(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionBan)

	f.moderator.Moderate(api.ModerationActionUnban, api.TargetTypeUser, f.author.ID)

	assert.True(t, f.canAuthorSignIn())
	assert.True(t, f.isInFeed(f.post))
}

func TestUnbanDoesNotReviveOldSessions(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionBan)

	f.moderatePost(api.ModerationActionUnban)

	f.author.Get("/feeds/new").RequireError(api.ErrorCodeUnauthorized)
}

func TestUnbanLeavesASeparateHideInForce(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionHide)
	f.moderatePost(api.ModerationActionBan)

	f.moderatePost(api.ModerationActionUnban)

	assert.False(t, f.isInFeed(f.post))
}

func TestBanOfAnAnonymousPostHidesOnlyThatPost(t *testing.T) {
	f := newFixture(t)
	bannedPost, otherPost := f.author.CreateAnonymousPost("Abuse"), f.author.CreateAnonymousPost("Harmless")

	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, bannedPost.ID)

	assert.False(t, f.isInFeed(bannedPost))
	assert.True(t, f.isInFeed(otherPost))
	assert.True(t, f.isInFeed(f.post))
}

func TestBanOfAnAnonymousCommentEndsOnlyAnonymousPosting(t *testing.T) {
	f := newFixture(t)
	comment := f.author.Comment(f.author.CreateAnonymousPost("Story").ID, "Abuse")

	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypeComment, comment.ID)

	sendAnonymousPost(f.author).RequireError(api.ErrorCodeAnonymousPostingDisabled)
	f.author.Post("/posts", apptest.BuildPost("Named story")).RequireStatus(http.StatusCreated)
}

func TestUnbanOfAnAnonymousPostAllowsAnonymousPostingAgain(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreateAnonymousPost("Misjudged")
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, post.ID)

	f.moderator.Moderate(api.ModerationActionUnban, api.TargetTypePost, post.ID)

	assert.True(t, f.isInFeed(post))
	sendAnonymousPost(f.author).RequireStatus(http.StatusCreated)
}

func TestUnbanOfOneAnonymousPostLeavesTheBanOfAnother(t *testing.T) {
	f := newFixture(t)
	firstPost, secondPost := f.author.CreateAnonymousPost("First"), f.author.CreateAnonymousPost("Second")
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, firstPost.ID)
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, secondPost.ID)

	f.moderator.Moderate(api.ModerationActionUnban, api.TargetTypePost, firstPost.ID)

	assert.False(t, f.isInFeed(secondPost))
	sendAnonymousPost(f.author).RequireError(api.ErrorCodeAnonymousPostingDisabled)
}

func TestUnbanOfAnAnonymousPostLeavesTheAccountBanned(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreateAnonymousPost("Abuse")
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, post.ID)
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, f.author.ID)

	f.moderator.Moderate(api.ModerationActionUnban, api.TargetTypePost, post.ID)

	assert.False(t, f.canAuthorSignIn())
}

func TestUnbanOfTheAccountLeavesTheBanOfAnAnonymousPost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreateAnonymousPost("Abuse")
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, f.author.ID)
	f.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, post.ID)

	f.moderator.Moderate(api.ModerationActionUnban, api.TargetTypeUser, f.author.ID)

	assert.False(t, f.isInFeed(post))
	assert.True(t, f.moderator.ListHistory()[1].CanUndo)
}
