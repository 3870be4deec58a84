// Package app wires the feature packages into a running server.
package app

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/dashboard"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/deletion"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/httpapi"
	"swallowtail/server/internal/manifest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/pricing"
	"swallowtail/server/internal/realtime"
	"swallowtail/server/internal/support"
)

// Dependencies is what an entry point or a test chooses.
type Dependencies struct {
	Now        func() time.Time
	Mailer     account.Mailer
	PushSender notification.PushSender
	Logger     *slog.Logger
	BcryptCost int
}

// App is one instance of the server.
type App struct {
	httpapi.Services
	Router     *gin.Engine
	Dispatcher *notification.Dispatcher

	config Config
	logger *slog.Logger
}

// New connects to the database, applies pending migrations and builds the router.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	files, err := filestore.New(config.UploadDirectory)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, config.Database, dependencies.Now)
	if err != nil {
		return nil, err
	}
	services := buildServices(db, files, config, dependencies)
	router, err := httpapi.NewRouter(services, config.TrustedProxies, config.RateLimits, dependencies.Logger)
	if err == nil {
		err = database.Migrate(ctx, db)
	}
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return &App{
		Services: services, Router: router, config: config, logger: dependencies.Logger,
		Dispatcher: &notification.Dispatcher{DB: db, Sender: dependencies.PushSender, Logger: dependencies.Logger},
	}, nil
}

// RunBackgroundWork forwards live updates and runs the scheduled jobs until ctx ends.
func (a *App) RunBackgroundWork(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { a.Hub.Listen(ctx, a.config.Database.URL, a.logger) })
	workers.Go(func() { a.runJobs(ctx) })
	workers.Wait()
}

// Close waits for mail that is being sent, and closes the database connections.
func (a *App) Close() error {
	a.Accounts.WaitForPendingMail()
	return database.Close(a.DB)
}

func buildServices(db *gorm.DB, files *filestore.Store, config Config, dependencies Dependencies) httpapi.Services {
	return httpapi.Services{
		DB:    db,
		Files: files,
		Hub:   realtime.NewHub(),
		Accounts: &account.Service{
			DB: db, Mailer: dependencies.Mailer, Logger: dependencies.Logger,
			JWTSecret: []byte(config.JWTSecret), BcryptCost: dependencies.BcryptCost,
		},
		Catalog:       &catalog.Service{DB: db, Files: files},
		Dashboards:    &dashboard.Service{DB: db},
		Deletions:     &deletion.Service{DB: db, Files: files},
		Deliveries:    &delivery.Service{DB: db, Files: files},
		Manifests:     &manifest.Service{DB: db},
		Notifications: &notification.Service{DB: db},
		Parcels:       &parcel.Service{DB: db, Files: files},
		Pricing:       &pricing.Service{DB: db},
		Support:       &support.Service{DB: db, Files: files},
	}
}
