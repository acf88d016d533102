// Package uploadform encodes the body of POST /media for tests and development tools.
package uploadform

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"

	"koyoi.app/server/internal/api"
)

const jpegQuality = 90

// Encode returns the Content-Type and the body of a form that holds file.
func Encode(purpose api.MediaPurpose, file []byte) (contentType string, body []byte) {
	// The multipart writer fails only when its destination does, and a buffer does not.
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, _ := form.CreateFormFile("file", "photo.jpg")
	_, _ = part.Write(file)
	_ = form.WriteField("purpose", string(purpose))
	_ = form.Close()
	return form.FormDataContentType(), buffer.Bytes()
}

// EncodePicture is Encode for picture as a JPEG file.
func EncodePicture(purpose api.MediaPurpose, picture image.Image) (contentType string, body []byte, err error) {
	var file bytes.Buffer
	if err := jpeg.Encode(&file, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return "", nil, err
	}
	contentType, body = Encode(purpose, file.Bytes())
	return contentType, body, nil
}
