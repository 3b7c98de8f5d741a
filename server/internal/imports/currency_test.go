package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/codes"
)

func TestARateInAForeignCurrencyIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, rate := range []string{"€12", "12,50 €", "£12", "EUR 12", "12CAD"} {
		report := h.importFile(t, codes.TypeExpenseCodes, "Code;Rate\nE107;"+rate+"\n")

		assert.EqualError(t, report.Errors, "Row 2: The unit rate “"+rate+"” is in another currency. Convert it to USD, your firm’s currency.")
	}
}

func TestARateInTheFirmsCurrencyIsImported(t *testing.T) {
	h := newHarness(t)
	cases := []struct{ currency, rate string }{
		{"USD", "$12"}, {"USD", "12 USD"}, {"USD", "USD $12"}, {"CAD", "$12"}, {"EUR", "12 €"},
		{"GBP", "£12"}, {"CHF", "CHF 12"}, {"JPY", "￥12"}, {"AZN", "12 ₼"},
	}
	for _, testCase := range cases {
		t.Run(testCase.rate+" in "+testCase.currency, func(t *testing.T) {
			h.Firm.Currency = testCase.currency

			report := h.importFile(t, codes.TypeExpenseCodes, "Code;Rate\nE107;"+testCase.rate+"\n")

			require.Empty(t, report.Errors)
			assert.Equal(t, "12", *report.Inputs[0].UnitRate)
		})
	}
}

func TestARateThatANumberFormatShowsInAForeignCurrencyIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, numberFormat := range []string{`"€"0.00`, `0.00\ [$€-407]`, `"HK$"0.00`} {
		content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E107", 12})

		assert.ErrorContains(t, h.importFile(t, codes.TypeExpenseCodes, content).Errors, "is in another currency")
	}
}
