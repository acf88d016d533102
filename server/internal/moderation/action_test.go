package moderation_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestHideRemovesAPost(t *testing.T) {
	f := newFixture(t)

	f.moderatePost(api.ModerationActionHide)

	assert.False(t, f.isInFeed(f.post))
}

func TestDismissRestoresAPostThatReportsHid(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)

	f.moderatePost(api.ModerationActionDismiss)

	assert.True(t, f.isInFeed(f.post))
}

func TestEachDecisionClosesTheReports(t *testing.T) {
	for action, expectedState := range map[api.ModerationAction]string{"hide": "actioned", "ban": "actioned", "dismiss": "dismissed"} {
		t.Run(string(action), func(t *testing.T) {
			f := newFixture(t)
			f.reportPost(2)

			f.moderatePost(action)

			assert.Empty(t, f.moderator.ListQueue())
			assert.Equal(t, 2, f.CountRows("reports WHERE state = ?", expectedState))
		})
	}
}

func TestStaleDismissalDoesNotUndoAHide(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.moderatePost(api.ModerationActionHide)

	f.moderatePost(api.ModerationActionDismiss)

	assert.False(t, f.isInFeed(f.post))
}

func TestRestoreUndoesAHide(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionHide)

	f.moderatePost(api.ModerationActionRestore)

	assert.True(t, f.isInFeed(f.post))
}

func TestRestoreDoesNotBringBackADeletedPost(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionHide)
	f.author.Delete("/posts/" + f.post.ID.String()).RequireSuccess()

	f.moderatePost(api.ModerationActionRestore)

	assert.False(t, f.isInFeed(f.post))
}

func TestHidingACommentPublishesTheNewCount(t *testing.T) {
	f := newFixture(t)
	comment := f.author.Comment(f.post.ID, "Rude")
	socket := f.reader.OpenSocket()
	socket.Drain()
	socket.Subscribe(f.post.ID)

	f.moderator.Moderate(api.ModerationActionHide, api.TargetTypeComment, comment.ID)

	assert.JSONEq(t, fmt.Sprintf(`{"postId": %q, "like_count": 0, "comment_count": 0}`, f.post.ID), string(socket.Read().Data))
}

func TestHideOfAUserIsRefused(t *testing.T) {
	f := newFixture(t)

	f.moderator.SendAction(api.ModerationActionHide, api.TargetTypeUser, f.author.ID).RequireInvalid("action")
}

func TestActionOnAnUnknownTargetIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.moderator.SendAction(api.ModerationActionHide, api.TargetTypePost, uuid.New()).RequireError(api.ErrorCodeNotFound)
}

func TestHistoryRecordsTheModeratorAndTheReportedText(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.editPost("Harmless text")

	f.moderatePost(api.ModerationActionHide)

	history := f.moderator.ListHistory()
	require.Len(t, history, 1)
	assert.Equal(t, api.ModerationRecord{
		ID: history[0].ID, CreatedAt: history[0].CreatedAt,
		Action: api.ModerationActionHide, TargetType: api.TargetTypePost, TargetID: &f.post.ID, Author: f.post.Author,
		Snapshot: "Original text", ModeratorHandle: new("moderator"), CanUndo: true,
	}, history[0])
}

func TestRepeatedActionIsRecordedOnce(t *testing.T) {
	f := newFixture(t)
	actions := []api.ModerationAction{"hide", "restore", "ban", "unban"}

	for _, action := range actions {
		f.moderatePost(action)
		f.moderatePost(action)
	}

	assert.Len(t, f.moderator.ListHistory(), len(actions))
}

func TestOnlyTheSanctionInForceCanBeUndone(t *testing.T) {
	f := newFixture(t)

	for _, action := range []api.ModerationAction{"ban", "unban", "hide", "restore", "hide"} {
		f.moderatePost(action)
	}

	var canUndo []bool
	for _, record := range f.moderator.ListHistory() {
		canUndo = append(canUndo, record.CanUndo)
	}
	assert.Equal(t, []bool{true, false, false, false, false}, canUndo)
}

func TestHistoryPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionBan)
	for range 10 {
		f.moderatePost(api.ModerationActionHide)
		f.moderatePost(api.ModerationActionRestore)
	}

	firstPage := apptest.Decode[api.ModerationRecordPage](f.moderator.Get("/moderation/actions"))
	secondPage := apptest.Decode[api.ModerationRecordPage](f.moderator.Get("/moderation/actions?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, api.ModerationActionBan, secondPage.Items[0].Action)
}

func TestDeletingAnAccountAnonymizesItsHistory(t *testing.T) {
	f := newFixture(t)
	f.moderatePost(api.ModerationActionHide)

	apptest.UserRemovals["deleted"](f.Server, nil, f.author)

	record := f.moderator.ListHistory()[0]
	assert.Nil(t, record.TargetID)
	assert.Nil(t, record.Author)
	assert.Empty(t, record.Snapshot)
	assert.False(t, record.CanUndo)
}
