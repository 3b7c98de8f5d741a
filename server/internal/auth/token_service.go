package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
	"tenths/server/internal/users"
)

// Audience names the client that a token is valid for.
type Audience string

// The audiences. A token taken from a phone does not open the console.
const (
	AudienceApp     Audience = "app"
	AudienceConsole Audience = "console"
)

var lifetimeByAudience = map[Audience]time.Duration{
	AudienceApp:     30 * 24 * time.Hour,
	AudienceConsole: 12 * time.Hour,
}

var errInvalidToken = apperror.New(api.ErrorReasonUnauthorized, "session token is missing, invalid, expired or revoked")

// IssuedToken is a signed JWT and its expiry.
type IssuedToken struct {
	Value     string
	ExpiresAt time.Time
}

// TokenService manages session tokens. Each JWT names a database row, which makes it revocable.
type TokenService struct {
	db     *gorm.DB
	clock  clock.Clock
	secret []byte
}

// NewTokenService returns a TokenService that signs with secret.
func NewTokenService(db *gorm.DB, clock clock.Clock, secret []byte) *TokenService {
	return &TokenService{db: db, clock: clock, secret: secret}
}

// IssueToken starts a session for user.
func (s *TokenService) IssueToken(ctx context.Context, audience Audience, user users.User) (IssuedToken, error) {
	now := s.clock.Now()
	token := sessionToken{
		ID:        uuid.New(),
		FirmID:    user.FirmID,
		UserID:    user.ID,
		Audience:  audience,
		CreatedAt: now,
		ExpiresAt: now.Add(lifetimeByAudience[audience]).Truncate(jwt.TimePrecision),
	}
	value, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        token.ID.String(),
		Subject:   user.ID.String(),
		Audience:  jwt.ClaimStrings{string(audience)},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(token.ExpiresAt),
	}).SignedString(s.secret)
	if err != nil {
		return IssuedToken{}, fmt.Errorf("sign session token: %w", err)
	}
	if err := insertToken(ctx, s.db, &token); err != nil {
		return IssuedToken{}, err
	}
	return IssuedToken{Value: value, ExpiresAt: token.ExpiresAt}, nil
}

// Authenticate returns the caller that value identifies. It does not check the firm's licence.
func (s *TokenService) Authenticate(ctx context.Context, audience Audience, value string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(value, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(string(audience)),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Principal{}, errInvalidToken
	}
	tokenID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Principal{}, errInvalidToken
	}
	return loadPrincipal(ctx, s.db, tokenID)
}

// RevokeToken ends principal's own session.
func (s *TokenService) RevokeToken(ctx context.Context, principal Principal) error {
	err := selectUnrevokedTokens(ctx, s.db, principal.User).Where("id = ?", principal.TokenID).
		Update("revoked_at", s.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("revoke session token of user %s: %w", principal.User.ID, err)
	}
	return nil
}

// RevokeUserTokens ends every session of user. db may be a transaction; after it commits, the
// caller publishes events.TopicSessions, which closes the user's WebSockets.
func RevokeUserTokens(ctx context.Context, db *gorm.DB, user users.User, now time.Time) error {
	// An unused code could be exchanged for a new session after the revocation.
	if err := db.WithContext(ctx).Exec("DELETE FROM sign_in_codes WHERE user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete sign-in codes of user %s: %w", user.ID, err)
	}
	if err := selectUnrevokedTokens(ctx, db, user).Update("revoked_at", now).Error; err != nil {
		return fmt.Errorf("revoke session tokens of user %s: %w", user.ID, err)
	}
	return nil
}
