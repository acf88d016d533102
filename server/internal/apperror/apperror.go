// Package apperror defines the coded errors that handlers return and their HTTP form.
package apperror

import (
	"net/http"
	"time"

	"koyoi.app/server/internal/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:           http.StatusBadRequest,
	api.ErrorCodeInvalidCode:              http.StatusBadRequest,
	api.ErrorCodeInvalidReceipt:           http.StatusBadRequest,
	api.ErrorCodeUnauthorized:             http.StatusUnauthorized,
	api.ErrorCodeOnboardingRequired:       http.StatusForbidden,
	api.ErrorCodeAccountBanned:            http.StatusForbidden,
	api.ErrorCodeModeratorRequired:        http.StatusForbidden,
	api.ErrorCodePremiumRequired:          http.StatusForbidden,
	api.ErrorCodeCommentsClosed:           http.StatusForbidden,
	api.ErrorCodeFollowUnavailable:        http.StatusForbidden,
	api.ErrorCodeAnonymousPostingDisabled: http.StatusForbidden,
	api.ErrorCodeNotFound:                 http.StatusNotFound,
	api.ErrorCodeHandleTaken:              http.StatusConflict,
	api.ErrorCodeIDConflict:               http.StatusConflict,
	api.ErrorCodeVersionConflict:          http.StatusConflict,
	api.ErrorCodePurchaseAlreadyBound:     http.StatusConflict,
	api.ErrorCodePayloadTooLarge:          http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType:     http.StatusUnsupportedMediaType,
	api.ErrorCodeDailyLimitReached:        http.StatusTooManyRequests,
	api.ErrorCodeRateLimited:              http.StatusTooManyRequests,
	api.ErrorCodeInternalError:            http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:       http.StatusServiceUnavailable,
}

// Error is a refusal or failure that the client may see.
type Error struct {
	Code api.ErrorCode
	// Message is sent to the client and may be logged, so it must not quote a request's values.
	Message    string
	Field      string
	RetryAfter time.Duration
	cause      error
}

// New returns an error with the given code.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// Invalid returns an invalid_request error. The problem completes a sentence that starts with the field's name.
func Invalid(field, problem string) *Error {
	return &Error{Code: api.ErrorCodeInvalidRequest, Message: field + " " + problem, Field: field}
}

// NotFound returns a not_found error, which also stands for a resource that the caller may not see.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, resource+" not found")
}

// Limited returns a daily_limit_reached or rate_limited error.
func Limited(code api.ErrorCode, retryAfter time.Duration) *Error {
	return &Error{Code: code, Message: "request limit exceeded", RetryAfter: max(retryAfter, time.Second)}
}

// Unavailable returns a service_unavailable error for a dependency that is down or, with a nil cause, unconfigured.
func Unavailable(dependency string, cause error) *Error {
	return &Error{Code: api.ErrorCodeServiceUnavailable, Message: dependency + " is unavailable", cause: cause}
}

// StatusCode returns the HTTP status of the error's code.
func (e *Error) StatusCode() int {
	return statusByCode[e.Code]
}

func (e *Error) Error() string {
	if e.cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.cause.Error()
}

func (e *Error) Unwrap() error {
	return e.cause
}
