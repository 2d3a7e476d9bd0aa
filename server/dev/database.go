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

// createDatabase creates the database that databaseURL names, unless it exists.
func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if refusal, ok := errors.AsType[*pgconn.PgError](err); !ok || refusal.Code != pgerrcode.InvalidCatalogName {
		return fmt.Errorf("PostgreSQL is unreachable at %s:%d. Start it, or set DATABASE_URL. "+
			"The app still reads locally without the server.\n%w", config.Host, config.Port, err)
	}

	name := config.Database
	config.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return fmt.Errorf("connect to create database %s: %w", name, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
