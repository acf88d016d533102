package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"

	"koyoi.app/server/dev/seed/scene"
	"koyoi.app/server/dev/uploadform"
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
	file, err := scene.GetJPEG(name)
	if err != nil {
		return nil, err
	}
	contentType, body := uploadform.Encode(purpose, file)
	var image api.Image
	err = s.send(handle, newRequest(ctx, http.MethodPost, "/media", contentType, bytes.NewReader(body)), &image)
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
