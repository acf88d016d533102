// Package serviceaccount authenticates requests to Google APIs with a service account's key.
package serviceaccount

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const requestTimeout = 10 * time.Second

// Client adds a cached OAuth access token to each request.
type Client struct {
	*http.Client
	ProjectID string
}

// NewClient builds a client for scope from the JSON key file that the Google Cloud console issues.
func NewClient(keyJSON []byte, scope string) (*Client, error) {
	var key struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(keyJSON, &key); err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("service account key must contain client_email, private_key and token_uri")
	}

	config := jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{scope},
	}
	// Token requests ignore the API request's context, so they need a timeout of their own.
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	client := config.Client(ctx)
	client.Timeout = requestTimeout
	return &Client{Client: client, ProjectID: key.ProjectID}, nil
}
