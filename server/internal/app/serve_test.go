package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

func TestShutdownLetsAnOpenRequestFinish(t *testing.T) {
	server := apptest.New(t)
	started, released := make(chan struct{}), make(chan struct{})
	server.App.Echo.GET("/slow", func(c *echo.Context) error {
		close(started)
		<-released
		return c.NoContent(http.StatusNoContent)
	})
	responses := make(chan *apptest.Response)
	go func() { responses <- server.Guest.Get("/slow") }()
	<-started

	go server.Stop()
	require.Eventually(t, func() bool { return !isListening(t, server) }, 10*time.Second, 10*time.Millisecond)
	close(released)

	(<-responses).RequireStatus(http.StatusNoContent)
}

func TestResponsesAreNotCached(t *testing.T) {
	response := apptest.New(t).NewMember("hana").Get("/feeds/new")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func isListening(t *testing.T, server *apptest.Server) bool {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	if err != nil {
		return false
	}
	connection.Close()
	return true
}
