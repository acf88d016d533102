package push_test

import (
	"context"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/event"
	"koyoi.app/server/internal/push"
)

// failingSender returns one error for every message.
type failingSender struct {
	err       error
	sendCount atomic.Int32
}

func (s *failingSender) Send(context.Context, push.Message) error {
	s.sendCount.Add(1)
	return s.err
}

// startWithPendingPush leaves one push pending for a sender that fails with sendError.
func startWithPendingPush(t *testing.T, sendError error) (*apptest.Server, *failingSender) {
	t.Helper()
	sender := &failingSender{err: sendError}
	server := apptest.New(t, withSender(sender))
	hana := server.NewMember("hana")
	hana.RegisterPushToken("device")
	server.NewMember("yui").Follow(hana)
	return server, sender
}

func TestWorkerSendsAPushThatNamesNobody(t *testing.T) {
	server, pushes := startWithFake(t, apptest.WithWorker)
	hana := server.NewMember("hana")
	hana.RegisterPushToken("device")
	post := hana.CreatePost("A story")

	server.NewMember("yui").Comment(post.ID, "A secret")

	require.Eventually(t, func() bool { return len(pushes.Messages()) > 0 }, 30*time.Second, 20*time.Millisecond)
	assert.Equal(t, []push.Message{{
		Token:      "device",
		CollapseID: hana.ListNotifications()[0].ID.String(),
		Title:      "Koyoi",
		Body:       "You have a new comment.",
		Data:       push.Data{Type: api.NotificationTypeComment, TargetID: post.ID},
	}}, pushes.Messages())
}

func TestEveryTypeIsWordedInTheDevicesLanguage(t *testing.T) {
	server, pushes := startWithFake(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	token := api.PushToken{Token: "device", Platform: api.PlatformIos, Prefs: allToggles, Locale: new(api.LocaleJa)}
	hana.Put("/push-token", token).RequireSuccess()
	post := hana.CreatePost("A story")

	yui.Like(post.ID)
	yui.Comment(post.ID, "Hello")
	yui.Follow(hana)
	server.Exec(`INSERT INTO events (title, hashtag, category, starts_at, ends_at)
		VALUES ('Tanabata', 'tanabata', 'other', now(), now() + interval '1 day')`)
	server.RunJob(event.NoticeJob)
	server.RunJob(push.SendJob)

	bodies := map[api.NotificationType]string{}
	for _, message := range pushes.Messages() {
		bodies[message.Data.Type] = message.Body
	}
	assert.Equal(t, map[api.NotificationType]string{
		api.NotificationTypeLike:    "いいねが届きました",
		api.NotificationTypeComment: "コメントが届きました",
		api.NotificationTypeFollow:  "新しくフォローされました",
		api.NotificationTypeEvent:   "新しいイベントが始まりました",
	}, bodies)
}

func TestOnlyEnabledTypesAreSent(t *testing.T) {
	server, pushes := startWithFake(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.RegisterPushToken("device")
	token := api.PushToken{Token: "device", Platform: api.PlatformIos, Prefs: api.PushPreferences{Follow: true}}
	hana.Put("/push-token", token).RequireSuccess()

	yui.Like(hana.CreatePost("A story").ID)
	yui.Follow(hana)
	server.RunJob(push.SendJob)

	require.Len(t, pushes.Messages(), 1)
	assert.Equal(t, api.NotificationTypeFollow, pushes.Messages()[0].Data.Type)
}

func TestMemberWithoutATokenGetsNoPendingPush(t *testing.T) {
	server, _ := startWithFake(t)

	server.NewMember("yui").Follow(server.NewMember("hana"))

	assert.Zero(t, server.CountRows("pending_pushes"))
}

func TestPushOfRemovedActorIsDropped(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server, pushes := startWithFake(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			hana.RegisterPushToken("device")
			yui.Follow(hana)

			removeUser(server, hana, yui)
			server.RunJob(push.SendJob)

			assert.Empty(t, pushes.Messages())
			assert.Zero(t, server.CountRows("pending_pushes"))
		})
	}
}

func TestPushIsDroppedWhenItsStateChangesBeforeSending(t *testing.T) {
	statements := []string{
		"UPDATE posts SET state = 'hidden'",
		"UPDATE comments SET state = 'deleted'",
		"UPDATE sessions SET expires_at = now()",
		`UPDATE push_tokens SET prefs = '{"comment": false}'`,
	}
	for _, statement := range statements {
		t.Run(statement, func(t *testing.T) {
			server, pushes := startWithFake(t)
			hana := server.NewMember("hana")
			hana.RegisterPushToken("device")
			server.NewMember("yui").Comment(hana.CreatePost("A story").ID, "Hello")

			server.Exec(statement)
			server.RunJob(push.SendJob)

			assert.Empty(t, pushes.Messages())
		})
	}
}

func TestConcurrentJobsSendEachPushOnce(t *testing.T) {
	server, pushes := startWithFake(t)
	hana := server.NewMember("hana")
	hana.RegisterPushToken("device")
	server.Exec(`WITH followers AS (INSERT INTO users (handle) SELECT 'member_' || generate_series(1, 250) RETURNING id)
		SELECT create_notification('follow', ?, id) FROM followers`, hana.ID)

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(func() { assert.NoError(t, server.App.Jobs.Run(t.Context(), push.SendJob)) })
	}
	runs.Wait()

	assert.Len(t, pushes.Messages(), 250)
	assert.Zero(t, server.CountRows("pending_pushes"))
}

func TestUnregisteredTokenIsRemoved(t *testing.T) {
	server, _ := startWithPendingPush(t, &push.RefusalError{UnregisteredAt: time.Now().Add(time.Hour)})

	server.RunJob(push.SendJob)

	assert.Zero(t, server.CountRows("push_tokens"))
}

func TestTokenRegisteredAfterItsRemovalFromThePlatformIsKept(t *testing.T) {
	server, _ := startWithPendingPush(t, &push.RefusalError{UnregisteredAt: time.Now().Add(-time.Hour)})

	server.RunJob(push.SendJob)

	assert.Equal(t, 1, server.CountRows("push_tokens"))
}

func TestFinalRefusalDropsThePushAndKeepsTheToken(t *testing.T) {
	server, _ := startWithPendingPush(t, &push.RefusalError{StatusCode: http.StatusBadRequest})

	server.RunJob(push.SendJob)

	assert.Zero(t, server.CountRows("pending_pushes"))
	assert.Equal(t, 1, server.CountRows("push_tokens"))
}

func TestRetryWaitsForThePlatformsDelay(t *testing.T) {
	server, sender := startWithPendingPush(t, &push.RefusalError{RetryDelay: 15 * time.Minute})

	server.RunJob(push.SendJob)
	server.RunJob(push.SendJob)

	assert.EqualValues(t, 1, sender.sendCount.Load())
	assert.Equal(t, 1, server.CountRows("pending_pushes WHERE due_at > now() + interval '14 minutes'"))
}

func TestTransportFailureIsRetriedEightTimes(t *testing.T) {
	server, sender := startWithPendingPush(t, io.ErrUnexpectedEOF)

	for range 10 {
		server.RunJob(push.SendJob)
		server.Exec("UPDATE pending_pushes SET due_at = now()")
	}

	assert.EqualValues(t, 8, sender.sendCount.Load())
}
