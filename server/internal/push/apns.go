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
)

// The two APNs environments. Development-signed builds use the sandbox.
const (
	APNsProductionURL = "https://api.push.apple.com"
	APNsSandboxURL    = "https://api.sandbox.push.apple.com"
)

const (
	// APNs refuses a provider token after an hour, and a renewal within 20 minutes.
	providerTokenLifetime = 40 * time.Minute
	apnsOutageRetryDelay  = 15 * time.Minute
)

// APNsOptions configures an APNs sender.
type APNsOptions struct {
	BaseURL string
	TeamID  string
	KeyID   string
	// PrivateKey is the PEM content of the .p8 signing key.
	PrivateKey string
	// Topic is the app's bundle id.
	Topic string
	// Client must support HTTP/2.
	Client *http.Client
}

// APNs sends to iOS devices.
type APNs struct {
	options    APNsOptions
	signingKey *ecdsa.PrivateKey

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNs returns a sender, or an error when the private key is invalid.
func NewAPNs(options APNsOptions) (*APNs, error) {
	signingKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(options.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APNs private key: %w", err)
	}
	return &APNs{options: options, signingKey: signingKey}, nil
}

// Send implements Sender.
func (a *APNs) Send(ctx context.Context, message Message) error {
	providerToken, err := a.getProviderToken()
	if err != nil {
		return err
	}
	header := http.Header{}
	header.Set("Authorization", "bearer "+providerToken)
	header.Set("Apns-Topic", a.options.Topic)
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

	address := a.options.BaseURL + "/3/device/" + url.PathEscape(message.Token)
	response, err := postJSON(ctx, a.options.Client, address, header, payload)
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
		Issuer:   a.options.TeamID,
		IssuedAt: jwt.NewNumericDate(now),
	})
	token.Header["kid"] = a.options.KeyID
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
