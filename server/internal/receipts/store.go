package receipts

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Key identifies a receipt.
type Key struct {
	FirmID string
	UserID uuid.UUID
	ID     uuid.UUID
}

// receipt is a row of receipts: one attempt to upload the image of a Key.
type receipt struct {
	ObjectKey string `gorm:"primaryKey"`
	Key
	ContentType string
	SizeBytes   int64
	IsStored    bool
	CreatedAt   time.Time
	OrphanedAt  *time.Time
}

// FindStoredIDs returns those of ids that name a stored receipt of the user.
func FindStoredIDs(tx *gorm.DB, userID uuid.UUID, ids []uuid.UUID) ([]uuid.UUID, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var storedIDs []uuid.UUID
	err := tx.Model(&receipt{}).Where("is_stored AND user_id = ? AND id IN ?", userID, ids).Pluck("id", &storedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find receipts of user %s: %w", userID, err)
	}
	return storedIDs, nil
}

func selectStored(db *gorm.DB, key Key) *gorm.DB {
	return db.Model(&receipt{}).Where("is_stored AND firm_id = ? AND user_id = ? AND id = ?", key.FirmID, key.UserID, key.ID)
}

func getReceipt(db *gorm.DB, key Key) (receipt, error) {
	var stored receipt
	err := selectStored(db, key).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return receipt{}, errNotFound
	}
	if err != nil {
		return receipt{}, fmt.Errorf("load receipt %s: %w", key.ID, err)
	}
	return stored, nil
}

// renewReceipt restarts the retention period of a stored receipt, and returns whether there is one.
func renewReceipt(db *gorm.DB, key Key) (bool, error) {
	result := selectStored(db, key).Update("orphaned_at", nil)
	if result.Error != nil {
		return false, fmt.Errorf("renew receipt %s: %w", key.ID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// markStored makes attempt the receipt, unless a concurrent attempt finished first.
func markStored(db *gorm.DB, attempt receipt) error {
	err := db.Model(&attempt).Update("is_stored", true).Error
	if err != nil && !errors.Is(err, gorm.ErrDuplicatedKey) {
		return fmt.Errorf("mark receipt %s as stored: %w", attempt.ID, err)
	}
	return nil
}
