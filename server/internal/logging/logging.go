// Package logging builds the production logger, which never writes an error's text: drivers and mail servers quote
// members' values in theirs.
package logging

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgconn"

	"koyoi.app/server/internal/apperror"
)

// NewHandler returns a JSON handler that passes every error attribute through DescribeError.
func NewHandler(output io.Writer) slog.Handler {
	return slog.NewJSONHandler(output, &slog.HandlerOptions{ReplaceAttr: redactError})
}

func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() == slog.KindAny {
		if err, ok := attribute.Value.Any().(error); ok {
			return slog.String(attribute.Key, DescribeError(err))
		}
	}
	return attribute
}

// DescribeError lists the chain of err by type, with only those details that cannot hold a member's data.
func DescribeError(err error) string {
	var descriptions []string
	for ; err != nil; err = errors.Unwrap(err) {
		descriptions = append(descriptions, describeWithoutCause(err))
	}
	return strings.Join(descriptions, ": ")
}

//nolint:errorlint // DescribeError walks the chain, so each link is matched exactly.
func describeWithoutCause(err error) string {
	if err == context.Canceled || err == context.DeadlineExceeded {
		return err.Error()
	}
	switch typed := err.(type) {
	case *apperror.Error:
		return typed.Message
	case *pgconn.PgError:
		return strings.TrimSpace("SQLSTATE " + typed.Code + " " + typed.ConstraintName)
	case syscall.Errno:
		return typed.Error()
	default:
		return fmt.Sprintf("%T", err)
	}
}
