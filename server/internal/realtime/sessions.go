package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/database"
)

const sessionCheckInterval = 5 * time.Second

const revokedSessionsSQL = `SELECT connected.id FROM unnest(CAST(? AS uuid[])) connected (id)
	WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = connected.id AND sessions.expires_at > now())`

// checkSessionsPeriodically catches what no Disconnect call announces: an expired session, a ban from the database
// console, and a revocation on another instance during a Redis outage.
func (h *Hub) checkSessionsPeriodically(ctx context.Context) {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := h.checkSessions(ctx); err != nil && ctx.Err() == nil {
				h.logger.Warn("socket sessions were not checked", "error", err)
			}
		}
	}
}

func (h *Hub) checkSessions(ctx context.Context) error {
	connectedIDs := h.clients.listSessionIDs()
	if len(connectedIDs) == 0 {
		return nil
	}
	var revokedIDs []uuid.UUID
	if err := h.db.WithContext(ctx).Raw(revokedSessionsSQL, database.ToArray(connectedIDs)).Scan(&revokedIDs).Error; err != nil {
		return err
	}
	h.apply(changes{RevokedSessionIDs: revokedIDs})
	return nil
}

func disconnectRevoked(clients []*client) {
	for _, c := range clients {
		c.disconnect(errSessionRevoked)
	}
}
