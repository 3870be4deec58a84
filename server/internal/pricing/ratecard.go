// Package pricing holds the rate cards and computes every estimate.
package pricing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
)

// Mode is a priced service.
type Mode string

// The priced services.
const (
	AirUSA Mode = "air_usa"
	SeaUSA Mode = "sea_usa"
	China  Mode = "china"
)

// Basis is the unit that freight is charged by.
type Basis string

// The freight units.
const (
	PerPound     Basis = "per_lb"
	PerCubicFoot Basis = "per_cuft"
)

// RateCard is the prices of one mode from EffectiveFrom on.
type RateCard struct {
	ID                uuid.UUID     `json:"id"`
	Mode              Mode          `json:"mode"`
	Basis             Basis         `json:"basis"`
	FirstUnitJMD      float64       `json:"firstUnitJmd"`
	AdditionalUnitJMD float64       `json:"additionalUnitJmd"`
	MinChargeJMD      float64       `json:"minChargeJmd"`
	HandlingJMD       float64       `json:"handlingJmd"`
	DutyRatePct       float64       `json:"dutyRatePct"`
	USDToJMD          float64       `json:"usdToJmd"`
	DutyFreeLimitUSD  float64       `json:"dutyFreeLimitUsd"`
	EffectiveFrom     calendar.Date `json:"effectiveFrom"`
}

// RateCardJSON is the SQL expression that encodes what RateCard.Estimate needs of a row of rate_cards.
const RateCardJSON = `json_build_object(
	'basis', basis, 'firstUnitJmd', first_unit_jmd, 'additionalUnitJmd', additional_unit_jmd,
	'minChargeJmd', min_charge_jmd, 'handlingJmd', handling_jmd, 'dutyRatePct', duty_rate_pct,
	'usdToJmd', usd_to_jmd, 'dutyFreeLimitUsd', duty_free_limit_usd)`

// RateCardInput is a card as an admin enters it. Pointers tell an amount of 0 from a missing one.
type RateCardInput struct {
	Mode              Mode          `json:"mode" validate:"oneof=air_usa sea_usa china"`
	Basis             Basis         `json:"basis" validate:"omitempty,oneof=per_lb per_cuft"`
	FirstUnitJMD      *float64      `json:"firstUnitJmd" validate:"required,gte=0,lte=10000000"`
	AdditionalUnitJMD *float64      `json:"additionalUnitJmd" validate:"required,gte=0,lte=10000000"`
	MinChargeJMD      *float64      `json:"minChargeJmd" validate:"required,gte=0,lte=10000000"`
	HandlingJMD       *float64      `json:"handlingJmd" validate:"required,gte=0,lte=10000000"`
	DutyRatePct       *float64      `json:"dutyRatePct" validate:"required,gte=0,lte=1000"`
	USDToJMD          float64       `json:"usdToJmd" validate:"gt=0,lte=10000"`
	DutyFreeLimitUSD  float64       `json:"dutyFreeLimitUsd" validate:"gte=0,lte=100000"`
	EffectiveFrom     calendar.Date `json:"effectiveFrom" validate:"date"`
}

// HistoryFilter selects a page of one mode's cards.
type HistoryFilter struct {
	database.PageRequest
	Mode Mode `form:"mode" validate:"oneof=air_usa sea_usa china"`
}

// Service implements the pricing operations.
type Service struct {
	DB *gorm.DB
}

// ErrNoRateCard is returned when no card of a mode is in force on a date.
var ErrNoRateCard = apperror.NewConflict("estimate_unavailable", "Estimate unavailable")

var latestCardFirst = database.SortKey[RateCard]{
	Columns: []string{"effective_from"}, Descending: true,
	GetValues: func(card RateCard) []string { return []string{string(card.EffectiveFrom)} },
}

// ListCurrentCards returns the card of each mode that is in force today.
func (s *Service) ListCurrentCards(ctx context.Context) ([]RateCard, error) {
	return database.FindRows[RateCard](queryCardsInForce(s.DB.WithContext(ctx), calendar.GetDate(s.DB.NowFunc())))
}

// ListCardHistory returns a mode's past, current and future cards, latest first.
func (s *Service) ListCardHistory(ctx context.Context, filter HistoryFilter) (database.Page[RateCard], error) {
	return database.FindPage(s.DB.WithContext(ctx).Where("mode = ?", filter.Mode), latestCardFirst, filter.PageRequest)
}

// SaveCard adds a card, or replaces the one of the same mode and date and keeps its id.
func (s *Service) SaveCard(ctx context.Context, input RateCardInput) (RateCard, error) {
	card := input.buildCard()
	if input.Basis != "" && input.Basis != card.Basis {
		return RateCard{}, apperror.NewInvalidField("basis",
			"USA sea freight is priced per cubic foot. Air and China freight are priced per pound.")
	}
	replace := clause.OnConflict{Columns: []clause.Column{{Name: "mode"}, {Name: "effective_from"}}, UpdateAll: true}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (RateCard, error) {
		if err := tx.Clauses(replace, clause.Returning{}).Create(&card).Error; err != nil {
			return RateCard{}, err
		}
		return card, assignToUnpricedPackages(tx, card)
	})
}

// assignToUnpricedPackages prices the packages that were received while their mode had no card.
func assignToUnpricedPackages(tx *gorm.DB, card RateCard) error {
	// Locked in id order, as a status batch locks them.
	unpriced := tx.Table("packages").Select("id").Clauses(database.ForUpdate).Order("id").
		Where("rate_card_id IS NULL AND rate_mode = ? AND received_at >= ?", card.Mode, card.EffectiveFrom.StartTime())
	return tx.Table("packages").Where("id IN (?)", unpriced).Update("rate_card_id", card.ID).Error
}

// DeleteScheduledCard removes a card that has not taken effect, so no package refers to it.
func (s *Service) DeleteScheduledCard(ctx context.Context, cardID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Where("id = ? AND effective_from > ?", cardID, calendar.GetDate(s.DB.NowFunc())).Delete(&RateCard{})
	return database.RequireAffectedRow(deletion, apperror.NewNotFound("These rates are no longer scheduled."))
}

// FindCardInForce returns the card of mode that is in force on date.
func FindCardInForce(db *gorm.DB, mode Mode, date calendar.Date) (RateCard, error) {
	return database.FindRow[RateCard](queryCardsInForce(db, date).Where("mode = ?", mode), ErrNoRateCard)
}

func queryCardsInForce(db *gorm.DB, date calendar.Date) *gorm.DB {
	return db.Select("DISTINCT ON (mode) *").Where("effective_from <= ?", date).Order("mode, effective_from DESC")
}

func (input RateCardInput) buildCard() RateCard {
	return RateCard{
		ID: database.NewID(), Mode: input.Mode, Basis: input.Mode.getBasis(), EffectiveFrom: input.EffectiveFrom,
		FirstUnitJMD: *input.FirstUnitJMD, AdditionalUnitJMD: *input.AdditionalUnitJMD,
		MinChargeJMD: *input.MinChargeJMD, HandlingJMD: *input.HandlingJMD,
		DutyRatePct: *input.DutyRatePct, USDToJMD: input.USDToJMD, DutyFreeLimitUSD: input.DutyFreeLimitUSD,
	}
}

func (m Mode) getBasis() Basis {
	if m == SeaUSA {
		return PerCubicFoot
	}
	return PerPound
}
