package calendar_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/rowsecurity"
)

func TestChangesFollowSinceVersionInWriteOrder(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	edited := createEntry(hana, nil)
	synced := createEntry(hana, nil)
	createEntry(hana, apptest.Object{"title": "Added"})
	editTitle(hana, edited, "Edited").RequireSuccess()

	changes := listChanges(hana, synced.Version).Items

	require.Len(t, changes, 2)
	assert.Equal(t, "Added", changes[0]["title"])
	assert.Equal(t, "Edited", changes[1]["title"])
}

func TestDeletionSyncsAsATombstone(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	entry := createEntry(hana, nil)
	deleteEntry(hana, entry).RequireSuccess()

	changes := listChanges(hana, entry.Version).Items

	assert.Equal(t, []apptest.Object{{"id": entry.ID.String(), "version": float64(entry.Version + 1), "is_deleted": true}}, changes)
}

func TestChangesComeInPagesOf500(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	require.NoError(t, rowsecurity.RunAsOwner(t.Context(), server.DB, hana.ID, func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO calendar_entries (owner_id, id, version, title, date, tag)
			SELECT ?, gen_random_uuid(), version, 'Entry', '2027-01-01', 'other' FROM generate_series(1, 501) version`, hana.ID).Error
	}))

	firstPage, secondPage := listChanges(hana, 0), listChanges(hana, 500)

	assert.Len(t, firstPage.Items, 500)
	assert.True(t, firstPage.HasMore)
	assert.Len(t, secondPage.Items, 1)
	assert.False(t, secondPage.HasMore)
}

func TestSyncDuringConcurrentWritesMissesNoChange(t *testing.T) {
	const writeCount = 100
	hana := apptest.New(t).NewMember("hana")
	writesDone := make(chan struct{})
	go func() {
		defer close(writesDone)
		apptest.SendConcurrently(writeCount, func(int) *apptest.Response { return putEntry(hana, uuid.New(), nil) })
	}()

	var version int64
	changeCount := 0
	for isWriting := true; isWriting; {
		select {
		case <-writesDone:
			isWriting = false
		default:
		}
		for _, change := range listChanges(hana, version).Items {
			version = int64(change["version"].(float64))
			changeCount++
		}
	}

	assert.Equal(t, writeCount, changeCount)
}
