package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

// FCMURL is the address of the FCM HTTP v1 API.
const FCMURL = "https://fcm.googleapis.com"

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID names the notification channel that the app creates.
	androidChannelID = "activity"
)

// FCMOptions configures an FCM sender.
type FCMOptions struct {
	BaseURL string
	// ServiceAccount is the JSON content of the Firebase service account's key file.
	ServiceAccount string
	Client         *http.Client
}

// FCM sends to Android devices.
type FCM struct {
	client  *http.Client
	sendURL string
}

// NewFCM returns a sender, or an error when the service account is invalid.
func NewFCM(options FCMOptions) (*FCM, error) {
	var account struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal([]byte(options.ServiceAccount), &account); err != nil {
		return nil, fmt.Errorf("parse FCM service account: %w", err)
	}
	if account.ProjectID == "" || account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("FCM service account needs project_id, client_email, private_key and token_uri")
	}

	credentials := jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{fcmScope},
	}
	return &FCM{
		client:  credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, options.Client)),
		sendURL: options.BaseURL + "/v1/projects/" + account.ProjectID + "/messages:send",
	}, nil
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
