package moderation_test

import (
	"net/http"
	"slices"
	"testing"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

// fixture is a server with one named post by author.
type fixture struct {
	*apptest.Server
	author    *apptest.Member
	reader    *apptest.Member
	moderator *apptest.Member
	post      api.Post
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.New(t)
	author := server.NewMember("author")
	return fixture{
		Server:    server,
		author:    author,
		reader:    server.NewMember("reader"),
		moderator: server.NewModerator("moderator"),
		post:      author.CreatePost("Original text"),
	}
}

func (f fixture) reportPost(reporterCount int) {
	f.AddReports(reporterCount, api.TargetTypePost, f.post.ID)
}

func (f fixture) moderatePost(action api.ModerationAction) {
	f.moderator.Moderate(action, api.TargetTypePost, f.post.ID)
}

func (f fixture) editPost(body string) {
	f.author.Patch("/posts/"+f.post.ID.String(), apptest.Object{"body": body}).RequireSuccess()
}

func (f fixture) isInFeed(post api.Post) bool {
	return slices.Contains(f.reader.ListPostIDs("/feeds/new"), post.ID)
}

func (f fixture) canAuthorSignIn() bool {
	return f.NewSession(f.author).Get("/feeds/new").Status == http.StatusOK
}
