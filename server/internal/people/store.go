package people

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/listing"
	"tenths/server/internal/users"
)

// Person is a user as the console shows one.
type Person struct {
	users.User
	// PhoneCount is the count of the user's valid app sessions.
	PhoneCount int
}

// Filter selects one page of a firm's people.
type Filter struct {
	listing.Query
	FirmID   string
	IsActive bool
}

// Counts counts the people who match a Filter, whatever its IsActive.
type Counts struct {
	ActiveCount, AdministratorCount, InvitedCount, DeactivatedCount int
}

// credentialCondition is users.User.HasCredential in SQL.
const credentialCondition = "(password_hash IS NOT NULL OR sso_subject IS NOT NULL)"

const personColumns = `users.*, (SELECT count(*) FROM session_tokens
	WHERE firm_id = users.firm_id AND user_id = users.id AND audience = 'app' AND revoked_at IS NULL AND expires_at > ?
) AS phone_count`

// ListPeople returns one page of people, ordered by name.
func ListPeople(ctx context.Context, db *gorm.DB, filter Filter, now time.Time) (people []Person, counts Counts, err error) {
	rows := db.WithContext(ctx).Table("users").Where("firm_id = ?", filter.FirmID).
		Scopes(filter.MatchText("name || ' ' || email"))
	countErr := rows.Session(&gorm.Session{}).Select(`count(*) FILTER (WHERE active) AS active_count,
		count(*) FILTER (WHERE active AND role = 'administrator') AS administrator_count,
		count(*) FILTER (WHERE active AND NOT ` + credentialCondition + `) AS invited_count,
		count(*) FILTER (WHERE NOT active) AS deactivated_count`).Scan(&counts).Error
	pageErr := rows.Select(personColumns, now).Where("active = ?", filter.IsActive).
		Order("lower(name), id").Scopes(filter.SelectPage).Find(&people).Error
	if err := errors.Join(countErr, pageErr); err != nil {
		return nil, Counts{}, fmt.Errorf("list people of firm %s: %w", filter.FirmID, err)
	}
	return people, counts, nil
}

// GetPerson returns the firm's person with id.
func GetPerson(ctx context.Context, db *gorm.DB, firmID string, id uuid.UUID, now time.Time) (Person, error) {
	var person Person
	err := db.WithContext(ctx).Table("users").Select(personColumns, now).Take(&person, "firm_id = ? AND id = ?", firmID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Person{}, users.ErrUserNotFound
	}
	if err != nil {
		return Person{}, fmt.Errorf("load person %s: %w", id, err)
	}
	return person, nil
}
