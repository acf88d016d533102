package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

const (
	email     = "hana@example.com"
	wrongCode = "wrong"
)

func TestFirstSignInHasNoProfile(t *testing.T) {
	server := apptest.New(t)

	session := apptest.Decode[api.Session](server.SendCode(email, server.RequestCode(email)))

	assert.NotEmpty(t, session.Token)
	assert.Nil(t, session.User)
}

func TestSpellingsOfOneAddressShareAnAccount(t *testing.T) {
	server := apptest.New(t)
	hana := server.SignUp("Hana@Example.com ", "hana_22")

	for _, spelling := range []string{email, "　ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ\r\n"} {
		session := apptest.Decode[api.Session](server.SendCode(spelling, server.RequestCode(spelling)))

		require.NotNil(t, session.User)
		assert.Equal(t, hana.ID, session.User.ID)
	}
}

func TestCodeIsAcceptedAsPeopleTypeIt(t *testing.T) {
	server := apptest.New(t)
	for _, retype := range []func(string) string{
		width.Widen.String,
		func(code string) string { return " " + code[:3] + " " + code[3:] + "\n" },
	} {
		server.SendCode(email, retype(server.RequestCode(email))).RequireSuccess()
	}
}

func TestOnlyABareAddressIsMailed(t *testing.T) {
	server := apptest.New(t)
	for _, address := range []string{
		"Hana <hana@example.com>", "<hana@example.com>", `"hana"@example.com`, "hana(x)@example.com", "hana@example.com.",
		"hana%example.com@example.org", "hana@example.com, aki@example.com", "hana@example.com\r\nBcc: aki@example.com",
		"hana@[192.0.2.1]", "hana@localhost", "hana", "", strings.Repeat("a", 250) + "@example.com",
	} {
		server.Guest.Post("/auth/start", api.SignInStart{Email: address}).RequireInvalid("email")

		assert.Empty(t, server.GetMailer().GetLatestCode(address))
	}
}

func TestStartAnswersAlikeForKnownUnknownAndBannedAddresses(t *testing.T) {
	server := apptest.New(t)
	server.SignUp("known@example.com", "known")
	server.Exec("UPDATE users SET status = 'banned' WHERE id = ?", server.SignUp("banned@example.com", "banned").ID)

	for _, address := range []string{"known@example.com", "unknown@example.com", "banned@example.com"} {
		response := server.Guest.Post("/auth/start", api.SignInStart{Email: address})

		assert.Equal(t, http.StatusNoContent, response.Status)
		assert.Empty(t, response.Body)
	}
}

func TestBanIsDisclosedOnlyAfterVerification(t *testing.T) {
	server := apptest.New(t)
	server.Exec("UPDATE users SET status = 'banned' WHERE id = ?", server.SignUp(email, "hana").ID)
	code := server.RequestCode(email)

	server.SendCode(email, wrongCode).RequireError(api.ErrorCodeInvalidCode)
	server.SendCode(email, code).RequireError(api.ErrorCodeAccountBanned)
}

func TestCodeWorksOnceAmongConcurrentRequests(t *testing.T) {
	server := apptest.New(t)
	code := server.RequestCode(email)

	responses := apptest.SendConcurrently(5, func(int) *apptest.Response { return server.SendCode(email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, apptest.CountStatuses(responses))
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	server := apptest.New(t)
	code := server.RequestCode(email)
	apptest.SendConcurrently(4, func(int) *apptest.Response { return server.SendCode(email, wrongCode) })

	server.SendCode(email, code).RequireSuccess()
}

func TestCodeIsRefusedOnTheSixthAttempt(t *testing.T) {
	server := apptest.New(t)
	code := server.RequestCode(email)
	apptest.SendConcurrently(5, func(int) *apptest.Response { return server.SendCode(email, wrongCode) })

	server.SendCode(email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	server := apptest.New(t)
	server.RequestCode(email)
	apptest.SendConcurrently(5, func(int) *apptest.Response { return server.SendCode(email, wrongCode) })

	server.SendCode(email, server.RequestCode(email)).RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := apptest.New(t)
	code := server.RequestCode(email)
	server.Exec("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes 1 second'")

	server.SendCode(email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	server := apptest.New(t)

	server.SendCode("aki@example.com", server.RequestCode(email)).RequireError(api.ErrorCodeInvalidCode)
}

func TestMailIsInTheRequestedLanguage(t *testing.T) {
	server := apptest.New(t)
	for locale, expectedSubject := range map[api.Locale]string{"en": "Your verification code", "ja": "確認コードのお知らせ"} {
		server.Guest.Post("/auth/start", api.SignInStart{Email: email, Locale: &locale}).RequireSuccess()

		assert.Equal(t, expectedSubject, server.GetMailer().GetLatestMessage(email).Subject)
		assert.Len(t, server.GetMailer().GetLatestCode(email), 6)
	}
}
