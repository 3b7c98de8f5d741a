package imports_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/codes"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/imports"
	"tenths/server/internal/testdb"
)

type harness struct {
	fixtures.Tenant
	db        *gorm.DB
	publisher *fixtures.Publisher
}

func newHarness(t *testing.T) harness {
	t.Helper()
	db := testdb.Open(t)
	return harness{Tenant: fixtures.CreateTenant(t, db), db: db, publisher: &fixtures.Publisher{}}
}

func (h harness) importFile(t *testing.T, codeType codes.Type, content string) imports.Report {
	t.Helper()
	service := imports.NewService(codes.NewEditor(h.db, changes.NewCommitter(h.db, clocktest.New(fixtures.Now), h.publisher)))
	report, err := service.ImportFile(t.Context(), imports.Request{
		Author: changes.Author{FirmID: h.Firm.ID, Actor: audit.Actor{Label: "Test"}},
		Type:   codeType, FileName: "codes.csv", Content: []byte(content), Currency: h.Firm.Currency,
	})
	require.NoError(t, err)
	return report
}

func reloadRow[Row any](t *testing.T, db *gorm.DB, id string) Row {
	t.Helper()
	var row Row
	require.NoError(t, db.Take(&row, "id = ?", id).Error)
	return row
}

func TestAMattersFileCreatesItsClients(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeMatters, cleanFile+"00412,,0018,Appeal,Open,No\n")

	assert.Equal(t, codes.Result{CreatedCount: 2, CreatedClientCount: 1}, report.Result)
}

func TestAMattersFileRenamesItsClients(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeMatters, "Client Number,Client Name,Matter Number\n10234,Alder Group,0017\n")

	assert.Equal(t, "Alder Group", reloadRow[codes.Client](t, h.db, h.Client.ID).Name)
}

func TestAnImportIsPublishedToTheFirm(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeMatters, cleanFile)

	assert.Equal(t, []events.Event{{FirmID: h.Firm.ID, Topic: events.TopicCodes}}, h.publisher.ListEvents())
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	contentByType := map[codes.Type]string{
		codes.TypeClients:       "Number,Name\n1,Birch\n",
		codes.TypeMatters:       "Client Number,Matter Number,Matter Name,Allowed Tasks\n10234,1,Appeal,L330\n",
		codes.TypeTasks:         "Code,Description\nL110,Facts\n",
		codes.TypeActivityCodes: "Code,Description\nA101,Plan\n",
		codes.TypeExpenseCodes:  "Code,Description,Rate\nE101,Copying,0.50\n",
	}
	h := newHarness(t)
	for codeType, content := range contentByType {
		t.Run(string(codeType), func(t *testing.T) {
			require.Equal(t, codes.Result{CreatedCount: 1}, h.importFile(t, codeType, content).Result)
			expectedRows := testdb.DumpRows(t, h.db)

			report := h.importFile(t, codeType, content)

			assert.Equal(t, codes.Result{UnchangedCount: 1}, report.Result)
			assert.Equal(t, expectedRows, testdb.DumpRows(t, h.db))
		})
	}
}

func TestAnUnchangedRowKeepsItsVersion(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeMatters, cleanFile+"10234,Alder Logistics,0017,Harbour Lease Dispute,Open,Yes\n")

	assert.Equal(t, h.Matter, reloadRow[codes.Matter](t, h.db, h.Matter.ID))
}

func TestAnAbsentColumnKeepsTheStoredValues(t *testing.T) {
	h := newHarness(t)
	expected := fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) {
		matter.IsBillable, matter.AllowedTaskIDs = false, []string{h.Task.ID}
	})

	h.importFile(t, codes.TypeMatters, "Client Number,Matter Number,Status\n10234,0017,Closed\n")

	expected.IsOpen, expected.Version = false, expected.Version+1
	assert.Equal(t, expected, reloadRow[codes.Matter](t, h.db, h.Matter.ID))
}

func TestARenamedClientKeepsItsGuidelines(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Guidelines = &api.ClientGuidelines{TaskRequired: true} })

	h.importFile(t, codes.TypeClients, "Number,Name\n10234,Alder Group\n")

	assert.True(t, reloadRow[codes.Client](t, h.db, h.Client.ID).Guidelines.TaskRequired)
}

func TestAnEmptyRateCellRemovesTheRate(t *testing.T) {
	h := newHarness(t)
	require.Equal(t, 1, h.importFile(t, codes.TypeExpenseCodes, "Code,Rate\nE107,12.50\n").Result.UpdatedCount)

	h.importFile(t, codes.TypeExpenseCodes, "Code,Rate\nE107,\n")

	assert.Nil(t, reloadRow[codes.ExpenseCode](t, h.db, h.ExpenseCode.ID).UnitRate)
}

