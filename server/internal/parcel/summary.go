package parcel

import (
	"context"

	"github.com/google/uuid"

	"swallowtail/server/internal/account"
)

// StatusGroupCounts is the number of packages under each tab.
type StatusGroupCounts struct {
	InTransit int `json:"inTransit"`
	Ready     int `json:"ready"`
	Delivered int `json:"delivered"`
	All       int `json:"all"`
}

// StatusGroupCountColumns aggregates rows of packages into a StatusGroupCounts.
const StatusGroupCountColumns = `
	count(*) FILTER (WHERE status_group = 'in_transit') AS in_transit,
	count(*) FILTER (WHERE status_group = 'ready') AS ready,
	count(*) FILTER (WHERE status_group = 'delivered') AS delivered,
	count(*) AS all`

// Summary is what the package list shows above its rows.
type Summary struct {
	Counts StatusGroupCounts `json:"counts" gorm:"embedded"`
	Tags   []string          `json:"tags" gorm:"serializer:json"`
}

const distinctTagsColumn = `to_json(ARRAY(
	SELECT min(tag) FROM packages, jsonb_array_elements_text(tags) AS tag
	WHERE user_id = ? AND tags <> '[]' GROUP BY lower(tag) ORDER BY lower(tag)
)) AS tags`

// GetSummary counts a customer's packages that match filter, and lists all of their tags.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID, filter SearchFilter) (Summary, error) {
	var summary Summary
	query := s.DB.WithContext(ctx).Table("packages").
		Select(StatusGroupCountColumns+", "+distinctTagsColumn, userID).Where("user_id = ?", userID)
	err := filter.applyTo(query, account.RoleCustomer).Take(&summary).Error
	return summary, err
}
