// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
)

const incrementSQL = `
	INSERT INTO rate_limits AS stored (key_hash, attempt_count, expires_at)
	VALUES (@keyHash, 1, @expiresAt)
	ON CONFLICT (key_hash) DO UPDATE SET
		attempt_count = CASE WHEN stored.expires_at > @now THEN stored.attempt_count + 1 ELSE 1 END,
		expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
	RETURNING attempt_count`

// Limit allows MaxAttempts for Key within Window, which starts at the first attempt.
type Limit struct {
	Key         string
	MaxAttempts int
	Window      time.Duration
}

// hashKey bounds the key's length and keeps email and client addresses out of the table.
func (l Limit) hashKey() string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(l.Key)))
}

// Limiter enforces limits.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clock.Clock) *Limiter {
	return &Limiter{db: db, clock: clock}
}

// ConsumeAttempt counts one attempt against every limit. If any is exhausted, it counts against
// none and returns a rate_limited error. Rows are locked in argument order, so callers that share
// keys pass them in the same order.
func (l *Limiter) ConsumeAttempt(ctx context.Context, limits ...Limit) error {
	now := l.clock.Now()
	return l.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, limit := range limits {
			arguments := map[string]any{"keyHash": limit.hashKey(), "now": now, "expiresAt": now.Add(limit.Window)}
			var attemptCount int
			if err := tx.Raw(incrementSQL, arguments).Scan(&attemptCount).Error; err != nil {
				return fmt.Errorf("increment attempt count: %w", err)
			}
			if attemptCount > limit.MaxAttempts {
				return apperror.New(api.ErrorReasonRateLimited, "too many attempts within %s", limit.Window)
			}
		}
		return nil
	})
}

// RefundAttempt reverses one ConsumeAttempt. To limit failures only, consume before the operation
// and refund on success: counting afterwards would let concurrent attempts exceed the limit.
func (l *Limiter) RefundAttempt(ctx context.Context, limits ...Limit) error {
	for _, limit := range limits {
		err := l.db.WithContext(ctx).Exec(
			"UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = ? AND attempt_count > 0",
			limit.hashKey()).Error
		if err != nil {
			return fmt.Errorf("decrement attempt count: %w", err)
		}
	}
	return nil
}
