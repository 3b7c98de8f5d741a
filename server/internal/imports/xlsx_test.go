package imports_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tenths/server/internal/codes"
	"tenths/server/internal/imports"
)

const accountingFormat = `_("$"* #,##0.00_);_("$"* \(#,##0.00\);_("$"* "-"??_);_(@_)`

// buildWorkbook returns a cover sheet followed by a sheet of rows, whose column B has numberFormat.
func buildWorkbook(t *testing.T, numberFormat string, rows ...[]any) string {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Exported on 8 January"))
	_, err := workbook.NewSheet("Data")
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow("Data", fmt.Sprint("A", index+1), &row))
	}
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetColStyle("Data", "B", style))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

// parseWorkbookRate requires that value is accepted in a cell with numberFormat, and returns its rate.
func parseWorkbookRate(t *testing.T, numberFormat string, value any) string {
	t.Helper()
	content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E109", value})
	return *parseInputs(t, codes.TypeExpenseCodes, content)[0].UnitRate
}

func TestANumberFormatKeepsLeadingZeros(t *testing.T) {
	content := buildWorkbook(t, "00000", []any{"Name", "Number"}, []any{"Alder", 412})

	assert.Equal(t, []codes.Input{{Number: "00412", Name: "Alder"}}, parseInputs(t, codes.TypeClients, content))
}

func TestALongNumberIsNotShortenedToAnExponent(t *testing.T) {
	content := buildWorkbook(t, "General", []any{"Name", "Number"}, []any{"Alder", 202701080001234})

	assert.Equal(t, "202701080001234", parseInputs(t, codes.TypeClients, content)[0].Number)
}

func TestANumberFormatDoesNotRoundARate(t *testing.T) {
	assert.Equal(t, "0.655", parseWorkbookRate(t, `"$"0.00`, 0.655))
}

func TestARateThatANumberFormatShowsInCentsOrPenceIsRefused(t *testing.T) {
	for _, suffix := range []string{"¢", "c", " cents", " Ct/km", " ct.", "p", "p/mile", "p each", " pence per mile"} {
		content := buildWorkbook(t, `0"`+suffix+`"`, []any{"Code", "Rate"}, []any{"E109", 45})

		file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “45"+suffix+"” isn’t valid.")
	}
}

func TestAnAbbreviatedUnitIsNotACentsOrPenceSuffix(t *testing.T) {
	for _, numberFormat := range []string{`"£"0.00" p/mile"`, `0.00" p.p."`, `0.00" copy"`} {
		assert.Equal(t, "0.655", parseWorkbookRate(t, numberFormat, 0.655), numberFormat)
	}
}

func TestARateThatASpreadsheetConvertedToADateIsRefused(t *testing.T) {
	for numberFormat, expectedText := range map[string]string{
		"d-mmm": "1-May", "mmm-yy": "May-26", "m/d/yy": "5/1/26", "yyyy-mm-dd": "2026-05-01", `dd\.mm\.yyyy`: "01.05.2026",
		`dd\.mm`: "01.05", "m/d": "5/1", "[$-407]d-mmm": "1-Mai",
	} {
		content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E109", 46143})

		file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “"+expectedText+"” isn’t valid.")
	}
}

func TestARateThatIsAPercentageOrABooleanIsRefused(t *testing.T) {
	for expectedText, value := range map[string]any{"15%": 0.15, "TRUE": true, "FALSE": false} {
		content := buildWorkbook(t, "0%", []any{"Code", "Rate"}, []any{"E109", value})

		file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "The unit rate “"+expectedText+"” isn’t valid.")
	}
}

func TestARateThatASpreadsheetConvertedToATimeIsRefused(t *testing.T) {
	content := buildWorkbook(t, "h:mm", []any{"Code", "Rate"}, []any{"E109", 0.0625})

	file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “1:30” isn’t valid.")
}

func TestAFiveDigitRateWithANumberFormatIsNotADate(t *testing.T) {
	for _, numberFormat := range []string{"General", `"$"#,##0.00`, `#\ ##0`, "0.00E+00"} {
		assert.Equal(t, "46143", parseWorkbookRate(t, numberFormat, 46143), numberFormat)
	}
}

func TestASheetThatMixesNumbersAndDecimalCommasNamesTheAmbiguousRow(t *testing.T) {
	content := buildWorkbook(t, "General", []any{"Code", "Rate"}, []any{"E1", "0,15"}, []any{}, []any{"E2", "1.250"})

	file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 4: The unit rate “1.250” could mean 1.25 or 1250.")
}

func TestAStoredNumberDoesNotDecideTheNotationOfATextRate(t *testing.T) {
	content := buildWorkbook(t, "General", []any{"Code", "Rate"}, []any{"E1", 0.15}, []any{"E2", "1,250"})

	file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 3: The unit rate “1,250” could mean 1250 or 1.25.")
}

