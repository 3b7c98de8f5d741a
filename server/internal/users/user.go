// Package users stores a firm's users and checks their passwords.
package users

import (
	"net/mail"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"tenths/server/api"
)

// MaxEmailLength is the limit of RFC 5321.
const MaxEmailLength = 254

// Role determines what a user may do outside the app. In the app every user is a timekeeper.
type Role string

// The roles.
const (
	RoleTimekeeper    Role = "timekeeper"
	RoleAdministrator Role = "administrator"
)

// User is a row of the users table.
type User struct {
	ID     uuid.UUID
	FirmID string
	Email  string
	Name   string
	Role   Role
	Active bool
	// PasswordHash is nil until the user sets a password.
	PasswordHash *string
	// SSOSubject is the user's id at the firm's identity provider. It is nil until the first single sign-on.
	SSOSubject *string `gorm:"column:sso_subject"`
	CreatedAt  time.Time
	UpdatedAt  time.Time
}

// NewUser returns an active user with no password.
func NewUser(firmID, email, name string, role Role) User {
	return User{
		ID:     uuid.New(),
		FirmID: firmID,
		Email:  NormalizeEmail(email),
		Name:   strings.TrimSpace(name),
		Role:   role,
		Active: true,
	}
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// IsValidEmail reports whether email is a bare address of at most MaxEmailLength characters.
func IsValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	return err == nil && address.Address == email && utf8.RuneCountInString(email) <= MaxEmailLength
}

// HasCredential reports whether the user has set a password or used single sign-on.
func (u User) HasCredential() bool {
	return u.PasswordHash != nil || u.SSOSubject != nil
}

// ToAPI returns the fields that the app receives.
func (u User) ToAPI() api.User {
	return api.User{ID: u.ID.String(), Name: u.Name, Email: u.Email}
}
