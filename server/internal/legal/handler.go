// Package legal serves the terms, the privacy policy, the community guidelines and the contact page.
package legal

import (
	"context"
	"embed"
	"fmt"
	"net/http"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/webpage"
)

//go:embed templates
var templates embed.FS

// Handler implements the operations tagged "legal".
type Handler struct {
	Operator config.Operator
}

// GetLegalPage renders one page. The validator has limited its name and locale to those that have a template.
func (h *Handler) GetLegalPage(ctx context.Context, request api.GetLegalPageRequestObject) (api.GetLegalPageResponseObject, error) {
	locale := client.SelectLocale(ctx, request.Params.Locale)
	template := webpage.MustParse(templates,
		fmt.Sprintf("templates/%s/frame.html", locale), fmt.Sprintf("templates/%s/%s.html", locale, request.Page))
	return pageResponse{Template: template, Locale: locale, Data: h.Operator}, nil
}

type pageResponse webpage.Page

func (r pageResponse) VisitGetLegalPageResponse(w http.ResponseWriter) error {
	return webpage.Page(r).Write(w, http.StatusOK)
}
