package apptest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/config"
)

// WithRedisOutage points the instance at a port that closes every connection.
func WithRedisOutage(t testing.TB) Option {
	t.Helper()
	listener := Listen(t)
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			connection.Close()
		}
	}()
	return func(cfg *config.Config, _ *app.Services) { cfg.RedisURL = "redis://" + listener.Addr().String() }
}

// Listen opens a free loopback port until the test ends. Connections to it get no answer unless the test accepts them.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

// DisconnectDatabase ends the instance's connections to PostgreSQL and refuses new ones.
func (s *Server) DisconnectDatabase() {
	s.t.Helper()
	s.Exec(`DO $$ BEGIN EXECUTE format('ALTER DATABASE %I CONNECTION LIMIT 0', current_database()); END $$`)
	const terminate = `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user ORDER BY pid = pg_backend_pid()`
	require.Error(s.t, s.DB.Exec(terminate).Error, "the statement ends its own connection last")
}
