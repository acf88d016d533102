package push

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/visibility"
)

const batchSize = 100

// Claiming a push already schedules its retry, so one that a crashed worker held is sent again.
var claimSQL = fmt.Sprintf(`WITH due AS MATERIALIZED (
		SELECT id FROM pending_pushes WHERE due_at <= now() ORDER BY due_at LIMIT %d FOR UPDATE SKIP LOCKED
	), claimed AS (
		UPDATE pending_pushes
		SET attempt_count = attempt_count + 1, due_at = now() + make_interval(secs => ? * 2 ^ attempt_count)
		WHERE id = ANY (ARRAY (SELECT id FROM due)) RETURNING *
	)
	SELECT claimed.*, notifications.type, notifications.target_id, push_tokens.token, push_tokens.platform, push_tokens.locale,
		(sessions.expires_at > now() AND (push_tokens.prefs -> notifications.type)::boolean AND %s) IS TRUE AS is_deliverable
	FROM claimed JOIN notifications ON notifications.id = claimed.notification_id %s
	LEFT JOIN push_tokens ON push_tokens.session_id = claimed.session_id
	LEFT JOIN sessions ON sessions.id = claimed.session_id`,
	batchSize, visibility.NotificationCondition("notifications.recipient_id"), visibility.NotificationJoins)

// claimedPush is a pending push with the current state of its notification and device.
type claimedPush struct {
	model.PendingPush
	Type     api.NotificationType
	TargetID uuid.UUID
	Token    string
	Platform api.Platform
	Locale   api.Locale
	// IsDeliverable is false once the session has ended, the toggle is off or the notification is no longer visible.
	IsDeliverable bool
}

func claimDuePushes(db *gorm.DB) ([]claimedPush, error) {
	var pushes []claimedPush
	if err := db.Raw(claimSQL, baseRetryDelay.Seconds()).Scan(&pushes).Error; err != nil {
		return nil, fmt.Errorf("claim pending pushes: %w", err)
	}
	return pushes, nil
}

func postponePush(db *gorm.DB, pushID int64, minDelay time.Duration) error {
	return db.Model(&model.PendingPush{}).Where("id = ?", pushID).
		Update("due_at", gorm.Expr("greatest(due_at, now() + make_interval(secs => ?))", minDelay.Seconds())).Error
}

func (p claimedPush) toMessage() Message {
	return Message{
		Token:      p.Token,
		CollapseID: p.NotificationID.String(),
		Title:      title,
		Body:       bodies[p.Locale][p.Type],
		Data:       Data{Type: p.Type, TargetID: p.TargetID},
	}
}
