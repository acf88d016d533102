package realtime

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"koyoi.app/server/internal/model"
)

// maxQueueSize bounds a queue's memory while its consumer is blocked by an outage.
const maxQueueSize = 100_000

// changes lists what has changed, by id only. Each instance reads the content from PostgreSQL when it delivers, so no
// text reaches Redis, counts never arrive out of order, and visibility is current.
type changes struct {
	PostIDs           []uuid.UUID             `json:"post_ids,omitempty"`
	Notifications     []model.NotificationKey `json:"notifications,omitempty"`
	RevokedSessionIDs []uuid.UUID             `json:"revoked_session_ids,omitempty"`
	RevokedUserIDs    []uuid.UUID             `json:"revoked_user_ids,omitempty"`
}

func (c changes) size() int {
	return len(c.PostIDs) + len(c.Notifications) + len(c.RevokedSessionIDs) + len(c.RevokedUserIDs)
}

// changeQueue merges the changes of many producers into batches for one consumer.
type changeQueue struct {
	mutex   sync.Mutex
	pending changes
	ready   chan struct{}
}

func newChangeQueue() *changeQueue {
	return &changeQueue{ready: make(chan struct{}, 1)}
}

// add never blocks. A full queue drops the changes; clients catch up over HTTP.
func (q *changeQueue) add(added changes) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if added.size() == 0 || q.pending.size() >= maxQueueSize {
		return
	}
	if q.pending.size() == 0 {
		q.ready <- struct{}{}
	}
	q.pending.PostIDs = append(q.pending.PostIDs, added.PostIDs...)
	q.pending.Notifications = append(q.pending.Notifications, added.Notifications...)
	q.pending.RevokedSessionIDs = append(q.pending.RevokedSessionIDs, added.RevokedSessionIDs...)
	q.pending.RevokedUserIDs = append(q.pending.RevokedUserIDs, added.RevokedUserIDs...)
}

// consume passes each batch to handleBatch until ctx ends.
func (q *changeQueue) consume(ctx context.Context, handleBatch func(context.Context, changes)) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-q.ready:
			q.mutex.Lock()
			batch := q.pending
			q.pending = changes{}
			q.mutex.Unlock()
			handleBatch(ctx, batch)
		}
	}
}
