package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
)

const (
	codeLifetimeMinutes = 10
	maxAttemptsPerCode  = 5
)

// issueCode returns a new code for address, which replaces any earlier one.
func (h *Handler) issueCode(ctx context.Context, address string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)

	err = h.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SignInCode{
		EmailHash: h.Accounts.hashAddress(address),
		CodeHash:  h.Accounts.hashCode(address, code),
		ExpiresAt: time.Now().Add(codeLifetimeMinutes * time.Minute),
	}).Error
	if err != nil {
		return "", fmt.Errorf("store sign-in code: %w", err)
	}
	return code, nil
}

// redeemCode counts the attempt before comparing, so concurrent guesses cannot exceed the limit.
func (h *Handler) redeemCode(ctx context.Context, address, typedCode string) error {
	db := h.DB.WithContext(ctx)
	emailHash := h.Accounts.hashAddress(address)
	codeHash := h.Accounts.hashCode(address, strings.Join(strings.Fields(text.Normalize(typedCode)), ""))

	attempt := db.Model(&model.SignInCode{}).
		Where("email_hash = ? AND expires_at > now() AND attempt_count < ?", emailHash, maxAttemptsPerCode).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if err := checkCodeMatched(attempt); err != nil {
		return err
	}
	return checkCodeMatched(db.Delete(&model.SignInCode{}, "email_hash = ? AND code_hash = ?", emailHash, codeHash))
}

func checkCodeMatched(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeInvalidCode, "code is wrong, used or expired")
	}
	return result.Error
}
