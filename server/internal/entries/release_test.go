package entries_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
)

func TestAValidReleaseIsStoredAsReleased(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.syncEntry(releaseAction, 0, entry)

	stored := h.loadEntry(entry.ID)
	assert.Equal(t, api.EntryStatusReleased, stored.Status)
	assert.Equal(t, fixtures.Now, stored.ReleasedAt.UTC())
}

func TestAReleaseOnAMatterThatHasClosedIsStoredAsADraftWithTheReason(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.IsOpen = false })
	entry := h.BuildTimeEntry()

	result := h.pushEntry(releaseAction, 0, entry)

	assert.Equal(t, "refused", describeResult(result))
	assert.True(t, result.IsApplied)
	stored := h.loadEntry(entry.ID)
	assert.Equal(t, api.EntryStatusDraft, stored.Status)
	assert.Equal(t, []api.Violation{{Field: "matterId", Reason: "closed"}}, stored.Violations)
}

func TestACorrectionClearsTheViolationsOfARefusedRelease(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	refused := h.pushEntry(releaseAction, 0, editNarrative(entry, ""))

	h.syncEntry(saveAction, *refused.AppliedVersion, entry)

	assert.Empty(t, h.loadEntry(entry.ID).Violations)
}

func TestAChangedRoundingUnitRefusesAReleaseWithoutChangingItsHours(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.RoundingMinutes = 15 })
	entry := h.BuildTimeEntry(withMinutes(18))

	result := h.pushEntry(releaseAction, 0, entry)

	assert.Equal(t, "refused", describeResult(result))
	assert.Equal(t, 18, h.loadEntry(entry.ID).GetMinutes())
}

func TestAReleaseIsCheckedAgainstTheStoredGuidelines(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) {
		client.Guidelines = &api.ClientGuidelines{TaskRequired: true}
	})

	result := h.pushEntry(releaseAction, 0, h.BuildTimeEntry())

	assert.Equal(t, []api.Violation{{Field: "taskId", Reason: "required"}}, result.Violations)
}

func TestOneInvalidEntryAmongFiftyDoesNotStopTheOthers(t *testing.T) {
	h := newHarness(t)
	mutations := h.buildReleases(50, 6)
	mutations[20] = fixtures.BuildEntryMutation(t, releaseAction, 0, editNarrative(h.BuildTimeEntry(), ""))

	results := h.pushMutations(mutations...)

	assert.Equal(t, "refused", describeResult(results[20]))
	assert.Equal(t, 49, h.countEntries("released"))
}

func TestTheDailyLimitCountsEarlierReleasesOfTheSamePush(t *testing.T) {
	h := newHarness(t)

	results := h.pushMutations(h.buildReleases(3, 720)...)

	assert.Equal(t, []api.Violation{{Field: "durationMinutes", Reason: "day_limit_exceeded", Detail: new("24")}}, results[2].Violations)
	assert.Equal(t, 2, h.countEntries("released"))
}

func TestTheDailyLimitCountsOnlyTheUsersReleasedTimeOnThatDate(t *testing.T) {
	h := newHarness(t)
	h.createRejectedEntry(h.BuildTimeEntry())
	h.syncEntry(saveAction, 0, h.BuildTimeEntry(withMinutes(1800)))
	h.syncEntry(releaseAction, 0, h.BuildTimeEntry(withDate("2027-01-21")))
	h.addColleague().syncEntry(releaseAction, 0, h.BuildTimeEntry())

	assert.Equal(t, "synced", describeResult(h.pushEntry(releaseAction, 0, h.BuildTimeEntry(withMinutes(1440)))))
}

func TestAReleaseKeepsItsDistinctWarnings(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	mutation := fixtures.BuildEntryMutation(t, releaseAction, 0, entry)
	mutation.Warnings = &[]api.WarningType{"vague_wording", "block_billing", "vague_wording"}

	h.pushMutations(mutation)

	assert.Equal(t, []api.WarningType{"block_billing", "vague_wording"}, h.loadEntry(entry.ID).ReleaseWarnings)
}

func TestAPushRecordsItsReleasesInOneAuditEvent(t *testing.T) {
	h := newHarness(t)
	timeEntry, expense := h.BuildTimeEntry(), h.BuildExpense()

	h.pushMutations(
		fixtures.BuildEntryMutation(t, releaseAction, 0, timeEntry),
		fixtures.BuildEntryMutation(t, saveAction, 0, h.BuildTimeEntry()),
		fixtures.BuildEntryMutation(t, releaseAction, 0, expense),
	)

	events := h.listAuditEvents(entries.ActionReleased)
	require.Len(t, events, 1)
	assert.Equal(t, &h.User.ID, events[0].Actor.UserID)
	assert.Equal(t, map[string]any{"entryIds": []any{timeEntry.ID.String(), expense.ID.String()}}, events[0].Details)
}
