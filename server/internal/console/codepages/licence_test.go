package codepages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func startUnlicensedConsole(t *testing.T) testserver.TenantConsole {
	t.Helper()
	server := testserver.Start(t)
	tenant := fixtures.CreateTenant(t, server.DB, func(firm *firms.Firm) { firm.LicenceActive = false })
	return testserver.TenantConsole{ConsoleSession: server.OpenConsole(t, tenant.Firm.ID), Tenant: tenant, Server: server}
}

func TestALapsedLicenceRemovesTheListActions(t *testing.T) {
	response := startUnlicensedConsole(t).GetPage(t, "/console/codes/tasks")

	assert.Equal(t, []string{"Codes"}, response.ListTexts(t, "h1, .page-header .button"))
}

func TestALapsedLicenceDisablesTheForms(t *testing.T) {
	console := startUnlicensedConsole(t)
	clientPath := "/console/codes/clients/" + console.Client.ID

	for _, path := range []string{clientPath, clientPath + "/guidelines", importPath} {
		assert.Len(t, console.GetPage(t, path).ListTexts(t, "fieldset[disabled] .button-primary"), 1, path)
	}
}
