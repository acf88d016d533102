package main

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/passkey"
)

// isRedirectAllowed also admits Expo Go and the browser preview.
func isRedirectAllowed(uri string) bool {
	address, err := url.Parse(uri)
	if err != nil {
		return false
	}
	isPreview := address.Scheme == "http" && (address.Hostname() == "localhost" || address.Hostname() == "127.0.0.1")
	return passkey.IsAppRedirect(uri) || address.Scheme == "exp" || isPreview
}

// redirectPasskeyPage moves the passkey page from 127.0.0.1 to localhost, because WebAuthn refuses an IP address.
func redirectPasskeyPage(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		port, isLoopbackAddress := strings.CutPrefix(c.Request().Host, "127.0.0.1:")
		if isLoopbackAddress && c.Path() == "/auth/passkeys/authorize" {
			return c.Redirect(http.StatusFound, "http://localhost:"+port+c.Request().URL.RequestURI())
		}
		return next(c)
	}
}
