package main

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"tenths/server/internal/config"
	"tenths/server/internal/database"
)

// withDatabase calls run with a connection to DATABASE_URL, if its schema is current.
func withDatabase(ctx context.Context, run func(db *gorm.DB) error) (err error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.CheckSchema(ctx, db); err != nil {
		return err
	}
	return run(db)
}
