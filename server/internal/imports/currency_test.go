package imports_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/codes"
)

func TestARateInAForeignCurrencyIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, rate := range []string{"€12", "12,50 €", "£12", "EUR 12", "12CAD", "HK$12"} {
		report := h.importFile(t, codes.TypeExpenseCodes, "Code;Rate\nE107;"+rate+"\n")

		assert.EqualError(t, report.Errors, "Row 2: The unit rate “"+rate+"” is in another currency. Convert it to USD, your firm’s currency.")
	}
}

func TestARateInTheFirmsCurrencyIsImported(t *testing.T) {
	h := newHarness(t)
	cases := []struct{ currency, rate string }{
		{"USD", "$12"}, {"USD", "12 USD"}, {"USD", "USD $12"}, {"CAD", "$12"}, {"EUR", "12 €"},
		{"GBP", "£12"}, {"CHF", "CHF 12"}, {"JPY", "￥12"}, {"AZN", "12 ₼"},
		{"USD", "US$12"}, {"BRL", "R$ 12"}, {"CAD", "12 C$"},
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

func TestTheImportRefusesTheSameCurrenciesAsTheApp(t *testing.T) {
	var cases struct {
		Currencies []struct {
			Currency     string
			Own, Foreign []string
		}
	}
	content, err := os.ReadFile("../../api/rule-cases.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.Currencies)
	h := newHarness(t)

	for _, testCase := range cases.Currencies {
		h.Firm.Currency = testCase.Currency
		var refusedRates []string
		for _, rate := range slices.Concat(testCase.Own, testCase.Foreign) {
			if len(h.importFile(t, codes.TypeExpenseCodes, "Code;Rate\nE107;"+rate+"\n").Errors) > 0 {
				refusedRates = append(refusedRates, rate)
			}
		}

		assert.Equal(t, testCase.Foreign, refusedRates, testCase.Currency)
	}
}

func TestARateThatANumberFormatShowsInAForeignCurrencyIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, numberFormat := range []string{`"€"0.00`, `0.00\ [$€-407]`, `"HK$"0.00`} {
		content := buildWorkbook(t, numberFormat, []any{"Code", "Rate"}, []any{"E107", 12})

		assert.ErrorContains(t, h.importFile(t, codes.TypeExpenseCodes, content).Errors, "is in another currency")
	}
}

func TestACurrencyAbbreviationInACellsTextIsRefused(t *testing.T) {
	report := newHarness(t).importFile(t, codes.TypeExpenseCodes, "Code;Rate\nE107;12 kr\n")

	assert.ErrorContains(t, report.Errors, "Row 2: The unit rate “12 kr” isn’t valid.")
}

func TestACurrencyAbbreviationInANumberFormatIsIgnored(t *testing.T) {
	content := buildWorkbook(t, `0.00" kr"`, []any{"Code", "Rate"}, []any{"E107", 12})

	assert.Equal(t, codes.Result{UpdatedCount: 1}, newHarness(t).importFile(t, codes.TypeExpenseCodes, content).Result)
}

func TestAForeignCurrencyCodeAnywhereInANumberFormatIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, suffix := range []string{" EUR/km", " EUR/Stk.", " EUR each", " EUR per A4 page", " (EUR)"} {
		content := buildWorkbook(t, `0.00"`+suffix+`"`, []any{"Code", "Rate"}, []any{"E107", 0.3})

		assert.ErrorContains(t, h.importFile(t, codes.TypeExpenseCodes, content).Errors, "“0.30"+suffix+"” is in another currency")
	}
}

func TestAnUpperCaseUnitOrTaxIsNotACurrencyCode(t *testing.T) {
	h := newHarness(t)
	for _, suffix := range []string{"/MILE", " PER DAY", " EACH", " PER A4 PAGE", " + VAT"} {
		content := buildWorkbook(t, `"$"0.00"`+suffix+`"`, []any{"Code", "Rate"}, []any{"E107", 0.655})

		assert.Empty(t, h.importFile(t, codes.TypeExpenseCodes, content).Errors, suffix)
	}
}
