package appstore

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"koyoi.app/server/internal/billing"
)

const (
	tokenLifetime = 5 * time.Minute

	statusActive      = 1
	statusGracePeriod = 4

	errorInvalidTransactionID  = 4000006
	errorTransactionIDNotFound = 4040010
)

// statusResponse is the body of Get All Subscription Statuses. A failure carries only ErrorCode.
type statusResponse struct {
	ErrorCode int `json:"errorCode"`
	Data      []struct {
		LastTransactions []lastTransaction `json:"lastTransactions"`
	} `json:"data"`
}

type lastTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// GetSubscription returns the status of the subscription's latest transaction.
func (c *Client) GetSubscription(ctx context.Context, subscriptionID string) (billing.Subscription, error) {
	environment, originalTransactionID, _ := strings.Cut(subscriptionID, ":")
	statuses, err := c.fetchStatuses(ctx, environment, originalTransactionID)
	if err != nil {
		return billing.Subscription{}, err
	}
	for _, group := range statuses.Data {
		for _, last := range group.LastTransactions {
			if last.OriginalTransactionID == originalTransactionID {
				return c.toSubscription(last)
			}
		}
	}
	return billing.Subscription{}, fmt.Errorf("%w: transaction is not a subscription", billing.ErrInvalidReceipt)
}

func (c *Client) toSubscription(last lastTransaction) (billing.Subscription, error) {
	transaction, err := c.verifyTransaction(last.SignedTransactionInfo)
	if err != nil {
		return billing.Subscription{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	expiresDate := transaction.ExpiresDate
	if last.Status == statusGracePeriod {
		renewal, err := c.verifyPayload(last.SignedRenewalInfo)
		if err != nil {
			return billing.Subscription{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
		}
		expiresDate = renewal.GracePeriodExpiresDate
	}
	return billing.Subscription{
		ProductID: transaction.ProductID,
		IsActive:  (last.Status == statusActive || last.Status == statusGracePeriod) && transaction.RevocationDate == 0,
		ExpiresAt: time.UnixMilli(expiresDate),
	}, nil
}

func (c *Client) fetchStatuses(ctx context.Context, environment, transactionID string) (statusResponse, error) {
	token, err := c.signToken()
	if err != nil {
		return statusResponse{}, fmt.Errorf("sign App Store token: %w", err)
	}
	endpoint := c.baseURLs[environment] + "/inApps/v1/subscriptions/" + url.PathEscape(transactionID)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, http.NoBody)
	if err != nil {
		return statusResponse{}, err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return statusResponse{}, err
	}
	defer response.Body.Close()

	var body statusResponse
	err = json.NewDecoder(response.Body).Decode(&body)
	switch {
	case body.ErrorCode == errorInvalidTransactionID || body.ErrorCode == errorTransactionIDNotFound:
		return statusResponse{}, fmt.Errorf("%w: errorCode %d", billing.ErrInvalidReceipt, body.ErrorCode)
	case response.StatusCode != http.StatusOK:
		return statusResponse{}, billing.NewOutageError("App Store", response.StatusCode)
	default:
		return body, err
	}
}

func (c *Client) signToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.settings.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(tokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": c.settings.BundleID,
	})
	token.Header["kid"] = c.settings.KeyID
	return token.SignedString(c.privateKey)
}
