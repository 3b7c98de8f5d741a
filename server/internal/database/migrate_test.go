package database_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/database"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
	"tenths/server/internal/timers"
	"tenths/server/migrations"
)

// createEntriesAndTimers stores an entry of each status, a tombstone, an export batch, and a timer in each state.
func createEntriesAndTimers(t *testing.T, db *gorm.DB) {
	t.Helper()
	tenant := fixtures.CreateTenant(t, db)
	tenant.PushEntry(t, db, api.EntryActionSave, tenant.BuildTimeEntry())
	tenant.PushEntry(t, db, api.EntryActionDelete, tenant.BuildTimeEntry())
	tenant.RejectEntries(t, db, tenant.ReleaseTime(t, db))
	tenant.ReleaseEntry(t, db, tenant.BuildExpense())
	tenant.CreateBatch(t, db)

	request := api.TimerSync{SyncEpoch: tenant.Firm.SyncEpoch}
	for _, state := range []api.TimerState{"running", "paused", "stopped"} {
		timer := tenant.BuildTimer(func(timer *api.TimerInput) { timer.State = state })
		request.Mutations = append(request.Mutations, fixtures.BuildTimerMutation(0, timer))
	}
	response, err := timers.NewService(db, &fixtures.Publisher{}).SyncTimers(t.Context(), tenant.Principal, request)
	require.NoError(t, err)
	require.Len(t, response.Timers, 3)
}

func revertToVersion(t *testing.T, databaseURL string, version uint) {
	t.Helper()
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	migrator, err := migrate.NewWithSourceInstance("iofs", source, strings.Replace(databaseURL, "postgres://", "pgx5://", 1))
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(version))
	require.NoError(t, errors.Join(migrator.Close()))
}

func TestMigrateSucceedsOnACurrentSchema(t *testing.T) {
	assert.NoError(t, database.Migrate(testdb.Create(t)))
}

func TestMigratingFromVersion10KeepsEveryRow(t *testing.T) {
	databaseURL := testdb.Create(t)
	db := testdb.Connect(t, databaseURL)
	createEntriesAndTimers(t, db)
	expectedRows := testdb.DumpRows(t, db)
	revertToVersion(t, databaseURL, 10)

	require.NoError(t, database.Migrate(databaseURL))

	assert.Equal(t, expectedRows, testdb.DumpRows(t, db))
}

func TestMigratingFromVersion12LeavesIsBillableOfEveryTimerNull(t *testing.T) {
	databaseURL := testdb.Create(t)
	db := testdb.Connect(t, databaseURL)
	createEntriesAndTimers(t, db)
	revertToVersion(t, databaseURL, 12)

	require.NoError(t, database.Migrate(databaseURL))

	var states []string
	require.NoError(t, db.Table("timers").Where("is_billable IS NULL").Pluck("state", &states).Error)
	assert.ElementsMatch(t, []string{"running", "paused", "stopped"}, states)
}

// migrateAccentedCodes stores a client and a matter with accents at version 13, then migrates.
func migrateAccentedCodes(t *testing.T) (*gorm.DB, codes.Client, codes.Matter) {
	t.Helper()
	databaseURL := testdb.Create(t)
	revertToVersion(t, databaseURL, 13)
	db := testdb.Connect(t, databaseURL)
	client := fixtures.CreateClient(t, db, fixtures.CreateFirm(t, db).ID, func(client *codes.Client) { client.Name = "Nørgaard-Weiß" })
	matter := fixtures.CreateMatter(t, db, client, func(matter *codes.Matter) { matter.Name = "Zürich Café" })
	require.NoError(t, database.Migrate(databaseURL))
	return db, client, matter
}

func TestMigratingFromVersion13KeepsCodesWithAccents(t *testing.T) {
	db, expectedClient, expectedMatter := migrateAccentedCodes(t)

	var client codes.Client
	var matter codes.Matter
	require.NoError(t, errors.Join(db.Take(&client).Error, db.Take(&matter).Error))

	assert.Equal(t, expectedClient, client)
	assert.Equal(t, expectedMatter, matter)
}

func TestMigratingFromVersion13RemovesAccentsFromTheStoredSearchText(t *testing.T) {
	db, _, _ := migrateAccentedCodes(t)

	var searchTexts []string
	require.NoError(t, db.Raw("SELECT search_text FROM clients UNION SELECT search_text FROM matters").Scan(&searchTexts).Error)

	assert.ElementsMatch(t, []string{"10234 norgaard-weiss", "0017 zurich cafe"}, searchTexts)
}
