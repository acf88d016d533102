package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/event"
)

const publishEventSQL = "SELECT console.publish_event(?, ?, 'mutual', now(), now() + interval '7 days')"

func TestConsoleRoleHasNoPrivilegeOutsideItsViews(t *testing.T) {
	server := apptest.New(t)
	var relations []string

	require.NoError(t, server.DB.Raw(`
		SELECT CAST(CAST(oid AS regclass) AS text) FROM pg_class
		WHERE relnamespace IN (CAST('public' AS regnamespace), CAST('console' AS regnamespace)) AND relkind IN ('r', 'v')
			AND has_any_column_privilege('moderation_console', oid, 'SELECT, INSERT, UPDATE')`).Scan(&relations).Error)

	assert.ElementsMatch(t, []string{"console.actions", "console.events", "console.reports"}, relations)
}

func TestConsoleRoleCannotUseTheInternalFunctions(t *testing.T) {
	f := newFixture(t)

	_, err := f.QueryConsole("SELECT * FROM lock_moderation_target('post', ?)", f.post.ID)

	assert.ErrorContains(t, err, "permission denied")
}

func TestConsoleListsTheQueue(t *testing.T) {
	f := newFixture(t)
	f.reportPost(2)

	rows, err := f.QueryConsole("SELECT author_handle, snapshot, report_count FROM console.reports")

	require.NoError(t, err)
	assert.JSONEq(t, `[{"author_handle": "author", "snapshot": "Original text", "report_count": 2}]`, rows)
}

func TestConsoleHideCorrectsTheCommentCount(t *testing.T) {
	f := newFixture(t)
	comment := f.author.Comment(f.post.ID, "Rude")

	_, err := f.QueryConsole("SELECT console.apply_action('comment', ?, 'hide')", comment.ID)

	require.NoError(t, err)
	assert.Empty(t, f.reader.ListComments(f.post.ID))
	assert.Zero(t, f.reader.GetPost(f.post.ID).CommentCount)
}

func TestConsoleBanEndsTheSession(t *testing.T) {
	f := newFixture(t)

	_, err := f.QueryConsole("SELECT console.apply_action('user', ?, 'ban')", f.author.ID)

	require.NoError(t, err)
	f.author.Get("/feeds/new").RequireError(api.ErrorCodeUnauthorized)
}

func TestConsoleActionAppearsInTheAppsHistory(t *testing.T) {
	f := newFixture(t)

	_, err := f.QueryConsole("SELECT console.apply_action('post', ?, 'hide')", f.post.ID)

	require.NoError(t, err)
	record := f.moderator.ListHistory()[0]
	assert.Nil(t, record.ModeratorHandle)
	assert.True(t, record.CanUndo)
}

func TestConsoleRefusesAnUnknownAction(t *testing.T) {
	f := newFixture(t)

	_, err := f.QueryConsole("SELECT console.apply_action('post', ?, 'delete')", f.post.ID)

	assert.ErrorContains(t, err, "action must be hide, dismiss, ban, restore or unban")
}

func TestConsoleEventIsAnnounced(t *testing.T) {
	f := newFixture(t)
	_, err := f.QueryConsole(publishEventSQL, "　First snow ", "#FirstSnow")
	require.NoError(t, err)

	f.RunJob(event.NoticeJob)

	notifications := f.reader.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "First snow", notifications[0].Preview)
}

func TestConsoleRefusesAHashtagWithWhitespace(t *testing.T) {
	server := apptest.New(t)

	_, err := server.QueryConsole(publishEventSQL, "First snow", "First　snow")

	assert.ErrorContains(t, err, "hashtag must have 1 to 30 characters and no whitespace")
}
