// Package relationship implements follows and mutes.
package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

const lockPairSQL = `SELECT pg_advisory_xact_lock(hashtextextended(least(@a, @b) || ':' || greatest(@a, @b), 0))`

// Notifier delivers committed notifications.
type Notifier interface {
	Deliver(notifications []model.CreatedNotification)
}

// Handler implements the follow and mute operations.
type Handler struct {
	DB       *gorm.DB
	Notifier Notifier
}

// changeRelationship runs change in a transaction that holds a lock on the pair of users, so that a follow cannot
// outlive a concurrent mute. The target must be another active member.
func (h *Handler) changeRelationship(ctx context.Context, callerID, targetID uuid.UUID, change func(tx *gorm.DB) error) error {
	if targetID == callerID {
		return apperror.Invalid("id", "must not be the caller's own id")
	}
	return h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(lockPairSQL, map[string]any{"a": callerID.String(), "b": targetID.String()}).Error; err != nil {
			return fmt.Errorf("lock user pair: %w", err)
		}
		var targetCount int64
		err := tx.Model(&model.User{}).Where("id = ? AND status = 'active' AND handle IS NOT NULL", targetID).Count(&targetCount).Error
		if err != nil {
			return fmt.Errorf("find target user: %w", err)
		}
		if targetCount == 0 {
			return apperror.NotFound("user")
		}
		return change(tx)
	})
}
