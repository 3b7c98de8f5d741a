package entries

import (
	"encoding/json"
	"fmt"
	"time"

	"tenths/server/api"
	"tenths/server/internal/clock"
	"tenths/server/internal/codes"
	"tenths/server/internal/rules"
)

func (e *Entry) toAPI(lookup rules.CodeLookup) (api.Entry, error) {
	labels := codes.BuildLabels(lookup.FindCodes(e.CodeIDs))
	var value any
	if e.Kind == rules.KindTime {
		value = e.toTimeEntry(labels)
	} else {
		value = e.toExpenseEntry(labels)
	}
	// The generated FromTimeEntry decodes and encodes the value again only to set `kind`.
	data, err := json.Marshal(value)
	if err != nil {
		return api.Entry{}, fmt.Errorf("encode entry %s: %w", e.ID, err)
	}
	var entry api.Entry
	err = entry.UnmarshalJSON(data)
	return entry, err
}

func (e *Entry) toTimeEntry(labels api.CodeLabels) api.TimeEntry {
	entry := api.TimeEntry{
		ID:               e.ID,
		Kind:             api.TimeEntryKindTime,
		Date:             e.WorkDate.Format(time.DateOnly),
		ClientID:         e.ClientID,
		MatterID:         e.MatterID,
		TaskID:           e.TaskID,
		ActivityCodeID:   e.ActivityCodeID,
		DurationMinutes:  e.DurationMinutes,
		UnroundedSeconds: e.UnroundedSeconds,
		Billable:         e.IsBillable,
		Narrative:        e.Narrative,
		TimerID:          e.TimerID,
		EarlierTimerIDs:  e.EarlierTimerIDs,
		UDF:              e.UDF,
		Labels:           labels,
		UserID:           e.UserID.String(),
		Version:          e.Version,
		Status:           e.Status,
		IsDeleted:        e.IsDeleted,
		WasRejected:      e.WasRejected,
		RejectReason:     e.RejectReason,
		Violations:       e.Violations,
		CreatedAt:        e.CreatedAt.UTC(),
		UpdatedAt:        e.UpdatedAt.UTC(),
		ReleasedAt:       clock.ConvertToUTC(e.ReleasedAt),
		SplitFromID:      e.SplitFromID,
	}
	if e.DurationMinutes != nil {
		entry.Hours = new(rules.FormatHours(*e.DurationMinutes))
	}
	return entry
}

func (e *Entry) toExpenseEntry(labels api.CodeLabels) api.ExpenseEntry {
	return api.ExpenseEntry{
		ID:            e.ID,
		Kind:          api.ExpenseEntryKindExpense,
		Date:          e.WorkDate.Format(time.DateOnly),
		ClientID:      e.ClientID,
		MatterID:      e.MatterID,
		ExpenseCodeID: e.ExpenseCodeID,
		Quantity:      e.Quantity,
		UnitRate:      e.UnitRate,
		Amount:        e.Amount,
		Description:   e.Narrative,
		ReceiptIDs:    e.ReceiptIDs,
		UDF:           e.UDF,
		Labels:        labels,
		UserID:        e.UserID.String(),
		Version:       e.Version,
		Status:        e.Status,
		IsDeleted:     e.IsDeleted,
		WasRejected:   e.WasRejected,
		RejectReason:  e.RejectReason,
		Violations:    e.Violations,
		CreatedAt:     e.CreatedAt.UTC(),
		UpdatedAt:     e.UpdatedAt.UTC(),
		ReleasedAt:    clock.ConvertToUTC(e.ReleasedAt),
		SplitFromID:   e.SplitFromID,
	}
}
