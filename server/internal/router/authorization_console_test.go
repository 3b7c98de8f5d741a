package router_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/auth"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

var (
	// consolePolicy covers every page, and the changes that a lapsed licence permits.
	consolePolicy = accessPolicy{
		setCredential: testserver.SetSessionCookie,
		accepted:      []caller{administratorCaller, unlicensedAdministratorCaller},
		refused:       []refusal{invalidConsoleSession},
	}
	licensedConsolePolicy = accessPolicy{
		setCredential: testserver.SetSessionCookie,
		accepted:      []caller{administratorCaller},
		refused:       []refusal{invalidConsoleSession, lapsedConsoleLicence},
	}
)

var (
	invalidConsoleSession = refusal{
		callers: append(listInvalidAdministratorSessions(), caller{"a timekeeper", func(t *testing.T, s session) string {
			return issueToken(t, s, auth.AudienceConsole)
		}}),
		checkResponse: func(t *testing.T, response testserver.Response) {
			assert.Equal(t, http.StatusSeeOther, response.Status)
			assert.Regexp(t, `^/console/sign-in`, response.Header.Get("Location"))
			assert.NotContains(t, response.Body, "<main")
		},
	}
	lapsedConsoleLicence = refusal{
		callers: []caller{unlicensedAdministratorCaller},
		checkResponse: func(t *testing.T, response testserver.Response) {
			assert.Equal(t, http.StatusForbidden, response.Status)
			assert.Contains(t, response.Body, "Changes need an active licence.")
		},
	}
)

var (
	administratorCaller = caller{"an administrator", func(t *testing.T, s session) string {
		promoteUser(t, s)
		return issueToken(t, s, auth.AudienceConsole)
	}}
	unlicensedAdministratorCaller = caller{"an administrator with a lapsed licence", func(t *testing.T, s session) string {
		require.NoError(t, s.server.DB.Model(&s.Firm).Update("licence_active", false).Error)
		return administratorCaller.createCredential(t, s)
	}}
)

// listInvalidAdministratorSessions promotes each user, so that only the session can cause the refusal.
func listInvalidAdministratorSessions() []caller {
	var callers []caller
	for _, invalid := range listInvalidSessions(auth.AudienceConsole, auth.AudienceApp) {
		callers = append(callers, caller{invalid.name, func(t *testing.T, s session) string {
			promoteUser(t, s)
			return invalid.createCredential(t, s)
		}})
	}
	return callers
}

func promoteUser(t *testing.T, s session) {
	t.Helper()
	require.NoError(t, s.server.DB.Model(&s.User).Update("role", users.RoleAdministrator).Error)
}

func buildPost(path string, form url.Values) requestBuilder {
	return func(*testing.T, session) testserver.Request {
		return testserver.Request{Method: http.MethodPost, Path: path, Body: form}
	}
}
