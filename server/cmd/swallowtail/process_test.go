package main_test

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

var binaryPath string

// environment is all the variables of a child process: it inherits none but PostgreSQL's own.
type environment = map[string]string

func TestMain(m *testing.M) {
	outputDirectory := lo.Must(os.MkdirTemp("", "swallowtail"))
	defer func() { lo.Must0(os.RemoveAll(outputDirectory)) }()
	binaryPath = filepath.Join(outputDirectory, "swallowtail")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, ".").CombinedOutput()
	lo.Must0(err, "go build: %s", output)
	m.Run()
}

func buildCommand(t *testing.T, variables environment, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Dir = t.TempDir()
	command.Env = lo.Filter(os.Environ(), func(variable string, _ int) bool {
		return strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=")
	})
	command.Env = append(command.Env, "TMPDIR="+t.TempDir(), "HTTP_ADDR=127.0.0.1:0", "DATABASE_MAX_CONNECTIONS=4")
	for name, value := range variables {
		command.Env = append(command.Env, fmt.Sprintf("%s=%s", name, value))
	}
	return command
}

func runBinary(t *testing.T, variables environment, standardInput string, arguments ...string) (output string, exitCode int) {
	command := buildCommand(t, variables, arguments...)
	command.Stdin = strings.NewReader(standardInput)
	outputBytes, _ := command.CombinedOutput() // The exit code reports the error.
	return string(outputBytes), command.ProcessState.ExitCode()
}

// startServerAtCurrentTime starts the in-process server that builds and reads a test's data. A child
// process uses the real clock, so it accepts only the sessions that are opened at the real time.
func startServerAtCurrentTime(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.StartServer(t)
	server.Clock.SetTime(time.Now().Format(time.RFC3339))
	server.Staff = server.LogIn(server.Staff.User.Email)
	return server
}

// serverProcess is a running "swallowtail serve".
type serverProcess struct {
	*exec.Cmd
	url     string
	logPath string
}

// startProcess serves the database and upload directory of server until t ends.
func startProcess(t *testing.T, server *apptest.Server, overrides ...environment) *serverProcess {
	t.Helper()
	command := buildCommand(t, lo.Assign(environment{
		"DATABASE_URL": server.Config.Database.URL, "JWT_SECRET": server.Config.JWTSecret, "UPLOAD_DIR": server.Config.UploadDirectory,
	}, lo.Assign(overrides...)), "serve")
	logFile := lo.Must(os.Create(filepath.Join(t.TempDir(), "server.log")))
	command.Stderr = logFile
	require.NoError(t, command.Start())
	require.NoError(t, logFile.Close())
	process := &serverProcess{Cmd: command, logPath: logFile.Name()}
	t.Cleanup(func() {
		_ = command.Wait() // The end of t.Context kills it.
		if t.Failed() {
			t.Log(process.readLog())
		}
	})
	process.url = process.waitForLog(t, `http://127\.0\.0\.1:\d+`)
	return process
}

func (p *serverProcess) readLog() string {
	return string(lo.Must(os.ReadFile(p.logPath)))
}

func (p *serverProcess) waitForLog(t *testing.T, pattern string) (match string) {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	apptest.WaitUntil(t, func() bool { return expression.MatchString(p.readLog()) })
	return expression.FindString(p.readLog())
}

func (p *serverProcess) killProcess(t *testing.T) {
	t.Helper()
	require.NoError(t, p.Process.Kill())
	require.Error(t, p.Wait())
}

// sendBlockedBatch returns once a batch that sets packageID in transit waits, inside its transaction,
// to insert its notification. releaseBatch returns its status, which is 0 after a transport error.
func sendBlockedBatch(t *testing.T, server *apptest.Server, process *serverProcess, packageID uuid.UUID) (releaseBatch func() int) {
	t.Helper()
	const isBlockingSQL = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
	tx := server.App.DB.WithContext(t.Context()).Begin()
	require.NoError(t, tx.Exec("LOCK TABLE notifications IN EXCLUSIVE MODE").Error)
	statuses := lo.Async(func() int {
		response, _ := sendBatch(server.Staff.WithBaseURL(process.url), parcel.StatusInTransit, packageID)
		return response.Status
	})
	apptest.WaitUntil(t, func() (isBlocking bool) {
		require.NoError(t, tx.Raw(isBlockingSQL).Scan(&isBlocking).Error)
		return isBlocking
	})
	return func() int {
		require.NoError(t, tx.Rollback().Error)
		status, _ := apptest.ReceiveValue(t, statuses)
		return status
	}
}

func sendBatch(staff *apptest.Client, status parcel.Status, packageIDs ...uuid.UUID) (apptest.Response, error) {
	contentType, body := apptest.EncodeJSON(apptest.Fields{"packageIds": packageIDs, "status": status})
	return staff.TryRequest(http.MethodPost, "/packages/batch-status", contentType, body)
}
