package notification

import "koyoi.app/server/internal/model"

// Publisher sends notifications to their recipients' sockets.
type Publisher interface {
	PublishNotifications(keys []model.NotificationKey)
}

// PushScheduler starts the job that sends pending pushes.
type PushScheduler interface {
	EnqueueSend()
}

// Notifier hands new notifications to sockets and push.
type Notifier struct {
	Publisher Publisher
	Pushes    PushScheduler
}

// Deliver never blocks. Call it after the notifications are committed.
func (n *Notifier) Deliver(notifications []model.CreatedNotification) {
	keys := make([]model.NotificationKey, len(notifications))
	hasPendingPush := false
	for index, notification := range notifications {
		keys[index] = notification.NotificationKey
		hasPendingPush = hasPendingPush || notification.HasPendingPush
	}
	n.Publisher.PublishNotifications(keys)
	if hasPendingPush {
		n.Pushes.EnqueueSend()
	}
}
