package passkey_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/passkey"
)

func TestRegisteredPasskeyIsListedAsSynced(t *testing.T) {
	passkeys := newFixture(t).listPasskeys()

	require.Len(t, passkeys, 1)
	assert.True(t, passkeys[0].IsSynced)
}

func TestPasswordManagerLearnsNoNameOrID(t *testing.T) {
	f := newFixture(t)

	options := string(f.begin(f.createTicket()).RequireSuccess().Body)

	assert.NotContains(t, options, `hana"`)
	assert.NotContains(t, options, encodeBase64URL([]byte(f.member.ID.String())))
}

func TestTicketWorksOnce(t *testing.T) {
	f := newFixture(t)
	ticket := f.createTicket()
	f.begin(ticket).RequireSuccess()

	f.begin(ticket).RequireError(api.ErrorCodeInvalidCode)
}

func TestSignInCodeIsNoTicket(t *testing.T) {
	f := newFixture(t)

	f.begin(f.prepareExchange().Code).RequireError(api.ErrorCodeInvalidCode)
}

func TestSignOutEndsARegistrationInProgress(t *testing.T) {
	f := newFixture(t)
	start := apptest.Decode[ceremonyStart](f.begin(f.createTicket()))

	f.member.Post("/auth/sign-out", nil).RequireSuccess()

	f.finish(start, newAuthenticator(t, f.server).createCredential(start.PublicKey)).RequireError(api.ErrorCodeInvalidCode)
}

func TestCredentialBelongsToOneAccount(t *testing.T) {
	f := newFixture(t)
	f.member = f.server.NewMember("aki")
	start := apptest.Decode[ceremonyStart](f.begin(f.createTicket()))

	f.finish(start, f.device.createCredential(start.PublicKey)).RequireInvalid("credential")
}

func TestRemovedPasskeyNoLongerSignsIn(t *testing.T) {
	f := newFixture(t)

	f.member.Delete("/auth/passkeys/" + f.listPasskeys()[0].ID.String()).RequireSuccess()

	f.sendAssertion().RequireInvalid("credential")
}

func TestAnotherMemberCannotRemoveAPasskey(t *testing.T) {
	f := newFixture(t)

	f.server.NewMember("aki").Delete("/auth/passkeys/" + f.listPasskeys()[0].ID.String()).RequireError(api.ErrorCodeNotFound)

	assert.Len(t, f.listPasskeys(), 1)
}

func TestCleanupDeletesOnlyExpiredTokens(t *testing.T) {
	f := newFixture(t)
	f.createTicket()
	f.server.Exec("UPDATE passkey_tokens SET expires_at = now()")
	ticket := f.createTicket()

	f.server.RunJob(passkey.CleanupJob)

	assert.Equal(t, 1, f.server.CountRows("passkey_tokens"))
	f.begin(ticket).RequireSuccess()
}
