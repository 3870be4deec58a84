// Package tracking normalizes courier tracking numbers and identifies their courier.
package tracking

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/userinput"
)

var (
	// The AIM symbology identifier that a scanner can prepend, such as "]C1".
	scannerPrefixPattern       = regexp.MustCompile(`^(\][A-Z][0-9])+`)
	spreadsheetNotationPattern = regexp.MustCompile(`^\d([.,]\d+E\+?|E\+)\d+$`)

	errEmpty           = apperror.NewInvalidField("trackingNumber", "Enter the tracking number.")
	errMultipleNumbers = apperror.NewInvalidField("trackingNumber",
		"This looks like two tracking numbers on separate lines. Enter one at a time.")
	errSpreadsheetNotation = apperror.NewInvalidField("trackingNumber",
		"A spreadsheet shortened this number. Copy the full number from the shop or courier.")
)

// Parse returns the normalized form of text, or an error when text is not one whole number.
func Parse(text string) (string, error) {
	number := Normalize(text)
	switch {
	case number == "":
		return "", errEmpty
	case countNonEmptyLines(text) > 1:
		return "", errMultipleNumbers
	case spreadsheetNotationPattern.MatchString(number):
		return "", errSpreadsheetNotation
	}
	return number, nil
}

// Normalize returns the number that the shop shows, for typed text or a label's longer barcode.
// Text of an unknown format is only compacted.
func Normalize(text string) string {
	// Removing a separator can put a letter next to its combining accent.
	compacted := norm.NFC.String(userinput.CompactIdentifier(text))
	return extractFromBarcode(scannerPrefixPattern.ReplaceAllString(compacted, ""))
}

func countNonEmptyLines(text string) int {
	lineCount := 0
	for line := range strings.FieldsFuncSeq(text, isLineBreak) {
		if userinput.CompactIdentifier(line) != "" {
			lineCount++
		}
	}
	return lineCount
}

// isLineBreak also matches the breaks that word processors and note apps put in copied text.
func isLineBreak(character rune) bool {
	return strings.ContainsRune("\n\r\v\f\u0085\u2028\u2029", character)
}
