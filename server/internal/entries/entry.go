// Package entries stores time and expense entries, and owns their release and rejection.
package entries

import (
	"time"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/rules"
)

// Entry is a row of entries: the author's content, and the state that only the server writes.
type Entry struct {
	UserID uuid.UUID `gorm:"primaryKey" json:"user_id"`
	FirmID string    `json:"firm_id"`
	rules.EntryContent
	Amount *string `json:"amount"`

	Version         int64             `json:"version"`
	Status          api.EntryStatus   `json:"status"`
	IsDeleted       bool              `json:"is_deleted"`
	WasRejected     bool              `json:"was_rejected"`
	RejectReason    *string           `json:"reject_reason"`
	Violations      []api.Violation   `gorm:"serializer:json" json:"violations"`
	ReleaseCount    int               `json:"release_count"`
	ReleaseWarnings []api.WarningType `gorm:"serializer:json" json:"release_warnings"`
	CreatedAt       time.Time         `json:"created_at"`
	UpdatedAt       time.Time         `gorm:"autoUpdateTime:false" json:"updated_at"`
	ReleasedAt      *time.Time        `json:"released_at"`
	// SplitFromID is the entry that this one was split from. It never changes.
	SplitFromID *uuid.UUID `json:"split_from_id"`
	// ExportBatchNumber is the batch that holds the latest release. An edit resets it.
	ExportBatchNumber *int `json:"export_batch_number"`
}
