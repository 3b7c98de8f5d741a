package billingpages_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

func (h harness) issueKey() string {
	h.t.Helper()
	secrets := h.PostForm(h.t, "/console/api-keys", url.Values{"name": {"Ledger"}}).ListTexts(h.t, ".secret code")
	require.Len(h.t, secrets, 1)
	return secrets[0]
}

func (h harness) getAPIStatus(secret string) int {
	h.t.Helper()
	return h.server.SendRequest(h.t, testserver.Request{Path: "/integration/batches", Token: secret}).Status
}

func TestAnIssuedKeyAuthenticatesTheIntegrationAPI(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, http.StatusOK, h.getAPIStatus(h.issueKey()))
}

func TestASecretIsNeitherStoredNorLogged(t *testing.T) {
	h := newHarness(t)

	secret := h.issueKey()
	h.getAPIStatus(secret)

	assert.NotContains(t, fmt.Sprint(testdb.DumpRows(t, h.db)), secret)
	assert.NotContains(t, h.server.StopAndReadLog(t), secret)
}

func TestTheKeyListShowsTheLastUse(t *testing.T) {
	h := newHarness(t)

	h.getAPIStatus(h.issueKey())

	assert.Equal(t, []string{"22 Jan 2027, 10:00"}, h.readTexts("/console/api-keys", "tbody td:nth-child(3)"))
}

func TestSearchingKeysFiltersTheRowsAndTheCount(t *testing.T) {
	h := newHarness(t)
	h.CreateAPIKey(t, h.db)
	h.issueKey()

	assert.Equal(t, []string{"Ledger", "1–1 of 1"}, h.readTexts("/console/api-keys?search=ledg", "tbody strong, .pager p"))
}

func TestAnInvalidKeyNameIsExplainedBesideItsField(t *testing.T) {
	h := newHarness(t)
	h.issueKey()

	for name, expected := range map[string]string{
		" ":                     "Enter a name of up to 80 characters.",
		strings.Repeat("a", 81): "Enter a name of up to 80 characters.",
		"LEDGER":                "An active key already has this name. Choose another.",
	} {
		assert.Equal(t, []string{expected}, h.PostForm(t, "/console/api-keys", url.Values{"name": {name}}).ListTexts(t, ".field-error"))
	}
}

func TestARevokedKeyIsUnauthorized(t *testing.T) {
	h := newHarness(t)
	key := h.CreateAPIKey(t, h.db)

	h.PostForm(t, fmt.Sprintf("/console/api-keys/%s/revoke", key.ID), nil)

	assert.Equal(t, http.StatusUnauthorized, h.getAPIStatus(key.Secret))
}

func TestAnotherFirmsKeyCannotBeRevoked(t *testing.T) {
	h := newHarness(t)
	key := fixtures.CreateTenant(t, h.db).CreateAPIKey(t, h.db)

	h.PostForm(t, fmt.Sprintf("/console/api-keys/%s/revoke", key.ID), nil)

	assert.Equal(t, http.StatusOK, h.getAPIStatus(key.Secret))
}

func TestAKeysCreationAndRevocationAreEachAuditedOnce(t *testing.T) {
	h := newHarness(t)
	revokePath := fmt.Sprintf("/console/api-keys/%s/revoke", h.CreateAPIKey(t, h.db).ID)

	h.PostForm(t, revokePath, nil)
	h.PostForm(t, revokePath, nil)

	var actions []string
	require.NoError(t, h.db.Table("audit_events").Order("id").Pluck("action", &actions).Error)
	assert.Equal(t, []string{"api_key_created", "api_key_revoked"}, actions)
}

func TestTheKeyListOmitsAnotherFirmsKeys(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateTenant(t, h.db).CreateAPIKey(t, h.db)
	h.issueKey()

	assert.Equal(t, []string{"Ledger"}, h.readTexts("/console/api-keys", "tbody strong"))
}

func TestAKeyWorksAfterItsCreatorIsDeactivated(t *testing.T) {
	h := newHarness(t)
	secret := h.issueKey()

	response := h.server.OpenConsole(t, h.Firm.ID).PostForm(t, fmt.Sprintf("/console/people/%s/deactivate", h.Administrator.ID), nil)

	require.Equal(t, http.StatusSeeOther, response.Status)
	assert.Equal(t, http.StatusOK, h.getAPIStatus(secret))
}

func TestAKeyDoesNotAuthenticateTheAppsAPI(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, http.StatusUnauthorized, h.server.SendRequest(t, testserver.Request{Path: "/codes", Token: h.issueKey()}).Status)
}
