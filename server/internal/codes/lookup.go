package codes

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/database"
	"tenths/server/internal/rules"
)

// lookupQuery reads all five tables in one round trip, which also gives them one snapshot.
const lookupQuery = `SELECT json_build_object(
	'clients', (SELECT json_object_agg(id, clients) FROM clients
		WHERE firm_id = @firmID AND id = ANY (@clientIDs)),
	'matters', (SELECT json_object_agg(id, matters) FROM matters
		WHERE firm_id = @firmID AND id = ANY (@matterIDs)),
	'tasks', (SELECT json_object_agg(id, tasks) FROM tasks
		WHERE firm_id = @firmID AND id = ANY (@taskIDs)),
	'activityCodes', (SELECT json_object_agg(id, activity_codes) FROM activity_codes
		WHERE firm_id = @firmID AND id = ANY (@activityCodeIDs)),
	'expenseCodes', (SELECT json_object_agg(id, expense_codes) FROM expense_codes
		WHERE firm_id = @firmID AND id = ANY (@expenseCodeIDs)))`

// LoadLookup loads the firm's codes that references name. Malformed ids and those of other firms
// are absent from the result, like unknown ones.
func LoadLookup(db *gorm.DB, firmID string, references []rules.CodeIDs) (rules.CodeLookup, error) {
	if len(references) == 0 {
		return rules.CodeLookup{}, nil
	}
	var document []byte
	err := db.Raw(lookupQuery, map[string]any{
		"firmID":          firmID,
		"clientIDs":       formatIDArray(references, func(ids rules.CodeIDs) *string { return ids.ClientID }),
		"matterIDs":       formatIDArray(references, func(ids rules.CodeIDs) *string { return ids.MatterID }),
		"taskIDs":         formatIDArray(references, func(ids rules.CodeIDs) *string { return ids.TaskID }),
		"activityCodeIDs": formatIDArray(references, func(ids rules.CodeIDs) *string { return ids.ActivityCodeID }),
		"expenseCodeIDs":  formatIDArray(references, func(ids rules.CodeIDs) *string { return ids.ExpenseCodeID }),
	}).Row().Scan(&document)
	if err != nil {
		return rules.CodeLookup{}, fmt.Errorf("load codes of firm %s: %w", firmID, err)
	}

	var rows struct {
		Clients       map[string]Client
		Matters       map[string]Matter
		Tasks         map[string]Task
		ActivityCodes map[string]ActivityCode
		ExpenseCodes  map[string]ExpenseCode
	}
	if err := json.Unmarshal(document, &rows); err != nil {
		return rules.CodeLookup{}, fmt.Errorf("decode codes of firm %s: %w", firmID, err)
	}
	return rules.CodeLookup{
		Clients:       convertRows(rows.Clients),
		Matters:       convertRows(rows.Matters),
		Tasks:         convertRows(rows.Tasks),
		ActivityCodes: convertRows(rows.ActivityCodes),
		ExpenseCodes:  convertRows(rows.ExpenseCodes),
	}, nil
}

// formatIDArray returns a PostgreSQL array literal of the selected ids that are UUIDs.
func formatIDArray(references []rules.CodeIDs, selectID func(rules.CodeIDs) *string) string {
	var validIDs []uuid.UUID
	for _, reference := range references {
		id := selectID(reference)
		if id == nil {
			continue
		}
		if parsedID, err := uuid.Parse(*id); err == nil {
			validIDs = append(validIDs, parsedID)
		}
	}
	return database.FormatUUIDArray(validIDs)
}

func convertRows[Row model[APICode], APICode any](rowsByID map[string]Row) map[string]*APICode {
	codesByID := make(map[string]*APICode, len(rowsByID))
	for id, row := range rowsByID {
		codesByID[id] = new(row.toAPI())
	}
	return codesByID
}
