package parcel

import (
	"context"

	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
)

// BatchStatusInput applies one status change to a selection.
type BatchStatusInput struct {
	Selection
	StatusChange
}

// ChangeStatuses applies the valid transitions of a batch and reports each refusal.
func (s *Service) ChangeStatuses(ctx context.Context, staff account.User, input BatchStatusInput) (BatchResult, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (BatchResult, error) {
		candidates, refusals, err := lockBatchCandidates(tx, input)
		if err != nil {
			return BatchResult{}, err
		}
		result, err := ChangeStatus(tx, staff, candidates, input.StatusChange)
		if err != nil {
			return BatchResult{}, err
		}
		result.Failures = append(result.Failures, refusals...)
		if input.Status.IsSideState() || input.Status == StatusDelivered {
			return result, removeFromActiveDeliveries(tx, result.UpdatedIDs)
		}
		return result, nil
	})
}

// lockBatchCandidates returns the selected packages that pass the batch rules, and the refusals of
// the others.
func lockBatchCandidates(tx *gorm.DB, input BatchStatusInput) ([]Package, []Failure, error) {
	query, err := input.buildQuery(tx)
	if err != nil {
		return nil, nil, err
	}
	packages, err := LockPackages(query)
	if err != nil {
		return nil, nil, err
	}
	isDispatched, err := findDispatched(tx, packages)
	if err != nil {
		return nil, nil, err
	}
	var candidates []Package
	var refused BatchResult
	for _, pkg := range packages {
		if refusal := input.checkBatchRules(pkg, input.Status, isDispatched[pkg.ID]); refusal != nil {
			refused.Record(pkg, refusal)
		} else {
			candidates = append(candidates, pkg)
		}
	}
	refused.RecordMissing(input.PackageIDs, packages)
	return candidates, refused.Failures, nil
}
