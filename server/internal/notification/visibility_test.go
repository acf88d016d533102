package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

func TestRemovedActorsNotificationsDisappear(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			post := hana.CreatePost("A story")
			yui.Like(post.ID)
			yui.Comment(post.ID, "Hello")
			yui.Follow(hana)
			require.Equal(t, 3, hana.GetUnreadCount())

			removeUser(server, hana, yui)

			assert.Empty(t, hana.ListNotifications())
			assert.Zero(t, hana.GetUnreadCount())
		})
	}
}

func TestHiddenContentsNotificationsReturnWithIt(t *testing.T) {
	for _, table := range []string{"posts", "comments"} {
		t.Run(table, func(t *testing.T) {
			server := apptest.New(t)
			hana := server.NewMember("hana")
			server.NewMember("yui").Comment(hana.CreatePost("A story").ID, "Hello")

			server.Exec("UPDATE " + table + " SET state = 'hidden'")
			assert.Empty(t, hana.ListNotifications())
			assert.Zero(t, hana.GetUnreadCount())

			server.Exec("UPDATE " + table + " SET state = 'visible'")
			assert.Equal(t, 1, hana.GetUnreadCount())
		})
	}
}

func TestNotificationsAreErasedWithTheirContentHoweverItsRowChanges(t *testing.T) {
	remainingCountByStatement := map[string]int{
		"UPDATE posts SET state = 'deleted'":    0,
		"DELETE FROM posts":                     0,
		"UPDATE comments SET state = 'deleted'": 1,
		"DELETE FROM comments":                  1,
	}
	for statement, expectedCount := range remainingCountByStatement {
		t.Run(statement, func(t *testing.T) {
			server := apptest.New(t)
			post, yui := server.NewMember("hana").CreatePost("A story"), server.NewMember("yui")
			yui.Like(post.ID)
			yui.Comment(post.ID, "Hello")

			server.Exec(statement)

			assert.Equal(t, expectedCount, server.CountRows("notifications"))
		})
	}
}
