// Package activity records app activity events.
package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/api"
	"tenths/server/internal/users"
)

// Event is a row of activity_events.
type Event struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	FirmID     string
	Type       string
	OccurredAt time.Time
}

// TableName implements GORM's Tabler.
func (Event) TableName() string {
	return "activity_events"
}

// Service writes activity events.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// RecordActivity stores the user's events. An id that is already stored is ignored.
func (s *Service) RecordActivity(ctx context.Context, user users.User, events []api.ActivityEvent) error {
	if len(events) == 0 {
		return nil
	}
	rows := make([]Event, len(events))
	for index, event := range events {
		rows[index] = Event{UserID: user.ID, ID: event.ID, FirmID: user.FirmID, Type: event.Type, OccurredAt: event.At}
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("record activity of user %s: %w", user.ID, err)
	}
	return nil
}
