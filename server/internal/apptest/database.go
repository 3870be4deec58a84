package apptest

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/dev/devdb"
)

// All test processes share databaseCount databases, and a test holds one through an advisory lock.
// That keeps a run under PostgreSQL's default of 100 connections on any number of cores. They are
// emptied and not dropped, because DROP DATABASE waits for a checkpoint.
const (
	databaseCount      = 8
	maxConnectionCount = 4
)

const (
	maintenanceDatabase = "postgres"
	lockPollInterval    = 50 * time.Millisecond
)

// lockMutex lets one test of a process at a time spend a connection on waiting for a database.
var lockMutex sync.Mutex

// CreateDatabase returns the URL of an empty database that no other test uses until t ends. It
// waits for a free one, so a test calls it once, after t.Parallel.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := devdb.BuildURL(fmt.Sprintf("_test_%d", lockDatabaseIndex(t)))
	require.NoError(t, err)
	require.NoError(t, devdb.Create(t.Context(), databaseURL))
	// A run that was interrupted during an outage leaves connections disallowed.
	executeSQL(t, maintenanceDatabase, buildAllowConnectionsSQL(databaseURL, true))
	executeSQL(t, getDatabaseName(databaseURL), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	return databaseURL
}

// StartDatabaseOutage terminates the connections to the server's database, and refuses new ones
// until endOutage is called.
func (s *Server) StartDatabaseOutage() (endOutage func()) {
	s.t.Helper()
	const terminateSQL = `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`
	databaseURL := s.Config.Database.URL
	executeSQL(s.t, maintenanceDatabase, buildAllowConnectionsSQL(databaseURL, false))
	executeSQL(s.t, maintenanceDatabase, terminateSQL, getDatabaseName(databaseURL), waitTimeout.Milliseconds())
	return func() { executeSQL(s.t, maintenanceDatabase, buildAllowConnectionsSQL(databaseURL, true)) }
}

func lockDatabaseIndex(t *testing.T) int {
	t.Helper()
	lockMutex.Lock()
	defer lockMutex.Unlock()
	connection := openConnection(t, maintenanceDatabase)
	t.Cleanup(func() { require.NoError(t, connection.Close(context.Background())) })
	namePrefix := getDatabaseName(devdb.GetURL())
	for polls := time.Tick(lockPollInterval); ; <-polls {
		for index := range databaseCount {
			var isLocked bool
			row := connection.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext($1), $2)", namePrefix, index)
			require.NoError(t, row.Scan(&isLocked))
			if isLocked {
				return index
			}
		}
	}
}

func buildAllowConnectionsSQL(databaseURL string, isAllowed bool) string {
	return fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{getDatabaseName(databaseURL)}.Sanitize(), isAllowed)
}

func getDatabaseName(databaseURL string) string {
	return lo.Must(pgx.ParseConfig(databaseURL)).Database
}

func executeSQL(t *testing.T, databaseName, statement string, arguments ...any) {
	t.Helper()
	connection := openConnection(t, databaseName)
	defer func() { require.NoError(t, connection.Close(t.Context())) }()
	_, err := connection.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func openConnection(t *testing.T, databaseName string) *pgx.Conn {
	t.Helper()
	config, err := pgx.ParseConfig(devdb.GetURL())
	require.NoError(t, err, "parse DATABASE_URL")
	config.Database, config.ConnectTimeout = databaseName, waitTimeout
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err, "connect to PostgreSQL at %s:%d (set by DATABASE_URL)", config.Host, config.Port)
	return connection
}
