package billing_test

import (
	"testing"
	"time"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/storetest"
	"koyoi.app/server/internal/config"
)

// fixture is a server whose real client for one store talks to a simulator.
type fixture struct {
	*apptest.Server
	store      *storetest.Simulator
	platform   api.Platform
	getReceipt func(subscriptionID string) string
	buyer      *apptest.Member
}

func runForEachStore(t *testing.T, test func(*testing.T, fixture)) {
	t.Helper()
	t.Run("App Store", func(t *testing.T) { test(t, newAppStoreFixture(t)) })
	t.Run("Google Play", func(t *testing.T) { test(t, newPlayStoreFixture(t)) })
}

func newAppStoreFixture(t *testing.T) fixture {
	t.Helper()
	store := storetest.NewAppStore(t)
	return startServer(t, store.Client, fixture{store: store.Simulator, platform: api.PlatformIos, getReceipt: store.GetReceipt})
}

func newPlayStoreFixture(t *testing.T) fixture {
	t.Helper()
	store := storetest.NewPlayStore(t)
	return startServer(t, store.Client, fixture{store: store.Simulator, platform: api.PlatformAndroid, getReceipt: store.GetReceipt})
}

func startServer(t *testing.T, client billing.Store, f fixture) fixture {
	t.Helper()
	f.Server = apptest.New(t, func(_ *config.Config, services *app.Services) {
		services.Stores = billing.Stores{f.platform: client}
	})
	f.buyer = f.NewMember("buyer")
	return f
}

// buildSubscription returns a monthly subscription that expires dayCount days from now.
func buildSubscription(state storetest.State, dayCount int) storetest.Subscription {
	expiresAt := time.Now().AddDate(0, 0, dayCount).Truncate(time.Second).UTC()
	return storetest.Subscription{ProductID: billing.ProductMonthly, State: state, ExpiresAt: expiresAt}
}

func (f fixture) submit(member *apptest.Member, subscriptionID string) *apptest.Response {
	return member.Post("/purchases", api.PurchaseSubmission{Platform: f.platform, Receipt: f.getReceipt(subscriptionID)})
}

// buy sells subscription, submits it as the buyer and returns its id.
func (f fixture) buy(subscription storetest.Subscription) string {
	subscriptionID := f.store.Sell(subscription)
	f.submit(f.buyer, subscriptionID).RequireSuccess()
	return subscriptionID
}

// advanceSchedule brings every scheduled check forward by duration.
func (f fixture) advanceSchedule(duration time.Duration) {
	f.Exec("UPDATE purchases SET next_check_at = next_check_at - make_interval(secs => ?)", duration.Seconds())
}

func (f fixture) recheckAfter(duration time.Duration) {
	f.advanceSchedule(duration)
	f.RunJob(billing.GetRecheckJob(f.platform))
}

func getEntitlement(member *apptest.Member) api.Entitlement {
	return apptest.Decode[api.Entitlement](member.Get("/me/entitlement"))
}

func toEntitlement(subscription storetest.Subscription) api.Entitlement {
	return api.Entitlement{Premium: true, ProductID: &subscription.ProductID, ExpiresAt: &subscription.ExpiresAt}
}
