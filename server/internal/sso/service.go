// Package sso signs users in through their firm's OpenID Connect provider.
package sso

import (
	"net/http"
	"net/url"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock"
)

// CallbackPath is the parent path of every firm's redirect URI.
const CallbackPath = "/auth/sso/callback"

// BuildRedirectURI returns the address that a firm registers with its provider. Each firm has its
// own, so that a callback shows which provider sent it (RFC 9700, section 4.4).
func BuildRedirectURI(publicURL url.URL, firmID string) string {
	return publicURL.JoinPath(CallbackPath, firmID).String()
}

const requestTimeout = 10 * time.Second

// The audit actions.
const (
	ActionProviderSet     audit.Action = "sso_provider_set"
	ActionProviderRemoved audit.Action = "sso_provider_removed"
	ActionAccountLinked   audit.Action = "sso_account_linked"
)

// The failures for which the sign-in pages have a message.
var (
	ErrNotConfigured       = apperror.New(api.ErrorReasonNotFound, "the firm has no identity provider")
	ErrProviderUnavailable = apperror.New(api.ErrorReasonUnavailable, "the identity provider is unreachable or misconfigured")
	ErrInvalidAttempt      = apperror.New(api.ErrorReasonInvalidGrant, "sign-in attempt is missing or expired, or does not match state")
	ErrDenied              = apperror.New(api.ErrorReasonUnauthorized, "the identity provider returned no authorization code")
	ErrEmailNotVerified    = apperror.New(api.ErrorReasonForbidden, "the ID token has no verified email")
	ErrNoAccount           = apperror.New(api.ErrorReasonForbidden, "no active user of the firm matches the ID token")
	ErrLinkedToOther       = apperror.New(api.ErrorReasonForbidden, "the user with this email is bound to another subject")
)

// Config holds the dependencies of a Service.
type Config struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Committer *changes.Committer
	PublicURL url.URL
	// TokenSecret is the source of the keys that encrypt client secrets and attempts.
	TokenSecret []byte
	// Transport sends the requests to providers. Nil selects http.DefaultTransport.
	Transport http.RoundTripper
}

// Service configures providers and runs the authorization code flow against them.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	committer   *changes.Committer
	publicURL   url.URL
	secrets     encrypter
	attempts    encrypter
	httpClient  *http.Client
	discoveries *discoveryCache
}

// NewService returns a Service.
func NewService(config Config) *Service {
	return &Service{
		db:          config.DB,
		clock:       config.Clock,
		committer:   config.Committer,
		publicURL:   config.PublicURL,
		secrets:     encrypter{config.TokenSecret, "sso client secret"},
		attempts:    encrypter{config.TokenSecret, "sso attempt"},
		httpClient:  &http.Client{Transport: config.Transport, Timeout: requestTimeout},
		discoveries: &discoveryCache{byIssuer: map[string]discovery{}},
	}
}
