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

func TestModeratorRoutesRefuseAMember(t *testing.T) {
	f := newFixture(t)

	for _, response := range []*apptest.Response{
		f.reader.Get("/moderation/reports"),
		f.reader.Get("/moderation/actions"),
		f.reader.SendAction(api.ModerationActionHide, api.TargetTypePost, f.post.ID),
		f.reader.Post("/events", apptest.Object{}),
		f.reader.Patch("/events/"+uuid.NewString(), apptest.Object{}),
	} {
		response.RequireError(api.ErrorCodeModeratorRequired)
	}
}

func TestQueueGroupsATargetsReports(t *testing.T) {
	f := newFixture(t)
	f.reader.Post("/reports", apptest.Object{"target_type": "post", "target_id": f.post.ID, "reason": "harassment"}).RequireSuccess()
	f.reportPost(2)

	queue := f.moderator.ListQueue()

	require.Len(t, queue, 1)
	assert.Equal(t, f.post.ID, queue[0].TargetID)
	assert.Equal(t, f.post.Author, queue[0].Author)
	assert.Equal(t, 3, queue[0].ReportCount)
	assert.Equal(t, []api.ReasonCount{{Reason: "spam", Count: 2}, {Reason: "harassment", Count: 1}}, queue[0].Reasons)
	assert.True(t, queue[0].IsHidden)
}

func TestQueueShowsAPostsImages(t *testing.T) {
	f := newFixture(t)
	photo := f.author.UploadImage(api.MediaPurposePost)
	post := f.author.CreatePost("With a photo", apptest.Object{"image_urls": []string{photo.URL}})

	f.AddReports(1, api.TargetTypePost, post.ID)

	assert.Equal(t, []api.Image{photo}, f.moderator.ListQueue()[0].Images)
}

func TestSnapshotSurvivesAnEditAndADeletion(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)

	f.editPost("Harmless text")
	f.author.Delete("/posts/" + f.post.ID.String()).RequireSuccess()

	assert.Equal(t, "Original text", f.moderator.ListQueue()[0].Snapshot)
}

func TestQueuePagesOldestFirst(t *testing.T) {
	f := newFixture(t)
	var expectedIDs, actualIDs []uuid.UUID
	for index := range 21 {
		userID := f.NewMember(fmt.Sprint("member", index)).ID
		f.reader.SendReport(api.TargetTypeUser, userID).RequireSuccess()
		expectedIDs = append(expectedIDs, userID)
	}
	f.AddReports(1, api.TargetTypeUser, expectedIDs[0])

	firstPage := apptest.Decode[api.ReportedTargetPage](f.moderator.Get("/moderation/reports"))
	secondPage := apptest.Decode[api.ReportedTargetPage](f.moderator.Get("/moderation/reports?cursor=" + *firstPage.NextCursor))

	for _, item := range append(firstPage.Items, secondPage.Items...) {
		actualIDs = append(actualIDs, item.TargetID)
	}
	assert.Equal(t, expectedIDs, actualIDs)
	assert.Equal(t, 21, firstPage.OpenCount)
	assert.Nil(t, secondPage.NextCursor)
}

func TestQueueOmitsADeletedAccount(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)

	apptest.UserRemovals["deleted"](f.Server, nil, f.author)

	assert.Empty(t, f.moderator.ListQueue())
}

func TestQueueKeepsAReportWhoseReporterWasErased(t *testing.T) {
	f := newFixture(t)
	f.reader.SendReport(api.TargetTypePost, f.post.ID).RequireSuccess()

	f.Exec("DELETE FROM users WHERE id = ?", f.reader.ID)

	assert.Len(t, f.moderator.ListQueue(), 1)
}

func TestErasingAnAccountErasesTheReportsAboutIt(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.AddReports(1, api.TargetTypeUser, f.author.ID)
	f.AddReports(1, api.TargetTypeComment, f.author.Comment(f.reader.CreatePost("Hello").ID, "Rude").ID)

	f.Exec("DELETE FROM users WHERE id = ?", f.author.ID)

	assert.Zero(t, f.CountRows("reports"))
}
