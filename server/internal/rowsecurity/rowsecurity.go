// Package rowsecurity opens the transactions in which calendar rows are accessible.
package rowsecurity

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RunAsOwner runs query in a transaction that can access only the calendar rows of ownerID. It switches to the role
// calendar_user because a superuser bypasses row security. The role and the owner reset when the transaction ends.
func RunAsOwner(ctx context.Context, db *gorm.DB, ownerID uuid.UUID, query func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`SELECT set_config('role', 'calendar_user', true), set_config('app.user_id', ?, true)`, ownerID.String()).Error
		if err != nil {
			return fmt.Errorf("switch to role calendar_user: %w", err)
		}
		return query(tx)
	})
}
