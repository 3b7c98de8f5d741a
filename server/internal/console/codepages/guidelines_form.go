package codepages

import (
	"net/url"
	"slices"
	"strconv"
	"strings"

	"tenths/server/api"
	"tenths/server/internal/console"
)

// rateCapPrefix precedes the expense code's id in the name of a rate cap's field.
const rateCapPrefix = "unitRateCaps."

// newGuidelinesForm starts new guidelines with every warning enabled.
func newGuidelinesForm(guidelines *api.ClientGuidelines) console.Form {
	form := console.NewForm(url.Values{})
	if guidelines == nil {
		for _, option := range console.WarningOptions {
			form.Add("enabledWarnings", option.Value)
		}
		return form
	}
	if guidelines.RoundingMinutes != nil {
		form.Set("roundingMinutes", strconv.Itoa(*guidelines.RoundingMinutes))
	}
	if guidelines.MinNarrativeLength > 0 {
		form.Set("minNarrativeLength", strconv.Itoa(guidelines.MinNarrativeLength))
	}
	if guidelines.ReceiptRequiredAbove != nil {
		form.Set("receiptRequiredAbove", *guidelines.ReceiptRequiredAbove)
	}
	form.SetChecked("taskRequired", guidelines.TaskRequired)
	form.SetChecked("activityRequired", guidelines.ActivityRequired)
	form.Set("forbiddenPhrases", strings.Join(guidelines.ForbiddenPhrases, "\n"))
	form.Values["prohibitedExpenseCodeIds"] = guidelines.ProhibitedExpenseCodeIDs
	for expenseCodeID, maxRate := range guidelines.UnitRateCaps {
		form.Set(rateCapPrefix+expenseCodeID, maxRate)
	}
	for _, warning := range guidelines.EnabledWarnings {
		form.Add("enabledWarnings", string(warning))
	}
	return form
}

func readGuidelines(form console.Form) *api.ClientGuidelines {
	guidelines := &api.ClientGuidelines{
		TaskRequired:             form.Has("taskRequired"),
		ActivityRequired:         form.Has("activityRequired"),
		ForbiddenPhrases:         form.GetLines("forbiddenPhrases"),
		ProhibitedExpenseCodeIDs: slices.Sorted(slices.Values(form.Values["prohibitedExpenseCodeIds"])),
		UnitRateCaps:             map[string]string{},
	}
	if form.Get("roundingMinutes") != "" {
		guidelines.RoundingMinutes = new(form.GetInteger("roundingMinutes"))
	}
	if form.Get("minNarrativeLength") != "" {
		guidelines.MinNarrativeLength = form.GetInteger("minNarrativeLength")
	}
	if form.Get("receiptRequiredAbove") != "" {
		guidelines.ReceiptRequiredAbove = new(form.GetDecimal("receiptRequiredAbove"))
	}
	for name := range form.Values {
		if expenseCodeID, isRateCap := strings.CutPrefix(name, rateCapPrefix); isRateCap && form.Get(name) != "" {
			guidelines.UnitRateCaps[expenseCodeID] = form.GetDecimal(name)
		}
	}
	for _, warning := range form.Values["enabledWarnings"] {
		guidelines.EnabledWarnings = append(guidelines.EnabledWarnings, api.WarningType(warning))
	}
	return guidelines
}
