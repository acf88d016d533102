package passkey

import (
	"embed"
	"html/template"
	"net/http"
	"net/url"
	"regexp"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/webpage"
)

//go:embed templates page.js
var files embed.FS

var templateByLocale = map[api.Locale]*template.Template{
	api.LocaleEn: webpage.MustParse(files, "templates/page.html", "templates/en.html"),
	api.LocaleJa: webpage.MustParse(files, "templates/page.html", "templates/ja.html"),
}

// An S256 challenge is a SHA-256 hash in unpadded base64url.
var codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

// authorizationRequest is the page's query, which its script sends back as JSON.
type authorizationRequest struct {
	RedirectURI   string `query:"redirect_uri" json:"redirect_uri"`
	CodeChallenge string `query:"code_challenge" json:"code_challenge"`
	Ticket        string `query:"ticket" json:"ticket"`
}

type pageData struct {
	IsRegistration bool
	// ReturnURL is the redirect_uri with the state. It is empty for an invalid request, which is never redirected.
	ReturnURL template.URL
}

// RegisterPageRoutes serves the hosted page and the two calls of its script, behind the given middleware.
func (h *Handler) RegisterPageRoutes(e *echo.Echo, middleware ...echo.MiddlewareFunc) {
	e.GET("/auth/passkeys/authorize", h.showPage, middleware...)
	e.POST("/auth/passkeys/begin", h.beginCeremony, middleware...)
	e.POST("/auth/passkeys/finish", h.finishCeremony, middleware...)
	e.FileFS("/static/passkey.js", "page.js", files)
}

func (h *Handler) showPage(c *echo.Context) error {
	var request authorizationRequest
	if err := echo.BindQueryParams(c, &request); err != nil {
		return err
	}
	locale := client.SelectLocale(c.Request().Context(), new(api.Locale(c.QueryParam("locale"))))
	page := webpage.Page{Template: templateByLocale[locale], Locale: locale, Data: pageData{}}
	if h.checkRequest(request) != nil {
		return page.Write(c.Response(), http.StatusBadRequest)
	}

	returnURL := request.RedirectURI + "?state=" + url.QueryEscape(c.QueryParam("state"))
	// template.URL keeps the app's own scheme, which checkRequest has allowed, from being filtered out.
	page.Data = pageData{IsRegistration: request.Ticket != "", ReturnURL: template.URL(returnURL)}
	return page.Write(c.Response(), http.StatusOK)
}

func (h *Handler) checkRequest(request authorizationRequest) error {
	if !h.IsRedirectAllowed(request.RedirectURI) {
		return apperror.Invalid("redirect_uri", "is not allowed")
	}
	if !codeChallengePattern.MatchString(request.CodeChallenge) {
		return apperror.Invalid("code_challenge", "must be an S256 challenge")
	}
	return nil
}
