package apptest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// ServiceAccountToken is the access token that the token endpoint of NewServiceAccountKey issues.
const ServiceAccountToken = "service-account-token"

// NewServiceAccountKey returns the JSON key of a Google service account in the project "koyoi". Its token endpoint is a
// local server that accepts only an assertion for scope, signed with that key.
func NewServiceAccountKey(t testing.TB, scope string) string {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)

	tokenEndpoint := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.PostFormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &key.PublicKey, nil })
		if err != nil || claims["scope"] != scope {
			http.Error(writer, `{"error": "invalid_grant"}`, http.StatusBadRequest)
			return
		}
		_ = json.NewEncoder(writer).Encode(Object{"access_token": ServiceAccountToken, "token_type": "Bearer", "expires_in": 3600})
	}))
	t.Cleanup(tokenEndpoint.Close)

	keyJSON, err := json.Marshal(Object{
		"project_id":   "koyoi",
		"client_email": "server@example.com",
		"private_key":  EncodePrivateKey(t, key),
		"token_uri":    tokenEndpoint.URL,
	})
	require.NoError(t, err)
	return string(keyJSON)
}

// EncodePrivateKey returns key as PKCS #8 in PEM, the form in which Apple and Google issue keys.
func EncodePrivateKey(t testing.TB, key any) string {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}
