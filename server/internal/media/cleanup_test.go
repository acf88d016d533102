package media_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/media"
)

func backdateUploads(server *apptest.Server, dayCount int) {
	server.Exec("UPDATE uploads SET created_at = now() - make_interval(days => ?)", dayCount)
}

func TestCleanupErasesAnUnusedUploadAfterSevenDays(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("hana").UploadImage(api.MediaPurposePost)
	backdateUploads(server, 8)

	server.RunJob(media.CleanupJob)

	assert.Zero(t, server.CountMediaFiles())
	assert.Zero(t, server.CountRows("uploads"))
}

func TestCleanupKeepsARecentUnusedUpload(t *testing.T) {
	server := apptest.New(t)
	stored := server.NewMember("hana").UploadImage(api.MediaPurposePost)
	backdateUploads(server, 6)

	server.RunJob(media.CleanupJob)

	server.Guest.Get(stored.URL).RequireStatus(http.StatusOK)
}

func TestCleanupKeepsAnOldAttachedUpload(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	stored := hana.UploadImage(api.MediaPurposePost)
	hana.CreatePost("Story", apptest.Object{"image_urls": []string{stored.URL}})
	backdateUploads(server, 365)

	server.RunJob(media.CleanupJob)

	server.Guest.Get(stored.URL).RequireStatus(http.StatusOK)
}

func TestCleanupKeepsRowsWhileTheMediaDirectoryIsMissing(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("hana").UploadImage(api.MediaPurposePost)
	backdateUploads(server, 8)
	require.NoError(t, os.RemoveAll(server.Config.MediaDirectory))

	err := server.App.Jobs.Run(t.Context(), media.CleanupJob)

	require.ErrorIs(t, err, os.ErrNotExist)
	assert.Equal(t, 1, server.CountRows("uploads"))
}
