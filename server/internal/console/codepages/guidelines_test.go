package codepages_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func getGuidelinesPath(console testserver.TenantConsole) string {
	return "/console/codes/clients/" + console.Client.ID + "/guidelines"
}

func buildGuidelinesForm(expenseCodeID string) url.Values {
	return url.Values{
		"roundingMinutes": {"15"}, "taskRequired": {"on"}, "activityRequired": {"on"}, "minNarrativeLength": {"20"},
		"forbiddenPhrases": {"attention to\nfile review"}, "prohibitedExpenseCodeIds": {expenseCodeID},
		"unitRateCaps." + expenseCodeID: {"0.10"}, "receiptRequiredAbove": {"75"}, "enabledWarnings": {"block_billing"},
	}
}

func TestEveryGuidelineReachesThePhone(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, getGuidelinesPath(console), buildGuidelinesForm(console.ExpenseCode.ID))

	assert.Equal(t, &api.ClientGuidelines{
		RoundingMinutes:          new(15),
		TaskRequired:             true,
		ActivityRequired:         true,
		MinNarrativeLength:       20,
		ForbiddenPhrases:         []string{"attention to", "file review"},
		ProhibitedExpenseCodeIDs: []string{console.ExpenseCode.ID},
		UnitRateCaps:             map[string]string{console.ExpenseCode.ID: "0.10"},
		ReceiptRequiredAbove:     new("75"),
		EnabledWarnings:          []api.WarningType{api.WarningTypeBlockBilling},
	}, pullCodes(t, console).Clients[0].Guidelines)
}

func TestTheFormShowsEveryStoredGuideline(t *testing.T) {
	console := testserver.StartConsole(t)
	form := buildGuidelinesForm(console.ExpenseCode.ID)

	console.PostForm(t, getGuidelinesPath(console), form)

	assert.Equal(t, form, console.GetPage(t, getGuidelinesPath(console)).ReadFormValues(t))
}

func TestGuidelinesCanBeRemoved(t *testing.T) {
	console := testserver.StartConsole(t)
	console.PostForm(t, getGuidelinesPath(console), buildGuidelinesForm(console.ExpenseCode.ID))

	console.PostForm(t, getGuidelinesPath(console)+"/remove", nil)

	assert.Nil(t, pullCodes(t, console).Clients[0].Guidelines)
}

func TestAnInvalidGuidelineIsExplainedBesideItsField(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.EditForm(t, getGuidelinesPath(console), url.Values{"roundingMinutes": {"six"}})

	assert.Equal(t, []string{"Enter whole minutes from 1 to 60, or leave this empty."}, response.ListTexts(t, "#roundingMinutes-note"))
}

func TestGuidelinesRefuseAnotherFirmsExpenseCode(t *testing.T) {
	console := testserver.StartConsole(t)
	otherTenant := fixtures.CreateTenant(t, console.Server.DB)

	response := console.PostForm(t, getGuidelinesPath(console), buildGuidelinesForm(otherTenant.ExpenseCode.ID))

	assert.Equal(t, []string{"Choose from the firm’s expense codes."}, response.ListTexts(t, ".field-error"))
}

func TestSavingGuidelinesDoesNotReopenAClient(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, "/console/codes/clients/"+console.Client.ID, url.Values{"status": {"closed"}})

	console.PostForm(t, getGuidelinesPath(console), buildGuidelinesForm(console.ExpenseCode.ID))

	assert.False(t, pullCodes(t, console).Clients[0].Open)
}
