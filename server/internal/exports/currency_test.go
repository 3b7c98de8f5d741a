package exports_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
)

func (h *harness) setCurrency(currencyCode string) {
	h.t.Helper()
	require.NoError(h.t, h.db.Model(&h.Firm).Update("currency", currencyCode).Error)
}

// addForeignReversals leaves two pending reversals of USD 37.50 in a firm whose currency is EUR.
func (h *harness) addForeignReversals() {
	h.t.Helper()
	firstKey, secondKey := h.ReleaseEntry(h.t, h.db, h.BuildExpense()), h.ReleaseEntry(h.t, h.db, h.BuildExpense())
	h.CreateBatch(h.t, h.db)
	h.setCurrency("EUR")
	h.RejectEntries(h.t, h.db, firstKey, secondKey)
}

func formatAmounts(amountByCurrency map[string]decimal.Decimal) map[string]string {
	textByCurrency := map[string]string{}
	for currencyCode, amount := range amountByCurrency {
		textByCurrency[currencyCode] = amount.StringFixed(2)
	}
	return textByCurrency
}

func TestAnUnexportedExpenseKeepsItsAmountAndTakesTheNewCurrency(t *testing.T) {
	h := newHarness(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	h.setCurrency("EUR")

	assert.Equal(t, [][]string{{"37.50", "EUR"}}, h.exportColumns("Amount", "Currency"))
}

func TestPendingReversalsAreSummedInTheirOriginalCurrency(t *testing.T) {
	h := newHarness(t)
	h.addForeignReversals()

	pending, err := h.service.SumPending(t.Context(), h.Firm.ID)

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"USD": "75.00"}, formatAmounts(pending.ReversedAmountByCurrency))
}

func TestABatchsAmountsOmitTheForeignReversalsOfAnotherBatch(t *testing.T) {
	h := newHarness(t)
	h.addForeignReversals()
	key := h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)

	batch := h.CreateBatch(t, h.db)

	assert.Equal(t, map[string]string{"EUR": "-37.50"}, formatAmounts(batch.SumAmountsByCurrency()))
}

func TestABatchsAmountsOmitTheForeignReversalsOfAnotherFirm(t *testing.T) {
	h := newHarness(t)
	other := h
	other.Tenant = fixtures.CreateTenant(t, h.db)
	other.addForeignReversals()
	other.CreateBatch(t, h.db)
	h.addForeignReversals()

	batch := h.CreateBatch(t, h.db)

	assert.Equal(t, map[string]string{"EUR": "0.00", "USD": "-75.00"}, formatAmounts(batch.SumAmountsByCurrency()))
}
