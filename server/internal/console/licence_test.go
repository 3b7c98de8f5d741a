package console_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

const enabledButtonSelector = "main form[method=post] button:not([disabled], fieldset[disabled] *), main a.button-primary"

func TestALapsedLicenceDisablesPeopleAndSettings(t *testing.T) {
	administrator := testserver.StartConsole(t, fixtures.WithLapsedLicence)

	for _, path := range []string{"/people", "/people/new", "/settings", "/settings/fields", "/settings/new-field"} {
		page := administrator.GetPage(t, "/console"+path)
		assert.Equal(t, http.StatusOK, page.Status, path)
		assert.Empty(t, page.ListTexts(t, enabledButtonSelector), path)
	}
}

func TestALapsedLicenceStillOffersToRemoveAPersonsAccess(t *testing.T) {
	administrator := testserver.StartConsole(t, fixtures.WithLapsedLicence)

	page := administrator.GetPage(t, "/console/people/"+administrator.Administrator.ID.String())

	assert.Equal(t, []string{"Sign out everywhere", "Deactivate"}, page.ListTexts(t, enabledButtonSelector))
}

func TestALapsedLicenceShowsANotice(t *testing.T) {
	page := testserver.StartConsole(t, fixtures.WithLapsedLicence).GetPage(t, "/console/people")

	assert.Equal(t, []string{"Your firm has no active licence."}, page.ListTexts(t, ".notice strong"))
}
