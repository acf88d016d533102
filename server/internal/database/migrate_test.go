package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/database"
)

func TestMigratingAgainChangesNothing(t *testing.T) {
	url := apptest.NewDatabase(t)

	require.NoError(t, database.Migrate(t.Context(), url))

	assert.NoError(t, database.CheckMigrated(t.Context(), url))
}

func TestPendingMigrationIsReported(t *testing.T) {
	server := apptest.New(t)
	server.Exec("DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)")

	assert.ErrorContains(t, database.CheckMigrated(t.Context(), server.Config.DatabaseURL), "run the migrate command")
}
