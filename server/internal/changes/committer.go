// Package changes commits an administrator's change to a firm: one transaction under the firm's
// lock, with its audit event, followed by a notification to connected phones.
package changes

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
)

// Author is who makes a change, and in which firm.
type Author struct {
	FirmID string
	Actor  audit.Actor
}

// Change describes what a transaction wrote.
type Change struct {
	Action  audit.Action
	Details map[string]any
	// Topic, unless empty, is published to UserID, or to the whole firm if UserID is uuid.Nil.
	Topic  events.Topic
	UserID uuid.UUID
}

// WriteFunc makes a change in tx. It returns a nil Change if the data was already as requested.
type WriteFunc func(tx *gorm.DB, firm firms.Firm) (*Change, error)

// Publisher notifies connected phones that something changed.
type Publisher interface {
	Publish(event events.Event)
}

// Committer runs changes.
type Committer struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher Publisher
}

// NewCommitter returns a Committer.
func NewCommitter(db *gorm.DB, clock clock.Clock, publisher Publisher) *Committer {
	return &Committer{db: db, clock: clock, publisher: publisher}
}

// CommitChange calls write with the locked firm, then records and publishes the change it returns.
func (c *Committer) CommitChange(ctx context.Context, author Author, write WriteFunc) error {
	var change *Change
	err := c.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		firm, err := firms.LockFirm(tx, author.FirmID)
		if err != nil {
			return err
		}
		if change, err = write(tx, firm); err != nil || change == nil {
			return err
		}
		return audit.RecordEvent(tx, audit.Event{
			FirmID: firm.ID, Actor: author.Actor, Action: change.Action, Details: change.Details, CreatedAt: c.clock.Now(),
		})
	})
	if err == nil && change != nil && change.Topic != "" {
		c.publisher.Publish(events.Event{FirmID: author.FirmID, UserID: change.UserID, Topic: change.Topic})
	}
	return err
}
