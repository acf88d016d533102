package push

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/serviceaccount"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID names the notification channel that the app creates.
	androidChannelID = "activity"
)

// FCM sends to Android devices.
type FCM struct {
	client  *http.Client
	sendURL string
}

// NewFCM returns a sender for the Firebase project of the configured service account.
func NewFCM(baseURL string, cfg config.Push) (*FCM, error) {
	client, err := serviceaccount.NewClient([]byte(cfg.FCMServiceAccountKey), fcmScope)
	if err != nil {
		return nil, fmt.Errorf("parse FCM_SERVICE_ACCOUNT_FILE: %w", err)
	}
	return &FCM{client: client.Client, sendURL: baseURL + "/v1/projects/" + client.ProjectID + "/messages:send"}, nil
}

// Send implements Sender.
func (f *FCM) Send(ctx context.Context, message Message) error {
	payload := map[string]any{
		"message": map[string]any{
			"token":        message.Token,
			"notification": map[string]string{"title": message.Title, "body": message.Body},
			"data":         message.Data,
			"android": map[string]any{
				"notification": map[string]string{"channel_id": androidChannelID, "tag": message.CollapseID},
			},
		},
	}
	response, err := postJSON(ctx, f.client, f.sendURL, http.Header{}, payload)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusOK {
		return nil
	}
	return readFCMRefusal(response)
}

func readFCMRefusal(response *http.Response) *RefusalError {
	var body struct {
		Error struct {
			Details []struct {
				Type      string `json:"@type"`
				ErrorCode string `json:"errorCode"`
			} `json:"details"`
		} `json:"error"`
	}
	// The status decides alone when a gateway answers without JSON.
	_ = json.NewDecoder(response.Body).Decode(&body)

	refusal := &RefusalError{StatusCode: response.StatusCode}
	for _, detail := range body.Error.Details {
		if detail.Type == "type.googleapis.com/google.firebase.fcm.v1.FcmError" {
			refusal.Reason = detail.ErrorCode
		}
	}
	switch {
	case refusal.Reason == "UNREGISTERED":
		refusal.UnregisteredAt = time.Now()
	case response.StatusCode == http.StatusTooManyRequests, response.StatusCode >= http.StatusInternalServerError:
		retryAfterSeconds, _ := strconv.Atoi(response.Header.Get("Retry-After"))
		refusal.RetryDelay = max(baseRetryDelay, time.Duration(retryAfterSeconds)*time.Second)
	}
	return refusal
}
