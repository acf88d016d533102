package validation

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

const encodingProblem = "must be valid UTF-8 without NUL"

func checkURLEncoding(address *url.URL) error {
	if !isStorable(address.Path) {
		return apperror.New(api.ErrorCodeInvalidRequest, "path "+encodingProblem)
	}
	query, err := url.ParseQuery(address.RawQuery)
	if err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "query string is malformed")
	}
	for name, values := range query {
		if !isStorable(strings.Join(values, " ")) {
			return apperror.Invalid(name, encodingProblem)
		}
	}
	return nil
}

// checkBodyEncoding reads the raw body, because decoding replaces invalid UTF-8 silently, and then restores it.
func checkBodyEncoding(request *http.Request) error {
	data, err := io.ReadAll(request.Body)
	if echo.StatusCode(err) == http.StatusRequestEntityTooLarge {
		return err
	}
	if err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "request body is incomplete")
	}
	request.Body = io.NopCloser(bytes.NewReader(data))
	if len(data) == 0 {
		return nil
	}

	if mediaType, _, _ := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType)); mediaType != echo.MIMEApplicationJSON {
		return apperror.New(api.ErrorCodeUnsupportedMediaType, "Content-Type must be application/json")
	}
	var fields map[string]any
	if !utf8.Valid(data) || json.Unmarshal(data, &fields) != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "request body must be one JSON object in UTF-8")
	}
	for name, value := range fields {
		if containsNUL(value) {
			return apperror.Invalid(name, encodingProblem)
		}
	}
	return nil
}

func containsNUL(value any) bool {
	switch typed := value.(type) {
	case string:
		return !isStorable(typed)
	case []any:
		return slices.ContainsFunc(typed, containsNUL)
	case map[string]any:
		return containsNUL(slices.Collect(maps.Values(typed)))
	default:
		return false
	}
}

func isStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}
