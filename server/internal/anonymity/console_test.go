package anonymity_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Any role may turn on debug_print_plan, and the plan of a statement inside a function holds its variables' values.
func TestConsoleReceivesNoPlanFromInsideAnAction(t *testing.T) {
	s := newScenario(t)
	var noticeContexts []string
	config, err := pgx.ParseConfig(s.Config.DatabaseURL)
	require.NoError(t, err)
	config.OnNotice = func(_ *pgconn.PgConn, notice *pgconn.Notice) { noticeContexts = append(noticeContexts, notice.Where) }
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "SET ROLE moderation_console; SET client_min_messages = log; SET debug_print_plan = on")
	require.NoError(t, err)

	_, err = connection.Exec(t.Context(), "SELECT console.apply_action('post', $1, 'ban')", s.story.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{""}, noticeContexts, "expected only the plan of the console's own statement")
}
