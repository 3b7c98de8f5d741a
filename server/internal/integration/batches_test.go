package integration_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/exports"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func TestCreatingABatchWithNothingPendingReturns204(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	assert.Equal(t, http.StatusNoContent, h.sendPost("/integration/batches?throughDate=2027-01-21", nil).Status)
}

func TestBatchesArePagedByNumber(t *testing.T) {
	h := newHarness(t)
	for range 3 {
		h.ReleaseTime(t, h.db)
		h.CreateBatch(t, h.db)
	}

	var numbers []int
	for hasMore := true; hasMore; {
		page := testserver.DecodeBody[api.ExportBatchPage](t, h.sendGet(fmt.Sprintf("/integration/batches?limit=2&after=%d", len(numbers))))
		for _, batch := range page.Batches {
			numbers = append(numbers, batch.Number)
		}
		hasMore = page.HasMore
	}

	assert.Equal(t, []int{1, 2, 3}, numbers)
}

func TestRowsArePagedByLineNumber(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	fixtures.CopyEntries(t, h.db, 4)
	h.CreateBatch(t, h.db)

	var lineNumbers []int
	for hasMore := true; hasMore; {
		page := testserver.DecodeBody[api.ExportRowPage](t, h.sendGet(fmt.Sprintf("/integration/batches/1/rows?limit=2&after=%d", len(lineNumbers))))
		for _, row := range page.Rows {
			lineNumbers = append(lineNumbers, row.LineNumber)
		}
		hasMore = page.HasMore
	}

	assert.Equal(t, []int{1, 2, 3, 4, 5}, lineNumbers)
}

func TestTheReversalOfAnExpenseHasItsNegatedValues(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)
	h.CreateBatch(t, h.db)

	page := testserver.DecodeBody[api.ExportRowPage](t, h.sendGet("/integration/batches/2/rows"))

	assert.Equal(t, []api.ExportRow{{
		LineNumber: 1, RowType: "reversal", TimekeeperID: h.User.ID, EntryID: key.ID, ReleaseNumber: 1, ReleasedAt: fixtures.Now,
		Kind: "expense", Date: "2027-01-22", TimekeeperName: "Test User", TimekeeperEmail: h.User.Email,
		ClientNumber: "10234", ClientName: "Alder Logistics", MatterNumber: "0017", MatterName: "Harbour Lease Dispute",
		ExpenseCode: new("E107"), ExpenseLabel: new("Delivery"), Billable: true, Narrative: "Courier to the court", UDF: map[string]string{},
		Quantity: new("-3"), UnitRate: new("12.50"), Amount: new("-37.50"), Currency: new("USD"), RejectReason: new("Too vague"),
	}}, page.Rows)
}

func TestABatchSumsAReversalInItsOriginalCurrency(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)
	require.NoError(t, h.db.Model(&h.Firm).Update("currency", "EUR").Error)
	h.RejectEntries(t, h.db, key)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	const expectedAmounts = `"amountByCurrency":{"EUR":"37.50","USD":"-37.50"}`
	assert.Contains(t, h.sendPost("/integration/batches", nil).Body, expectedAmounts)
	assert.Contains(t, h.sendGet("/integration/batches?after=1").Body, expectedAmounts)
}

func TestANarrativeIsNotEscapedInJSON(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithNarrative("=1+1"))
	h.CreateBatch(t, h.db)

	page := testserver.DecodeBody[api.ExportRowPage](t, h.sendGet("/integration/batches/1/rows"))

	assert.Equal(t, "=1+1", page.Rows[0].Narrative)
}

func TestAKeyCannotReadAnotherFirmsBatch(t *testing.T) {
	h := newHarness(t)
	other := fixtures.CreateTenant(t, h.db)
	other.ReleaseTime(t, h.db)
	other.CreateBatch(t, h.db)

	assert.JSONEq(t, `{"batches": [], "hasMore": false}`, h.sendGet("/integration/batches").Body)
	h.sendGet("/integration/batches/1/rows").RequireError(t, http.StatusNotFound, api.ErrorReasonNotFound)
}

func TestARejectionIgnoresAnotherFirmsRelease(t *testing.T) {
	h := newHarness(t)
	key := fixtures.CreateTenant(t, h.db).ReleaseTime(t, h.db)
	releases := []api.ReleaseKey{{TimekeeperID: key.UserID, EntryID: key.ID, ReleaseNumber: 1}}

	response := h.sendPost("/integration/rejections", api.Rejection{Reason: "Too vague", Releases: releases})

	assert.Equal(t, api.RejectionResult{Rejected: []api.ReleaseKey{}, Ignored: releases}, testserver.DecodeBody[api.RejectionResult](t, response))
}

func TestReadingEveryPageOfABatchIsAuditedOnce(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)

	h.sendGet("/integration/batches/1/rows?limit=1")
	h.sendGet("/integration/batches/1/rows?limit=1&after=1")

	var actorLabels []string
	require.NoError(t, h.db.Model(&audit.Event{}).Where("action = ?", exports.ActionDownloaded).Pluck("actor_label", &actorLabels).Error)
	assert.Equal(t, []string{"API key Billing system"}, actorLabels)
}

func TestAPageHasAtMost2000Rows(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)

	assert.Equal(t, http.StatusOK, h.sendGet("/integration/batches/1/rows?limit=2000").Status)
	assert.Equal(t, http.StatusBadRequest, h.sendGet("/integration/batches/1/rows?limit=2001").Status)
}
