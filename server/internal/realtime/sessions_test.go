package realtime_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/apptest"
)

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	socket, otherDeviceSocket := hana.OpenSocket(), server.NewSession(hana).OpenSocket()

	hana.Post("/auth/sign-out", nil).RequireSuccess()
	server.NewMember("yui").Follow(hana)

	socket.RequireClosed(websocket.ClosePolicyViolation)
	assert.Equal(t, "notification:new", otherDeviceSocket.Read().Type)
}

func TestBanClosesTheSocketBeforeItsNextMessage(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := yui.CreatePost("A story")
	socket := hana.OpenSocket()
	socket.Subscribe(post.ID)

	ban := apptest.Object{"target_type": "user", "target_id": hana.ID, "action": "ban"}
	server.NewModerator("moderator").Post("/moderation/actions", ban).RequireSuccess()
	yui.Like(post.ID)

	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestAccountDeletionClosesTheSocketBeforeItsNextMessage(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := yui.CreatePost("A story")
	socket := server.NewSession(hana).OpenSocket()
	socket.Subscribe(post.ID)

	hana.Delete("/me").RequireSuccess()
	yui.Like(post.ID)

	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestPeriodicCheckClosesOnlySocketsOfEndedSessions(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	banned, expired, active := server.NewMember("banned"), server.NewMember("expired"), server.NewMember("active")
	bannedSocket, expiredSocket, activeSocket := banned.OpenSocket(), expired.OpenSocket(), active.OpenSocket()

	server.Exec("UPDATE users SET status = 'banned' WHERE id = ?", banned.ID)
	server.Exec("UPDATE sessions SET expires_at = now() WHERE user_id = ?", expired.ID)

	bannedSocket.RequireClosed(websocket.ClosePolicyViolation)
	expiredSocket.RequireClosed(websocket.ClosePolicyViolation)
	assert.Empty(t, activeSocket.Drain())
}
