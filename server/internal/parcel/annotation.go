package parcel

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
)

// AnnotationInput changes the fields that are not nil.
type AnnotationInput struct {
	Tags []string `json:"tags" validate:"max=20,dive,max=40"`
	Note *string  `json:"note" validate:"omitnil,max=2000"`
}

// Annotate sets the owner's tags and note.
func (s *Service) Annotate(ctx context.Context, customer account.User, packageID uuid.UUID, input AnnotationInput) (View, error) {
	return s.updatePackage(ctx, customer, packageID, func(_ *gorm.DB, pkg *Package) error {
		if input.Tags != nil {
			pkg.Tags = normalizeTags(input.Tags)
		}
		pkg.Note = lo.FromPtrOr(input.Note, pkg.Note)
		return nil
	})
}

// normalizeTags drops empty tags and those that repeat an earlier one in another letter case.
func normalizeTags(tags []string) []string {
	normalized := lo.Map(tags, func(tag string, _ int) string { return normalizeTag(tag) })
	return lo.UniqBy(lo.Compact(normalized), strings.ToLower)
}

func normalizeTag(tag string) string {
	return strings.Join(strings.Fields(tag), " ")
}
