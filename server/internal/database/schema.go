package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
	"gorm.io/gorm"

	"tenths/server/migrations"
)

// CheckSchema returns an error if a migration is pending. A newer schema passes, so that replicas
// of the previous release can restart during an upgrade.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	latest, err := source.Parse(fileNames[len(fileNames)-1])
	if err != nil {
		return fmt.Errorf("parse migration name: %w", err)
	}
	var version uint
	err = db.WithContext(ctx).Raw("SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version).Error
	if err != nil {
		return fmt.Errorf("read schema version (run `tenths migrate` on a new database): %w", err)
	}
	if version < latest.Version {
		return fmt.Errorf("schema version is %d, expected %d: run `tenths migrate`", version, latest.Version)
	}
	return nil
}
