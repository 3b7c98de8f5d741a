package entries_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenths/server/api"
)

func withTimer(timerID uuid.UUID) func(*api.TimeEntryInput) {
	return func(entry *api.TimeEntryInput) { entry.TimerID = &timerID }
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

	result := h.pushEntry(saveAction, 0, h.BuildTimeEntry(func(entry *api.TimeEntryInput) {
		entry.TimerID, entry.EarlierTimerIDs = new(uuid.New()), []uuid.UUID{timerID}
	}))

	assert.Equal(t, "already_stopped", describeResult(result))
}
