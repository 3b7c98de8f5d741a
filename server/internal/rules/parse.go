package rules

import (
	"encoding/json"
	"errors"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tenths/server/api"
)

// maxEarlierTimerCount bounds a push's query parameters. Older ids are dropped, since a user cannot correct them.
const maxEarlierTimerCount = 100

// ParseEntry decodes a pushed entry and checks it against the storage limits. With violations, the
// content cannot be stored; its ID is uuid.Nil if the input could not be decoded.
func ParseEntry(input api.EntryInput) (EntryContent, Violations) {
	value, err := input.ValueByDiscriminator()
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return EntryContent{}, Violations{{Field: typeError.Field, Reason: api.ViolationReasonInvalid}}
	}
	content, date := convertInput(value)
	if err != nil || content.ID == uuid.Nil {
		return EntryContent{}, Violations{{Field: "id", Reason: api.ViolationReasonInvalid}}
	}

	workDate, dateViolation := ParseWorkDate(date)
	content.WorkDate = workDate

	violations := checkUDFLimits(content.UDF)
	violations.Add("date", dateViolation)
	violations.Add(content.getNarrativeField(), CheckText(content.Narrative, MaxTextLength))
	violations.Add("durationMinutes", CheckRange(content.DurationMinutes, MaxDurationSeconds/60))
	violations.Add("unroundedSeconds", CheckRange(content.UnroundedSeconds, MaxDurationSeconds))
	violations.Add("quantity", CheckDecimal(content.Quantity, MaxQuantityDigitCount))
	violations.Add("unitRate", CheckDecimal(content.UnitRate, MaxUnitRateDigitCount))
	violations.Add("receiptIds", CheckRange(new(len(content.ReceiptIDs)), MaxReceiptCount))
	return content, violations
}

// convertInput copies either kind of input. UDF and ReceiptIDs are never nil, which is stored as NULL.
func convertInput(value any) (content EntryContent, date string) {
	content = EntryContent{UDF: map[string]string{}, ReceiptIDs: []uuid.UUID{}}
	switch input := value.(type) {
	case api.TimeEntryInput:
		date = input.Date
		content.ID = input.ID
		content.Kind = KindTime
		content.ClientID = input.ClientID
		content.MatterID = input.MatterID
		content.TaskID = input.TaskID
		content.ActivityCodeID = input.ActivityCodeID
		content.Narrative = input.Narrative
		content.DurationMinutes = input.DurationMinutes
		content.UnroundedSeconds = input.UnroundedSeconds
		content.IsBillable = input.Billable
		content.TimerID = input.TimerID
		content.EarlierTimerIDs = input.EarlierTimerIDs[max(0, len(input.EarlierTimerIDs)-maxEarlierTimerCount):]
		maps.Copy(content.UDF, input.UDF)
	case api.ExpenseEntryInput:
		date = input.Date
		content.ID = input.ID
		content.Kind = KindExpense
		content.ClientID = input.ClientID
		content.MatterID = input.MatterID
		content.ExpenseCodeID = input.ExpenseCodeID
		content.Narrative = input.Description
		content.Quantity = input.Quantity
		content.UnitRate = input.UnitRate
		content.ReceiptIDs = append(content.ReceiptIDs, input.ReceiptIDs...)
		maps.Copy(content.UDF, input.UDF)
	}
	return content, date
}

func checkUDFLimits(udf map[string]string) Violations {
	if len(udf) > MaxUDFCount {
		return Violations{{Field: "udf", Reason: api.ViolationReasonAboveMaximum}}
	}
	var violations Violations
	for _, key := range slices.Sorted(maps.Keys(udf)) {
		// Violations are stored, so one cannot name an unstorable key.
		if CheckText(key, MaxUDFKeyLength) != nil {
			return Violations{{Field: "udf", Reason: api.ViolationReasonInvalid}}
		}
		violations.Add("udf."+key, CheckText(udf[key], MaxUDFValueLength))
	}
	return violations
}
