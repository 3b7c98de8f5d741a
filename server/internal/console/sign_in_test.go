package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func buildSignInForm(user users.User, password string) url.Values {
	return url.Values{"firm": {user.FirmID}, "email": {user.Email}, "password": {password}}
}

func TestSignInSetsACookieThatScriptsAndOtherSitesCannotUse(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, testserver.Password))

	assert.Regexp(t, `^tenths_session=[\w.-]+; Path=/console; HttpOnly; Secure; SameSite=Lax$`, response.Header.Get("Set-Cookie"))
}

func TestSignInReturnsOnlyToAConsolePage(t *testing.T) {
	console := testserver.StartConsole(t)
	expectedLocationByNext := map[string]string{
		"/console/codes/matters?search=lease":   "/console/codes/matters?search=lease",
		"/console/settings/fields/costCentre_2": "/console/settings/fields/costCentre_2",
		"https://other.example/console":         "/console",
		`/console/../\other.example`:            "/console",
	}
	for next, expectedLocation := range expectedLocationByNext {
		form := buildSignInForm(console.Administrator, testserver.Password)

		response := console.PostForm(t, "/console/sign-in?next="+url.QueryEscape(next), form)

		assert.Equal(t, expectedLocation, response.Header.Get("Location"))
	}
}

func TestAWrongPasswordKeepsTheOtherFields(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, "wrong password"))

	assert.Equal(t, http.StatusUnauthorized, response.Status)
	assert.Equal(t, buildSignInForm(console.Administrator, ""), response.ReadFormValues(t))
}

func TestATimekeeperCannotSignIn(t *testing.T) {
	console := testserver.StartConsole(t)
	timekeeper := fixtures.CreateUser(t, console.Server.DB, console.Firm.ID, testserver.WithPassword(t))

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(timekeeper, testserver.Password))

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Empty(t, response.Header.Get("Set-Cookie"))
}

func TestSignOutRevokesTheSession(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, "/console/sign-out", nil)

	assert.Equal(t, "/console/sign-in?next=%2Fconsole%2Fpeople", console.GetPage(t, "/console/people").Header.Get("Location"))
}

func TestEveryConsolePostRefusesACrossSiteRequest(t *testing.T) {
	console := testserver.StartConsole(t)
	for _, route := range console.Server.Router.ListRoutes() {
		if route.Method == http.MethodPost && strings.HasPrefix(route.Path, "/console") {
			headers := map[string]string{"Sec-Fetch-Site": "cross-site"}

			response := console.SendRequest(t, testserver.Request{Method: route.Method, Path: route.Path, Headers: headers})

			assert.Equal(t, []string{"That request was blocked"}, response.ListTexts(t, "h1"), route.Path)
		}
	}
}

func TestASessionExpiresAfterTwelveHours(t *testing.T) {
	console := testserver.StartConsole(t)

	console.Server.Clock.Advance(12*time.Hour - time.Second)
	assert.Equal(t, http.StatusOK, console.GetPage(t, "/console/people").Status)

	console.Server.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusSeeOther, console.GetPage(t, "/console/people").Status)
}

func TestAnUnknownFirmIsExplainedBesideItsField(t *testing.T) {
	form := buildSignInForm(users.User{FirmID: "nowhere", Email: "ada@firm.example"}, testserver.Password)

	response := testserver.StartConsole(t).PostForm(t, "/console/sign-in", form)

	assert.Equal(t, []string{"Firm not found. Use the identifier that you enter in the app."}, response.ListTexts(t, "#firm-note"))
}

func TestAPasswordIsNotTrimmed(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, testserver.Password+" "))

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestAWrongPasswordFocusesThePasswordField(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, "wrong password"))

	assert.Equal(t, []string{"Password"}, response.ListTexts(t, ".field:has([autofocus]) label"))
}

func TestAnAdministratorCanSignInWhileTheLicenceIsLapsed(t *testing.T) {
	console := testserver.StartConsole(t, fixtures.WithLapsedLicence)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, testserver.Password))

	assert.Equal(t, "/console", response.Header.Get("Location"))
}

func TestFailuresOnTheHostedPageCountAgainstTheConsole(t *testing.T) {
	console := testserver.StartConsole(t)
	for range 10 {
		console.Server.SendRequest(t, testserver.BuildSignInRequest(console.Firm.ID, console.Administrator.Email, "wrong"))
	}

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, testserver.Password))

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
}

func TestAnEmptySignInFormShowsAnErrorForEachField(t *testing.T) {
	t.Parallel()

	response := testserver.StartConsole(t).PostForm(t, "/console/sign-in", nil)

	assert.Equal(t, []string{"Enter your firm’s identifier.", "Enter your work email.", "Enter your password."}, response.ListTexts(t, ".field-error"))
}

func TestThePasswordFieldAutocompletesTheCurrentPassword(t *testing.T) {
	t.Parallel()

	page := testserver.StartConsole(t).GetPage(t, "/console/sign-in")

	assert.Equal(t, "current-password", page.FindElements(t, "#password").AttrOr("autocomplete", ""))
}

func TestTheSessionCookieOmitsSecureForAnHTTPPublicURL(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(dependencies *router.Dependencies) { dependencies.PublicURL.Scheme = "http" })
	console := server.OpenConsole(t, fixtures.CreateFirm(t, server.DB).ID)

	response := console.PostForm(t, "/console/sign-in", buildSignInForm(console.Administrator, testserver.Password))

	assert.Regexp(t, `^tenths_session=[\w.-]+; Path=/console; HttpOnly; SameSite=Lax$`, response.Header.Get("Set-Cookie"))
}
