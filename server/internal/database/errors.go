package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator intervention.
var transientClasses = []string{"08", "40", "53", "57"}

var connectionErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.ErrUnexpectedEOF,
}

// IsUniqueViolation reports whether err violates a unique constraint.
func IsUniqueViolation(err error) bool {
	return HasSQLState(err, "23505")
}

// IsForeignKeyViolation reports whether err violates a foreign key.
func IsForeignKeyViolation(err error) bool {
	return HasSQLState(err, "23503")
}

// IsInvalidValue reports whether PostgreSQL cannot store a value, such as NUL inside jsonb.
func IsInvalidValue(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code[:2] == "22"
}

// HasSQLState reports whether PostgreSQL raised err with the given SQLSTATE.
func HasSQLState(err error, sqlState string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == sqlState
}

// IsTransient reports whether err comes from an outage, a timeout or a deadlock, so that a retry may succeed.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientClasses, pgError.Code[:2])
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
