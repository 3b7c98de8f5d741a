package sso

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

// Registration is the application that a firm has registered with its provider.
type Registration struct {
	Issuer       string
	ClientID     string
	ClientSecret string
}

type identityProvider struct {
	FirmID                string `gorm:"primaryKey"`
	Issuer                string
	ClientID              string
	EncryptedClientSecret string
}

// SetProvider stores registration after fetching the discovery document of its issuer. Another
// issuer or client id unlinks every user, because a subject is unique only for that pair.
func (s *Service) SetProvider(ctx context.Context, author changes.Author, registration Registration) error {
	if !strings.HasPrefix(registration.Issuer, "https://") {
		return apperror.New(api.ErrorReasonInvalidRequest, "issuer is %q, expected an https URL", registration.Issuer)
	}
	if registration.ClientID == "" || registration.ClientSecret == "" {
		return apperror.New(api.ErrorReasonInvalidRequest, "client id and client secret must not be empty")
	}
	if _, err := s.discoverProvider(ctx, registration.Issuer); err != nil {
		return err
	}
	encryptedSecret, err := s.secrets.encryptBytes([]byte(registration.ClientSecret))
	if err != nil {
		return fmt.Errorf("encrypt client secret: %w", err)
	}
	return s.committer.CommitChange(ctx, author, func(tx *gorm.DB, firm firms.Firm) (*changes.Change, error) {
		differences, err := replaceProvider(tx, identityProvider{firm.ID, registration.Issuer, registration.ClientID, encryptedSecret})
		if err != nil {
			return nil, err
		}
		change := &changes.Change{Action: ActionProviderSet, Details: map[string]any{"differences": differences}}
		return change, tx.Model(&firm).Update("sso_enabled", true).Error
	})
}

// RemoveProvider ends a firm's single sign-on, unlinks its users and turns its passwords on.
func RemoveProvider(ctx context.Context, committer *changes.Committer, author changes.Author) error {
	return committer.CommitChange(ctx, author, func(tx *gorm.DB, firm firms.Firm) (*changes.Change, error) {
		if !firm.SSOEnabled {
			return nil, nil
		}
		return &changes.Change{Action: ActionProviderRemoved}, errors.Join(
			tx.Delete(&identityProvider{FirmID: firm.ID}).Error,
			unlinkUsers(tx, firm.ID),
			tx.Model(&firm).Updates(map[string]any{"sso_enabled": false, "passwords_disabled": false}).Error,
		)
	})
}

func replaceProvider(tx *gorm.DB, updated identityProvider) (audit.Differences, error) {
	stored, err := loadProvider(tx, updated.FirmID)
	if err != nil && !errors.Is(err, ErrNotConfigured) {
		return nil, err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&updated).Error; err != nil {
		return nil, fmt.Errorf("save identity provider of firm %s: %w", updated.FirmID, err)
	}
	var differences audit.Differences
	differences.Compare("Issuer", stored.Issuer, updated.Issuer)
	differences.Compare("Client ID", stored.ClientID, updated.ClientID)
	if len(differences) == 0 {
		return nil, nil
	}
	return differences, unlinkUsers(tx, updated.FirmID)
}

func loadProvider(db *gorm.DB, firmID string) (identityProvider, error) {
	var provider identityProvider
	err := db.Take(&provider, "firm_id = ?", firmID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return identityProvider{}, ErrNotConfigured
	}
	if err != nil {
		return identityProvider{}, fmt.Errorf("load identity provider of firm %s: %w", firmID, err)
	}
	return provider, nil
}

func unlinkUsers(tx *gorm.DB, firmID string) error {
	err := tx.Model(&users.User{}).Where("firm_id = ? AND sso_subject IS NOT NULL", firmID).Update("sso_subject", nil).Error
	if err != nil {
		return fmt.Errorf("unlink users of firm %s: %w", firmID, err)
	}
	return nil
}
