package people

import (
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

const maxNameLength = 200

// Profile is what an administrator enters about a person.
type Profile struct {
	Name  string
	Email string
	Role  users.Role
}

func (p Profile) applyTo(user users.User) users.User {
	user.Name, user.Email, user.Role = strings.TrimSpace(p.Name), users.NormalizeEmail(p.Email), p.Role
	return user
}

func compareProfiles(stored, updated users.User) audit.Differences {
	var differences audit.Differences
	differences.Compare("Name", stored.Name, updated.Name)
	differences.Compare("Email", stored.Email, updated.Email)
	differences.Compare("Role", stored.Role, updated.Role)
	return differences
}

func validateProfile(tx *gorm.DB, user users.User) error {
	fieldErrors := apperror.FieldErrors{}
	fieldErrors.Add("name", rules.DescribeTextViolation("person’s name", user.Name, maxNameLength))
	fieldErrors.Add("email", rules.DescribeTextViolation("email address", user.Email, users.MaxEmailLength))
	fieldErrors.Check(users.IsValidEmail(user.Email), "email", "Enter an address such as name@firm.com.")
	fieldErrors.Check(user.Role == users.RoleTimekeeper || user.Role == users.RoleAdministrator, "role", "Choose a role.")
	if fieldErrors["email"] == "" {
		owner, err := users.GetUserByEmail(tx.Statement.Context, tx, user.FirmID, user.Email)
		if err != nil && !errors.Is(err, users.ErrUserNotFound) {
			return err
		}
		fieldErrors.Check(err != nil || owner.ID == user.ID, "email", "Someone at the firm already has this email address.")
	}
	return fieldErrors.ToError()
}

func saveProfile(tx *gorm.DB, stored, updated users.User) error {
	if err := validateProfile(tx, updated); err != nil {
		return err
	}
	if updated.Role != stored.Role {
		if err := checkAdministratorRemains(tx, stored); err != nil {
			return err
		}
	}
	// A link that was sent to a mistyped address must stop working.
	if updated.Email != stored.Email {
		if err := passwordlinks.DeleteLinks(tx, stored); err != nil {
			return err
		}
	}
	if err := tx.Select("name", "email", "role").Updates(&updated).Error; err != nil {
		return fmt.Errorf("update user %s: %w", updated.ID, err)
	}
	return nil
}
