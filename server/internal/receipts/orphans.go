package receipts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/mutations"
)

// OrphanRetention is how long a receipt is kept after DeleteOrphans first finds it unreferenced.
// It covers Undo and unresolved conflicts. A phone that is offline for longer uploads its copy again.
const OrphanRetention = 30 * 24 * time.Hour

const referencedCondition = `EXISTS (
	SELECT FROM entries, jsonb_array_elements_text(entries.receipt_ids) AS reference (id)
	WHERE entries.receipt_ids <> '[]' AND NOT entries.is_deleted
		AND receipts.is_stored AND entries.user_id = receipts.user_id AND reference.id::uuid = receipts.id
)`

// DeleteOrphans deletes the receipts and failed uploads that have been unreferenced for
// OrphanRetention, and returns their count. It is meant to run daily, and is safe to run
// concurrently or after a failure.
func (s *Service) DeleteOrphans(ctx context.Context) (deletedCount int, err error) {
	if !s.IsEnabled() {
		return 0, nil
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := markOrphans(db, now); err != nil {
		return 0, err
	}
	cutoff := now.Add(-OrphanRetention)
	var userIDs []uuid.UUID
	if err := db.Model(&receipt{}).Where("orphaned_at <= ?", cutoff).Distinct().Pluck("user_id", &userIDs).Error; err != nil {
		return 0, fmt.Errorf("list users with orphaned receipts: %w", err)
	}

	for _, userID := range userIDs {
		objectKeys, err := expireOrphans(db, userID, cutoff)
		if err != nil {
			return deletedCount, err
		}
		for _, objectKey := range objectKeys {
			if err := s.deleteReceipt(ctx, objectKey); err != nil {
				return deletedCount, fmt.Errorf("delete orphaned receipt: %w", err)
			}
			deletedCount++
		}
	}
	return deletedCount, nil
}

func markOrphans(db *gorm.DB, now time.Time) error {
	err := db.Exec("UPDATE receipts SET orphaned_at = NULL WHERE orphaned_at IS NOT NULL AND " + referencedCondition).Error
	if err != nil {
		return fmt.Errorf("unmark referenced receipts: %w", err)
	}
	err = db.Exec("UPDATE receipts SET orphaned_at = ? WHERE orphaned_at IS NULL AND NOT "+referencedCondition, now).Error
	if err != nil {
		return fmt.Errorf("mark orphaned receipts: %w", err)
	}
	return nil
}

// expireOrphans hides the user's orphans from releases and returns their object keys. It holds the
// lock that a push holds, so that no entry is released with a receipt that is about to be deleted.
func expireOrphans(db *gorm.DB, userID uuid.UUID, cutoff time.Time) ([]string, error) {
	var objectKeys []string
	err := db.Transaction(func(tx *gorm.DB) error {
		if _, err := mutations.IncrementCounter(tx, userID); err != nil {
			return err
		}
		return tx.Raw(`
			UPDATE receipts SET is_stored = false
			WHERE user_id = ? AND orphaned_at <= ? AND NOT `+referencedCondition+`
			RETURNING object_key`, userID, cutoff).Scan(&objectKeys).Error
	})
	if err != nil {
		return nil, fmt.Errorf("expire receipts of user %s: %w", userID, err)
	}
	return objectKeys, nil
}

// deleteReceipt deletes the row last, so that the next run repeats an interrupted deletion.
func (s *Service) deleteReceipt(ctx context.Context, objectKey string) error {
	if err := s.objects.DeleteObject(ctx, objectKey); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Delete(&receipt{ObjectKey: objectKey}).Error
}
