package cleanup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/cleanup"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

// insertByTable adds one row that is due for deletion at @due.
var insertByTable = map[string]string{
	"sign_in_codes":   "INSERT INTO sign_in_codes VALUES (gen_random_uuid(), @firm, @user, '', '', @due)",
	"session_tokens":  "INSERT INTO session_tokens VALUES (gen_random_uuid(), @firm, @user, 'app', now(), @due)",
	"rate_limits":     "INSERT INTO rate_limits VALUES (gen_random_uuid(), 1, @due)",
	"password_links":  "INSERT INTO password_links VALUES (@user, @firm, gen_random_uuid(), @due)",
	"import_uploads":  "INSERT INTO import_uploads VALUES (@firm, gen_random_uuid(), 'clients', 'a.csv', '', @due)",
	"activity_events": "INSERT INTO activity_events VALUES (@user, gen_random_uuid(), @firm, 'app_opened', now(), CAST(@due AS timestamptz) - interval '8760 hours')",
}

func insertRow(t *testing.T, db *gorm.DB, table string, dueAt time.Time) {
	t.Helper()
	user := fixtures.CreateUser(t, db, fixtures.CreateFirm(t, db).ID)
	require.NoError(t, db.Exec(insertByTable[table], map[string]any{"firm": user.FirmID, "user": user.ID, "due": dueAt}).Error)
}

func TestDeletesARowOnlyOnceItIsDue(t *testing.T) {
	db := testdb.Open(t)
	for table := range insertByTable {
		t.Run(table, func(t *testing.T) {
			insertRow(t, db, table, fixtures.Now)

			earlyCount, err := cleanup.DeleteExpiredRows(t.Context(), db, fixtures.Now.Add(-time.Second))
			require.NoError(t, err)
			dueCount, err := cleanup.DeleteExpiredRows(t.Context(), db, fixtures.Now)
			require.NoError(t, err)

			assert.Equal(t, 0, earlyCount)
			assert.Equal(t, 1, dueCount)
		})
	}
}

func TestCoversEveryTableWithAnExpiry(t *testing.T) {
	var tables []string
	query := "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'expires_at'"
	require.NoError(t, testdb.Open(t).Raw(query).Scan(&tables).Error)

	require.NotEmpty(t, tables)
	for _, table := range tables {
		assert.Contains(t, insertByTable, table)
	}
}

func TestDeletesMoreRowsThanOneBatch(t *testing.T) {
	db := testdb.Open(t)
	require.NoError(t, db.Exec("INSERT INTO rate_limits SELECT number, 1, ? FROM generate_series(1, 5001) number", fixtures.Now).Error)

	deletedCount, err := cleanup.DeleteExpiredRows(t.Context(), db, fixtures.Now)

	require.NoError(t, err)
	assert.Equal(t, 5001, deletedCount)
}

func TestSkipsARowThatARequestHasLocked(t *testing.T) {
	db := testdb.Open(t)
	insertRow(t, db, "rate_limits", fixtures.Now)
	tx := db.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("UPDATE rate_limits SET attempt_count = 2").Error)

	deletedCount, err := cleanup.DeleteExpiredRows(t.Context(), db, fixtures.Now)

	require.NoError(t, err)
	assert.Equal(t, 0, deletedCount)
}
