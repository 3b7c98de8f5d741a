package codepages_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func pullCodes(t *testing.T, console testserver.TenantConsole) api.CodePage {
	t.Helper()
	request := testserver.Request{Path: "/codes", Token: console.Server.IssueToken(t, console.User)}
	return testserver.DecodeBody[api.CodePage](t, console.Server.SendRequest(t, request))
}

func TestTheMatterListIsFiltered(t *testing.T) {
	console := testserver.StartConsole(t)
	fixtures.CreateTenant(t, console.Server.DB)
	client := fixtures.CreateClient(t, console.Server.DB, console.Firm.ID, func(client *codes.Client) { client.Number, client.Name = "20001", "O’Brien" })
	fixtures.CreateMatter(t, console.Server.DB, client, func(matter *codes.Matter) { matter.Name, matter.IsOpen = "50% Stake", false })
	expectedNamesByQuery := map[string][]string{
		"":                    {"Harbour Lease Dispute", "50% Stake"},
		"search=LEASE+alder":  {"Harbour Lease Dispute"},
		"search=10234-0017":   {"Harbour Lease Dispute"},
		"search=0017-10234":   {},
		"search=alder+stake":  {},
		"search=o'brien":      {"50% Stake"},
		"search=%25":          {"50% Stake"},
		"search=%00%FFstake":  {"50% Stake"},
		"status=open":         {"Harbour Lease Dispute"},
		"status=closed":       {"50% Stake"},
		"client=" + client.ID: {"50% Stake"},
	}
	for query, expectedNames := range expectedNamesByQuery {
		assert.Equal(t, expectedNames, console.GetPage(t, "/console/codes/matters?"+query).ListTexts(t, ".row-link"), query)
	}
}

func TestTheMatterSearchMatchesAHyphenatedWordAsAWhole(t *testing.T) {
	console := testserver.StartConsole(t)
	client := fixtures.CreateClient(t, console.Server.DB, console.Firm.ID, func(client *codes.Client) { client.Number, client.Name = "C-204", "Smith-Jones" })
	fixtures.CreateMatter(t, console.Server.DB, client, func(matter *codes.Matter) { matter.Number, matter.Name = "00031", "Buy-out" })
	expectedCountBySearch := map[string]int{"c-204-00031": 1, "204-000": 1, "-00031": 1, "smith-jones": 1, "BUY-OUT": 1, "jones-smith": 0, "204-0017": 0}

	for search, expectedCount := range expectedCountBySearch {
		assert.Len(t, console.GetPage(t, "/console/codes/matters?search="+search).ListTexts(t, ".row-link"), expectedCount, search)
	}
}

func TestTheMatterSearchIgnoresAccents(t *testing.T) {
	console := testserver.StartConsole(t)
	client := fixtures.CreateClient(t, console.Server.DB, console.Firm.ID, func(client *codes.Client) { client.Number, client.Name = "20001", "Nørgaard-Weiß" })
	fixtures.CreateMatter(t, console.Server.DB, client, func(matter *codes.Matter) { matter.Name = "Zürich Cafe" })

	for _, search := range []string{"zurich", "ZÜRICH", "café", "norgaard", "norgaard-weiss"} {
		page := console.GetPage(t, "/console/codes/matters?search="+url.QueryEscape(search))

		assert.Equal(t, []string{"Zürich Cafe"}, page.ListTexts(t, ".row-link"), search)
	}
}

func TestTheClientSearchIgnoresAccents(t *testing.T) {
	console := testserver.StartConsole(t)
	fixtures.CreateClient(t, console.Server.DB, console.Firm.ID, func(client *codes.Client) { client.Number, client.Name = "20001", "Ibáñez SL" })

	page := console.GetPage(t, "/console/codes/clients?search=ibanez")

	assert.Equal(t, []string{"Ibáñez SL"}, page.ListTexts(t, ".row-link"))
}

func TestTheNextPageKeepsTheSearch(t *testing.T) {
	console := testserver.StartConsole(t)
	clients := make([]codes.Client, 51)
	for index := range clients {
		clients[index] = codes.Client{Number: fmt.Sprintf("%03d", index), Name: fmt.Sprint("Birch ", index), IsOpen: true}
	}
	fixtures.WriteCodes(t, console.Server.DB, console.Firm.ID, (*codes.Writer).UpsertClients, clients...)

	nextPath := console.GetPage(t, "/console/codes/clients?search=birch").FindElements(t, "[rel=next]").AttrOr("href", "")

	assert.Equal(t, []string{"Birch 50"}, console.GetPage(t, nextPath).ListTexts(t, ".row-link"))
}

func TestASearchWithoutMatchesShowsTheNoMatchState(t *testing.T) {
	response := testserver.StartConsole(t).GetPage(t, "/console/codes/tasks?search=zebra")

	assert.Equal(t, []string{"Nothing matches “zebra”"}, response.ListTexts(t, "h2"))
}

