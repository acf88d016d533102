package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"image"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/dev/uploadform"
	"koyoi.app/server/internal/api"
)

const (
	connectionFailure = "connection error"
	requestPause      = 10 * time.Millisecond
	retryTimeout      = 30 * time.Second
)

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: workerCount}}

// client sends one member's requests. Like the app behind a load balancer, it repeats a failed request unchanged, on
// the next server.
type client struct {
	serverURLs  []string
	serverIndex int
	statistics  *statistics
	token       string
	userID      uuid.UUID
}

// signUp returns a client for a new member who has a push token equal to their user id.
func signUp(ctx context.Context, statistics *statistics, serverURLs ...string) (*client, error) {
	c := &client{serverURLs: serverURLs, statistics: statistics}
	var session api.Session
	if err := c.send(ctx, http.MethodPost, "/dev/sessions", map[string]string{"handle": rand.Text()[:20]}, &session); err != nil {
		return nil, err
	}
	c.token, c.userID = session.Token, session.User.ID
	prefs := api.PushPreferences{Like: true, Comment: true, Follow: true}
	return c, c.send(ctx, http.MethodPut, "/push-token", api.PushToken{Token: c.userID.String(), Platform: api.PlatformIos, Prefs: prefs}, nil)
}

// send sends body as JSON until a server acknowledges it, and decodes the response into result unless that is nil.
func (c *client) send(ctx context.Context, method, path string, body, result any) (err error) {
	var payload []byte
	if body != nil {
		if payload, err = json.Marshal(body); err != nil {
			return err
		}
	}
	return c.sendUntilAcknowledged(ctx, method, path, "application/json", payload, result)
}

func (c *client) uploadPhoto(ctx context.Context) (uploaded api.Image, err error) {
	contentType, payload, err := uploadform.EncodePicture(api.MediaPurposePost, image.NewGray(image.Rect(0, 0, 64, 64)))
	if err != nil {
		return uploaded, err
	}
	err = c.sendUntilAcknowledged(ctx, http.MethodPost, "/media", contentType, payload, &uploaded)
	return uploaded, err
}

func (c *client) sendUntilAcknowledged(ctx context.Context, method, path, contentType string, payload []byte, result any) error {
	ctx, cancel := context.WithTimeout(ctx, retryTimeout)
	defer cancel()
	var lastFailure error
	for {
		time.Sleep(requestPause)
		c.serverIndex = (c.serverIndex + 1) % len(c.serverURLs)
		request, err := http.NewRequestWithContext(ctx, method, c.serverURLs[c.serverIndex]+path, bytes.NewReader(payload))
		if err != nil {
			return err
		}
		request.Header = http.Header{"Authorization": {"Bearer " + c.token}, "Content-Type": {contentType}}

		start := time.Now()
		failure := sendOnce(request, result)
		c.statistics.record(time.Since(start), failure)
		if failure == nil {
			return nil
		}
		if ctx.Err() != nil {
			return fmt.Errorf("%s %s was not acknowledged: %w", method, path, errors.Join(lastFailure, ctx.Err()))
		}
		lastFailure = failure
	}
}

// sendOnce returns an error whose text is the same for every failure of one kind.
func sendOnce(request *http.Request, result any) error {
	response, err := httpClient.Do(request)
	if err != nil {
		return errors.New(connectionFailure)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return errors.New(connectionFailure)
	}

	if response.StatusCode >= http.StatusBadRequest {
		var refusal api.Error
		if err := json.Unmarshal(body, &refusal); err != nil {
			return fmt.Errorf("%d without an error object", response.StatusCode)
		}
		return fmt.Errorf("%d %s: %s", response.StatusCode, refusal.Code, refusal.Message)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}
