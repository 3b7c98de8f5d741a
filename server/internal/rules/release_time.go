package rules

import (
	"slices"
	"strconv"

	"tenths/server/api"
)

func (r *release) checkTask() *api.Violation {
	matter, task := r.codes.Matter, r.codes.Task
	switch {
	case r.entry.TaskID == nil:
		return checkMissingValue(r.guidelines.TaskRequired)
	case task == nil:
		return newViolation(api.ViolationReasonUnknownCode)
	case !task.Open:
		return newViolation(api.ViolationReasonClosed)
	case matter != nil && len(matter.AllowedTaskIDs) > 0 && !slices.Contains(matter.AllowedTaskIDs, task.ID):
		return newViolation(api.ViolationReasonNotAllowed)
	}
	return nil
}

func (r *release) checkActivityCode() *api.Violation {
	switch {
	case r.entry.ActivityCodeID == nil:
		return checkMissingValue(r.guidelines.ActivityRequired)
	case r.codes.ActivityCode == nil:
		return newViolation(api.ViolationReasonUnknownCode)
	case !r.codes.ActivityCode.Open:
		return newViolation(api.ViolationReasonClosed)
	}
	return nil
}

func (r *release) checkDuration() *api.Violation {
	roundingMinutes := r.Firm.RoundingMinutes
	if r.guidelines.RoundingMinutes != nil {
		roundingMinutes = *r.guidelines.RoundingMinutes
	}
	minutes := r.entry.GetMinutes()
	switch {
	case minutes == 0:
		return newViolation(api.ViolationReasonRequired)
	case minutes%roundingMinutes != 0:
		return newDetailedViolation(api.ViolationReasonNotRounded, strconv.Itoa(roundingMinutes))
	case minutes < ConvertToMinutes(r.Firm.MinEntryHours):
		return newDetailedViolation(api.ViolationReasonBelowMinimum, r.Firm.MinEntryHours.String())
	case r.ReleasedMinutes+minutes > ConvertToMinutes(r.Firm.MaxDayHours):
		return newDetailedViolation(api.ViolationReasonDayLimitExceeded, r.Firm.MaxDayHours.String())
	}
	return nil
}

func (r *release) checkBillable() *api.Violation {
	if r.entry.IsBillable && r.codes.Matter != nil && !r.codes.Matter.Billable {
		return newViolation(api.ViolationReasonNotBillable)
	}
	return nil
}
