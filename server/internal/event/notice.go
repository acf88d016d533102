package event

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/model"
)

// NoticeJob notifies every member of each active event. It reads the events table, so it also finds rows that the
// database console created and a notice that a crash interrupted.
const NoticeJob = "event:notice"

const (
	noticeInterval  = 15 * time.Second
	noticeBatchSize = 1000
)

const createNoticesSQL = `SELECT notification.*
	FROM unnest(CAST(? AS uuid[])) recipients (id), create_notification('event', recipients.id, event => ?) notification`

// Notifier delivers committed notifications.
type Notifier interface {
	Deliver(notifications []model.CreatedNotification)
}

// RegisterNoticeJob schedules NoticeJob.
func RegisterNoticeJob(queue *jobs.Queue, db *gorm.DB, notifier Notifier) {
	queue.Schedule(NoticeJob, noticeInterval, func(ctx context.Context) error {
		return sendNotices(db.WithContext(ctx), notifier)
	})
}

// sendNotices commits each batch together with the event's progress, so that every member is notified exactly once.
func sendNotices(db *gorm.DB, notifier Notifier) error {
	for {
		var notifications []model.CreatedNotification
		err := db.Transaction(func(tx *gorm.DB) error {
			event, err := lockUnannouncedEvent(tx)
			if err != nil {
				return err
			}
			notifications, err = createNoticeBatch(tx, event)
			return err
		})
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("create event notices: %w", err)
		}
		notifier.Deliver(notifications)
	}
}

// lockUnannouncedEvent skips an event that another run of the job is working on.
func lockUnannouncedEvent(tx *gorm.DB) (model.Event, error) {
	var event model.Event
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
		Where("notice_completed_at IS NULL AND starts_at <= now() AND ends_at > now()").Take(&event).Error
	return event, err
}

func createNoticeBatch(tx *gorm.DB, event model.Event) ([]model.CreatedNotification, error) {
	var recipientIDs []uuid.UUID
	err := tx.Model(&model.User{}).Where("id > ? AND status = 'active' AND handle IS NOT NULL", event.NoticeLastUserID).
		Order("id").Limit(noticeBatchSize).Pluck("id", &recipientIDs).Error
	if err != nil {
		return nil, err
	}
	if len(recipientIDs) == 0 {
		return nil, tx.Model(&event).Update("notice_completed_at", gorm.Expr("now()")).Error
	}

	var notifications []model.CreatedNotification
	if err := tx.Raw(createNoticesSQL, database.ToArray(recipientIDs), event.ID).Scan(&notifications).Error; err != nil {
		return nil, err
	}
	return notifications, tx.Model(&event).Update("notice_last_user_id", recipientIDs[len(recipientIDs)-1]).Error
}
