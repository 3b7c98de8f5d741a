package exports

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
)

const insertRowsClause = `
	INSERT INTO export_rows (firm_id, batch_number, line_number, row_type,
		user_id, entry_id, release_number, released_at, kind, work_date, timekeeper_name, timekeeper_email,
		client_number, client_name, matter_number, matter_name,
		task_code, task_label, activity_code, activity_label, expense_code, expense_label,
		is_billable, narrative, udf, minutes, quantity, unit_rate, amount, currency, reject_reason)`

// A reversal copies the exported row, because its entry may have been edited or deleted since.
const insertReversalsStatement = `
	WITH reversed AS (DELETE FROM pending_reversals WHERE firm_id = @firmID RETURNING *)` + insertRowsClause + `
	SELECT firm_id, @number, row_number() OVER (ORDER BY batch_number, line_number), 'reversal',
		user_id, entry_id, release_number, released_at, kind, work_date, timekeeper_name, timekeeper_email,
		client_number, client_name, matter_number, matter_name,
		task_code, task_label, activity_code, activity_label, expense_code, expense_label,
		is_billable, narrative, udf, -minutes, -quantity, unit_rate, -amount, currency, reason
	FROM reversed JOIN export_rows USING (firm_id, user_id, entry_id, release_number)`

// One statement marks and copies the entries, so a concurrent release is in both sets or in neither.
// An expense has no billable flag of its own, and takes its matter's.
const insertEntriesStatement = `
	WITH exported AS (
		UPDATE entries SET export_batch_number = @number
		WHERE ` + unexportedPredicate + `
			AND work_date <= coalesce(@throughDate, date 'infinity')
		RETURNING *
	)` + insertRowsClause + `
	SELECT e.firm_id, e.export_batch_number,
		@reversalCount + row_number() OVER (ORDER BY e.work_date, users.name, e.user_id, e.created_at, e.id), 'entry',
		e.user_id, e.id, e.release_count, e.released_at, e.kind, e.work_date, users.name, users.email,
		clients.number, clients.name, matters.number, matters.name,
		tasks.code, tasks.label, activity_codes.code, activity_codes.label, expense_codes.code, expense_codes.label,
		CASE e.kind WHEN 'time' THEN e.is_billable ELSE matters.is_billable END,
		e.narrative, e.udf, e.duration_minutes, e.quantity, e.unit_rate, e.amount,
		CASE e.kind WHEN 'expense' THEN @currency END, NULL
	FROM exported e
	JOIN users ON users.id = e.user_id
	JOIN clients ON (clients.firm_id, clients.id) = (e.firm_id, e.client_id)
	JOIN matters ON (matters.firm_id, matters.id) = (e.firm_id, e.matter_id)
	LEFT JOIN tasks ON (tasks.firm_id, tasks.id) = (e.firm_id, e.task_id)
	LEFT JOIN activity_codes ON (activity_codes.firm_id, activity_codes.id) = (e.firm_id, e.activity_code_id)
	LEFT JOIN expense_codes ON (expense_codes.firm_id, expense_codes.id) = (e.firm_id, e.expense_code_id)`

// insertRows writes reversals first, so that a correction follows the reversal of its entry.
func insertRows(tx *gorm.DB, batch Batch, throughDate *time.Time) error {
	reversals := tx.Exec(insertReversalsStatement, map[string]any{"firmID": batch.FirmID, "number": batch.Number})
	if reversals.Error != nil {
		return fmt.Errorf("insert reversal rows: %w", reversals.Error)
	}
	err := tx.Exec(insertEntriesStatement, map[string]any{
		"firmID":        batch.FirmID,
		"number":        batch.Number,
		"currency":      batch.Currency,
		"throughDate":   throughDate,
		"reversalCount": reversals.RowsAffected,
	}).Error
	if err != nil {
		return fmt.Errorf("insert entry rows: %w", err)
	}
	return nil
}

func sumRows(tx *gorm.DB, batch Batch) (Totals, error) {
	var totals Totals
	err := selectRows(tx, batch).Select(`
		count(*) FILTER (WHERE row_type = 'entry') AS entry_count,
		count(*) FILTER (WHERE row_type = 'reversal') AS reversal_count,
		coalesce(sum(minutes), 0) AS minutes, coalesce(sum(amount), 0) AS amount`).Scan(&totals).Error
	if err != nil {
		return Totals{}, fmt.Errorf("sum rows: %w", err)
	}
	return totals, nil
}

// listUDFColumns returns the firm's fields, then any removed field for which a row has a value.
func listUDFColumns(tx *gorm.DB, batch Batch, definitions []api.UDFDef) ([]UDFColumn, error) {
	var usedKeys []string
	if err := selectRows(tx, batch).Select("DISTINCT jsonb_object_keys(udf) AS key").Order("key").Scan(&usedKeys).Error; err != nil {
		return nil, fmt.Errorf("list user-defined field keys: %w", err)
	}
	columns := []UDFColumn{}
	for _, definition := range definitions {
		columns = append(columns, UDFColumn{Key: definition.Key, Label: definition.Label})
	}
	for _, key := range usedKeys {
		if !slices.ContainsFunc(columns, func(column UDFColumn) bool { return column.Key == key }) {
			columns = append(columns, UDFColumn{Key: key, Label: key})
		}
	}
	return columns, nil
}
