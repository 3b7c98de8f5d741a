package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

// releaseExpensesInTwoCurrencies exports an hour and USD 37.50, changes the currency, and releases EUR 12.50.
func (h *harness) releaseExpensesInTwoCurrencies() {
	h.t.Helper()
	h.ReleaseTime(h.t, h.db)
	h.ReleaseEntry(h.t, h.db, h.BuildExpense())
	h.CreateBatch(h.t, h.db)
	require.NoError(h.t, h.db.Model(&h.Firm).Update("currency", "EUR").Error)
	h.ReleaseEntry(h.t, h.db, h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.Quantity = new("1") }))
}

func TestReviewShowsAnExportedExpenseInTheCurrencyOfItsBatch(t *testing.T) {
	h := newHarness(t)
	h.releaseExpensesInTwoCurrencies()

	assert.ElementsMatch(t, []string{"1.0 h", "USD 37.50", "EUR 12.50"}, h.readTexts("/console/review", "td.numeric strong"))
}

func TestTheReviewTotalOmitsExpensesInAnEarlierCurrency(t *testing.T) {
	h := newHarness(t)
	h.releaseExpensesInTwoCurrencies()

	assert.Equal(t, []string{"Expenses (EUR)", "12.50 without 1 expense in an earlier currency"},
		h.readTexts("/console/review", ".totals > :nth-child(3) > *"))
}

func TestAGroupSumsOnlyTheBatchesInTheCurrentCurrency(t *testing.T) {
	h := newHarness(t)
	h.releaseExpensesInTwoCurrencies()
	h.CreateBatch(t, h.db)

	assert.Equal(t, []string{"12.50"}, h.readTexts("/console/review?group=date", "td:last-child"))
	assert.Equal(t, []string{"12.50"}, h.readTexts("/console/review?group=matter", "td:last-child"))
}

func TestAnotherFirmsCurrencyChangeDoesNotAffectReview(t *testing.T) {
	h := newHarness(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)
	other := h
	other.Tenant = fixtures.CreateTenant(t, h.db)

	other.releaseExpensesInTwoCurrencies()

	assert.Equal(t, []string{"37.50", "USD 37.50"}, h.readTexts("/console/review", ".totals > :nth-child(3) dd, td.numeric strong"))
}
