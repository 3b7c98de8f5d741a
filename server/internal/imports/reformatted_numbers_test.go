package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
)

const shortHeader = "Client Number,Client Name,Matter Number,Matter Name\n"

func TestANumberThatLostItsLeadingZerosIsRefused(t *testing.T) {
	const advice = ". Has a spreadsheet removed the leading zeros? Restore them and save the column as text."
	cases := map[string]struct {
		codeType        codes.Type
		content         string
		expectedField   codes.Field
		expectedMessage string
	}{
		"matter": {
			codes.TypeMatters, shortHeader + "00412,Birch,17,Appeal\n",
			codes.FieldNumber, "The firm already has this matter as 00412-0017" + advice,
		},
		"client of a matter": {
			codes.TypeMatters, shortHeader + "412,Birch,17,Appeal\n",
			codes.FieldClientNumber, "The firm already has this client as 00412" + advice,
		},
		"client": {
			codes.TypeClients, "Number,Name\n412,Birch\n",
			codes.FieldNumber, "The firm already has this client as 00412" + advice,
		},
	}
	h := newHarness(t)
	require.Empty(t, h.importFile(t, codes.TypeMatters, shortHeader+"00412,Birch,0017,Appeal\n").Errors)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			report := h.importFile(t, testCase.codeType, testCase.content)

			assert.Equal(t, codes.InputErrors{{RowNumber: 2, Field: testCase.expectedField, Message: testCase.expectedMessage}}, report.Errors)
		})
	}
}

func TestAnUnpaddedNumberWithAnotherNameIsANewCode(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeMatters, shortHeader+"10234,,17,Appeal\n")

	assert.Equal(t, codes.Result{CreatedCount: 1}, report.Result)
}

func TestANumberThatASpreadsheetFormattedIsRefused(t *testing.T) {
	h := newHarness(t)

	for _, number := range []string{`"10,234"`, "10.234", "10 234", "10234.0", `"10,234.00"`} {
		for codeType, content := range map[codes.Type]string{
			codes.TypeClients: "Number,Name\n" + number + ",Alder Logistics\n",
			codes.TypeMatters: shortHeader + number + ",Alder Logistics,1,Appeal\n",
		} {
			assert.ErrorContains(t, h.importFile(t, codeType, content).Errors, "Row 2: The firm already has this client as 10234.", content)
		}
	}
}

func TestAFormattedNumberThatAlsoLostItsLeadingZerosIsRefused(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeMatters, shortHeader+"10234,,17.0,Harbour Lease Dispute\n")

	assert.ErrorContains(t, report.Errors, "Row 2: The firm already has this matter as 10234-0017.")
}

func TestANewNumberWithAThousandsSeparatorIsRefused(t *testing.T) {
	h := newHarness(t)

	for _, number := range []string{"77,412", "77 412", "77'412", "77,412.00", "1,077,412"} {
		for codeType, content := range map[codes.Type]string{
			codes.TypeClients: "Number;Name\n" + number + ";Birch\n",
			codes.TypeMatters: "Client No;Client;Matter No;Matter\n" + number + ";Birch;1;Appeal\n",
		} {
			assert.ErrorContains(t, h.importFile(t, codeType, content).Errors, "Row 2: “"+number+"” has a thousands separator.", content)
		}
	}
}

func TestANewNumberWithAPointOrALeadingZeroIsImported(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeClients, "Number,Name\n412.001,Birch\n101.00,Cedar\n001 412,Elm\n")

	assert.Equal(t, codes.Result{CreatedCount: 3}, report.Result)
}

func TestAStoredNumberWithAThousandsSeparatorIsUpdated(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Number = "77 412" })

	report := h.importFile(t, codes.TypeClients, "Number,Name\n77 412,Birch\n")

	assert.Equal(t, codes.Result{UpdatedCount: 1}, report.Result)
}
