// Command dev is the server for development: it creates its database, seeds the test logins and
// the demo data once, and records pushes instead of sending them.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"swallowtail/server/dev/demo"
	"swallowtail/server/dev/devdb"
	"swallowtail/server/dev/pushfake"
	"swallowtail/server/internal/app"
	"swallowtail/server/internal/mailer"
)

const loginsPath = "../dev/logins.json"

var (
	resetsDatabase = flag.Bool("reset", false, "drop the database first")
	seedsDemoData  = flag.Bool("seed", true, "fill an empty database with the test logins and demo data")
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL": devdb.GetURL(),
	"JWT_SECRET":   "development-secret-that-protects-only-test-logins",
	"HTTP_ADDR":    "127.0.0.1:8080",
	"SMTP_URL":     "smtp://127.0.0.1:1025?tls=none",
	"MAIL_FROM":    "Swallowtail <no-reply@example.com>",
}

func main() {
	flag.Parse()
	// A line for each request would bury the output of the other development processes.
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := loadConfig()
	if err != nil {
		return err
	}
	smtpMailer, err := mailer.NewSMTP(config.SMTPURL, config.MailFrom)
	if err != nil {
		return err
	}
	pushes := &pushfake.Recorder{}
	dependencies := app.Dependencies{
		Now: time.Now, Mailer: smtpMailer, PushSender: pushes, Logger: slog.Default(), BcryptCost: bcrypt.MinCost,
	}
	if err := prepareDatabase(ctx, config, dependencies); err != nil {
		return err
	}
	server, err := app.New(ctx, config, dependencies)
	if err != nil {
		return err
	}
	server.Router = newPreviewRouter(server.Router, pushes)
	return errors.Join(server.Serve(ctx), server.Close())
}

func loadConfig() (app.Config, error) {
	for name, defaultValue := range defaultEnvironment {
		if err := os.Setenv(name, cmp.Or(os.Getenv(name), defaultValue)); err != nil {
			return app.Config{}, err
		}
	}
	return app.LoadConfig()
}

func prepareDatabase(ctx context.Context, config app.Config, dependencies app.Dependencies) error {
	if *resetsDatabase {
		if err := devdb.Drop(ctx, config.Database.URL); err != nil {
			return err
		}
	}
	if err := devdb.Create(ctx, config.Database.URL); err != nil || !*seedsDemoData {
		return err
	}
	// Ctrl-C waits for the seed, because a half-filled database would not be seeded again.
	return demo.SeedIfEmpty(context.WithoutCancel(ctx), config, dependencies, loginsPath)
}
