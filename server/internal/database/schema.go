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
	var applied struct {
		Version uint
		Dirty   bool
	}
	err = db.WithContext(ctx).Raw("SELECT version, dirty FROM schema_migrations").Scan(&applied).Error
	if err != nil {
		return fmt.Errorf("read schema version (run `tenths migrate` on a new database): %w", err)
	}
	// A later migration that is running or has failed does not affect this release.
	if applied.Dirty && applied.Version <= latest.Version {
		return fmt.Errorf("migration %d is running or has failed: see Upgrades in docs/deployment.md", applied.Version)
	}
	if applied.Version < latest.Version {
		return fmt.Errorf("schema version is %d, expected %d: run `tenths migrate`", applied.Version, latest.Version)
	}
	return nil
}
