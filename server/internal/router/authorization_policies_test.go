package router_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/auth"
	"tenths/server/internal/testserver"
)

var (
	publicPolicy = accessPolicy{setCredential: setBearerToken, accepted: []caller{anonymousCaller}}

	sessionPolicy = accessPolicy{
		securityScheme: "sessionToken",
		setCredential:  setBearerToken,
		accepted:       []caller{appCaller},
		refused:        []refusal{invalidAppSession, lapsedLicence},
	}
	signOutPolicy = accessPolicy{
		securityScheme: "sessionToken",
		setCredential:  setBearerToken,
		accepted:       []caller{appCaller, unlicensedAppCaller},
		refused:        []refusal{invalidAppSession},
	}
	webSocketPolicy = accessPolicy{
		setCredential: func(request *testserver.Request, token string) {
			request.Headers["Sec-WebSocket-Protocol"] = "tenths, bearer." + token
		},
		accepted: []caller{appCaller, unlicensedAppCaller},
		refused:  []refusal{invalidAppSession},
	}
)

var (
	invalidAppSession = refusal{
		callers: listInvalidSessions(auth.AudienceApp, auth.AudienceConsole),
		checkResponse: func(t *testing.T, response testserver.Response) {
			assert.Equal(t, http.StatusUnauthorized, response.Status)
			assert.JSONEq(t, `{"reason":"unauthorized","message":"session token is missing, invalid, expired or revoked"}`, response.Body)
		},
	}
	lapsedLicence = refusal{
		callers: []caller{unlicensedAppCaller},
		checkResponse: func(t *testing.T, response testserver.Response) {
			response.RequireError(t, http.StatusForbidden, api.ErrorReasonLicence)
		},
	}
)

var (
	anonymousCaller = caller{"no credential", func(*testing.T, session) string { return "" }}

	appCaller = caller{"an app token", func(t *testing.T, s session) string {
		return s.server.IssueToken(t, s.User)
	}}
	unlicensedAppCaller = caller{"a lapsed licence", func(t *testing.T, s session) string {
		require.NoError(t, s.server.DB.Model(&s.Firm).Update("licence_active", false).Error)
		return s.server.IssueToken(t, s.User)
	}}
)

// listInvalidSessions returns the callers that no route for audience may accept.
func listInvalidSessions(audience, otherAudience auth.Audience) []caller {
	return []caller{
		anonymousCaller,
		{"a malformed token", func(*testing.T, session) string { return "malformed" }},
		{"a token for another audience", func(t *testing.T, s session) string {
			return issueToken(t, s, otherAudience)
		}},
		{"a wrongly signed token", func(t *testing.T, s session) string {
			return replaceSignature(t, issueToken(t, s, audience), jwt.SigningMethodHS256, []byte("another secret"))
		}},
		{"an unsigned token", func(t *testing.T, s session) string {
			return replaceSignature(t, issueToken(t, s, audience), jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)
		}},
		{"a revoked token", func(t *testing.T, s session) string {
			token := issueToken(t, s, audience)
			require.NoError(t, auth.RevokeUserTokens(t.Context(), s.server.DB, s.User, s.server.Clock.Now()))
			return token
		}},
		{"a deactivated user", func(t *testing.T, s session) string {
			token := issueToken(t, s, audience)
			require.NoError(t, s.server.DB.Model(&s.User).Update("active", false).Error)
			return token
		}},
		{"an expired token", func(t *testing.T, s session) string {
			token := issueToken(t, s, audience)
			s.server.Clock.Advance(30 * 24 * time.Hour)
			return token
		}},
	}
}

func setBearerToken(request *testserver.Request, token string) {
	request.Token = token
}

func issueToken(t *testing.T, s session, audience auth.Audience) string {
	t.Helper()
	token, err := s.server.Tokens.IssueToken(t.Context(), audience, s.User)
	require.NoError(t, err)
	return token.Value
}

func replaceSignature(t *testing.T, token string, method jwt.SigningMethod, key any) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}
