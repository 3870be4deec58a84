package parcel

import (
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/tracking"
	"swallowtail/server/internal/userinput"
)

// SearchFilter is the search field and filters of the package list. An empty field matches every package.
type SearchFilter struct {
	Search string `form:"q" validate:"max=200"`
	Origin string `form:"origin" validate:"omitempty,oneof=USA CN"`
	Mode   string `form:"mode" validate:"omitempty,oneof=air sea"`
	Tag    string `form:"tag" validate:"max=40"`
}

func (f SearchFilter) applyTo(query *gorm.DB, role account.Role) *gorm.DB {
	query = whereEqualIfSet(query, "origin", f.Origin)
	query = whereEqualIfSet(query, "mode", f.Mode)
	if f.Tag != "" {
		query = query.Where("lower(?) IN (SELECT lower(tag) FROM jsonb_array_elements_text(tags) AS tag)", normalizeTag(f.Tag))
	}
	if f.Search != "" {
		query = query.Where(buildSearchCondition(f.Search, role))
	}
	return query
}

// buildSearchCondition matches every word in the description or store, a part of the tracking
// number, or for staff the owner's account number. A customer's own would match all their packages.
func buildSearchCondition(search string, role account.Role) clause.Expression {
	wordMatch, numberMatch, accountMatch := gorm.Expr("false"), gorm.Expr("false"), gorm.Expr("false")
	for index, word := range userinput.SplitWords(search) {
		containsWord := gorm.Expr("description || ' ' || store ILIKE ?", database.BuildContainsPattern(word))
		if index > 0 {
			containsWord = gorm.Expr("? AND ?", wordMatch, containsWord)
		}
		wordMatch = containsWord
	}
	if number := tracking.Normalize(search); number != "" {
		numberMatch = buildNumberCondition(number)
	}
	if accountNumber, isValid := account.NormalizeNumber(search); isValid && role != account.RoleCustomer {
		accountMatch = gorm.Expr("user_id = (SELECT id FROM users WHERE users.account_number = ?)", accountNumber)
	}
	return gorm.Expr("((?) OR ? OR ?)", wordMatch, numberMatch, accountMatch)
}

// buildNumberCondition matches tracking numbers that contain part, through the trigram index when
// part is short, and otherwise through the index of six-character substrings.
func buildNumberCondition(part string) clause.Expr {
	if utf8.RuneCountInString(part) < 6 {
		return gorm.Expr("tracking_number LIKE ?", database.BuildContainsPattern(part))
	}
	return gorm.Expr("(strpos(tracking_number, ?) > 0 AND list_six_grams(tracking_number) @> ARRAY[right(?, 6)])", part, part)
}
