package appstore_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/billing/appstore"
	"koyoi.app/server/internal/billing/storetest"
	"koyoi.app/server/internal/config"
)

func signWithField(t *testing.T, store *storetest.AppStore, field string, value any) string {
	t.Helper()
	transaction := storetest.BuildTransaction("1000")
	transaction[field] = value
	return store.Chain.Sign(t, transaction)
}

func TestParseReceiptAcceptsBothOfApplesEnvironments(t *testing.T) {
	store := storetest.NewAppStore(t)

	for _, environment := range []string{"Production", "Sandbox"} {
		subscriptionID, err := store.Client.ParseReceipt(signWithField(t, store, "environment", environment))

		require.NoError(t, err)
		assert.Equal(t, environment+":1000", subscriptionID)
	}
}

func TestParseReceiptRefusesAnInvalidTransaction(t *testing.T) {
	store := storetest.NewAppStore(t)
	transaction := storetest.BuildTransaction("1000")
	original, other := strings.Split(store.GetReceipt("1000"), "."), strings.Split(store.GetReceipt("2000"), ".")
	foreignChain := storetest.NewChain(t)
	chainWithTrustedRootAppended := foreignChain
	chainWithTrustedRootAppended.Root = store.Chain.Root
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, transaction).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ receipt, expectedMessage string }{
		"wrong bundle":          {signWithField(t, store, "bundleId", "com.example.other"), "bundleId"},
		"Xcode environment":     {signWithField(t, store, "environment", "Xcode"), "environment"},
		"expired certificate":   {signWithField(t, store, "signedDate", time.Now().AddDate(2, 0, 0).UnixMilli()), "has expired"},
		"wrong root":            {foreignChain.Sign(t, transaction), "unknown authority"},
		"trusted root appended": {chainWithTrustedRootAppended.Sign(t, transaction), "unknown authority"},
		"developer certificate": {store.Chain.WithDeveloperLeaf(t).Sign(t, transaction), "extension"},
		"altered payload":       {original[0] + "." + other[1] + "." + original[2], "signature is invalid"},
		"no signature":          {unsigned, "signing method none"},
		"not a JWS":             {"receipt", "malformed"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := store.Client.ParseReceipt(testCase.receipt)

			require.ErrorIs(t, err, billing.ErrInvalidReceipt)
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestGetSubscriptionQueriesTheTransactionsEnvironment(t *testing.T) {
	store := storetest.NewAppStore(t)
	id := store.Sell(storetest.Subscription{ProductID: billing.ProductMonthly, ExpiresAt: time.Now().Add(time.Hour)})

	_, productionError := store.Client.GetSubscription(t.Context(), "Production:"+id)
	_, sandboxError := store.Client.GetSubscription(t.Context(), "Sandbox:"+id)

	require.NoError(t, productionError)
	require.ErrorIs(t, sandboxError, billing.ErrInvalidReceipt)
}

func TestStatusWithAnUntrustedSignatureIsAnOutage(t *testing.T) {
	store := storetest.NewAppStore(t)
	id := store.Sell(storetest.Subscription{ProductID: billing.ProductMonthly, ExpiresAt: time.Now().Add(time.Hour)})
	store.Chain = storetest.NewChain(t)

	_, err := store.Client.GetSubscription(t.Context(), "Production:"+id)

	require.ErrorContains(t, err, "signedTransactionInfo")
	assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestNewClientNamesTheMissingVariable(t *testing.T) {
	store := storetest.NewAppStore(t)

	for variable, unset := range map[string]func(*config.AppStore){
		"APP_STORE_ISSUER_ID":             func(settings *config.AppStore) { settings.IssuerID = "" },
		"APP_STORE_KEY_ID":                func(settings *config.AppStore) { settings.KeyID = "" },
		"APP_STORE_PRIVATE_KEY_FILE":      func(settings *config.AppStore) { settings.PrivateKey = "" },
		"APP_STORE_ROOT_CERTIFICATE_FILE": func(settings *config.AppStore) { settings.RootCertificate = "" },
	} {
		settings := store.Settings
		unset(&settings)

		_, err := appstore.NewClient(settings, nil)

		assert.ErrorContains(t, err, variable)
	}
}

// The header and the payload are fuzzed before base64 encoding, so that mutations reach the JSON and X.509 parsers.
func FuzzParseReceiptRefusesWhatTheRootDidNotSign(f *testing.F) {
	store := storetest.NewAppStore(f)
	parser := jwt.NewParser()
	segments := strings.Split(storetest.NewChain(f).Sign(f, storetest.BuildTransaction("1000")), ".")
	header, err := parser.DecodeSegment(segments[0])
	require.NoError(f, err)
	payload, err := parser.DecodeSegment(segments[1])
	require.NoError(f, err)
	f.Add(header, payload, segments[2])
	f.Add([]byte(`{"alg":"ES256","x5c":[1,null,{}]}`), []byte(`null`), "")

	f.Fuzz(func(t *testing.T, header, payload []byte, signature string) {
		encode := new(jwt.Token).EncodeSegment

		_, err := store.Client.ParseReceipt(encode(header) + "." + encode(payload) + "." + signature)

		require.ErrorIs(t, err, billing.ErrInvalidReceipt)
	})
}
