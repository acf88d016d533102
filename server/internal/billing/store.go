// Package billing turns store subscriptions into entitlements. Only a store's answer changes an entitlement.
package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

// The product ids of the three terms, as the app and the App Store know them.
const (
	ProductMonthly      = "premium_monthly"
	ProductSixMonths    = "premium_6_months"
	ProductTwelveMonths = "premium_12_months"
)

// ProductIDs lists the products that grant premium.
var ProductIDs = []string{ProductMonthly, ProductSixMonths, ProductTwelveMonths}

// ErrInvalidReceipt means that a store definitely does not know a subscription. Any other error from a Store is an
// outage, which says nothing about the subscription.
var ErrInvalidReceipt = errors.New("receipt is invalid")

// NewOutageError describes a store's unexpected HTTP status in a form that the logger prints.
func NewOutageError(storeName string, statusCode int) error {
	return apperror.Unavailable(fmt.Sprintf("%s (HTTP %d)", storeName, statusCode), nil)
}

// Store is an app store's subscription API.
type Store interface {
	// ParseReceipt returns the id of the subscription that a device's receipt names.
	ParseReceipt(receipt string) (subscriptionID string, err error)
	// GetSubscription asks the store for the current status, since a receipt stays authentic after a refund.
	GetSubscription(ctx context.Context, subscriptionID string) (Subscription, error)
}

// Stores holds the configured stores.
type Stores map[api.Platform]Store

// Subscription is a store's current view of a purchase. It grants premium until ExpiresAt when IsActive is set.
type Subscription struct {
	ProductID string
	IsActive  bool
	ExpiresAt time.Time
	// ReplacedID names the subscription that this one superseded, if any.
	ReplacedID string
}
