package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
)

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
	return r
}

// RequireStatus requires the given status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError requires an error with the given code, and returns it.
func (r *Response) RequireError(expected api.ErrorCode) api.Error {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "expected error %s, body: %s", expected, r.Body)
	var apiError api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expected, apiError.Code, "body: %s", r.Body)
	return apiError
}

// RequireInvalid requires an invalid_request error that names field.
func (r *Response) RequireInvalid(field string) {
	r.t.Helper()
	require.Equal(r.t, &field, r.RequireError(api.ErrorCodeInvalidRequest).Field, "body: %s", r.Body)
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func checkContract(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
