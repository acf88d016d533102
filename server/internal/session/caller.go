package session

import (
	"context"

	"github.com/google/uuid"
)

// Caller is the account behind a request. It is the zero value on a route that took no token.
type Caller struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	HasProfile  bool
	IsModerator bool
}

type callerKey struct{}

// GetCaller returns the caller that the middleware authenticated.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}

// GetUserID returns the caller's user id.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetCaller(ctx).UserID
}

func withCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}
