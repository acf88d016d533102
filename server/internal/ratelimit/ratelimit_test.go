package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/ratelimit"
)

var hourlyRule = ratelimit.Rule{Name: "hourly", Limit: 1, Window: time.Hour}

func newLimiter(t *testing.T) *ratelimit.Limiter {
	t.Helper()
	return ratelimit.NewLimiter(apptest.NewRedisClient(t), apptest.NewRedisNamespace(t), "secret")
}

func TestRefusalSaysWhenTheWindowEnds(t *testing.T) {
	limiter := newLimiter(t)
	require.NoError(t, limiter.Check(t.Context(), hourlyRule, "hana"))

	var appError *apperror.Error
	require.ErrorAs(t, limiter.Check(t.Context(), hourlyRule, "hana"), &appError)
	assert.InDelta(t, 60, appError.RetryAfter.Minutes(), 1)
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	limiter := newLimiter(t)
	require.NoError(t, limiter.Check(t.Context(), hourlyRule, "hana"))

	assert.NoError(t, limiter.Check(t.Context(), hourlyRule, "aki"))
}

func TestRefusedRequestsDoNotExtendTheWindow(t *testing.T) {
	limiter := newLimiter(t)
	rule := ratelimit.Rule{Name: "brief", Limit: 1, Window: 200 * time.Millisecond}
	require.NoError(t, limiter.Check(t.Context(), rule, "hana"))

	assert.Eventually(t, func() bool { return limiter.Check(t.Context(), rule, "hana") == nil }, 30*time.Second, 10*time.Millisecond)
}

func TestOnlyARuleThatFailsOpenAdmitsRequestsWithoutRedis(t *testing.T) {
	client := apptest.NewRedisClient(t)
	require.NoError(t, client.Close())
	limiter := ratelimit.NewLimiter(client, "unused", "secret")
	openRule := hourlyRule
	openRule.FailsOpen = true

	require.NoError(t, limiter.Check(t.Context(), openRule, "hana"))
	assert.ErrorContains(t, limiter.Check(t.Context(), hourlyRule, "hana"), "Redis is unavailable")
}
