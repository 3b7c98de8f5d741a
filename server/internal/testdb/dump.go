package testdb

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// DumpRows returns every row of every table as its table name and JSON, in a stable order.
func DumpRows(t testing.TB, db *gorm.DB) []string {
	t.Helper()
	var tableNames, queries, rows []string
	require.NoError(t, db.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tableNames).Error)
	for _, tableName := range tableNames {
		queries = append(queries, fmt.Sprintf("SELECT '%[1]s ' || to_jsonb(stored)::text FROM %[1]s AS stored", tableName))
	}
	require.NoError(t, db.Raw(strings.Join(queries, " UNION ALL ")+" ORDER BY 1").Scan(&rows).Error)
	return rows
}
