package firms

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

var errFirmNotFound = apperror.New(api.ErrorReasonNotFound, "no firm has this identifier")

// CreateFirm inserts firm.
func CreateFirm(ctx context.Context, db *gorm.DB, firm *Firm) error {
	if !idPattern.MatchString(firm.ID) {
		return apperror.New(api.ErrorReasonInvalidRequest,
			"firm id %q must be 1 to 63 letters, digits or hyphens, and start with a letter or digit", firm.ID)
	}
	err := db.WithContext(ctx).Create(firm).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(api.ErrorReasonInvalidState, "firm %s already exists", firm.ID)
	}
	if err != nil {
		return fmt.Errorf("create firm %s: %w", firm.ID, err)
	}
	return nil
}

// GetFirm returns the firm with id, ignoring letter case and surrounding whitespace.
func GetFirm(ctx context.Context, db *gorm.DB, id string) (Firm, error) {
	id = normalizeID(id)
	if !idPattern.MatchString(id) {
		return Firm{}, errFirmNotFound
	}
	var firm Firm
	err := db.WithContext(ctx).Take(&firm, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Firm{}, errFirmNotFound
	}
	if err != nil {
		return Firm{}, fmt.Errorf("load firm %s: %w", id, err)
	}
	return firm, nil
}

// LockFirm returns the firm and holds its row lock until tx ends, which orders changes to its codes,
// people and settings. The lock does not block foreign key checks, so phones keep syncing.
func LockFirm(tx *gorm.DB, id string) (Firm, error) {
	return GetFirm(tx.Statement.Context, tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}
