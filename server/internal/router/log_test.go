package router_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

func buildConfidentialRelease(t *testing.T, s session) testserver.Request {
	t.Helper()
	return s.buildRelease(t, s.BuildTimeEntry(fixtures.WithNarrative("Confidential")))
}

func TestRequestLogNamesTheRouteAndTheCaller(t *testing.T) {
	t.Parallel()
	s := startSession(t)

	s.sendRequest(t, testserver.Request{Path: "/entries?limit=1"})

	log := s.server.StopAndReadLog(t)
	assert.Contains(t, log, `"method":"GET","route":"/entries","status":200`)
	assert.Contains(t, log, `"firm_id":"`+s.Firm.ID+`","user_id":"`+s.User.ID.String()+`"`)
}

func TestLogOmitsCredentials(t *testing.T) {
	t.Parallel()
	s := startSession(t)

	s.server.SendRequest(t, testserver.BuildSignInRequest(s.Firm.ID, s.User.Email, "mistyped"))
	code := s.server.RequestSignInCode(t, s.User)
	token := testserver.DecodeBody[api.Session](t, s.server.SendRequest(t, testserver.BuildTokenRequest(code))).Token
	s.server.SendRequest(t, testserver.BuildTokenRequest(code))
	s.server.SendRequest(t, testserver.Request{Path: "/settings", Token: token})
	s.server.SendRequest(t, testserver.Request{Path: "/auth/callback?code=" + code})
	s.server.SendRequest(t, testserver.Request{Path: "/events", Headers: map[string]string{"Sec-WebSocket-Protocol": "bearer." + token}})

	log := s.server.StopAndReadLog(t)
	require.Contains(t, log, `"route":"/auth/token"`)
	passwords := []string{testserver.Password, url.QueryEscape(testserver.Password), "mistyped"}
	for _, secret := range append(passwords, s.User.Email, code, testserver.CodeVerifier, token) {
		assert.NotContains(t, log, secret)
	}
}

func TestLogOmitsTheNarrativeOfAcceptedAndInvalidRequests(t *testing.T) {
	t.Parallel()
	s := startSession(t)

	s.sendRequest(t, buildConfidentialRelease(t, s))
	s.sendRequest(t, replaceProperty(t, buildConfidentialRelease(t, s), "billable", `"Confidential"`))

	log := s.server.StopAndReadLog(t)
	require.Contains(t, log, `"reason":"invalid_request"`)
	assert.NotContains(t, log, "Confidential")
}

func TestLogOmitsTheNarrativeOfAFailedStatement(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	require.NoError(t, s.server.DB.Exec("ALTER TABLE entries ADD COLUMN unset text NOT NULL").Error)

	s.sendRequest(t, buildConfidentialRelease(t, s)).RequireError(t, http.StatusInternalServerError, api.ErrorReasonInternal)

	log := s.server.StopAndReadLog(t)
	require.Contains(t, log, "violates not-null constraint")
	assert.NotContains(t, log, "Confidential")
}

func TestLogOmitsTheRequestOfAPanic(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(dependencies *router.Dependencies) {
		dependencies.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("injected failure") }}
	})

	server.SendRequest(t, testserver.Request{Path: "/settings?q=Confidential", Headers: map[string]string{"Cookie": "a=Confidential"}})

	log := server.StopAndReadLog(t)
	require.Contains(t, log, "panic: injected failure")
	assert.NotContains(t, log, "Confidential")
}

func TestRequestLogHasTheDurationAndClientAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.SendRequest(t, testserver.Request{Path: "/health/live"})

	assert.Regexp(t, `"duration_ms":\d+,"client_ip":"127\.0\.0\.1"`, server.StopAndReadLog(t))
}

func TestRequestLogNamesTheAPIKey(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	key := s.CreateAPIKey(t, s.server.DB)

	s.server.SendRequest(t, testserver.Request{Path: "/integration/batches", Token: key.Secret})

	assert.Contains(t, s.server.StopAndReadLog(t), `"user_id":"api-key:`+key.ID.String()+`"`)
}
