package database_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/database"
)

type numberRow struct{ Parity, Number int }

// listPages pages through the numbers from 1 to rowCount, two at a time, ordered by parity first.
func listPages(t *testing.T, rowCount int, isDescending bool) (pages [][]numberRow) {
	t.Helper()
	db := openEmptyDatabase(t)
	key := database.SortKey[numberRow]{
		Columns: []string{"parity", "number"}, Descending: isDescending,
		GetValues: func(row numberRow) []string { return []string{strconv.Itoa(row.Parity), strconv.Itoa(row.Number)} },
	}
	for cursor := new(""); cursor != nil; {
		query := db.Table("(SELECT number % 2 AS parity, number FROM generate_series(1, ?) AS number) AS numbers", rowCount)
		page, err := database.FindPage(query, key, database.PageRequest{Cursor: *cursor, Limit: 2})
		require.NoError(t, err)
		pages, cursor = append(pages, page.Items), page.NextCursor
	}
	return pages
}

func TestPagesContinueInsideRowsWithEqualFirstColumn(t *testing.T) {
	t.Parallel()

	assert.Equal(t, [][]numberRow{{{0, 2}, {0, 4}}, {{1, 1}, {1, 3}}, {{1, 5}}}, listPages(t, 5, false))
}

func TestDescendingPagesReverseEveryColumn(t *testing.T) {
	t.Parallel()

	assert.Equal(t, [][]numberRow{{{1, 5}, {1, 3}}, {{1, 1}, {0, 4}}, {{0, 2}}}, listPages(t, 5, true))
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	t.Parallel()

	assert.Len(t, listPages(t, 2, false), 1)
}
