package auth

import (
	"context"
	"fmt"
)

// CleanupJob names the job that runs DeleteExpired.
const CleanupJob = "auth:cleanup"

var cleanupStatements = []string{
	"DELETE FROM sign_in_codes WHERE expires_at <= now()",
	"DELETE FROM sessions WHERE expires_at <= now()",
	`DELETE FROM users WHERE handle IS NULL AND created_at < now() - interval '1 day'
		AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)`,
}

// DeleteExpired removes expired codes and sessions, and accounts that were abandoned before onboarding.
func (h *Handler) DeleteExpired(ctx context.Context) error {
	for _, statement := range cleanupStatements {
		if err := h.DB.WithContext(ctx).Exec(statement).Error; err != nil {
			return fmt.Errorf("delete expired sign-in data: %w", err)
		}
	}
	return nil
}
