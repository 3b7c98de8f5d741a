package exports_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/codes"
	"tenths/server/internal/exports"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
)

func TestACSVRowHasEveryValueOfATimeEntry(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.RoundingMinutes = 10 })
	key := h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-21", 10), func(entry *api.TimeEntryInput) {
		entry.TaskID, entry.ActivityCodeID = &h.Task.ID, &h.ActivityCode.ID
	})

	assert.Equal(t, []string{
		"entry", "time", "2027-01-21", "Test User", h.User.Email, "10234", "Alder Logistics", "0017", "Harbour Lease Dispute",
		"L330", "Depositions", "A102", "Research", "0.17", "10", "Yes", "Draft reply brief", "", "", "", "", "", "", "",
		"2027-01-22T10:00:00Z", h.User.ID.String(), key.ID.String(), "1", "1",
	}, h.readCSV(h.CreateBatch(t, h.db))[1])
}

func TestACSVRowHasTheCodeAndAmountOfAnExpense(t *testing.T) {
	h := newHarness(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	assert.Equal(t, [][]string{{"expense", "E107", "Delivery", "3", "12.50", "37.50", "USD", "Yes", ""}},
		h.exportColumns("Kind", "Expense Code", "Expense Label", "Quantity", "Unit Rate", "Amount", "Currency", "Billable", "Hours"))
}

func TestAnExpenseOnANonBillableMatterIsNotBillable(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.IsBillable = false })
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	assert.Equal(t, [][]string{{"No"}}, h.exportColumns("Billable"))
}

func TestNonBillableTimeOnABillableMatterIsNotBillable(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, func(entry *api.TimeEntryInput) { entry.Billable = false })

	assert.Equal(t, [][]string{{"No"}}, h.exportColumns("Billable"))
}

func TestAnExpenseHasTheFirmsCurrency(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.Currency = "GBP" })
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	assert.Equal(t, [][]string{{"GBP"}}, h.exportColumns("Currency"))
}

func TestEveryUserDefinedValueHasAColumnWithADistinctHeader(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) {
		firm.UDFDefs = []api.UDFDef{{Key: "location", Label: "Work location"}, {Key: "hearing", Label: "Date"}}
	})
	h.ReleaseTime(t, h.db, func(entry *api.TimeEntryInput) {
		entry.UDF = map[string]string{"location": "Court", "hearing": "March", "removedField": "007"}
	})

	assert.Equal(t, [][]string{{"Court", "March", "007"}}, h.exportColumns("Work location", "Date (hearing)", "removedField"))
}

func TestCSVEscapesFormulasAndNothingElse(t *testing.T) {
	h := newHarness(t)
	for narrative, expected := range map[string]string{
		"=1+1":                  "'=1+1",
		"+1+1":                  "'+1+1",
		"-2+3":                  "'-2+3",
		"@SUM(A1)":              "'@SUM(A1)",
		"＝1+1":                  "'＝1+1",
		"\t=1+1":                "'\t=1+1",
		"-12.50":                "-12.50",
		"0017":                  "0017",
		"Net = gross - tax":     "Net = gross - tax",
		"Müller, \"Zürich\"\n2": "Müller, \"Zürich\"\n2",
	} {
		h.ReleaseTime(t, h.db, fixtures.WithNarrative(narrative))

		assert.Equal(t, [][]string{{expected}}, h.exportColumns("Narrative"))
	}
}

func TestCSVEscapesAFormulaInAHeader(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.UDFDefs = []api.UDFDef{{Key: "extra", Label: "=1+1"}} })
	h.ReleaseTime(t, h.db)

	assert.Contains(t, h.readCSV(h.CreateBatch(t, h.db))[0], "'=1+1")
}

func TestCSVStartsWithAByteOrderMark(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	assert.Regexp(t, "^\uFEFFRow Type,", string(h.downloadFile(h.CreateBatch(t, h.db), exports.FormatCSV)))
}

func TestXLSXStoresTextUnchangedInStringCells(t *testing.T) {
	h := newHarness(t)
	for _, narrative := range []string{"=1+1", "0017", " <Müller> & \"Co\"\nsecond line", "File_x0041_.pdf"} {
		h.ReleaseTime(t, h.db, fixtures.WithNarrative(narrative))

		assert.Equal(t, xlsxCell{narrative, excelize.CellTypeInlineString}, readCell(h, h.CreateBatch(t, h.db), "Q2"))
	}
}

