package signin

import (
	"context"
	"errors"
	"time"

	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/firms"
	"tenths/server/internal/notifications"
	"tenths/server/internal/ratelimit"
	"tenths/server/internal/users"
)

const (
	resetWindow         = time.Hour
	maxResetsPerAccount = 3
	maxResetsPerAddress = 30
)

// ResetService accepts requests for a password reset.
type ResetService struct {
	Limiter *ratelimit.Limiter
	Mail    *notifications.Enqueuer
}

// RequestReset queues a reset mail. It never reads the users table, so neither its result nor its
// duration depends on whether email belongs to anyone.
func (s ResetService) RequestReset(ctx context.Context, firm firms.Firm, email, clientIP string) error {
	if firm.PasswordsDisabled {
		return auth.ErrPasswordsDisabled
	}
	email = users.NormalizeEmail(email)
	if !users.IsValidEmail(email) {
		return apperror.FieldErrors{"email": "Enter your work email, such as name@firm.com."}
	}
	limits := []ratelimit.Limit{
		{Key: "reset account " + firm.ID + " " + email, MaxAttempts: maxResetsPerAccount, Window: resetWindow},
		{Key: "reset address " + ratelimit.FormatAddressKey(clientIP), MaxAttempts: maxResetsPerAddress, Window: resetWindow},
	}
	if err := s.Limiter.ConsumeAttempt(ctx, limits...); err != nil {
		return err
	}
	if err := s.Mail.EnqueuePasswordReset(ctx, firm.ID, email); err != nil {
		return errors.Join(err, s.Limiter.RefundAttempt(ctx, limits...))
	}
	return nil
}
