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
	UserID uuid.UUID `gorm:"primaryKey"`
	FirmID string
	rules.EntryContent
	Amount *string

	Version         int64
	Status          api.EntryStatus
	IsDeleted       bool
	WasRejected     bool
	RejectReason    *string
	Violations      []api.Violation `gorm:"serializer:json"`
	ReleaseCount    int
	ReleaseWarnings []api.WarningType `gorm:"serializer:json"`
	CreatedAt       time.Time
	UpdatedAt       time.Time `gorm:"autoUpdateTime:false"`
	ReleasedAt      *time.Time
	// ExportBatchNumber is the batch that holds the latest release. An edit resets it.
	ExportBatchNumber *int
}
