package manifest

import (
	"context"
	"errors"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

const (
	sheetName = "Manifest"
	// The built-in number format "@". It keeps a cell text even after someone edits it.
	textNumberFormat = 49
)

// A reference such as "AIR 08/01" has characters that a file name cannot.
var fileNameSeparatorPattern = regexp.MustCompile(`[^\pL\pN_]+`)

type exportRow struct {
	parcel.Package
	FullName    string
	CompanyName string
	TRN         string
	Phone       string
}

var invoiceLabels = map[parcel.InvoiceStatus]string{
	parcel.InvoiceMissing: "Missing", parcel.InvoiceSubmitted: "Under review",
	parcel.InvoiceApproved: "Approved", parcel.InvoiceRejected: "Rejected",
}

// getValue returns a string or a *float64.
var exportColumns = []struct {
	header   string
	width    float64
	getValue func(row exportRow) any
}{
	{"Tracking number", 30, func(row exportRow) any { return row.TrackingNumber }},
	{"Account", 12, func(row exportRow) any { return row.AccountNumber }},
	{"Consignee", 26, func(row exportRow) any { return row.FullName }},
	{"Company", 26, func(row exportRow) any { return row.CompanyName }},
	{"TRN", 12, func(row exportRow) any { return row.TRN }},
	{"Phone", 16, func(row exportRow) any { return row.Phone }},
	{"Store", 18, func(row exportRow) any { return row.Store }},
	{"Description", 40, func(row exportRow) any { return row.Description }},
	{"Weight (lb)", 12, func(row exportRow) any { return row.WeightLb }},
	{"Volume (cu ft)", 14, func(row exportRow) any { return row.CubicFt }},
	{"Value (US$)", 12, func(row exportRow) any { return row.DeclaredValueUSD }},
	{"Invoice", 14, func(row exportRow) any { return invoiceLabels[row.InvoiceStatus] }},
	{"Status", 24, func(row exportRow) any { return row.GetStatusLabel() }},
}

// Export returns the customs broker's list as an .xlsx workbook, with a file name for it.
func (s *Service) Export(ctx context.Context, manifestID uuid.UUID) (fileName string, workbook []byte, err error) {
	db := s.DB.WithContext(ctx)
	manifest, err := database.FindRow[Manifest](db.Where("id = ?", manifestID), parcel.ErrManifestNotFound)
	if err != nil {
		return "", nil, err
	}
	rows, err := database.FindRows[exportRow](db.Table("packages").
		Select("packages.*, full_name, company_name, trn, phone").
		Joins("LEFT JOIN users ON users.id = packages.user_id").
		Where("manifest_id = ?", manifestID).Order("full_name, packages.id"))
	if err != nil {
		return "", nil, err
	}
	workbook, err = buildWorkbook(rows)
	return fileNameSeparatorPattern.ReplaceAllString(manifest.Reference, "-") + ".xlsx", workbook, err
}

func buildWorkbook(rows []exportRow) (content []byte, err error) {
	file := excelize.NewFile()
	defer func() { err = errors.Join(err, file.Close()) }()
	if err := file.SetSheetName(file.GetSheetName(0), sheetName); err != nil {
		return nil, err
	}
	sheet, err := file.NewStreamWriter(sheetName)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(writeHeader(file, sheet), writeRows(file, sheet, rows), sheet.Flush()); err != nil {
		return nil, err
	}
	buffer, err := file.WriteToBuffer()
	return buffer.Bytes(), err
}

func writeHeader(file *excelize.File, sheet *excelize.StreamWriter) error {
	boldStyle, err := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	cells := make([]any, len(exportColumns))
	for index, column := range exportColumns {
		cells[index] = excelize.Cell{StyleID: boldStyle, Value: column.header}
		if err := sheet.SetColWidth(index+1, index+1, column.width); err != nil {
			return err
		}
	}
	return sheet.SetRow("A1", cells)
}

func writeRows(file *excelize.File, sheet *excelize.StreamWriter, rows []exportRow) error {
	textStyle, err := file.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return err
	}
	for rowIndex, row := range rows {
		cells := make([]any, len(exportColumns))
		for index, column := range exportColumns {
			cells[index] = buildCell(column.getValue(row), textStyle)
		}
		if err := sheet.SetRow("A"+strconv.Itoa(rowIndex+2), cells); err != nil {
			return err
		}
	}
	return nil
}

// buildCell makes every string a text cell, which a spreadsheet neither rounds nor runs as a formula.
func buildCell(value any, textStyle int) excelize.Cell {
	number, isNumber := value.(*float64)
	switch {
	case !isNumber:
		return excelize.Cell{StyleID: textStyle, Value: value}
	case number == nil:
		return excelize.Cell{}
	}
	return excelize.Cell{Value: *number}
}
