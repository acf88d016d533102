package pagination_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/pagination"
)

func buildRows(count int) []pagination.Cursor {
	rows := make([]pagination.Cursor, count)
	for index := range rows {
		rows[index] = pagination.Cursor{CreatedAt: time.Unix(int64(index), 0), ID: uuid.New()}
	}
	return rows
}

func getCursor(row pagination.Cursor) pagination.Cursor { return row }

func TestCursorSurvivesARoundTrip(t *testing.T) {
	apptest.CheckProperty(t, func(t *rapid.T) {
		expected := pagination.Cursor{
			CreatedAt: time.UnixMicro(rapid.Int64Range(-1<<55, 1<<57).Draw(t, "microseconds")).UTC(),
			ID:        uuid.UUID(rapid.SliceOfN(rapid.Byte(), 16, 16).Draw(t, "id")),
		}

		actual, err := pagination.ParseNewestFirst(new(expected.String()))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	items, nextCursor := pagination.CutPage(buildRows(20), getCursor)

	assert.Len(t, items, 20)
	assert.Nil(t, nextCursor)
}

func TestExtraRowGivesTheCursorOfTheLastItem(t *testing.T) {
	rows := buildRows(21)

	items, nextCursor := pagination.CutPage(rows, getCursor)

	assert.Equal(t, rows[:20], items)
	assert.Equal(t, new(rows[19].String()), nextCursor)
}

func TestEmptyPageIsNotNil(t *testing.T) {
	items, _ := pagination.CutPage(nil, getCursor)

	assert.NotNil(t, items)
}

// Any input is either refused as a bad cursor or yields a time that PostgreSQL can compare.
func FuzzParseNewestFirst(f *testing.F) {
	for _, seed := range []string{"", "!", "f_______________________________", "gAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA", buildRows(1)[0].String()} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, parameter string) {
		cursor, err := pagination.ParseNewestFirst(&parameter)
		if err != nil {
			var appError *apperror.Error
			require.ErrorAs(t, err, &appError)
			assert.Equal(t, "cursor", appError.Field)
			return
		}
		assert.GreaterOrEqual(t, cursor.CreatedAt.Year(), 1)
		assert.LessOrEqual(t, cursor.CreatedAt.Year(), 10000)
	})
}
