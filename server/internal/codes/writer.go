package codes

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/internal/rules"
)

// upsertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const upsertBatchSize = 2000

// Writer changes one firm's codes in one transaction. Only rows whose values change get the new
// version, so phones download nothing else. After the commit, publish events.TopicCodes.
//
// Each Upsert method matches rows by their unique key, which must not repeat within a call, and
// returns the count of created and changed rows. A matched row keeps its preservedColumns.
type Writer struct {
	tx     *gorm.DB
	record Record
}

// NewWriter takes the firm's code counter, whose row lock orders writers until tx ends.
func NewWriter(tx *gorm.DB, firmID string) (*Writer, error) {
	record := Record{FirmID: firmID}
	err := tx.Raw("UPDATE firms SET code_counter = code_counter + 1 WHERE id = ? RETURNING code_counter", firmID).
		Row().Scan(&record.Version)
	if err != nil {
		return nil, fmt.Errorf("increment code counter of firm %s: %w", firmID, err)
	}
	return &Writer{tx: tx, record: record}, nil
}

// UpsertClients creates or updates clients.
func (w *Writer) UpsertClients(clients []Client, preservedColumns ...string) (int64, error) {
	for index := range clients {
		clients[index].Record = w.record
		guidelines := clients[index].Guidelines
		if guidelines == nil {
			continue
		}
		if violations := rules.ValidateGuidelines(*guidelines); len(violations) > 0 {
			return 0, fmt.Errorf("guidelines.%s: %s", violations[0].Field, violations[0].Reason)
		}
		normalizeGuidelines(guidelines)
	}
	return upsertRows(w.tx, clients, []string{"number"}, []string{"name", "is_open", "guidelines"}, preservedColumns)
}

// UpsertMatters creates or updates matters.
func (w *Writer) UpsertMatters(matters []Matter, preservedColumns ...string) (int64, error) {
	for index := range matters {
		matters[index].Record = w.record
		// Sorted, so that the same tasks in another order are not a change.
		matters[index].AllowedTaskIDs = append([]string{}, matters[index].AllowedTaskIDs...)
		slices.Sort(matters[index].AllowedTaskIDs)
	}
	valueColumns := []string{"name", "is_open", "is_billable", "allowed_task_ids"}
	return upsertRows(w.tx, matters, []string{"client_id", "number"}, valueColumns, preservedColumns)
}

// UpsertTasks creates or updates tasks.
func (w *Writer) UpsertTasks(tasks []Task, preservedColumns ...string) (int64, error) {
	for index := range tasks {
		tasks[index].Record = w.record
	}
	return upsertRows(w.tx, tasks, []string{"code"}, []string{"label", "is_open"}, preservedColumns)
}

// UpsertActivityCodes creates or updates activity codes.
func (w *Writer) UpsertActivityCodes(codes []ActivityCode, preservedColumns ...string) (int64, error) {
	for index := range codes {
		codes[index].Record = w.record
	}
	return upsertRows(w.tx, codes, []string{"code"}, []string{"label", "is_open"}, preservedColumns)
}

// UpsertExpenseCodes creates or updates expense codes.
func (w *Writer) UpsertExpenseCodes(codes []ExpenseCode, preservedColumns ...string) (int64, error) {
	for index := range codes {
		codes[index].Record = w.record
	}
	valueColumns := []string{"label", "is_open", "unit_rate", "requires_quantity"}
	return upsertRows(w.tx, codes, []string{"code"}, valueColumns, preservedColumns)
}

func upsertRows[Row any](tx *gorm.DB, rows []Row, keyColumns, valueColumns, preservedColumns []string) (int64, error) {
	updatedColumns := slices.DeleteFunc(valueColumns, func(name string) bool { return slices.Contains(preservedColumns, name) })
	var changedCount int64
	for batch := range slices.Chunk(rows, upsertBatchSize) {
		result := tx.Clauses(buildConflictClause(keyColumns, updatedColumns)).Create(&batch)
		if result.Error != nil {
			return 0, fmt.Errorf("upsert %T: %w", rows, result.Error)
		}
		changedCount += result.RowsAffected
	}
	return changedCount, nil
}

// buildConflictClause sets updatedColumns and the version of a matched row, if any of them differs.
func buildConflictClause(keyColumns, updatedColumns []string) clause.OnConflict {
	if len(updatedColumns) == 0 {
		return clause.OnConflict{DoNothing: true}
	}
	key := []clause.Column{{Name: "firm_id"}}
	for _, name := range keyColumns {
		key = append(key, clause.Column{Name: name})
	}
	var differences []clause.Expression
	for _, name := range updatedColumns {
		differences = append(differences, gorm.Expr("? IS DISTINCT FROM ?",
			clause.Column{Table: clause.CurrentTable, Name: name}, clause.Column{Table: "excluded", Name: name}))
	}
	return clause.OnConflict{
		Columns:   key,
		DoUpdates: clause.AssignmentColumns(append([]string{"version"}, updatedColumns...)),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Or(differences...)}},
	}
}
