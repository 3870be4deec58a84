package main_test

import (
	"net"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

const databasePassword = "database-password"

var jwtSecret = strings.Repeat("s", 32)

func openListener(t *testing.T) net.Listener {
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return listener
}

// reserveClosedAddress returns the client end of an open connection: it refuses connections, and
// no listener on port 0 is given its port until t ends.
func reserveClosedAddress(t *testing.T) string {
	connection := lo.Must(net.Dial("tcp", openListener(t).Addr().String()))
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	return connection.LocalAddr().String()
}

func createAdmin(t *testing.T, databaseURL, email, standardInput string) (output string, exitCode int) {
	return runBinary(t, environment{"DATABASE_URL": databaseURL}, standardInput, "create-admin", "--email", email, "--name", "Simone Clarke")
}

func TestMissingOrUnknownCommandPrintsUsage(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{nil, {"start"}} {
		output, exitCode := runBinary(t, nil, "", arguments...)

		assert.Equal(t, 1, exitCode)
		assert.Contains(t, output, "create-admin --email")
	}
}

func TestMissingOrInvalidSettingStopsStartUpNamingIt(t *testing.T) {
	t.Parallel()
	validSettings := environment{"DATABASE_URL": apptest.CreateDatabase(t), "JWT_SECRET": jwtSecret}
	for _, setting := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_URL", "postgres://user:" + databasePassword + "@127.0.0.1:port/name"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", jwtSecret[1:]},
		{"HTTP_ADDR", openListener(t).Addr().String()},
		{"UPLOAD_DIR", filepath.Join(os.DevNull, "uploads")},
		{"SMTP_URL", "mail.example.com"},
		{"MAIL_FROM", "Swallowtail"},
		{"TRUSTED_PROXIES", "proxy"},
		{"RATE_LIMIT_AUTH", "-1"},
	} {
		output, exitCode := runBinary(t, lo.Assign(validSettings, environment{setting.name: setting.value}), "", "serve")

		assert.Equal(t, 1, exitCode, setting)
		assert.Contains(t, output, setting.name)
		assert.NotContains(t, output, databasePassword)
	}
}

func TestUnreachableDatabaseStopsEveryCommandNamingItsAddress(t *testing.T) {
	t.Parallel()
	address := reserveClosedAddress(t)
	settings := environment{"DATABASE_URL": "postgres://user:" + databasePassword + "@" + address + "/name", "JWT_SECRET": jwtSecret}

	for _, arguments := range [][]string{{"serve"}, {"migrate"}, {"create-admin", "--email", "a@example.com", "--name", "A"}} {
		output, exitCode := runBinary(t, settings, apptest.Password, arguments...)

		assert.Equal(t, 1, exitCode)
		assert.Contains(t, output, address+" (set by DATABASE_URL)")
		assert.NotContains(t, output, databasePassword)
	}
}

func TestMigrateCreatesTheSchemaAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	databaseURL := apptest.CreateDatabase(t)

	for range 2 {
		output, exitCode := runBinary(t, environment{"DATABASE_URL": databaseURL}, "", "migrate")
		require.Zero(t, exitCode, output)
	}

	connection := lo.Must(pgx.Connect(t.Context(), databaseURL))
	_, err := connection.Exec(t.Context(), "SELECT FROM users, packages, referenced_files")
	assert.NoError(t, err)
	assert.NoError(t, connection.Close(t.Context()))
}

func TestCreateAdminWorksOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()

	output, exitCode := createAdmin(t, apptest.CreateDatabase(t), "Simone@Example.com", apptest.Password)

	assert.Zero(t, exitCode)
	assert.Equal(t, "Created admin simone@example.com\n", output)
}

func TestCreatedAdminSignsInWithThePasswordFromStandardInput(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	createAdmin(t, server.Config.Database.URL, "simone@example.com", apptest.Password+"\r\n")

	assert.Equal(t, account.RoleAdmin, server.LogIn("simone@example.com").User.Role)
}

func TestCreateAdminRefusesShortPassword(t *testing.T) {
	t.Parallel()

	output, exitCode := createAdmin(t, apptest.CreateDatabase(t), "simone@example.com", "short\n")

	assert.Equal(t, 1, exitCode)
	assert.Contains(t, output, "password: Use at least 8 characters.")
}

func TestCreateAdminDoesNotPromoteAnExistingAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email

	_, exitCode := createAdmin(t, server.Config.Database.URL, email, "another password")

	assert.Equal(t, 1, exitCode)
	assert.Equal(t, account.RoleCustomer, server.LogIn(email).User.Role)
}
