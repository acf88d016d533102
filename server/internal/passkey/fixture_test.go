package passkey_test

import (
	"testing"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

const (
	redirectURI = "koyoi://passkey"
	// The example pair of RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

type ceremonyStart struct {
	Ceremony  string           `json:"ceremony"`
	PublicKey publicKeyOptions `json:"public_key"`
}

// fixture is a member with one registered passkey. Its methods make the requests of the hosted page and the app.
type fixture struct {
	server *apptest.Server
	member *apptest.Member
	device *authenticator
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.New(t)
	f := fixture{server: server, member: server.NewMember("hana"), device: newAuthenticator(t, server)}
	start := apptest.Decode[ceremonyStart](f.begin(f.createTicket()))
	f.finish(start, f.device.createCredential(start.PublicKey)).RequireSuccess()
	return f
}

func (f fixture) createTicket() string {
	return apptest.Decode[api.PasskeyTicket](f.member.Post("/auth/passkeys/tickets", nil)).Ticket
}

func (f fixture) begin(ticket string) *apptest.Response {
	return f.server.Guest.Post("/auth/passkeys/begin",
		apptest.Object{"redirect_uri": redirectURI, "code_challenge": codeChallenge, "ticket": ticket})
}

func (f fixture) finish(start ceremonyStart, credential any) *apptest.Response {
	return f.server.Guest.Post("/auth/passkeys/finish", apptest.Object{"ceremony": start.Ceremony, "credential": credential})
}

func (f fixture) sendAssertion() *apptest.Response {
	start := apptest.Decode[ceremonyStart](f.begin(""))
	return f.finish(start, f.device.getCredential(start.PublicKey))
}

// prepareExchange signs in on the page and returns the request that the app would then send.
func (f fixture) prepareExchange() api.PasskeyCodeExchange {
	code := apptest.Decode[struct{ Code string }](f.sendAssertion()).Code
	return api.PasskeyCodeExchange{Code: code, CodeVerifier: codeVerifier, RedirectURI: redirectURI}
}

func (f fixture) exchange(request api.PasskeyCodeExchange) *apptest.Response {
	return f.server.Guest.Post("/auth/passkeys/token", request)
}

func (f fixture) listPasskeys() []api.Passkey {
	return apptest.Decode[api.PasskeyPage](f.member.Get("/auth/passkeys")).Items
}
