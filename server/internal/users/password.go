package users

import (
	"crypto/rand"
	"fmt"
	"sync"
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

// getDummyHash returns the hash of a random password that is never stored.
var getDummyHash = sync.OnceValue(func() []byte {
	hash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost)
	if err != nil {
		panic(fmt.Errorf("generate dummy hash: %w", err))
	}
	return hash
})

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
	hash := getDummyHash()
	if u.PasswordHash != nil {
		hash = []byte(*u.PasswordHash)
	}
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil && len(password) <= MaxPasswordBytes
}
