package realtime_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

func assertCounts(t *testing.T, message apptest.SocketMessage, postID uuid.UUID, likeCount, commentCount int) {
	t.Helper()
	assert.Equal(t, "post:counts", message.Type)
	assert.JSONEq(t, fmt.Sprintf(`{"postId": %q, "like_count": %d, "comment_count": %d}`, postID, likeCount, commentCount),
		string(message.Data))
}

func TestNotificationReachesEachDeviceAsItIsListed(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	sockets := []*apptest.Socket{hana.OpenSocket(), server.NewSession(hana).OpenSocket()}

	server.NewMember("yui").Comment(hana.CreatePost("A story").ID, "Hello")

	expected, err := json.Marshal(hana.ListNotifications()[0])
	require.NoError(t, err)
	for _, socket := range sockets {
		message := socket.Read()
		assert.Equal(t, "notification:new", message.Type)
		assert.JSONEq(t, string(expected), string(message.Data))
	}
}

func TestUninvolvedMemberReceivesNothing(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	hana.OpenSocket().Subscribe(post.ID)
	socket := server.NewMember("mio").OpenSocket()

	server.NewMember("yui").Like(post.ID)

	assert.Empty(t, socket.Drain())
}

func TestMutedMembersNotificationIsNotSent(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.Mute(yui)
	socket := hana.OpenSocket()

	yui.Like(hana.CreatePost("A story").ID)

	assert.Empty(t, socket.Drain())
}

func TestSubscriberFollowsEveryChangeOfTheCounts(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost("A story")
	socket := server.NewMember("mio").OpenSocket()
	socket.Subscribe(post.ID)

	hana.Like(post.ID)
	assertCounts(t, socket.Read(), post.ID, 1, 0)
	comment := hana.Comment(post.ID, "Hello")
	assertCounts(t, socket.Read(), post.ID, 1, 1)
	hana.Unlike(post.ID)
	assertCounts(t, socket.Read(), post.ID, 0, 1)
	hana.Delete("/comments/" + comment.ID.String()).RequireSuccess()
	assertCounts(t, socket.Read(), post.ID, 0, 0)
}

func TestLastCountsAfterConcurrentLikesAreTheFinalOnes(t *testing.T) {
	server := apptest.New(t)
	post := server.NewMember("hana").CreatePost("A story")
	socket := server.NewMember("mio").OpenSocket()
	socket.Subscribe(post.ID)
	readers := make([]*apptest.Member, 16)
	for index := range readers {
		readers[index] = server.NewMember(fmt.Sprintf("reader_%d", index))
	}

	apptest.SendConcurrently(len(readers), func(index int) *apptest.Response {
		return readers[index].Put("/posts/"+post.ID.String()+"/like", nil)
	})

	messages := socket.Drain()
	require.NotEmpty(t, messages)
	assertCounts(t, messages[len(messages)-1], post.ID, len(readers), 0)
}

func TestSubscriptionReplacesThePreviousSet(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	previousPost, currentPost := hana.CreatePost("A story"), hana.CreatePost("A story")
	socket := server.NewMember("mio").OpenSocket()
	socket.Subscribe(previousPost.ID)
	socket.Subscribe(currentPost.ID)

	hana.Like(previousPost.ID)
	hana.Like(currentPost.ID)

	messages := socket.Drain()
	require.Len(t, messages, 1)
	assertCounts(t, messages[0], currentPost.ID, 1, 0)
}

func TestCountsOfRemovedAuthorsPostAreNotSent(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui, mio := server.NewMember("hana"), server.NewMember("yui"), server.NewMember("mio")
			post := hana.CreatePost("A story")
			comment := yui.Comment(post.ID, "Hello")
			removeUser(server, mio, hana)
			socket := mio.OpenSocket()
			socket.Subscribe(post.ID)

			yui.Delete("/comments/" + comment.ID.String()).RequireSuccess()

			assert.Empty(t, socket.Drain())
		})
	}
}

func TestCountsOfRemovedPostAreNotSent(t *testing.T) {
	for _, state := range apptest.RemovedStates {
		t.Run(state, func(t *testing.T) {
			server := apptest.New(t)
			hana := server.NewMember("hana")
			post := hana.CreatePost("A story")
			comment := hana.Comment(post.ID, "Hello")
			server.Exec("UPDATE posts SET state = ?", state)
			socket := server.NewMember("mio").OpenSocket()
			socket.Subscribe(post.ID)

			hana.Delete("/comments/" + comment.ID.String()).RequireSuccess()

			assert.Empty(t, socket.Drain())
		})
	}
}

func TestMutingTheAuthorLeavesCountsOfAnonymousPost(t *testing.T) {
	server := apptest.New(t)
	hana, mio := server.NewMember("hana"), server.NewMember("mio")
	post := hana.CreateAnonymousPost("A story")
	mio.Mute(hana)
	socket := mio.OpenSocket()
	socket.Subscribe(post.ID)

	hana.Like(post.ID)

	assertCounts(t, socket.Read(), post.ID, 1, 0)
}
