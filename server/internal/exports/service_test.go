package exports_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/exports"
	"tenths/server/internal/fixtures"
)

func TestABatchOmitsDraftsAndRejectedEntries(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("Released"))
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry())
	h.RejectEntries(t, h.db, h.ReleaseTime(t, h.db))

	assert.Equal(t, [][]string{{"Released"}}, h.exportColumns("Narrative"))
}

func TestTheNextBatchHoldsOnlyNewReleases(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("First"))
	h.CreateBatch(t, h.db)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("Second"))

	assert.Equal(t, [][]string{{"2", "Second"}}, h.exportColumns("Batch Number", "Narrative"))
}

func TestAnEmptyBatchIsNotCreated(t *testing.T) {
	h := newHarness(t)

	_, err := h.service.CreateBatch(t.Context(), h.BuildBatchRequest())

	assert.ErrorIs(t, err, exports.ErrNothingToExport)
}

func TestEachFirmHasItsOwnNumbersAndRows(t *testing.T) {
	h := newHarness(t)
	other := fixtures.CreateTenant(t, h.db)
	otherKey := other.ReleaseTime(t, h.db)
	other.CreateBatch(t, h.db)
	other.RejectEntries(t, h.db, otherKey)
	other.ReleaseTime(t, h.db)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("Own"))

	assert.Equal(t, [][]string{{"1", "Own"}}, h.exportColumns("Batch Number", "Narrative"))
}

func TestWorkAfterTheThroughDateIsDeferredToTheNextBatch(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2026-12-31", 60))
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-01", 60))

	h.CreateBatch(t, h.db, func(request *exports.BatchRequest) {
		request.ThroughDate = new(time.Date(2026, time.December, 31, 0, 0, 0, 0, time.UTC))
	})

	assert.Equal(t, [][]string{{"2027-01-01"}}, h.exportColumns("Date"))
}

func TestACorrectionKeepsItsIDAndFollowsTheReversalOfTheExportedValues(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	key := h.ReleaseEntry(t, h.db, entry)
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)
	entry.DurationMinutes = new(30)
	h.ReleaseEntry(t, h.db, entry)

	assert.Equal(t, [][]string{
		{"reversal", entry.ID.String(), "1", "-1.0", "-60", "Too vague"},
		{"entry", entry.ID.String(), "2", "0.5", "30", ""},
	}, h.exportColumns("Row Type", "Entry ID", "Release Number", "Hours", "Minutes", "Reject Reason"))
}

func TestAnExpenseIsReversedAfterItsAuthorDeletesIt(t *testing.T) {
	h := newHarness(t)
	expense := h.BuildExpense()
	key := h.ReleaseEntry(t, h.db, expense)
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)
	h.PushEntry(t, h.db, api.EntryActionDelete, expense)

	assert.Equal(t, [][]string{{"reversal", "-3", "12.50", "-37.50"}}, h.exportColumns("Row Type", "Quantity", "Unit Rate", "Amount"))
}

func TestRejectingAnUnexportedCorrectionAddsNoSecondReversal(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	key := h.ReleaseEntry(t, h.db, entry)
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)

	h.RejectEntries(t, h.db, h.ReleaseEntry(t, h.db, entry))

	assert.Equal(t, [][]string{{"reversal", "1"}}, h.exportColumns("Row Type", "Release Number"))
}

// addPendingRows leaves a reversal of 30 minutes, a release of 120 minutes and an expense of 37.50.
func (h harness) addPendingRows() {
	h.t.Helper()
	key := h.ReleaseTime(h.t, h.db, fixtures.WithTime("2027-01-21", 30))
	h.CreateBatch(h.t, h.db)
	h.RejectEntries(h.t, h.db, key)
	h.ReleaseTime(h.t, h.db, fixtures.WithTime("2027-01-22", 120))
	h.ReleaseEntry(h.t, h.db, h.BuildExpense())
}

func TestABatchsTotalsAreNetOfReversals(t *testing.T) {
	h := newHarness(t)
	h.addPendingRows()

	assert.Equal(t, exports.Totals{EntryCount: 2, ReversalCount: 1, Minutes: 90, Amount: decimal.RequireFromString("37.5")},
		h.CreateBatch(t, h.db).Totals)
}

func TestPendingReleasesAndReversalsAreSummedSeparately(t *testing.T) {
	h := newHarness(t)
	h.addPendingRows()

	pending, err := h.service.SumPending(t.Context(), h.Firm.ID)

	require.NoError(t, err)
	assert.Equal(t, exports.Pending{
		EntryCount: 2, Minutes: 120, Amount: decimal.RequireFromString("37.50"),
		ReversalCount: 1, ReversedMinutes: 30,
	}, pending)
}

func TestCreatingAndDownloadingABatchAreAudited(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	h.downloadFile(h.CreateBatch(t, h.db), exports.FormatCSV)

	var actions []string
	require.NoError(t, h.db.Model(&audit.Event{}).Where("details->>'batchNumber' = '1'").Order("id").Pluck("action", &actions).Error)
	assert.Equal(t, []string{"export_created", "export_downloaded"}, actions)
}

func TestPendingTotalsOmitAnotherFirm(t *testing.T) {
	h := newHarness(t)
	h.addPendingRows()

	pending, err := h.service.SumPending(t.Context(), fixtures.CreateFirm(t, h.db).ID)

	require.NoError(t, err)
	assert.False(t, pending.HasRows())
}

func TestTheThroughDateDoesNotDeferAReversal(t *testing.T) {
	h := newHarness(t)
	h.addPendingRows()

	batch := h.CreateBatch(t, h.db, func(request *exports.BatchRequest) {
		request.ThroughDate = new(time.Date(2026, time.December, 31, 0, 0, 0, 0, time.UTC))
	})

	assert.Equal(t, 1, batch.ReversalCount)
}
