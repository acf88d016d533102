package fake_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/storetest"
	"koyoi.app/server/internal/config"
)

type storePurchase struct {
	Receipt   string `json:"receipt"`
	ProductID string `json:"product_id"`
}

func startServerWithFakeStore(t *testing.T) *apptest.Server {
	t.Helper()
	base := apptest.New(t)
	store, err := fake.NewStore(t.Context(), base.DB)
	require.NoError(t, err)
	server := base.NewInstance(func(_ *config.Config, services *app.Services) {
		services.Stores = billing.Stores{api.PlatformIos: store}
	})
	store.RegisterRoutes(server.App.Echo)
	return server
}

func buyMonthly(server *apptest.Server, storeAccount string) storePurchase {
	order := apptest.Object{"store_account": storeAccount, "product_id": billing.ProductMonthly}
	return apptest.Decode[storePurchase](server.Guest.Post("/dev/store/purchases", order))
}

func submitReceipt(server *apptest.Server, platform api.Platform, receipt string) *apptest.Response {
	return server.NewMember("buyer_"+string(platform)).Post("/purchases", api.PurchaseSubmission{Platform: platform, Receipt: receipt})
}

func TestStoreAcceptsItsOwnReceipt(t *testing.T) {
	server := startServerWithFakeStore(t)

	response := submitReceipt(server, api.PlatformIos, buyMonthly(server, "account").Receipt)

	assert.True(t, apptest.Decode[api.Entitlement](response).Premium)
}

func TestStoreRefusesAReceiptThatItDidNotIssue(t *testing.T) {
	server := startServerWithFakeStore(t)

	submitReceipt(server, api.PlatformIos, "fake-receipt-UNKNOWN").RequireError(api.ErrorCodeInvalidReceipt)
}

func TestStoreListsOneStoreAccountsPurchases(t *testing.T) {
	server := startServerWithFakeStore(t)
	purchase := buyMonthly(server, "account")
	buyMonthly(server, "other")

	page := apptest.Decode[struct{ Items []storePurchase }](server.Guest.Get("/dev/store/purchases?store_account=account"))

	assert.Equal(t, []storePurchase{purchase}, page.Items)
}

func TestProductionServicesRefuseAFakeReceipt(t *testing.T) {
	server := startServerWithFakeStore(t)
	receipt := buyMonthly(server, "account").Receipt
	production := server.NewInstance(func(cfg *config.Config, services *app.Services) {
		cfg.Store.AppStore = storetest.NewAppStore(t).Settings
		var err error
		*services, err = app.NewServices(*cfg)
		require.NoError(t, err)
		// Only Google Play can judge a token, so its client needs the simulator's address.
		services.Stores[api.PlatformAndroid] = storetest.NewPlayStore(t).Client
	})

	for _, platform := range []api.Platform{api.PlatformIos, api.PlatformAndroid} {
		submitReceipt(production, platform, receipt).RequireError(api.ErrorCodeInvalidReceipt)
	}
}
