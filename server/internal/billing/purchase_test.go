package billing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/storetest"
)

func TestEachTermGrantsPremium(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		for _, productID := range billing.ProductIDs {
			subscription := buildSubscription(storetest.StateActive, 30)
			subscription.ProductID = productID

			response := f.submit(f.NewMember(productID), f.store.Sell(subscription))

			assert.Equal(t, toEntitlement(subscription), apptest.Decode[api.Entitlement](response))
		}
	})
}

func TestGracePeriodGrantsPremiumUntilItEnds(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscription := buildSubscription(storetest.StateGracePeriod, 6)

		f.buy(subscription)

		assert.Equal(t, toEntitlement(subscription), getEntitlement(f.buyer))
	})
}

func TestInactiveSubscriptionGrantsNothing(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		for name, subscription := range map[string]storetest.Subscription{
			"expired":              buildSubscription(storetest.StateExpired, -1),
			"refunded":             buildSubscription(storetest.StateRefunded, 20),
			"billing retry":        buildSubscription(storetest.StateBillingRetry, -1),
			"active past its term": buildSubscription(storetest.StateActive, -1),
		} {
			f.buy(subscription)

			assert.Equal(t, api.Entitlement{}, getEntitlement(f.buyer), name)
		}
	})
}

func TestUnknownSubscriptionIsAnInvalidReceipt(t *testing.T) {
	runForEachStore(t, func(_ *testing.T, f fixture) {
		f.submit(f.buyer, "unknown").RequireError(api.ErrorCodeInvalidReceipt)
	})
}

func TestAnotherProductIsAnInvalidReceipt(t *testing.T) {
	runForEachStore(t, func(_ *testing.T, f fixture) {
		subscription := buildSubscription(storetest.StateActive, 30)
		subscription.ProductID = "sticker_pack"

		f.submit(f.buyer, f.store.Sell(subscription)).RequireError(api.ErrorCodeInvalidReceipt)
	})
}

func TestStoreFailureGrantsNothing(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.store.Sell(buildSubscription(storetest.StateActive, 30))

		for _, status := range []int{http.StatusUnauthorized, http.StatusTooManyRequests, http.StatusInternalServerError} {
			f.store.FailWith(status)
			f.submit(f.buyer, subscriptionID).RequireError(api.ErrorCodeServiceUnavailable)
		}

		assert.False(t, getEntitlement(f.buyer).Premium)
	})
}

func TestUnreachableStoreIsUnavailableAndLogsNoReceipt(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.store.Sell(buildSubscription(storetest.StateActive, 30))
		f.store.Server.Close()

		f.submit(f.buyer, subscriptionID).RequireError(api.ErrorCodeServiceUnavailable)

		assert.NotContains(t, f.Logs.String(), subscriptionID)
	})
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	response := apptest.New(t).NewMember("buyer").Post("/purchases", apptest.Object{"platform": "ios", "receipt": "receipt"})

	response.RequireError(api.ErrorCodeServiceUnavailable)
}

func TestRestoreOnASecondDeviceSucceeds(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateActive, 30))

		response := f.submit(f.NewSession(f.buyer), subscriptionID)

		assert.True(t, apptest.Decode[api.Entitlement](response).Premium)
	})
}

func TestPurchaseOfAnotherAccountIsRefused(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateActive, 30))
		other := f.NewMember("other")

		f.submit(other, subscriptionID).RequireError(api.ErrorCodePurchaseAlreadyBound)

		assert.True(t, getEntitlement(f.buyer).Premium)
		assert.False(t, getEntitlement(other).Premium)
	})
}

func TestSimultaneousSubmissionsUnlockOneAccount(t *testing.T) {
	f := newAppStoreFixture(t)
	subscriptionID := f.store.Sell(buildSubscription(storetest.StateActive, 30))
	members := make([]*apptest.Member, 6)
	for index := range members {
		members[index] = f.NewMember(fmt.Sprint("member", index))
	}

	responses := apptest.SendConcurrently(len(members), func(index int) *apptest.Response { return f.submit(members[index], subscriptionID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, f.CountRows("entitlements WHERE premium"))
}

func TestPurchaseRestoresToANewAccountAfterDeletion(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateActive, 30))
		f.buyer.Delete("/me").RequireSuccess()
		newAccount := f.NewMember("new_account")

		f.submit(newAccount, subscriptionID).RequireSuccess()

		assert.True(t, getEntitlement(newAccount).Premium)
	})
}

func TestLapsedPurchaseMovesToTheAccountThatResubscribes(t *testing.T) {
	f := newAppStoreFixture(t)
	subscriptionID := f.buy(buildSubscription(storetest.StateExpired, -10))
	f.store.Update(subscriptionID, buildSubscription(storetest.StateActive, 30))
	other := f.NewMember("other")

	f.submit(other, subscriptionID).RequireSuccess()

	assert.True(t, getEntitlement(other).Premium)
	assert.False(t, getEntitlement(f.buyer).Premium)
}

func TestPlanChangeRetiresTheReplacedPurchase(t *testing.T) {
	f := newPlayStoreFixture(t)
	replacement := buildSubscription(storetest.StateActive, 30)
	replacement.ReplacedID = f.buy(buildSubscription(storetest.StateActive, 10))
	f.submit(f.NewMember("other"), f.store.Sell(replacement)).RequireSuccess()

	f.submit(f.buyer, replacement.ReplacedID).RequireSuccess()

	assert.False(t, getEntitlement(f.buyer).Premium)
}

func TestEntitlementFollowsThePurchaseThatLastsLongest(t *testing.T) {
	f := newAppStoreFixture(t)
	longest := buildSubscription(storetest.StateActive, 300)
	f.buy(longest)

	f.buy(buildSubscription(storetest.StateActive, 30))

	assert.Equal(t, toEntitlement(longest), getEntitlement(f.buyer))
}
