package dashboard

import (
	"context"

	"swallowtail/server/internal/calendar"
)

// SetupStatus tells which parts of a new installation are set up.
type SetupStatus struct {
	HasBranch             bool `json:"hasBranch"`
	HasWarehouseAddresses bool `json:"hasWarehouseAddresses"`
	HasRateCards          bool `json:"hasRateCards"`
	HasDeliveryFees       bool `json:"hasDeliveryFees"`
	HasCertificate        bool `json:"hasCertificate"`
}

const setupStatusSQL = `SELECT
	EXISTS (SELECT FROM branches WHERE active) AS has_branch,
	NOT EXISTS (SELECT FROM warehouse_addresses WHERE lines = '[]') AS has_warehouse_addresses,
	(SELECT count(DISTINCT mode) = 3 FROM rate_cards WHERE effective_from <= ?) AS has_rate_cards,
	EXISTS (SELECT FROM delivery_fees WHERE fee_jmd IS NOT NULL) AS has_delivery_fees,
	EXISTS (SELECT FROM certificates) AS has_certificate`

// GetSetupStatus returns what an admin has set up so far.
func (s *Service) GetSetupStatus(ctx context.Context) (SetupStatus, error) {
	var status SetupStatus
	err := s.DB.WithContext(ctx).Raw(setupStatusSQL, calendar.GetDate(s.DB.NowFunc())).Find(&status).Error
	return status, err
}
