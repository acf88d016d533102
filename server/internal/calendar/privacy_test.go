package calendar_test

import (
	"cmp"
	"net/url"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/rowsecurity"
)

func TestEntryIsNotFoundForAnyoneElse(t *testing.T) {
	server := apptest.New(t)
	entry := createEntry(server.NewMember("hana"), nil)

	for _, other := range []*apptest.Member{server.NewMember("ren"), server.NewModerator("moderator")} {
		other.Get(getEntryPath(entry.ID)).RequireError(api.ErrorCodeNotFound)
		deleteEntry(other, entry).RequireError(api.ErrorCodeNotFound)
		assert.Empty(t, listChanges(other, 0).Items)
	}
}

func TestWriteWithAnotherMembersEntryIDLeavesTheirEntry(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	entry := createEntry(hana, nil)

	editTitle(server.NewMember("ren"), entry, "Overwritten").RequireSuccess()

	assert.Equal(t, entry, getEntry(hana, entry.ID))
}

func TestQueryWithoutAnOwnerFilterReturnsOnlyTheOwnersRows(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	createEntry(hana, apptest.Object{"title": "By Hana"})
	createEntry(server.NewMember("ren"), apptest.Object{"title": "By Ren"})

	assert.Equal(t, []string{"By Hana"}, selectAllTitles(t, server.DB, hana.ID))
}

// The default DATABASE_URL names a superuser, whom PostgreSQL exempts from row security.
func TestRowSecurityHoldsForTheAdministrativeRole(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	createEntry(hana, apptest.Object{"title": "By Hana"})
	createEntry(server.NewMember("ren"), apptest.Object{"title": "By Ren"})

	assert.Equal(t, []string{"By Hana"}, selectAllTitles(t, connectAsAdministrator(t, server), hana.ID))
}

func TestQueryWithoutAnOwnerReturnsNoRow(t *testing.T) {
	server := apptest.New(t)
	createEntry(server.NewMember("hana"), nil)

	assert.Zero(t, server.CountRows("calendar_entries"))
}

func TestInsertForAnotherOwnerViolatesRowSecurity(t *testing.T) {
	const insufficientPrivilege = "42501"
	server := apptest.New(t)
	hana, ren := server.NewMember("hana"), server.NewMember("ren")

	err := rowsecurity.RunAsOwner(t.Context(), server.DB, ren.ID, func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO calendar_entries (owner_id, id, version, title, date, tag)
			VALUES (?, gen_random_uuid(), 1, 'Planted', '2027-01-01', 'other')`, hana.ID).Error
	})

	assert.True(t, database.HasSQLState(err, insufficientPrivilege), "error: %v", err)
}

func TestDeletionErasesTheStoredText(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	entry := createEntry(hana, apptest.Object{"title": "Secret title", "note": "Secret note", "date": "2031-05-17"})

	deleteEntry(hana, entry).RequireSuccess()

	var row string
	require.NoError(t, rowsecurity.RunAsOwner(t.Context(), server.DB, hana.ID, func(tx *gorm.DB) error {
		return tx.Raw("SELECT CAST(calendar_entries AS text) FROM calendar_entries").Row().Scan(&row)
	}))
	assert.NotContains(t, row, "Secret")
	assert.NotContains(t, row, "2031-05-17")
}

func selectAllTitles(t *testing.T, db *gorm.DB, ownerID uuid.UUID) (titles []string) {
	t.Helper()
	require.NoError(t, rowsecurity.RunAsOwner(t.Context(), db, ownerID, func(tx *gorm.DB) error {
		return tx.Raw("SELECT title FROM calendar_entries").Scan(&titles).Error
	}))
	return titles
}

// connectAsAdministrator connects to the test's database with the role of DATABASE_URL.
func connectAsAdministrator(t *testing.T, server *apptest.Server) *gorm.DB {
	t.Helper()
	administratorURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), config.LocalDatabaseURL))
	require.NoError(t, err)
	testURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(t, err)
	administratorURL.Path = testURL.Path

	db, err := database.Open(administratorURL.String(), 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}
