package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestTwoReportsLeaveAPostVisible(t *testing.T) {
	f := newFixture(t)

	f.reportPost(2)

	assert.True(t, f.isInFeed(f.post))
}

func TestThreeReportsHideAPost(t *testing.T) {
	f := newFixture(t)

	f.reportPost(3)

	assert.False(t, f.isInFeed(f.post))
}

func TestThreeReportsHideACommentAndCorrectTheCount(t *testing.T) {
	f := newFixture(t)
	comment := f.author.Comment(f.post.ID, "Rude")

	f.AddReports(3, api.TargetTypeComment, comment.ID)

	assert.Empty(t, f.reader.ListComments(f.post.ID))
	assert.Zero(t, f.reader.GetPost(f.post.ID).CommentCount)
}

func TestReportsNeverHideAUser(t *testing.T) {
	f := newFixture(t)

	f.AddReports(3, api.TargetTypeUser, f.author.ID)

	assert.True(t, f.isInFeed(f.post))
	assert.False(t, f.moderator.ListQueue()[0].IsHidden)
}

func TestThreeSimultaneousReportsHideAPost(t *testing.T) {
	f := newFixture(t)
	reporters := []*apptest.Member{f.NewMember("first"), f.NewMember("second"), f.NewMember("third")}

	for range 10 {
		post := f.author.CreateAnonymousPost("Spam")
		responses := apptest.SendConcurrently(3, func(index int) *apptest.Response {
			return reporters[index].SendReport(api.TargetTypePost, post.ID)
		})

		assert.Equal(t, map[int]int{http.StatusNoContent: 3}, apptest.CountStatuses(responses))
		assert.False(t, f.isInFeed(post))
	}
}

func TestRepeatedReportsByOneMemberCountOnce(t *testing.T) {
	f := newFixture(t)

	for range 3 {
		f.reader.SendReport(api.TargetTypePost, f.post.ID).RequireSuccess()
	}

	assert.True(t, f.isInFeed(f.post))
	assert.Equal(t, 1, f.moderator.ListQueue()[0].ReportCount)
}

func TestRetryOfTheReportThatHidAPostSucceeds(t *testing.T) {
	f := newFixture(t)
	f.reportPost(2)
	f.reader.SendReport(api.TargetTypePost, f.post.ID).RequireSuccess()

	f.reader.SendReport(api.TargetTypePost, f.post.ID).RequireStatus(http.StatusNoContent)
}

func TestMemberCanReportSomeoneWhomTheyMuted(t *testing.T) {
	f := newFixture(t)
	f.reader.Mute(f.author)

	f.reader.SendReport(api.TargetTypeUser, f.author.ID).RequireStatus(http.StatusNoContent)
}

func TestReportsDoNotHideADismissedPostAgain(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)
	f.moderatePost(api.ModerationActionDismiss)

	f.reportPost(3)

	assert.True(t, f.isInFeed(f.post))
	assert.Len(t, f.moderator.ListQueue(), 1)
}

func TestReportsHideAPostThatWasEditedAfterItsDismissal(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)
	f.moderatePost(api.ModerationActionDismiss)
	f.editPost("Something worse")

	f.reportPost(3)

	assert.False(t, f.isInFeed(f.post))
}

func TestDismissalDoesNotCoverAnEditThatTheSnapshotLacked(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.editPost("Something worse")
	f.moderatePost(api.ModerationActionDismiss)

	f.reportPost(3)

	assert.False(t, f.isInFeed(f.post))
}

func TestReportOfOwnContentIsRefused(t *testing.T) {
	f := newFixture(t)

	f.author.SendReport(api.TargetTypePost, f.post.ID).RequireInvalid("target_id")
}

func TestReportWithTheWrongTargetTypeIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.reader.SendReport(api.TargetTypeComment, f.post.ID).RequireError(api.ErrorCodeNotFound)
}

func TestReportOfARemovedPostIsNotFound(t *testing.T) {
	for name, remove := range map[string]func(fixture){
		"deleted":         func(f fixture) { f.author.Delete("/posts/" + f.post.ID.String()).RequireSuccess() },
		"hidden":          func(f fixture) { f.moderatePost(api.ModerationActionHide) },
		"author banned":   func(f fixture) { f.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, f.author.ID) },
		"account deleted": func(f fixture) { apptest.UserRemovals["deleted"](f.Server, nil, f.author) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			remove(f)

			f.reader.SendReport(api.TargetTypePost, f.post.ID).RequireError(api.ErrorCodeNotFound)
		})
	}
}

func TestReportsAreRateLimited(t *testing.T) {
	f := newFixture(t)
	for index := range 30 {
		f.reader.SendReport(api.TargetTypeUser, f.NewMember(fmt.Sprint("member", index)).ID).RequireSuccess()
	}

	f.reader.SendReport(api.TargetTypePost, uuid.New()).RequireError(api.ErrorCodeRateLimited)
}
