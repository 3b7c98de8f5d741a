package console

import "tenths/server/api"

// WarningOptions describes each api.WarningType.
var WarningOptions = []Option{
	{Value: string(api.WarningTypeBlockBilling), Label: "Block billing", Hint: "Several tasks in one entry of over half an hour."},
	{Value: string(api.WarningTypeTravelCombined), Label: "Travel with other work", Hint: "Travel shares an entry with another task."},
	{Value: string(api.WarningTypeMissingSubject), Label: "No subject", Hint: "A call, email or meeting doesn’t say what it was about."},
	{Value: string(api.WarningTypeVagueWording), Label: "Vague wording", Hint: "The narrative doesn’t say what was done."},
	{Value: string(api.WarningTypeClericalWork), Label: "Clerical work", Hint: "Work that clients treat as the firm’s overhead."},
	{Value: string(api.WarningTypeLikelyDuplicate), Label: "Likely duplicate", Hint: "The entry repeats another one."},
}

// FormatWarning returns the label of warning in WarningOptions.
func FormatWarning(warning api.WarningType) string {
	for _, option := range WarningOptions {
		if option.Value == string(warning) {
			return option.Label
		}
	}
	return string(warning)
}
