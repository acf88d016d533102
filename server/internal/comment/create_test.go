package comment_test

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

func buildCommentsPath(post api.Post) string {
	return "/posts/" + post.ID.String() + "/comments"
}

// insertComments stores comments that share one timestamp, age before now.
func insertComments(server *apptest.Server, author *apptest.Member, post api.Post, count int, age time.Duration) {
	server.Exec(`INSERT INTO comments (id, post_id, author_id, body, created_at)
		SELECT gen_random_uuid(), ?, ?, 'Earlier', ? FROM generate_series(1, ?)`, post.ID, author.ID, time.Now().Add(-age), count)
}

func TestCreatedCommentIsListedAndCounted(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")

	comment := yui.Comment(post.ID, "　応援してます\r\nGood luck ")

	assert.Equal(t, "応援してます\nGood luck", comment.Body)
	assert.Equal(t, yui.ID, comment.Author.ID)
	assert.Equal(t, []api.Comment{comment}, yui.ListComments(post.ID))
	assert.Equal(t, 1, hana.GetPost(post.ID).CommentCount)
}

func TestBodyHas1To500GraphemeClusters(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("A story")

	hana.SendComment(post.ID, strings.Repeat("❤️‍🔥", 500)).RequireStatus(http.StatusCreated)
	hana.SendComment(post.ID, strings.Repeat("❤️‍🔥", 501)).RequireInvalid("body")
	hana.SendComment(post.ID, " \r\n　").RequireInvalid("body")
}

func TestRacingRetriesStoreOneCommentAndNotifyOnce(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	creation := api.CommentCreation{ID: uuid.New(), Body: "Congratulations"}

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return yui.Post(buildCommentsPath(post), creation) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, hana.GetPost(post.ID).CommentCount)
	assert.Len(t, hana.ListNotifications(), 1)
}

func TestRetryAtTheDailyLimitReturnsTheOriginal(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	insertComments(server, hana, post, 99, time.Hour)
	original := hana.Comment(post.ID, "Original")

	response := hana.Post(buildCommentsPath(post), api.CommentCreation{ID: original.ID, Body: "Changed"})

	assert.Equal(t, original, apptest.Decode[api.Comment](response))
}

func TestIDOfAnotherCommentConflicts(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post, otherPost := hana.CreatePost("A story"), hana.CreatePost("A story")
	creation := api.CommentCreation{ID: hana.Comment(post.ID, "Original").ID, Body: "Other"}

	yui.Post(buildCommentsPath(post), creation).RequireError(api.ErrorCodeIDConflict)
	hana.Post(buildCommentsPath(otherPost), creation).RequireError(api.ErrorCodeIDConflict)
}

func TestConcurrentCommentsStopAtExactly100(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	posts := []api.Post{hana.CreatePost("A story"), hana.CreatePost("A story"), hana.CreatePost("A story")}
	insertComments(server, hana, posts[0], 90, time.Hour)

	responses := apptest.SendConcurrently(30, func(index int) *apptest.Response {
		return hana.SendComment(posts[index%len(posts)].ID, "Racing")
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 20}, apptest.CountStatuses(responses))
	assert.Equal(t, 100, server.CountRows("comments"))
}

func TestDeletingDoesNotRefundTheDailyLimit(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	deletedPost, post := hana.CreatePost("A story"), hana.CreatePost("A story")
	insertComments(server, hana, deletedPost, 100, time.Hour)
	hana.Delete("/posts/" + deletedPost.ID.String()).RequireSuccess()

	response := hana.SendComment(post.ID, "One more")

	response.RequireError(api.ErrorCodeDailyLimitReached)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestDailyLimitCoversOnly24Hours(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	insertComments(server, hana, post, 100, 24*time.Hour+time.Minute)

	hana.SendComment(post.ID, "A new day").RequireStatus(http.StatusCreated)
}

func TestMutedMemberGetsTheSameRefusalAsClosedComments(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	closedPost, openPost := hana.CreatePost("A story", apptest.Object{"allow_comments": false}), hana.CreatePost("A story")
	closedRefusal := yui.SendComment(closedPost.ID, "Hello").RequireError(api.ErrorCodeCommentsClosed)
	hana.Mute(yui)

	mutedRefusal := yui.SendComment(openPost.ID, "Hello").RequireError(api.ErrorCodeCommentsClosed)

	assert.Equal(t, closedRefusal, mutedRefusal)
}

func TestRemovedPostTakesNoComment(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			server := apptest.New(t)
			post := server.NewMember("hana").CreatePost("A story")
			server.Exec("UPDATE posts SET state = ?", state)

			server.NewMember("yui").SendComment(post.ID, "Hello").RequireError(api.ErrorCodeNotFound)
		})
	}
}

func TestNoCommentSurvivesARaceWithThePostsDeletion(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")

	for range 10 {
		post := hana.CreatePost("A story")
		apptest.SendConcurrently(4, func(index int) *apptest.Response {
			if index == 0 {
				return hana.Delete("/posts/" + post.ID.String())
			}
			return yui.SendComment(post.ID, "Racing")
		})
	}

	assert.Zero(t, server.CountRows("comments WHERE body <> ''"))
	assert.Zero(t, server.CountRows("notifications"))
}
