package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"swallowtail/server/migrations"
)

// Migrate applies the pending migrations under an advisory lock, so that instances can start
// concurrently.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	const retryIntervalSeconds, maxRetryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryIntervalSeconds, maxRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
