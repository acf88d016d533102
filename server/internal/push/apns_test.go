package push_test

import (
	"cmp"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/push"
)

var testMessage = push.Message{
	Token:      "0a1b2c",
	CollapseID: "collapse-id",
	Title:      "Koyoi",
	Body:       "いいねが届きました",
	Data:       push.Data{Type: api.NotificationTypeLike, TargetID: uuid.MustParse("11111111-1111-4111-8111-111111111111")},
}

// platform stands in for APNs or FCM. It records each request and gives the configured response.
type platform struct {
	status int
	header http.Header
	body   string

	requests []*http.Request
	payloads []string
}

func (p *platform) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	payload, _ := io.ReadAll(request.Body)
	p.requests, p.payloads = append(p.requests, request), append(p.payloads, string(payload))
	maps.Copy(writer.Header(), p.header)
	writer.WriteHeader(cmp.Or(p.status, http.StatusOK))
	_, _ = io.WriteString(writer, p.body)
}

// RoundTrip serves a request without a network, which synctest's clock needs.
func (p *platform) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	p.ServeHTTP(recorder, request)
	return recorder.Result(), nil
}

func (p *platform) getAuthorization(index int) string {
	return p.requests[index].Header.Get("Authorization")
}

func newAPNsConfig(t *testing.T) (config.Push, *ecdsa.PublicKey) {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return config.Push{APNsPrivateKey: apptest.EncodePrivateKey(t, key), APNsKeyID: "KEY", APNsTeamID: "TEAM", APNsTopic: "app.koyoi"}, &key.PublicKey
}

func startAPNs(t *testing.T, apple *platform) (*push.APNs, *ecdsa.PublicKey, *httptest.Server) {
	t.Helper()
	server := httptest.NewUnstartedServer(apple)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)
	cfg, publicKey := newAPNsConfig(t)
	sender, err := push.NewAPNs(server.Client(), server.URL, cfg)
	require.NoError(t, err)
	return sender, publicKey, server
}

func TestAPNsRequestFollowsTheProtocol(t *testing.T) {
	apple := &platform{}
	sender, _, _ := startAPNs(t, apple)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	request := apple.requests[0]
	assert.Equal(t, "POST /3/device/0a1b2c HTTP/2.0", request.Method+" "+request.URL.Path+" "+request.Proto)
	assert.Equal(t, "app.koyoi", request.Header.Get("apns-topic"))
	assert.Equal(t, "alert", request.Header.Get("apns-push-type"))
	assert.Equal(t, "collapse-id", request.Header.Get("apns-collapse-id"))
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "Koyoi", "body": "いいねが届きました"}, "sound": "default"},
		"body": {"type": "like", "target_id": "11111111-1111-4111-8111-111111111111"}
	}`, apple.payloads[0])
}

func TestAPNsProviderTokenIsSignedForTheTeam(t *testing.T) {
	apple := &platform{}
	sender, publicKey, _ := startAPNs(t, apple)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	token, err := jwt.Parse(strings.TrimPrefix(apple.getAuthorization(0), "bearer "),
		func(*jwt.Token) (any, error) { return publicKey, nil }, jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM"))
	require.NoError(t, err)
	assert.Equal(t, "KEY", token.Header["kid"])
	assert.Contains(t, token.Claims, "iat")
}

func TestAPNsProviderTokenIsRenewedAfter20To60Minutes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		apple := &platform{}
		cfg, _ := newAPNsConfig(t)
		sender, err := push.NewAPNs(&http.Client{Transport: apple}, "https://localhost", cfg)
		require.NoError(t, err)

		for _, delay := range []time.Duration{0, 20 * time.Minute, 39 * time.Minute} {
			time.Sleep(delay)
			require.NoError(t, sender.Send(t.Context(), testMessage))
		}

		assert.Equal(t, apple.getAuthorization(0), apple.getAuthorization(1))
		assert.NotEqual(t, apple.getAuthorization(0), apple.getAuthorization(2))
	})
}

func TestAPNsRenewsTheProviderTokenOnlyWhenItHasExpired(t *testing.T) {
	apples := map[*platform]bool{
		{status: http.StatusForbidden, body: `{"reason": "ExpiredProviderToken"}`}:              true,
		{status: http.StatusTooManyRequests, body: `{"reason": "TooManyProviderTokenUpdates"}`}: false,
	}
	for apple, expectsRenewal := range apples {
		sender, _, _ := startAPNs(t, apple)

		require.Error(t, sender.Send(t.Context(), testMessage))
		require.Error(t, sender.Send(t.Context(), testMessage))

		assert.Equal(t, expectsRenewal, apple.getAuthorization(0) != apple.getAuthorization(1), apple.body)
	}
}

func TestAPNsRefusalsAreClassified(t *testing.T) {
	const timestamp = 1767225600000
	refusals := []push.RefusalError{
		{StatusCode: 410, Reason: "Unregistered", UnregisteredAt: time.UnixMilli(timestamp)},
		{StatusCode: 410, Reason: "ExpiredToken", UnregisteredAt: time.UnixMilli(timestamp)},
		{StatusCode: 400, Reason: "BadDeviceToken"},
		{StatusCode: 400, Reason: "DeviceTokenNotForTopic"},
		{StatusCode: 413, Reason: "PayloadTooLarge"},
		{StatusCode: 403, Reason: "ExpiredProviderToken", RetryDelay: time.Minute},
		{StatusCode: 429, Reason: "TooManyRequests", RetryDelay: time.Minute},
		{StatusCode: 503, Reason: "ServiceUnavailable", RetryDelay: 15 * time.Minute},
	}
	for _, expected := range refusals {
		t.Run(expected.Reason, func(t *testing.T) {
			body := fmt.Sprintf(`{"reason": %q, "timestamp": %d}`, expected.Reason, timestamp)
			sender, _, _ := startAPNs(t, &platform{status: expected.StatusCode, body: body})

			assert.Equal(t, &expected, sender.Send(t.Context(), testMessage))
		})
	}
}

func TestAPNsTransportErrorOmitsTheDeviceToken(t *testing.T) {
	sender, _, server := startAPNs(t, &platform{})
	server.Close()

	err := sender.Send(t.Context(), testMessage)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), testMessage.Token)
}
