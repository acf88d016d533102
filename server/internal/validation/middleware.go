// Package validation checks requests against the OpenAPI file, and refuses the values that a schema admits but
// PostgreSQL or the JSON encoder does not.
package validation

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

var filterOptions = &openapi3filter.Options{
	KeepValidatedValue:      true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidators(formatValidators)},
}

// Validate returns middleware for the operation of route. It fills in the defaults of a JSON body. It leaves any other
// body unread, for the handler to stream.
func Validate(route *routers.Route) echo.MiddlewareFunc {
	body := route.Operation.RequestBody
	hasJSONBody := body != nil && body.Value.Content.Get(echo.MIMEApplicationJSON) != nil

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			input := &openapi3filter.RequestValidationInput{Request: c.Request(), Route: route, Options: filterOptions}
			if err := validateParameters(c, input); err != nil {
				return err
			}
			if hasJSONBody {
				if err := validateBody(input, body.Value); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

func validateParameters(c *echo.Context, input *openapi3filter.RequestValidationInput) error {
	if err := checkURLEncoding(input.Request.URL); err != nil {
		return err
	}
	input.PathParams = map[string]string{}
	for _, pathValue := range c.PathValues() {
		input.PathParams[pathValue.Name] = pathValue.Value
	}
	for _, parameter := range input.Route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(input.Request.Context(), input, parameter.Value); err != nil {
			return apperror.Invalid(parameter.Value.Name, describeProblem(err))
		}
	}
	return nil
}

func validateBody(input *openapi3filter.RequestValidationInput, body *openapi3.RequestBody) error {
	if err := checkBodyEncoding(input.Request); err != nil {
		return err
	}
	err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, body)
	if err == nil {
		return nil
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if field := findField(schemaError); field != "" {
			return apperror.Invalid(field, describeProblem(err))
		}
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "request body "+describeProblem(err))
}

// findField returns the top-level property at fault, or "" when the fault is in the body as a whole.
func findField(schemaError *openapi3.SchemaError) string {
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return path[0]
	}
	object, _ := schemaError.Value.(map[string]any)
	for name := range object {
		if schemaError.Schema.Properties[name] == nil {
			return name
		}
	}
	return ""
}

// describeProblem avoids the error's own text, which prints the whole schema and the value.
func describeProblem(err error) string {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason, _, _ := strings.Cut(schemaError.Reason, "\n")
		return "is invalid: " + reason
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return "is required"
	}
	return "is malformed"
}
