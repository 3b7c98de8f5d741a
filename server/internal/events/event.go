// Package events notifies connected phones that something changed, so that they pull. Server processes share
// events through PostgreSQL LISTEN/NOTIFY. An event carries no data, so a lost one only delays a sync.
package events

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const channelName = "tenths_events"

// Topic names what changed.
type Topic string

// The topics.
const (
	TopicEntries  Topic = "entries"
	TopicTimers   Topic = "timers"
	TopicCodes    Topic = "codes"
	TopicSettings Topic = "settings"
	// TopicSessions is not sent to phones. It makes the server authenticate their sockets again.
	TopicSessions Topic = "sessions"
)

var allTopics = []Topic{TopicSessions, TopicSettings, TopicCodes, TopicEntries, TopicTimers}

// Event is a change for one user or, if UserID is uuid.Nil, for every user of a firm.
type Event struct {
	FirmID string
	UserID uuid.UUID
	Topic  Topic
}

// Notify sends events to every server process, and waits. A server uses Publisher instead.
// Call it after the write's transaction: NOTIFY takes a database-wide lock at commit.
func Notify(ctx context.Context, db *gorm.DB, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	payloads, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode %d events: %w", len(events), err)
	}
	err = db.WithContext(ctx).
		Exec("SELECT pg_notify(?, value) FROM json_array_elements_text(?)", channelName, string(payloads)).Error
	if err != nil {
		return fmt.Errorf("notify %d events: %w", len(events), err)
	}
	return nil
}
