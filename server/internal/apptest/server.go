// Package apptest runs the real server for a test, with its own database, Redis namespace and media directory.
package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/passkey"
)

// Option changes the configuration or the services before an instance starts.
type Option func(*config.Config, *app.Services)

// WithWorker runs the asynq worker and scheduler. Without it a job runs only through RunJob.
func WithWorker(cfg *config.Config, _ *app.Services) {
	cfg.RunsJobs = true
}

// Server is a running instance.
type Server struct {
	App      *app.App
	DB       *gorm.DB
	URL      string
	Config   config.Config
	Services app.Services
	// Guest sends requests without a token.
	Guest *Client
	// Logs holds what the production logger writes.
	Logs *LogBuffer
	// Stop shuts the instance down gracefully. The end of the test does so too.
	Stop func()

	t          testing.TB
	httpClient *http.Client
}

// New starts an instance on an empty, migrated database.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	cfg, err := config.Load(map[string]string{
		"DATABASE_URL":       NewDatabase(t),
		"DATABASE_POOL_SIZE": "8",
		"REDIS_URL":          getRedisURL(),
		"REDIS_NAMESPACE":    NewRedisNamespace(t),
		"MEDIA_DIRECTORY":    t.TempDir(),
		"RUN_JOBS":           "false",
		"PUBLIC_URL":         "http://localhost",
		"SESSION_SECRET":     rand.Text() + rand.Text(),
		"EMAIL_HASH_KEY":     rand.Text() + rand.Text(),
		"OPERATOR_NAME":      "Example Operator",
		"CONTACT_EMAIL":      "contact@example.com",
		"SMTP_HOST":          "localhost",
		"SMTP_FROM":          "signin@example.com",
	})
	require.NoError(t, err)
	var services app.Services
	services.Mailer = fake.NewMailer(io.Discard)
	services.IsRedirectAllowed = passkey.IsAppRedirect
	return start(t, cfg, services, options)
}

// NewInstance starts another instance on the same database, Redis namespace, media directory and services.
func (s *Server) NewInstance(options ...Option) *Server {
	s.t.Helper()
	return start(s.t, s.Config, s.Services, options)
}

// RunJob runs a scheduled job once and requires it to succeed.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.Run(s.t.Context(), name))
}

// Exec runs a statement that arranges a state which the API cannot reach, such as an old timestamp.
func (s *Server) Exec(statement string, values ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, values...).Error)
}

// CountRows counts the rows of a FROM clause, such as "likes WHERE post_id = ?".
func (s *Server) CountRows(from string, values ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.DB.Raw("SELECT count(*) FROM "+from, values...).Scan(&rowCount).Error)
	return rowCount
}

func start(t testing.TB, cfg config.Config, services app.Services, options []Option) *Server {
	t.Helper()
	listener := Listen(t)
	cfg.PublicURL = url.URL{Scheme: "http", Host: fmt.Sprintf("localhost:%d", listener.Addr().(*net.TCPAddr).Port)}
	for _, option := range options {
		option(&cfg, &services)
	}

	logs := &LogBuffer{}
	instance, err := app.New(t.Context(), cfg, services, newLogger(t, logs))
	require.NoError(t, err)

	server := &Server{
		App: instance, DB: instance.DB, URL: "http://" + listener.Addr().String(), Config: cfg, Services: services,
		Logs: logs, t: t, httpClient: newHTTPClient(),
	}
	server.Guest = server.NewClient("")

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, instance.Serve(ctx, listener))
	}()
	server.Stop = func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		<-stopped
	}
	t.Cleanup(func() {
		server.Stop()
		assert.NoError(t, instance.Close())
	})
	return server
}

func getRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), config.LocalRedisURL)
}
