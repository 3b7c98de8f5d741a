package database

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"
)

// InsertRows sends rows as one JSON parameter, which takes a fraction of the CPU time of Create's
// parameter per value. Each field needs its column name as its `json` tag. No default is applied,
// and a time must have a UTC offset below 16 hours.
func InsertRows[Row any](tx *gorm.DB, rows []Row) error {
	table, err := parseTable(tx, rows)
	if err != nil {
		return err
	}
	return insertJSON(tx, table, rows, "")
}

// UpsertRows is like InsertRows, but replaces a stored row that has the same primary key.
func UpsertRows[Row any](tx *gorm.DB, rows []Row) error {
	table, err := parseTable(tx, rows)
	if err != nil {
		return err
	}
	var assignments []string
	for _, field := range table.Fields {
		if !field.PrimaryKey {
			assignments = append(assignments, field.DBName+" = excluded."+field.DBName)
		}
	}
	return insertJSON(tx, table, rows, fmt.Sprintf("ON CONFLICT (%s) DO UPDATE SET %s",
		strings.Join(table.PrimaryFieldDBNames, ", "), strings.Join(assignments, ", ")))
}

func parseTable(tx *gorm.DB, rows any) (*schema.Schema, error) {
	statement := gorm.Statement{DB: tx}
	if err := statement.Parse(rows); err != nil {
		return nil, fmt.Errorf("parse model of %T: %w", rows, err)
	}
	for _, field := range statement.Schema.Fields {
		// PostgreSQL would store NULL in a column that has no JSON property.
		if field.Tag.Get("json") != field.DBName {
			return nil, fmt.Errorf("field %s of %T needs the json tag %q", field.Name, rows, field.DBName)
		}
	}
	return statement.Schema, nil
}

func insertJSON(tx *gorm.DB, table *schema.Schema, rows any, conflictClause string) error {
	document, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode rows of %s: %w", table.Table, err)
	}
	query := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?) %[3]s",
		table.Table, strings.Join(table.DBNames, ", "), conflictClause)
	return tx.Exec(query, string(document)).Error
}

// FormatUUIDArray returns an array literal for `= ANY (?)`. Unlike `IN ?`, that is one parameter,
// and one prepared statement for any count of ids.
func FormatUUIDArray(ids []uuid.UUID) string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}
