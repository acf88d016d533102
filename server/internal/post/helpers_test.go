package post_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
)

func buildPostPath(postID uuid.UUID) string {
	return "/posts/" + postID.String()
}

// insertEvent stores a two-hour event that starts at the given offset from now.
func insertEvent(t *testing.T, server *apptest.Server, startOffset time.Duration) model.Event {
	t.Helper()
	startsAt := time.Now().Add(startOffset)
	event := model.Event{
		Title: "First love week", Hashtag: "firstlove", Category: api.CategoryMutual,
		StartsAt: startsAt, EndsAt: startsAt.Add(2 * time.Hour),
	}
	require.NoError(t, server.DB.Create(&event).Error)
	return event
}

func insertActiveEvent(t *testing.T, server *apptest.Server) model.Event {
	t.Helper()
	return insertEvent(t, server, -time.Hour)
}

func grantPremium(server *apptest.Server, member *apptest.Member) {
	server.Exec("INSERT INTO entitlements (user_id, premium, expires_at) VALUES (?, true, now() + interval '1 day')", member.ID)
}

func expirePremium(server *apptest.Server, member *apptest.Member) {
	server.Exec("UPDATE entitlements SET expires_at = now() WHERE user_id = ?", member.ID)
}

func insertPosts(server *apptest.Server, count int, post model.Post) {
	for range count {
		server.InsertPost(post)
	}
}
