package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"time"

	"github.com/stretchr/testify/assert"
)

const clientTimeout = time.Minute

// Object is a JSON object, for a request body that the generated types cannot express or make long.
type Object = map[string]any

// Client sends requests with one token. Its methods may be called from several goroutines.
type Client struct {
	Token  string
	server *Server
}

// NewClient returns a client for token, which may come from another instance.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON, or without a body when it is nil.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put is Post for PUT.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch is Post for PATCH.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON is Post for any method.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	data, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, data)
}

// Send sends body as it is. It fails the test when a JSON response does not match the OpenAPI file.
func (c *Client) Send(method, path string, header http.Header, body []byte) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	if !assert.NoError(t, err) {
		return &Response{t: t}
	}
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.server.httpClient.Do(request)
	if !assert.NoError(t, err) {
		return &Response{t: t}
	}
	defer httpResponse.Body.Close()
	data, err := io.ReadAll(httpResponse.Body)
	assert.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: data, t: t}
	assert.NoError(t, checkContract(request, response), "%s %s", method, path)
	return response
}

// SendConcurrently calls send from count goroutines that start together, and returns the responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	start := make(chan struct{})
	var senders sync.WaitGroup
	for index := range count {
		senders.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	senders.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}

func newHTTPClient() *http.Client {
	return &http.Client{
		Transport:     &http.Transport{},
		Timeout:       clientTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}
