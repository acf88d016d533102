package playstore_test

import (
	"net/url"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/playstore"
	"koyoi.app/server/internal/billing/storetest"
)

func sellMonthly(store *storetest.PlayStore, state storetest.State) string {
	return store.Sell(storetest.Subscription{ProductID: billing.ProductMonthly, State: state, ExpiresAt: time.Now().Add(time.Hour)})
}

func TestNewPurchaseIsAcknowledgedOnce(t *testing.T) {
	store := storetest.NewPlayStore(t)
	token := sellMonthly(store, storetest.StateActive)

	for range 2 {
		_, err := store.Client.GetSubscription(t.Context(), token)
		require.NoError(t, err)
	}

	assert.Equal(t, 1, store.GetAcknowledgementCount(token))
}

func TestPendingPurchaseIsNeitherActiveNorAcknowledged(t *testing.T) {
	store := storetest.NewPlayStore(t)
	token := sellMonthly(store, storetest.StatePending)

	subscription, err := store.Client.GetSubscription(t.Context(), token)

	require.NoError(t, err)
	assert.False(t, subscription.IsActive)
	assert.Zero(t, store.GetAcknowledgementCount(token))
}

func TestCanceledSubscriptionStaysActiveUntilItExpires(t *testing.T) {
	store := storetest.NewPlayStore(t)

	subscription, err := store.Client.GetSubscription(t.Context(), sellMonthly(store, storetest.StateCanceled))

	require.NoError(t, err)
	assert.True(t, subscription.IsActive)
}

func TestFailedAcknowledgementIsAnOutage(t *testing.T) {
	store := storetest.NewPlayStore(t)
	store.RefusesAcknowledgements = true

	_, err := store.Client.GetSubscription(t.Context(), sellMonthly(store, storetest.StateActive))

	require.ErrorContains(t, err, "HTTP 503")
	assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestWrongPackageNameIsAnOutage(t *testing.T) {
	store := storetest.NewPlayStore(t)
	settings := store.Settings
	settings.PackageName = "com.example.other"
	client, err := playstore.NewClient(settings, store.Server.URL)
	require.NoError(t, err)

	_, err = client.GetSubscription(t.Context(), sellMonthly(store, storetest.StateActive))

	require.ErrorContains(t, err, "HTTP 404")
	assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
}

func FuzzParseReceiptAcceptsOnlyOnePathSegment(f *testing.F) {
	store := storetest.NewPlayStore(f)
	for _, receipt := range []string{"abc.AO-J1Ox_9", "..", "a/b", "a?b", "a#b", "a%2Fb", "a\n", strings.Repeat("a", 3000)} {
		f.Add(receipt)
	}

	f.Fuzz(func(t *testing.T, receipt string) {
		token, err := store.Client.ParseReceipt(receipt)
		if err != nil {
			require.ErrorIs(t, err, billing.ErrInvalidReceipt)
			return
		}
		assert.Equal(t, "/tokens/"+token, path.Join("/tokens", url.PathEscape(token)))
	})
}
