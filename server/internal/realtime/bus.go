package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// bus exchanges changes with the other instances. Changes published during a Redis outage are lost.
type bus struct {
	client     *redis.Client
	channel    string
	instanceID uuid.UUID
	logger     *slog.Logger
}

type envelope struct {
	SenderID uuid.UUID `json:"sender_id"`
	Changes  changes   `json:"changes"`
}

func (b *bus) publish(ctx context.Context, published changes) {
	payload, err := json.Marshal(envelope{SenderID: b.instanceID, Changes: published})
	if err == nil {
		err = b.client.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil && ctx.Err() == nil {
		b.logger.Warn("realtime changes were not published", "change_count", published.size(), "error", err)
	}
}

// subscribe passes the other instances' changes to apply until ctx ends. go-redis resubscribes after an outage.
func (b *bus) subscribe(ctx context.Context, apply func(changes)) {
	subscription := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var received envelope
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			b.logger.Error("realtime message is not an envelope", "error", err)
		} else if received.SenderID != b.instanceID {
			apply(received.Changes)
		}
	}
}
