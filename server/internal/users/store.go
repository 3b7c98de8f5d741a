package users

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// ErrUserNotFound is returned for an unknown user and for another firm's user alike.
var ErrUserNotFound = apperror.New(api.ErrorReasonNotFound, "the firm has no such user")

// CreateUser inserts user.
func CreateUser(ctx context.Context, db *gorm.DB, user *User) error {
	err := db.WithContext(ctx).Create(user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(api.ErrorReasonInvalidState, "firm %s already has a user with this email", user.FirmID)
	}
	if err != nil {
		return fmt.Errorf("create user %s: %w", user.ID, err)
	}
	return nil
}

// GetUser returns the firm's user with id.
func GetUser(ctx context.Context, db *gorm.DB, firmID string, id uuid.UUID) (User, error) {
	return loadUser(db.WithContext(ctx).Where("firm_id = ? AND id = ?", firmID, id))
}

// GetUserByEmail returns the firm's user with email, ignoring letter case and surrounding whitespace.
func GetUserByEmail(ctx context.Context, db *gorm.DB, firmID, email string) (User, error) {
	// PostgreSQL rejects NUL in a text parameter.
	if strings.ContainsRune(email, 0) {
		return User{}, ErrUserNotFound
	}
	return loadUser(db.WithContext(ctx).Where("firm_id = ? AND email = ?", firmID, NormalizeEmail(email)))
}

// GetUserBySSOSubject returns the firm's user who is bound to subject.
func GetUserBySSOSubject(ctx context.Context, db *gorm.DB, firmID, subject string) (User, error) {
	return loadUser(db.WithContext(ctx).Where("firm_id = ? AND sso_subject = ?", firmID, subject))
}

func loadUser(query *gorm.DB) (User, error) {
	var user User
	err := query.Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("load user: %w", err)
	}
	return user, nil
}
