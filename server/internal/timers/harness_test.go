package timers_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/timers"
)

// harness calls the service as the tenant's user. Times are minutes after fixtures.Now.
type harness struct {
	fixtures.Tenant
	t         *testing.T
	db        *gorm.DB
	publisher *fixtures.Publisher
	service   *timers.Service
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	publisher := &fixtures.Publisher{}
	return &harness{Tenant: fixtures.CreateTenant(t, db), t: t, db: db, publisher: publisher, service: timers.NewService(db, publisher)}
}

// addColleague returns a harness for a new user of the same firm.
func (h *harness) addColleague() *harness {
	colleague := *h
	colleague.User = fixtures.CreateUser(h.t, h.db, h.Firm.ID)
	return &colleague
}

func (h *harness) sendSync(updatedSince *string, mutations ...api.TimerMutation) (api.TimerSyncResults, error) {
	request := api.TimerSync{SyncEpoch: h.Firm.SyncEpoch, UpdatedSince: updatedSince, Mutations: mutations}
	return h.service.SyncTimers(h.t.Context(), h.Principal, request)
}

func (h *harness) syncTimers(updatedSince *string, mutations ...api.TimerMutation) api.TimerSyncResults {
	h.t.Helper()
	response, err := h.sendSync(updatedSince, mutations...)
	require.NoError(h.t, err)
	return response
}

// pushTimer returns the result's reason, or its outcome if it has none.
func (h *harness) pushTimer(baseVersion int64, timer api.TimerInput) string {
	h.t.Helper()
	result := h.syncTimers(nil, fixtures.BuildTimerMutation(baseVersion, timer)).Results[0]
	if result.Reason != nil {
		return string(*result.Reason)
	}
	return string(result.Outcome)
}

func (h *harness) pushEntryOfTimer(action api.EntryAction, timerID uuid.UUID) {
	h.t.Helper()
	entry := h.BuildTimeEntry(func(entry *api.TimeEntryInput) { entry.TimerID = &timerID })
	h.PushEntry(h.t, h.db, action, entry)
}

// describeTimer returns the stored state and accumulated time, such as "paused 20m0s".
func (h *harness) describeTimer(id uuid.UUID) string {
	h.t.Helper()
	var timer timers.Timer
	require.NoError(h.t, h.db.Take(&timer, "user_id = ? AND id = ?", h.User.ID, id).Error)
	return fmt.Sprint(timer.State, " ", time.Duration(timer.AccumulatedSeconds)*time.Second)
}

func (h *harness) buildRunningTimer(minute int) api.TimerInput {
	return changeState(h.BuildTimer(), api.TimerStateRunning, minute, 0)
}

// changeState returns timer after the user's action at minute.
func changeState(timer api.TimerInput, state api.TimerState, minute, accumulatedMinutes int) api.TimerInput {
	timer.State = state
	timer.AccumulatedSeconds = accumulatedMinutes * 60
	timer.UpdatedAt = fixtures.Now.Add(time.Duration(minute) * time.Minute)
	timer.StartedAt = nil
	if state == api.TimerStateRunning {
		timer.StartedAt = new(timer.UpdatedAt)
	}
	return timer
}
