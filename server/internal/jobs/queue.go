// Package jobs runs deferred and periodic work on asynq. Delivery is at least once, so every job is idempotent.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	bufferSize = 1024
	maxRetries = 5
)

// Queue holds the registered jobs. Register all of them before calling Forward or Work.
type Queue struct {
	name      string
	client    *asynq.Client
	logger    *slog.Logger
	handlers  map[string]func(ctx context.Context, payload []byte) error
	intervals map[string]time.Duration
	buffer    chan *asynq.Task
}

// NewQueue returns a Queue that enqueues through client onto the asynq queue with the given name.
func NewQueue(client *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:      name,
		client:    asynq.NewClientFromRedisClient(client),
		logger:    logger,
		handlers:  map[string]func(context.Context, []byte) error{},
		intervals: map[string]time.Duration{},
		buffer:    make(chan *asynq.Task, bufferSize),
	}
}

// Handle registers a job that takes a JSON payload. asynq retries it when run returns an error.
func Handle[Payload any](q *Queue, name string, run func(context.Context, Payload) error) {
	q.handlers[name] = func(ctx context.Context, data []byte) error {
		var payload Payload
		if err := json.Unmarshal(data, &payload); err != nil {
			return fmt.Errorf("decode the payload of job %s: %w", name, err)
		}
		return run(ctx, payload)
	}
}

// Schedule registers a job that runs once per interval across all instances. Enqueue with a nil payload runs it early.
func (q *Queue) Schedule(name string, interval time.Duration, run func(context.Context) error) {
	q.handlers[name] = func(ctx context.Context, _ []byte) error { return run(ctx) }
	q.intervals[name] = interval
}

// Enqueue requests a run without waiting for Redis. Call it after the commit. The request is lost while Redis is down,
// so a scheduled job must find the same work in PostgreSQL. A payload holds ids, never a member's text.
func (q *Queue) Enqueue(name string, payload any, options ...asynq.Option) {
	data, err := json.Marshal(payload)
	if err != nil {
		q.logger.Error("job payload is not JSON", "job", name, "error", err)
		return
	}
	defaults := []asynq.Option{asynq.Queue(q.name), asynq.MaxRetry(maxRetries)}
	select {
	case q.buffer <- asynq.NewTask(name, data, append(defaults, options...)...):
	default:
		q.logger.Warn("job dropped because the buffer is full", "job", name)
	}
}

// Forward moves the tasks of Enqueue to Redis until ctx ends.
func (q *Queue) Forward(ctx context.Context) {
	for {
		select {
		case task := <-q.buffer:
			q.submit(ctx, task)
		case <-ctx.Done():
			return
		}
	}
}

// Run runs a job in the calling goroutine.
func (q *Queue) Run(ctx context.Context, name string, payload []byte) error {
	handler, ok := q.handlers[name]
	if !ok {
		return fmt.Errorf("job %s is not registered", name)
	}
	return handler(ctx, payload)
}
