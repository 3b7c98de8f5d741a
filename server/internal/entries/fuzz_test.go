package entries_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

// FuzzPushEntries uses PostgreSQL as its oracle: whatever validation accepts must satisfy every
// column type and constraint, and must be pulled exactly as the push returned it.
func FuzzPushEntries(f *testing.F) {
	db := testdb.Open(f)
	tenant := fixtures.CreateTenant(f, db)
	fixtures.CreateClient(f, db, tenant.Firm.ID, func(client *codes.Client) {
		client.Guidelines = &api.ClientGuidelines{
			ForbiddenPhrases: []string{"work on"},
			UnitRateCaps:     map[string]string{tenant.ExpenseCode.ID: "5000"},
		}
	})
	f.Add("2027-01-22", "Draft brief", "location", "Court", tenant.Task.ID, "3", "12.50", 60, 3540)
	f.Add("2099-12-31", "Work on 😀", "", "", "", "999999.9999", "99999999.9999", 600_000, 36_000_000)
	f.Add("2027-02-30", "\x00", "\x00", "\xff", "{", "1e9", "-0", -1, 1<<40)

	f.Fuzz(func(t *testing.T, date, narrative, udfKey, udfValue, taskID, quantity, unitRate string, minutes, seconds int) {
		udf := map[string]string{udfKey: udfValue}
		push := api.EntryPush{SyncEpoch: tenant.Firm.SyncEpoch}
		for _, action := range []api.EntryAction{saveAction, releaseAction, deleteAction} {
			timeEntry := tenant.BuildTimeEntry(func(entry *api.TimeEntryInput) {
				entry.Date, entry.Narrative, entry.UDF, entry.TaskID = date, narrative, udf, &taskID
				entry.DurationMinutes, entry.UnroundedSeconds = &minutes, &seconds
			})
			expense := tenant.BuildExpense(func(entry *api.ExpenseEntryInput) {
				entry.Date, entry.Description, entry.Quantity, entry.UnitRate = date, narrative, &quantity, &unitRate
			})
			push.Mutations = append(push.Mutations,
				fixtures.BuildEntryMutation(t, action, 0, timeEntry), fixtures.BuildEntryMutation(t, action, 0, expense))
		}
		tx := db.Begin()
		defer tx.Rollback()
		service := entries.NewService(tx, clocktest.New(fixtures.Now), &fixtures.Publisher{})

		results, err := service.PushEntries(t.Context(), tenant.Principal, push)

		require.NoError(t, err)
		var expected []api.Entry
		for _, result := range results {
			if result.IsApplied {
				expected = append(expected, *result.Entry)
			} else {
				require.NotEmpty(t, result.Violations)
			}
		}
		page, err := service.ListEntries(t.Context(), tenant.Principal, api.ListEntriesParams{Limit: new(200)})
		require.NoError(t, err)
		require.ElementsMatch(t, expected, page.Entries)
	})
}
