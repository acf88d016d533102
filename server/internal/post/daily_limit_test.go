package post_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
)

func TestFiftyConcurrentPostsStoreTwenty(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	responses := apptest.SendConcurrently(50, func(int) *apptest.Response { return hana.Post("/posts", apptest.BuildPost("Story")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 30}, apptest.CountStatuses(responses))
	assert.Equal(t, 20, server.CountRows("posts"))
}

func TestDailyLimitSaysWhenTheOldestPostExpires(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	insertPosts(server, 1, model.Post{AuthorID: hana.ID, CreatedAt: time.Now().Add(-23 * time.Hour)})
	insertPosts(server, 19, model.Post{AuthorID: hana.ID})

	response := hana.Post("/posts", apptest.BuildPost("Story"))

	response.RequireError(api.ErrorCodeDailyLimitReached)
	retrySeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3600, retrySeconds, 120)
}

func TestDailyLimitIgnoresPostsOlderThanADay(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	insertPosts(server, 20, model.Post{AuthorID: hana.ID, CreatedAt: time.Now().Add(-25 * time.Hour)})

	hana.Post("/posts", apptest.BuildPost("Story")).RequireStatus(http.StatusCreated)
}

func TestDeletingDoesNotRefundTheDailyLimit(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	insertPosts(server, 19, model.Post{AuthorID: hana.ID})
	hana.Delete(buildPostPath(hana.CreatePost("Twentieth").ID)).RequireSuccess()

	hana.Post("/posts", apptest.BuildPost("Story")).RequireError(api.ErrorCodeDailyLimitReached)
}

func TestRetrySucceedsAtTheDailyLimit(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	insertPosts(server, 19, model.Post{AuthorID: hana.ID})
	body := apptest.BuildPost("Twentieth")
	hana.Post("/posts", body).RequireSuccess()

	hana.Post("/posts", body).RequireStatus(http.StatusCreated)
}
