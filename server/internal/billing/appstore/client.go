// Package appstore verifies StoreKit 2 transactions and reads their status from the App Store Server API.
package appstore

import (
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/config"
)

const requestTimeout = 10 * time.Second

// BaseURLs maps the environments that Apple signs to their API. App Review buys in the sandbox against the production
// server, so both are accepted.
var BaseURLs = map[string]string{
	"Production": "https://api.storekit.apple.com",
	"Sandbox":    "https://api.storekit-sandbox.apple.com",
}

// Client implements billing.Store. Its subscription ids have the form "<environment>:<originalTransactionId>".
type Client struct {
	settings   config.AppStore
	baseURLs   map[string]string
	privateKey *ecdsa.PrivateKey
	roots      *x509.CertPool
	httpClient *http.Client
}

// NewClient returns a Client that queries baseURLs, which is keyed by environment.
func NewClient(settings config.AppStore, baseURLs map[string]string) (*Client, error) {
	if settings.IssuerID == "" || settings.KeyID == "" {
		return nil, errors.New("APP_STORE_ISSUER_ID and APP_STORE_KEY_ID must be set together with the other APP_STORE_ variables")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_PRIVATE_KEY_FILE must name a .p8 key: %w", err)
	}
	root, err := x509.ParseCertificate([]byte(settings.RootCertificate))
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE must name a DER certificate: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Client{
		settings:   settings,
		baseURLs:   baseURLs,
		privateKey: privateKey,
		roots:      roots,
		httpClient: &http.Client{Timeout: requestTimeout},
	}, nil
}

// ParseReceipt verifies a signed transaction without a network request.
func (c *Client) ParseReceipt(receipt string) (string, error) {
	transaction, err := c.verifyTransaction(receipt)
	if err != nil {
		return "", fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return transaction.Environment + ":" + transaction.OriginalTransactionID, nil
}

func (c *Client) verifyTransaction(jws string) (signedPayload, error) {
	transaction, err := c.verifyPayload(jws)
	switch {
	case err != nil:
		return signedPayload{}, err
	case transaction.BundleID != c.settings.BundleID:
		return signedPayload{}, errors.New("bundleId belongs to another app")
	case c.baseURLs[transaction.Environment] == "":
		return signedPayload{}, errors.New("environment is neither Production nor Sandbox")
	default:
		return transaction, nil
	}
}
