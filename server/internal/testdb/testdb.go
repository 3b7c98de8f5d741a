// Package testdb gives each test its own migrated database on a real PostgreSQL server.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/database"
	"tenths/server/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres@localhost:5432/tenths_dev?sslmode=disable"
	// maxConnectionCount keeps eight concurrent tests within PostgreSQL's default of 100 connections.
	maxConnectionCount = 8
)

// Open returns a connection pool for a new database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, Create(t))
}

// Create returns the URL of a new database, which is dropped if the test passes.
func Create(t testing.TB) string {
	t.Helper()
	config := loadServerConfig(t)
	pool, err := config.Connect()
	require.NoError(t, err)
	defer pool.Close()
	require.NoError(t, pool.PingContext(t.Context()), "set DATABASE_URL to a running PostgreSQL server")
	return pgtestdb.Custom(t, config, migrator{}).URL()
}

// Connect returns a connection pool for databaseURL, which is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	return db
}

func loadServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "set DATABASE_URL to a postgres:// URL")
	// pgtestdb builds its URLs by concatenation, so the credentials stay percent-encoded.
	user, password, _ := strings.Cut(serverURL.User.String(), ":")
	options := serverURL.Query()
	// A commit is visible at once but does not wait for the disk.
	options.Set("synchronous_commit", "off")
	return pgtestdb.Config{
		DriverName: "pgx/v5",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       user,
		Password:   password,
		// The database that DATABASE_URL names may not exist yet.
		Database:                  "postgres",
		Options:                   options.Encode(),
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(config.URL())
}
