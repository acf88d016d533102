package push_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/push"
)

const messagingScope = "https://www.googleapis.com/auth/firebase.messaging"

func startFCM(t *testing.T, google *platform) *push.FCM {
	t.Helper()
	server := httptest.NewServer(google)
	t.Cleanup(server.Close)
	sender, err := push.NewFCM(server.URL, config.Push{FCMServiceAccountKey: apptest.NewServiceAccountKey(t, messagingScope)})
	require.NoError(t, err)
	return sender
}

func TestFCMRequestFollowsTheProtocol(t *testing.T) {
	google := &platform{}

	require.NoError(t, startFCM(t, google).Send(t.Context(), testMessage))

	assert.Equal(t, "POST /v1/projects/koyoi/messages:send", google.requests[0].Method+" "+google.requests[0].URL.Path)
	assert.Equal(t, "Bearer "+apptest.ServiceAccountToken, google.getAuthorization(0))
	assert.JSONEq(t, `{"message": {
		"token": "0a1b2c",
		"notification": {"title": "Koyoi", "body": "いいねが届きました"},
		"data": {"type": "like", "target_id": "11111111-1111-4111-8111-111111111111"},
		"android": {"notification": {"channel_id": "activity", "tag": "collapse-id"}}
	}}`, google.payloads[0])
}

func buildFCMError(errorCode string) string {
	return fmt.Sprintf(`{"error": {"details": [
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q},
		{"@type": "type.googleapis.com/google.rpc.BadRequest"}
	]}}`, errorCode)
}

func TestFCMRefusalsAreClassified(t *testing.T) {
	refusals := []push.RefusalError{
		{StatusCode: 400, Reason: "INVALID_ARGUMENT"},
		{StatusCode: 403, Reason: "SENDER_ID_MISMATCH"},
		{StatusCode: 404}, // An unknown project says nothing about the token.
		{StatusCode: 429, Reason: "QUOTA_EXCEEDED", RetryDelay: time.Minute},
		{StatusCode: 500, Reason: "INTERNAL", RetryDelay: time.Minute},
		{StatusCode: 503, Reason: "UNAVAILABLE", RetryDelay: time.Minute},
	}
	for _, expected := range refusals {
		t.Run(strconv.Itoa(expected.StatusCode), func(t *testing.T) {
			sender := startFCM(t, &platform{status: expected.StatusCode, body: buildFCMError(expected.Reason)})

			assert.Equal(t, &expected, sender.Send(t.Context(), testMessage))
		})
	}
}

func TestFCMReportsAnUnregisteredToken(t *testing.T) {
	sender := startFCM(t, &platform{status: http.StatusNotFound, body: buildFCMError("UNREGISTERED")})

	var refusal *push.RefusalError
	require.ErrorAs(t, sender.Send(t.Context(), testMessage), &refusal)

	assert.NotZero(t, refusal.UnregisteredAt)
}

func TestFCMHonorsRetryAfterFromAGatewayWithoutJSON(t *testing.T) {
	sender := startFCM(t, &platform{status: http.StatusServiceUnavailable, header: http.Header{"Retry-After": {"300"}}, body: "<html>"})

	err := sender.Send(t.Context(), testMessage)

	assert.Equal(t, &push.RefusalError{StatusCode: http.StatusServiceUnavailable, RetryDelay: 5 * time.Minute}, err)
}