func TestAFirmWithoutCodesShowsTheEmptyState(t *testing.T) {
	server := testserver.Start(t)

	response := server.OpenConsole(t, fixtures.CreateFirm(t, server.DB).ID).GetPage(t, "/console/codes/expense-codes")

	assert.Equal(t, []string{"No expense codes yet"}, response.ListTexts(t, "h2"))
}

func TestAnEditedMatterReachesThePhone(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/codes/matters/"+console.Matter.ID, url.Values{"name": {"Appeal"}, "billable": nil, "allowedTaskCodes": {"L330"}})

	assert.Equal(t, []api.Matter{{
		ID: console.Matter.ID, ClientID: console.Client.ID, Number: "0017", Name: "Appeal", Open: true, AllowedTaskIDs: []string{console.Task.ID},
	}}, pullCodes(t, console).Matters)
}

func TestAClosedCodeCanBeReopened(t *testing.T) {
	console := testserver.StartConsole(t)
	path := "/console/codes/activity-codes/" + console.ActivityCode.ID

	console.EditForm(t, path, url.Values{"status": {"closed"}})
	assert.False(t, pullCodes(t, console).ActivityCodes[0].Open)

	console.EditForm(t, path, url.Values{"status": {"open"}})
	assert.True(t, pullCodes(t, console).ActivityCodes[0].Open)
}

func TestAUnitRateCanHaveADecimalComma(t *testing.T) {
	console := testserver.StartConsole(t)

	for text, expectedRate := range map[string]string{"0,655": "0.655", ",655": "0.655", "12,5": "12.5", "1,2505": "1.2505", "1250,125": "1250.125"} {
		console.EditForm(t, "/console/codes/expense-codes/"+console.ExpenseCode.ID, url.Values{"unitRate": {text}})

		assert.Equal(t, &expectedRate, pullCodes(t, console).ExpenseCodes[0].UnitRate, text)
	}
}

func TestAUnitRateWhoseCommaCanBeAThousandsSeparatorIsRefused(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.EditForm(t, "/console/codes/expense-codes/"+console.ExpenseCode.ID, url.Values{"unitRate": {"1,250"}})

	assert.Contains(t, response.FindElements(t, ".field-error").Text(), "no thousands separator")
}

var invalidExpenseCodeForm = url.Values{"number": {"E107"}, "name": {""}, "unitRate": {"abc"}, "requiresQuantity": {"on"}}

func TestARefusedCodeKeepsItsInput(t *testing.T) {
	response := testserver.StartConsole(t).PostForm(t, "/console/codes/expense-codes/new", invalidExpenseCodeForm)

	assert.Equal(t, invalidExpenseCodeForm, response.ReadFormValues(t))
}

func TestARefusedCodeShowsEveryError(t *testing.T) {
	response := testserver.StartConsole(t).PostForm(t, "/console/codes/expense-codes/new", invalidExpenseCodeForm)

	assert.Equal(t, []string{
		"The firm already has expense code E107.",
		"Enter the description.",
		"The unit rate isn’t valid. Enter a figure such as 0.655 or 1250, with no thousands separator, up to 8 digits before the point and 4 after it.",
	}, response.ListTexts(t, ".field-error"))
}

func TestAnEmptyFormShowsEveryError(t *testing.T) {
	response := testserver.StartConsole(t).PostForm(t, "/console/codes/matters/new", nil)

	assert.Equal(t, []string{"Enter the client number.", "Enter the matter number.", "Enter the matter name."}, response.ListTexts(t, ".field-error"))
}

func TestLoadingUTBMSAddsTheMissingCodes(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, "/console/codes/tasks/utbms", nil)

	assert.Len(t, pullCodes(t, console).ExpenseCodes, 24)
}

func TestRenamingAMatterKeepsAnAllowedTaskThatIsClosed(t *testing.T) {
	console := testserver.StartConsole(t)
	fixtures.CreateMatter(t, console.Server.DB, console.Client, func(matter *codes.Matter) { matter.AllowedTaskIDs = []string{console.Task.ID} })
	console.EditForm(t, "/console/codes/tasks/"+console.Task.ID, url.Values{"status": {"closed"}})

	console.EditForm(t, "/console/codes/matters/"+console.Matter.ID, url.Values{"name": {"Appeal"}})

	assert.Equal(t, []string{console.Task.ID}, pullCodes(t, console).Matters[0].AllowedTaskIDs)
}

func TestTheNumberOfAStoredCodeCannotBeChanged(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/codes/tasks/"+console.Task.ID, url.Values{"number": {"L999"}, "name": {"Renamed"}})

	assert.Equal(t, []api.Task{{ID: console.Task.ID, Code: "L330", Label: "Renamed", Open: true}}, pullCodes(t, console).Tasks)
}
