package parcel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
)

func TestTagsAreTrimmedAndNotRepeated(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)

	pkg := annotatePackage(customer, customer.CreatePreAlert().ID, apptest.Fields{"tags": []string{" Shop  stock ", "", "shop stock", "Gift"}})

	assert.Equal(t, []string{"Shop stock", "Gift"}, pkg.Tags)
}

func TestAnnotationChangesOnlyTheFieldsThatAreSent(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	pkg := annotatePackage(customer, customer.CreatePreAlert().ID, apptest.Fields{"tags": []string{"Gift"}, "note": "For Mum"})

	pkg = annotatePackage(customer, pkg.ID, apptest.Fields{"tags": []string{}})

	assert.Empty(t, pkg.Tags)
	assert.Equal(t, "For Mum", pkg.Note)
}

func TestSummaryListsEachTagOnceWhateverTheFilter(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	annotatePackage(customer, customer.CreatePreAlert().ID, apptest.Fields{"tags": []string{"Work", "gift"}})
	annotatePackage(customer, customer.CreatePreAlert().ID, apptest.Fields{"tags": []string{"Work"}})

	assert.Equal(t, []string{"gift", "Work"}, getSummary(customer, "origin=CN").Tags)
}
