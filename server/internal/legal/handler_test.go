package legal_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
)

func TestEveryPageExistsInBothLanguagesWithTheContactAddress(t *testing.T) {
	server := apptest.New(t)
	for _, page := range []string{"terms", "privacy", "guidelines", "contact"} {
		for _, locale := range []string{"en", "ja"} {
			html := string(server.Guest.Get(fmt.Sprintf("/legal/%s?locale=%s", page, locale)).RequireSuccess().Body)

			assert.Contains(t, html, fmt.Sprintf(`<html lang=%q>`, locale))
			assert.Contains(t, html, "mailto:contact@example.com")
		}
	}
}

func TestLanguageFollowsAcceptLanguage(t *testing.T) {
	server := apptest.New(t)
	for acceptLanguage, expectedTitle := range map[string]string{
		"ja-JP,en;q=0.8": "利用規約", "en-US,ja;q=0.5": "Terms of Service", "fr": "Terms of Service", ";;;": "Terms of Service",
	} {
		response := server.Guest.Send(http.MethodGet, "/legal/terms", http.Header{"Accept-Language": {acceptLanguage}}, nil)

		assert.Contains(t, string(response.Body), "<h1>"+expectedTitle+"</h1>")
	}
}

func TestOperatorNameStaysText(t *testing.T) {
	server := apptest.New(t, func(cfg *config.Config, _ *app.Services) { cfg.Operator.Name = "Moon & <Stars>" })

	assert.Contains(t, string(server.Guest.Get("/legal/privacy").Body), "Moon &amp; &lt;Stars&gt;")
}

func TestUnknownPageIsRefused(t *testing.T) {
	apptest.New(t).Guest.Get("/legal/frame").RequireInvalid("page")
}
