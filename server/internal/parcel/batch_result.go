package parcel

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/apperror"
)

// BatchResult reports an operation on many packages.
type BatchResult struct {
	UpdatedIDs []uuid.UUID `json:"updatedIds"`
	Failures   []Failure   `json:"failures"`
}

// Failure is the refusal of one package of a batch.
type Failure struct {
	PackageID      uuid.UUID `json:"packageId"`
	TrackingNumber string    `json:"trackingNumber"`
	Code           string    `json:"code"`
	Message        string    `json:"message"`
}

// NewBatchResult returns a result whose empty lists encode as JSON arrays.
func NewBatchResult() BatchResult {
	return BatchResult{UpdatedIDs: []uuid.UUID{}, Failures: []Failure{}}
}

// Record lists pkg as updated when refusal is nil, and as a failure otherwise.
func (r *BatchResult) Record(pkg Package, refusal *apperror.Error) {
	if refusal == nil {
		r.UpdatedIDs = append(r.UpdatedIDs, pkg.ID)
		return
	}
	r.Failures = append(r.Failures, Failure{
		PackageID: pkg.ID, TrackingNumber: pkg.TrackingNumber, Code: refusal.Code, Message: refusal.Message,
	})
}

// RecordMissing lists as a failure each of requestedIDs that is not among foundPackages.
func (r *BatchResult) RecordMissing(requestedIDs []uuid.UUID, foundPackages []Package) {
	for _, packageID := range lo.Without(lo.Uniq(requestedIDs), ListIDs(foundPackages)...) {
		r.Record(Package{ID: packageID}, ErrNotFound)
	}
}
