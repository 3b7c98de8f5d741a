package rules

import "tenths/server/api"

// CodeIDs are the codes that an entry or timer references.
type CodeIDs struct {
	ClientID       *string `json:"client_id"`
	MatterID       *string `json:"matter_id"`
	TaskID         *string `json:"task_id"`
	ActivityCodeID *string `json:"activity_code_id"`
	ExpenseCodeID  *string `json:"expense_code_id"`
}

// Codes are the rows that CodeIDs name. A field is nil if its id is nil or unknown.
type Codes struct {
	Client       *api.Client
	Matter       *api.Matter
	Task         *api.Task
	ActivityCode *api.ActivityCode
	ExpenseCode  *api.ExpenseCode
}

// CodeLookup holds codes of one firm by id.
type CodeLookup struct {
	Clients       map[string]*api.Client
	Matters       map[string]*api.Matter
	Tasks         map[string]*api.Task
	ActivityCodes map[string]*api.ActivityCode
	ExpenseCodes  map[string]*api.ExpenseCode
}

// FindCodes returns the rows that ids name.
func (l CodeLookup) FindCodes(ids CodeIDs) Codes {
	return Codes{
		Client:       findCode(l.Clients, ids.ClientID),
		Matter:       findCode(l.Matters, ids.MatterID),
		Task:         findCode(l.Tasks, ids.TaskID),
		ActivityCode: findCode(l.ActivityCodes, ids.ActivityCodeID),
		ExpenseCode:  findCode(l.ExpenseCodes, ids.ExpenseCodeID),
	}
}

// ClearUnknownCodes sets each unknown id to nil, so that the row satisfies its foreign keys, and
// returns a violation for each.
func (l CodeLookup) ClearUnknownCodes(ids *CodeIDs) Violations {
	var violations Violations
	clearUnknown := func(field string, id **string, isKnown bool) {
		if *id != nil && !isKnown {
			*id = nil
			violations.Add(field, newViolation(api.ViolationReasonUnknownCode))
		}
	}
	codes := l.FindCodes(*ids)
	clearUnknown("clientId", &ids.ClientID, codes.Client != nil)
	clearUnknown("matterId", &ids.MatterID, codes.Matter != nil)
	clearUnknown("taskId", &ids.TaskID, codes.Task != nil)
	clearUnknown("activityCodeId", &ids.ActivityCodeID, codes.ActivityCode != nil)
	clearUnknown("expenseCodeId", &ids.ExpenseCodeID, codes.ExpenseCode != nil)
	return violations
}

func findCode[Code any](codesByID map[string]*Code, id *string) *Code {
	if id == nil {
		return nil
	}
	return codesByID[*id]
}
