package sso

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/url"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"tenths/server/internal/users"
)

const attemptLifetime = 15 * time.Minute

// Attempt is one sign-in between the redirect and the callback. The browser holds it encrypted,
// which ties the callback to that browser and lets any replica serve it.
type Attempt struct {
	FirmID string
	// SignInPath is the path and query of the sign-in page at which the attempt began.
	SignInPath   string
	State        string
	Nonce        string
	CodeVerifier string
	ExpiresAt    time.Time
}

// StartAttempt returns the provider's sign-in address, and the encrypted attempt for the browser to keep.
func (s *Service) StartAttempt(ctx context.Context, firmID, signInPath string) (providerURL, encryptedAttempt string, err error) {
	client, err := s.loadClient(ctx, firmID)
	if err != nil {
		return "", "", err
	}
	attempt := Attempt{
		FirmID:       firmID,
		SignInPath:   signInPath,
		State:        rand.Text(),
		Nonce:        rand.Text(),
		CodeVerifier: oauth2.GenerateVerifier(),
		ExpiresAt:    s.clock.Now().Add(attemptLifetime),
	}
	encoded, err := json.Marshal(attempt)
	if err != nil {
		return "", "", fmt.Errorf("encode attempt: %w", err)
	}
	if encryptedAttempt, err = s.attempts.encryptBytes(encoded); err != nil {
		return "", "", fmt.Errorf("encrypt attempt: %w", err)
	}
	providerURL = client.oauth.AuthCodeURL(attempt.State, oidc.Nonce(attempt.Nonce), oauth2.S256ChallengeOption(attempt.CodeVerifier))
	return providerURL, encryptedAttempt, nil
}

// DecryptAttempt returns the attempt that StartAttempt encrypted, even if it has expired.
func (s *Service) DecryptAttempt(encryptedAttempt string) (Attempt, error) {
	var attempt Attempt
	encoded, err := s.attempts.decryptBytes(encryptedAttempt)
	if err != nil || json.Unmarshal(encoded, &attempt) != nil {
		return Attempt{}, ErrInvalidAttempt
	}
	return attempt, nil
}

// FinishAttempt returns the active user whom the provider's callback parameters identify.
// callbackFirmID is the firm whose redirect URI received them.
func (s *Service) FinishAttempt(ctx context.Context, attempt Attempt, callbackFirmID string, callback url.Values) (users.User, error) {
	// The code of one firm's provider must not be sent to another firm's token endpoint.
	if callbackFirmID != attempt.FirmID {
		return users.User{}, ErrInvalidAttempt
	}
	if callback.Get("state") != attempt.State || !s.clock.Now().Before(attempt.ExpiresAt) {
		return users.User{}, ErrInvalidAttempt
	}
	if callback.Get("code") == "" {
		return users.User{}, ErrDenied
	}
	client, err := s.loadClient(ctx, attempt.FirmID)
	if err != nil {
		return users.User{}, err
	}
	// RFC 9207. Not every provider sends this parameter.
	if callback.Has("iss") && callback.Get("iss") != client.issuer {
		return users.User{}, ErrInvalidAttempt
	}
	claims, err := client.exchangeCode(oidc.ClientContext(ctx, s.httpClient), callback.Get("code"), attempt)
	if err != nil {
		return users.User{}, fmt.Errorf("%w: firm %s: %w", ErrProviderUnavailable, attempt.FirmID, err)
	}
	return s.resolveUser(ctx, attempt.FirmID, claims)
}
