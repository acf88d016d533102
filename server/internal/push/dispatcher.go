package push

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/model"
)

// SendJob sends a batch of pending pushes. Its scheduled runs find retries and whatever a Redis outage left unsent.
const SendJob = "push:send"

const (
	recoveryInterval = 5 * time.Second
	sendTimeout      = 10 * time.Second
	// With the doubling delay, the last attempt comes about two hours after the first.
	maxAttemptCount = 8
)

// Dispatcher sends the rows of pending_pushes.
type Dispatcher struct {
	db      *gorm.DB
	queue   *jobs.Queue
	senders Senders
	logger  *slog.Logger
}

// NewDispatcher returns a Dispatcher and registers SendJob with queue.
func NewDispatcher(db *gorm.DB, queue *jobs.Queue, senders Senders, logger *slog.Logger) *Dispatcher {
	dispatcher := &Dispatcher{db: db, queue: queue, senders: senders, logger: logger}
	queue.Schedule(SendJob, recoveryInterval, dispatcher.sendBatch)
	return dispatcher
}

// EnqueueSend runs SendJob without waiting for its schedule.
func (d *Dispatcher) EnqueueSend() {
	d.queue.Enqueue(SendJob)
}

// sendBatch leaves further batches to new jobs, so that a long backlog shares the workers with other jobs.
func (d *Dispatcher) sendBatch(ctx context.Context) error {
	db := d.db.WithContext(ctx)
	pushes, err := claimDuePushes(db)
	if err != nil || len(pushes) == 0 {
		return err
	}
	if len(pushes) == batchSize {
		d.EnqueueSend()
	}

	sendErrors := make([]error, len(pushes))
	var sends sync.WaitGroup
	for index, push := range pushes {
		if push.IsDeliverable {
			sends.Go(func() { sendErrors[index] = d.send(ctx, push) })
		}
	}
	sends.Wait()

	var finishedIDs []int64
	for index, push := range pushes {
		willRetry, err := d.handleResult(db, push, sendErrors[index])
		if err != nil {
			return fmt.Errorf("record push result: %w", err)
		}
		if !willRetry {
			finishedIDs = append(finishedIDs, push.ID)
		}
	}
	return db.Delete(&model.PendingPush{}, "id = ANY (?)", database.ToArray(finishedIDs)).Error
}

func (d *Dispatcher) send(ctx context.Context, push claimedPush) error {
	sender := d.senders[push.Platform]
	if sender == nil {
		return apperror.Unavailable("push for "+string(push.Platform), nil)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return sender.Send(ctx, push.toMessage())
}

func (d *Dispatcher) handleResult(db *gorm.DB, push claimedPush, sendError error) (willRetry bool, err error) {
	if sendError == nil {
		return false, nil
	}
	hasAttemptsLeft := push.AttemptCount < maxAttemptCount
	refusal, isRefusal := errors.AsType[*RefusalError](sendError)
	if !isRefusal {
		d.logger.Warn("push failed", "platform", push.Platform, "error", sendError)
		return hasAttemptsLeft, nil
	}
	if !refusal.UnregisteredAt.IsZero() {
		// A later registration means that the app was installed again.
		return false, db.Delete(&model.PushToken{}, "token = ? AND registered_at <= ?", push.Token, refusal.UnregisteredAt).Error
	}
	d.logger.Warn("push refused", "platform", push.Platform, "status", refusal.StatusCode, "reason", refusal.Reason)
	if refusal.RetryDelay == 0 || !hasAttemptsLeft {
		return false, nil
	}
	return true, postponePush(db, push.ID, refusal.RetryDelay)
}
