package userinput

import (
	"cmp"
	"reflect"
	"strconv"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// The messages that other packages also put beside a field.
const (
	RequiredMessage     = "This is required."
	InvalidValueMessage = "This value isn’t valid."
)

var fixedMessageByTag = map[string]string{
	"required":         RequiredMessage,
	"required_if":      RequiredMessage,
	"required_with":    RequiredMessage,
	"required_without": RequiredMessage,
	"email":            "Enter an e-mail address like name@example.com.",
	"area_code":        "Add the area code, such as 876 or 658.",
	"phone_number":     "Enter a phone number like 876-555-0142.",
	"no_extension":     "Enter a direct number, without an extension.",
	"trn":              "A TRN has nine digits, like 123-456-789.",
	"date":             "Choose a valid date.",
	"parish":           "Choose one of the 14 parishes.",
	"oneof":            "Choose one of the options.",
	"unique":           "Each item can appear only once.",
}

var printer = message.NewPrinter(language.English)

// FormatInteger returns value with thousands separators.
func FormatInteger(value int64) string {
	return printer.Sprintf("%d", value)
}

func describeFieldError(fieldError validator.FieldError) string {
	limit, _ := strconv.Atoi(fieldError.Param())
	switch fieldError.ActualTag() {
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
		return cmp.Or(fixedMessageByTag[fieldError.ActualTag()], InvalidValueMessage)
	}
}
