package signin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type signInCode struct {
	CodeHash      string `gorm:"primaryKey"`
	FirmID        string
	UserID        uuid.UUID
	CodeChallenge string
	RedirectURI   string
	ExpiresAt     time.Time
}

func insertCode(ctx context.Context, db *gorm.DB, code signInCode) error {
	if err := db.WithContext(ctx).Create(&code).Error; err != nil {
		return fmt.Errorf("insert sign-in code for user %s: %w", code.UserID, err)
	}
	return nil
}

// consumeCode deletes and returns a code in one statement, so only one concurrent caller gets it.
func consumeCode(ctx context.Context, db *gorm.DB, codeHash string) (signInCode, error) {
	var code signInCode
	result := db.WithContext(ctx).Clauses(clause.Returning{}).Where("code_hash = ?", codeHash).Delete(&code)
	if result.Error != nil {
		return signInCode{}, fmt.Errorf("consume sign-in code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return signInCode{}, errInvalidGrant
	}
	return code, nil
}
