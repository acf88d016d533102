// Package account deletes accounts and exports their data.
package account

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/upload"
)

// Clearing email_hash lets the address start a new account at once. The status hides the user's content and, through a
// trigger, revokes their sessions.
var deletionStatements = []string{
	`DELETE FROM sign_in_codes WHERE email_hash = (SELECT email_hash FROM users WHERE id = @user_id)`,
	`UPDATE users SET status = 'deleted', deleted_at = now(), email_hash = NULL WHERE id = @user_id`,
	`INSERT INTO handle_reservations (handle, expires_at)
		SELECT lower(handle), now() + interval '30 days' FROM users WHERE id = @user_id AND handle IS NOT NULL
		ON CONFLICT (handle) DO UPDATE SET expires_at = excluded.expires_at`,
}

// Handler implements the operations tagged "account".
type Handler struct {
	DB           *gorm.DB
	Uploads      *upload.Store
	Jobs         *jobs.Queue
	Limiter      *ratelimit.Limiter
	Disconnector session.Disconnector
}

// DeleteMe hides the caller's account at once and leaves the erasure to PurgeDeleted.
func (h *Handler) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	userID := session.GetUserID(ctx)
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, statement := range deletionStatements {
			if err := tx.Exec(statement, sql.Named("user_id", userID)).Error; err != nil {
				return err
			}
		}
		return upload.DiscardOwned(tx, userID)
	})
	if err != nil {
		return nil, fmt.Errorf("delete account: %w", err)
	}
	h.Disconnector.DisconnectUser(userID)
	h.Jobs.Enqueue(PurgeJob)
	return api.DeleteMe204Response{}, nil
}
