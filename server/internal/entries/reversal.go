package entries

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// pendingReversal is a row of pending_reversals, which the next export batch consumes.
type pendingReversal struct {
	FirmID        string
	UserID        uuid.UUID
	EntryID       uuid.UUID
	ReleaseNumber int
	Reason        string
}

// LockReleasedEntries takes the firm's lock until tx ends. Exports and rejections, the only writers
// of a released entry, call it first. Pushes do not, so a long export delays no phone.
func LockReleasedEntries(tx *gorm.DB, firmID string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "released_entries:"+firmID).Error; err != nil {
		return fmt.Errorf("lock released entries of firm %s: %w", firmID, err)
	}
	return nil
}

// queueReversals records a reversal for each of rejected that is already in an export batch.
func queueReversals(tx *gorm.DB, rejected []Entry) error {
	var reversals []pendingReversal
	for _, entry := range rejected {
		if entry.ExportBatchNumber != nil {
			reversals = append(reversals, pendingReversal{
				FirmID:        entry.FirmID,
				UserID:        entry.UserID,
				EntryID:       entry.ID,
				ReleaseNumber: entry.ReleaseCount,
				Reason:        *entry.RejectReason,
			})
		}
	}
	if len(reversals) == 0 {
		return nil
	}
	if err := tx.Create(&reversals).Error; err != nil {
		return fmt.Errorf("queue %d reversals: %w", len(reversals), err)
	}
	return nil
}
