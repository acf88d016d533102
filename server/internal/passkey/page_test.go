package passkey_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
)

func openPage(server *apptest.Server, parameter, value string) *apptest.Response {
	query := url.Values{"redirect_uri": {redirectURI}, "state": {"abc"}, "code_challenge": {codeChallenge}}
	query.Set(parameter, value)
	return server.Guest.Get("/auth/passkeys/authorize?" + query.Encode())
}

func TestPageLinksBackToTheAppWithItsState(t *testing.T) {
	html := string(openPage(apptest.New(t), "state", `a&"<b`).RequireSuccess().Body)

	assert.Contains(t, html, `href="koyoi://passkey?state=a%26%22%3Cb"`)
	assert.Contains(t, html, `href="koyoi://passkey?state=a%26%22%3Cb&amp;error=access_denied"`)
}

func TestPageFollowsTheLocale(t *testing.T) {
	server := apptest.New(t)
	for locale, expected := range map[string]string{"en": "Sign in with passkey", "ja": "パスキーでログイン", "xx": "Sign in with passkey"} {
		assert.Contains(t, string(openPage(server, "locale", locale).Body), expected)
	}
}

func TestPageNeverLinksToAnotherRedirectURI(t *testing.T) {
	server := apptest.New(t)
	for _, uri := range []string{"", "https://example.com", "exp://localhost:8081", "koyoi://passkey/extra", "javascript:void(0)"} {
		response := openPage(server, "redirect_uri", uri).RequireStatus(http.StatusBadRequest)

		assert.NotContains(t, string(response.Body), "<a ")
	}
}

func TestCeremonyNeedsAnAllowedRedirectURIAndAChallenge(t *testing.T) {
	server := apptest.New(t)
	for _, field := range []string{"redirect_uri", "code_challenge"} {
		request := apptest.Object{"redirect_uri": redirectURI, "code_challenge": codeChallenge}
		request[field] = "other\x00"

		server.Guest.Post("/auth/passkeys/begin", request).RequireInvalid(field)
	}
}

func TestPageAssetsAreServed(t *testing.T) {
	server := apptest.New(t)
	for path, expectedType := range map[string]string{"passkey.js": "javascript", "page.css": "text/css", "icon.svg": "image/svg+xml"} {
		assert.Contains(t, server.Guest.Get("/static/"+path).RequireSuccess().Header.Get("Content-Type"), expectedType)
	}
}

func TestPasskeysAreUnavailableWhenThePublicURLIsAnIPAddress(t *testing.T) {
	server := apptest.New(t, func(cfg *config.Config, _ *app.Services) { cfg.PublicURL.Host = "127.0.0.1" })

	fixture{server: server}.begin("").RequireError(api.ErrorCodeServiceUnavailable)
}
