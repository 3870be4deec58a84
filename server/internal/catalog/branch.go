// Package catalog holds what admins publish: branches, warehouse addresses and the tax certificate.
package catalog

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/realtime"
)

// Service implements the catalog operations.
type Service struct {
	DB    *gorm.DB
	Files *filestore.Store
}

// Branch is a location where customers collect packages.
type Branch struct {
	ID           uuid.UUID `json:"id"`
	Name         string    `json:"name"`
	Parish       string    `json:"parish"`
	Hours        string    `json:"hours"`
	ContactLabel string    `json:"contactLabel"`
	Active       bool      `json:"active"`
}

// BranchJSON is the SQL expression that encodes a row of branches as a Branch.
const BranchJSON = `json_build_object(
	'id', branches.id, 'name', branches.name, 'parish', branches.parish, 'hours', branches.hours,
	'contactLabel', branches.contact_label, 'active', branches.active)`

// BranchInput is a new or edited branch.
type BranchInput struct {
	Name                string     `json:"name" validate:"required,max=100"`
	Parish              string     `json:"parish" validate:"parish"`
	Hours               string     `json:"hours" validate:"required,max=200"`
	ContactLabel        string     `json:"contactLabel" validate:"required,max=200"`
	Active              *bool      `json:"active" validate:"required"`
	ReplacementBranchID *uuid.UUID `json:"replacementBranchId"`
}

// BranchFilter selects branches.
type BranchFilter struct {
	IncludeInactive bool `form:"includeInactive"`
}

var (
	errBranchNotFound      = apperror.NewNotFound("We couldn’t find this branch.")
	errReplacementRequired = apperror.NewInvalidField("replacementBranchId",
		"Choose an open branch to take over this branch’s customers and waiting packages.")
)

// ListBranches returns branches by name, the active ones first.
func (s *Service) ListBranches(ctx context.Context, filter BranchFilter) ([]Branch, error) {
	return database.FindRows[Branch](s.DB.WithContext(ctx).Where("active OR ?", filter.IncludeInactive).Order("active DESC, lower(name)"))
}

// CreateBranch adds a branch.
func (s *Service) CreateBranch(ctx context.Context, input BranchInput) (Branch, error) {
	branch := input.buildBranch(database.NewID())
	return branch, s.DB.WithContext(ctx).Create(&branch).Error
}

// UpdateBranch edits a branch. Deactivating one moves its customers and its waiting packages to
// input.ReplacementBranchID.
func (s *Service) UpdateBranch(ctx context.Context, branchID uuid.UUID, input BranchInput) (Branch, error) {
	branch := input.buildBranch(branchID)
	return branch, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Locking every branch stops two admins from replacing two branches with each other.
		if _, err := database.FindRows[Branch](tx.Clauses(database.ForUpdate).Order("id")); err != nil {
			return err
		}
		update := tx.Select("*").Where("id = ?", branchID).Updates(&branch)
		if err := database.RequireAffectedRow(update, errBranchNotFound); err != nil || branch.Active {
			return err
		}
		return replaceBranch(tx, branchID, input.ReplacementBranchID)
	})
}

func (input BranchInput) buildBranch(branchID uuid.UUID) Branch {
	return Branch{
		ID: branchID, Name: input.Name, Parish: input.Parish, Hours: input.Hours,
		ContactLabel: input.ContactLabel, Active: *input.Active,
	}
}

func replaceBranch(tx *gorm.DB, branchID uuid.UUID, replacementID *uuid.UUID) error {
	var isInUse bool
	err := tx.Raw(`SELECT EXISTS (SELECT FROM users WHERE default_branch_id = ?)
		OR EXISTS (SELECT FROM packages WHERE branch_id = ? AND is_open)`, branchID, branchID).Scan(&isInUse).Error
	if err != nil || !isInUse {
		return err
	}
	replacement := tx.Where("id = ? AND active", lo.FromPtr(replacementID))
	if _, err := database.FindRow[Branch](replacement, errReplacementRequired); err != nil {
		return err
	}
	// Packages are locked in id order and before their owners, as in a status batch.
	movedPackages := tx.Raw(`UPDATE packages SET branch_id = ?
		WHERE id IN (SELECT id FROM packages WHERE branch_id = ? AND is_open ORDER BY id FOR NO KEY UPDATE)
		RETURNING id, user_id AS owner_id`, replacementID, branchID)
	if err := publishReturnedRows(tx, realtime.Package, movedPackages); err != nil {
		return err
	}
	movedUsers := tx.Raw(`UPDATE users SET default_branch_id = ? WHERE default_branch_id = ?
		RETURNING id, id AS owner_id`, replacementID, branchID)
	return publishReturnedRows(tx, realtime.User, movedUsers)
}

func publishReturnedRows(tx *gorm.DB, resource realtime.Resource, statement *gorm.DB) error {
	changes, err := database.FindRows[realtime.Change](statement)
	if err != nil {
		return err
	}
	return realtime.Publish(tx, resource, changes...)
}
