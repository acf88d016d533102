package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const chainLength = 3

// Apple's root also certifies developers. These extensions mark the certificates that sign for the App Store.
var (
	leafExtension         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtension = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the fields of a signed transaction and of signed renewal information. Dates are epoch
// milliseconds.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate             int64  `json:"signedDate"`
	Environment            string `json:"environment"`
	BundleID               string `json:"bundleId"`
	ProductID              string `json:"productId"`
	OriginalTransactionID  string `json:"originalTransactionId"`
	ExpiresDate            int64  `json:"expiresDate"`
	RevocationDate         int64  `json:"revocationDate"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

// verifyPayload returns the payload of a JWS whose certificates chained to the configured root when it was signed.
func (c *Client) verifyPayload(jws string) (signedPayload, error) {
	var payload signedPayload
	_, err := jwt.ParseWithClaims(jws, &payload, func(token *jwt.Token) (any, error) {
		leaf, err := c.verifyChain(token.Header["x5c"], time.UnixMilli(payload.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return signedPayload{}, err
	}
	return payload, nil
}

// verifyChain returns the leaf of an x5c header. The root in the header is ignored.
func (c *Client) verifyChain(header any, signedAt time.Time) (*x509.Certificate, error) {
	chain, _ := header.([]any)
	if len(chain) != chainLength {
		return nil, fmt.Errorf("x5c must hold %d certificates", chainLength)
	}
	leaf, err := parseCertificate(chain[0], leafExtension)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(chain[1], intermediateExtension)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots:         c.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return leaf, err
}

func parseCertificate(value any, requiredExtension asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, isString := value.(string)
	if !isString {
		return nil, errors.New("x5c entry is not a string")
	}
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	isRequired := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredExtension) }
	if !slices.ContainsFunc(certificate.Extensions, isRequired) {
		return nil, fmt.Errorf("extension %s is missing", requiredExtension)
	}
	return certificate, nil
}
