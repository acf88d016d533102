package passkey_test

import (
	"testing"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestSyncedPasskeySignsItsOwnerIn(t *testing.T) {
	f := newFixture(t)

	session := apptest.Decode[api.Session](f.exchange(f.prepareExchange()))

	assert.Equal(t, f.member.ID, apptest.Decode[api.Me](f.server.NewClient(session.Token).Get("/me")).ID)
}

func TestSignInRecordsTheLastUse(t *testing.T) {
	f := newFixture(t)
	assert.Nil(t, f.listPasskeys()[0].LastUsedAt)

	f.sendAssertion().RequireSuccess()

	assert.NotNil(t, f.listPasskeys()[0].LastUsedAt)
}

func TestCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	request := f.prepareExchange()
	f.exchange(request).RequireSuccess()

	f.exchange(request).RequireError(api.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterAMinute(t *testing.T) {
	f := newFixture(t)
	request := f.prepareExchange()
	f.server.Exec("UPDATE passkey_tokens SET expires_at = expires_at - interval '61 seconds'")

	f.exchange(request).RequireError(api.ErrorCodeInvalidCode)
}

func TestCodeNeedsItsVerifier(t *testing.T) {
	f := newFixture(t)
	request := f.prepareExchange()
	request.CodeVerifier = codeChallenge

	f.exchange(request).RequireError(api.ErrorCodeInvalidCode)
}

func TestCodeNeedsItsRedirectURI(t *testing.T) {
	f := newFixture(t)
	request := f.prepareExchange()
	request.RedirectURI = "other://passkey"

	f.exchange(request).RequireError(api.ErrorCodeInvalidCode)
}

func TestAssertionAnswersOnlyItsOwnCeremony(t *testing.T) {
	f := newFixture(t)
	first, second := apptest.Decode[ceremonyStart](f.begin("")), apptest.Decode[ceremonyStart](f.begin(""))

	f.finish(second, f.device.getCredential(first.PublicKey)).RequireInvalid("credential")
}

func TestAssertionFromAnotherOriginIsRefused(t *testing.T) {
	f := newFixture(t)
	f.device.origin = "https://example.com"

	f.sendAssertion().RequireInvalid("credential")
}

func TestAssertionByAnotherKeyIsRefused(t *testing.T) {
	f := newFixture(t)
	f.device.key = newAuthenticator(t, f.server).key

	f.sendAssertion().RequireInvalid("credential")
}

func TestAssertionWithoutUserVerificationIsRefused(t *testing.T) {
	f := newFixture(t)
	f.device.flags &^= protocol.FlagUserVerified

	f.sendAssertion().RequireInvalid("credential")
}

func TestRepeatedSignatureCounterIsRefused(t *testing.T) {
	f := newFixture(t)
	f.device.signCount = 7
	f.sendAssertion().RequireSuccess()

	f.sendAssertion().RequireInvalid("credential")
}

func TestMalformedCredentialIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, credential := range []any{nil, "text", apptest.Object{"id": "\x00"}} {
		for _, ticket := range []string{"", f.createTicket()} {
			f.finish(apptest.Decode[ceremonyStart](f.begin(ticket)), credential).RequireInvalid("credential")
		}
	}
}

func TestBannedMemberLearnsTheReason(t *testing.T) {
	f := newFixture(t)
	f.server.Exec("UPDATE users SET status = 'banned'")

	f.exchange(f.prepareExchange()).RequireError(api.ErrorCodeAccountBanned)
}

func TestPasskeyOfADeletedAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	f.member.Delete("/me").RequireSuccess()

	f.sendAssertion().RequireInvalid("credential")
}