func TestXLSXReplacesACharacterThatXMLForbids(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("Draft\vbrief"))

	assert.Equal(t, "Draft\uFFFDbrief", readCell(h, h.CreateBatch(t, h.db), "Q2").value)
}

func TestXLSXStoresDatesAndHoursInNumberCells(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-21", 66))

	batch := h.CreateBatch(t, h.db)

	// A cell with no type attribute is a number.
	assert.Equal(t, xlsxCell{"2027-01-21", excelize.CellTypeUnset}, readCell(h, batch, "C2"))
	assert.Equal(t, xlsxCell{"1.1", excelize.CellTypeUnset}, readCell(h, batch, "N2"))
}

func TestXLSXDeclaresTheRangeOfAllItsCells(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	dimension, err := openWorkbook(h, h.CreateBatch(t, h.db)).GetSheetDimension("Sheet1")

	require.NoError(t, err)
	assert.Equal(t, "A1:AC2", dimension)
}

func TestAFileIsIdenticalAfterItsEntryAndCodesChange(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	key := h.ReleaseEntry(t, h.db, entry)
	batch := h.CreateBatch(t, h.db)
	expectedCSV, expectedXLSX := h.downloadFile(batch, exports.FormatCSV), h.downloadFile(batch, exports.FormatXLSX)

	h.RejectEntries(t, h.db, key)
	entry.Narrative = "Corrected"
	h.ReleaseEntry(t, h.db, entry)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Name = "Renamed" })

	assert.Equal(t, expectedCSV, h.downloadFile(batch, exports.FormatCSV))
	assert.Equal(t, expectedXLSX, h.downloadFile(batch, exports.FormatXLSX))
}

func TestAFileOfSeveralReadPagesHasEachEntryOnce(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	fixtures.CopyEntries(t, h.db, 2000)

	rows := h.exportColumns("Entry ID")

	distinctIDs := map[string]bool{}
	for _, row := range rows {
		distinctIDs[row[0]] = true
	}
	assert.Len(t, rows, 2001)
	assert.Len(t, distinctIDs, 2001)
}

func TestAWorksheetLeavesOneRowForTheHeader(t *testing.T) {
	assert.True(t, exports.Batch{Totals: exports.Totals{EntryCount: 1_048_575}}.FitsWorksheet())
	assert.False(t, exports.Batch{Totals: exports.Totals{EntryCount: 1_048_576}}.FitsWorksheet())
}

func TestABatchThatExceedsAWorksheetIsAvailableOnlyAsCSV(t *testing.T) {
	h := newHarness(t)
	batch := exports.Batch{FirmID: h.Firm.ID, Number: 1, Totals: exports.Totals{EntryCount: 1_048_576}}

	_, csvErr := h.service.OpenFile(t.Context(), batch, exports.FormatCSV, audit.Actor{Label: "Billing"})
	_, xlsxErr := h.service.OpenFile(t.Context(), batch, exports.FormatXLSX, audit.Actor{Label: "Billing"})

	require.NoError(t, csvErr)
	assert.EqualError(t, xlsxErr, `export batch 1 is not available in format "xlsx"`)
}

func TestUserDefinedFieldsFollowAllOtherColumns(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.UDFDefs = []api.UDFDef{{Key: "location", Label: "Location"}} })
	h.ReleaseTime(t, h.db)

	assert.Equal(t, []string{"Batch Number", "Location"}, h.readCSV(h.CreateBatch(t, h.db))[0][28:])
}

type xlsxCell struct {
	value    string
	cellType excelize.CellType
}

func openWorkbook(h harness, batch exports.Batch) *excelize.File {
	h.t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(h.downloadFile(batch, exports.FormatXLSX)))
	require.NoError(h.t, err)
	h.t.Cleanup(func() { require.NoError(h.t, workbook.Close()) })
	return workbook
}

func readCell(h harness, batch exports.Batch, cellName string) xlsxCell {
	h.t.Helper()
	workbook := openWorkbook(h, batch)
	value, err := workbook.GetCellValue("Sheet1", cellName)
	require.NoError(h.t, err)
	cellType, err := workbook.GetCellType("Sheet1", cellName)
	require.NoError(h.t, err)
	return xlsxCell{value, cellType}
}
