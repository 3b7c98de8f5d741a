package settings

import (
	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
)

func compareFirms(stored, updated firms.Firm) audit.Differences {
	var differences audit.Differences
	differences.Compare("Firm name", stored.Name, updated.Name)
	differences.Compare("Licence active", stored.LicenceActive, updated.LicenceActive)
	differences.Compare("Currency", stored.Currency, updated.Currency)
	differences.Compare("Time zone", stored.TimeZone, updated.TimeZone)
	differences.Compare("Rounding unit", stored.RoundingMinutes, updated.RoundingMinutes)
	differences.Compare("Shortest entry", stored.MinEntryHours, updated.MinEntryHours)
	differences.Compare("Daily limit", stored.MaxDayHours, updated.MaxDayHours)
	differences.Compare("Narrative required", stored.NarrativeRequired, updated.NarrativeRequired)
	differences.Compare("Lock date", FormatLockDate(stored), FormatLockDate(updated))
	differences.Compare("Working days", formatWorkingDays(stored), formatWorkingDays(updated))
	differences.Compare("Daily goal", rules.FormatHours(stored.DailyGoalMinutes), rules.FormatHours(updated.DailyGoalMinutes))
	differences.Compare("PIN required", stored.RequirePIN, updated.RequirePIN)
	differences.Compare("Encryption required", stored.RequireEncryption, updated.RequireEncryption)
	differences.Compare("Weekly reminder", stored.WeeklyReminderEnabled, updated.WeeklyReminderEnabled)
	differences.Compare("Passwords allowed", !stored.PasswordsDisabled, !updated.PasswordsDisabled)
	return append(differences, compareUDFDefs(stored.UDFDefs, updated.UDFDefs)...)
}

func compareUDFDefs(stored, updated []api.UDFDef) audit.Differences {
	var differences audit.Differences
	for _, definition := range stored {
		if FindUDFIndex(updated, definition.Key) < 0 {
			differences.Compare("Field "+definition.Key, definition.Label, nil)
		}
	}
	for _, definition := range updated {
		label := "Field " + definition.Key
		index := FindUDFIndex(stored, definition.Key)
		if index < 0 {
			differences.Compare(label, nil, definition.Label)
			continue
		}
		differences.Compare(label, stored[index].Label, definition.Label)
		differences.Compare(label+", type", LabelByUDFType[stored[index].Type], LabelByUDFType[definition.Type])
		differences.Compare(label+", shown on", LabelByUDFAppliesTo[stored[index].AppliesTo], LabelByUDFAppliesTo[definition.AppliesTo])
		differences.Compare(label+", required", stored[index].Required, definition.Required)
		differences.CompareWithoutValues(label+", choices", stored[index].Options, definition.Options)
	}
	return differences
}
