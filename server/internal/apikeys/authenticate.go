package apikeys

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/firms"
)

var errInvalidKey = apperror.New(api.ErrorReasonUnauthorized, "API key is missing, invalid or revoked")

// Authenticate returns the active key with secret, if its firm is licensed, and records the use.
func (s *Service) Authenticate(ctx context.Context, secret string) (Principal, error) {
	db := s.db.WithContext(ctx)
	var key Key
	err := db.Take(&key, "secret_hash = ? AND revoked_at IS NULL", auth.HashSecret(secret)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, errInvalidKey
	}
	if err != nil {
		return Principal{}, fmt.Errorf("load API key: %w", err)
	}
	firm, err := firms.GetFirm(ctx, db, key.FirmID)
	if err != nil {
		return Principal{}, err
	}
	if err := firm.CheckLicence(); err != nil {
		return Principal{}, err
	}
	if err := db.Model(&key).Update("last_used_at", s.clock.Now()).Error; err != nil {
		return Principal{}, fmt.Errorf("record use of API key %s: %w", key.ID, err)
	}
	return Principal{Firm: firm, Key: key}, nil
}
