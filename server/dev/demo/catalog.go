package demo

import (
	"github.com/samber/lo"

	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/pricing"
	"swallowtail/server/internal/userinput"
)

const (
	longHours     = "Mon–Fri 9:00 AM–6:00 PM, Sat 10:00 AM–3:00 PM"
	standardHours = "Mon–Fri 9:00 AM–5:00 PM"
	ruralFeeJMD   = 1800
)

var branches = []catalog.BranchInput{
	{Name: "Half Way Tree", Parish: "St. Andrew", Hours: longHours, ContactLabel: "Front desk, 876-555-0101"},
	{Name: "Portmore", Parish: "St. Catherine", Hours: longHours, ContactLabel: "Front desk, 876-555-0102"},
	{Name: "Montego Bay", Parish: "St. James", Hours: longHours, ContactLabel: "Branch manager, 876-555-0103"},
	{Name: "Mandeville", Parish: "Manchester", Hours: standardHours, ContactLabel: "Pickup counter, 876-555-0104"},
	{Name: "Ocho Rios", Parish: "St. Ann", Hours: standardHours, ContactLabel: "Pickup counter, 876-555-0105"},
}

var floridaLabels = []string{"Full name", "Address line 1", "Address line 2", "City, state, ZIP"}

var warehouseAddressByID = map[string]catalog.WarehouseAddressInput{
	"usa-air": {
		Labels: floridaLabels,
		Lines:  []string{"{NAME}", "100 Example Cargo Way", "Suite {ACCOUNT} AIR", "Miami, FL 33166"},
	},
	"usa-sea": {
		Labels: floridaLabels,
		Lines:  []string{"{NAME}", "200 Example Port Road", "Suite {ACCOUNT} SEA", "Miami, FL 33178"},
		Notes:  "The dock takes barrels and pallets on weekdays until 4:00 PM.",
	},
	"china": {
		Labels: []string{"Recipient 收件人", "Phone 电话", "Region 所在地区", "Street 详细地址", "Postcode 邮编"},
		Lines:  []string{"燕尾仓 {ACCOUNT}", "020-5555-0142", "广东省广州市白云区", "示例路88号 {ACCOUNT}", "510400"},
		Notes:  "Paste it in Chinese, exactly as it is, so that local couriers can read it.",
	},
}

var urbanFeeByParish = map[string]int64{"Kingston": 800, "St. Andrew": 800, "St. Catherine": 1200, "St. James": 1200}

func (s *seeder) createCatalog() {
	for _, branch := range branches {
		branch.Active = new(true)
		s.branchIDByName[branch.Name] = lo.Must(s.Catalog.CreateBranch(s.ctx, branch)).ID
	}
	for warehouseID, address := range warehouseAddressByID {
		lo.Must(s.Catalog.UpdateWarehouseAddress(s.ctx, warehouseID, address))
	}
	validUntil := s.getDate(300)
	lo.Must(s.Catalog.UploadCertificate(s.ctx, drawCertificate(validUntil), catalog.CertificateInput{ValidUntil: validUntil}))

	s.saveRateCard(pricing.AirUSA, -120, 750, 450, 300)
	s.saveRateCard(pricing.AirUSA, -30, 800, 500, 300)
	s.saveRateCard(pricing.SeaUSA, -120, 2500, 950, 1000)
	s.saveRateCard(pricing.China, -120, 1400, 1100, 500)

	fees := lo.Map(userinput.Parishes, func(parish string, _ int) delivery.Fee {
		return delivery.Fee{Parish: parish, FeeJMD: new(lo.ValueOr(urbanFeeByParish, parish, ruralFeeJMD))}
	})
	lo.Must(s.Deliveries.SaveFees(s.ctx, delivery.FeesInput{Items: fees}))
}

func (s *seeder) saveRateCard(mode pricing.Mode, daysFromToday int, firstUnitJMD, additionalUnitJMD, handlingJMD float64) {
	lo.Must(s.Pricing.SaveCard(s.ctx, pricing.RateCardInput{
		Mode: mode, EffectiveFrom: s.getDate(daysFromToday),
		FirstUnitJMD: &firstUnitJMD, AdditionalUnitJMD: &additionalUnitJMD, MinChargeJMD: &firstUnitJMD, HandlingJMD: &handlingJMD,
		DutyRatePct: new(20.0), USDToJMD: 158, DutyFreeLimitUSD: 100,
	}))
}
