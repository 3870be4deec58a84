package userinput

import (
	"reflect"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"swallowtail/server/internal/apperror"
)

// CompactIdentifier reduces a typed, pasted or scanned identifier to its significant characters:
// Unicode NFKC, upper case, and no spaces, dashes, control or format characters.
func CompactIdentifier(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cc, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(text))
}

// SplitWords returns the words of a search. An apostrophe separates words, so that the straight
// and the typographic one, which phone keyboards substitute, find the same rows.
func SplitWords(search string) []string {
	return strings.FieldsFunc(norm.NFKC.String(search), func(character rune) bool {
		return isInvisible(character) || strings.ContainsRune("'’,", character)
	})
}

// IsStorable reports whether PostgreSQL accepts text: valid UTF-8 with no NUL character.
func IsStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// trimStrings trims every string reachable from value, except in fields tagged `trim:"false"`,
// and refuses text that PostgreSQL cannot store.
func trimStrings(value reflect.Value, fieldName string) error {
	switch value.Kind() {
	case reflect.String:
		if !IsStorable(value.String()) {
			return apperror.NewInvalidField(fieldName, "This text has a character that we can’t save. Type it again.")
		}
		value.SetString(strings.TrimFunc(value.String(), isInvisible))
	case reflect.Pointer:
		return trimStrings(value.Elem(), fieldName)
	case reflect.Slice:
		for index := range value.Len() {
			if err := trimStrings(value.Index(index), fieldName); err != nil {
				return err
			}
		}
	case reflect.Struct:
		for field, fieldValue := range value.Fields() {
			if field.Tag.Get("trim") == "false" {
				continue
			}
			if err := trimStrings(fieldValue, getFieldName(field)); err != nil {
				return err
			}
		}
	}
	return nil
}

// isInvisible also matches the direction marks and zero-width spaces that surround pasted text.
func isInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Bidi_Control) || character == '\u200b' || character == '\ufeff'
}
