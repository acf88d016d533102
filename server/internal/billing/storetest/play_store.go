package storetest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing/playstore"
	"koyoi.app/server/internal/config"
)

// The states that only Google Play reports.
const (
	StateCanceled State = iota + StateBillingRetry + 1
	StatePending
)

var playStateByState = map[State]string{
	StateActive: "ACTIVE", StateExpired: "EXPIRED", StateRefunded: "EXPIRED", StateGracePeriod: "IN_GRACE_PERIOD",
	StateBillingRetry: "ON_HOLD", StateCanceled: "CANCELED", StatePending: "PENDING",
}

var basePlanByProductID = map[string]string{
	"premium_monthly": "monthly", "premium_6_months": "six-months", "premium_12_months": "twelve-months",
}

// PlayStore simulates the subscription routes of the Google Play Developer API.
type PlayStore struct {
	*Simulator
	Settings config.PlayStore
	// Client is the real client, configured for this simulator.
	Client *playstore.Client
	// RefusesAcknowledgements answers them with HTTP 503. Set it before the first request.
	RefusesAcknowledgements bool

	acknowledgementCounts map[string]int
}

// NewPlayStore starts a simulator and its OAuth token endpoint.
func NewPlayStore(t testing.TB) *PlayStore {
	t.Helper()
	const purchasesPath = "/androidpublisher/v3/applications/{package}/purchases"
	s := &PlayStore{acknowledgementCounts: map[string]int{}}
	router := http.NewServeMux()
	router.Handle("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", requireApplication(s.servePurchase))
	router.Handle("POST "+purchasesPath+"/subscriptions/premium/tokens/{call}", requireApplication(s.serveAcknowledgement))
	s.Simulator = startSimulator(t, router)
	s.Settings = config.PlayStore{
		PackageName:    applicationID,
		ServiceAccount: apptest.NewServiceAccountKey(t, "https://www.googleapis.com/auth/androidpublisher"),
	}

	var err error
	s.Client, err = playstore.NewClient(s.Settings, s.Server.URL)
	require.NoError(t, err)
	return s
}

// GetReceipt returns the purchase token, which is the subscription's id.
func (s *PlayStore) GetReceipt(id string) string {
	return id
}

// GetAcknowledgementCount returns how often a purchase has been acknowledged.
func (s *PlayStore) GetAcknowledgementCount(token string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.acknowledgementCounts[token]
}

func (s *PlayStore) servePurchase(writer http.ResponseWriter, request *http.Request) {
	token := request.PathValue("token")
	subscription, isKnown := s.subscriptionByID[token]
	if !isKnown {
		writeGoogleError(writer, http.StatusBadRequest, "invalid")
		return
	}
	item := object{"productId": "premium", "offerDetails": object{"basePlanId": basePlanByProductID[subscription.ProductID]}}
	if subscription.State != StatePending {
		item["expiryTime"] = subscription.ExpiresAt
	}
	acknowledgementState := "ACKNOWLEDGEMENT_STATE_PENDING"
	if s.acknowledgementCounts[token] > 0 {
		acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	writeJSON(writer, http.StatusOK, object{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + playStateByState[subscription.State],
		"acknowledgementState": acknowledgementState,
		"linkedPurchaseToken":  subscription.ReplacedID,
		"lineItems":            []object{item},
	})
}

func (s *PlayStore) serveAcknowledgement(writer http.ResponseWriter, request *http.Request) {
	if s.RefusesAcknowledgements {
		writeGoogleError(writer, http.StatusServiceUnavailable, "backendError")
		return
	}
	if token, isAcknowledgement := strings.CutSuffix(request.PathValue("call"), ":acknowledge"); isAcknowledgement {
		s.acknowledgementCounts[token]++
	}
	writer.WriteHeader(http.StatusNoContent)
}

func requireApplication(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case request.Header.Get("Authorization") != "Bearer "+apptest.ServiceAccountToken:
			writeGoogleError(writer, http.StatusUnauthorized, "authError")
		case request.PathValue("package") != applicationID:
			writeGoogleError(writer, http.StatusNotFound, "applicationNotFound")
		default:
			next(writer, request)
		}
	}
}

func writeGoogleError(writer http.ResponseWriter, status int, reason string) {
	writeJSON(writer, status, object{"error": object{"code": status, "errors": []object{{"reason": reason}}}})
}
