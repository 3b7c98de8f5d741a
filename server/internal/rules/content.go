// Package rules decides what can be stored and what can be released. Its functions are pure.
// The app implements the release rules too, and api/rule-cases.json runs against both.
package rules

import (
	"time"

	"github.com/google/uuid"
)

// Kind distinguishes a time entry from an expense.
type Kind string

// The kinds of entry.
const (
	KindTime    Kind = "time"
	KindExpense Kind = "expense"
)

// EntryContent is the part of an entry that its author writes. Fields of the other kind are zero.
type EntryContent struct {
	ID       uuid.UUID `gorm:"primaryKey"`
	Kind     Kind
	WorkDate time.Time
	CodeIDs
	// Narrative also holds the description of an expense.
	Narrative string
	UDF       map[string]string `gorm:"serializer:json"`

	DurationMinutes  *int
	UnroundedSeconds *int
	IsBillable       bool
	TimerID          *uuid.UUID
	EarlierTimerIDs  []uuid.UUID `gorm:"column:earlier_timer_ids;serializer:json"`

	Quantity   *string
	UnitRate   *string
	ReceiptIDs []uuid.UUID `gorm:"serializer:json"`
}

// GetMinutes returns the entry's duration, or 0 if it has none.
func (c EntryContent) GetMinutes() int {
	if c.DurationMinutes == nil {
		return 0
	}
	return *c.DurationMinutes
}

// getNarrativeField returns the API's name for Narrative.
func (c EntryContent) getNarrativeField() string {
	if c.Kind == KindExpense {
		return "description"
	}
	return "narrative"
}
