package timers_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

func TestALaterStartPausesTheRunningTimerAtThatInstant(t *testing.T) {
	h := newHarness(t)
	earlier, later := h.buildRunningTimer(0), h.buildRunningTimer(20)
	h.pushTimer(0, earlier)

	h.pushTimer(0, later)

	assert.Equal(t, "paused 20m0s", h.describeTimer(earlier.ID))
	assert.Equal(t, "running 0s", h.describeTimer(later.ID))
}

func TestAnEarlierStartThatSyncsLateIsPaused(t *testing.T) {
	h := newHarness(t)
	earlier, later := h.buildRunningTimer(0), h.buildRunningTimer(20)
	h.pushTimer(0, later)

	h.pushTimer(0, earlier)

	assert.Equal(t, "paused 20m0s", h.describeTimer(earlier.ID))
	assert.Equal(t, "running 0s", h.describeTimer(later.ID))
}

func TestAnAutomaticPauseAddsToTheAccumulatedTime(t *testing.T) {
	h := newHarness(t)
	resumed := changeState(h.BuildTimer(), "running", 0, 45)
	h.pushTimer(0, resumed)

	h.pushTimer(0, h.buildRunningTimer(20))

	assert.Equal(t, "paused 1h5m0s", h.describeTimer(resumed.ID))
}

func TestAnAutomaticPauseKeepsTheInstantOfTheLastAction(t *testing.T) {
	h := newHarness(t)
	h.pushTimer(0, h.buildRunningTimer(20))

	result := h.syncTimers(nil, fixtures.BuildTimerMutation(0, h.buildRunningTimer(0))).Results[0]

	assert.Equal(t, api.TimerStatePaused, result.Timer.State)
	assert.Equal(t, fixtures.Now, result.Timer.UpdatedAt)
}

func TestASwitchAfterTheClockWasSetBackAppliesInAnyOrder(t *testing.T) {
	h := newHarness(t)
	first, second := h.buildRunningTimer(0), h.buildRunningTimer(-60)
	h.pushTimer(0, first)

	h.syncTimers(nil, fixtures.BuildTimerMutation(0, second), fixtures.BuildTimerMutation(1, changeState(first, "paused", -60, 0)))

	assert.Equal(t, "running 0s", h.describeTimer(second.ID))
}

func TestAnAutomaticPauseStaysWithinTheStorageLimit(t *testing.T) {
	h := newHarness(t)
	longRunning := h.buildRunningTimer(-1_000_000)
	h.pushTimer(0, longRunning)

	h.pushTimer(0, h.buildRunningTimer(0))

	assert.Equal(t, "paused 10000h0m0s", h.describeTimer(longRunning.ID))
}

func TestConcurrentStartsLeaveTheLatestRunning(t *testing.T) {
	h := newHarness(t)
	var latest api.TimerInput
	var group errgroup.Group

	for minute := range 8 {
		latest = h.buildRunningTimer(minute)
		mutation := fixtures.BuildTimerMutation(0, latest)
		group.Go(func() error {
			_, err := h.sendSync(nil, mutation)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, "running 0s", h.describeTimer(latest.ID))
}

func TestAnActionOnAStaleVersionIsNotApplied(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushTimer(0, changeState(timer, "paused", 10, 10))

	for _, state := range []api.TimerState{"running", "paused", "stopped"} {
		assert.Equal(t, "version_mismatch", h.pushTimer(0, changeState(timer, state, 15, 5)))
	}
	assert.Equal(t, "paused 10m0s", h.describeTimer(timer.ID))
}

func TestAStoppedTimerStaysStopped(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushTimer(0, changeState(timer, "stopped", 20, 20))

	assert.Equal(t, "already_stopped", h.pushTimer(0, changeState(timer, "paused", 200, 200)))
	assert.Equal(t, "stopped 20m0s", h.describeTimer(timer.ID))
}

func TestAStopAppliesOverALaterResume(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushTimer(0, changeState(timer, "running", 30, 20))

	h.pushTimer(1, changeState(timer, "stopped", 20, 20))

	assert.Equal(t, "stopped 20m0s", h.describeTimer(timer.ID))
}

func TestAStoppedTimerIsPulledWithTheStateThatTheStopReplaced(t *testing.T) {
	h := newHarness(t)
	resumed := changeState(h.BuildTimer(), "running", 30, 20)
	h.pushTimer(0, resumed)

	h.pushTimer(1, changeState(resumed, "stopped", 10, 10))

	expected := &api.TimerSnapshot{StartedAt: resumed.StartedAt, AccumulatedSeconds: 1200, Date: resumed.Date, UpdatedAt: resumed.UpdatedAt}
	assert.Equal(t, expected, h.syncTimers(nil).Timers[0].BeforeStop)
}

func TestBeforeStopKeepsTheWorkDateOfATimerResumedOnALaterDay(t *testing.T) {
	h := newHarness(t)
	resumed := changeState(h.BuildTimer(), "running", 24*60, 20)
	h.pushTimer(0, resumed)

	h.pushTimer(1, changeState(resumed, "stopped", 10, 10))

	assert.Equal(t, "2027-01-22", h.syncTimers(nil).Timers[0].BeforeStop.Date)
}

func TestAPausedTimerHasNoBeforeStop(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushTimer(0, timer)

	require.Equal(t, "synced", h.pushTimer(1, changeState(timer, "paused", 10, 10)))

	assert.Nil(t, h.syncTimers(nil).Timers[0].BeforeStop)
}

func TestATimerWithAnEntryOrTombstoneCannotRun(t *testing.T) {
	h := newHarness(t)
	for _, action := range []api.EntryAction{"save", "delete"} {
		timer := h.buildRunningTimer(0)
		h.pushEntryOfTimer(action, timer.ID)

		assert.Equal(t, "already_stopped", h.pushTimer(0, timer))
	}
}

func TestAStopAppliesAfterItsEntry(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushEntryOfTimer("save", timer.ID)

	assert.Equal(t, "synced", h.pushTimer(0, changeState(timer, "stopped", 20, 20)))
}

func TestATimerWithAnEntryPausesNoOther(t *testing.T) {
	h := newHarness(t)
	earlier, withEntry := h.buildRunningTimer(0), h.buildRunningTimer(20)
	h.pushTimer(0, withEntry)
	h.pushEntryOfTimer("save", withEntry.ID)

	h.pushTimer(0, earlier)

	assert.Equal(t, "running 0s", h.describeTimer(earlier.ID))
}

func TestAColleaguesEntryDoesNotStopATimer(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.addColleague().pushEntryOfTimer("save", timer.ID)

	assert.Equal(t, "synced", h.pushTimer(0, timer))
}

func TestAMutationReplacesBillableUnlessItOmitsIt(t *testing.T) {
	for name, testCase := range map[string]struct{ billable, expected *bool }{
		"present": {billable: new(true), expected: new(true)},
		"omitted": {billable: nil, expected: new(false)},
	} {
		t.Run(name, func(t *testing.T) {
			h := newHarness(t)
			timer := h.BuildTimer(func(timer *api.TimerInput) { timer.Billable = new(false) })
			h.pushTimer(0, timer)
			timer.Billable = testCase.billable

			require.Equal(t, "synced", h.pushTimer(1, timer))

			assert.Equal(t, testCase.expected, h.syncTimers(nil).Timers[0].Billable)
		})
	}
}
