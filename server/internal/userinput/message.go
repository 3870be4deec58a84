package userinput

import (
	"reflect"
	"strconv"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// The messages that other packages also put beside a field.
const (
	RequiredMessage     = "This is required."
	InvalidValueMessage = "This value isn't valid."
)

var printer = message.NewPrinter(language.English)

// FormatInteger returns value with thousands separators.
func FormatInteger(value int64) string {
	return printer.Sprintf("%d", value)
}

func describeFieldError(fieldError validator.FieldError) string {
	limit, _ := strconv.Atoi(fieldError.Param())
	switch fieldError.ActualTag() {
	case "required", "required_if", "required_with", "required_without":
		return RequiredMessage
	case "email":
		return "Enter an e-mail address like name@example.com."
	case "date":
		return "Choose a valid date."
	case "parish":
		return "Choose one of the 14 parishes."
	case "oneof":
		return "Choose one of the options."
	case "unique":
		return "Each item can appear only once."
	case "gt":
		return printer.Sprintf("Enter a number greater than %d.", limit)
	case "gte":
		return printer.Sprintf("Enter %d or more.", limit)
	case "lte":
		return printer.Sprintf("Enter %d or less.", limit)
	case "min":
		if limit == 1 {
			return RequiredMessage
		}
		return printer.Sprintf("Use at least %d characters.", limit)
	case "max":
		if fieldError.Kind() == reflect.Slice {
			return printer.Sprintf("The limit is %d items.", limit)
		}
		return printer.Sprintf("Use %d characters or fewer.", limit)
	case "max_bytes":
		return printer.Sprintf("Use %d characters or fewer. Accents and emoji count as more than one.", limit)
	default:
		return InvalidValueMessage
	}
}
