// Package devdb creates and drops databases for development, tests and benchmarks, on the
// PostgreSQL server that DATABASE_URL names.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL     = "postgres://localhost:5432/swallowtail_dev"
	connectTimeout = 5 * time.Second
)

// GetURL returns DATABASE_URL, or the default for development.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// BuildURL returns GetURL with suffix appended to the database name.
func BuildURL(suffix string) (string, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	databaseURL.Path += suffix
	return databaseURL.String(), nil
}

// Create creates the database of databaseURL, unless it exists.
func Create(ctx context.Context, databaseURL string) error {
	err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == pgerrcode.DuplicateDatabase {
		return nil
	}
	return err
}

// Drop drops the database of databaseURL, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s")
}

// executeOnServer runs statementFormat, with the database's name, on the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database, config.ConnectTimeout = "postgres", connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at %s:%d (set by DATABASE_URL): %w", config.Host, config.Port, err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
