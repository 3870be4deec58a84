package apptest

import (
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/pricing"
)

// BuildBranch returns a valid branch body, with overrides applied.
func BuildBranch(overrides ...Fields) Fields {
	return MergeFields(Fields{
		"name": "Half Way Tree", "parish": "St. Andrew", "hours": "Mon–Fri 9–5", "contactLabel": "Front desk", "active": true,
	}, overrides)
}

// CreateBranch adds an active branch.
func (s *Server) CreateBranch(name string) catalog.Branch {
	s.t.Helper()
	return Decode[catalog.Branch](s.Admin.Post("/branches", BuildBranch(Fields{"name": name})))
}

// BuildRateCard returns an air card with no duty that prices 3.2 lb at J$2,600, with overrides applied.
func BuildRateCard(overrides ...Fields) Fields {
	return MergeFields(Fields{
		"mode": "air_usa", "firstUnitJmd": 800, "additionalUnitJmd": 500, "minChargeJmd": 800,
		"handlingJmd": 300, "dutyRatePct": 0, "usdToJmd": 158, "effectiveFrom": "2027-01-01",
	}, overrides)
}

// SaveRateCard saves the card of BuildRateCard.
func (s *Server) SaveRateCard(overrides ...Fields) pricing.RateCard {
	s.t.Helper()
	return Decode[pricing.RateCard](s.Admin.Post("/rate-cards", BuildRateCard(overrides...)))
}
