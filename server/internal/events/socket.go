package events

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

const (
	// CloseUnauthorized is the close code for a token that was revoked or has expired.
	CloseUnauthorized = 4401

	writeTimeout = 10 * time.Second
	pongTimeout  = 30 * time.Second
	// maxMessageBytes limits what a client sends. The protocol has no client messages.
	maxMessageBytes = 256
)

var errUnauthorized = errors.New("the socket's token is no longer valid")

type message struct {
	Topic Topic `json:"topic"`
}

// socket is one phone's connection, with one reader goroutine and one writer goroutine.
type socket struct {
	config     HubConfig
	subscriber Subscriber
	token      string
	topics     *queue[Topic]
	// cancel ends serveConnection.
	cancel     context.CancelFunc
	connection *websocket.Conn
}

func (s *socket) serveConnection(ctx context.Context) {
	go s.readUntilClosed()

	closeCode := websocket.CloseGoingAway
	if errors.Is(s.writeUntilClosed(ctx), errUnauthorized) {
		closeCode = CloseUnauthorized
	}
	// Both fail if the peer has disconnected, which needs no handling.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = s.connection.Close()
}

// readUntilClosed discards messages. Reading is what processes pongs and the peer's close frame.
func (s *socket) readUntilClosed() {
	defer s.cancel()
	extendDeadline := func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(pingInterval + pongTimeout))
	}
	s.connection.SetReadLimit(maxMessageBytes)
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

func (s *socket) writeUntilClosed(ctx context.Context) error {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-s.topics.ready:
			err = s.handleTopics(ctx)
		case <-ticker.C:
			// No event announces an expiry, and the event of a revocation can be lost.
			s.topics.addItem(TopicSessions)
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	return err
}

func (s *socket) handleTopics(ctx context.Context) error {
	for _, topic := range s.topics.takeItems() {
		if topic == TopicSessions {
			if s.isUnauthorized(ctx) {
				return errUnauthorized
			}
			continue
		}
		if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		if err := s.connection.WriteJSON(message{Topic: topic}); err != nil {
			return err
		}
	}
	return nil
}

// isUnauthorized is false when the check itself fails: a database outage must not sign a phone out.
func (s *socket) isUnauthorized(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	_, err := s.config.Authenticate(ctx, s.token)
	return apperror.GetReason(err) == api.ErrorReasonUnauthorized
}
