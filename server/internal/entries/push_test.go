package entries_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/entries"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
)

func TestASaveReturnsTheStoredTimeEntry(t *testing.T) {
	h := newHarness(t)
	input := h.BuildTimeEntry(withMinutes(18), func(entry *api.TimeEntryInput) {
		entry.TaskID, entry.ActivityCodeID = &h.Task.ID, &h.ActivityCode.ID
		entry.UnroundedSeconds, entry.TimerID, entry.EarlierTimerIDs = new(840), new(uuid.New()), []uuid.UUID{uuid.New()}
		entry.UDF = map[string]string{"location": "Court"}
	})

	result := h.pushEntry(saveAction, 0, input)

	assert.Equal(t, api.TimeEntry{
		ID: input.ID, Kind: "time", Date: "2027-01-22", UserID: h.User.ID.String(), Version: 1, Status: "draft",
		ClientID: &h.Client.ID, MatterID: &h.Matter.ID, TaskID: &h.Task.ID, ActivityCodeID: &h.ActivityCode.ID,
		DurationMinutes: new(18), UnroundedSeconds: new(840), Hours: new("0.3"), TimerID: input.TimerID, EarlierTimerIDs: input.EarlierTimerIDs,
		Billable: true, Narrative: "Draft reply brief", UDF: map[string]string{"location": "Court"},
		Violations: []api.Violation{}, CreatedAt: fixtures.Now, UpdatedAt: fixtures.Now,
		Labels: api.CodeLabels{
			ClientNumber: new("10234"), ClientName: new("Alder Logistics"),
			MatterNumber: new("0017"), MatterName: new("Harbour Lease Dispute"),
			TaskCode: new("L330"), TaskLabel: new("Depositions"),
			ActivityCode: new("A102"), ActivityLabel: new("Research"),
		},
	}, decodeTimeEntry(t, result.Entry))
}

func TestASaveReturnsTheStoredExpenseWithItsAmount(t *testing.T) {
	h := newHarness(t)
	input := h.BuildExpense(func(expense *api.ExpenseEntryInput) {
		expense.ReceiptIDs, expense.UDF = []uuid.UUID{uuid.New()}, map[string]string{"costCentre": "Litigation"}
	})

	actual, err := h.pushEntry(saveAction, 0, input).Entry.AsExpenseEntry()

	require.NoError(t, err)
	assert.Equal(t, api.ExpenseEntry{
		ID: input.ID, Kind: "expense", Date: "2027-01-22", UserID: h.User.ID.String(), Version: 1, Status: "draft",
		ClientID: &h.Client.ID, MatterID: &h.Matter.ID, ExpenseCodeID: &h.ExpenseCode.ID,
		Quantity: new("3"), UnitRate: new("12.50"), Amount: new("37.50"), ReceiptIDs: input.ReceiptIDs,
		Description: "Courier to the court", UDF: map[string]string{"costCentre": "Litigation"},
		Violations: []api.Violation{}, CreatedAt: fixtures.Now, UpdatedAt: fixtures.Now,
		Labels: api.CodeLabels{
			ClientNumber: new("10234"), ClientName: new("Alder Logistics"),
			MatterNumber: new("0017"), MatterName: new("Harbour Lease Dispute"),
			ExpenseCode: new("E107"), ExpenseLabel: new("Delivery"),
		},
	}, actual)
}

func TestAnIncompleteDraftIsStored(t *testing.T) {
	h := newHarness(t)

	result := h.pushEntry(saveAction, 0, api.TimeEntryInput{ID: uuid.New(), Kind: "time", Date: "2027-01-22"})

	assert.Equal(t, "synced", describeResult(result))
}

func TestAnEditStoresFalseAndNullValues(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	entry.Billable, entry.MatterID = false, nil

	h.syncEntry(saveAction, version, entry)

	stored := h.loadEntry(entry.ID)
	assert.False(t, stored.IsBillable)
	assert.Nil(t, stored.MatterID)
}

func TestAnUnknownCodeAndAnotherFirmsAreBothStoredAsNull(t *testing.T) {
	h := newHarness(t)
	for _, matterID := range []string{uuid.NewString(), fixtures.CreateTenant(t, h.db).Matter.ID, "not a\x00uuid"} {
		entry := h.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.MatterID = &matterID })

		result := h.pushEntry(saveAction, 0, entry)

		assert.Equal(t, []api.Violation{{Field: "matterId", Reason: "unknown_code"}}, result.Violations)
		assert.Nil(t, h.loadEntry(entry.ID).MatterID)
	}
}

func TestTheIDOfAColleaguesEntryDoesNotChangeIt(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)

	h.addColleague().syncEntry(saveAction, version, editNarrative(entry, "Overwritten"))

	assert.Equal(t, "Draft reply brief", h.loadEntry(entry.ID).Narrative)
}

