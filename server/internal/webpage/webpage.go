// Package webpage gives the server's HTML pages one layout, styled like the app.
package webpage

import (
	"bytes"
	"embed"
	"html/template"
	"io/fs"
	"net/http"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
)

const contentSecurityPolicy = "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed layout.html static
var files embed.FS

// Page is a template ready to be sent. Its files define "title" and "content", which read Data as .Data.
type Page struct {
	Template *template.Template
	Locale   api.Locale
	Data     any
}

// MustParse combines the layout with the named template files. It panics when one is invalid.
func MustParse(templates fs.FS, names ...string) *template.Template {
	layout := template.Must(template.ParseFS(files, "layout.html"))
	return template.Must(layout.ParseFS(templates, names...))
}

// RegisterRoutes serves the layout's stylesheet and icon.
func RegisterRoutes(e *echo.Echo) {
	e.FileFS("/static/page.css", "static/page.css", files)
	e.FileFS("/static/icon.svg", "static/icon.svg", files)
}

// Write renders the page and sends it with the given status.
func (p Page) Write(w http.ResponseWriter, status int) error {
	var html bytes.Buffer
	if err := p.Template.Execute(&html, p); err != nil {
		return err
	}
	header := w.Header()
	header.Set(echo.HeaderContentType, echo.MIMETextHTMLCharsetUTF8)
	header.Set(echo.HeaderContentSecurityPolicy, contentSecurityPolicy)
	header.Set(echo.HeaderReferrerPolicy, "no-referrer")
	w.WriteHeader(status)
	_, err := html.WriteTo(w)
	return err
}
