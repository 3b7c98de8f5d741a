package codes

import (
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/events"
)

// The audit actions. Those in the singular concern one code, whose number is in the details.
const (
	ActionCodeAdded         audit.Action = "code_added"
	ActionCodeChanged       audit.Action = "code_changed"
	ActionCodeClosed        audit.Action = "code_closed"
	ActionCodeReopened      audit.Action = "code_reopened"
	ActionCodesImported     audit.Action = "codes_imported"
	ActionUTBMSLoaded       audit.Action = "utbms_loaded"
	ActionGuidelinesChanged audit.Action = "guidelines_changed"
	ActionGuidelinesRemoved audit.Action = "guidelines_removed"
)

func (p *plan) describeChange(result Result) *changes.Change {
	isSingleEdit := result == Result{CreatedCount: 1} || result == Result{UpdatedCount: 1}
	if isSingleEdit && p.batch.FileName == "" {
		change := p.changes[0]
		return &changes.Change{Action: change.getAction(), Topic: events.TopicCodes, Details: map[string]any{
			"codeType":    p.batch.Type,
			"number":      change.input.getKey().String(),
			"differences": change.listDifferences(),
		}}
	}
	return &changes.Change{Action: ActionCodesImported, Topic: events.TopicCodes, Details: map[string]any{
		"codeType":           p.batch.Type,
		"fileName":           p.batch.FileName,
		"createdCount":       result.CreatedCount,
		"updatedCount":       result.UpdatedCount,
		"unchangedCount":     result.UnchangedCount,
		"createdClientCount": result.CreatedClientCount,
		"renamedClientCount": result.RenamedClientCount,
	}}
}

func (c change) getAction() audit.Action {
	switch {
	case c.stored == nil:
		return ActionCodeAdded
	case c.stored.IsOpen == c.updated.IsOpen:
		return ActionCodeChanged
	case c.updated.IsOpen:
		return ActionCodeReopened
	}
	return ActionCodeClosed
}

func (c change) listDifferences() audit.Differences {
	var differences audit.Differences
	if c.stored != nil {
		differences.Compare("Name", c.stored.Name, c.updated.Name)
		differences.Compare("Billable", c.stored.IsBillable, c.updated.IsBillable)
		differences.CompareWithoutValues("Allowed tasks", c.stored.AllowedTaskIDs, c.updated.AllowedTaskIDs)
		differences.Compare("Unit rate", c.stored.UnitRate, c.updated.UnitRate)
		differences.Compare("Charged by quantity", c.stored.RequiresQuantity, c.updated.RequiresQuantity)
	}
	return differences
}
