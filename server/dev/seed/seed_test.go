package seed_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/dev/seed"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/auth"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/text"
)

// The subtests only read, and share one seeded database because seeding takes seconds.
func TestSeededDatabase(t *testing.T) {
	base := apptest.New(t)
	store, err := fake.NewStore(t.Context(), base.DB)
	require.NoError(t, err)
	server := base.NewInstance(func(_ *config.Config, services *app.Services) {
		services.Stores = billing.Stores{api.PlatformIos: store}
	})
	store.RegisterRoutes(server.App.Echo)
	signIn := func(ctx context.Context, email string) (string, error) {
		user, err := auth.Accounts{DB: server.DB, HashKey: server.Config.EmailHashKey}.FindOrCreate(ctx, email)
		if err != nil {
			return "", err
		}
		return server.App.Sessions.Create(ctx, user)
	}
	get := func(email, path string) *apptest.Response {
		token, err := signIn(t.Context(), email)
		require.NoError(t, err)
		return server.NewClient(token).Get(path)
	}

	require.NoError(t, seed.Run(t.Context(), seed.Target{DB: server.DB, Handler: server.App.Echo, SignIn: signIn}))

	t.Run("has stories in all nine categories", func(t *testing.T) {
		assert.Equal(t, 9, server.CountRows("(SELECT DISTINCT category FROM posts WHERE state = 'visible') categories"))
	})
	t.Run("dates reactions between their story and now", func(t *testing.T) {
		for _, table := range []string{"likes", "comments", "notifications", "reports"} {
			join := table + " reactions JOIN posts ON posts.id = reactions.post_id"
			assert.Zero(t, server.CountRows(join+" WHERE reactions.created_at NOT BETWEEN posts.created_at AND now()"), table)
		}
	})
	t.Run("dates the search index like the stories", func(t *testing.T) {
		assert.Zero(t, server.CountRows("post_search JOIN posts ON posts.id = post_id WHERE post_search.created_at <> posts.created_at"))
	})
	t.Run("has a member at every length limit", func(t *testing.T) {
		var longest struct{ Handle, DisplayName, Bio, Body string }
		require.NoError(t, server.DB.Raw(`SELECT handle, display_name, bio, body FROM users JOIN posts ON author_id = users.id
			WHERE handle = 'longest_handle_20chr'`).Scan(&longest).Error)
		count := text.CountCharacters
		assert.Equal(t, []int{20, 30, 160, 2000}, []int{count(longest.Handle), count(longest.DisplayName), count(longest.Bio), count(longest.Body)})
	})
	t.Run("gives the demo login unread notifications", func(t *testing.T) {
		assert.Positive(t, apptest.Decode[api.UnreadCount](get("demo@example.com", "/notifications/unread-count")).UnreadCount)
	})
	t.Run("gives the premium login premium", func(t *testing.T) {
		assert.True(t, apptest.Decode[api.Entitlement](get("premium@example.com", "/me/entitlement")).Premium)
	})
	t.Run("gives the moderator login open reports", func(t *testing.T) {
		assert.Positive(t, apptest.Decode[api.ReportedTargetPage](get("moderator@example.com", "/moderation/reports")).OpenCount)
	})
}
