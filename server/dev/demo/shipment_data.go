package demo

import (
	"time"

	"swallowtail/server/internal/parcel"
)

type purchase struct {
	owner, store, description, trackingNumber string
	valueUSD, weightLb                        float64
	invoiceStatus                             parcel.InvoiceStatus
}

// shipment is purchases that travel together. They are received at receiptAge, and then advance
// one status every stepInterval until lastStatus. An empty reference leaves them off any manifest.
type shipment struct {
	reference                string
	origin                   parcel.Origin
	mode                     parcel.Mode
	receiptAge, stepInterval time.Duration
	lastStatus               parcel.Status
	purchases                []purchase
}

const (
	usa, china = parcel.OriginUSA, parcel.OriginChina
	air, sea   = parcel.ModeAir, parcel.ModeSea

	missing, submitted = parcel.InvoiceMissing, parcel.InvoiceSubmitted
	approved, rejected = parcel.InvoiceApproved, parcel.InvoiceRejected
)

var shipments = []shipment{
	{"AIR-0412", usa, air, 58 * day, 27 * time.Hour, parcel.StatusDelivered, []purchase{
		{keisha, "Amazon", "Kindle Paperwhite", "TBA300418826510", 149.99, 1.1, approved},
		{keisha, "Shein", "Summer dresses", "9400111206206406260787", 64.20, 2.4, approved},
		{keisha, "Target", "Bed sheets", "1Z999AA10198273645", 45, 4.6, approved},
		{devon, "eBay", "Brake pads", "776632517510", 38.50, 5.2, approved},
	}},
	{"AIR-0417", usa, air, 24 * day, 26 * time.Hour, parcel.StatusDelivered, []purchase{
		{keisha, "Sephora", "Skin care set", "1Z999AA10155120937", 82, 1.8, approved},
		{keisha, "Best Buy", "Bluetooth speaker", "784917580286", 119.95, 3, approved},
		{tanya, "Amazon", "Baby monitor", "TBA300477102384", 79.99, 2.2, approved},
	}},
	{"AIR-0419", usa, air, 9 * day, 25 * time.Hour, parcel.StatusReady, []purchase{
		{keisha, "Amazon", "Yoga mat", "TBA300512093871", 27.99, 2.9, approved},
		{keisha, "Wayfair", "Desk lamp", "779017972697", 54.99, 4.4, approved},
		{andre, "Amazon", "Cricket bat", "TBA300598341120", 139, 3.8, approved},
		{andre, "Adidas", "Football boots", "1Z999AA10177340218", 95, 2.7, approved},
		{marcia, "Uline", "Garment bags, 100 pieces", "1Z999AA10164029583", 212, 19, approved},
		{shanice, "Macy's", "Handbag", "9261290336128704042634", 98, 2.1, approved},
		{omar, "Home Depot", "Cordless drill", "783320914476", 129, 6.3, approved},
		{tanya, "Walmart", "Car seat", "781145620398", 169, 17.5, approved},
	}},
	{"AIR-0420", usa, air, 5*day + 3*time.Hour, 30 * time.Hour, parcel.StatusReady, []purchase{
		{keisha, "ThriftBooks", "School books", "9261290113185417468510", 48.75, 6, approved},
		{keisha, "Amazon", "Air fryer", "TBA300123456789", 99, 11, approved},
		{shanice, "Old Navy", "School uniforms", "1Z999AA10130958217", 72.40, 3.3, approved},
	}},
	{"SEA-0088", usa, sea, 8 * day, 4 * day, parcel.StatusInTransit, []purchase{
		{keisha, "Walmart", "Barrel of groceries", "986578788855", 95, 180, approved},
		{marcia, "Store Supply", "Clothing racks", "986512093341", 640, 142, submitted},
		{omar, "Lowe's", "Chest freezer", "986599271054", 249, 75, approved},
	}},
	{"CHN-0131", china, air, 6*day + 7*time.Hour, 3 * day, parcel.StatusArrived, []purchase{
		{keisha, "Taobao", "Ring light and tripod", "YT2436021211003147", 31.60, 4.1, submitted},
		{marcia, "Alibaba", "Linen fabric, 60 yards", "SF1402811930476", 486, 41, rejected},
	}},
	{"AIR-0421", usa, air, 4 * day, 25 * time.Hour, parcel.StatusCustoms, []purchase{
		{keisha, "iHerb", "Vitamins", "1Z999AA10142867730", 58.30, 2, approved},
		{keisha, "Nike", "Running shoes", "1Z999AA10123456784", 89.99, 3.2, missing},
		{andre, "Newegg", "Graphics card", "1Z999AA10188451906", 429.99, 3.6, submitted},
		{tanya, "Amazon", "Hair dryer", "TBA300640172295", 59.99, 2.5, submitted},
		{shanice, "Apple", "iPad", "1Z999AA10109634481", 349, 2.3, approved},
	}},
	{"AIR-0422", usa, air, 2 * day, 4 * day, parcel.StatusReceived, []purchase{
		{omar, "RockAuto", "Headlight assembly", "780455319027", 112.80, 8.4, submitted},
		{tanya, "Fashion Nova", "Jeans, 3 pairs", "D10014827730561", 84.97, 3.9, missing},
	}},
	{"", china, air, 30 * time.Hour, 0, parcel.StatusReceived, []purchase{
		{keisha, "1688", "Phone cases, 200 pieces", "SF1402837465019", 236, 18, submitted},
	}},
	{"", usa, air, 3 * day, 0, parcel.StatusReceived, []purchase{
		{keisha, "Crate & Barrel", "Glass vase", "782210467735", 39.95, 4.8, approved},
	}},
	{"", usa, air, 50 * time.Minute, 0, parcel.StatusReceived, []purchase{
		{andre, "Amazon", "Gaming headset", "TBA300701553862", 69.99, 1.7, missing},
		{marcia, "Amazon", "Label printer", "TBA300722908144", 139.99, 4.2, missing},
	}},
	{"", usa, air, -day, 0, parcel.StatusPreAlerted, []purchase{
		{keisha, "Amazon", "Wireless earbuds", "TBA300987654321", 49.99, 0, missing},
		{shanice, "Target", "Stand mixer", "1Z999AA10171122846", 279.99, 0, missing},
	}},
}
