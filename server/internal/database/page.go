package database

import (
	"cmp"
	"encoding/base64"
	"net/http"
	"strings"

	"github.com/jackc/pgerrcode"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
)

const (
	defaultPageSize = 20
	cursorSeparator = "|"
)

var errInvalidCursor = apperror.New(http.StatusBadRequest, "invalid_cursor", "This list is out of date. Refresh it.")

// PageRequest selects one page of a list.
type PageRequest struct {
	Cursor string `form:"cursor" validate:"max=500"`
	Limit  int    `form:"limit" validate:"gte=0,lte=100"`
}

// Page is a list response. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item  `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

// SortKey is a unique ordering of rows, for keyset pagination.
type SortKey[Row any] struct {
	Columns    []string
	Descending bool
	// GetValues returns the row's value of each of Columns, in PostgreSQL's text format.
	GetValues func(Row) []string
}

// FindPage returns the rows of query that follow request.Cursor in the order of key.
func FindPage[Row any](query *gorm.DB, key SortKey[Row], request PageRequest) (Page[Row], error) {
	query, err := key.seekAfter(query, request.Cursor)
	if err != nil {
		return Page[Row]{}, err
	}
	limit := cmp.Or(request.Limit, defaultPageSize)
	rows, err := FindRows[Row](query.Limit(limit + 1))
	if request.Cursor != "" && pgerrcode.IsDataException(getErrorCode(err)) {
		return Page[Row]{}, errInvalidCursor
	}
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, err
	}
	values := strings.Join(key.GetValues(rows[limit-1]), cursorSeparator)
	return Page[Row]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString([]byte(values)))}, err
}

func (key SortKey[Row]) seekAfter(query *gorm.DB, cursor string) (*gorm.DB, error) {
	direction, operator := " ASC", ">"
	if key.Descending {
		direction, operator = " DESC", "<"
	}
	for _, column := range key.Columns {
		query = query.Order(column + direction)
	}
	if cursor == "" {
		return query, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	values := strings.Split(string(decoded), cursorSeparator)
	if err != nil || len(values) != len(key.Columns) {
		return nil, errInvalidCursor
	}
	return query.Where("("+strings.Join(key.Columns, ", ")+") "+operator+" ?", values), nil
}
