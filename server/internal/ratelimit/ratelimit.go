// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/redis/go-redis/v9"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

// The window starts with its first request.
var countScript = redis.NewScript(`
	local count = redis.call('INCR', KEYS[1])
	if count == 1 then redis.call('PEXPIRE', KEYS[1], ARGV[1]) end
	return {count, redis.call('PTTL', KEYS[1])}`)

// Rule allows each subject Limit requests in a Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// FailsOpen admits requests while Redis is down. Without it they are refused with service_unavailable.
	FailsOpen bool
}

// Limiter enforces rules.
type Limiter struct {
	redis     *redis.Client
	namespace string
	secret    []byte
}

// NewLimiter returns a Limiter. Subjects are hashed with secret, so Redis holds no address.
func NewLimiter(client *redis.Client, namespace, secret string) *Limiter {
	return &Limiter{redis: client, namespace: namespace, secret: []byte(secret)}
}

// Check counts one request by subject and returns a rate_limited error when it exceeds rule.
func (l *Limiter) Check(ctx context.Context, rule Rule, subject string) error {
	result, err := countScript.Run(ctx, l.redis, []string{l.buildKey(rule, subject)}, rule.Window.Milliseconds()).Int64Slice()
	if err != nil {
		if rule.FailsOpen {
			return nil
		}
		return apperror.Unavailable("Redis", err)
	}
	count, remainingTime := result[0], time.Duration(result[1])*time.Millisecond
	if count > int64(rule.Limit) {
		return apperror.Limited(api.ErrorCodeRateLimited, remainingTime)
	}
	return nil
}

func (l *Limiter) buildKey(rule Rule, subject string) string {
	hash := hmac.New(sha256.New, l.secret)
	hash.Write([]byte(rule.Name + ":" + subject))
	return l.namespace + ":ratelimit:" + rule.Name + ":" + hex.EncodeToString(hash.Sum(nil))
}
