package sso

import (
	"context"
	"errors"
	"strings"

	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

// resolveUser matches by subject. The email is used only once, because a provider can reassign
// an address.
func (s *Service) resolveUser(ctx context.Context, firmID string, claims identityClaims) (users.User, error) {
	user, err := users.GetUserBySSOSubject(ctx, s.db, firmID, claims.Subject)
	if errors.Is(err, users.ErrUserNotFound) {
		user, err = s.bindSubject(ctx, firmID, claims)
	}
	if errors.Is(err, users.ErrUserNotFound) || err == nil && !user.Active {
		return users.User{}, ErrNoAccount
	}
	return user, err
}

func (s *Service) bindSubject(ctx context.Context, firmID string, claims identityClaims) (users.User, error) {
	if !claims.hasVerifiedEmail() {
		return users.User{}, ErrEmailNotVerified
	}
	user, err := users.GetUserByEmail(ctx, s.db, firmID, claims.Email)
	if err != nil {
		return users.User{}, err
	}
	// The lookup lowercases the email, which also maps U+212A to k and U+0130 to i. An address with
	// those characters belongs to someone else.
	if strings.ToUpper(claims.Email) != strings.ToUpper(user.Email) { //nolint:staticcheck // EqualFold equates U+212A with k.
		return users.User{}, ErrNoAccount
	}
	author := changes.Author{FirmID: firmID, Actor: audit.Actor{UserID: &user.ID}}
	return user, s.committer.CommitChange(ctx, author, func(tx *gorm.DB, _ firms.Firm) (*changes.Change, error) {
		// Read again under the firm's lock, so that only one of two subjects is bound.
		stored, err := users.GetUser(ctx, tx, firmID, user.ID)
		switch {
		case err != nil:
			return nil, err
		case !stored.Active || stored.Email != user.Email:
			return nil, ErrNoAccount
		case stored.SSOSubject == nil:
			return &changes.Change{Action: ActionAccountLinked}, tx.Model(&stored).Update("sso_subject", claims.Subject).Error
		case *stored.SSOSubject != claims.Subject:
			return nil, ErrLinkedToOther
		default:
			return nil, nil
		}
	})
}
