package billing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
)

// Each submission costs a request from the store's quota, which all members share.
var submissionRule = ratelimit.Rule{Name: "purchase", Limit: 60, Window: time.Hour, FailsOpen: true}

// Handler implements the billing operations.
type Handler struct {
	DB      *gorm.DB
	Limiter *ratelimit.Limiter
	Stores  Stores
}

// GetEntitlement returns the caller's premium status.
func (h *Handler) GetEntitlement(ctx context.Context, _ api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	entitlement, err := h.readEntitlement(ctx, session.GetUserID(ctx))
	return api.GetEntitlement200JSONResponse(entitlement), err
}

// SubmitPurchase binds a receipt's subscription to the caller. An authentic receipt that grants nothing succeeds too,
// so that the device can finish its transaction.
func (h *Handler) SubmitPurchase(ctx context.Context, request api.SubmitPurchaseRequestObject) (api.SubmitPurchaseResponseObject, error) {
	userID := session.GetUserID(ctx)
	platform := request.Body.Platform
	storeName := "store for platform " + string(platform)
	store, isConfigured := h.Stores[platform]
	if !isConfigured {
		return nil, apperror.Unavailable(storeName, nil)
	}
	if err := h.Limiter.Check(ctx, submissionRule, userID.String()); err != nil {
		return nil, err
	}

	status, err := verifyReceipt(ctx, store, platform, request.Body.Receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return nil, apperror.New(api.ErrorCodeInvalidReceipt, "receipt does not name a subscription of this app")
	}
	if err != nil {
		return nil, apperror.Unavailable(storeName, err)
	}

	err = h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := bindPurchase(tx, status, userID); err != nil {
			return err
		}
		return saveStatus(tx, status)
	})
	if err != nil {
		return nil, err
	}
	entitlement, err := h.readEntitlement(ctx, userID)
	return api.SubmitPurchase200JSONResponse(entitlement), err
}

func (h *Handler) readEntitlement(ctx context.Context, userID uuid.UUID) (api.Entitlement, error) {
	var row model.Entitlement
	err := h.DB.WithContext(ctx).Where("user_id = ? AND premium AND expires_at > now()", userID).Find(&row).Error
	if err != nil {
		return api.Entitlement{}, fmt.Errorf("read entitlement: %w", err)
	}
	return api.Entitlement{Premium: row.Premium, ProductID: row.ProductID, ExpiresAt: row.ExpiresAt}, nil
}

func verifyReceipt(ctx context.Context, store Store, platform api.Platform, receipt string) (purchaseStatus, error) {
	subscriptionID, err := store.ParseReceipt(receipt)
	if err != nil {
		return purchaseStatus{}, err
	}
	return fetchStatus(ctx, store, platform, subscriptionID)
}

func fetchStatus(ctx context.Context, store Store, platform api.Platform, subscriptionID string) (purchaseStatus, error) {
	checkedAt := time.Now()
	subscription, err := store.GetSubscription(ctx, subscriptionID)
	if err != nil {
		return purchaseStatus{}, err
	}
	if !slices.Contains(ProductIDs, subscription.ProductID) {
		return purchaseStatus{}, fmt.Errorf("%w: unknown product id", ErrInvalidReceipt)
	}
	return purchaseStatus{Subscription: subscription, platform: platform, subscriptionID: subscriptionID, checkedAt: checkedAt}, nil
}
