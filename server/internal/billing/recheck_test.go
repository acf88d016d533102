package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/storetest"
)

const checkInterval = 6 * time.Hour

func TestRecheckExtendsPremium(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateActive, 1))

		for _, extended := range []storetest.Subscription{
			buildSubscription(storetest.StateGracePeriod, 7),
			buildSubscription(storetest.StateActive, 31),
		} {
			f.store.Update(subscriptionID, extended)
			f.recheckAfter(checkInterval)

			assert.Equal(t, toEntitlement(extended), getEntitlement(f.buyer))
		}
	})
}

func TestRecheckEndsPremiumAfterARefund(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateActive, 30))
		f.store.Update(subscriptionID, buildSubscription(storetest.StateRefunded, 30))

		f.recheckAfter(checkInterval)

		assert.False(t, getEntitlement(f.buyer).Premium)
	})
}

func TestRecheckRestoresPremiumWhenAPaymentRecovers(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscriptionID := f.buy(buildSubscription(storetest.StateBillingRetry, -20))
		f.store.Update(subscriptionID, buildSubscription(storetest.StateActive, 30))

		f.recheckAfter(checkInterval)

		assert.True(t, getEntitlement(f.buyer).Premium)
	})
}

func TestRecheckGrantsPremiumWhenAPendingPaymentCompletes(t *testing.T) {
	f := newPlayStoreFixture(t)
	subscriptionID := f.buy(buildSubscription(storetest.StatePending, 0))
	f.store.Update(subscriptionID, buildSubscription(storetest.StateActive, 30))

	f.recheckAfter(checkInterval)

	assert.True(t, getEntitlement(f.buyer).Premium)
}

func TestRecheckRunsAtTheExpiry(t *testing.T) {
	f := newAppStoreFixture(t)
	expiring := storetest.Subscription{ProductID: billing.ProductMonthly, ExpiresAt: time.Now().Add(time.Hour)}
	renewed := buildSubscription(storetest.StateActive, 30)
	f.store.Update(f.buy(expiring), renewed)

	f.recheckAfter(time.Hour)

	assert.Equal(t, toEntitlement(renewed), getEntitlement(f.buyer))
}

func TestRecheckSkipsAPurchaseThatIsNotDue(t *testing.T) {
	f := newAppStoreFixture(t)
	f.buy(buildSubscription(storetest.StateActive, 30))

	f.recheckAfter(time.Hour)

	assert.Equal(t, 1, f.store.GetRequestCount())
}

func TestRecheckSkipsAPurchaseThatExpiredLongAgo(t *testing.T) {
	f := newAppStoreFixture(t)
	f.buy(buildSubscription(storetest.StateExpired, -61))

	f.recheckAfter(checkInterval)

	assert.Equal(t, 1, f.store.GetRequestCount())
}

func TestSubscriptionThatTheStoreNoLongerKnowsKeepsItsPaidTerm(t *testing.T) {
	f := newPlayStoreFixture(t)
	subscription := buildSubscription(storetest.StateActive, 30)
	f.buy(subscription)
	f.Exec("UPDATE purchases SET subscription_id = 'unknown'")

	f.recheckAfter(checkInterval)

	assert.Equal(t, toEntitlement(subscription), getEntitlement(f.buyer))
}

func failRecheck(t *testing.T, f fixture, status int) {
	t.Helper()
	f.store.FailWith(status)
	f.advanceSchedule(checkInterval)
	require.Error(t, f.App.Jobs.Run(t.Context(), billing.GetRecheckJob(f.platform)))
	f.store.FailWith(0)
}

func TestOutageDoesNotRemovePremium(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f fixture) {
		subscription := buildSubscription(storetest.StateActive, 30)
		f.buy(subscription)

		for _, status := range []int{http.StatusUnauthorized, http.StatusNotFound, http.StatusTooManyRequests, http.StatusBadGateway} {
			failRecheck(t, f, status)
		}

		assert.Equal(t, toEntitlement(subscription), getEntitlement(f.buyer))
	})
}

func TestFailedRecheckIsRetried(t *testing.T) {
	f := newAppStoreFixture(t)
	subscriptionID := f.buy(buildSubscription(storetest.StateActive, 30))
	f.store.Update(subscriptionID, buildSubscription(storetest.StateRefunded, 30))
	failRecheck(t, f, http.StatusServiceUnavailable)

	f.recheckAfter(15 * time.Minute)

	assert.False(t, getEntitlement(f.buyer).Premium)
}

func TestRateLimitEndsTheRun(t *testing.T) {
	const purchaseCount = 3
	f := newAppStoreFixture(t)
	for range purchaseCount {
		f.buy(buildSubscription(storetest.StateActive, 30))
	}

	failRecheck(t, f, http.StatusTooManyRequests)

	assert.Equal(t, purchaseCount+1, f.store.GetRequestCount())
}

func TestLapseLocksPremiumBackgroundsForNewPostsOnly(t *testing.T) {
	f := newAppStoreFixture(t)
	premiumBackground := apptest.Object{"background_id": "starlight"}
	subscriptionID := f.buy(buildSubscription(storetest.StateActive, 1))
	oldPost := f.buyer.CreatePost("Written while premium", premiumBackground)
	f.store.Update(subscriptionID, buildSubscription(storetest.StateExpired, -1))

	f.recheckAfter(checkInterval)

	assert.Equal(t, "starlight", f.buyer.GetPost(oldPost.ID).BackgroundID)
	f.buyer.Post("/posts", apptest.BuildPost("Too late", premiumBackground)).RequireError(api.ErrorCodePremiumRequired)
}
