package delivery

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

// Fee is the price of one delivery request. FeeJMD is nil where the company does not deliver.
type Fee struct {
	Parish string `json:"parish" validate:"parish" gorm:"primaryKey"`
	FeeJMD *int64 `json:"feeJmd" validate:"omitnil,gte=0,lte=1000000"`
}

// FeesInput sets the fees of the listed parishes.
type FeesInput struct {
	Items []Fee `json:"items" validate:"min=1,max=14,unique=Parish,dive"`
}

// TableName implements GORM's schema.Tabler.
func (Fee) TableName() string { return "delivery_fees" }

// ListFees returns one fee for each of the 14 parishes.
func (s *Service) ListFees(ctx context.Context) ([]Fee, error) {
	stored, err := database.FindRows[Fee](s.DB.WithContext(ctx))
	feeByParish := lo.KeyBy(stored, func(fee Fee) string { return fee.Parish })
	return lo.Map(userinput.Parishes, func(parish string, _ int) Fee {
		return Fee{Parish: parish, FeeJMD: feeByParish[parish].FeeJMD}
	}), err
}

// SaveFees upserts the listed fees, and returns all 14.
func (s *Service) SaveFees(ctx context.Context, input FeesInput) ([]Fee, error) {
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(input.Items).Error; err != nil {
		return nil, err
	}
	return s.ListFees(ctx)
}
