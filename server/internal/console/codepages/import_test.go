package codepages_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/firms"
	"tenths/server/internal/imports"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

const importPath = "/console/codes/clients/import"

// uploadClients returns the path of the file's preview.
func uploadClients(t *testing.T, console testserver.TenantConsole, content string) string {
	t.Helper()
	response := console.SendRequest(t, testserver.BuildUpload(t, importPath, "clients.csv", content))
	require.Equal(t, http.StatusSeeOther, response.Status, response.Body)
	return response.Header.Get("Location")
}

func TestThePreviewCountsTheChanges(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.GetPage(t, uploadClients(t, console, "Number,Name\n10234,Alder Group\n2,Birch\n3,Cedar\n"))

	assert.Equal(t, []string{"2", "1", "0"}, response.ListTexts(t, ".totals dd"))
}

func TestThePreviewImportsNothing(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.GetPage(t, uploadClients(t, console, "Number,Name\n2,Birch\n"))

	require.Equal(t, http.StatusOK, response.Status)
	assert.Len(t, pullCodes(t, console).Clients, 1)
}

func TestThePreviewNamesTheColumnsThatAreNotImported(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.GetPage(t, uploadClients(t, console, "Number,Partner,Name,Closed\n2,HM,Birch,Yes\n"))

	assert.Equal(t, []string{"Columns not imported: “Partner”, “Closed”"}, response.ListTexts(t, "#ignored-columns"))
}

func TestThePreviewShowsTheFirstAndLastRows(t *testing.T) {
	console := testserver.StartConsole(t)
	content := "Number,Name\n1,A\n2,B\n3,C\n4,D\n5,E\n6,F\n7,G\n8,H\n9,I\n10,J\n11,K\n"

	response := console.GetPage(t, uploadClients(t, console, content))

	assert.Equal(t, []string{"1", "2", "3", "4", "5", "7", "8", "9", "10", "11"}, response.ListTexts(t, "td:nth-child(2)"))
}

func TestAnotherReplicaImportsTheUpload(t *testing.T) {
	console := testserver.StartConsole(t)
	previewPath := uploadClients(t, console, "Number,Name\n2,Birch\n")
	replica := testserver.Start(t, func(dependencies *router.Dependencies) { dependencies.DB = console.Server.DB })
	console.Server.Stop()
	console.Server.URL = replica.URL

	console.PostForm(t, previewPath, nil)

	assert.Len(t, pullCodes(t, console).Clients, 2)
}

func TestTheImportUsesThePreviewedMapping(t *testing.T) {
	console := testserver.StartConsole(t)
	previewPath := uploadClients(t, console, "Mandant,Kennung\nAlder Group,10234\n")

	console.EditForm(t, previewPath+"?number=1&name=0", nil)

	assert.Equal(t, "Alder Group", pullCodes(t, console).Clients[0].Name)
}

func TestAFileWithErrorsShowsThemByRowInsteadOfImporting(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, uploadClients(t, console, "Number,Name\n2,Birch\n2,Cedar\n"), nil)

	assert.Equal(t, []string{"3", "Duplicate client number: 2 is also on row 2."}, response.ListTexts(t, "#problems td"))
	assert.Len(t, pullCodes(t, console).Clients, 1)
}

func TestAnExpiredPreviewAsksForTheFileAgain(t *testing.T) {
	console := testserver.StartConsole(t)
	previewPath := uploadClients(t, console, "Number,Name\n2,Birch\n")
	console.Server.Clock.Advance(time.Hour)

	response := console.PostForm(t, previewPath, nil)

	assert.Equal(t, []string{"That file has already been imported, or its preview has expired."}, response.ListTexts(t, "#file-note"))
}

func TestAnOversizedUploadIsRefusedBeforeItIsSent(t *testing.T) {
	request := testserver.BuildUpload(t, importPath, "clients.csv", strings.Repeat("a", imports.MaxFileBytes+1<<20))
	request.Headers["Expect"] = "100-continue"
	body := request.Body.(*bytes.Buffer)
	expectedUnsentBytes := body.Len()

	response := testserver.StartConsole(t).SendRequest(t, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Equal(t, []string{"The file is larger than 25 MB. Split it into smaller files."}, response.ListTexts(t, "#file-note"))
	assert.Equal(t, expectedUnsentBytes, body.Len())
}

func TestThePreviewShowsEveryParsedValue(t *testing.T) {
	console := testserver.StartConsole(t)
	cases := []struct {
		codeType, content string
		expected          []string
	}{
		{
			"matters", "Client No,Client,Matter No,Matter,Status,Billable,Tasks\n2,Birch,1,Appeal,c,y,L330\n",
			[]string{"2", "Birch", "1", "Appeal", "Closed", "Yes", "L330"},
		},
		{"expense-codes", "Code;Name;Status;Rate;Per unit\nE1;Miles;;0,655;n\n", []string{"E1", "Miles", "", "0.655", "No"}},
	}

	for _, testCase := range cases {
		upload := testserver.BuildUpload(t, "/console/codes/"+testCase.codeType+"/import", "codes.csv", testCase.content)

		assert.Equal(t, testCase.expected, console.FollowRedirect(t, console.SendRequest(t, upload)).ListTexts(t, "td:not(.muted)"))
	}
}

func TestThePreviewQuotesTheValuesThatCannotBeParsed(t *testing.T) {
	console := testserver.StartConsole(t)
	upload := testserver.BuildUpload(t, "/console/codes/expense-codes/import", "codes.csv",
		"Code,Name,Status,Rate\nE1,Miles,Pending,0.5\nE2,Copies,Open,free\n")

	response := console.FollowRedirect(t, console.SendRequest(t, upload))

	assert.Equal(t, []string{"E1", "Miles", "“Pending”", "0.5", "E2", "Copies", "Open", "“free”"}, response.ListTexts(t, ".table-scroll td:not(.muted)"))
}

func TestAnUploadIsImportedOnlyOnce(t *testing.T) {
	console := testserver.StartConsole(t)
	previewPath := uploadClients(t, console, "Number,Name\n2,Birch\n")
	console.PostForm(t, previewPath, nil)

	assert.Equal(t, http.StatusNotFound, console.PostForm(t, previewPath, nil).Status)
}

func TestAnUploadWithoutAFileAsksForOne(t *testing.T) {
	response := testserver.StartConsole(t).PostForm(t, importPath, nil)

	assert.Equal(t, []string{"Choose a CSV or XLSX file."}, response.ListTexts(t, ".field-error"))
}

func TestAnUploadIsKeptForAnHour(t *testing.T) {
	console := testserver.StartConsole(t)
	previewPath := uploadClients(t, console, "Number,Name\n2,Birch\n")

	console.Server.Clock.Advance(time.Hour - time.Second)

	assert.Equal(t, http.StatusOK, console.GetPage(t, previewPath).Status)
}

func TestThePreviewChecksRatesAgainstTheFirmsCurrency(t *testing.T) {
	console := testserver.StartConsole(t, func(firm *firms.Firm) { firm.Currency = "GBP" })
	upload := testserver.BuildUpload(t, "/console/codes/expense-codes/import", "codes.csv", "Code,Rate\nE107,$12\n")

	response := console.FollowRedirect(t, console.SendRequest(t, upload))

	assert.Contains(t, response.Body, "Convert it to GBP")
}
