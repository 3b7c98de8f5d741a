package entries_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

func TestAnEditOfAStaleVersionReturnsTheStoredDraft(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	h.syncEntry(saveAction, version, editNarrative(entry, "From phone A"))

	result := h.pushEntry(saveAction, version, editNarrative(entry, "From phone B"))

	assert.Equal(t, "version_mismatch", describeResult(result))
	assert.False(t, result.IsApplied)
	assert.Equal(t, "From phone A", decodeTimeEntry(t, result.Entry).Narrative)
}

func TestTheSameDraftFromTwoPhonesIsOneEntryAndNoConflict(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.TimerID = &entry.ID })
	h.syncEntry(saveAction, 0, entry)

	result := h.pushEntry(saveAction, 0, entry)

	assert.Equal(t, "synced", describeResult(result))
	assert.Equal(t, 1, h.countEntries("draft"))
}

// Otherwise the same split on two phones would add its new draft twice.
func TestTheSameEditFromTwoPhonesAppliesOnlyOnce(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	h.syncEntry(saveAction, version, editNarrative(entry, "First part"))

	result := h.pushEntry(saveAction, version, editNarrative(entry, "First part"))

	assert.Equal(t, "version_mismatch", describeResult(result))
}

func TestDifferentDurationsFromOneTimerConflict(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.TimerID = &entry.ID })
	h.syncEntry(saveAction, 0, entry)
	entry.DurationMinutes = new(66)

	assert.Equal(t, "version_mismatch", describeResult(h.pushEntry(saveAction, 0, entry)))
}

func TestNoActionChangesAReleasedEntry(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(releaseAction, 0, entry)
	expected := h.loadEntry(entry.ID)
	for _, action := range []api.EntryAction{saveAction, releaseAction, deleteAction} {
		result := h.pushEntry(action, version, editNarrative(entry, "Changed"))

		assert.Equal(t, "already_released", describeResult(result))
		assert.Equal(t, expected, h.loadEntry(entry.ID))
	}
}

func TestAReleaseFromBeforeARejectionDoesNotUndoIt(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.createRejectedEntry(entry)

	assert.Equal(t, "version_mismatch", describeResult(h.pushEntry(releaseAction, 0, entry)))
}

func TestAStaleDeleteKeepsTheNewerEdit(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	h.syncEntry(saveAction, version, editNarrative(entry, "Newer"))

	assert.Equal(t, "version_mismatch", describeResult(h.pushEntry(deleteAction, version, entry)))
}

func TestAStaleEditDoesNotRestoreADeletedEntry(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	h.syncEntry(deleteAction, version, entry)

	assert.Equal(t, "already_deleted", describeResult(h.pushEntry(saveAction, version, entry)))
}

func TestASaveBasedOnTheTombstoneRestoresTheEntry(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	tombstoneVersion := h.syncEntry(deleteAction, h.syncEntry(saveAction, 0, entry), entry)

	h.syncEntry(saveAction, tombstoneVersion, entry)

	assert.False(t, h.loadEntry(entry.ID).IsDeleted)
}

func TestTwoPhonesCanDeleteTheSameDraft(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)
	h.syncEntry(deleteAction, version, entry)

	assert.Equal(t, "synced", describeResult(h.pushEntry(deleteAction, version, entry)))
}

func TestDeletingAnUnknownIDWritesATombstone(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.syncEntry(deleteAction, 0, entry)

	assert.True(t, h.loadEntry(entry.ID).IsDeleted)
}

func TestAnUnstorableEntryCanBeDeleted(t *testing.T) {
	h := newHarness(t)
	entry := editNarrative(h.BuildTimeEntry(withDate("2027-02-30")), "\x00")

	assert.Equal(t, "synced", describeResult(h.pushEntry(deleteAction, 0, entry)))
}

func TestAnEditOfAnEntryThatTheServerLostCreatesIt(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, "synced", describeResult(h.pushEntry(saveAction, 41, h.BuildTimeEntry())))
}

func TestAnEntryCannotChangeItsKind(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	version := h.syncEntry(saveAction, 0, entry)

	result := h.pushEntry(saveAction, version, h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.ID = entry.ID }))

	assert.Equal(t, []api.Violation{{Field: "kind", Reason: "invalid"}}, result.Violations)
}

func TestAConflictReturnsTheLabelsOfTheStoredEntry(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.syncEntry(saveAction, 0, entry)
	entry.MatterID = nil

	result := h.pushEntry(saveAction, 0, entry)

	assert.Equal(t, new("Harbour Lease Dispute"), decodeTimeEntry(t, result.Entry).Labels.MatterName)
}

// The phone has acted on the first result, so a delayed copy of the request must not get another.
func TestALateRetryOfAConflictIsNotAppliedOnceItsCauseIsRemoved(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	first := h.BuildTimeEntry(withTimer(timerID))
	version := h.syncEntry(saveAction, 0, first)
	conflicting := fixtures.BuildEntryMutation(t, saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))
	h.pushMutations(conflicting)
	h.syncEntry(deleteAction, version, first)

	assert.Equal(t, "already_stopped", describeResult(h.pushMutations(conflicting)[0]))
}
