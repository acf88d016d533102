package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

const (
	// A refund is noticed within checkInterval.
	checkInterval = 6 * time.Hour
	// Both stores stop retrying a failed renewal within recoveryPeriod.
	recoveryPeriod = 60 * 24 * time.Hour
)

const keyCondition = "platform = ? AND subscription_id = ?"

// A purchase moves to another account only when it unlocks nothing for the current one.
const bindSQL = `
	INSERT INTO purchases (platform, subscription_id, user_id, product_id, is_active, expires_at, checked_at)
	VALUES (?, ?, ?, '', false, 'epoch', 'epoch')
	ON CONFLICT (platform, subscription_id) DO UPDATE SET user_id = excluded.user_id
	WHERE purchases.user_id = excluded.user_id
		OR NOT (purchases.is_active AND purchases.expires_at > now())
		OR (SELECT status FROM users WHERE id = purchases.user_id) = 'deleted'`

// purchaseStatus is a store's response for one subscription. checkedAt is when the request was sent.
type purchaseStatus struct {
	Subscription
	platform       api.Platform
	subscriptionID string
	checkedAt      time.Time
}

func bindPurchase(tx *gorm.DB, status purchaseStatus, userID uuid.UUID) error {
	result := tx.Exec(bindSQL, status.platform, status.subscriptionID, userID)
	if result.Error != nil {
		return fmt.Errorf("bind purchase: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodePurchaseAlreadyBound, "subscription already unlocks another account")
	}
	return nil
}

// saveStatus stores status unless a later check has been stored, and retires the subscription that it replaces.
// A trigger updates the entitlements.
func saveStatus(tx *gorm.DB, status purchaseStatus) error {
	err := tx.Model(&model.Purchase{}).
		Where(keyCondition, status.platform, status.subscriptionID).
		Where("checked_at <= ? AND NOT is_replaced", status.checkedAt).
		Updates(map[string]any{
			"product_id":    status.ProductID,
			"is_active":     status.IsActive,
			"expires_at":    status.ExpiresAt,
			"checked_at":    status.checkedAt,
			"next_check_at": scheduleNextCheck(status),
		}).Error
	if err != nil {
		return fmt.Errorf("save purchase status: %w", err)
	}
	if !status.IsActive || status.ReplacedID == "" {
		return nil
	}
	return tx.Model(&model.Purchase{}).
		Where(keyCondition, status.platform, status.ReplacedID).
		Updates(map[string]any{"is_replaced": true, "is_active": false, "next_check_at": nil}).Error
}

// scheduleNextCheck returns nil for a subscription that can no longer renew or recover.
func scheduleNextCheck(status purchaseStatus) *time.Time {
	regularCheckAt := status.checkedAt.Add(checkInterval)
	switch {
	case status.checkedAt.Sub(status.ExpiresAt) > recoveryPeriod:
		return nil
	case !status.IsActive || status.ExpiresAt.After(regularCheckAt):
		return &regularCheckAt
	case status.ExpiresAt.After(status.checkedAt):
		return &status.ExpiresAt
	default: // The store is still processing the renewal.
		return new(status.checkedAt.Add(retryDelay))
	}
}
