package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/database"
	"tenths/server/internal/testdb"
)

func TestCheckSchemaNamesTheCommandForAPendingMigration(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, db.Exec("UPDATE schema_migrations SET version = version - 1").Error)

	assert.ErrorContains(t, database.CheckSchema(t.Context(), db), "tenths migrate")
}

func TestCheckSchemaAcceptsANewerSchema(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, db.Exec("UPDATE schema_migrations SET version = version + 1").Error)

	assert.NoError(t, database.CheckSchema(t.Context(), db))
}

func TestCheckSchemaAcceptsAnUnfinishedMigrationOfALaterRelease(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, db.Exec("UPDATE schema_migrations SET version = version + 1, dirty = true").Error)

	assert.NoError(t, database.CheckSchema(t.Context(), db))
}

func TestCheckSchemaRefusesAnUnfinishedMigrationOfThisRelease(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, db.Exec("UPDATE schema_migrations SET dirty = true").Error)

	assert.ErrorContains(t, database.CheckSchema(t.Context(), db), "is running or has failed")
}
