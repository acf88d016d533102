package passkey

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

// CleanupJob names the job that runs DeleteExpiredTokens.
const CleanupJob = "passkey:cleanup"

type tokenKind struct {
	purpose  string
	lifetime time.Duration
}

var (
	ticketToken   = tokenKind{"ticket", 5 * time.Minute}
	ceremonyToken = tokenKind{"ceremony", 5 * time.Minute}
	codeToken     = tokenKind{"code", time.Minute}
)

// DeleteExpiredTokens removes the tokens that can no longer be redeemed.
func (h *Handler) DeleteExpiredTokens(ctx context.Context) error {
	return h.DB.WithContext(ctx).Delete(&model.PasskeyToken{}, "expires_at <= now()").Error
}

// issueToken stores token and returns the secret that redeems it.
func (h *Handler) issueToken(ctx context.Context, kind tokenKind, token model.PasskeyToken) (string, error) {
	secret := rand.Text()
	token.Hash, token.Purpose, token.ExpiresAt = hashSecret(secret), kind.purpose, time.Now().Add(kind.lifetime)
	if err := h.DB.WithContext(ctx).Create(&token).Error; err != nil {
		return "", fmt.Errorf("store passkey %s: %w", kind.purpose, err)
	}
	return secret, nil
}

// redeemToken deletes the token as it reads it, so only one request gets it.
func (h *Handler) redeemToken(ctx context.Context, kind tokenKind, secret string) (model.PasskeyToken, error) {
	var token model.PasskeyToken
	result := h.DB.WithContext(ctx).Clauses(clause.Returning{}).
		Delete(&token, "hash = ? AND purpose = ? AND expires_at > now()", hashSecret(secret), kind.purpose)
	if result.Error == nil && result.RowsAffected == 0 {
		return token, apperror.New(api.ErrorCodeInvalidCode, kind.purpose+" is unknown, used or expired")
	}
	return token, result.Error
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