func TestATextRateInASheetFollowsTheNotationOfAnotherTextRate(t *testing.T) {
	content := buildWorkbook(t, "General", []any{"Code", "Rate"}, []any{"E1", "2,000"}, []any{"E2", "1,250.50"})

	assert.Equal(t, "2000", *parseInputs(t, codes.TypeExpenseCodes, content)[0].UnitRate)
}

func TestAHiddenSheetIsNotRead(t *testing.T) {
	workbook, err := excelize.OpenReader(strings.NewReader(buildWorkbook(t, "General", []any{"Name", "Number"}, []any{"Hidden", 1})))
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetCol("Sheet1", "A1", &[]any{"Number", 2}))
	require.NoError(t, workbook.SetSheetVisible("Data", false))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	assert.Equal(t, []codes.Input{{Number: "2"}}, parseInputs(t, codes.TypeClients, content.String()))
}

func TestARateIsReadThroughAnyFormatThatShowsItsNumber(t *testing.T) {
	for _, numberFormat := range []string{"0", "#.00", `"Fr. "0.00`, `"Rs."0.00`, `0.00" kr."`, `"$"0.00"/mile"`, accountingFormat} {
		assert.Equal(t, "0.655", parseWorkbookRate(t, numberFormat, 0.655), numberFormat)
	}
}

func TestAZeroRateInTheAccountingFormatIsRead(t *testing.T) {
	assert.Equal(t, "0", parseWorkbookRate(t, accountingFormat, 0))
}

func TestARateThatANumberFormatShowsAsAnotherNumberIsRefused(t *testing.T) {
	for numberFormat, expectedText := range map[string]string{`dd\.mm`: "01.05", "yyyy": "2026"} {
		content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E109", 46143.5})

		file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “"+expectedText+"” isn’t valid.")
	}
}

func TestThePointOfACurrencyAbbreviationIsNotADecimalPoint(t *testing.T) {
	for _, numberFormat := range []string{`"S/."0.00`, `[$B/.-180A]\ #,##0.00`, `"रु."\ 0.00`} {
		assert.Equal(t, "0.655", parseWorkbookRate(t, numberFormat, 0.655), numberFormat)
	}
}

func TestARateIsReadThroughAnyDigitGrouping(t *testing.T) {
	for _, numberFormat := range []string{`#\ ##0.00`, `##\,##\,##0.00`} {
		assert.Equal(t, "1250.5", parseWorkbookRate(t, numberFormat, 1250.5), numberFormat)
	}
}

func TestTheDigitsOfAUnitAreNotPartOfARate(t *testing.T) {
	for _, numberFormat := range []string{`0.00" per 100"`, `0.00" per A4 page"`, `0.00"/m2"`, `0.00" / 24h"`} {
		assert.Equal(t, "0.655", parseWorkbookRate(t, numberFormat, 0.655), numberFormat)
	}
}

func TestARateIsReadThroughAFormatThatShowsItsFloatingPointError(t *testing.T) {
	assert.Equal(t, "0.655", parseWorkbookRate(t, "0.000000000000000000", 0.655))
}

func TestARateStoredAsTextIsReadThroughATextFormat(t *testing.T) {
	assert.Equal(t, "1250", parseWorkbookRate(t, `"$"@`, "1,250.00"))
}

func TestADateOrTimeThatStartsWithItsRoundedNumberIsRefused(t *testing.T) {
	for numberFormat, expectedText := range map[string]string{"d-mmm": "0-Jan", "d mmm": "0 Jan", "mmm-yy": "Jan-00", "h:mm": "0:18"} {
		content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E109", 0.0125})

		file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “"+expectedText+"” isn’t valid.")
	}
}

func TestAShownFigureMayDifferFromItsNumberOnlyByRounding(t *testing.T) {
	// The day of the month truncates 2.6 to 2, where rounding gives 3.
	content := buildWorkbook(t, "d", []any{"Code", "Rate"}, []any{"E109", 2.6})

	file, err := imports.ParseFile([]byte(content), codes.TypeExpenseCodes, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 2: The unit rate “2” isn’t valid.")
}

func TestTheFloatingPointErrorOfACalculatedRateIsRemoved(t *testing.T) {
	workbook, err := excelize.OpenReader(strings.NewReader(buildWorkbook(t, "0.00", []any{"Code", "Rate"}, []any{"E109", 0})))
	require.NoError(t, err)
	// Without an explicit precision, excelize rounds the value that it writes.
	require.NoError(t, workbook.SetCellFloat("Data", "B2", 0.30000000000000004, 17, 64))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	assert.Equal(t, "0.3", *parseInputs(t, codes.TypeExpenseCodes, content.String())[0].UnitRate)
}
