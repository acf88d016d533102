// Package playstore reads and acknowledges subscriptions through the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/serviceaccount"
)

// BaseURL is the address of the production API.
const BaseURL = "https://androidpublisher.googleapis.com"

const (
	scope = "https://www.googleapis.com/auth/androidpublisher"
	// The token is a primary key, and a B-tree entry holds about 2,700 bytes.
	maxTokenLength = 2048
)

// A token becomes a path segment, so it may neither contain a separator nor be "..".
var tokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// Client implements billing.Store. Its subscription ids are purchase tokens.
type Client struct {
	purchasesURL string
	httpClient   *http.Client
}

// NewClient returns a Client that queries the API at baseURL.
func NewClient(settings config.PlayStore, baseURL string) (*Client, error) {
	account, err := serviceaccount.NewClient([]byte(settings.ServiceAccount), scope)
	if err != nil {
		return nil, fmt.Errorf("PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	return &Client{
		purchasesURL: baseURL + "/androidpublisher/v3/applications/" + settings.PackageName + "/purchases",
		httpClient:   account.Client,
	}, nil
}

// ParseReceipt checks the form of a purchase token. Only Google Play can tell whether it is authentic.
func (c *Client) ParseReceipt(receipt string) (string, error) {
	if len(receipt) > maxTokenLength || !tokenPattern.MatchString(receipt) {
		return "", fmt.Errorf("%w: not a purchase token", billing.ErrInvalidReceipt)
	}
	return receipt, nil
}

// GetSubscription returns the subscription's status. It also acknowledges a new purchase, which Google Play would
// otherwise refund after three days.
func (c *Client) GetSubscription(ctx context.Context, token string) (billing.Subscription, error) {
	purchase, err := c.fetchPurchase(ctx, token)
	if err != nil {
		return billing.Subscription{}, err
	}
	subscription, err := purchase.toSubscription()
	if err != nil {
		return billing.Subscription{}, err
	}
	if subscription.IsActive && purchase.AcknowledgementState == acknowledgementPending {
		if err := c.acknowledgePurchase(ctx, token); err != nil {
			return billing.Subscription{}, err
		}
	}
	return subscription, nil
}

func (c *Client) fetchPurchase(ctx context.Context, token string) (subscriptionPurchase, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.purchasesURL+"/subscriptionsv2/tokens/"+token, http.NoBody)
	if err != nil {
		return subscriptionPurchase{}, err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return subscriptionPurchase{}, err
	}
	defer response.Body.Close()

	var body struct {
		subscriptionPurchase
		Error apiError `json:"error"`
	}
	err = json.NewDecoder(response.Body).Decode(&body)
	switch {
	case body.Error.isAboutToken():
		return subscriptionPurchase{}, fmt.Errorf("%w: HTTP %d", billing.ErrInvalidReceipt, response.StatusCode)
	case response.StatusCode != http.StatusOK:
		return subscriptionPurchase{}, billing.NewOutageError("Google Play", response.StatusCode)
	default:
		return body.subscriptionPurchase, err
	}
}

func (c *Client) acknowledgePurchase(ctx context.Context, token string) error {
	endpoint := c.purchasesURL + "/subscriptions/" + productID + "/tokens/" + token + ":acknowledge"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader("{}"))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return billing.NewOutageError("Google Play", response.StatusCode)
	}
	return nil
}
