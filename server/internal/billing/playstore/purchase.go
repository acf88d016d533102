package playstore

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"koyoi.app/server/internal/billing"
)

const (
	// Google Play sells one product, whose base plans are the three terms.
	productID              = "premium"
	acknowledgementPending = "ACKNOWLEDGEMENT_STATE_PENDING"
)

var productIDByBasePlan = map[string]string{
	"monthly":       billing.ProductMonthly,
	"six-months":    billing.ProductSixMonths,
	"twelve-months": billing.ProductTwelveMonths,
}

// A canceled subscription stays paid for until its expiry. Google Play extends the expiry over a grace period.
var activeStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}

// subscriptionPurchase is the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState    string     `json:"subscriptionState"`
	AcknowledgementState string     `json:"acknowledgementState"`
	LinkedPurchaseToken  string     `json:"linkedPurchaseToken"`
	LineItems            []lineItem `json:"lineItems"`
}

type lineItem struct {
	ProductID    string    `json:"productId"`
	ExpiryTime   time.Time `json:"expiryTime"`
	OfferDetails struct {
		BasePlanID string `json:"basePlanId"`
	} `json:"offerDetails"`
}

func (p subscriptionPurchase) toSubscription() (billing.Subscription, error) {
	items := slices.DeleteFunc(slices.Clone(p.LineItems), func(item lineItem) bool {
		return item.ProductID != productID || productIDByBasePlan[item.OfferDetails.BasePlanID] == ""
	})
	if len(items) == 0 {
		return billing.Subscription{}, fmt.Errorf("%w: no line item is a premium base plan", billing.ErrInvalidReceipt)
	}
	// A deferred plan change lists both plans.
	item := slices.MaxFunc(items, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })
	subscription := billing.Subscription{
		ProductID:  productIDByBasePlan[item.OfferDetails.BasePlanID],
		IsActive:   slices.Contains(activeStates, p.SubscriptionState),
		ExpiresAt:  item.ExpiryTime,
		ReplacedID: p.LinkedPurchaseToken,
	}
	// A pending payment has no expiry yet, and must stay among the purchases that are re-checked.
	if p.SubscriptionState == "SUBSCRIPTION_STATE_PENDING" {
		subscription.ExpiresAt = time.Now()
	}
	return subscription, nil
}

// apiError is the error object of a Google API.
type apiError struct {
	Code   int           `json:"code"`
	Errors []errorDetail `json:"errors"`
}

type errorDetail struct {
	Reason string `json:"reason"`
}

// isAboutToken reports whether the error refuses the purchase token. A 404 can also mean a wrong package name, which
// is the operator's fault and not the receipt's.
func (e apiError) isAboutToken() bool {
	if e.Code == http.StatusNotFound {
		return slices.Contains(e.Errors, errorDetail{Reason: "purchaseTokenNotFound"})
	}
	return e.Code == http.StatusBadRequest || e.Code == http.StatusGone
}
