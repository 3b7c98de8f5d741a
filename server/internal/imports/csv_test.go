package imports_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/codes"
	"tenths/server/internal/imports"
)

const (
	matterHeader = "Client Number,Client Name,Matter Number,Matter Name,Status,Billable\n"
	matterRow    = "00412,O’Brien,0017,Café Lease,Closed,Yes\n"
	cleanFile    = matterHeader + matterRow
)

var expectedMatter = codes.Input{
	ClientNumber: "00412", ClientName: "O’Brien", Number: "0017", Name: "Café Lease", IsOpen: new(false), IsBillable: new(true),
}

// parseInputs requires a file without errors, and returns its inputs without their row numbers.
func parseInputs(t *testing.T, codeType codes.Type, content string) []codes.Input {
	t.Helper()
	file, err := imports.ParseFile([]byte(content), codeType, nil)
	require.NoError(t, err)
	require.Empty(t, file.Errors)
	for index := range file.Inputs {
		file.Inputs[index].RowNumber = 0
	}
	return file.Inputs
}

func TestLayoutsGiveTheSameResultAsACleanFile(t *testing.T) {
	contentByName := map[string]string{
		"semicolons":             strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs":                   strings.ReplaceAll(cleanFile, ",", "\t"),
		"vertical bars":          strings.ReplaceAll(cleanFile, ",", "|"),
		"29 title rows":          strings.Repeat("Report\n", 29) + cleanFile,
		"padded cells":           strings.ReplaceAll(cleanFile, ",", " ,\u00a0"),
		"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
		"a title":                "Matters, by client\nPrinted 8 January\n" + strings.ReplaceAll(cleanFile, ",", ";"),
		"empty rows":             "\n" + matterHeader + ",,,,,\n\n" + matterRow + "\n",
		"a repeated header":      cleanFile + matterHeader,
		"a total":                cleanFile + "Total,1\n",
		"a subtotal and a total": cleanFile + ",,Subtotal:,1\nGrand total: 1 matter\n",
		"upper-case headers":     strings.ToUpper(matterHeader) + matterRow,
		"synonyms":               "ClientId,Client,MatterNo,Description,Active,Chargeable\n" + matterRow,
		"more synonyms":          "Client Code,client_name,Matter #,Matter,Matter Status,Billable (Y/N)\n" + matterRow,
		"1 and 0":                strings.Replace(cleanFile, "Closed,Yes", "0,1", 1),
		"a text formula":         strings.Replace(cleanFile, "0017", `="0017"`, 1),
		"an unknown column":      "Partner," + matterHeader + "HM," + matterRow,
	}
	for name, content := range contentByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []codes.Input{expectedMatter}, parseInputs(t, codes.TypeMatters, content))
		})
	}
}

func TestNameAndStatusBetweenTheClientAndMatterNumbersDescribeTheClient(t *testing.T) {
	content := "Client No,Name,Status,Matter No,Description,Status,Billable\n00412,O’Brien,Open,0017,Café Lease,Closed,Yes\n"

	assert.Equal(t, []codes.Input{expectedMatter}, parseInputs(t, codes.TypeMatters, content))
}

func TestAReportsParametersAreNotReadAsTheHeader(t *testing.T) {
	content := "Client:,All,Status:,Open\nClientId,Description\n007,Alder\n"

	assert.Equal(t, []codes.Input{{Number: "007", Name: "Alder"}}, parseInputs(t, codes.TypeClients, content))
}

func TestAMattersFileIsNotReadAsClients(t *testing.T) {
	file, err := imports.ParseFile([]byte(cleanFile), codes.TypeClients, nil)

	require.NoError(t, err)
	assert.EqualError(t, file.Errors, "Row 1: The file has a column of matter numbers. Import it as matters, or remove that column.")
}

func TestALineBreakInsideACellDoesNotCountAsARow(t *testing.T) {
	file, err := imports.ParseFile([]byte("Number,Name,Address\n1,Alder,\"1 Quay\nLeith\"\n\n2,Birch\n"), codes.TypeClients, nil)

	require.NoError(t, err)
	assert.Equal(t, 4, file.Inputs[1].RowNumber)
}

func TestQuotationMarksInsideAnUnquotedCellAreText(t *testing.T) {
	assert.Equal(t, `Project "Atlas"`, parseInputs(t, codes.TypeClients, "Number\tName\n1\tProject \"Atlas\"\n")[0].Name)
}

func TestALineBreakInsideAQuotedCellBecomesASpace(t *testing.T) {
	assert.Equal(t, "Alder Logistics", parseInputs(t, codes.TypeClients, "Number,Name\n1,\"Alder\nLogistics\"\n")[0].Name)
}

func TestAClientCalledTotalIsNotATotalRow(t *testing.T) {
	for _, content := range []string{"Number,Name\nTOTAL,Total Energies\n", "Name,Number\nTotal,10234\n", "Number,Status\nTOTAL,0\n"} {
		assert.Len(t, parseInputs(t, codes.TypeClients, content), 1, content)
	}
}

func TestARowOfAClientNumberedTotalIsNotATotalRow(t *testing.T) {
	codeTypeByContent := map[string]codes.Type{
		"Client Number,Matter Number,Matter Name\nTOTAL,0017,2026/114\n":   codes.TypeMatters,
		"Client Number,Matter Number,Matter Name\nTOTAL-01,0017,Records\n": codes.TypeMatters,
		"Client Number,Matter Number,Matter Name,Billable\nTOTAL,17,,0\n":  codes.TypeMatters,
		"Number,Name,Active\nTOTAL,,0\n":                                   codes.TypeClients,
	}
	for content, codeType := range codeTypeByContent {
		assert.Len(t, parseInputs(t, codeType, content), 1, content)
	}
}

