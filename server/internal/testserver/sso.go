package testserver

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/sso"
	"tenths/server/internal/testoidc"
)

// SetProvider does what `tenths set-sso` does.
func (s *Server) SetProvider(t testing.TB, firmID string, registration sso.Registration) error {
	t.Helper()
	service := sso.NewService(sso.Config{
		DB:          s.DB,
		Clock:       s.Clock,
		Committer:   changes.NewCommitter(s.DB, s.Clock, &fixtures.Publisher{}),
		TokenSecret: []byte(tokenSecret),
		Transport:   testoidc.Transport,
	})
	return service.SetProvider(t.Context(), changes.Author{FirmID: firmID, Actor: audit.Actor{Label: "Operator"}}, registration)
}

// StartProvider starts an identity provider and connects the firm to it.
func (s *Server) StartProvider(t testing.TB, firmID string) *testoidc.Provider {
	t.Helper()
	provider := testoidc.Start(t)
	require.NoError(t, s.SetProvider(t, firmID, provider.Registration))
	return provider
}

// DisablePasswords makes single sign-on the firm's only way to sign in.
func (s *Server) DisablePasswords(t testing.TB, firmID string) {
	t.Helper()
	require.NoError(t, s.DB.Updates(&firms.Firm{ID: firmID, SSOEnabled: true, PasswordsDisabled: true}).Error)
}

// BuildSSOCallback follows redirect to provider, and returns the browser's callback request.
func BuildSSOCallback(t testing.TB, provider *testoidc.Provider, redirect Response, claims testoidc.Claims) Request {
	t.Helper()
	require.Equal(t, http.StatusSeeOther, redirect.Status, redirect.Body)
	cookie, err := http.ParseSetCookie(redirect.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	callback := provider.SignIn(t, redirect.Header.Get("Location"), claims)
	return Request{Path: callback.RequestURI(), Headers: map[string]string{"Cookie": cookie.Name + "=" + cookie.Value}}
}
