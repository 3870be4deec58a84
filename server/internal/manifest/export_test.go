package manifest_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"swallowtail/server/internal/apptest"
)

const sheetName = "Manifest"

// exportWaitingPackages returns the workbook of a new manifest that holds every waiting package.
func exportWaitingPackages(t *testing.T, server *apptest.Server) *excelize.File {
	t.Helper()
	manifestID := createManifest(server)
	addPackages(server, manifestID, apptest.Fields{"allWaiting": true})
	response := server.Staff.Get(buildPath(manifestID, "/export"))
	response.RequireSuccess()
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

// readCell returns the cell of the first package under header.
func readCell(workbook *excelize.File, header string) (string, excelize.CellType) {
	columnIndex := slices.Index(lo.Must(workbook.GetRows(sheetName))[0], header)
	cellName := lo.Must(excelize.CoordinatesToCellName(columnIndex+1, 2))
	return lo.Must(workbook.GetCellValue(sheetName, cellName)), lo.Must(workbook.GetCellType(sheetName, cellName))
}

func TestExportWritesIdentifiersAndUsersTextAsTextCells(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.Patch("/me", apptest.Fields{"trn": "012-345-678"}).RequireSuccess()
	number := apptest.Fields{"trackingNumber": "9400111206206406260787"}
	customer.CreatePreAlert(number, apptest.Fields{"description": "=SUM(1,2)", "store": "@淘宝 <B&H> _x0041_"})
	server.ReceivePackage(customer, number)

	workbook := exportWaitingPackages(t, server)

	for header, expectedValue := range map[string]string{
		"Tracking number": "9400111206206406260787", "TRN": "012345678", "Phone": "+18765550142",
		"Description": "=SUM(1,2)", "Store": "@淘宝 <B&H> _x0041_",
	} {
		value, cellType := readCell(workbook, header)
		assert.Equal(t, expectedValue, value, header)
		assert.Equal(t, excelize.CellTypeInlineString, cellType, header)
	}
}

func TestExportWritesWeightAsANumberAndNoValueAsBlank(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(server.RegisterCustomer())

	workbook := exportWaitingPackages(t, server)

	weight, weightType := readCell(workbook, "Weight (lb)")
	declaredValue, _ := readCell(workbook, "Value (US$)")
	assert.Equal(t, "3.2", weight)
	assert.Equal(t, excelize.CellTypeUnset, weightType, "a cell with no type attribute is a number")
	assert.Empty(t, declaredValue)
}

func TestExportListsAnUnmatchedPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Staff.Post("/packages/receive", apptest.BuildReceipt(apptest.Fields{"trackingNumber": "ZX1"})).RequireSuccess()

	trackingNumber, _ := readCell(exportWaitingPackages(t, server), "Tracking number")

	assert.Equal(t, "ZX1", trackingNumber)
}

func TestExportFileNameHasNoPathCharacters(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID := createManifest(server, apptest.Fields{"reference": "AIR 08/01: Miami"})

	response := server.Staff.Get(buildPath(manifestID, "/export"))

	assert.Equal(t, "attachment; filename=AIR-08-01-Miami.xlsx", response.Header.Get("Content-Disposition"))
}
