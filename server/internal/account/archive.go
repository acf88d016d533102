package account

import (
	"archive/zip"
	"encoding/json"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"strings"
	"time"

	"koyoi.app/server/internal/upload"
)

// archiveResponse writes the ZIP file straight to the connection, one photo at a time.
type archiveResponse struct {
	data    exportData
	uploads *upload.Store
}

func (r archiveResponse) VisitExportMeResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", `attachment; filename="koyoi-export.zip"`)
	w.WriteHeader(http.StatusOK)

	archive := zip.NewWriter(w)
	missingURLs, err := r.writePhotos(archive)
	if err != nil {
		return err
	}
	err = errors.Join(
		writeJSON(archive, "profile.json", r.data.profile),
		writeJSON(archive, "posts.json", r.data.posts),
		writeJSON(archive, "comments.json", r.data.comments),
		writeJSON(archive, "calendar.json", r.data.calendar),
	)
	if err == nil && len(missingURLs) > 0 {
		err = writeJSON(archive, "missing_photos.json", missingURLs)
	}
	if err != nil {
		return err
	}
	return archive.Close()
}

// writePhotos stores each photo under its URL's path. A lost file must not keep a member from the rest of their data.
func (r archiveResponse) writePhotos(archive *zip.Writer) (missingURLs []string, err error) {
	for _, url := range r.data.listPhotoURLs() {
		err := r.writePhoto(archive, url)
		if errors.Is(err, fs.ErrNotExist) {
			missingURLs = append(missingURLs, url)
		} else if err != nil {
			return nil, err
		}
	}
	return missingURLs, nil
}

func (r archiveResponse) writePhoto(archive *zip.Writer, url string) error {
	file, err := r.uploads.Open(url)
	if err != nil {
		return err
	}
	defer file.Close()
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: strings.TrimPrefix(url, "/"), Method: zip.Store, Modified: time.Now()})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, file)
	return err
}

func writeJSON(archive *zip.Writer, name string, value any) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: time.Now()})
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}
