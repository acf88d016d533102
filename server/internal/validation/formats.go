package validation

import (
	"errors"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	uuidPattern = `^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`
	// PostgreSQL has no year 0, and RFC 3339 has no year 10000.
	minYear = 1
	maxYear = 9999
)

var formatValidators = map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewRegexpFormatValidator(uuidPattern),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil {
			return errors.New("expected the layout " + layout)
		}
		if year := parsed.UTC().Year(); year < minYear || year > maxYear {
			return errors.New("year is out of range")
		}
		return nil
	})
}
