package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const connectTimeout = 5 * time.Second

// createDatabaseIfAbsent creates the database that databaseURL names.
func createDatabaseIfAbsent(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errors.New("DATABASE_URL is not valid: set it to postgres://USER:PASSWORD@HOST:5432/tenths_dev")
	}
	config.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	cause := "no server responds"
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if serverError.Code == pgerrcode.InvalidCatalogName {
			return createDatabase(ctx, config)
		}
		cause = serverError.Message
	}
	return fmt.Errorf("cannot connect to PostgreSQL at %s:%d (%s): start it, or set DATABASE_URL to "+
		"postgres://USER:PASSWORD@HOST:5432/tenths_dev", config.Host, config.Port, cause)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return fmt.Errorf("connect to database postgres: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", config.Database, err)
	}
	return nil
}
