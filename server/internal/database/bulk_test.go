package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/database"
	"tenths/server/internal/testdb"
)

type note struct {
	ID   int     `json:"id"`
	Body *string `json:"body"`
}

func createNotesTable(t *testing.T) *gorm.DB {
	t.Helper()
	db := testdb.Open(t)
	require.NoError(t, db.Exec("CREATE TABLE notes (id integer PRIMARY KEY, body text)").Error)
	return db
}

func listNotes(t *testing.T, db *gorm.DB) []note {
	t.Helper()
	var notes []note
	require.NoError(t, db.Order("id").Find(&notes).Error)
	return notes
}

func TestInsertRowsStoresTextUnchanged(t *testing.T) {
	db := createNotesTable(t)
	expected := []note{{ID: 1, Body: new("'a' \"b\" \\u0000 ? @c <d>\n👩‍⚖️")}, {ID: 2, Body: new("null")}}

	require.NoError(t, database.InsertRows(db, expected))

	assert.Equal(t, expected, listNotes(t, db))
}

func TestInsertRowsRefusesADuplicateKey(t *testing.T) {
	assert.ErrorIs(t, database.InsertRows(createNotesTable(t), []note{{ID: 1}, {ID: 1}}), gorm.ErrDuplicatedKey)
}

func TestInsertRowsRefusesAFieldWithoutItsJSONTag(t *testing.T) {
	type untaggedNote struct{ Body string }

	assert.ErrorContains(t, database.InsertRows(testdb.Open(t), []untaggedNote{{}}), `needs the json tag "body"`)
}

func TestUpsertRowsReplacesAStoredValueWithNull(t *testing.T) {
	db := createNotesTable(t)
	require.NoError(t, database.InsertRows(db, []note{{ID: 1, Body: new("stored")}}))

	require.NoError(t, database.UpsertRows(db, []note{{ID: 1}}))

	assert.Equal(t, []note{{ID: 1}}, listNotes(t, db))
}
