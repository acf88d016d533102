package post_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
)

func TestNewFeedListsNewestFirst(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	older, newer := hana.CreatePost("Older"), hana.CreatePost("Newer")

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, hana.ListPostIDs("/feeds/new"))
}

func TestCategoryFeedListsOneCategory(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	oneSided := hana.CreatePost("Story", apptest.Object{"category": "one_sided"})
	hana.CreatePost("Story", apptest.Object{"category": "married"})

	assert.Equal(t, []uuid.UUID{oneSided.ID}, hana.ListPostIDs("/feeds/new?category=one_sided"))
}

func TestEventListHasOnlyItsPosts(t *testing.T) {
	server := apptest.New(t)
	hana, event := server.NewMember("hana"), insertActiveEvent(t, server)
	attached := hana.CreatePost("Story", apptest.Object{"event_id": event.ID})
	hana.CreatePost("Story", apptest.Object{"event_id": insertActiveEvent(t, server).ID})

	assert.Equal(t, []uuid.UUID{attached.ID}, hana.ListPostIDs("/events/"+event.ID.String()+"/posts"))
}

func TestUserListHasOnlyTheirPosts(t *testing.T) {
	server := apptest.New(t)
	hana, yuki := server.NewMember("hana"), server.NewMember("yuki")
	post := hana.CreatePost("Story")
	yuki.CreatePost("Story")

	assert.Equal(t, []uuid.UUID{post.ID}, yuki.ListPostIDs("/users/"+hana.ID.String()+"/posts"))
}

func TestOwnListHasAnonymousAndHiddenPostsButNoDeletedOnes(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	anonymous := server.InsertPost(model.Post{AuthorID: hana.ID, IsAnonymous: true})
	hidden := server.InsertPost(model.Post{AuthorID: hana.ID, State: api.ContentStateHidden})
	server.InsertPost(model.Post{AuthorID: hana.ID, State: api.ContentStateDeleted})

	assert.Equal(t, []uuid.UUID{hidden.ID, anonymous.ID}, hana.ListPostIDs("/users/"+hana.ID.String()+"/posts"))
}

func TestFeedShowsEachViewerTheirOwnLike(t *testing.T) {
	server := apptest.New(t)
	hana, yuki := server.NewMember("hana"), server.NewMember("yuki")
	yuki.Like(hana.CreatePost("Story").ID)

	assert.True(t, apptest.Decode[api.PostPage](yuki.Get("/feeds/new")).Items[0].IsLiked)
	assert.False(t, apptest.Decode[api.PostPage](hana.Get("/feeds/new")).Items[0].IsLiked)
}

func TestPostsWithOneTimestampSplitIntoDistinctPages(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	insertPosts(server, 21, model.Post{AuthorID: hana.ID, CreatedAt: time.Now()})

	first := apptest.Decode[api.PostPage](hana.Get("/feeds/new"))
	require.NotNil(t, first.NextCursor)
	second := apptest.Decode[api.PostPage](hana.Get("/feeds/new?cursor=" + *first.NextCursor))

	assert.Len(t, first.Items, 20)
	require.Len(t, second.Items, 1)
	assert.NotContains(t, first.Items, second.Items[0])
	assert.Nil(t, second.NextCursor)
}

func TestFeedFiltersBeforeItLimits(t *testing.T) {
	server := apptest.New(t)
	hana, yuki := server.NewMember("hana"), server.NewMember("yuki")
	insertPosts(server, 3, model.Post{AuthorID: hana.ID})
	insertPosts(server, 25, model.Post{AuthorID: yuki.ID})
	hana.Mute(yuki)

	assert.Len(t, apptest.Decode[api.PostPage](hana.Get("/feeds/new")).Items, 3)
}

func TestFeedRefusesAMalformedCursor(t *testing.T) {
	apptest.New(t).NewMember("hana").Get("/feeds/new?cursor=yesterday").RequireInvalid("cursor")
}
