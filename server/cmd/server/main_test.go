package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	for _, arguments := range [][]string{nil, {"seed"}, {"grant-moderator"}} {
		assert.EqualError(t, run(t.Context(), arguments, nil), usage)
	}
}

func TestServeRefusesToStartWithoutItsSecrets(t *testing.T) {
	err := run(t.Context(), []string{"serve"}, map[string]string{"DATABASE_URL": "postgres://localhost/unused"})

	require.ErrorContains(t, err, "SESSION_SECRET")
	assert.ErrorContains(t, err, "EMAIL_HASH_KEY")
}

func TestMigrateNeedsOnlyTheDatabaseURL(t *testing.T) {
	assert.NoError(t, run(t.Context(), []string{"migrate"}, map[string]string{"DATABASE_URL": apptest.NewDatabase(t)}))
}

func TestGrantModeratorAppliesToAnOpenSession(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	err := run(t.Context(), []string{"grant-moderator", "hana"}, map[string]string{"DATABASE_URL": server.Config.DatabaseURL})

	require.NoError(t, err)
	hana.Get("/moderation/reports").RequireSuccess()
}
