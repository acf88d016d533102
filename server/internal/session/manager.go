// Package session issues session tokens and authenticates requests.
package session

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

const lifetime = 90 * 24 * time.Hour

const callerSQL = `SELECT users.id, users.handle IS NOT NULL, users.role = 'moderator'
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE sessions.id = ? AND sessions.expires_at > now() AND users.status = 'active'`

var errUnauthorized = apperror.New(api.ErrorCodeUnauthorized, "bearer token is missing, expired or revoked")

// Disconnector closes the sockets of revoked sessions. Call it after the revocation commits.
type Disconnector interface {
	DisconnectSession(sessionID uuid.UUID)
	DisconnectUser(userID uuid.UUID)
}

// Manager creates and checks sessions. A trigger deletes a user's sessions when the user is banned or deleted.
type Manager struct {
	db     *gorm.DB
	secret []byte
	parser *jwt.Parser
}

// NewManager returns a Manager that signs tokens with secret.
func NewManager(db *gorm.DB, secret string) *Manager {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	return &Manager{db: db, secret: []byte(secret), parser: parser}
}

// SignIn starts a session for a user whose identity has been verified. This is where a ban is disclosed.
func (m *Manager) SignIn(ctx context.Context, user model.User) (api.Session, error) {
	if user.Status == model.UserStatusBanned {
		return api.Session{}, apperror.New(api.ErrorCodeAccountBanned, "account is banned")
	}
	token, err := m.Create(ctx, user)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{Token: token, User: user.ToMe()}, nil
}

// Create starts a session for user and returns its token.
func (m *Manager) Create(ctx context.Context, user model.User) (string, error) {
	session := model.Session{UserID: user.ID, ExpiresAt: time.Now().Add(lifetime)}
	if err := m.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.AuthSubject,
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(m.secret)
}

// Authenticate returns the caller that token names, or an unauthorized error.
func (m *Manager) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	if _, err := m.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return m.secret, nil }); err != nil {
		return Caller{}, errUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, errUnauthorized
	}

	caller := Caller{SessionID: sessionID}
	err = m.db.WithContext(ctx).Raw(callerSQL, sessionID).Row().Scan(&caller.UserID, &caller.HasProfile, &caller.IsModerator)
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, errUnauthorized
	}
	if err != nil {
		return Caller{}, fmt.Errorf("read session: %w", err)
	}
	return caller, nil
}

// Revoke deletes one session, and with it the session's push token.
func (m *Manager) Revoke(ctx context.Context, sessionID uuid.UUID) error {
	return m.db.WithContext(ctx).Delete(&model.Session{}, "id = ?", sessionID).Error
}
