package account

import (
	"regexp"

	"github.com/nyaruka/phonenumbers"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/userinput"
)

const localPhoneDigitCount = 7

var trnPattern = regexp.MustCompile(`^(\d{9})?$`)

// parsePhone returns text in E.164. A number without a country code is read as dialled in Jamaica.
func parsePhone(text string) (string, error) {
	if len(phonenumbers.NormalizeDigitsOnly(text)) == localPhoneDigitCount {
		return "", apperror.NewInvalidField("phone", "Add the area code, such as 876 or 658.")
	}
	number, err := phonenumbers.Parse(text, "JM")
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.NewInvalidField("phone", "Enter a phone number like 876-555-0142.")
	}
	if number.GetExtension() != "" {
		return "", apperror.NewInvalidField("phone", "Enter a direct number, without an extension.")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// parseTRN returns the nine digits of a Taxpayer Registration Number, or "" for empty text.
func parseTRN(text string) (string, error) {
	trn := userinput.CompactIdentifier(text)
	if !trnPattern.MatchString(trn) {
		return "", apperror.NewInvalidField("trn", "A TRN has nine digits, like 123-456-789.")
	}
	return trn, nil
}
