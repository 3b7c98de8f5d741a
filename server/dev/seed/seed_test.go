package seed_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/dev/seed"
	"tenths/server/internal/testdb"
)

// fridayEvening is already Saturday in UTC.
var fridayEvening = time.Date(2027, time.January, 22, 19, 29, 0, 0, time.FixedZone("UTC-5", -5*60*60))

func runSeed(t *testing.T, db *gorm.DB, now time.Time) {
	t.Helper()
	document, err := os.ReadFile("../logins.json")
	require.NoError(t, err)
	logins, err := seed.ParseLogins(document)
	require.NoError(t, err)
	require.NoError(t, seed.Run(t.Context(), db, logins, now))
}

func queryText(t *testing.T, db *gorm.DB, query string) string {
	t.Helper()
	var value string
	require.NoError(t, db.Raw("SELECT ("+query+")::text").Row().Scan(&value))
	return value
}

func TestSeedCreatesTheDemoData(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)

	runSeed(t, db, fridayEvening)

	for _, test := range []struct{ name, query, expected string }{
		{"firms", "SELECT count(*) FROM firms", "4"},
		{"clients", "SELECT count(*) FROM clients WHERE firm_id = 'northgate'", "40"},
		{"matters", "SELECT count(*) FROM matters WHERE firm_id = 'northgate'", "209"},
		{"every status", "SELECT count(DISTINCT status) FROM entries", "3"},
		{"no refused release", "SELECT count(*) FROM entries WHERE violations <> '[]'", "0"},
		{"entries end on the local date", "SELECT max(work_date) FROM entries", "2027-01-22"},
		{"entries start three weeks earlier", "SELECT min(work_date) FROM entries", "2027-01-01"},
		{"a short day", "SELECT sum(duration_minutes) FROM entries WHERE work_date = '2027-01-20'", "246"},
		{"pinned matters", "SELECT jsonb_array_length(document->'pinnedMatters') FROM preferences", "4"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, queryText(t, db, test.query))
		})
	}
}

func TestSeedingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	const countersQuery = "SELECT (SELECT sum(change_counter) FROM users) + (SELECT sum(code_counter) FROM firms)"
	db := testdb.Open(t)
	runSeed(t, db, fridayEvening)
	expected := queryText(t, db, countersQuery)

	runSeed(t, db, fridayEvening)

	assert.Equal(t, expected, queryText(t, db, countersQuery))
}

func TestSeedingOnALaterDayExtendsTheEntriesToThatDay(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	runSeed(t, db, fridayEvening)

	runSeed(t, db, fridayEvening.AddDate(0, 0, 3))

	assert.Equal(t, "2027-01-25", queryText(t, db, "SELECT max(work_date) FROM entries"))
}

func TestSeedingSkipsATimekeeperWhoseEmailHasChanged(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	runSeed(t, db, fridayEvening)
	require.NoError(t, db.Exec("UPDATE users SET email = 'changed.' || email").Error)

	runSeed(t, db, fridayEvening.AddDate(0, 0, 3))

	assert.Equal(t, "2027-01-22", queryText(t, db, "SELECT max(work_date) FROM entries"))
}
