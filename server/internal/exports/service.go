package exports

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/clock"
	"tenths/server/internal/entries"
	"tenths/server/internal/firms"
)

// The audit actions of this package.
const (
	// ActionCreated has the details `batchNumber`, `rowCount` and `reversalCount`.
	ActionCreated audit.Action = "export_created"
	// ActionDownloaded has the details `batchNumber` and `format`.
	ActionDownloaded audit.Action = "export_downloaded"
)

// ErrNothingToExport is returned instead of an empty batch.
var ErrNothingToExport = apperror.New(api.ErrorReasonInvalidState, "no release or reversal is pending")

// Service creates and reads export batches.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// BatchRequest asks for the firm's next batch.
type BatchRequest struct {
	Firm  firms.Firm
	Actor audit.Actor
	// CreatedBy is the actor's display name.
	CreatedBy string
	// ThroughDate, unless nil, defers entries with a later work date to a later batch. A reversal is
	// never deferred, because its correction can have an earlier date and would then be billed twice.
	ThroughDate *time.Time
}

// CreateBatch moves every pending reversal and unexported release into a new batch.
func (s *Service) CreateBatch(ctx context.Context, request BatchRequest) (Batch, error) {
	batch := Batch{FirmID: request.Firm.ID, CreatedBy: request.CreatedBy, Currency: request.Firm.Currency}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := entries.LockReleasedEntries(tx, batch.FirmID); err != nil {
			return err
		}
		// Read under the lock, so that creation times follow batch numbers.
		batch.CreatedAt = s.clock.Now().Truncate(time.Microsecond)
		if err := insertBatch(tx, &batch, request); err != nil {
			return fmt.Errorf("create export batch of firm %s: %w", batch.FirmID, err)
		}
		return audit.RecordEvent(tx, audit.Event{
			FirmID:    batch.FirmID,
			Actor:     request.Actor,
			Action:    ActionCreated,
			Details:   map[string]any{"batchNumber": batch.Number, "rowCount": batch.CountRows(), "reversalCount": batch.ReversalCount},
			CreatedAt: batch.CreatedAt,
		})
	})
	if err != nil {
		return Batch{}, err
	}
	return batch, nil
}

// RecordDownload adds to the audit log that actor reads batch. format is empty for the integration API.
func (s *Service) RecordDownload(ctx context.Context, batch Batch, format Format, actor audit.Actor) error {
	return audit.RecordEvent(s.db.WithContext(ctx), audit.Event{
		FirmID:    batch.FirmID,
		Actor:     actor,
		Action:    ActionDownloaded,
		Details:   map[string]any{"batchNumber": batch.Number, "format": format},
		CreatedAt: s.clock.Now(),
	})
}

func insertBatch(tx *gorm.DB, batch *Batch, request BatchRequest) (err error) {
	if batch.Number, err = loadNextNumber(tx, batch.FirmID); err != nil {
		return err
	}
	if err := insertRows(tx, *batch, request.ThroughDate); err != nil {
		return err
	}
	if batch.Totals, err = sumRows(tx, *batch); err != nil {
		return err
	}
	if batch.CountRows() == 0 {
		return ErrNothingToExport
	}
	if batch.UDFColumns, err = listUDFColumns(tx, *batch, request.Firm.UDFDefs); err != nil {
		return err
	}
	if err := tx.Create(batch).Error; err != nil {
		return err
	}
	*batch, err = loadBatch(tx, batch.FirmID, batch.Number)
	return err
}
