// Package pagination implements keyset pagination over (created_at, id).
package pagination

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/apperror"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 20
	// QueryLimit is the number of rows to select: the extra row shows whether another page follows.
	QueryLimit = PageSize + 1

	timeLength   = 8
	cursorLength = timeLength + len(uuid.UUID{})
)

var (
	minCursor = Cursor{CreatedAt: time.Time{}, ID: uuid.Nil}
	maxCursor = Cursor{CreatedAt: time.Date(10000, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
)

// Cursor is the sort key of the last item of a page.
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// ParseNewestFirst returns the bound for "(created_at, id) < (?, ?)". Without a parameter it admits every row, so the
// first page uses the same statement as the others.
func ParseNewestFirst(parameter *string) (Cursor, error) {
	return parse(parameter, maxCursor)
}

// ParseOldestFirst is ParseNewestFirst for "(created_at, id) > (?, ?)".
func ParseOldestFirst(parameter *string) (Cursor, error) {
	return parse(parameter, minCursor)
}

func parse(parameter *string, firstPage Cursor) (Cursor, error) {
	if parameter == nil {
		return firstPage, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(*parameter)
	if err != nil || len(data) != cursorLength {
		return Cursor{}, apperror.Invalid("cursor", "is not a next_cursor value")
	}
	createdAt := time.UnixMicro(int64(binary.BigEndian.Uint64(data))).UTC()
	if createdAt.Before(minCursor.CreatedAt) || createdAt.After(maxCursor.CreatedAt) {
		return Cursor{}, apperror.Invalid("cursor", "is out of range")
	}
	return Cursor{CreatedAt: createdAt, ID: uuid.UUID(data[timeLength:])}, nil
}

// String returns the opaque form that clients send back.
func (c Cursor) String() string {
	data := binary.BigEndian.AppendUint64(make([]byte, 0, cursorLength), uint64(c.CreatedAt.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(data, c.ID[:]...))
}

// CutPage turns up to QueryLimit rows into a page's items, which are never nil, and its next_cursor.
func CutPage[T any](rows []T, getCursor func(T) Cursor) (items []T, nextCursor *string) {
	if len(rows) == 0 {
		return []T{}, nil
	}
	if len(rows) <= PageSize {
		return rows, nil
	}
	return rows[:PageSize], new(getCursor(rows[PageSize-1]).String())
}
