package app_test

import (
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

const secretText = "秘密の片思い"

// readLogs stops the server first, because a request is logged after its response.
func readLogs(server *apptest.Server) string {
	server.Stop()
	return server.Logs.String()
}

func TestRequestLogHoldsThePatternStatusDurationAndID(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	response := hana.Get("/users/" + hana.ID.String())

	var line map[string]any
	requestLine := regexp.MustCompile(`.*"msg":"request".*`).FindString(readLogs(server))
	require.NoError(t, json.Unmarshal([]byte(requestLine), &line))
	assert.ElementsMatch(t, []string{"time", "level", "msg", "method", "route", "status", "duration_us", "request_id"}, slices.Collect(maps.Keys(line)))
	assert.Subset(t, line, map[string]any{"route": "/users/:id", "status": 200.0, "request_id": response.Header.Get("X-Request-Id")})
}

func TestLogsHoldNoTextTokenAddressOrIP(t *testing.T) {
	server := apptest.New(t)
	hana := server.SignUp("hana@example.com", "hana_22")
	post := hana.CreatePost(secretText)
	hana.Comment(post.ID, secretText)
	hana.Get("/search/posts?q=" + secretText).RequireSuccess()
	hana.Get("/" + secretText).RequireError(api.ErrorCodeNotFound)
	hana.Patch("/me", apptest.Object{secretText: 1}).RequireInvalid(secretText)
	hana.OpenSocket()

	logs := readLogs(server)

	require.Contains(t, logs, "/search/posts")
	for _, secret := range []string{secretText, "%E7", hana.Token, "example.com", "hana_22", hana.ID.String(), post.ID.String(), "127.0.0.1"} {
		assert.NotContains(t, logs, secret)
	}
}

func TestDatabaseErrorIsLoggedWithoutItsValues(t *testing.T) {
	server := apptest.New(t)
	server.Exec("ALTER TABLE posts ADD CHECK (body::integer > 0)") // PostgreSQL quotes the body that it cannot cast.

	response := server.NewMember("hana").Post("/posts", apptest.BuildPost(secretText))

	response.RequireError(api.ErrorCodeInternalError)
	logs := readLogs(server)
	assert.Contains(t, logs, "SQLSTATE 22P02")
	assert.NotContains(t, logs+string(response.Body), secretText)
}

func TestPanicIsLoggedWithoutItsValue(t *testing.T) {
	server := apptest.New(t)
	server.App.Echo.GET("/panic", func(*echo.Context) error { panic(secretText) })

	server.Guest.Get("/panic").RequireError(api.ErrorCodeInternalError)

	logs := readLogs(server)
	assert.Contains(t, logs, "logs_test.go")
	assert.NotContains(t, logs, secretText)
}
