package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/jobs"
)

const (
	timeout      = 30 * time.Second
	pollInterval = 20 * time.Millisecond
	// No test crosses the boundary of an interval this long.
	century = 100 * 365 * 24 * time.Hour
)

func newQueue(t *testing.T, name string) *jobs.Queue {
	t.Helper()
	return jobs.NewQueue(apptest.NewRedisClient(t), name, slog.New(slog.DiscardHandler))
}

func startQueue(t *testing.T, queue *jobs.Queue) {
	t.Helper()
	client := apptest.NewRedisClient(t)
	var loops sync.WaitGroup
	loops.Go(func() { queue.Forward(t.Context()) })
	loops.Go(func() { assert.NoError(t, queue.Work(t.Context(), client)) })
	t.Cleanup(loops.Wait)
}

func waitForCount(t *testing.T, channel chan struct{}, expected int) {
	t.Helper()
	require.Eventually(t, func() bool { return len(channel) >= expected }, timeout, pollInterval)
}

// scheduleRecorder schedules the job "tick", which reports each run on runs.
func scheduleRecorder(queue *jobs.Queue, interval time.Duration, runs chan struct{}) {
	queue.Schedule("tick", interval, func(context.Context) error {
		runs <- struct{}{}
		return nil
	})
}

func TestEnqueueRunsAJobBeforeItsNextInterval(t *testing.T) {
	queue := newQueue(t, apptest.NewRedisNamespace(t))
	runs := make(chan struct{}, 2)
	scheduleRecorder(queue, century, runs)
	startQueue(t, queue)
	waitForCount(t, runs, 1)

	queue.Enqueue("tick")

	waitForCount(t, runs, 2)
}

func TestScheduledJobRepeats(t *testing.T) {
	queue := newQueue(t, apptest.NewRedisNamespace(t))
	runs := make(chan struct{}, 1000)
	scheduleRecorder(queue, 100*time.Millisecond, runs)

	startQueue(t, queue)

	waitForCount(t, runs, 2)
}

func TestScheduledJobRunsOncePerIntervalAcrossInstances(t *testing.T) {
	name := apptest.NewRedisNamespace(t)
	inspector := asynq.NewInspectorFromRedisClient(apptest.NewRedisClient(t))
	runs := make(chan struct{}, 10)
	for range 3 {
		queue := newQueue(t, name)
		scheduleRecorder(queue, century, runs)
		startQueue(t, queue)
	}

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		info, err := inspector.GetQueueInfo(name)
		require.NoError(t, err)
		assert.Equal(t, []int{1, 1}, []int{info.Completed, info.Size})
	}, timeout, pollInterval)
	assert.Len(t, runs, 1)
}

func TestRedisHoldsNoTextOfAFailure(t *testing.T) {
	name := apptest.NewRedisNamespace(t)
	inspector := asynq.NewInspectorFromRedisClient(apptest.NewRedisClient(t))
	queue := newQueue(t, name)
	queue.Schedule("fail", century, func(context.Context) error { return errors.New("a member's text") })

	startQueue(t, queue)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		tasks, err := inspector.ListArchivedTasks(name)
		require.NoError(t, err)
		require.Len(t, tasks, 1)
		assert.Equal(t, "*errors.errorString", tasks[0].LastErr)
	}, timeout, pollInterval)
}

func TestEnqueueDropsJobsInsteadOfBlocking(t *testing.T) {
	logs := &apptest.LogBuffer{}
	queue := jobs.NewQueue(apptest.NewRedisClient(t), "unused", slog.New(slog.NewTextHandler(logs, nil)))

	for range 2000 {
		queue.Enqueue("tick")
	}

	assert.Contains(t, logs.String(), "job dropped")
}
