package catalog

import (
	"context"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

const (
	accountPlaceholder = "{ACCOUNT}"
	namePlaceholder    = "{NAME}"
)

var placeholderPattern = regexp.MustCompile(`(?i)[{｛]\s*(account|name)\s*[}｝]`)

// WarehouseAddress is an overseas address. Stored Lines contain placeholders.
type WarehouseAddress struct {
	ID     string   `json:"id"`
	Origin string   `json:"origin"`
	Mode   string   `json:"mode"`
	Lines  []string `json:"lines" gorm:"serializer:json"`
	// Labels name the checkout field of the line with the same index.
	Labels []string `json:"labels" gorm:"serializer:json"`
	Notes  string   `json:"notes"`
}

// WarehouseAddressInput is an edited overseas address.
type WarehouseAddressInput struct {
	Lines  []string `json:"lines" validate:"min=1,max=10,dive,required,max=200"`
	Labels []string `json:"labels" validate:"max=10,dive,max=50"`
	Notes  string   `json:"notes" validate:"max=1000"`
}

// ListWarehouseAddresses returns the three templates to staff. A customer gets the addresses that
// are set up, with their name and account number filled in.
func (s *Service) ListWarehouseAddresses(ctx context.Context, viewer account.User) ([]WarehouseAddress, error) {
	query := s.DB.WithContext(ctx).Order("origin DESC, mode")
	if viewer.IsStaff() {
		return database.FindRows[WarehouseAddress](query)
	}
	addresses, err := database.FindRows[WarehouseAddress](query.Where("lines <> '[]'"))
	replacer := strings.NewReplacer(accountPlaceholder, *viewer.AccountNumber, namePlaceholder, viewer.FullName)
	for _, address := range addresses {
		for index, line := range address.Lines {
			address.Lines[index] = replacer.Replace(line)
		}
	}
	return addresses, err
}

// UpdateWarehouseAddress replaces the template of one of the three addresses.
func (s *Service) UpdateWarehouseAddress(ctx context.Context, warehouseID string, input WarehouseAddressInput) (WarehouseAddress, error) {
	lines := lo.Map(input.Lines, func(line string, _ int) string {
		return placeholderPattern.ReplaceAllStringFunc(line, userinput.CompactIdentifier)
	})
	if !strings.Contains(strings.Join(lines, "\n"), accountPlaceholder) {
		return WarehouseAddress{}, apperror.NewInvalidField("lines",
			"Put {ACCOUNT} in one of the lines, so that the warehouse can tell whose package it is.")
	}
	address := WarehouseAddress{Lines: lines, Labels: append([]string{}, input.Labels...), Notes: input.Notes}
	update := s.DB.WithContext(ctx).Clauses(clause.Returning{}).Where("id = ?", warehouseID).
		Select("lines", "labels", "notes").Updates(&address)
	return address, database.RequireAffectedRow(update, apperror.NewNotFound("We couldn’t find this warehouse."))
}
