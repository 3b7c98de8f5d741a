package cursor

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/events"
)

// CheckEpoch refuses a request that was built before the last ResetSync.
func CheckEpoch(firmEpoch, requestEpoch string) error {
	if requestEpoch != firmEpoch {
		return apperror.New(api.ErrorReasonSyncEpochChanged, "syncEpoch has changed; pull everything before pushing")
	}
	return nil
}

// ResetSync replaces every firm's sync epoch after a database restore, so that each phone compares
// its entries with the server's before it pushes again.
func ResetSync(ctx context.Context, db *gorm.DB) error {
	var firmIDs []string
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The restore reverted the counters. The Unix time in milliseconds exceeds every version
		// issued before it, so no version that a phone holds is issued again for other content.
		err := tx.Exec(`UPDATE users
			SET change_counter = greatest(change_counter, (extract(epoch FROM now()) * 1000)::bigint)`).Error
		if err != nil {
			return err
		}
		return tx.Raw("UPDATE firms SET sync_epoch = gen_random_uuid() RETURNING id").Find(&firmIDs).Error
	})
	if err != nil {
		return fmt.Errorf("reset sync epochs: %w", err)
	}

	batch := make([]events.Event, len(firmIDs))
	for index, firmID := range firmIDs {
		batch[index] = events.Event{FirmID: firmID, Topic: events.TopicSettings}
	}
	return events.Notify(ctx, db, batch...)
}
