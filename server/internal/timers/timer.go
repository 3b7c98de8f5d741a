// Package timers stores timers and resolves their conflicts between a user's phones.
package timers

import (
	"time"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/clock"
	"tenths/server/internal/codes"
	"tenths/server/internal/rules"
)

// An instant must be encodable as RFC 3339 in UTC.
const (
	minInstantYear = 1970
	maxInstantYear = 9999
)

// Timer is a row of timers.
type Timer struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	ID                 uuid.UUID `gorm:"primaryKey"`
	FirmID             string
	Version            int64
	ClientID           *string
	MatterID           *string
	TaskID             *string
	ActivityCodeID     *string
	State              api.TimerState
	StartedAt          *time.Time
	AccumulatedSeconds int
	WorkDate           time.Time
	Note               string
	ContinuedEntryID   *uuid.UUID
	// IsBillable is nil if the matter alone decides whether the timer's draft is billable.
	IsBillable *bool
	// UpdatedAt is the time of the user's last action, by the phone's clock.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// BeforeStop is the stored state that the stop replaced, or nil if there was none.
	BeforeStop *api.TimerSnapshot `gorm:"serializer:json"`
}

// parseTimer converts input and checks it against the storage limits.
func parseTimer(input api.TimerInput) (*Timer, rules.Violations) {
	workDate, dateViolation := rules.ParseWorkDate(input.Date)
	timer := &Timer{
		ID:                 input.ID,
		ClientID:           input.ClientID,
		MatterID:           input.MatterID,
		TaskID:             input.TaskID,
		ActivityCodeID:     input.ActivityCodeID,
		State:              input.State,
		AccumulatedSeconds: input.AccumulatedSeconds,
		WorkDate:           workDate,
		Note:               input.Note,
		ContinuedEntryID:   input.ContinuedEntryID,
		IsBillable:         input.Billable,
		UpdatedAt:          input.UpdatedAt,
	}

	var violations rules.Violations
	violations.Add("date", dateViolation)
	violations.Add("note", rules.CheckText(input.Note, rules.MaxTextLength))
	violations.Add("accumulatedSeconds", rules.CheckRange(&input.AccumulatedSeconds, rules.MaxDurationSeconds))
	violations.Add("updatedAt", checkInstant(&input.UpdatedAt))
	if input.State == api.TimerStateRunning {
		timer.StartedAt = input.StartedAt
		violations.Add("startedAt", checkInstant(input.StartedAt))
	}
	return timer, violations
}

func checkInstant(instant *time.Time) *api.Violation {
	if instant == nil || instant.UTC().Year() < minInstantYear || instant.UTC().Year() > maxInstantYear {
		return &api.Violation{Reason: api.ViolationReasonInvalid}
	}
	return nil
}

// pauseAt pauses a running timer. UpdatedAt is unchanged because this is not the user's action: an
// earlier pause from an offline phone must still take precedence, or the timer would gain time.
func (t *Timer) pauseAt(instant time.Time) {
	elapsedSeconds := max(0, int(instant.Sub(*t.StartedAt)/time.Second))
	t.AccumulatedSeconds = min(t.AccumulatedSeconds+elapsedSeconds, rules.MaxDurationSeconds)
	t.State = api.TimerStatePaused
	t.StartedAt = nil
}

func (t *Timer) getCodeIDs() rules.CodeIDs {
	return rules.CodeIDs{ClientID: t.ClientID, MatterID: t.MatterID, TaskID: t.TaskID, ActivityCodeID: t.ActivityCodeID}
}

func (t *Timer) clearUnknownCodes(lookup rules.CodeLookup) rules.Violations {
	ids := t.getCodeIDs()
	violations := lookup.ClearUnknownCodes(&ids)
	t.ClientID, t.MatterID, t.TaskID, t.ActivityCodeID = ids.ClientID, ids.MatterID, ids.TaskID, ids.ActivityCodeID
	return violations
}

func (t *Timer) toAPI(lookup rules.CodeLookup) api.Timer {
	return api.Timer{
		ID:                 t.ID,
		UserID:             t.UserID.String(),
		Version:            t.Version,
		ClientID:           t.ClientID,
		MatterID:           t.MatterID,
		TaskID:             t.TaskID,
		ActivityCodeID:     t.ActivityCodeID,
		Labels:             codes.BuildLabels(lookup.FindCodes(t.getCodeIDs())),
		State:              t.State,
		StartedAt:          clock.ConvertToUTC(t.StartedAt),
		AccumulatedSeconds: t.AccumulatedSeconds,
		Date:               t.WorkDate.Format(time.DateOnly),
		Note:               t.Note,
		Billable:           t.IsBillable,
		ContinuedEntryID:   t.ContinuedEntryID,
		UpdatedAt:          t.UpdatedAt.UTC(),
		BeforeStop:         t.BeforeStop,
	}
}

func (t *Timer) toSnapshot() *api.TimerSnapshot {
	return &api.TimerSnapshot{
		StartedAt:          clock.ConvertToUTC(t.StartedAt),
		AccumulatedSeconds: t.AccumulatedSeconds,
		Date:               t.WorkDate.Format(time.DateOnly),
		UpdatedAt:          t.UpdatedAt.UTC(),
	}
}
