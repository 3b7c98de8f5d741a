package settings

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"tenths/server/api"
	"tenths/server/internal/firms"
)

// The labels of a user-defined field's properties, in its form and in the audit log.
var (
	LabelByUDFType = map[api.UDFDefType]string{
		api.UDFDefTypeText:   "Text",
		api.UDFDefTypeNumber: "Number",
		api.UDFDefTypeCode:   "List of choices",
	}
	LabelByUDFAppliesTo = map[api.UDFDefAppliesTo]string{
		api.UDFDefAppliesToBoth:    "Time and expenses",
		api.UDFDefAppliesToTime:    "Time",
		api.UDFDefAppliesToExpense: "Expenses",
	}
)

// FormatLockDate returns the firm's lock date as YYYY-MM-DD, or the empty string if it has none.
func FormatLockDate(firm firms.Firm) string {
	if firm.LockDate == nil {
		return ""
	}
	return firm.LockDate.Format(time.DateOnly)
}

// FormatWeekday returns the three-letter name of an ISO weekday number.
func FormatWeekday(isoWeekday int) string {
	return fmt.Sprintf("%.3s", time.Weekday(isoWeekday%DaysPerWeek))
}

func formatWorkingDays(firm firms.Firm) string {
	var names []string
	for _, day := range slices.Sorted(slices.Values(firm.WorkingDays)) {
		names = append(names, FormatWeekday(day))
	}
	return strings.Join(names, ", ")
}
