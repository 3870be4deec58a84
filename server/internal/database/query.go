package database

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Row locks, for gorm.DB.Clauses. ForUpdate leaves the row's key free, so that it does not block
// inserts that refer to the row; ForDelete blocks those too.
var (
	ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	ForDelete = clause.Locking{Strength: clause.LockingStrengthUpdate}
	ForShare  = clause.Locking{Strength: clause.LockingStrengthShare}
)

// NewID returns a UUIDv7. Ids sort by creation time, so lists order and paginate by id.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// SelectSQL is a SELECT list for gorm.DB.Clauses. gorm.DB.Select would first try a long list as a
// field name, which takes as long as scanning a row.
func SelectSQL(columns string) clause.Select {
	return clause.Select{Columns: []clause.Column{{Name: columns, Raw: true}}}
}

// RunInTransaction commits when operation returns a nil error, and rolls back otherwise.
func RunInTransaction[Result any](
	ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) (Result, error),
) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// FindRow returns the first row of query, or errNotFound when it has none.
func FindRow[Row any](query *gorm.DB, errNotFound error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, errNotFound
	}
	return row, err
}

// FindRows returns the rows of query. The slice is never nil, so it encodes as a JSON array.
func FindRows[Row any](query *gorm.DB) ([]Row, error) {
	rows := []Row{}
	err := query.Find(&rows).Error
	return rows, err
}

// CountRows returns the number of rows of query.
func CountRows(query *gorm.DB) (int, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return int(rowCount), err
}

// RequireAffectedRow returns the error of a write, or errNoRow when the write matched no row.
func RequireAffectedRow(result *gorm.DB, errNoRow error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return errNoRow
	}
	return result.Error
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text literally, at any position.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
