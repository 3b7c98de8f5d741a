package signin

import (
	"context"
	"time"

	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

const codeLifetime = 2 * time.Minute

var errInvalidGrant = apperror.New(api.ErrorReasonInvalidGrant,
	"code is unknown, used or expired, or does not match codeVerifier and redirectUri")

// Publisher notifies every replica of a change.
type Publisher interface {
	Publish(event events.Event)
}

// Service starts and ends the app's sessions.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	tokens    *auth.TokenService
	publisher Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, tokens *auth.TokenService, publisher Publisher) *Service {
	return &Service{db: db, clock: clock, tokens: tokens, publisher: publisher}
}

// GetLicensedFirm returns the firm with firmID if its users may sign in.
func (s *Service) GetLicensedFirm(ctx context.Context, firmID string) (firms.Firm, error) {
	firm, err := firms.GetFirm(ctx, s.db, firmID)
	if err != nil {
		return firms.Firm{}, err
	}
	return firm, firm.CheckLicence()
}

// IssueCode returns a single-use code for an authenticated user, bound to request.
func (s *Service) IssueCode(ctx context.Context, user users.User, request AuthorizationRequest) (string, error) {
	code, codeHash := auth.GenerateSecret()
	err := insertCode(ctx, s.db, signInCode{
		CodeHash:      codeHash,
		FirmID:        user.FirmID,
		UserID:        user.ID,
		CodeChallenge: request.CodeChallenge,
		RedirectURI:   request.RedirectURI,
		ExpiresAt:     s.clock.Now().Add(codeLifetime),
	})
	if err != nil {
		return "", err
	}
	return code, nil
}

// ExchangeCode returns a session for a code. A refused exchange consumes the code too.
func (s *Service) ExchangeCode(ctx context.Context, request api.TokenRequest) (api.Session, error) {
	code, err := consumeCode(ctx, s.db, auth.HashSecret(request.Code))
	if err != nil {
		return api.Session{}, err
	}
	if !s.clock.Now().Before(code.ExpiresAt) ||
		code.RedirectURI != request.RedirectURI ||
		code.CodeChallenge != oauth2.S256ChallengeFromVerifier(request.CodeVerifier) {
		return api.Session{}, errInvalidGrant
	}
	user, err := users.GetUser(ctx, s.db, code.FirmID, code.UserID)
	if err != nil {
		return api.Session{}, err
	}
	if !user.Active {
		return api.Session{}, errInvalidGrant
	}
	firm, err := s.GetLicensedFirm(ctx, code.FirmID)
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.tokens.IssueToken(ctx, auth.AudienceApp, user)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{Token: token.Value, ExpiresAt: token.ExpiresAt, FirmID: firm.ID, User: user.ToAPI()}, nil
}

// SignOut revokes principal's token and closes the WebSockets that use it.
func (s *Service) SignOut(ctx context.Context, principal auth.Principal) error {
	if err := s.tokens.RevokeToken(ctx, principal); err != nil {
		return err
	}
	s.publisher.Publish(events.Event{FirmID: principal.Firm.ID, UserID: principal.User.ID, Topic: events.TopicSessions})
	return nil
}
