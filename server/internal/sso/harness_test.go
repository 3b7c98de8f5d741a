package sso_test

import (
	"maps"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testoidc"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

// harness is a firm with an identity provider and one timekeeper who has not used it yet.
type harness struct {
	*testserver.Server
	t        *testing.T
	provider *testoidc.Provider
	user     users.User
}

func newHarness(t *testing.T) harness {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	user := fixtures.CreateUser(t, server.DB, fixtures.CreateFirm(t, server.DB).ID, testserver.WithPassword(t))
	return harness{Server: server, t: t, provider: server.StartProvider(t, user.FirmID), user: user}
}

func (h harness) updateUser(column string, value any) {
	h.t.Helper()
	require.NoError(h.t, h.DB.Model(&h.user).Update(column, value).Error)
}

func (h harness) loadSubject(user users.User) *string {
	h.t.Helper()
	stored, err := users.GetUser(h.t.Context(), h.DB, user.FirmID, user.ID)
	require.NoError(h.t, err)
	return stored.SSOSubject
}

func (h harness) startAttempt() testserver.Response {
	h.t.Helper()
	return h.SendRequest(h.t, testserver.Request{Path: testserver.BuildSSOPath(h.user.FirmID)})
}

// buildCallback signs in at the provider with the user's verified email, after applying overrides.
func (h harness) buildCallback(redirect testserver.Response, overrides testoidc.Claims) testserver.Request {
	h.t.Helper()
	claims := testoidc.Claims{"sub": "subject-1", "email": h.user.Email, "email_verified": true}
	maps.Copy(claims, overrides)
	return testserver.BuildSSOCallback(h.t, h.provider, redirect, claims)
}

func (h harness) signIn(overrides testoidc.Claims) testserver.Response {
	h.t.Helper()
	return h.SendRequest(h.t, h.buildCallback(h.startAttempt(), overrides))
}

func (h harness) signInToConsole() testserver.Response {
	h.t.Helper()
	redirect := h.SendRequest(h.t, testserver.Request{
		Method: http.MethodPost, Path: "/console/sso?next=/console/review", Body: url.Values{"firm": {h.user.FirmID}},
	})
	return h.SendRequest(h.t, h.buildCallback(redirect, nil))
}

// requireSignedIn exchanges the code in response as the app does.
func (h harness) requireSignedIn(response testserver.Response) {
	h.t.Helper()
	code := parseLocation(h.t, response).Query().Get("code")
	session := testserver.DecodeBody[api.Session](h.t, h.SendRequest(h.t, testserver.BuildTokenRequest(code)))
	require.Equal(h.t, h.user.ID.String(), session.User.ID)
}

func parseLocation(t *testing.T, response testserver.Response) *url.URL {
	t.Helper()
	require.Equal(t, http.StatusSeeOther, response.Status, response.Body)
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return location
}

func setParameter(t *testing.T, address, name, value string) string {
	t.Helper()
	parsed, err := url.Parse(address)
	require.NoError(t, err)
	query := parsed.Query()
	query.Set(name, value)
	parsed.RawQuery = query.Encode()
	return parsed.String()
}

func assertRefused(t *testing.T, response testserver.Response, expectedTitle string) {
	t.Helper()
	assert.Empty(t, response.Header.Get("Location"))
	assert.Equal(t, []string{expectedTitle}, response.ListTexts(t, "h1"))
}
