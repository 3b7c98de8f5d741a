package entries_test

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/entries"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

const (
	saveAction    = api.EntryActionSave
	releaseAction = api.EntryActionRelease
	deleteAction  = api.EntryActionDelete
)

// harness calls the service as the tenant's user.
type harness struct {
	fixtures.Tenant
	t         testing.TB
	db        *gorm.DB
	publisher *fixtures.Publisher
	service   *entries.Service
}

func newHarness(t *testing.T, overrides ...func(*firms.Firm)) *harness {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	publisher := &fixtures.Publisher{}
	return &harness{
		Tenant:    fixtures.CreateTenant(t, db, overrides...),
		t:         t,
		db:        db,
		publisher: publisher,
		service:   entries.NewService(db, clocktest.New(fixtures.Now), publisher),
	}
}

// addColleague returns a harness for a new user of the same firm.
func (h *harness) addColleague() *harness {
	colleague := *h
	colleague.User = fixtures.CreateUser(h.t, h.db, h.Firm.ID)
	return &colleague
}

func (h *harness) sendPush(mutations ...api.EntryMutation) ([]api.EntryMutationResult, error) {
	return h.service.PushEntries(h.t.Context(), h.Principal, api.EntryPush{SyncEpoch: h.Firm.SyncEpoch, Mutations: mutations})
}

func (h *harness) pushMutations(mutations ...api.EntryMutation) []api.EntryMutationResult {
	h.t.Helper()
	results, err := h.sendPush(mutations...)
	require.NoError(h.t, err)
	return results
}

func (h *harness) pushEntry(action api.EntryAction, baseVersion int64, entry any) api.EntryMutationResult {
	h.t.Helper()
	return h.pushMutations(fixtures.BuildEntryMutation(h.t, action, baseVersion, entry))[0]
}

// syncEntry pushes a mutation that must succeed, and returns the version that it wrote.
func (h *harness) syncEntry(action api.EntryAction, baseVersion int64, entry any) int64 {
	h.t.Helper()
	result := h.pushEntry(action, baseVersion, entry)
	require.Equal(h.t, "synced", describeResult(result), result.Violations)
	return *result.AppliedVersion
}

func (h *harness) buildReleases(count, minutes int) []api.EntryMutation {
	mutations := make([]api.EntryMutation, count)
	for index := range mutations {
		mutations[index] = fixtures.BuildEntryMutation(h.t, releaseAction, 0, h.BuildTimeEntry(withMinutes(minutes)))
	}
	return mutations
}

func (h *harness) buildRejection(ids ...uuid.UUID) entries.Rejection {
	rejection := entries.Rejection{FirmID: h.Firm.ID, Actor: audit.Actor{Label: "Billing"}, Reason: "Too vague"}
	for _, id := range ids {
		rejection.Keys = append(rejection.Keys, entries.Key{UserID: h.User.ID, ID: id, ReleaseNumber: 1})
	}
	return rejection
}

// createRejectedEntry releases and rejects entry, and returns its version.
func (h *harness) createRejectedEntry(entry api.TimeEntryInput) int64 {
	h.t.Helper()
	h.syncEntry(releaseAction, 0, entry)
	rejected, err := h.service.RejectEntries(h.t.Context(), h.buildRejection(entry.ID))
	require.NoError(h.t, err)
	require.Len(h.t, rejected, 1)
	return rejected[0].Version
}

func (h *harness) listEntries(params api.ListEntriesParams) api.EntryPage {
	h.t.Helper()
	params.Limit = cmp.Or(params.Limit, new(200))
	page, err := h.service.ListEntries(h.t.Context(), h.Principal, params)
	require.NoError(h.t, err)
	return page
}

func (h *harness) loadEntry(id uuid.UUID) entries.Entry {
	h.t.Helper()
	var entry entries.Entry
	require.NoError(h.t, h.db.Take(&entry, "user_id = ? AND id = ?", h.User.ID, id).Error)
	return entry
}

func (h *harness) countEntries(status api.EntryStatus) int {
	h.t.Helper()
	var rowCount int64
	require.NoError(h.t, h.db.Model(&entries.Entry{}).Where("status = ?", status).Count(&rowCount).Error)
	return int(rowCount)
}

func (h *harness) listAuditEvents(action audit.Action) []audit.Event {
	h.t.Helper()
	var events []audit.Event
	require.NoError(h.t, h.db.Find(&events, "action = ?", action).Error)
	return events
}

// describeResult returns a result's reason, or its outcome if it has none.
func describeResult(result api.EntryMutationResult) string {
	if result.Reason != nil {
		return string(*result.Reason)
	}
	return string(result.Outcome)
}

func decodeTimeEntry(t *testing.T, entry *api.Entry) api.TimeEntry {
	t.Helper()
	require.NotNil(t, entry)
	timeEntry, err := entry.AsTimeEntry()
	require.NoError(t, err)
	return timeEntry
}

func listIDs(t *testing.T, pages ...api.EntryPage) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	for _, page := range pages {
		for _, entry := range page.Entries {
			ids = append(ids, decodeTimeEntry(t, &entry).ID)
		}
	}
	return ids
}

func withMinutes(minutes int) func(*api.TimeEntryInput) {
	return func(entry *api.TimeEntryInput) { entry.DurationMinutes = &minutes }
}

func withDate(date string) func(*api.TimeEntryInput) {
	return func(entry *api.TimeEntryInput) { entry.Date = date }
}

func editNarrative(entry api.TimeEntryInput, narrative string) api.TimeEntryInput {
	entry.Narrative = narrative
	return entry
}
