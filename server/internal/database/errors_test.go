package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/database"
)

func openEmptyDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), database.Config{URL: apptest.CreateDatabase(t), MaxConnectionCount: 3}, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestConnectionTerminatedDuringStatementIsTemporary(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)

	err := db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsTemporary(err), err)
}

func TestCommitOnTerminatedConnectionIsTemporary(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)

	err := db.Transaction(func(tx *gorm.DB) error {
		var processID int
		require.NoError(t, tx.Raw("SELECT pg_backend_pid()").Scan(&processID).Error)
		return db.Exec("SELECT pg_terminate_backend(?, ?)", processID, time.Minute.Milliseconds()).Error
	})

	assert.True(t, database.IsTemporary(err), err)
}

func TestCommitAfterContextEndedIsTemporary(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := db.WithContext(ctx).Transaction(func(*gorm.DB) error {
		cancel()
		apptest.WaitUntil(t, func() bool { return lo.Must(db.DB()).Stats().InUse == 0 })
		return nil
	})

	assert.True(t, database.IsTemporary(err), err)
}

func TestFailedStatementIsNotTemporary(t *testing.T) {
	t.Parallel()

	err := openEmptyDatabase(t).Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	assert.False(t, database.IsTemporary(err))
}
