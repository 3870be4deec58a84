package realtime_test

import (
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

// blockingListener accepts connections whose writes block while writeMutex is locked, as they do
// when the peer's receive window is full.
type blockingListener struct {
	net.Listener
	writeMutex *sync.Mutex
}

type blockingConnection struct {
	net.Conn
	writeMutex *sync.Mutex
}

func (l blockingListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	return blockingConnection{connection, l.writeMutex}, err
}

func (c blockingConnection) Write(data []byte) (int, error) {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	return c.Conn.Write(data)
}

func TestSlowSocketIsDroppedAndBlocksNoOtherSocket(t *testing.T) {
	t.Parallel()
	const updateCountOverQueueSize = 300
	server := apptest.StartServer(t)
	var writeMutex sync.Mutex
	slowServer := httptest.NewUnstartedServer(server.App.Router)
	slowServer.Listener = blockingListener{slowServer.Listener, &writeMutex}
	slowServer.Start()
	t.Cleanup(slowServer.Close)
	slowSocket, fastSocket := server.Staff.WithBaseURL(slowServer.URL).OpenSocket(), server.Staff.OpenSocket()

	writeMutex.Lock()
	for range updateCountOverQueueSize {
		change := realtime.Change{ID: uuid.New()}
		require.NoError(t, realtime.Publish(server.App.DB, realtime.Package, change))
		require.Equal(t, &change.ID, fastSocket.ReadUpdate().ID)
	}
	writeMutex.Unlock()

	assert.NotEqual(t, realtime.CloseInvalidSession, slowSocket.WaitForClose())
}
