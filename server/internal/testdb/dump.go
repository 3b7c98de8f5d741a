package testdb

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DumpRows returns every row of every table as its table name and JSON, in a stable order.
func DumpRows(t testing.TB, db *gorm.DB) []string {
	t.Helper()
	var tableNames, rows []string
	require.NoError(t, db.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tableNames).Error)
	for _, tableName := range tableNames {
		var documents []string
		query := db.Raw("SELECT to_jsonb(stored)::text FROM ? AS stored ORDER BY 1", clause.Table{Name: tableName})
		require.NoError(t, query.Scan(&documents).Error)
		for _, document := range documents {
			rows = append(rows, tableName+" "+document)
		}
	}
	return rows
}
