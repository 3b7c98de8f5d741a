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
	ID       uuid.UUID `gorm:"primaryKey" json:"id"`
	Kind     Kind      `json:"kind"`
	WorkDate time.Time `json:"work_date"`
	CodeIDs
	// Narrative also holds the description of an expense.
	Narrative string            `json:"narrative"`
	UDF       map[string]string `gorm:"serializer:json" json:"udf"`

	DurationMinutes  *int        `json:"duration_minutes"`
	UnroundedSeconds *int        `json:"unrounded_seconds"`
	IsBillable       bool        `json:"is_billable"`
	TimerID          *uuid.UUID  `json:"timer_id"`
	EarlierTimerIDs  []uuid.UUID `gorm:"column:earlier_timer_ids;serializer:json" json:"earlier_timer_ids"`

	Quantity   *string     `json:"quantity"`
	UnitRate   *string     `json:"unit_rate"`
	ReceiptIDs []uuid.UUID `gorm:"serializer:json" json:"receipt_ids"`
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
