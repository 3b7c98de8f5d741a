package peoplepages_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

// issueLink returns the path and query of a new link for the tenant's timekeeper.
func issueLink(t *testing.T, console testserver.TenantConsole) string {
	t.Helper()
	link := console.PostForm(t, getPersonPath(console.User)+"/password-link", nil).FindElements(t, ".secret code").Text()
	path, hasPublicURL := strings.CutPrefix(link, "https://tenths.example")
	require.True(t, hasPublicURL, link)
	return path
}

func setPassword(t *testing.T, console testserver.TenantConsole, linkPath, password string) testserver.Response {
	t.Helper()
	return console.Server.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: linkPath, Body: url.Values{"password": {password}}})
}

func TestAnOpenedLinkSetsThePasswordForTheApp(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)
	require.Equal(t, http.StatusOK, console.GetPage(t, linkPath).Status)

	setPassword(t, console, linkPath, testserver.Password)

	assert.NotEmpty(t, console.Server.RequestSignInCode(t, console.User))
}

func TestSettingAPasswordEndsExistingSessions(t *testing.T) {
	console := testserver.StartConsole(t)
	appToken := console.Server.IssueToken(t, console.User)

	setPassword(t, console, issueLink(t, console), testserver.Password)

	assert.Equal(t, http.StatusUnauthorized, requestSettingsStatus(t, console, appToken))
}

func TestAPasswordOfAnInvalidLengthIsExplainedBesideItsField(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)

	for length, expected := range map[int]string{
		11: "That password is too short. Use at least 12 characters.",
		73: "That password is too long. Choose a shorter one.",
	} {
		response := setPassword(t, console, linkPath, strings.Repeat("a", length))

		assert.Equal(t, []string{expected}, response.ListTexts(t, ".field-error"), length)
	}
}

func TestARefusedPasswordDoesNotConsumeTheLink(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)

	require.Equal(t, http.StatusBadRequest, setPassword(t, console, linkPath, "short").Status)

	assert.Equal(t, http.StatusOK, setPassword(t, console, linkPath, testserver.Password).Status)
}

func TestALinkIsInvalidated(t *testing.T) {
	invalidatorByName := map[string]func(t *testing.T, console testserver.TenantConsole, linkPath string){
		"once used": func(t *testing.T, console testserver.TenantConsole, linkPath string) {
			setPassword(t, console, linkPath, testserver.Password)
		},
		"after seven days": func(_ *testing.T, console testserver.TenantConsole, _ string) {
			console.Server.Clock.Advance(7 * 24 * time.Hour)
		},
		"once replaced": func(t *testing.T, console testserver.TenantConsole, _ string) { issueLink(t, console) },
		"once its user is signed out": func(t *testing.T, console testserver.TenantConsole, _ string) {
			console.PostForm(t, getPersonPath(console.User)+"/sign-out", nil)
		},
		"once its user is deactivated, even if reactivated": func(t *testing.T, console testserver.TenantConsole, _ string) {
			console.PostForm(t, getPersonPath(console.User)+"/deactivate", nil)
			console.PostForm(t, getPersonPath(console.User)+"/reactivate", nil)
		},
		"once the email changes": func(t *testing.T, console testserver.TenantConsole, _ string) {
			console.EditForm(t, getPersonPath(console.User), url.Values{"email": {"corrected@firm.example"}})
		},
	}
	for name, invalidateLink := range invalidatorByName {
		t.Run(name, func(t *testing.T) {
			console := testserver.StartConsole(t)
			linkPath := issueLink(t, console)
			invalidateLink(t, console, linkPath)

			response := setPassword(t, console, linkPath, testserver.Password)

			assert.Equal(t, []string{"This link no longer works", "Get a new link"}, response.ListTexts(t, "h1, a"))
		})
	}
}

func TestALinkIsNeitherStoredNorLogged(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)
	_, token, _ := strings.Cut(linkPath, "token=")

	console.GetPage(t, linkPath)

	assert.NotContains(t, strings.Join(testdb.DumpRows(t, console.Server.DB), "\n"), token)
	assert.NotContains(t, console.Server.StopAndReadLog(t), token)
}

func TestALinkIsNotSentAsAReferrer(t *testing.T) {
	console := testserver.StartConsole(t)

	assert.Equal(t, "strict-origin", console.GetPage(t, issueLink(t, console)).Header.Get("Referrer-Policy"))
}

func TestALinkWorksForSevenDays(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)

	console.Server.Clock.Advance(7*24*time.Hour - time.Second)

	assert.Equal(t, http.StatusOK, console.GetPage(t, linkPath).Status)
}

func TestALinkExplainsSingleSignOnWhilePasswordsAreOff(t *testing.T) {
	console := testserver.StartConsole(t)
	linkPath := issueLink(t, console)
	console.Server.DisablePasswords(t, console.User.FirmID)

	page := console.GetPage(t, linkPath)

	assert.Equal(t, []string{
		"Your firm uses single sign-on",
		"You don’t need a password. Open the Tenths app, enter the firm identifier “" + console.User.FirmID + "” and use your usual work account.",
	}, page.ListTexts(t, "h1, p, form"))
}

func TestSubmittingALinkWhilePasswordsAreOffEndsNoSession(t *testing.T) {
	console := testserver.StartConsole(t)
	appToken := console.Server.IssueToken(t, console.User)
	linkPath := issueLink(t, console)
	console.Server.DisablePasswords(t, console.User.FirmID)

	setPassword(t, console, linkPath, testserver.Password)

	assert.Equal(t, http.StatusOK, requestSettingsStatus(t, console, appToken))
}
