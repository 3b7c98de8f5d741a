package preferences

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/users"
)

func loadDocument(db *gorm.DB, userID uuid.UUID) ([]byte, error) {
	var document []byte
	err := db.Raw("SELECT coalesce((SELECT document FROM preferences WHERE user_id = ?), '{}')", userID).Row().Scan(&document)
	if err != nil {
		return nil, fmt.Errorf("load preferences of user %s: %w", userID, err)
	}
	return document, nil
}

// mergeDocument replaces the top-level keys in patch atomically, and returns the whole document.
func mergeDocument(db *gorm.DB, user users.User, patch []byte) ([]byte, error) {
	var document []byte
	err := db.Raw(`INSERT INTO preferences (user_id, firm_id, document) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET document = preferences.document || excluded.document
		RETURNING document`, user.ID, user.FirmID, string(patch)).Row().Scan(&document)
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == pgerrcode.UntranslatableCharacter {
		return nil, apperror.New(api.ErrorReasonInvalidRequest, "preferences must not contain a NUL character")
	}
	if err != nil {
		return nil, fmt.Errorf("save preferences of user %s: %w", user.ID, err)
	}
	return document, nil
}