func TestARetryReturnsTheStoredResultAndReleasesOnce(t *testing.T) {
	h := newHarness(t)
	mutations := h.buildReleases(1, 60)
	expected := h.pushMutations(mutations...)

	actual := h.pushMutations(mutations...)

	assert.Equal(t, expected, actual)
	assert.Len(t, h.listAuditEvents(entries.ActionReleased), 1)
}

func TestALateRetryDoesNotUndoANewerEdit(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	mutation := fixtures.BuildEntryMutation(t, saveAction, 0, entry)
	h.pushMutations(mutation)
	h.syncEntry(saveAction, 1, editNarrative(entry, "Newer"))

	result := h.pushMutations(mutation)[0]

	assert.Equal(t, new(int64(1)), result.AppliedVersion)
	assert.Equal(t, "Newer", decodeTimeEntry(t, result.Entry).Narrative)
}

func TestAMutationRepeatedWithinAPushIsAppliedOnce(t *testing.T) {
	h := newHarness(t)
	mutation := h.buildReleases(1, 60)[0]

	results := h.pushMutations(mutation, mutation)

	assert.Equal(t, []string{"synced", "synced"}, []string{describeResult(results[0]), describeResult(results[1])})
	assert.Len(t, h.listAuditEvents(entries.ActionReleased)[0].Details["entryIds"], 1)
}

func TestAFailedPushStoresNeitherEntriesNorResults(t *testing.T) {
	h := newHarness(t)
	mutations := h.buildReleases(2, 60)
	require.NoError(t, h.db.Exec("ALTER TABLE audit_events ADD CONSTRAINT injected_failure CHECK (false)").Error)
	_, err := h.sendPush(mutations...)
	require.Error(t, err)
	require.Zero(t, h.countEntries("released"))
	require.NoError(t, h.db.Exec("ALTER TABLE audit_events DROP CONSTRAINT injected_failure").Error)

	h.pushMutations(mutations...)

	assert.Equal(t, 2, h.countEntries("released"))
}

func TestAnEmptyPushHasNoResults(t *testing.T) {
	assert.Equal(t, []api.EntryMutationResult{}, newHarness(t).pushMutations())
}

func TestAPushWithAnotherEpochIsRefused(t *testing.T) {
	h := newHarness(t)

	_, err := h.service.PushEntries(t.Context(), h.Principal, api.EntryPush{SyncEpoch: "old", Mutations: h.buildReleases(1, 60)})

	assert.Equal(t, api.ErrorReasonSyncEpochChanged, apperror.GetReason(err))
}

func TestOnlyAPushThatChangesAnEntryPublishesAnEvent(t *testing.T) {
	h := newHarness(t)
	mutations := h.buildReleases(2, 60)

	h.pushMutations(mutations...)
	h.pushMutations(mutations...)

	assert.Equal(t, []events.Event{{FirmID: h.Firm.ID, UserID: h.User.ID, Topic: "entries"}}, h.publisher.ListEvents())
}

// recordStatements returns the SQL that db runs from now on.
func recordStatements(t *testing.T, db *gorm.DB) *[]string {
	t.Helper()
	var statements []string
	recordStatement := func(tx *gorm.DB) { statements = append(statements, tx.Statement.SQL.String()) }
	require.NoError(t, db.Callback().Create().After("*").Register("record", recordStatement))
	require.NoError(t, db.Callback().Query().After("*").Register("record", recordStatement))
	require.NoError(t, db.Callback().Update().After("*").Register("record", recordStatement))
	require.NoError(t, db.Callback().Row().After("*").Register("record", recordStatement))
	require.NoError(t, db.Callback().Raw().After("*").Register("record", recordStatement))
	return &statements
}

func TestAPushLoadsCodesOnce(t *testing.T) {
	h := newHarness(t)
	statements := recordStatements(t, h.db)

	h.pushMutations(h.buildReleases(50, 6)...)

	assert.Equal(t, 1, strings.Count(strings.Join(*statements, "\n"), "FROM matters"))
}

func TestAPushOfAnySizeRunsEightStatements(t *testing.T) {
	h := newHarness(t)
	statements := recordStatements(t, h.db)
	for _, mutationCount := range []int{1, 100} {
		*statements = nil

		h.pushMutations(h.buildReleases(mutationCount, 6)...)

		assert.Len(t, *statements, 8)
	}
}

func TestTheSchemaRefusesAnotherFirmsCode(t *testing.T) {
	h := newHarness(t)
	h.syncEntry(saveAction, 0, h.BuildTimeEntry())
	other := fixtures.CreateTenant(t, h.db)

	for column, id := range map[string]string{
		"client_id": other.Client.ID, "matter_id": other.Matter.ID, "task_id": other.Task.ID, "activity_code_id": other.ActivityCode.ID,
	} {
		assert.ErrorIs(t, h.db.Exec("UPDATE entries SET "+column+" = ?", id).Error, gorm.ErrForeignKeyViolated, column)
	}
}
