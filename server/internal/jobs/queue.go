// Package jobs runs periodic and deferred work on asynq. A job has no payload: it finds its work in PostgreSQL, so
// Redis holds nothing that could be lost. Delivery is at least once, so every job is idempotent.
package jobs

import (
	"context"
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

type job struct {
	interval time.Duration
	run      func(context.Context) error
}

// Queue holds the jobs. Schedule all of them before calling Forward or Work.
type Queue struct {
	name      string
	client    *asynq.Client
	logger    *slog.Logger
	jobByName map[string]job
	buffer    chan string
}

// NewQueue returns a Queue that enqueues through client onto the asynq queue with the given name.
func NewQueue(client *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:      name,
		client:    asynq.NewClientFromRedisClient(client),
		logger:    logger,
		jobByName: map[string]job{},
		buffer:    make(chan string, bufferSize),
	}
}

// Schedule registers a job that runs once per interval across all instances.
func (q *Queue) Schedule(name string, interval time.Duration, run func(context.Context) error) {
	q.jobByName[name] = job{interval: interval, run: run}
}

// Enqueue requests an early run without waiting for Redis. Call it after the commit. While Redis is down the request is
// lost, and the next scheduled run does the work.
func (q *Queue) Enqueue(name string) {
	select {
	case q.buffer <- name:
	default:
		q.logger.Warn("job dropped because the buffer is full", "job", name)
	}
}

// Forward moves the requests of Enqueue to Redis until ctx ends.
func (q *Queue) Forward(ctx context.Context) {
	for {
		select {
		case name := <-q.buffer:
			q.submit(ctx, name, asynq.MaxRetry(maxRetries))
		case <-ctx.Done():
			return
		}
	}
}

// Run runs a job in the calling goroutine.
func (q *Queue) Run(ctx context.Context, name string) error {
	job, ok := q.jobByName[name]
	if !ok {
		return fmt.Errorf("job %s is not registered", name)
	}
	return job.run(ctx)
}
