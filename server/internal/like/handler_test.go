package like_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestLikingTwiceCountsOnce(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")

	yui.Like(post.ID)
	state := yui.Like(post.ID)

	assert.Equal(t, api.LikeState{IsLiked: true, LikeCount: 1}, state)
	assert.Equal(t, 1, server.CountRows("likes"))
}

func TestUnlikingTwiceRemovesOnlyTheCallersLike(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	hana.Like(post.ID)
	yui.Like(post.ID)

	yui.Unlike(post.ID)
	state := yui.Unlike(post.ID)

	assert.Equal(t, api.LikeState{IsLiked: false, LikeCount: 1}, state)
	assert.True(t, hana.GetPost(post.ID).IsLiked)
}

func TestCountEqualsRowsAfter32ClientsToggle(t *testing.T) {
	const clientCount = 32
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	members := make([]*apptest.Member, clientCount)
	for index := range members {
		members[index] = server.NewMember(fmt.Sprintf("reader_%d", index))
	}

	// Even clients end on a like, and odd ones on an unlike.
	var clients sync.WaitGroup
	for index, member := range members {
		clients.Go(func() {
			for toggle := range 9 + index%2 {
				method := []string{http.MethodPut, http.MethodDelete}[toggle%2]
				assert.Equal(t, http.StatusOK, member.SendJSON(method, "/posts/"+post.ID.String()+"/like", nil).Status)
			}
		})
	}
	clients.Wait()

	assert.Equal(t, clientCount/2, server.CountRows("likes"))
	assert.Equal(t, clientCount/2, hana.GetPost(post.ID).LikeCount)
}

func TestOneMembersRacingTogglesKeepTheCountExact(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")

	responses := apptest.SendConcurrently(40, func(index int) *apptest.Response {
		return yui.SendJSON([]string{http.MethodPut, http.MethodDelete}[index%2], "/posts/"+post.ID.String()+"/like", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 40}, apptest.CountStatuses(responses))
	assert.Equal(t, server.CountRows("likes"), hana.GetPost(post.ID).LikeCount)
}

func TestUnknownPostCannotBeLikedOrUnliked(t *testing.T) {
	yui := apptest.New(t).NewMember("yui")
	path := "/posts/" + uuid.NewString() + "/like"

	yui.Put(path, nil).RequireError(api.ErrorCodeNotFound)
	yui.Delete(path).RequireError(api.ErrorCodeNotFound)
}

func TestRemovedPostCannotBeLiked(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			server := apptest.New(t)
			post := server.NewMember("hana").CreatePost("A story")
			server.Exec("UPDATE posts SET state = ?", state)

			response := server.NewMember("yui").Put("/posts/"+post.ID.String()+"/like", nil)

			response.RequireError(api.ErrorCodeNotFound)
			assert.Zero(t, server.CountRows("likes"))
		})
	}
}

func TestPostOfRemovedAuthorCannotBeLiked(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			post := hana.CreatePost("A story")
			removeUser(server, yui, hana)

			response := yui.Put("/posts/"+post.ID.String()+"/like", nil)

			response.RequireError(api.ErrorCodeNotFound)
			assert.Zero(t, server.CountRows("likes"))
		})
	}
}

func TestMutedMembersLikeSucceedsSoTheMuteStaysSilent(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	hana.Mute(yui)

	assert.Equal(t, api.LikeState{IsLiked: true, LikeCount: 1}, yui.Like(post.ID))
}
