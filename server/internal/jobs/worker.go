package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"koyoi.app/server/internal/logging"
)

const (
	workerConcurrency = 4
	taskCheckInterval = 100 * time.Millisecond
	// Each interval is offered several times, so a short Redis outage does not skip it.
	submissionsPerInterval = 4
)

// Work processes tasks and submits the scheduled jobs until ctx ends. The client needs go-redis's default timeouts and
// retries: with short ones the worker spins during an outage.
func (q *Queue) Work(ctx context.Context, client *redis.Client) error {
	server := asynq.NewServerFromRedisClient(client, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(q.process)); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer server.Shutdown()

	var schedulers sync.WaitGroup
	for name, job := range q.jobByName {
		schedulers.Go(func() { q.submitPeriodically(ctx, name, job.interval) })
	}
	<-ctx.Done()
	schedulers.Wait()
	return nil
}

func (q *Queue) process(ctx context.Context, task *asynq.Task) error {
	err := q.Run(ctx, task.Type())
	if err == nil {
		return nil
	}
	q.logger.Error("job failed", "job", task.Type(), "error", err)
	return errors.New(logging.DescribeError(err)) // asynq stores the error's text in Redis.
}

// submitPeriodically runs on every instance. The task id names the interval, and asynq retains the finished task
// beyond it, so Redis accepts one submission per interval.
func (q *Queue) submitPeriodically(ctx context.Context, name string, interval time.Duration) {
	ticker := time.NewTicker(interval / submissionsPerInterval)
	defer ticker.Stop()
	for {
		taskID := fmt.Sprintf("%s:%d", name, time.Now().Truncate(interval).UnixMilli())
		q.submit(ctx, name, asynq.TaskID(taskID), asynq.Retention(2*interval), asynq.MaxRetry(0))
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

func (q *Queue) submit(ctx context.Context, name string, options ...asynq.Option) {
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(name, nil, options...), asynq.Queue(q.name))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
		q.logger.Warn("job was not enqueued", "job", name, "error", err)
	}
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
