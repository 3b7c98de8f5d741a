package entries_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

func TestEachUnusualValueGetsAResultWithoutFailingItsBatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tenant := fixtures.CreateTenant(t, server.DB)
	type overflowingEntry struct {
		api.TimeEntryInput
		DurationMinutes float64 `json:"durationMinutes"`
	}
	tests := []struct {
		name     string
		entry    any
		expected string
	}{
		{"NUL", editNarrative(tenant.BuildTimeEntry(), "a\x00b"), "unstorable"},
		{"NUL in a key", tenant.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.UDF["\x00"] = "" }), "unstorable"},
		{"NUL in a code id", tenant.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.TaskID = new("\x00") }), "refused"},
		{"emoji", editNarrative(tenant.BuildTimeEntry(), strings.Repeat("😀", 4000)), "synced"},
		{"impossible date", tenant.BuildTimeEntry(withDate("2027-02-30")), "unstorable"},
		{"year zero", tenant.BuildTimeEntry(withDate("0000-01-01")), "unstorable"},
		{"integer overflow", overflowingEntry{tenant.BuildTimeEntry(), 1e30}, "unstorable"},
		{"huge decimal", tenant.BuildExpense(func(expense *api.ExpenseEntryInput) {
			expense.UnitRate = new(strings.Repeat("9", 200_000))
		}), "unstorable"},
		{"largest amount", tenant.BuildExpense(func(expense *api.ExpenseEntryInput) {
			expense.Quantity, expense.UnitRate = new("999999.9999"), new("99999999.9999")
		}), "synced"},
	}
	push := api.EntryPush{SyncEpoch: tenant.Firm.SyncEpoch}
	for _, test := range tests {
		push.Mutations = append(push.Mutations, fixtures.BuildEntryMutation(t, releaseAction, 0, test.entry))
	}

	response := server.SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/entries/push", Token: server.IssueToken(t, tenant.User), Body: push,
	})

	results := testserver.DecodeBody[api.EntryPushResults](t, response).Results
	for index, test := range tests {
		assert.Equal(t, test.expected, describeResult(results[index]), test.name)
	}
}
