package sso_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/sso"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testoidc"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func TestStoresTheClientSecretEncrypted(t *testing.T) {
	h := newHarness(t)

	rows := strings.Join(testdb.DumpRows(t, h.DB), "\n")

	assert.Contains(t, rows, h.provider.ClientID)
	assert.NotContains(t, rows, h.provider.ClientSecret)
}

func TestAnInvalidRegistrationChangesNothing(t *testing.T) {
	h := newHarness(t)
	expectedRows := testdb.DumpRows(t, h.DB)

	for expectedText, changeRegistration := range map[string]func(*sso.Registration){
		"expected an https URL": func(value *sso.Registration) { value.Issuer = strings.Replace(value.Issuer, "https", "http", 1) },
		"404 Not Found":         func(value *sso.Registration) { value.Issuer += "/mistyped" },
		"must not be empty":     func(value *sso.Registration) { value.ClientSecret = "" },
	} {
		registration := h.provider.Registration
		changeRegistration(&registration)
		assert.ErrorContains(t, h.SetProvider(t, h.user.FirmID, registration), expectedText)
	}

	assert.Equal(t, expectedRows, testdb.DumpRows(t, h.DB))
}

func TestANewClientSecretKeepsUsersBound(t *testing.T) {
	h := newHarness(t)
	h.updateUser("sso_subject", "subject-1")
	h.provider.ClientSecret, h.provider.Registration.ClientSecret = "rotated", "rotated"

	require.NoError(t, h.SetProvider(t, h.user.FirmID, h.provider.Registration))

	h.requireSignedIn(h.signIn(testoidc.Claims{"email": nil}))
}

func TestASubjectOfThePreviousIssuerNoLongerMatches(t *testing.T) {
	h := newHarness(t)
	h.requireSignedIn(h.signIn(nil))

	h.provider = h.StartProvider(t, h.user.FirmID)

	assertRefused(t, h.signIn(testoidc.Claims{"email": "unknown@firm.example"}), noAccountTitle)
}

func TestANewClientIDUnlinksUsers(t *testing.T) {
	h := newHarness(t)
	h.updateUser("sso_subject", "subject-1")
	h.provider.Registration.ClientID = "another-client"

	require.NoError(t, h.SetProvider(t, h.user.FirmID, h.provider.Registration))

	assert.Nil(t, h.loadSubject(h.user))
}

func TestANewProviderUnlinksNoUserOfAnotherFirm(t *testing.T) {
	h := newHarness(t)
	otherUser := fixtures.CreateUser(t, h.DB, fixtures.CreateFirm(t, h.DB).ID, func(user *users.User) { user.SSOSubject = new("subject-1") })

	h.StartProvider(t, h.user.FirmID)

	assert.Equal(t, new("subject-1"), h.loadSubject(otherUser))
}

func TestRemovingTheProviderUnlinksUsers(t *testing.T) {
	h := newHarness(t)
	h.updateUser("sso_subject", "subject-1")
	author := changes.Author{FirmID: h.user.FirmID, Actor: audit.Actor{Label: "Operator"}}

	require.NoError(t, sso.RemoveProvider(t.Context(), changes.NewCommitter(h.DB, h.Clock, &fixtures.Publisher{}), author))

	assert.Nil(t, h.loadSubject(h.user))
}

func TestAnotherTokenSecretCannotDecryptTheClientSecret(t *testing.T) {
	h := newHarness(t)
	server := testserver.Start(t, func(dependencies *router.Dependencies) {
		dependencies.DB, dependencies.TokenSecret = h.DB, []byte("another secret")
	})

	server.SendRequest(t, testserver.Request{Path: testserver.BuildSSOPath(h.user.FirmID)})

	assert.Contains(t, server.StopAndReadLog(t), "stored under another TOKEN_SECRET")
}
