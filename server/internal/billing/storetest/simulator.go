// Package storetest simulates the stores' server APIs on local ports, following their public documentation.
package storetest

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"
)

// State is the stage of a subscription's life.
type State int

// The states that both stores report.
const (
	StateActive State = iota
	StateExpired
	StateRefunded
	StateGracePeriod
	StateBillingRetry
)

// Subscription is what a simulator knows about one purchase. In a grace period, ExpiresAt is the end of that period.
type Subscription struct {
	ProductID string
	State     State
	ExpiresAt time.Time
	// ReplacedID is the id of the subscription that a plan change on Google Play superseded.
	ReplacedID string
}

// Simulator holds the subscriptions and the failure mode that both stores have in common.
type Simulator struct {
	Server *httptest.Server

	mutex            sync.Mutex
	subscriptionByID map[string]Subscription
	failureStatus    int
	requestCount     int
}

// startSimulator runs handler under the simulator's mutex, unless a failure is set.
func startSimulator(t testing.TB, handler http.Handler) *Simulator {
	t.Helper()
	s := &Simulator{subscriptionByID: map[string]Subscription{}}
	s.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.requestCount++
		if s.failureStatus != 0 {
			writer.WriteHeader(s.failureStatus)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(s.Server.Close)
	return s
}

// Sell records a new subscription and returns its id.
func (s *Simulator) Sell(subscription Subscription) string {
	id := rand.Text()
	s.Update(id, subscription)
	return id
}

// Update replaces a subscription.
func (s *Simulator) Update(id string, subscription Subscription) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.subscriptionByID[id] = subscription
}

// FailWith answers every request with an HTTP status. Zero ends the failure.
func (s *Simulator) FailWith(status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failureStatus = status
}

// GetRequestCount returns the number of requests so far.
func (s *Simulator) GetRequestCount() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCount
}

type object = map[string]any

func writeJSON(writer http.ResponseWriter, status int, body object) {
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // A failed write shows as an error in the client under test.
}