func TestAControlCharacterIsRefused(t *testing.T) {
	file, err := imports.ParseFile([]byte("Number,Name\n1,Al\x01der\n"), codes.TypeClients, nil)

	require.NoError(t, err)
	assert.EqualError(t, file.Errors, "Row 2: “Al□der” has an invisible control character. Type the value again.")
}

func TestAnUndecodableByteIsRefused(t *testing.T) {
	file, err := imports.ParseFile([]byte("\uFEFFNumber,Name\n1,Café\n2,M\xFCller\n"), codes.TypeClients, nil)

	require.NoError(t, err)
	assert.ErrorContains(t, file.Errors, "Row 3: “M\uFFFDller” has garbled characters")
}

func TestAnUnquotedCommaIsReportedOnce(t *testing.T) {
	file, err := imports.ParseFile([]byte("Number,Name\n1,Smith, Jones\n"), codes.TypeClients, nil)

	require.NoError(t, err)
	assert.Len(t, file.Errors, 1)
}

func TestAnUnquotedCommaIsFoundWhenTheLastCellIsEmpty(t *testing.T) {
	for _, otherRows := range []string{"", "2,Birch,\n"} {
		file, err := imports.ParseFile([]byte("Number,Name,Notes\n1,Smith, Jones,\n"+otherRows), codes.TypeClients, nil)

		require.NoError(t, err)
		assert.ErrorContains(t, file.Errors, "Row 2: The row has 4 values but the header has 3.")
	}
}

func TestADelimiterAtTheEndOfEveryRowIsIgnored(t *testing.T) {
	assert.Len(t, parseInputs(t, codes.TypeClients, "Number,Name\n1,Alder,\n2,Birch,\n"), 2)
}

func TestEachDocumentedStatusIsRead(t *testing.T) {
	wordPairs := [][2]string{{"Open", "Closed"}, {"Active", "Inactive"}, {"Yes", "No"}, {"Y", "N"}, {"True", "False"}, {"1", "0"}}
	for _, words := range wordPairs {
		inputs := parseInputs(t, codes.TypeClients, fmt.Sprintf("Number,Status\n7,%s\n8,%s\n", words[0], words[1]))

		assert.Equal(t, []codes.Input{{Number: "7", IsOpen: new(true)}, {Number: "8", IsOpen: new(false)}}, inputs, words)
	}
}

func TestAnExplicitMappingReadsUnknownHeaders(t *testing.T) {
	mapping := imports.Mapping{codes.FieldNumber: 1, codes.FieldName: 0}

	file, err := imports.ParseFile([]byte("Liste\nMandant;Kennung;Stand\nAlder;007;Open\n"), codes.TypeClients, mapping)

	require.NoError(t, err)
	assert.Equal(t, []codes.Input{{RowNumber: 3, Number: "007", Name: "Alder"}}, file.Inputs)
}

func TestUnusableFilesAreRefusedWithTheirCause(t *testing.T) {
	contentByExpectedMessage := map[string]string{
		"The file has no rows to import.":             "Number,Name\n",
		"It needs a header row":                       "",
		"The file can’t be read.":                     "\xD0\xCF\x11\xE0\x00\x00",
		"as XLSX without a password":                  "PK\x03\x04 truncated",
		"Row 2: a value starts with a quotation mark": "Number,Name\n1,\"Alder\n2,Birch\n",
		"Row 3: a value starts with a quotation mark": "Number,Name,Status\n1,Alder,Open\n2,\"Birch\" Ltd,Closed",
		"more than 150,000 rows":                      "Number,Name\n" + strings.Repeat("1,A\n", imports.MaxRowCount+1),
	}
	for expectedMessage, content := range contentByExpectedMessage {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := imports.ParseFile([]byte(content), codes.TypeClients, nil)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestContentPastTheSizeLimitIsRefused(t *testing.T) {
	_, err := imports.ReadContent(strings.NewReader(strings.Repeat("a", imports.MaxFileBytes+1)))

	assert.ErrorIs(t, err, imports.ErrFileTooLarge)
}

func FuzzParseFileReportsOnlyUserErrors(f *testing.F) {
	f.Add([]byte("Code;Rate;Status\nE1;1,250;Open\n\"E2\";0.5;x\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		_, err := imports.ParseFile(content, codes.TypeExpenseCodes, nil)

		assert.NotEqual(t, api.ErrorReasonInternal, apperror.GetReason(err))
	})
}

func TestActiveIsNotABillableValue(t *testing.T) {
	file, err := imports.ParseFile([]byte(matterHeader+"1,Birch,1,Appeal,Active,Active\n"), codes.TypeMatters, nil)

	require.NoError(t, err)
	assert.EqualError(t, file.Errors, "Row 2: Billable is “Active”. Use Yes or No.")
}

func TestAFileAtTheRowLimitIsRead(t *testing.T) {
	_, err := imports.ParseFile([]byte("Number,Name\n"+strings.Repeat("1,A\n", 150_000)), codes.TypeClients, nil)

	assert.NoError(t, err)
}
