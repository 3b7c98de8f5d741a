package timers_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
)

func TestASyncReturnsTheStoredTimerWithItsLabels(t *testing.T) {
	h := newHarness(t)
	timer := h.BuildTimer(func(timer *api.TimerInput) {
		timer.Note, timer.AccumulatedSeconds, timer.ContinuedEntryID = "Review 😀", 90, new(uuid.New())
		timer.TaskID, timer.ActivityCodeID = &h.Task.ID, &h.ActivityCode.ID
	})

	response := h.syncTimers(nil, fixtures.BuildTimerMutation(0, timer))

	assert.Equal(t, []api.Timer{{
		ID: timer.ID, UserID: h.User.ID.String(), Version: 1, ClientID: &h.Client.ID, MatterID: &h.Matter.ID,
		TaskID: &h.Task.ID, ActivityCodeID: &h.ActivityCode.ID, AccumulatedSeconds: 90, ContinuedEntryID: timer.ContinuedEntryID,
		State: "running", StartedAt: new(fixtures.Now), UpdatedAt: fixtures.Now, Date: "2027-01-22", Note: "Review 😀",
		Labels: api.CodeLabels{
			ClientNumber: new("10234"), ClientName: new("Alder Logistics"),
			MatterNumber: new("0017"), MatterName: new("Harbour Lease Dispute"),
			TaskCode: new("L330"), TaskLabel: new("Depositions"), ActivityCode: new("A102"), ActivityLabel: new("Research"),
		},
	}}, response.Timers)
}

func TestAnAutomaticPauseReachesTheChangeFeed(t *testing.T) {
	h := newHarness(t)
	cursor := h.syncTimers(nil, fixtures.BuildTimerMutation(0, h.buildRunningTimer(0))).Cursor

	h.pushTimer(0, h.buildRunningTimer(20))

	assert.Len(t, h.syncTimers(&cursor).Timers, 2)
}

func TestTheChangeFeedIsPaged(t *testing.T) {
	h := newHarness(t)
	mutations := make([]api.TimerMutation, 501)
	for index := range mutations {
		mutations[index] = fixtures.BuildTimerMutation(0, changeState(h.BuildTimer(), "stopped", 1, 1))
	}

	first := h.syncTimers(nil, mutations...)

	require.True(t, first.HasMore)
	assert.Len(t, h.syncTimers(&first.Cursor).Timers, 1)
}

func TestARetryReturnsItsStoredResultWithTheCurrentTimer(t *testing.T) {
	h := newHarness(t)
	start := fixtures.BuildTimerMutation(0, h.buildRunningTimer(0))
	h.syncTimers(nil, start)
	h.pushTimer(1, changeState(start.Timer, "paused", -5, 0))

	result := h.syncTimers(nil, start).Results[0]

	assert.Equal(t, new(int64(1)), result.AppliedVersion)
	assert.Equal(t, api.TimerStatePaused, result.Timer.State)
}

func TestOnlyASyncThatChangesATimerPublishesAnEvent(t *testing.T) {
	h := newHarness(t)
	mutation := fixtures.BuildTimerMutation(0, h.buildRunningTimer(0))

	h.syncTimers(nil, mutation)
	h.syncTimers(nil, mutation)
	h.syncTimers(nil)

	assert.Equal(t, []events.Event{{FirmID: h.Firm.ID, UserID: h.User.ID, Topic: "timers"}}, h.publisher.ListEvents())
}

func TestAColleaguesStartPausesNothing(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	h.pushTimer(0, timer)

	h.addColleague().pushTimer(0, h.buildRunningTimer(20))

	assert.Equal(t, "running 0s", h.describeTimer(timer.ID))
}

func TestAnotherFirmsMatterIsStoredAsNull(t *testing.T) {
	h := newHarness(t)
	timer := h.BuildTimer(func(timer *api.TimerInput) { timer.MatterID = new(fixtures.CreateTenant(t, h.db).Matter.ID) })

	response := h.syncTimers(nil, fixtures.BuildTimerMutation(0, timer))

	assert.Equal(t, []api.Violation{{Field: "matterId", Reason: "unknown_code"}}, response.Results[0].Violations)
	assert.Nil(t, response.Timers[0].MatterID)
}

func TestAnUnstorableTimerDoesNotFailItsBatch(t *testing.T) {
	h := newHarness(t)
	for expectedField, override := range map[string]func(*api.TimerInput){
		"note":               func(timer *api.TimerInput) { timer.Note = "\x00" },
		"date":               func(timer *api.TimerInput) { timer.Date = "2027-02-30" },
		"accumulatedSeconds": func(timer *api.TimerInput) { timer.AccumulatedSeconds = -1 },
		"startedAt":          func(timer *api.TimerInput) { timer.StartedAt = nil },
		"updatedAt":          func(timer *api.TimerInput) { timer.UpdatedAt = time.Time{} },
	} {
		invalid, valid := fixtures.BuildTimerMutation(0, h.BuildTimer(override)), fixtures.BuildTimerMutation(0, h.BuildTimer())

		results := h.syncTimers(nil, invalid, valid).Results

		assert.Equal(t, []api.Violation{{Field: expectedField, Reason: "invalid"}}, results[0].Violations)
		assert.Equal(t, []bool{false, true}, []bool{results[0].IsApplied, results[1].IsApplied})
	}
}

func TestAPausedTimerIsStoredWithoutItsStart(t *testing.T) {
	h := newHarness(t)
	timer := h.buildRunningTimer(0)
	timer.State = api.TimerStatePaused

	assert.Nil(t, h.syncTimers(nil, fixtures.BuildTimerMutation(0, timer)).Timers[0].StartedAt)
}

func TestASyncWithAnotherEpochIsRefused(t *testing.T) {
	h := newHarness(t)

	_, err := h.service.SyncTimers(t.Context(), h.Principal, api.TimerSync{SyncEpoch: "old"})

	assert.Equal(t, api.ErrorReasonSyncEpochChanged, apperror.GetReason(err))
}

func TestANoteHasAtMost4000CodePoints(t *testing.T) {
	h := newHarness(t)

	for length, expected := range map[int]string{4000: "synced", 4001: "unstorable"} {
		timer := h.BuildTimer(func(timer *api.TimerInput) { timer.Note = strings.Repeat("😀", length) })
		assert.Equal(t, expected, h.pushTimer(0, timer), length)
	}
}
