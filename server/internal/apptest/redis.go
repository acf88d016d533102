package apptest

import (
	"context"
	"crypto/rand"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// NewRedisClient connects to the Redis that all tests share.
func NewRedisClient(t testing.TB) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(getRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { client.Close() })
	require.NoError(t, client.Ping(t.Context()).Err(), "tests need Redis at REDIS_URL")
	return client
}

// NewRedisNamespace returns an unused namespace whose keys are deleted when the test ends.
func NewRedisNamespace(t testing.TB) string {
	t.Helper()
	client := NewRedisClient(t)
	namespace := "koyoi-test-" + rand.Text()
	t.Cleanup(func() {
		ctx := context.Background()
		keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
		require.NoError(t, err)
		for _, key := range keys {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
	return namespace
}
