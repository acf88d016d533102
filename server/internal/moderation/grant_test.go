package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/moderation"
)

func TestGrantModeratorAcceptsAnySpellingOfTheHandle(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("Hana_22")

	require.NoError(t, moderation.GrantModerator(t.Context(), server.DB, " ＠ｈａｎａ_22"))

	hana.Get("/moderation/reports").RequireStatus(http.StatusOK)
}

func TestGrantModeratorRefusesAnUnknownHandle(t *testing.T) {
	server := apptest.New(t)

	err := moderation.GrantModerator(t.Context(), server.DB, "nobody")

	require.EqualError(t, err, `no active user has the handle "nobody"`)
}
