// Package audit writes the firm's audit log. A trigger makes its table append-only.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Action names what happened. Each feature declares its own.
type Action string

// Actor is a user, or a label such as the name of an API key.
type Actor struct {
	UserID *uuid.UUID
	Label  string
}

// Event is one row of the log. One event covers a whole batch, and Details holds no narrative.
type Event struct {
	ID        int64
	FirmID    string
	Actor     Actor `gorm:"embedded;embeddedPrefix:actor_"`
	Action    Action
	Details   map[string]any `gorm:"serializer:json"`
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Event) TableName() string {
	return "audit_events"
}

// RecordEvent appends event in tx, the transaction that makes the change.
func RecordEvent(tx *gorm.DB, event Event) error {
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("record audit event %s: %w", event.Action, err)
	}
	return nil
}
