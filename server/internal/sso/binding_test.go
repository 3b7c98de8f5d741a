package sso_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testoidc"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

const noAccountTitle = "You have no Tenths account"

func TestBindsAVerifiedEmail(t *testing.T) {
	for name, claims := range map[string]testoidc.Claims{
		"as a string":  {"email_verified": "true"},
		"via xms_edov": {"email_verified": nil, "xms_edov": true},
	} {
		t.Run(name, func(t *testing.T) {
			h := newHarness(t)

			h.requireSignedIn(h.signIn(claims))
		})
	}
}

func TestMatchesTheEmailInAnyLetterCase(t *testing.T) {
	h := newHarness(t)

	h.requireSignedIn(h.signIn(testoidc.Claims{"email": strings.ToUpper(h.user.Email)}))
}

func TestRefusesAnEmailThatOnlyLowercasesToAUsersEmail(t *testing.T) {
	for name, email := range map[string]string{
		"Kelvin sign":      "\u212aate@firm.example",
		"dotted capital I": "kate@f\u0130rm.example",
	} {
		t.Run(name, func(t *testing.T) {
			h := newHarness(t)
			h.updateUser("email", "kate@firm.example")

			assertRefused(t, h.signIn(testoidc.Claims{"email": email}), noAccountTitle)
		})
	}
}

func TestDoesNotBindAnUnverifiedEmail(t *testing.T) {
	h := newHarness(t)
	expectedRows := testdb.DumpRows(t, h.DB)

	for _, value := range []any{false, "false", nil} {
		assertRefused(t, h.signIn(testoidc.Claims{"email_verified": value}), "Your email isn’t verified")
	}

	assert.Equal(t, expectedRows, testdb.DumpRows(t, h.DB))
}

func TestRefusesAnUnknownEmail(t *testing.T) {
	assertRefused(t, newHarness(t).signIn(testoidc.Claims{"email": "unknown@firm.example"}), noAccountTitle)
}

func TestRefusesAUserOfAnotherFirm(t *testing.T) {
	h := newHarness(t)
	otherUser := fixtures.CreateUser(t, h.DB, fixtures.CreateFirm(t, h.DB).ID, func(user *users.User) { user.SSOSubject = new("subject-2") })

	assertRefused(t, h.signIn(testoidc.Claims{"sub": "subject-2", "email": otherUser.Email}), noAccountTitle)
}

func TestRefusesADeactivatedUserAtTheFirstSignIn(t *testing.T) {
	h := newHarness(t)
	h.updateUser("active", false)

	assertRefused(t, h.signIn(nil), noAccountTitle)
}

func TestRefusesABoundUserAfterDeactivation(t *testing.T) {
	h := newHarness(t)
	h.requireSignedIn(h.signIn(nil))
	h.updateUser("active", false)

	assertRefused(t, h.signIn(nil), noAccountTitle)
}

func TestABoundSubjectKeepsItsUserWhateverItsEmail(t *testing.T) {
	h := newHarness(t)
	h.requireSignedIn(h.signIn(nil))
	colleague := fixtures.CreateUser(t, h.DB, h.user.FirmID)

	h.requireSignedIn(h.signIn(testoidc.Claims{"email": colleague.Email}))
}

func TestRefusesAnotherSubjectWithABoundUsersEmail(t *testing.T) {
	h := newHarness(t)
	h.requireSignedIn(h.signIn(nil))

	assertRefused(t, h.signIn(testoidc.Claims{"sub": "subject-2"}), "That’s a different work account")
}

func TestAnUnlinkedUserCanBindAnotherSubject(t *testing.T) {
	h := newHarness(t)
	h.requireSignedIn(h.signIn(nil))

	h.OpenConsole(t, h.user.FirmID).PostForm(t, "/console/people/"+h.user.ID.String()+"/unlink", nil)

	h.requireSignedIn(h.signIn(testoidc.Claims{"sub": "subject-2"}))
}

func TestUnlinkingAUserEndsTheirSessions(t *testing.T) {
	h := newHarness(t)
	h.updateUser("sso_subject", "subject-1")
	token := h.IssueToken(t, h.user)

	h.OpenConsole(t, h.user.FirmID).PostForm(t, "/console/people/"+h.user.ID.String()+"/unlink", nil)

	assert.Equal(t, http.StatusUnauthorized, h.SendRequest(t, testserver.Request{Path: "/settings", Token: token}).Status)
}
