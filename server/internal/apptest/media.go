package apptest

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"os"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/uploadform"
	"koyoi.app/server/internal/api"
)

// EncodeJPEG returns picture as a JPEG file without metadata.
func EncodeJPEG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, picture, nil))
	return file.Bytes()
}

// Upload sends file to POST /media.
func (c *Client) Upload(purpose api.MediaPurpose, file []byte) *Response {
	c.server.t.Helper()
	contentType, body := uploadform.Encode(purpose, file)
	return c.Send(http.MethodPost, "/media", http.Header{"Content-Type": {contentType}}, body)
}

// UploadImage uploads a gray 40×20 JPEG and requires success.
func (c *Client) UploadImage(purpose api.MediaPurpose) api.Image {
	c.server.t.Helper()
	return Decode[api.Image](c.Upload(purpose, EncodeJPEG(c.server.t, imaging.New(40, 20, color.Gray{Y: 128}))))
}

// CountMediaFiles counts the files in the media directory. An upload has two.
func (s *Server) CountMediaFiles() int {
	s.t.Helper()
	entries, err := os.ReadDir(s.Config.MediaDirectory)
	require.NoError(s.t, err)
	return len(entries)
}
