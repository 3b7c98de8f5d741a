// Package passwordlinks issues the single-use links with which a user sets a password.
package passwordlinks

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

// PagePath is the path of the page that a link opens. Its query parameter "token" is the secret.
const PagePath = "/auth/set-password"

// The lifetimes of a link. The texts of the mails and pages state them.
const (
	InvitationLifetime = 7 * 24 * time.Hour
	ResetLifetime      = time.Hour
)

// ActionPasswordSet is the audit action of a used link.
const ActionPasswordSet audit.Action = "password_set"

// ErrInvalidLink is returned for a link that is unknown, used, replaced or expired alike.
var ErrInvalidLink = apperror.New(api.ErrorReasonNotFound, "password link is unknown, used or expired")

// Link is an issued link. Only its hash is stored, so URL cannot be read again.
type Link struct {
	URL       string
	ExpiresAt time.Time
}

type passwordLink struct {
	UserID    uuid.UUID
	FirmID    string
	TokenHash string `gorm:"primaryKey"`
	ExpiresAt time.Time
}

// Service issues and redeems links.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	committer *changes.Committer
	publicURL url.URL
}

// NewService returns a Service whose links start with publicURL.
func NewService(db *gorm.DB, clock clock.Clock, committer *changes.Committer, publicURL url.URL) *Service {
	return &Service{db: db, clock: clock, committer: committer, publicURL: publicURL}
}

// CreateLink issues a link for user in tx, and invalidates the user's previous links.
func (s *Service) CreateLink(tx *gorm.DB, user users.User, lifetime time.Duration) (Link, error) {
	if err := DeleteLinks(tx, user); err != nil {
		return Link{}, err
	}
	return s.AddLink(tx, user, lifetime)
}

// AddLink issues a link for user in tx. The user's other links stay valid until any of them is used.
func (s *Service) AddLink(tx *gorm.DB, user users.User, lifetime time.Duration) (Link, error) {
	token, tokenHash := auth.GenerateSecret()
	row := passwordLink{UserID: user.ID, FirmID: user.FirmID, TokenHash: tokenHash, ExpiresAt: s.clock.Now().Add(lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return Link{}, fmt.Errorf("save password link of user %s: %w", user.ID, err)
	}
	address := s.publicURL.JoinPath(PagePath)
	address.RawQuery = url.Values{"token": {token}}.Encode()
	return Link{URL: address.String(), ExpiresAt: row.ExpiresAt}, nil
}

// DeleteLinks invalidates every link of user.
func DeleteLinks(tx *gorm.DB, user users.User) error {
	if err := tx.Where("user_id = ?", user.ID).Delete(&passwordLink{}).Error; err != nil {
		return fmt.Errorf("delete password links of user %s: %w", user.ID, err)
	}
	return nil
}

// GetUser returns the user of a valid link. It does not consume the link, because mail scanners open links.
// If the firm has disabled passwords since the link was issued, it returns the user with auth.ErrPasswordsDisabled.
func (s *Service) GetUser(ctx context.Context, token string) (users.User, error) {
	return s.loadUser(s.db.WithContext(ctx), token)
}

func (s *Service) loadUser(db *gorm.DB, token string) (users.User, error) {
	var user users.User
	err := db.Joins("JOIN password_links ON user_id = users.id").
		Take(&user, "token_hash = ? AND expires_at > ? AND active", auth.HashSecret(token), s.clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return users.User{}, ErrInvalidLink
	}
	if err != nil {
		return users.User{}, fmt.Errorf("load password link: %w", err)
	}
	firm, err := firms.GetFirm(db.Statement.Context, db, user.FirmID)
	if err != nil {
		return users.User{}, err
	}
	if firm.PasswordsDisabled {
		return user, auth.ErrPasswordsDisabled
	}
	return user, nil
}

// SetPassword consumes a link, stores password, and ends every session of the link's user.
func (s *Service) SetPassword(ctx context.Context, token, password string) error {
	user, err := s.GetUser(ctx, token)
	if err != nil {
		return err
	}
	passwordHash, err := users.HashPassword(password)
	if err != nil {
		return err
	}
	author := changes.Author{FirmID: user.FirmID, Actor: audit.Actor{UserID: &user.ID}}
	return s.committer.CommitChange(ctx, author, func(tx *gorm.DB, _ firms.Firm) (*changes.Change, error) {
		// Read again under the firm's lock, so that only one of two concurrent requests succeeds.
		if _, err := s.loadUser(tx, token); err != nil {
			return nil, err
		}
		return &changes.Change{Action: ActionPasswordSet, Topic: events.TopicSessions, UserID: user.ID}, errors.Join(
			DeleteLinks(tx, user),
			tx.Model(&user).Update("password_hash", passwordHash).Error,
			auth.RevokeUserTokens(ctx, tx, user, s.clock.Now()),
		)
	})
}
