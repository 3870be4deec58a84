package parcel_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

// statementCounter is a GORM logger, which is told of every statement.
type statementCounter struct {
	logger.Interface
	statementCount atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.statementCount.Add(1)
}

func countStatements(server *apptest.Server, sendRequest func() apptest.Response) int64 {
	counter := &statementCounter{Interface: logger.Discard}
	server.App.DB.Logger = counter
	sendRequest().RequireSuccess()
	return counter.statementCount.Load()
}

// receiveForNewCustomers returns the ids of packageCount packages, each of another customer.
func receiveForNewCustomers(server *apptest.Server, packageCount int) []uuid.UUID {
	return lo.Times(packageCount, func(int) uuid.UUID { return server.ReceivePackage(server.RegisterCustomer()).ID })
}

func TestStatementCountOfAListPageDoesNotDependOnItsLength(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard()
	for _, packageID := range receiveForNewCustomers(server, 10) {
		server.Staff.UploadInvoice(packageID)
	}

	countForOne := countStatements(server, func() apptest.Response { return server.Staff.Get("/packages?limit=1") })
	countForTen := countStatements(server, func() apptest.Response { return server.Staff.Get("/packages?limit=10") })

	require.Positive(t, countForOne)
	assert.Equal(t, countForOne, countForTen)
}

func TestStatementCountOfABatchDoesNotDependOnItsSize(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	one, ten := receiveForNewCustomers(server, 1), receiveForNewCustomers(server, 10)

	countForOne := countStatements(server, func() apptest.Response { return sendBatch(server, one, parcel.StatusCustoms) })
	countForTen := countStatements(server, func() apptest.Response { return sendBatch(server, ten, parcel.StatusCustoms) })

	require.Positive(t, countForOne)
	assert.Equal(t, countForOne, countForTen)
}
