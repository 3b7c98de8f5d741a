package entries_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/timers"
)

func withTimer(timerID uuid.UUID, earlierTimerIDs ...uuid.UUID) func(*api.TimeEntryInput) {
	return func(entry *api.TimeEntryInput) { entry.TimerID, entry.EarlierTimerIDs = &timerID, earlierTimerIDs }
}

func (h *harness) createContinuingTimer(timerID, entryID uuid.UUID) {
	h.t.Helper()
	timer := h.BuildTimer(func(timer *api.TimerInput) { timer.ID, timer.ContinuedEntryID = timerID, &entryID })
	request := api.TimerSync{SyncEpoch: h.Firm.SyncEpoch, Mutations: []api.TimerMutation{fixtures.BuildTimerMutation(0, timer)}}
	_, err := timers.NewService(h.db, h.publisher).SyncTimers(h.t.Context(), h.Principal, request)
	require.NoError(h.t, err)
}

func TestASecondEntryForOneTimerIsNotApplied(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	h.syncEntry(saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	result := h.pushEntry(releaseAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	assert.Equal(t, "already_stopped", describeResult(result))
	assert.False(t, result.IsApplied)
}

func TestADeletedEntryDoesNotBlockAnotherForItsTimer(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	h.syncEntry(deleteAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	result := h.pushEntry(saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	assert.Equal(t, "synced", describeResult(result))
}

func TestAnEntryWhoseEarlierTimerHasAnotherEntryIsNotApplied(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	h.syncEntry(saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	result := h.pushEntry(saveAction, 0, h.BuildTimeEntry(withTimer(uuid.New(), timerID)))

	assert.Equal(t, "already_stopped", describeResult(result))
}

func TestATimerThatContinuedADraftGetsNoEntryOfItsOwnAfterALaterContinuation(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	draft := h.BuildTimeEntry(withTimer(uuid.New(), timerID))
	h.createContinuingTimer(timerID, draft.ID)
	h.syncEntry(saveAction, 0, draft)

	result := h.pushEntry(saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	assert.Equal(t, "already_stopped", describeResult(result))
}

func TestTwoEntriesForOneTimerInOnePushAreAppliedOnce(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()

	h.pushMutations(
		fixtures.BuildEntryMutation(t, saveAction, 0, h.BuildTimeEntry(withTimer(timerID))),
		fixtures.BuildEntryMutation(t, saveAction, 0, h.BuildTimeEntry(withTimer(timerID))),
	)

	assert.Equal(t, 1, h.countEntries("draft"))
}

func TestAColleaguesEntryDoesNotBlockAnEntryForTheSameTimerID(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	colleagueEntry := h.BuildTimeEntry(withTimer(timerID))
	h.addColleague().syncEntry(saveAction, 0, colleagueEntry)
	h.createContinuingTimer(timerID, colleagueEntry.ID)

	result := h.pushEntry(saveAction, 0, h.BuildTimeEntry(withTimer(timerID)))

	assert.Equal(t, "synced", describeResult(result))
}

func TestTheTombstoneOfAnUnstorableEntryKeepsItsTimer(t *testing.T) {
	h := newHarness(t)
	timerID := uuid.New()
	entry := h.BuildTimeEntry(withTimer(timerID), withDate("2027-02-30"))

	h.syncEntry(deleteAction, 0, entry)

	assert.Equal(t, &timerID, h.loadEntry(entry.ID).TimerID)
}
