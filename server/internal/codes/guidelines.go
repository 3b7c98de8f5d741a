package codes

import (
	"cmp"
	"context"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
)

// Every other field that rules.ValidateGuidelines checks is an amount.
var guidelineMessageByField = map[string]string{
	"roundingMinutes":    "Enter whole minutes from 1 to 60, or leave this empty.",
	"minNarrativeLength": "Enter a whole number from 0 to 4,000.",
	"forbiddenPhrases":   "Enter up to 200 phrases of up to 200 characters each.",
}

// SetGuidelines replaces a client's billing guidelines. Nil removes them.
func (e *Editor) SetGuidelines(ctx context.Context, author changes.Author, clientID uuid.UUID, guidelines *api.ClientGuidelines) error {
	return e.committer.CommitChange(ctx, author, func(tx *gorm.DB, firm firms.Firm) (*changes.Change, error) {
		client, err := GetItem(ctx, tx, firm.ID, TypeClients, clientID)
		if err != nil {
			return nil, err
		}
		change := &changes.Change{Action: ActionGuidelinesRemoved, Topic: events.TopicCodes, Details: map[string]any{"number": client.Number}}
		if guidelines != nil {
			if err := validateGuidelines(tx, firm.ID, guidelines); err != nil {
				return nil, err
			}
			normalizeGuidelines(guidelines)
			change.Action = ActionGuidelinesChanged
			change.Details["differences"] = compareGuidelines(*cmp.Or(client.Guidelines, &api.ClientGuidelines{}), *guidelines)
		}
		if reflect.DeepEqual(client.Guidelines, guidelines) {
			return nil, nil
		}
		writer, err := NewWriter(tx, firm.ID)
		if err != nil {
			return nil, err
		}
		_, err = writer.UpsertClients([]Client{{Number: client.Number, Name: client.Name, IsOpen: client.IsOpen, Guidelines: guidelines}})
		return change, err
	})
}

func validateGuidelines(tx *gorm.DB, firmID string, guidelines *api.ClientGuidelines) error {
	idByCode, err := LoadIDs[ExpenseCode](tx, firmID, "code")
	if err != nil {
		return err
	}
	fieldErrors := apperror.FieldErrors{}
	for _, violation := range rules.ValidateGuidelines(*guidelines) {
		fieldErrors.Add(violation.Field, cmp.Or(guidelineMessageByField[violation.Field], rules.RateMessage))
	}
	knownIDs := slices.Collect(maps.Values(idByCode))
	for _, id := range slices.Concat(guidelines.ProhibitedExpenseCodeIDs, slices.Collect(maps.Keys(guidelines.UnitRateCaps))) {
		fieldErrors.Check(slices.Contains(knownIDs, id), "prohibitedExpenseCodeIds", "Choose from the firm’s expense codes.")
	}
	for _, warning := range guidelines.EnabledWarnings {
		fieldErrors.Check(warning.Valid(), "enabledWarnings", "Choose from the listed warnings.")
	}
	return fieldErrors.ToError()
}

func compareGuidelines(stored, updated api.ClientGuidelines) audit.Differences {
	var differences audit.Differences
	differences.Compare("Rounding unit", stored.RoundingMinutes, updated.RoundingMinutes)
	differences.Compare("Task required", stored.TaskRequired, updated.TaskRequired)
	differences.Compare("Activity code required", stored.ActivityRequired, updated.ActivityRequired)
	differences.Compare("Minimum narrative length", stored.MinNarrativeLength, updated.MinNarrativeLength)
	differences.Compare("Receipt required above", stored.ReceiptRequiredAbove, updated.ReceiptRequiredAbove)
	differences.CompareWithoutValues("Forbidden phrases", stored.ForbiddenPhrases, updated.ForbiddenPhrases)
	differences.CompareWithoutValues("Prohibited expenses", stored.ProhibitedExpenseCodeIDs, updated.ProhibitedExpenseCodeIDs)
	differences.CompareWithoutValues("Rate caps", stored.UnitRateCaps, updated.UnitRateCaps)
	differences.CompareWithoutValues("Warnings", stored.EnabledWarnings, updated.EnabledWarnings)
	return differences
}

// normalizeGuidelines replaces nil collections, which the API does not allow.
func normalizeGuidelines(guidelines *api.ClientGuidelines) {
	guidelines.ForbiddenPhrases = append([]string{}, guidelines.ForbiddenPhrases...)
	guidelines.ProhibitedExpenseCodeIDs = append([]string{}, guidelines.ProhibitedExpenseCodeIDs...)
	guidelines.EnabledWarnings = append([]api.WarningType{}, guidelines.EnabledWarnings...)
	if guidelines.UnitRateCaps == nil {
		guidelines.UnitRateCaps = map[string]string{}
	}
}
