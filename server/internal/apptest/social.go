package apptest

import (
	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// UserRemovals lists the ways in which a user and their named content disappear for a viewer.
var UserRemovals = map[string]func(server *Server, viewer, user *Member){
	"muted": func(_ *Server, viewer, user *Member) { viewer.Mute(user) },
	"banned": func(server *Server, _, user *Member) {
		server.Exec("UPDATE users SET status = 'banned' WHERE id = ?", user.ID)
	},
	"deleted": func(server *Server, _, user *Member) {
		server.Exec("UPDATE users SET status = 'deleted', deleted_at = now() WHERE id = ?", user.ID)
	},
}

// RemovedStates lists the states in which a post or comment disappears.
var RemovedStates = []string{"hidden", "deleted"}

// Like likes a post.
func (m *Member) Like(postID uuid.UUID) api.LikeState {
	m.server.t.Helper()
	return Decode[api.LikeState](m.Put("/posts/"+postID.String()+"/like", nil))
}

// Unlike removes a like.
func (m *Member) Unlike(postID uuid.UUID) api.LikeState {
	m.server.t.Helper()
	return Decode[api.LikeState](m.Delete("/posts/" + postID.String() + "/like"))
}

// SendComment requests a comment with a new id.
func (m *Member) SendComment(postID uuid.UUID, body string) *Response {
	m.server.t.Helper()
	return m.Post("/posts/"+postID.String()+"/comments", api.CommentCreation{ID: uuid.New(), Body: body})
}

// Comment is SendComment that must succeed.
func (m *Member) Comment(postID uuid.UUID, body string) api.Comment {
	m.server.t.Helper()
	return Decode[api.Comment](m.SendComment(postID, body))
}

// ListComments returns the first page of a post's comments.
func (m *Member) ListComments(postID uuid.UUID) []api.Comment {
	m.server.t.Helper()
	return Decode[api.CommentPage](m.Get("/posts/" + postID.String() + "/comments")).Items
}

// Follow follows another member.
func (m *Member) Follow(other *Member) {
	m.server.t.Helper()
	m.Put("/users/"+other.ID.String()+"/follow", nil).RequireSuccess()
}

// Mute mutes another member.
func (m *Member) Mute(other *Member) {
	m.server.t.Helper()
	m.Put("/users/"+other.ID.String()+"/mute", nil).RequireSuccess()
}

// ListNotifications returns the first page of the member's notifications.
func (m *Member) ListNotifications() []api.Notification {
	m.server.t.Helper()
	return Decode[api.NotificationPage](m.Get("/notifications")).Items
}

// GetUnreadCount returns the number of unread notifications.
func (m *Member) GetUnreadCount() int {
	m.server.t.Helper()
	return Decode[api.UnreadCount](m.Get("/notifications/unread-count")).UnreadCount
}

// RegisterPushToken registers an iOS token with every toggle on.
func (m *Member) RegisterPushToken(token string) {
	m.server.t.Helper()
	prefs := api.PushPreferences{Like: true, Comment: true, Follow: true, Event: true}
	m.Put("/push-token", api.PushToken{Token: token, Platform: api.PlatformIos, Prefs: prefs}).RequireSuccess()
}
