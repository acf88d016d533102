package storetest

import (
	"crypto/ecdsa"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing/appstore"
	"koyoi.app/server/internal/config"
)

const applicationID = "app.koyoi"

var appStoreStatusByState = map[State]int{
	StateActive: 1, StateExpired: 2, StateBillingRetry: 3, StateGracePeriod: 4, StateRefunded: 5,
}

// AppStore simulates the production environment of the App Store Server API. Its sandbox knows no transaction.
type AppStore struct {
	*Simulator
	Chain    Chain
	Settings config.AppStore
	// Client is the real client, configured for this simulator.
	Client *appstore.Client

	apiKey *ecdsa.PrivateKey
	t      testing.TB
}

// NewAppStore starts a simulator with a new certificate chain.
func NewAppStore(t testing.TB) *AppStore {
	t.Helper()
	s := &AppStore{Chain: NewChain(t), apiKey: generateKey(t), t: t}
	router := http.NewServeMux()
	router.HandleFunc("GET /{environment}/inApps/v1/subscriptions/{id}", s.serveStatuses)
	s.Simulator = startSimulator(t, router)
	s.Settings = config.AppStore{
		BundleID:        applicationID,
		IssuerID:        "issuer-id",
		KeyID:           "key-id",
		PrivateKey:      apptest.EncodePrivateKey(t, s.apiKey),
		RootCertificate: string(s.Chain.Root.Raw),
	}

	var err error
	s.Client, err = appstore.NewClient(s.Settings, map[string]string{
		"Production": s.Server.URL + "/production",
		"Sandbox":    s.Server.URL + "/sandbox",
	})
	require.NoError(t, err)
	return s
}

// BuildTransaction returns the payload of a valid transaction.
func BuildTransaction(id string) jwt.MapClaims {
	return jwt.MapClaims{
		"originalTransactionId": id,
		"bundleId":              applicationID,
		"environment":           "Production",
		"productId":             "premium_monthly",
		"signedDate":            time.Now().UnixMilli(),
		"expiresDate":           time.Now().AddDate(0, 1, 0).UnixMilli(),
	}
}

// GetReceipt returns the transaction that the device received when it bought the subscription.
func (s *AppStore) GetReceipt(id string) string {
	return s.Chain.Sign(s.t, BuildTransaction(id))
}

func (s *AppStore) serveStatuses(writer http.ResponseWriter, request *http.Request) {
	if !s.isAuthorized(request) {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	id := request.PathValue("id")
	subscription, isKnown := s.subscriptionByID[id]
	if !isKnown || request.PathValue("environment") != "production" {
		writeJSON(writer, http.StatusNotFound, object{"errorCode": 4040010, "errorMessage": "Transaction id not found."})
		return
	}

	transaction, renewal := BuildTransaction(id), jwt.MapClaims{"signedDate": time.Now().UnixMilli()}
	transaction["productId"], transaction["expiresDate"] = subscription.ProductID, subscription.ExpiresAt.UnixMilli()
	if subscription.State == StateGracePeriod {
		transaction["expiresDate"] = time.Now().AddDate(0, 0, -1).UnixMilli()
		renewal["gracePeriodExpiresDate"] = subscription.ExpiresAt.UnixMilli()
	}
	if subscription.State == StateRefunded {
		transaction["revocationDate"] = time.Now().UnixMilli()
	}
	writeJSON(writer, http.StatusOK, object{"data": []object{{"lastTransactions": []object{{
		"originalTransactionId": id,
		"status":                appStoreStatusByState[subscription.State],
		"signedTransactionInfo": s.Chain.Sign(s.t, transaction),
		"signedRenewalInfo":     s.Chain.Sign(s.t, renewal),
	}}}}})
}

func (s *AppStore) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return &s.apiKey.PublicKey, nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer(s.Settings.IssuerID), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == s.Settings.KeyID && claims["bid"] == applicationID
}
