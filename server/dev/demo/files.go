package demo

import (
	"bytes"
	"fmt"
	"io"

	"codeberg.org/go-pdf/fpdf"
	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/code128"
	"github.com/fogleman/gg"
	"github.com/samber/lo"
	"golang.org/x/image/font/gofont/gomedium"
	"golang.org/x/image/font/opentype"

	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/parcel"
)

const inkColor, mutedColor, ruleColor, paperColor = "#1B1B1B", "#6B6B6B", "#DDDDDD", "#FFFFFF"

var typeface = lo.Must(opentype.Parse(gomedium.TTF))

type canvas struct {
	*gg.Context
}

func (c canvas) fillRectangle(color string, x, y, width, height float64) {
	c.SetHexColor(color)
	c.DrawRectangle(x, y, width, height)
	c.Fill()
}

func (c canvas) drawText(text, color string, size, x, y float64) {
	c.SetHexColor(color)
	c.SetFontFace(lo.Must(opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: 72})))
	c.DrawString(text, x, y)
}

func drawLabelPhoto(addressee string, receipt parcel.ReceiptInput) filestore.Upload {
	photo := canvas{gg.NewContext(800, 600)}
	photo.fillRectangle("#C69C6D", 0, 0, 800, 600)
	photo.fillRectangle("#B0854F", 350, 0, 100, 600)
	photo.fillRectangle(paperColor, 130, 110, 540, 380)
	photo.drawText("SHIP TO", mutedColor, 18, 160, 155)
	photo.drawText(addressee, inkColor, 34, 160, 198)
	photo.drawText("Swallowtail warehouse "+receipt.AccountNumber, inkColor, 26, 160, 240)
	photo.fillRectangle(inkColor, 130, 268, 540, 4)
	photo.DrawImage(lo.Must(barcode.Scale(lo.Must(code128.Encode(receipt.TrackingNumber)), 500, 130)), 150, 296)
	photo.drawText(receipt.TrackingNumber, inkColor, 24, 250, 462)
	return buildUpload("label.png", photo.EncodePNG)
}

func drawInvoice(purchase purchase) filestore.Upload {
	total := fmt.Sprintf("US$%.2f", purchase.valueUSD)
	page := canvas{gg.NewContext(720, 760)}
	page.fillRectangle(paperColor, 0, 0, 720, 760)
	page.drawText(purchase.store, inkColor, 48, 56, 104)
	page.drawText("Sample invoice", mutedColor, 24, 56, 144)
	page.drawText("Sold to "+purchase.owner, inkColor, 26, 56, 232)
	page.drawText("Tracking "+purchase.trackingNumber, mutedColor, 22, 56, 270)
	rows := [][2]string{{purchase.description, total}, {"Shipping", "US$0.00"}, {"Sales tax (exempt)", "US$0.00"}, {"Total paid", total}}
	for index, row := range rows {
		y := 340 + 80*float64(index)
		page.fillRectangle(ruleColor, 56, y, 608, 2)
		page.drawText(row[0], inkColor, 26, 56, y+50)
		page.drawText(row[1], inkColor, 26, 524, y+50)
	}
	return buildUpload("invoice.png", page.EncodePNG)
}

func drawCertificate(validUntil calendar.Date) filestore.Upload {
	document := fpdf.New("P", "mm", "Letter", "")
	document.AddPage()
	document.Rect(12, 12, 192, 255, "D")
	document.SetY(50)
	document.SetFont("Helvetica", "B", 26)
	document.MultiCell(0, 13, "Florida Sales Tax\nExemption Certificate\n\n", "", "C", false)
	document.SetFont("Helvetica", "", 16)
	document.MultiCell(0, 10, "Swallowtail Freight LLC\n100 Example Cargo Way, Miami, FL 33166\n\n"+
		"Goods delivered to this address are for export.\nValid until "+validUntil.StartTime().Format("2 January 2006")+
		"\n\nSample for development. Not a legal document.", "", "C", false)
	return buildUpload("certificate.pdf", document.Output)
}

func buildUpload(name string, encode func(io.Writer) error) filestore.Upload {
	var content bytes.Buffer
	lo.Must0(encode(&content))
	return filestore.Upload{Name: name, SizeBytes: int64(content.Len()), Content: bytes.NewReader(content.Bytes())}
}
