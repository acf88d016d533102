package billing

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/model"
)

const (
	recheckJobInterval = time.Minute
	retryDelay         = 15 * time.Minute
)

// Claiming postpones the purchase, so a check that fails is retried later and does not block the others.
const claimSQL = `
	UPDATE purchases SET next_check_at = @retry_at
	WHERE platform = @platform AND subscription_id = (
		SELECT subscription_id FROM purchases WHERE platform = @platform AND next_check_at <= now()
		ORDER BY next_check_at LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING subscription_id`

// GetRecheckJob returns the name of the job that re-checks a platform's purchases.
func GetRecheckJob(platform api.Platform) string {
	return "billing:recheck:" + string(platform)
}

// RegisterRecheckJobs schedules one job per store, so that an outage of one does not delay the other.
func RegisterRecheckJobs(queue *jobs.Queue, db *gorm.DB, stores Stores) {
	for platform, store := range stores {
		queue.Schedule(GetRecheckJob(platform), recheckJobInterval, func(ctx context.Context) error {
			return recheckPurchases(ctx, db.WithContext(ctx), platform, store)
		})
	}
}

// recheckPurchases asks the store about the purchases that are due, to learn of renewals, grace periods and refunds.
// An outage or a rate limit ends the run and leaves the entitlements as they are.
func recheckPurchases(ctx context.Context, db *gorm.DB, platform api.Platform, store Store) error {
	for {
		var subscriptionID string
		claim := db.Raw(claimSQL, map[string]any{"platform": platform, "retry_at": time.Now().Add(retryDelay)}).Scan(&subscriptionID)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		if err := recheckPurchase(ctx, db, platform, store, subscriptionID); err != nil {
			return err
		}
	}
}

func recheckPurchase(ctx context.Context, db *gorm.DB, platform api.Platform, store Store, subscriptionID string) error {
	status, err := fetchStatus(ctx, store, platform, subscriptionID)
	if errors.Is(err, ErrInvalidReceipt) {
		// A store reports a refund as a status. Not knowing a subscription may come from a wrong setting, so the paid term
		// stands, with one more check at its end.
		return db.Model(&model.Purchase{}).Where(keyCondition, platform, subscriptionID).
			Update("next_check_at", gorm.Expr("CASE WHEN expires_at > now() THEN expires_at END")).Error
	}
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error { return saveStatus(tx, status) })
}
