package auth_test

import (
	"encoding/hex"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/auth"
)

func TestDatabaseHoldsNoAddress(t *testing.T) {
	server := apptest.New(t)
	server.SignUp(email, "hana_22")
	server.RequestCode(email)

	assert.Empty(t, server.FindTablesContaining(email, hex.EncodeToString([]byte(email))))
}

func TestRedisHoldsNoAddressOrIP(t *testing.T) {
	server := apptest.New(t)
	server.SignIn(email)

	keys, err := apptest.NewRedisClient(t).Keys(t.Context(), server.Config.RedisNamespace+"*").Result()

	require.NoError(t, err)
	require.NotEmpty(t, keys)
	assert.NotRegexp(t, `hana|127\.0\.0\.1`, strings.Join(keys, " "))
}

func TestServerRefusesToStartWithAnotherHashKey(t *testing.T) {
	server := apptest.New(t)
	cfg := server.Config
	cfg.EmailHashKey += "-changed"

	_, err := app.New(t.Context(), cfg, server.Services, slog.New(slog.DiscardHandler))

	assert.ErrorContains(t, err, "EMAIL_HASH_KEY")
}

func TestCleanupDeletesOnlyExpiredCodes(t *testing.T) {
	server := apptest.New(t)
	server.RequestCode("aki@example.com")
	server.Exec("UPDATE sign_in_codes SET expires_at = now()")
	code := server.RequestCode(email)

	server.RunJob(auth.CleanupJob)

	assert.Equal(t, 1, server.CountRows("sign_in_codes"))
	server.SendCode(email, code).RequireSuccess()
}

func TestCleanupDeletesOnlyAbandonedAccounts(t *testing.T) {
	server := apptest.New(t)
	server.SignIn("abandoned@example.com")
	server.SignUp(email, "hana")
	server.Exec("UPDATE sessions SET expires_at = now()")
	onboarding := server.SignIn("onboarding@example.com")
	server.Exec("UPDATE users SET created_at = now() - interval '91 days'")

	server.RunJob(auth.CleanupJob)

	onboarding.SendProfile("aki").RequireSuccess()
	assert.Equal(t, 2, server.CountRows("users"))
}
