package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"koyoi.app/server/dev/seed/scene"
	"koyoi.app/server/internal/api"
)

type object = map[string]any

// call sends body as JSON in the name of the member with the given handle. A nil body or result is skipped.
func (s *seeder) call(ctx context.Context, handle, method, path string, body, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	return s.send(handle, newRequest(ctx, method, path, "application/json", &encoded), result)
}

// uploadScene uploads the named scene and returns its URL, or nil for an empty name.
func (s *seeder) uploadScene(ctx context.Context, handle string, purpose api.MediaPurpose, name string) (*string, error) {
	if name == "" {
		return nil, nil
	}
	picture, err := scene.Draw(name)
	if err != nil {
		return nil, err
	}

	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := form.WriteField("purpose", string(purpose)); err != nil {
		return nil, err
	}
	file, err := form.CreateFormFile("file", name+".jpg")
	if err != nil {
		return nil, err
	}
	if err := jpeg.Encode(file, picture, &jpeg.Options{Quality: 95}); err != nil {
		return nil, err
	}
	if err := form.Close(); err != nil {
		return nil, err
	}

	var image api.Image
	err = s.send(handle, newRequest(ctx, http.MethodPost, "/media", form.FormDataContentType(), &body), &image)
	return &image.URL, err
}

func newRequest(ctx context.Context, method, path, contentType string, body io.Reader) *http.Request {
	request := httptest.NewRequestWithContext(ctx, method, path, body)
	request.Header.Set("Content-Type", contentType)
	return request
}

func (s *seeder) send(handle string, request *http.Request, result any) error {
	request.Header.Set("Authorization", "Bearer "+s.accountByHandle[handle].token)
	response := httptest.NewRecorder()
	s.Handler.ServeHTTP(response, request)
	if response.Code >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s as @%s answered %d: %s", request.Method, request.URL.Path, handle, response.Code, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}
