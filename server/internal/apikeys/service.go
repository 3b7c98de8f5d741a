package apikeys

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/clock"
	"tenths/server/internal/listing"
	"tenths/server/internal/rules"
)

// The audit actions of this package. Each has the detail `name`.
const (
	ActionCreated audit.Action = "api_key_created"
	ActionRevoked audit.Action = "api_key_revoked"
)

const (
	maxNameLength = 80
	// secretPrefix lets a secret scanner recognise a leaked key.
	secretPrefix       = "tenths_"
	secretSuffixLength = 4
)

// Service manages API keys.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// IssuedKey is a new key with its secret, which cannot be read again.
type IssuedKey struct {
	Key
	Secret string
}

// CreateKey issues a key. For an invalid name it returns apperror.FieldErrors.
func (s *Service) CreateKey(ctx context.Context, firmID string, actor audit.Actor, name string) (IssuedKey, error) {
	if name == "" || rules.CheckText(name, maxNameLength) != nil {
		return IssuedKey{}, apperror.FieldErrors{"name": fmt.Sprintf("Enter a name of up to %d characters.", maxNameLength)}
	}
	key := Key{ID: uuid.New(), FirmID: firmID, Name: name, CreatedAt: s.clock.Now()}
	randomPart, _ := auth.GenerateSecret()
	// The suffix is stored in clear text, so it is additional to the random part.
	key.SecretSuffix = key.ID.String()[:secretSuffixLength]
	secret := secretPrefix + randomPart + "_" + key.SecretSuffix
	key.SecretHash = auth.HashSecret(secret)

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&key).Error; err != nil {
			return fmt.Errorf("create API key of firm %s: %w", firmID, err)
		}
		return s.recordEvent(tx, actor, ActionCreated, key)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return IssuedKey{}, apperror.FieldErrors{"name": "An active key already has this name. Choose another."}
	}
	if err != nil {
		return IssuedKey{}, err
	}
	return IssuedKey{Key: key, Secret: secret}, nil
}

// RevokeKey revokes the firm's key with id. Revoking it again changes nothing.
func (s *Service) RevokeKey(ctx context.Context, firmID string, actor audit.Actor, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var key Key
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&key, "firm_id = ? AND id = ?", firmID, id).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return apperror.New(api.ErrorReasonNotFound, "the firm has no API key %s", id)
		case err != nil:
			return fmt.Errorf("load API key %s: %w", id, err)
		case key.RevokedAt != nil:
			return nil
		}
		if err := tx.Model(&key).Update("revoked_at", s.clock.Now()).Error; err != nil {
			return fmt.Errorf("revoke API key %s: %w", id, err)
		}
		return s.recordEvent(tx, actor, ActionRevoked, key)
	})
}

// SearchKeys returns one page of the firm's keys, active ones first, and the count of all matches.
func (s *Service) SearchKeys(ctx context.Context, firmID string, query listing.Query) ([]Key, int, error) {
	var keys []Key
	var totalCount int64
	err := s.db.WithContext(ctx).Model(&Key{}).Where("firm_id = ?", firmID).Scopes(query.MatchText("name")).
		Count(&totalCount).Scopes(query.SelectPage).Order("revoked_at IS NOT NULL, created_at DESC, id").Find(&keys).Error
	if err != nil {
		return nil, 0, fmt.Errorf("list API keys of firm %s: %w", firmID, err)
	}
	return keys, int(totalCount), nil
}

func (s *Service) recordEvent(tx *gorm.DB, actor audit.Actor, action audit.Action, key Key) error {
	return audit.RecordEvent(tx, audit.Event{
		FirmID:    key.FirmID,
		Actor:     actor,
		Action:    action,
		Details:   map[string]any{"name": key.Name},
		CreatedAt: s.clock.Now(),
	})
}
