// Package realtime sends notifications and post counts over WebSockets. Redis carries changes between instances; each
// instance serves its own sockets without it.
package realtime

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

// NotificationReader loads the notifications that their recipients may see.
type NotificationReader interface {
	ReadByRecipient(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID][]api.Notification, error)
}

// Hub holds this instance's sockets. Its Publish and Disconnect methods never block; call them after the commit.
type Hub struct {
	db            *gorm.DB
	notifications NotificationReader
	logger        *slog.Logger
	clients       *registry
	bus           *bus
	// outgoing holds changes for the other instances, and undelivered those for this instance's sockets.
	outgoing    *changeQueue
	undelivered *changeQueue
}

// NewHub returns a Hub that exchanges changes with other instances on a Redis channel.
func NewHub(db *gorm.DB, notifications NotificationReader, redisClient *redis.Client, channel string, logger *slog.Logger) *Hub {
	return &Hub{
		db:            db,
		notifications: notifications,
		logger:        logger,
		clients:       newRegistry(),
		bus:           &bus{client: redisClient, channel: channel, instanceID: uuid.New(), logger: logger},
		outgoing:      newChangeQueue(),
		undelivered:   newChangeQueue(),
	}
}

// Run delivers changes until ctx ends, and then closes every socket with a close frame.
func (h *Hub) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { h.outgoing.consume(ctx, h.bus.publish) })
	loops.Go(func() { h.bus.subscribe(ctx, h.apply) })
	loops.Go(func() { h.undelivered.consume(ctx, h.deliver) })
	loops.Go(func() { h.checkSessionsPeriodically(ctx) })
	<-ctx.Done()
	h.clients.close()
	loops.Wait()
}

// PublishPostCounts sends a post's current counts to the subscribers who may see it.
func (h *Hub) PublishPostCounts(postID uuid.UUID) {
	h.publish(changes{PostIDs: []uuid.UUID{postID}})
}

// PublishNotifications sends notifications to their recipients.
func (h *Hub) PublishNotifications(keys []model.NotificationKey) {
	h.publish(changes{Notifications: keys})
}

// DisconnectSession closes the sockets of a revoked session.
func (h *Hub) DisconnectSession(sessionID uuid.UUID) {
	h.publish(changes{RevokedSessionIDs: []uuid.UUID{sessionID}})
}

// DisconnectUser closes the sockets of a banned or deleted user.
func (h *Hub) DisconnectUser(userID uuid.UUID) {
	h.publish(changes{RevokedUserIDs: []uuid.UUID{userID}})
}

func (h *Hub) publish(published changes) {
	h.apply(published)
	h.outgoing.add(published)
}

// apply closes revoked sockets at once, and queues the changes that a socket on this instance is waiting for.
func (h *Hub) apply(applied changes) {
	for _, sessionID := range applied.RevokedSessionIDs {
		disconnectRevoked(h.clients.listBySession(sessionID))
	}
	for _, userID := range applied.RevokedUserIDs {
		disconnectRevoked(h.clients.listByUser(userID))
	}

	var relevant changes
	for _, postID := range applied.PostIDs {
		if h.clients.hasSubscribers(postID) {
			relevant.PostIDs = append(relevant.PostIDs, postID)
		}
	}
	for _, key := range applied.Notifications {
		if len(h.clients.listByUser(key.RecipientID)) > 0 {
			relevant.Notifications = append(relevant.Notifications, key)
		}
	}
	h.undelivered.add(relevant)
}
