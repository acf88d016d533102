package event_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/event"
)

func TestNoticeNamesTheEventAndNoActor(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	created := createEvent(server.NewModerator("moderator"), -time.Hour)

	server.RunJob(event.NoticeJob)

	notifications := hana.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationTypeEvent, notifications[0].Type)
	assert.Equal(t, created.ID, notifications[0].TargetID)
	assert.Equal(t, created.Title, notifications[0].Preview)
	assert.Nil(t, notifications[0].Actor)
}

func TestWorkerSendsTheNoticeToOpenSockets(t *testing.T) {
	server := apptest.New(t, apptest.WithWorker)
	socket := server.NewMember("hana").OpenSocket()

	created := createEvent(server.NewModerator("moderator"), -time.Hour)

	assert.Contains(t, string(socket.Read().Data), created.ID.String())
}

func TestConcurrentJobsNotifyEveryMemberOfAnInsertedRowOnce(t *testing.T) {
	const memberCount = 2100
	server := apptest.New(t)
	server.Exec("INSERT INTO users (handle) SELECT 'member_' || number FROM generate_series(1, ?) number", memberCount)
	server.Exec(`INSERT INTO events (title, hashtag, category, starts_at, ends_at)
		VALUES ('Tanabata', 'tanabata', 'other', now(), now() + interval '1 day')`)

	var runs sync.WaitGroup
	for range 3 {
		runs.Go(func() { assert.NoError(t, server.App.Jobs.Run(t.Context(), event.NoticeJob)) })
	}
	runs.Wait()

	assert.Equal(t, memberCount, server.CountRows("notifications"))
	assert.Equal(t, memberCount, server.CountRows("users WHERE id IN (SELECT recipient_id FROM notifications)"))
}

func TestNoticeWaitsForTheStart(t *testing.T) {
	server := apptest.New(t)
	moderator := server.NewModerator("moderator")
	createEvent(moderator, time.Hour)

	server.RunJob(event.NoticeJob)
	assert.Zero(t, server.CountRows("notifications"))

	server.Exec("UPDATE events SET starts_at = now()")
	server.RunJob(event.NoticeJob)
	assert.Equal(t, 1, moderator.GetUnreadCount())
}

func TestPastEventGetsNoNotice(t *testing.T) {
	server := apptest.New(t)
	createEvent(server.NewModerator("moderator"), -48*time.Hour)

	server.RunJob(event.NoticeJob)

	assert.Zero(t, server.CountRows("notifications"))
}

func TestEditDoesNotRepeatTheNotice(t *testing.T) {
	server := apptest.New(t)
	moderator := server.NewModerator("moderator")
	created := createEvent(moderator, -time.Hour)
	server.RunJob(event.NoticeJob)
	server.NewMember("newcomer")

	moderator.Patch("/events/"+created.ID.String(), apptest.Object{"starts_at": time.Now()}).RequireSuccess()
	server.RunJob(event.NoticeJob)

	assert.Equal(t, 1, server.CountRows("notifications"))
}

func TestPostponedEventHidesItsNotice(t *testing.T) {
	server := apptest.New(t)
	hana, moderator := server.NewMember("hana"), server.NewModerator("moderator")
	created := createEvent(moderator, -time.Hour)
	server.RunJob(event.NoticeJob)

	moderator.Patch("/events/"+created.ID.String(), apptest.Object{"starts_at": time.Now().Add(time.Hour)}).RequireSuccess()

	assert.Empty(t, hana.ListNotifications())
}

func TestNoticeSkipsInactiveAndUnfinishedAccounts(t *testing.T) {
	server := apptest.New(t)
	server.Exec("INSERT INTO users (handle, status) VALUES ('banned', 'banned'), ('deleted', 'deleted'), (NULL, 'active')")
	createEvent(server.NewModerator("moderator"), -time.Hour)

	server.RunJob(event.NoticeJob)

	assert.Equal(t, 1, server.CountRows("notifications"))
}
