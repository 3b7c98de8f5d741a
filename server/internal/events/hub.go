package events

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// pingInterval is how often a socket is pinged and authenticated again. It is below the
	// 60-second idle timeout of common proxies.
	pingInterval = 45 * time.Second
	// maxSocketsPerUser bounds a user's memory use. Past it the oldest socket is closed, because it
	// is the most likely to be from a phone that has lost its network.
	maxSocketsPerUser = 16
)

// Subscriber is the user of a socket.
type Subscriber struct {
	FirmID string
	UserID uuid.UUID
}

// HubConfig holds the dependencies of a Hub.
type HubConfig struct {
	// DatabaseURL is for the LISTEN connection, which is outside the pool.
	DatabaseURL string
	// Authenticate returns the token's user, or an error with the reason `unauthorized`.
	Authenticate func(ctx context.Context, token string) (Subscriber, error)
	Logger       *slog.Logger
}

// Hub delivers events to the sockets of one server process.
type Hub struct {
	config HubConfig

	mutex         sync.Mutex
	socketsByUser map[uuid.UUID][]*socket
	isClosed      bool
	socketGroup   sync.WaitGroup
}

// NewHub returns a Hub, which receives no events until Run is called.
func NewHub(config HubConfig) *Hub {
	return &Hub{config: config, socketsByUser: map[uuid.UUID][]*socket{}}
}

// addSocket registers s, unless the hub is closed. The caller must then call removeSocket.
func (h *Hub) addSocket(s *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return false
	}
	sockets := h.socketsByUser[s.subscriber.UserID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].cancel()
		sockets = slices.Delete(sockets, 0, 1)
	}
	h.socketsByUser[s.subscriber.UserID] = append(sockets, s)
	h.socketGroup.Add(1)
	return true
}

func (h *Hub) removeSocket(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := s.subscriber.UserID
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(other *socket) bool { return other == s })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
	h.socketGroup.Done()
}

func (h *Hub) deliverEvent(event Event) {
	if event.UserID == uuid.Nil {
		h.visitSockets(func(s *socket) {
			if s.subscriber.FirmID == event.FirmID {
				s.topics.addItem(event.Topic)
			}
		})
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, s := range h.socketsByUser[event.UserID] {
		s.topics.addItem(event.Topic)
	}
}

func (h *Hub) visitSockets(visit func(*socket)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByUser {
		for _, s := range sockets {
			visit(s)
		}
	}
}

// closeSockets closes every socket and waits for them. http.Server.Shutdown does neither.
func (h *Hub) closeSockets() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.visitSockets(func(s *socket) { s.cancel() })
	h.socketGroup.Wait()
}
