package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	reconnectDelay = time.Second
	// After listenIdleTimeout without a notification the connection is pinged, which detects a
	// network failure that left it half open.
	listenIdleTimeout = 30 * time.Second
	databaseTimeout   = 10 * time.Second
)

// Run delivers the events of every server process until ctx ends, then closes the sockets.
// It reconnects when the database connection fails.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeSockets()
	for {
		err := h.listenForEvents(ctx)
		if ctx.Err() != nil {
			return
		}
		h.config.Logger.WarnContext(ctx, "event listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listenForEvents(ctx context.Context) error {
	connectContext, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, h.config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(connectContext, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on %s: %w", channelName, err)
	}

	// PostgreSQL keeps no events for an absent listener, so any topic may have changed.
	h.visitSockets(func(s *socket) {
		for _, topic := range allTopics {
			s.topics.addItem(topic)
		}
	})
	for {
		if err := h.receiveEvent(ctx, connection); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, databaseTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}

	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	h.deliverEvent(event)
	return nil
}
