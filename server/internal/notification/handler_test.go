package notification_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestNotificationsDescribeTheirCauseNewestFirst(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("昨日は初デートでした")
	yui.Like(post.ID)
	yui.Comment(post.ID, "おめでとう")
	yui.Follow(hana)

	var summaries [][]any
	for _, notification := range hana.ListNotifications() {
		summaries = append(summaries, []any{notification.Type, notification.Actor.ID, notification.TargetID, notification.Preview})
	}

	assert.Equal(t, [][]any{
		{api.NotificationTypeFollow, yui.ID, yui.ID, ""},
		{api.NotificationTypeComment, yui.ID, post.ID, "おめでとう"},
		{api.NotificationTypeLike, yui.ID, post.ID, "昨日は初デートでした"},
	}, summaries)
}

func TestPreviewEndsOnAWholeCharacter(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreatePost(strings.Repeat("❤️‍🔥", 101))

	server.NewMember("yui").Like(post.ID)

	assert.Equal(t, strings.Repeat("❤️‍🔥", 100), hana.ListNotifications()[0].Preview)
}

func TestToggledLikeNotifiesOnce(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	yui.Like(post.ID)
	expected := hana.ListNotifications()

	yui.Unlike(post.ID)
	yui.Like(post.ID)

	assert.Len(t, expected, 1)
	assert.Equal(t, expected, hana.ListNotifications())
}

func TestToggledFollowNotifiesOnce(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")

	yui.Follow(hana)
	yui.Delete("/users/" + hana.ID.String() + "/follow").RequireSuccess()
	yui.Follow(hana)

	assert.Len(t, hana.ListNotifications(), 1)
}

func TestOwnActionsDoNotNotify(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("A story")

	hana.Like(post.ID)
	hana.Comment(post.ID, "An update")

	assert.Empty(t, hana.ListNotifications())
}

func TestAnonymousPostNotifiesItsAuthor(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	post := hana.CreateAnonymousPost("A story")

	server.NewMember("yui").Like(post.ID)

	assert.Equal(t, 1, hana.GetUnreadCount())
}

func TestNotificationsArePaged(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	for index := range 21 {
		yui.Comment(post.ID, fmt.Sprint("Comment ", index))
	}

	firstPage := apptest.Decode[api.NotificationPage](hana.Get("/notifications"))
	require.Len(t, firstPage.Items, 20)
	secondPage := apptest.Decode[api.NotificationPage](hana.Get("/notifications?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "Comment 0", secondPage.Items[0].Preview)
}

func TestMarkingReadAffectsOnlyTheCaller(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	yui.Follow(hana)
	hana.Follow(yui)

	hana.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, hana.ListNotifications()[0].Read)
	assert.Zero(t, hana.GetUnreadCount())
	assert.Equal(t, 1, yui.GetUnreadCount())
}

func TestMarkingReadLeavesNotificationsAfterUntil(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	server.NewMember("yui").Follow(hana)
	newestSeen := hana.ListNotifications()[0]
	server.NewMember("mio").Follow(hana)

	hana.Post("/notifications/read", api.NotificationRead{Until: &newestSeen.CreatedAt}).RequireSuccess()

	notifications := hana.ListNotifications()
	assert.Equal(t, []bool{false, true}, []bool{notifications[0].Read, notifications[1].Read})
}

func TestUnreadCountStopsAt1000(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	server.Exec(`WITH followers AS (INSERT INTO users (handle) SELECT 'member_' || generate_series(1, 1001) RETURNING id)
		SELECT create_notification('follow', ?, id) FROM followers`, hana.ID)

	assert.Equal(t, 1000, hana.GetUnreadCount())
}
