package main_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

const (
	writerCount          = 4
	batchSize            = 5
	minAcknowledgedCount = 5
)

// sendWriteFunc sends the write of a writer that has sequenceNumber, which counts from 1.
type sendWriteFunc func(staff *apptest.Client, writerIndex, sequenceNumber int) (apptest.Response, error)

// crashDuringWrites kills a server process under concurrent writers and starts another. It returns a
// client of that one, and the last acknowledged sequence number of each writer.
func crashDuringWrites(t *testing.T, server *apptest.Server, sendWrite sendWriteFunc) (*apptest.Client, []int) {
	t.Helper()
	process := startProcess(t, server)
	acknowledgedNumbers := make([]int, writerCount)
	var readyWriterCount atomic.Int64
	var writers sync.WaitGroup
	for index := range writerCount {
		writers.Go(func() {
			for number := 1; ; number++ {
				response, err := sendWrite(server.Staff.WithBaseURL(process.url), index, number)
				if err != nil || !assert.Less(t, response.Status, http.StatusMultipleChoices) {
					return
				}
				if acknowledgedNumbers[index] = number; number == minAcknowledgedCount {
					readyWriterCount.Add(1)
				}
			}
		})
	}
	apptest.WaitUntil(t, func() bool { return readyWriterCount.Load() == writerCount })
	process.killProcess(t)
	writers.Wait()
	return restartProcess(t, server), acknowledgedNumbers
}

// restartProcess first waits, on their row locks, for the transactions of the killed process to end.
func restartProcess(t *testing.T, server *apptest.Server) (staff *apptest.Client) {
	t.Helper()
	require.NoError(t, server.App.DB.Exec("SELECT FROM packages ORDER BY id FOR UPDATE").Error)
	return server.Staff.WithBaseURL(startProcess(t, server).url)
}

func assertStatusEventsAndNotificationsAgree(t *testing.T, server *apptest.Server, pkg parcel.View) {
	t.Helper()
	listStatuses := func(table string) (statuses []parcel.Status) {
		require.NoError(t, server.App.DB.Table(table).Where("package_id = ?", pkg.ID).Order("id").Pluck("status", &statuses).Error)
		return statuses
	}
	assert.Equal(t, pkg.Status, lo.LastOrEmpty(listStatuses("status_events")))
	assert.Equal(t, listStatuses("status_events"), listStatuses("notifications"))
}

func buildNumberedPDF(sequenceNumber int) []byte {
	return fmt.Append(slices.Clone(largePDF), sequenceNumber)
}

func TestCrashDuringBatchesKeepsEveryAcknowledgedBatch(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	customer := server.RegisterCustomer()
	batches := lo.Chunk(lo.Times(writerCount*batchSize, func(int) uuid.UUID { return server.ReceivePackage(customer).ID }), batchSize)
	alternatingStatuses := []parcel.Status{parcel.StatusInTransit, parcel.StatusOnHold}

	staff, acknowledgedNumbers := crashDuringWrites(t, server, func(staff *apptest.Client, index, number int) (apptest.Response, error) {
		return sendBatch(staff, alternatingStatuses[number%2], batches[index]...)
	})

	for index, packageIDs := range batches {
		eventCount := len(staff.GetPackage(packageIDs[0]).Events)
		// The first event is the receipt. The last batch can have committed without its acknowledgement.
		assert.Contains(t, []int{acknowledgedNumbers[index], acknowledgedNumbers[index] + 1}, eventCount-1)
		for _, packageID := range packageIDs {
			pkg := staff.GetPackage(packageID)
			assert.Len(t, pkg.Events, eventCount)
			assertStatusEventsAndNotificationsAgree(t, server, pkg)
		}
	}
}

func TestCrashBeforeNotificationUndoesStatusAndEvent(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	packageID := server.ReceivePackage(server.RegisterCustomer()).ID
	process := startProcess(t, server)
	releaseBatch := sendBlockedBatch(t, server, process, packageID)

	process.killProcess(t)
	releaseBatch()

	pkg := restartProcess(t, server).GetPackage(packageID)
	assert.Equal(t, parcel.StatusReceived, pkg.Status)
	assertStatusEventsAndNotificationsAgree(t, server, pkg)
}

func TestCrashDuringUploadsKeepsEveryAcknowledgedInvoiceWithItsFile(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	customer := server.RegisterCustomer()
	packageIDs := lo.Times(writerCount, func(int) uuid.UUID { return server.ReceivePackage(customer).ID })

	staff, acknowledgedNumbers := crashDuringWrites(t, server, func(staff *apptest.Client, index, number int) (apptest.Response, error) {
		contentType, body := apptest.EncodeMultipart(apptest.Fields{"file": buildNumberedPDF(number), "declaredValueUsd": number})
		return staff.TryRequest(http.MethodPost, apptest.BuildPackagePath(packageIDs[index], "/invoice"), contentType, body)
	})

	for index, packageID := range packageIDs {
		pkg := staff.GetPackage(packageID)
		storedNumber := int(*pkg.DeclaredValueUSD)
		assert.GreaterOrEqual(t, storedNumber, acknowledgedNumbers[index])
		file := staff.Get("/invoices/" + pkg.Invoice.ID.String() + "/file").Body
		assert.True(t, slices.Equal(buildNumberedPDF(storedNumber), file), "file of upload %d has %d bytes", storedNumber, len(file))
	}
}