func TestAnInvalidRowIsNamedAndNothingIsWritten(t *testing.T) {
	contentByExpectedMessage := map[string]string{
		"Row 4: Duplicate matter number: 00412-0017 is also on row 2.": cleanFile + "\n" + matterRow,
		"Row 3: Unknown client: the firm has no client 555.":           cleanFile + "555,,1,Appeal,Open,Yes\n",
		"Row 3: Client 00412 has a different name on row 2.":           cleanFile + "00412,Birch,1,Appeal,Open,Yes\n",
		"Row 3: Status is “Pending”. Use Open or Closed.":              cleanFile + "10234,,1,Appeal,Pending,Yes\n",
		"Row 3: A spreadsheet has shortened the number to 2.03E+14.":   cleanFile + "10234,,2.03E+14,Appeal,Open,Yes\n",
		"Row 3: Enter the matter number.":                              cleanFile + "10234,,,Appeal,Open,Yes\n",
		"Row 3: Shorten the matter number to 64 characters.":           cleanFile + "10234,," + strings.Repeat("1", 65) + ",Appeal\n",
		"Row 3: Shorten the matter name to 500 characters.":            cleanFile + "10234,,1," + strings.Repeat("a", 501) + "\n",
		"Row 3: Enter the matter name.":                                cleanFile + "10234,,1,,Open,Yes\n",
		"Row 3: The row has 7 values but the header has 6.":            cleanFile + "10234,,1,Lease, North,Open,Yes\n",
		"Row 1: Missing column: the header has no “Client Number”.":    "Matter Number,Matter Name\n1,Appeal\n",
		"Row 1: Missing column: the header has no “Matter Name”.":      "Client Number,Matter Number\n10234,1\n",
		"Row 2: Unknown task: the firm has no task L999.":              "Client Number,Matter Number,Tasks\n10234,0017,L330; L999\n",
	}
	h := newHarness(t)
	expectedRows := testdb.DumpRows(t, h.db)
	for expectedMessage, content := range contentByExpectedMessage {
		t.Run(expectedMessage, func(t *testing.T) {
			report := h.importFile(t, codes.TypeMatters, content)

			assert.ErrorContains(t, report.Errors, expectedMessage)
			assert.Equal(t, expectedRows, testdb.DumpRows(t, h.db))
		})
	}
}

func TestALargeFileIsMatchedWithTheStoredCodes(t *testing.T) {
	var content strings.Builder
	content.WriteString("Number,Name\n10234,Alder Logistics\n")
	for number := range 5000 {
		fmt.Fprintf(&content, "%d,Birch\n", number)
	}

	assert.Equal(t, codes.Result{CreatedCount: 5000, UnchangedCount: 1}, newHarness(t).importFile(t, codes.TypeClients, content.String()).Result)
}

func TestANewExpenseCodeWithARateRequiresAQuantity(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeExpenseCodes, "Code,Description,Rate\nE1,Miles,0.655\nE2,Meals,\n")

	var perUnitCodes []string
	require.NoError(t, h.db.Table("expense_codes").Where("requires_quantity").Pluck("code", &perUnitCodes).Error)
	assert.ElementsMatch(t, []string{"E1", "E107"}, perUnitCodes)
}

func TestAClosedClientStaysClosedWhenAMattersFileRenamesIt(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.IsOpen = false })

	h.importFile(t, codes.TypeMatters, "Client Number,Client Name,Matter Number\n10234,Alder Group,0017\n")

	assert.False(t, reloadRow[codes.Client](t, h.db, h.Client.ID).IsOpen)
}

func TestTwoClientsCanHaveTheSameMatterNumber(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeMatters, matterHeader+"1,Birch,0001,Appeal\n2,Cedar,0001,Appeal\n")

	assert.Equal(t, codes.Result{CreatedCount: 2, CreatedClientCount: 2}, report.Result)
}

func TestANewMatterStartsOpenAndBillable(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeMatters, "Client Number,Matter Number,Matter Name\n10234,0018,Appeal\n")

	var matter codes.Matter
	require.NoError(t, h.db.Take(&matter, "number = ?", "0018").Error)
	assert.True(t, matter.IsOpen)
	assert.True(t, matter.IsBillable)
}

func TestAnEmptyCellKeepsTheStoredValue(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.IsBillable = false })

	assert.Equal(t, codes.Result{UnchangedCount: 1}, h.importFile(t, codes.TypeMatters, matterHeader+"10234,,0017,,,\n").Result)
}

func TestAnEmptyAllowedTasksCellAllowsEveryTask(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.AllowedTaskIDs = []string{h.Task.ID} })

	h.importFile(t, codes.TypeMatters, "Client Number,Matter Number,Allowed Tasks\n10234,0017,\n")

	assert.Empty(t, reloadRow[codes.Matter](t, h.db, h.Matter.ID).AllowedTaskIDs)
}

func TestARowThatTheFileOmitsIsUnchanged(t *testing.T) {
	h := newHarness(t)

	require.Equal(t, 1, h.importFile(t, codes.TypeMatters, cleanFile).Result.CreatedCount)

	assert.Equal(t, h.Matter, reloadRow[codes.Matter](t, h.db, h.Matter.ID))
}

func TestANumberAndANameAtTheirLimitsAreImported(t *testing.T) {
	content := "Number,Name\n" + strings.Repeat("A", 64) + "," + strings.Repeat("é", 500)

	assert.Equal(t, codes.Result{CreatedCount: 1}, newHarness(t).importFile(t, codes.TypeClients, content).Result)
}

func TestARepeatedAllowedTaskIsStoredOnce(t *testing.T) {
	h := newHarness(t)

	h.importFile(t, codes.TypeMatters, "Client Number,Matter Number,Allowed Tasks\n10234,0017,L330; L330\n")

	assert.Equal(t, []string{h.Task.ID}, reloadRow[codes.Matter](t, h.db, h.Matter.ID).AllowedTaskIDs)
}
