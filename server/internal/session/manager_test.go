package session_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func readClaims(t *testing.T, token string) jwt.RegisteredClaims {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	return claims
}

func signClaims(t *testing.T, method jwt.SigningMethod, key any, claims jwt.RegisteredClaims) string {
	t.Helper()
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestTokenSubjectIsTheAuthSubject(t *testing.T) {
	server := apptest.New(t)

	claims := readClaims(t, server.NewMember("hana").Token)

	assert.Equal(t, 1, server.CountRows("users WHERE auth_subject = ?", claims.Subject))
}

func TestTokenLastsNinetyDays(t *testing.T) {
	claims := readClaims(t, apptest.New(t).NewMember("hana").Token)

	assert.WithinDuration(t, time.Now().Add(90*24*time.Hour), claims.ExpiresAt.Time, time.Minute)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	server := apptest.New(t)
	claims := readClaims(t, server.NewMember("hana").Token)
	claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(-time.Second))

	token := signClaims(t, jwt.SigningMethodHS256, []byte(server.Config.SessionSecret), claims)

	server.NewClient(token).Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	server := apptest.New(t)
	claims := readClaims(t, server.NewMember("hana").Token)

	for _, token := range []string{
		signClaims(t, jwt.SigningMethodHS256, []byte(server.Config.EmailHashKey), claims),
		signClaims(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims),
		"not-a-token",
	} {
		server.NewClient(token).Get("/me").RequireError(api.ErrorCodeUnauthorized)
	}
}

func TestLiftingABanDoesNotRestoreItsSessions(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	server.Exec("UPDATE users SET status = 'banned'")
	server.Exec("UPDATE users SET status = 'active'")

	hana.Get("/me").RequireError(api.ErrorCodeUnauthorized)
}

// The app signs out on a 401, so an outage must not look like one.
func TestDatabaseOutageIsNotReportedAsUnauthorized(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	server.DisconnectDatabase()

	hana.Get("/me").RequireError(api.ErrorCodeServiceUnavailable)
}
