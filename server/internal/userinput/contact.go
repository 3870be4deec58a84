package userinput

import (
	"regexp"

	"github.com/go-playground/validator/v10"
	"github.com/nyaruka/phonenumbers"
	"github.com/samber/lo"
)

const (
	// A number without a country code is read as dialled in Jamaica.
	defaultPhoneRegion   = "JM"
	localPhoneDigitCount = 7
)

var trnPattern = regexp.MustCompile(`^(\d{9})?$`)

// NormalizePhone returns the E.164 form of text, which must have passed the "phone" validation.
func NormalizePhone(text string) string {
	return phonenumbers.Format(lo.Must(phonenumbers.Parse(text, defaultPhoneRegion)), phonenumbers.E164)
}

func hasAreaCode(field validator.FieldLevel) bool {
	return len(phonenumbers.NormalizeDigitsOnly(field.Field().String())) != localPhoneDigitCount
}

func isPhoneNumber(field validator.FieldLevel) bool {
	number, err := phonenumbers.Parse(field.Field().String(), defaultPhoneRegion)
	return err == nil && phonenumbers.IsValidNumber(number)
}

func hasNoExtension(field validator.FieldLevel) bool {
	number, err := phonenumbers.Parse(field.Field().String(), defaultPhoneRegion)
	return err == nil && number.GetExtension() == ""
}

// isTRN accepts a Taxpayer Registration Number, and the empty text that removes one.
func isTRN(field validator.FieldLevel) bool {
	return trnPattern.MatchString(CompactIdentifier(field.Field().String()))
}
