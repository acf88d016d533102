// Package posting holds the rules that a member must pass to publish a post or a comment.
package posting

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

// LockAuthor serializes a member's publishing transactions. Call it first: only the statements after it see what the
// previous holder committed.
func LockAuthor(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error
}

// CheckDailyLimit returns a daily_limit_reached error when the member has created limit rows of table, deleted ones
// included, in the last 24 hours. It needs LockAuthor.
func CheckDailyLimit(tx *gorm.DB, table string, userID uuid.UUID, limit int) error {
	var secondsUntilExpiry []float64
	err := tx.Table(table).
		Select("extract(epoch FROM created_at + interval '24 hours' - now())").
		Where("author_id = ? AND created_at > now() - interval '24 hours'", userID).
		Order("created_at DESC").Offset(limit - 1).Limit(1).
		Scan(&secondsUntilExpiry).Error
	if err != nil || len(secondsUntilExpiry) == 0 {
		return err
	}
	return apperror.Limited(api.ErrorCodeDailyLimitReached, time.Duration(secondsUntilExpiry[0]*float64(time.Second)))
}

// CheckAnonymousAllowed returns an anonymous_posting_disabled error when a moderator has banned any of the member's
// anonymous posts or comments.
func CheckAnonymousAllowed(tx *gorm.DB, userID uuid.UUID) error {
	var isBanned bool
	if err := tx.Raw("SELECT EXISTS (SELECT FROM anonymous_bans WHERE user_id = ?)", userID).Scan(&isBanned).Error; err != nil {
		return err
	}
	if isBanned {
		return apperror.New(api.ErrorCodeAnonymousPostingDisabled, "a moderator has disabled the caller's anonymous posting")
	}
	return nil
}
