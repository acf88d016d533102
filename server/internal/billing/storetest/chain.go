package storetest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Certificate is a certificate with its private key.
type Certificate struct {
	*x509.Certificate
	key *ecdsa.PrivateKey
}

// Chain is a certificate chain shaped like the App Store's.
type Chain struct {
	Leaf, Intermediate, Root Certificate
}

// NewChain generates a chain that is valid from two years ago until one year from now.
func NewChain(t testing.TB) Chain {
	t.Helper()
	root := issueCertificate(t, nil, "Root", true)
	intermediate := issueCertificate(t, &root, "Intermediate", true, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	leaf := issueCertificate(t, &intermediate, "Leaf", false, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	return Chain{Leaf: leaf, Intermediate: intermediate, Root: root}
}

// WithDeveloperLeaf returns the chain with a leaf that lacks the App Store's extension.
func (c Chain) WithDeveloperLeaf(t testing.TB) Chain {
	t.Helper()
	c.Leaf = issueCertificate(t, &c.Intermediate, "Developer", false)
	return c
}

// Sign returns payload as a JWS that carries the chain.
func (c Chain) Sign(t testing.TB, payload jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	encode := base64.StdEncoding.EncodeToString
	token.Header["x5c"] = []string{encode(c.Leaf.Raw), encode(c.Intermediate.Raw), encode(c.Root.Raw)}
	jws, err := token.SignedString(c.Leaf.key)
	assert.NoError(t, err)
	return jws
}

// issueCertificate signs with parent, or with the new key when parent is nil.
func issueCertificate(t testing.TB, parent *Certificate, name string, isCA bool, extensionIDs ...asn1.ObjectIdentifier) Certificate {
	t.Helper()
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             time.Now().AddDate(-2, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	key := generateKey(t)
	if parent == nil {
		parent = &Certificate{Certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, parent.Certificate, &key.PublicKey, parent.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return Certificate{Certificate: certificate, key: key}
}

func generateKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}
