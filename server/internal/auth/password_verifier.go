package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
	"tenths/server/internal/firms"
	"tenths/server/internal/ratelimit"
	"tenths/server/internal/users"
)

// FailureWindow is the period over which failed sign-ins are counted.
const FailureWindow = 15 * time.Minute

// The first limit is far below the other two. One client therefore cannot lock an account's owner
// out from elsewhere, and one account cannot lock out an office that shares its address.
const (
	maxFailuresPerAccountAndAddress = 10
	maxFailuresPerAccount           = 30
	maxFailuresPerAddress           = 300
)

var errInvalidCredentials = apperror.New(api.ErrorReasonUnauthorized, "email or password is incorrect")

// ErrPasswordsDisabled is returned for a firm that signs in only through its identity provider.
var ErrPasswordsDisabled = apperror.New(api.ErrorReasonInvalidState, "the firm has disabled passwords")

// Credentials is one sign-in attempt.
type Credentials struct {
	FirmID   string
	Email    string
	Password string
	ClientIP string
}

// PasswordVerifier checks passwords under the sign-in rate limits.
type PasswordVerifier struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
}

// NewPasswordVerifier returns a PasswordVerifier.
func NewPasswordVerifier(db *gorm.DB, clock clock.Clock) *PasswordVerifier {
	return &PasswordVerifier{db: db, limiter: ratelimit.NewLimiter(db, clock)}
}

// VerifyCredentials returns the active user that credentials identify. An unknown email, a wrong
// password and a deactivated user give the same unauthorized error and count as the same failure.
func (v *PasswordVerifier) VerifyCredentials(ctx context.Context, credentials Credentials) (users.User, error) {
	firm, err := firms.GetFirm(ctx, v.db, credentials.FirmID)
	if err != nil {
		return users.User{}, err
	}
	if firm.PasswordsDisabled {
		return users.User{}, ErrPasswordsDisabled
	}
	limits := buildLimits(credentials)
	if err := v.limiter.ConsumeAttempt(ctx, limits...); err != nil {
		return users.User{}, err
	}
	user, err := users.GetUserByEmail(ctx, v.db, credentials.FirmID, credentials.Email)
	if err != nil && !errors.Is(err, users.ErrUserNotFound) {
		return users.User{}, err
	}
	if !user.MatchesPassword(credentials.Password) || !user.Active {
		return users.User{}, errInvalidCredentials
	}
	if err := v.limiter.RefundAttempt(ctx, limits...); err != nil {
		return users.User{}, err
	}
	return user, nil
}

func buildLimits(credentials Credentials) []ratelimit.Limit {
	address := ratelimit.FormatAddressKey(credentials.ClientIP)
	account := credentials.FirmID + " " + users.NormalizeEmail(credentials.Email)
	return []ratelimit.Limit{
		{Key: "sign-in pair " + address + " " + account, MaxAttempts: maxFailuresPerAccountAndAddress, Window: FailureWindow},
		{Key: "sign-in account " + account, MaxAttempts: maxFailuresPerAccount, Window: FailureWindow},
		{Key: "sign-in address " + address, MaxAttempts: maxFailuresPerAddress, Window: FailureWindow},
	}
}
