package passkey_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"slices"
	"testing"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/protocol/webauthncbor"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

const syncedPasskeyFlags = protocol.FlagUserPresent | protocol.FlagUserVerified | protocol.FlagBackupEligible | protocol.FlagBackupState

var encodeBase64URL = base64.RawURLEncoding.EncodeToString

// publicKeyOptions holds the parts of a ceremony's options that the tests read.
type publicKeyOptions struct {
	Challenge string
	User      struct{ ID, Name, DisplayName string }
}

// authenticator holds one ES256 passkey and answers ceremonies as a browser would.
type authenticator struct {
	origin       string
	flags        protocol.AuthenticatorFlags
	signCount    uint32
	key          *ecdsa.PrivateKey
	credentialID []byte
	userHandle   string
	t            *testing.T
}

func newAuthenticator(t *testing.T, server *apptest.Server) *authenticator {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return &authenticator{
		origin: server.Config.PublicURL.String(), flags: syncedPasskeyFlags, key: key, credentialID: []byte(rand.Text()), t: t,
	}
}

func (a *authenticator) createCredential(options publicKeyOptions) apptest.Object {
	a.userHandle = options.User.ID
	point, err := a.key.PublicKey.Bytes()
	require.NoError(a.t, err)
	// COSE key type EC2, algorithm ES256, curve P-256, then the two coordinates.
	publicKey, err := webauthncbor.Marshal(map[int]any{1: 2, 3: -7, -1: 1, -2: point[1:33], -3: point[33:]})
	require.NoError(a.t, err)

	emptyAAGUID, idLength := make([]byte, 16), binary.BigEndian.AppendUint16(nil, uint16(len(a.credentialID)))
	data := slices.Concat(a.buildData(a.flags|protocol.FlagAttestedCredentialData), emptyAAGUID, idLength, a.credentialID, publicKey)
	attestation, err := webauthncbor.Marshal(apptest.Object{"fmt": "none", "attStmt": apptest.Object{}, "authData": data})
	require.NoError(a.t, err)
	return a.wrapResponse(apptest.Object{
		"clientDataJSON":    encodeBase64URL(a.buildClientData("webauthn.create", options)),
		"attestationObject": encodeBase64URL(attestation),
	})
}

func (a *authenticator) getCredential(options publicKeyOptions) apptest.Object {
	data, clientData := a.buildData(a.flags), a.buildClientData("webauthn.get", options)
	clientDataHash := sha256.Sum256(clientData)
	digest := sha256.Sum256(slices.Concat(data, clientDataHash[:]))
	signature, err := ecdsa.SignASN1(rand.Reader, a.key, digest[:])
	require.NoError(a.t, err)
	return a.wrapResponse(apptest.Object{
		"clientDataJSON":    encodeBase64URL(clientData),
		"authenticatorData": encodeBase64URL(data),
		"signature":         encodeBase64URL(signature),
		"userHandle":        a.userHandle,
	})
}

func (a *authenticator) buildData(flags protocol.AuthenticatorFlags) []byte {
	relyingPartyHash := sha256.Sum256([]byte("localhost"))
	return binary.BigEndian.AppendUint32(append(relyingPartyHash[:], byte(flags)), a.signCount)
}

func (a *authenticator) buildClientData(ceremonyType string, options publicKeyOptions) []byte {
	data, err := json.Marshal(apptest.Object{"type": ceremonyType, "challenge": options.Challenge, "origin": a.origin})
	require.NoError(a.t, err)
	return data
}

func (a *authenticator) wrapResponse(response apptest.Object) apptest.Object {
	id := encodeBase64URL(a.credentialID)
	return apptest.Object{"id": id, "rawId": id, "type": "public-key", "response": response}
}
