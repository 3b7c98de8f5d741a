package codepages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func TestALapsedLicenceRemovesTheListActions(t *testing.T) {
	response := testserver.StartConsole(t, fixtures.WithLapsedLicence).GetPage(t, "/console/codes/tasks")

	assert.Equal(t, []string{"Codes"}, response.ListTexts(t, "h1, .page-header .button"))
}

func TestALapsedLicenceDisablesTheForms(t *testing.T) {
	console := testserver.StartConsole(t, fixtures.WithLapsedLicence)
	clientPath := "/console/codes/clients/" + console.Client.ID

	for _, path := range []string{clientPath, clientPath + "/guidelines", importPath} {
		assert.Len(t, console.GetPage(t, path).ListTexts(t, "fieldset[disabled] .button-primary"), 1, path)
	}
}

func TestALapsedLicenceOmitsTheLinkToAbsentGuidelines(t *testing.T) {
	console := testserver.StartConsole(t, fixtures.WithLapsedLicence)

	page := console.GetPage(t, "/console/codes/clients/"+console.Client.ID)

	assert.Equal(t, []string{"Only the firm’s rules apply"}, page.ListTexts(t, ".action-row strong, .action-row a"))
}
