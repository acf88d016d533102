package apperror

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/database"
)

// HandleError is Echo's error handler. It logs failures and answers every error in the API's format.
func HandleError(c *echo.Context, err error) {
	appError := classify(err)
	header := c.Response().Header()
	logger := c.Logger().With("route", c.Path(), "request_id", header.Get(echo.HeaderXRequestID))

	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		logger.Warn("response interrupted", "error", err)
		panic(http.ErrAbortHandler) // Dropping the connection keeps a truncated download from looking complete.
	}
	hasClientLeft := errors.Is(err, context.Canceled)
	if appError.StatusCode() >= http.StatusInternalServerError && !hasClientLeft {
		logger.Error("request failed", "error", err)
	}

	body := api.Error{Code: appError.Code, Message: appError.Message}
	if appError.Field != "" {
		body.Field = &appError.Field
	}
	if appError.RetryAfter > 0 {
		header.Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if err := c.JSON(appError.StatusCode(), body); err != nil {
		logger.Debug("error response was not delivered", "error", err)
	}
}

func classify(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	status := echo.StatusCode(err)
	switch {
	case status == http.StatusNotFound, status == http.StatusMethodNotAllowed:
		return NotFound("route")
	case status == http.StatusRequestEntityTooLarge:
		return New(api.ErrorCodePayloadTooLarge, "request body is too large")
	case status == http.StatusUnsupportedMediaType, errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingBoundary):
		return New(api.ErrorCodeUnsupportedMediaType, "Content-Type is not supported")
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return New(api.ErrorCodeInvalidRequest, "request is malformed")
	case errors.Is(err, gorm.ErrRecordNotFound):
		return NotFound("resource")
	case database.IsTransient(err):
		return Unavailable("database", err)
	default:
		return New(api.ErrorCodeInternalError, "internal error")
	}
}
