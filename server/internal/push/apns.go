package push

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"koyoi.app/server/internal/config"
)

const (
	// APNs refuses a provider token after an hour, and a renewal within 20 minutes.
	providerTokenLifetime = 40 * time.Minute
	apnsOutageRetryDelay  = 15 * time.Minute
)

// APNs sends to iOS devices.
type APNs struct {
	client     *http.Client
	baseURL    string
	config     config.Push
	signingKey *ecdsa.PrivateKey

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNs returns a sender. The client must support HTTP/2.
func NewAPNs(client *http.Client, baseURL string, cfg config.Push) (*APNs, error) {
	signingKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(cfg.APNsPrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	return &APNs{client: client, baseURL: baseURL, config: cfg, signingKey: signingKey}, nil
}

// Send implements Sender.
func (a *APNs) Send(ctx context.Context, message Message) error {
	providerToken, err := a.getProviderToken()
	if err != nil {
		return err
	}
	header := http.Header{}
	header.Set("Authorization", "bearer "+providerToken)
	header.Set("Apns-Topic", a.config.APNsTopic)
	header.Set("Apns-Push-Type", "alert")
	header.Set("Apns-Collapse-Id", message.CollapseID)
	payload := map[string]any{
		"aps": map[string]any{
			"alert": map[string]string{"title": message.Title, "body": message.Body},
			"sound": "default",
		},
		// expo-notifications reads custom data from this key only.
		"body": message.Data,
	}

	address := a.baseURL + "/3/device/" + url.PathEscape(message.Token)
	response, err := postJSON(ctx, a.client, address, header, payload)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusOK {
		return nil
	}

	refusal := readAPNsRefusal(response)
	if refusal.Reason == "ExpiredProviderToken" {
		a.discardProviderToken(providerToken)
	}
	return refusal
}

func readAPNsRefusal(response *http.Response) *RefusalError {
	var body struct {
		Reason    string `json:"reason"`
		Timestamp int64  `json:"timestamp"`
	}
	// The status decides alone when a gateway answers without JSON.
	_ = json.NewDecoder(response.Body).Decode(&body)

	refusal := &RefusalError{StatusCode: response.StatusCode, Reason: body.Reason}
	switch {
	case response.StatusCode == http.StatusGone:
		refusal.UnregisteredAt = time.UnixMilli(body.Timestamp)
	case response.StatusCode == http.StatusTooManyRequests, body.Reason == "ExpiredProviderToken":
		refusal.RetryDelay = baseRetryDelay
	case response.StatusCode >= http.StatusInternalServerError:
		refusal.RetryDelay = apnsOutageRetryDelay
	}
	return refusal
}

func (a *APNs) getProviderToken() (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.providerToken != "" && time.Since(a.issuedAt) < providerTokenLifetime {
		return a.providerToken, nil
	}

	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{
		Issuer:   a.config.APNsTeamID,
		IssuedAt: jwt.NewNumericDate(now),
	})
	token.Header["kid"] = a.config.APNsKeyID
	signedToken, err := token.SignedString(a.signingKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	a.providerToken, a.issuedAt = signedToken, now
	return signedToken, nil
}

// discardProviderToken leaves a newer token alone, so that concurrent refusals cause one renewal.
func (a *APNs) discardProviderToken(expiredToken string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.providerToken == expiredToken {
		a.providerToken = ""
	}
}
