package users

import (
	"cmp"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

const (
	// MinPasswordLength counts code points.
	MinPasswordLength = 12
	// MaxPasswordBytes is the length after which bcrypt ignores its input.
	MaxPasswordBytes = 72
)

// dummyHash has the cost of a stored hash. The result of comparing with it is discarded.
const dummyHash = "$2a$10$rcFjnGx3Q7ZI4OgmZwjbYOgBRD8tfulDJkMeSuJh5oCZgRsVHO77."

// HashPassword checks password's length and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < MinPasswordLength || len(password) > MaxPasswordBytes {
		return "", apperror.New(api.ErrorReasonInvalidRequest,
			"password must have at least %d characters and at most %d bytes", MinPasswordLength, MaxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// MatchesPassword reports whether password is the user's. It runs bcrypt also for a user with no
// password, including the zero User, so that the response time does not disclose an account.
func (u User) MatchesPassword(password string) bool {
	hash := *cmp.Or(u.PasswordHash, new(dummyHash))
	isMatch := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
	return isMatch && u.PasswordHash != nil && len(password) <= MaxPasswordBytes
}
