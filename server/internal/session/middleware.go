package session

import (
	"context"
	"errors"
	"strings"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

// Access is the kind of caller that a route admits.
type Access int

const (
	// AccessMember needs a session whose user has a profile.
	AccessMember Access = iota
	// AccessModerator needs a member with the moderator role.
	AccessModerator
	// AccessAccount needs a session, with or without a profile.
	AccessAccount
	// AccessOptional identifies the caller when the token is valid, and admits everyone.
	AccessOptional
)

// Authorize authenticates token and checks that its caller has the given access.
func (m *Manager) Authorize(ctx context.Context, token string, access Access) (Caller, error) {
	caller, err := m.Authenticate(ctx, token)
	switch {
	case access == AccessOptional && errors.Is(err, errUnauthorized):
		return Caller{}, nil
	case err != nil:
		return Caller{}, err
	case (access == AccessMember || access == AccessModerator) && !caller.HasProfile:
		return Caller{}, apperror.New(api.ErrorCodeOnboardingRequired, "caller has no profile; create one with POST /me")
	case access == AccessModerator && !caller.IsModerator:
		return Caller{}, apperror.New(api.ErrorCodeModeratorRequired, "caller is not a moderator")
	default:
		return caller, nil
	}
}

// Require returns middleware that authorizes the bearer token and puts its caller in the request's context.
func (m *Manager) Require(access Access) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			caller, err := m.Authorize(request.Context(), parseBearerToken(request.Header.Get(echo.HeaderAuthorization)), access)
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(withCaller(request.Context(), caller)))
			return next(c)
		}
	}
}

func parseBearerToken(authorization string) string {
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
