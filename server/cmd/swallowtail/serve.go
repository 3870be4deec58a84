package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/mailer"
	"swallowtail/server/internal/notification"
)

// disabledPushSender accepts and drops every push. A push provider's sender replaces it.
type disabledPushSender struct{}

func (disabledPushSender) SendPush(context.Context, string, notification.Push) error { return nil }

func runServer(ctx context.Context) error {
	config, err := app.LoadConfig()
	if err != nil {
		return err
	}
	smtpMailer, err := mailer.NewSMTP(config.SMTPURL, config.MailFrom)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	server, err := app.New(ctx, config, app.Dependencies{
		Now: time.Now, Mailer: smtpMailer, PushSender: disabledPushSender{}, Logger: slog.Default(), BcryptCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	slog.Warn("push is disabled: no push provider is built in, so notifications reach only an open app")
	return errors.Join(server.Serve(ctx), server.Close())
}
