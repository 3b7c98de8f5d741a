package people

import (
	"fmt"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/users"
)

var errLastAdministrator = apperror.New(api.ErrorReasonInvalidState,
	"The firm would have no administrator who can sign in. Make someone who can an administrator first.")

// checkAdministratorRemains returns an error if nobody but user can sign in to the console.
// The caller holds the firm's lock, so two administrators cannot remove each other at once.
func checkAdministratorRemains(tx *gorm.DB, user users.User) error {
	if user.Role != users.RoleAdministrator || !user.Active {
		return nil
	}
	var otherCount int64
	err := tx.Model(&users.User{}).
		Where("firm_id = ? AND id <> ? AND role = ? AND active", user.FirmID, user.ID, user.Role).
		Where("sso_subject IS NOT NULL OR password_hash IS NOT NULL AND NOT (SELECT passwords_disabled FROM firms WHERE firms.id = firm_id)").
		Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count administrators of firm %s: %w", user.FirmID, err)
	}
	if otherCount == 0 {
		return errLastAdministrator
	}
	return nil
}
