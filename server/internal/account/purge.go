package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/upload"
)

// PurgeJob names the job that runs PurgeDeleted.
const PurgeJob = "account:purge"

// Deleting these rows updates the counts of other members' posts and profiles. One cascade would lock all of those in
// arbitrary order and deadlock with requests. So each statement handles one post or follow, takes its locks in the
// order that requests do, and is repeated until it finds nothing.
var purgeSteps = []string{
	`DELETE FROM posts WHERE id = (SELECT id FROM posts WHERE author_id = @user_id LIMIT 1)`,
	`DELETE FROM likes WHERE user_id = @user_id AND post_id = (
		SELECT id FROM posts WHERE id = (SELECT post_id FROM likes WHERE user_id = @user_id LIMIT 1) FOR UPDATE)`,
	`DELETE FROM comments WHERE author_id = @user_id AND post_id = (
		SELECT id FROM posts WHERE id = (SELECT post_id FROM comments WHERE author_id = @user_id LIMIT 1) FOR UPDATE)`,
	`DELETE FROM follows WHERE follower_id = @user_id AND followee_id = (
		SELECT followee_id FROM follows WHERE follower_id = @user_id LIMIT 1)`,
	`DELETE FROM follows WHERE followee_id = @user_id AND follower_id = (
		SELECT follower_id FROM follows WHERE followee_id = @user_id LIMIT 1)`,
}

// Two runs of the job take turns: otherwise one would find its row deleted by the other and end the step early. The
// cascade from a popular post may outlast a request's statement timeout.
const beginStepSQL = `SELECT pg_advisory_xact_lock(hashtext('account:purge')), set_config('statement_timeout', '10min', true)`

// PurgeDeleted erases the rows and files of deleted accounts, and the handle reservations that have ended.
func (h *Handler) PurgeDeleted(ctx context.Context) error {
	db := h.DB.WithContext(ctx)
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("status = 'deleted'").Order("deleted_at").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list deleted accounts: %w", err)
	}

	var failures []error // One account's failure must not hold up the others.
	for _, userID := range userIDs {
		failures = append(failures, purgeUser(db, userID))
	}
	failures = append(failures,
		h.Uploads.EraseDiscarded(ctx, h.DB),
		db.Exec("DELETE FROM handle_reservations WHERE expires_at <= now()").Error)
	return errors.Join(failures...)
}

func purgeUser(db *gorm.DB, userID uuid.UUID) error {
	for _, statement := range purgeSteps {
		if err := repeatUntilDone(db, statement, userID); err != nil {
			return err
		}
	}
	// An upload may have finished after DeleteMe.
	if err := upload.DiscardOwned(db, userID); err != nil {
		return err
	}
	// The cascade reaches calendar rows, which row security would hide from a DELETE of their own.
	return repeatUntilDone(db, "DELETE FROM users WHERE id = @user_id", userID)
}

func repeatUntilDone(db *gorm.DB, statement string, userID uuid.UUID) error {
	for hasDeleted := true; hasDeleted; {
		err := db.Transaction(func(tx *gorm.DB) error {
			if err := tx.Exec(beginStepSQL).Error; err != nil {
				return err
			}
			result := tx.Exec(statement, sql.Named("user_id", userID))
			hasDeleted = result.RowsAffected > 0
			return result.Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
