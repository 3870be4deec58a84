// Package database opens and migrates PostgreSQL, and holds the query helpers that every feature
// package uses.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	// A statement takes at most 65,535 parameters.
	createBatchSize = 2000
)

// Config is the database's environment variables.
type Config struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Open connects to PostgreSQL. now is the application's clock: services read it as db.NowFunc().
func Open(ctx context.Context, config Config, now func() time.Time) (*gorm.DB, error) {
	if config.MaxConnectionCount < 1 {
		return nil, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least 1", config.MaxConnectionCount)
	}
	connectionConfig, err := parseURL(config.URL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(sendUUIDsAsText))
	pool.SetMaxOpenConns(config.MaxConnectionCount)
	pool.SetMaxIdleConns(config.MaxConnectionCount)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d (set by DATABASE_URL): %w", connectionConfig.Host, connectionConfig.Port, err)
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which include personal data.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return now().Truncate(time.Microsecond) },
		SkipDefaultTransaction: true,
		CreateBatchSize:        createBatchSize,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Ping returns an error unless the database answers a statement.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	// JIT compilation takes longer than any statement of this server runs.
	config.RuntimeParams["jit"] = "off"
	return config, nil
}

// A uuid.UUID reaches pgx as a string, which its binary codec encodes only through a slow fallback.
func sendUUIDsAsText(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "uuid", OID: pgtype.UUIDOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.TextCodec{}},
	})
	return nil
}
