package post_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
)

const plainFollowingSQL = `
	SELECT posts.id FROM posts
	JOIN follows ON followee_id = author_id
	JOIN users ON users.id = author_id
	WHERE follower_id = ? AND state = 'visible' AND NOT is_anonymous AND status = 'active'
	ORDER BY posts.created_at DESC, posts.id DESC`

func TestFollowingFeedIsEmptyWithoutFollows(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("yuki").CreatePost("Story")

	response := server.NewMember("hana").Get("/feeds/following")

	assert.JSONEq(t, `{"items": [], "next_cursor": null}`, string(response.Body))
}

func TestFollowingFeedEqualsAPlainJoin(t *testing.T) {
	server, random := apptest.New(t), rand.New(rand.NewPCG(1, 1))
	authors := make([]*apptest.Member, 60)
	for index := range authors {
		authors[index] = server.NewMember(fmt.Sprint("author_", index))
	}
	insertRandomPosts(t, server, random, authors)
	// Few follows leave most recent posts unrelated, and many follows exceed the number of posts on a page.
	followCounts := []int{1, 2, 3, 5, 10, 25, 40, 60}
	viewers := make([]*apptest.Member, len(followCounts))
	for index, followCount := range followCounts {
		viewers[index] = server.NewMember(fmt.Sprint("viewer_", index))
		for _, authorIndex := range random.Perm(len(authors))[:followCount] {
			viewers[index].Follow(authors[authorIndex])
		}
	}
	server.Exec("UPDATE users SET status = 'banned' WHERE handle LIKE 'author%7'")

	for _, viewer := range viewers {
		var expectedIDs []uuid.UUID
		require.NoError(t, server.DB.Raw(plainFollowingSQL, viewer.ID).Scan(&expectedIDs).Error)
		assert.Equal(t, expectedIDs, viewer.ListPostIDs("/feeds/following"), viewer.Handle)
	}
}

// insertRandomPosts gives each author a period of activity, and many posts the same timestamp.
func insertRandomPosts(t *testing.T, server *apptest.Server, random *rand.Rand, authors []*apptest.Member) {
	t.Helper()
	states := []api.ContentState{"visible", "visible", "visible", "visible", "hidden", "deleted"}
	start := time.Date(2026, time.January, 1, 0, 0, 0, 0, time.UTC)
	var posts []model.Post
	for _, author := range authors {
		firstHour, hourCount := random.IntN(200), 1+random.IntN(100)
		for range random.IntN(40) {
			posts = append(posts, model.Post{
				ID:          uuid.NewSHA1(uuid.Nil, fmt.Append(nil, len(posts))),
				AuthorID:    author.ID,
				Category:    api.CategoryOther,
				IsAnonymous: random.IntN(6) == 0,
				State:       states[random.IntN(len(states))],
				CreatedAt:   start.Add(time.Duration(firstHour+random.IntN(hourCount)) * time.Hour),
			})
		}
	}
	require.NoError(t, server.DB.Create(&posts).Error)
}
