package apptest

import (
	"log/slog"
	"strings"
	"sync"
	"testing"

	"koyoi.app/server/internal/logging"
)

// LogBuffer collects log lines from several goroutines.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

// newLogger writes production logs to buffer. A failed test also prints its warnings, with their errors unredacted.
func newLogger(t testing.TB, buffer *LogBuffer) *slog.Logger {
	warnings := &LogBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server warnings:\n" + warnings.String())
		}
	})
	return slog.New(slog.NewMultiHandler(
		logging.NewHandler(buffer),
		slog.NewTextHandler(warnings, &slog.HandlerOptions{Level: slog.LevelWarn}),
	))
}
