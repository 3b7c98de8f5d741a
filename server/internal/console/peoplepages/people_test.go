package peoplepages_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func getPersonPath(user users.User) string {
	return "/console/people/" + user.ID.String()
}

func requestSettingsStatus(t *testing.T, console testserver.TenantConsole, appToken string) int {
	t.Helper()
	return console.Server.SendRequest(t, testserver.Request{Path: "/settings", Token: appToken}).Status
}

func TestAnAddedPersonIsFoundByEmail(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/people/new", url.Values{"name": {"Priya Raman"}, "email": {"PR@Firm.example"}})

	assert.Equal(t, []string{"Priya Raman"}, console.GetPage(t, "/console/people?search=pr@firm").ListTexts(t, ".row-link"))
}

func TestAnInvalidEmailIsExplainedBesideItsField(t *testing.T) {
	console := testserver.StartConsole(t)
	expectedMessageByEmail := map[string]string{
		"":                 "Enter the email address.",
		"priya":            "Enter an address such as name@firm.com.",
		console.User.Email: "Someone at the firm already has this email address.",
	}
	for email, expectedMessage := range expectedMessageByEmail {
		response := console.EditForm(t, "/console/people/new", url.Values{"name": {"Priya Raman"}, "email": {email}})

		assert.Equal(t, []string{expectedMessage}, response.ListTexts(t, "#email-note"))
	}
}

func TestTheOnlyAdministratorCannotBecomeATimekeeper(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.EditForm(t, getPersonPath(console.Administrator), url.Values{"role": {"timekeeper"}})

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.Contains(t, response.Body, "The firm would have no administrator who can sign in.")
}

func TestAnAdministratorWithoutAPasswordDoesNotReplaceTheLastOne(t *testing.T) {
	console := testserver.StartConsole(t)
	fixtures.CreateUser(t, console.Server.DB, console.Firm.ID, func(user *users.User) { user.Role = users.RoleAdministrator })

	response := console.PostForm(t, getPersonPath(console.Administrator)+"/deactivate", nil)

	assert.Equal(t, http.StatusConflict, response.Status)
}

func TestADemotedAdministratorLosesConsoleAccessImmediately(t *testing.T) {
	console := testserver.StartConsole(t)
	colleague := console.Server.OpenConsole(t, console.Firm.ID)

	console.EditForm(t, getPersonPath(colleague.Administrator), url.Values{"role": {"timekeeper"}})

	assert.Equal(t, http.StatusSeeOther, colleague.GetPage(t, "/console/people").Status)
}

func TestSigningAPersonOutRevokesTheirPhone(t *testing.T) {
	console := testserver.StartConsole(t)
	appToken := console.Server.IssueToken(t, console.User)

	console.PostForm(t, getPersonPath(console.User)+"/sign-out", nil)

	assert.Equal(t, http.StatusUnauthorized, requestSettingsStatus(t, console, appToken))
}

func TestReactivationAdmitsOnlyNewSessions(t *testing.T) {
	console := testserver.StartConsole(t)
	oldToken := console.Server.IssueToken(t, console.User)
	console.PostForm(t, getPersonPath(console.User)+"/deactivate", nil)

	console.PostForm(t, getPersonPath(console.User)+"/reactivate", nil)

	assert.Equal(t, http.StatusUnauthorized, requestSettingsStatus(t, console, oldToken))
	assert.Equal(t, http.StatusOK, requestSettingsStatus(t, console, console.Server.IssueToken(t, console.User)))
}

func TestReactivationIsConfirmed(t *testing.T) {
	console := testserver.StartConsole(t)
	console.PostForm(t, getPersonPath(console.User)+"/deactivate", nil)

	page := console.FollowRedirect(t, console.PostForm(t, getPersonPath(console.User)+"/reactivate", nil))

	assert.Equal(t, []string{"Test User is reactivated."}, page.ListTexts(t, "[role=status]"))
}

func TestADeactivatedPersonWithoutACredentialIsShownAsNeedingAnInvitation(t *testing.T) {
	console := testserver.StartConsole(t)
	invitee := fixtures.CreateUser(t, console.Server.DB, console.Firm.ID)

	console.PostForm(t, getPersonPath(invitee)+"/deactivate", nil)

	assert.Equal(t, []string{"Once they’re reactivated, you can send them a new invitation."},
		console.GetPage(t, getPersonPath(invitee)).ListTexts(t, ".action-row p"))
}

func TestADeactivatedPersonIsListedSeparately(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, getPersonPath(console.User)+"/deactivate", nil)

	assert.Equal(t, []string{"Ada Admin"}, console.GetPage(t, "/console/people").ListTexts(t, ".row-link"))
	assert.Equal(t, []string{"Test User"}, console.GetPage(t, "/console/people?status=deactivated").ListTexts(t, ".row-link"))
}

func TestTheListOmitsThePeopleOfAnotherFirm(t *testing.T) {
	console := testserver.StartConsole(t)
	fixtures.CreateTenant(t, console.Server.DB)

	assert.Equal(t, []string{"Ada Admin", "Test User"}, console.GetPage(t, "/console/people").ListTexts(t, ".row-link"))
}

func TestADeactivatedAdministratorDoesNotReplaceTheLastOne(t *testing.T) {
	console := testserver.StartConsole(t)
	console.PostForm(t, getPersonPath(console.Server.OpenConsole(t, console.Firm.ID).Administrator)+"/deactivate", nil)

	assert.Equal(t, http.StatusConflict, console.PostForm(t, getPersonPath(console.Administrator)+"/deactivate", nil).Status)
}

func TestAnotherFirmsAdministratorDoesNotReplaceTheLastOne(t *testing.T) {
	console := testserver.StartConsole(t)
	console.Server.OpenConsole(t, fixtures.CreateFirm(t, console.Server.DB).ID)

	assert.Equal(t, http.StatusConflict, console.PostForm(t, getPersonPath(console.Administrator)+"/deactivate", nil).Status)
}

func TestADeactivatedPersonGetsNoLinkOrInvitation(t *testing.T) {
	console := testserver.StartConsole(t)
	console.PostForm(t, getPersonPath(console.User)+"/deactivate", nil)

	for _, action := range []string{"/password-link", "/invitation"} {
		assert.Equal(t, http.StatusConflict, console.PostForm(t, getPersonPath(console.User)+action, nil).Status, action)
	}
}

func TestNoLinkIsCreatedWhilePasswordsAreOff(t *testing.T) {
	console := testserver.StartConsole(t)
	console.Server.DisablePasswords(t, console.Firm.ID)

	response := console.PostForm(t, getPersonPath(console.User)+"/password-link", nil)

	assert.Equal(t, []string{"Passwords are turned off, so nobody could sign in with one."}, response.ListTexts(t, ".alert"))
}

func TestTheListShowsAZeroPhoneCountAsText(t *testing.T) {
	console := testserver.StartConsole(t)

	assert.Contains(t, console.GetPage(t, "/console/people").ListTexts(t, "tbody td"), "No phone")
}

func TestThePhoneCountOmitsRevokedSessions(t *testing.T) {
	console := testserver.StartConsole(t)
	console.Server.IssueToken(t, console.User)
	console.PostForm(t, getPersonPath(console.User)+"/sign-out", nil)
	console.Server.IssueToken(t, console.User)

	assert.Contains(t, console.GetPage(t, getPersonPath(console.User)).Body, "Signed in on 1 phone.")
}
