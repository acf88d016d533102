package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func downloadExport(t *testing.T, member *apptest.Member) *zip.Reader {
	t.Helper()
	body := member.Get("/me/export").RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	return archive
}

func readFile(t *testing.T, archive *zip.Reader, name string) []byte {
	t.Helper()
	data, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return data
}

func readJSON[T any](t *testing.T, archive *zip.Reader, name string) (value T) {
	t.Helper()
	require.NoError(t, json.Unmarshal(readFile(t, archive, name), &value))
	return value
}

func readBodies(t *testing.T, archive *zip.Reader, name string) (bodies []string) {
	t.Helper()
	for _, item := range readJSON[[]struct{ Body string }](t, archive, name) {
		bodies = append(bodies, item.Body)
	}
	return bodies
}

func TestExportOfANewMemberHoldsTheProfileAndEmptyLists(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	archive := downloadExport(t, hana)

	assert.JSONEq(t, string(hana.Get("/me").Body), string(readFile(t, archive, "profile.json")))
	for _, name := range []string{"posts.json", "comments.json", "calendar.json"} {
		assert.JSONEq(t, "[]", string(readFile(t, archive, name)))
	}
}

func TestExportHoldsTheCallersOwnWriting(t *testing.T) {
	server := apptest.New(t)
	hana, aki := server.NewMember("hana"), server.NewMember("aki")
	post := hana.CreatePost("初デート <3")
	hana.CreateAnonymousPost("Anonymous")
	hana.Delete("/posts/" + hana.CreatePost("Deleted").ID.String()).RequireSuccess()
	hana.Comment(aki.CreatePost("Story by Aki").ID, "Comment by Hana")
	aki.Comment(post.ID, "Comment by Aki")

	archive := downloadExport(t, hana)

	assert.Equal(t, []string{"初デート <3", "Anonymous"}, readBodies(t, archive, "posts.json"))
	assert.Equal(t, []string{"Comment by Hana"}, readBodies(t, archive, "comments.json"))
}

func TestExportHoldsTheCallersOwnCalendar(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	entry := createCalendarEntry(hana, "Kept", nil)
	deleted := createCalendarEntry(hana, "Deleted", nil)
	hana.Delete("/calendar/entries/" + deleted.ID.String() + "?base_version=2").RequireSuccess()
	createCalendarEntry(server.NewMember("aki"), "Entry by Aki", nil)

	archive := downloadExport(t, hana)

	assert.Equal(t, []api.CalendarEntry{entry}, readJSON[[]api.CalendarEntry](t, archive, "calendar.json"))
}

func TestExportHoldsEachPhotoUnderItsURL(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	avatar, postImage, calendarPhoto := hana.UploadImage("avatar"), hana.UploadImage("post"), hana.UploadImage("calendar")
	hana.Patch("/me", apptest.Object{"avatar_url": avatar.URL}).RequireSuccess()
	hana.CreatePost("Story", apptest.Object{"image_urls": []string{postImage.URL}})
	createCalendarEntry(hana, "Title", &calendarPhoto.URL)

	archive := downloadExport(t, hana)

	for _, url := range []string{avatar.URL, postImage.URL, calendarPhoto.URL} {
		assert.Equal(t, hana.Get(url).Body, readFile(t, archive, strings.TrimPrefix(url, "/")))
	}
}

// removeAvatarFile gives member an avatar whose file is gone, and returns its URL and former path.
func removeAvatarFile(t *testing.T, server *apptest.Server, member *apptest.Member) (url, filePath string) {
	t.Helper()
	url = member.UploadImage("avatar").URL
	member.Patch("/me", apptest.Object{"avatar_url": url}).RequireSuccess()
	filePath = filepath.Join(server.Config.MediaDirectory, path.Base(url))
	require.NoError(t, os.Remove(filePath))
	return url, filePath
}

func TestExportListsAPhotoWhoseFileIsLost(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	url, _ := removeAvatarFile(t, server, hana)

	assert.Equal(t, []string{url}, readJSON[[]string](t, downloadExport(t, hana), "missing_photos.json"))
}

func TestFailedExportDoesNotLookLikeACompleteDownload(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	_, filePath := removeAvatarFile(t, server, hana)
	require.NoError(t, os.Mkdir(filePath, 0o700)) // It opens, and reading it fails.
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/me/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+hana.Token)

	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.Error(t, err)
}
