package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"swallowtail/server/internal/database"
)

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)
	var migrations errgroup.Group

	for range 3 {
		migrations.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, migrations.Wait())
}
