package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// clientIndex maps an id to a set of clients.
type clientIndex map[uuid.UUID]map[*client]struct{}

func (index clientIndex) add(id uuid.UUID, c *client) {
	if index[id] == nil {
		index[id] = map[*client]struct{}{}
	}
	index[id][c] = struct{}{}
}

func (index clientIndex) remove(id uuid.UUID, c *client) {
	delete(index[id], c)
	if len(index[id]) == 0 {
		delete(index, id)
	}
}

// registry holds this instance's clients.
type registry struct {
	mutex             sync.RWMutex
	subscribedPostIDs map[*client][]uuid.UUID
	byUser            clientIndex
	bySession         clientIndex
	byPost            clientIndex
	isClosed          bool
	openClients       sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{
		subscribedPostIDs: map[*client][]uuid.UUID{},
		byUser:            clientIndex{},
		bySession:         clientIndex{},
		byPost:            clientIndex{},
	}
}

// add reports false after close.
func (r *registry) add(c *client) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		return false
	}
	r.byUser.add(c.userID, c)
	r.bySession.add(c.sessionID, c)
	r.openClients.Add(1)
	return true
}

func (r *registry) remove(c *client) {
	r.subscribe(c, nil)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.subscribedPostIDs, c)
	r.byUser.remove(c.userID, c)
	r.bySession.remove(c.sessionID, c)
	r.openClients.Done()
}

// subscribe replaces the client's set of posts.
func (r *registry) subscribe(c *client, postIDs []uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, postID := range r.subscribedPostIDs[c] {
		r.byPost.remove(postID, c)
	}
	for _, postID := range postIDs {
		r.byPost.add(postID, c)
	}
	r.subscribedPostIDs[c] = postIDs
}

func (r *registry) listByUser(userID uuid.UUID) []*client { return r.list(r.byUser, userID) }
func (r *registry) listBySession(sessionID uuid.UUID) []*client {
	return r.list(r.bySession, sessionID)
}
func (r *registry) listByPost(postID uuid.UUID) []*client { return r.list(r.byPost, postID) }

func (r *registry) list(index clientIndex, id uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(index[id]))
}

func (r *registry) hasSubscribers(postID uuid.UUID) bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byPost[postID]) > 0
}

func (r *registry) listSessionIDs() []uuid.UUID {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.bySession))
}

// close refuses new clients, disconnects the others and waits for their connections to close.
func (r *registry) close() {
	r.mutex.Lock()
	r.isClosed = true
	for _, clients := range r.bySession {
		for c := range clients {
			c.disconnect(errShuttingDown)
		}
	}
	r.mutex.Unlock()
	r.openClients.Wait()
}
