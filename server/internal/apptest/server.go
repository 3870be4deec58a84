// Package apptest starts the server for a test, on a PostgreSQL database of the test's own, and
// checks every response against openapi.yaml.
package apptest

import (
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"swallowtail/server/dev/pushfake"
	"swallowtail/server/internal/account"
	"swallowtail/server/internal/app"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/httpapi"
)

// Server is a running instance with one branch, one staff member and one admin. Its scheduled jobs
// do not run: a test calls them.
type Server struct {
	App    *app.App
	Config app.Config
	URL    string
	Clock  *Clock
	Mailer *MailRecorder
	Pushes *pushfake.Recorder

	Anonymous *Client
	Staff     *Client
	Admin     *Client
	Branch    catalog.Branch

	t *testing.T
}

// Option changes the configuration or a dependency before the server starts.
type Option func(config *app.Config, dependencies *app.Dependencies)

// StartServer starts a server that stops when t ends.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	s := &Server{t: t, Clock: newClock(), Mailer: &MailRecorder{}, Pushes: &pushfake.Recorder{}}
	s.Config = app.Config{
		Database:  database.Config{URL: CreateDatabase(t), MaxConnectionCount: maxConnectionCount},
		JWTSecret: rand.Text() + rand.Text(), UploadDirectory: t.TempDir(),
	}
	s.App, s.URL = s.StartInstance(options...)
	s.Anonymous = &Client{BaseURL: s.URL, t: t}
	s.Staff, s.Admin = s.CreateStaff(account.RoleStaff), s.CreateStaff(account.RoleAdmin)
	s.Branch = s.CreateBranch("Half Way Tree")
	return s
}

// StartInstance starts an instance on the server's database and upload directory, and returns its URL.
func (s *Server) StartInstance(options ...Option) (*app.App, string) {
	s.t.Helper()
	config := s.Config
	dependencies := app.Dependencies{
		Now: s.Clock.Now, Mailer: s.Mailer, PushSender: s.Pushes, BcryptCost: bcrypt.MinCost,
		Logger: slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, option := range options {
		option(&config, &dependencies)
	}
	instance, err := app.New(s.t.Context(), config, dependencies)
	require.NoError(s.t, err)
	var listener sync.WaitGroup
	listener.Go(func() { instance.Hub.Listen(s.t.Context(), config.Database.URL, dependencies.Logger) })
	httpServer := httptest.NewServer(httpapi.CompressJSON(instance.Router))
	s.t.Cleanup(func() {
		httpServer.Close()
		listener.Wait()
		require.NoError(s.t, instance.Close())
	})
	return instance, httpServer.URL
}

// WithT returns a copy of s whose builders and clients report failures to a subtest.
func (s *Server) WithT(t *testing.T) *Server {
	server := *s
	server.t, server.Anonymous, server.Staff, server.Admin = t, s.Anonymous.WithT(t), s.Staff.WithT(t), s.Admin.WithT(t)
	return &server
}
