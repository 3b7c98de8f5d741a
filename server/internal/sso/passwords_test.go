package sso_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func disablePasswords(t *testing.T, administrator testserver.ConsoleSession) testserver.Response {
	t.Helper()
	return administrator.EditForm(t, "/console/settings", url.Values{"passwordsDisabled": {"on"}})
}

func TestAnAdministratorMustUseSingleSignOnBeforeTurningPasswordsOff(t *testing.T) {
	h := newHarness(t)

	response := disablePasswords(t, h.OpenConsole(t, h.user.FirmID))

	assert.Equal(t, []string{"Sign in once with single sign-on first, so that you can’t be locked out."}, response.ListTexts(t, ".field-error"))
}

func TestTurningPasswordsOffRemovesTheHostedForm(t *testing.T) {
	h := newHarness(t)
	administrator := h.OpenConsole(t, h.user.FirmID)
	h.user = administrator.Administrator
	h.requireSignedIn(h.signIn(nil))

	disablePasswords(t, administrator)

	page := h.SendRequest(t, testserver.Request{Path: testserver.BuildSignInPath(h.user.FirmID, nil)})
	assert.Equal(t, []string{"Continue with single sign-on"}, page.ListTexts(t, "a, form"))
}

func TestTheHostedPageRefusesACorrectPasswordWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.DisablePasswords(t, h.user.FirmID)

	response := h.SendRequest(t, testserver.BuildSignInRequest(h.user.FirmID, h.user.Email, testserver.Password))

	assert.Equal(t, []string{"Your firm no longer uses passwords. Continue with single sign-on."}, response.ListTexts(t, "[role=alert]"))
}

func TestTheConsoleRefusesACorrectPasswordWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", users.RoleAdministrator)
	h.DisablePasswords(t, h.user.FirmID)
	form := url.Values{"firm": {h.user.FirmID}, "email": {h.user.Email}, "password": {testserver.Password}}

	response := h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: "/console/sign-in", Body: form})

	assert.Equal(t, []string{"Your firm doesn’t use passwords. Use single sign-on."}, response.ListTexts(t, "[role=alert]"))
}

func TestAnAdministratorReachesTheConsoleWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", users.RoleAdministrator)
	h.DisablePasswords(t, h.user.FirmID)

	response := h.signInToConsole()

	require.Equal(t, "/console/review", response.Header.Get("Location"))
	cookie, _, _ := strings.Cut(findSessionCookie(response), ";")
	page := h.SendRequest(t, testserver.Request{Path: "/console/review", Headers: map[string]string{"Cookie": cookie}})
	assert.Equal(t, http.StatusOK, page.Status)
}

func TestTheCallbackAppliesTheConsolesCookiePolicy(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", users.RoleAdministrator)

	_, attributes, _ := strings.Cut(findSessionCookie(h.signInToConsole()), ";")

	assert.Equal(t, " Path=/console; HttpOnly; Secure; SameSite=Lax", attributes)
}

func TestATimekeeperGetsNoConsoleSession(t *testing.T) {
	response := newHarness(t).signInToConsole()

	assertRefused(t, response, "The console is for administrators")
	assert.Empty(t, findSessionCookie(response))
}

func findSessionCookie(response testserver.Response) string {
	for _, cookie := range response.Header.Values("Set-Cookie") {
		if strings.HasPrefix(cookie, "tenths_session=") {
			return cookie
		}
	}
	return ""
}

func TestAnAdministratorWithOnlyAPasswordDoesNotReplaceTheLastOneWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", users.RoleAdministrator)
	h.DisablePasswords(t, h.user.FirmID)
	administrator := h.OpenConsole(t, h.user.FirmID)

	response := administrator.PostForm(t, "/console/people/"+administrator.Administrator.ID.String()+"/deactivate", nil)

	assert.Equal(t, http.StatusConflict, response.Status)
}

func TestAnAdministratorWhoHasUsedSingleSignOnReplacesTheLastOneWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", users.RoleAdministrator)
	h.DisablePasswords(t, h.user.FirmID)
	h.requireSignedIn(h.signIn(nil))
	administrator := h.OpenConsole(t, h.user.FirmID)

	response := administrator.PostForm(t, "/console/people/"+administrator.Administrator.ID.String()+"/deactivate", nil)

	assert.Equal(t, http.StatusSeeOther, response.Status)
}
