package main

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/database"
)

func runMigrations(ctx context.Context) error {
	db, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	return database.Close(db)
}

func openMigratedDatabase(ctx context.Context) (*gorm.DB, error) {
	config, err := app.LoadDatabaseConfig()
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, config, time.Now)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}
