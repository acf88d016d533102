package visibility_test

import (
	"bytes"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
)

var (
	publicRoutes = []string{"detail", "new", "category", "event", "search"}
	allRoutes    = append([]string{"following", "profile"}, publicRoutes...)
)

// fixture is one post that every read route can reach, and a viewer who follows its author.
type fixture struct {
	server         *apptest.Server
	author, viewer *apptest.Member
	post           api.Post
	pathByRoute    map[string]string
}

func newFixture(t *testing.T, isAnonymous bool) fixture {
	t.Helper()
	server := apptest.New(t)
	author, viewer := server.NewMember("hana"), server.NewMember("yuki")
	viewer.Follow(author)
	var event model.Event
	require.NoError(t, server.DB.Raw(`INSERT INTO events (title, hashtag, category, starts_at, ends_at)
		VALUES ('Event', 'event', 'mutual', now(), now() + interval '1 hour') RETURNING id`).Scan(&event).Error)
	post := author.CreatePost("Our first date", apptest.Object{"event_id": event.ID, "is_anonymous": isAnonymous})

	return fixture{server: server, author: author, viewer: viewer, post: post, pathByRoute: map[string]string{
		"detail":    "/posts/" + post.ID.String(),
		"new":       "/feeds/new",
		"category":  "/feeds/new?category=mutual",
		"event":     "/events/" + event.ID.String() + "/posts",
		"search":    "/search/posts?q=date",
		"following": "/feeds/following",
		"profile":   "/users/" + author.ID.String() + "/posts",
	}}
}

// listRoutesShowingPost returns the routes on which member sees the post.
func (f fixture) listRoutesShowingPost(t *testing.T, member *apptest.Member) []string {
	t.Helper()
	var routes []string
	for route, path := range f.pathByRoute {
		response := member.Get(path)
		require.Contains(t, []int{200, 404}, response.Status, route)
		if bytes.Contains(response.Body, []byte(f.post.Body)) {
			routes = append(routes, route)
		}
	}
	return routes
}

func TestNamedPostIsOnEveryRoute(t *testing.T) {
	f := newFixture(t, false)

	assert.ElementsMatch(t, allRoutes, f.listRoutesShowingPost(t, f.viewer))
}

func TestAnonymousPostIsOnNoRouteThatNamesItsAuthor(t *testing.T) {
	f := newFixture(t, true)

	assert.ElementsMatch(t, publicRoutes, f.listRoutesShowingPost(t, f.viewer))
}

func TestNamedPostDisappearsWithItsAuthor(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, false)

			removeUser(f.server, f.viewer, f.author)

			assert.Empty(t, f.listRoutesShowingPost(t, f.viewer))
		})
	}
}

func TestAnonymousPostSurvivesAMuteOrBanOfItsAuthor(t *testing.T) {
	for _, name := range []string{"muted", "banned"} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, true)

			apptest.UserRemovals[name](f.server, f.viewer, f.author)

			assert.ElementsMatch(t, publicRoutes, f.listRoutesShowingPost(t, f.viewer))
		})
	}
}

func TestAnonymousPostDisappearsWithItsAuthorsAccount(t *testing.T) {
	f := newFixture(t, true)

	apptest.UserRemovals["deleted"](f.server, f.viewer, f.author)

	assert.Empty(t, f.listRoutesShowingPost(t, f.viewer))
}

func TestAnonymousPostDisappearsForTheMemberWhoHidesIt(t *testing.T) {
	f := newFixture(t, true)

	f.viewer.Put(f.pathByRoute["detail"]+"/hide", nil).RequireSuccess()

	assert.Empty(t, f.listRoutesShowingPost(t, f.viewer))
}

func TestRemovedPostIsOnNoRoute(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			f := newFixture(t, false)

			f.server.Exec("UPDATE posts SET state = ?", state)

			assert.Empty(t, f.listRoutesShowingPost(t, f.viewer))
		})
	}
}

func TestAuthorSeesAHiddenPostOnlyOnTheirProfileAndInDetail(t *testing.T) {
	f := newFixture(t, false)

	f.server.Exec("UPDATE posts SET state = 'hidden'")

	assert.ElementsMatch(t, []string{"detail", "profile"}, f.listRoutesShowingPost(t, f.author))
}

func TestMutedMemberStillSeesTheMutersPost(t *testing.T) {
	f := newFixture(t, false)

	f.author.Mute(f.viewer)

	assert.ElementsMatch(t, append([]string{"profile"}, publicRoutes...), f.listRoutesShowingPost(t, f.viewer))
}

func TestEachRouteTakesOneStatementBesidesAuthentication(t *testing.T) {
	f := newFixture(t, false)
	for range 25 {
		f.server.InsertPost(model.Post{AuthorID: f.author.ID, Body: f.post.Body, EventID: f.post.EventID})
	}
	var statementCount atomic.Int32
	countStatement := func(*gorm.DB) { statementCount.Add(1) }
	callbacks := f.server.DB.Callback()
	require.NoError(t, callbacks.Query().Register("count", countStatement))
	require.NoError(t, callbacks.Row().Register("count", countStatement))
	require.NoError(t, callbacks.Raw().Register("count", countStatement))

	for route, path := range f.pathByRoute {
		f.viewer.Get(path).RequireSuccess()

		assert.EqualValues(t, 2, statementCount.Swap(0), route)
	}
}
