// Package userinput cleans and validates what users send, by the `validate` tags of an input struct.
package userinput

import (
	"cmp"
	"errors"
	"reflect"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"

	"swallowtail/server/internal/apperror"
)

// Parishes lists Jamaica's 14 parishes.
var Parishes = []string{
	"Kingston", "St. Andrew", "St. Thomas", "Portland", "St. Mary", "St. Ann", "Trelawny",
	"St. James", "Hanover", "Westmoreland", "St. Elizabeth", "Manchester", "Clarendon", "St. Catherine",
}

var structValidator = newValidator()

// Validate trims the strings of the struct that target points to, then checks its `validate` tags.
// It returns an *apperror.Error with a message for each invalid field.
func Validate(target any) error {
	if err := trimStrings(reflect.ValueOf(target), ""); err != nil {
		return err
	}
	err := structValidator.Struct(target)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	messages := map[string]string{}
	for _, fieldError := range fieldErrors {
		fieldName, _, _ := strings.Cut(fieldError.Field(), "[")
		messages[fieldName] = describeFieldError(fieldError)
	}
	if len(messages) == 1 {
		return apperror.NewInvalidFields(describeFieldError(fieldErrors[0]), messages)
	}
	return apperror.NewInvalidFields("Check the highlighted fields.", messages)
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getFieldName)
	if err := errors.Join(
		instance.RegisterValidation("date", isDate),
		instance.RegisterValidation("parish", isParish),
		instance.RegisterValidation("max_bytes", isWithinByteLimit),
		instance.RegisterValidation("area_code", hasAreaCode),
		instance.RegisterValidation("phone_number", isPhoneNumber),
		instance.RegisterValidation("no_extension", hasNoExtension),
		instance.RegisterValidation("trn", isTRN),
	); err != nil {
		panic(err)
	}
	instance.RegisterAlias("email_address", "max=254,email")
	instance.RegisterAlias("password", "min=8,max_bytes=72") // bcrypt reads 72 bytes.
	instance.RegisterAlias("phone", "min=1,max=40,area_code,phone_number,no_extension")
	instance.RegisterAlias("dimension_in", "gt=0,lte=1000")
	instance.RegisterAlias("cargo_weight_lb", "gt=0,lte=100000")
	instance.RegisterAlias("declared_value_usd", "gt=0,lte=10000000")
	instance.RegisterAlias("package_status", "oneof=prealerted received_warehouse in_transit arrived_jamaica "+
		"customs ready_for_pickup out_for_delivery delivered on_hold exception")
	return instance
}

func getFieldName(field reflect.StructField) string {
	return cmp.Or(field.Tag.Get("json"), strings.Split(field.Tag.Get("form"), ",")[0])
}

// isDate accepts YYYY-MM-DD from 1970 on. PostgreSQL would refuse year 0, which time.Parse accepts.
func isDate(field validator.FieldLevel) bool {
	midnight, err := time.Parse(time.DateOnly, field.Field().String())
	return err == nil && midnight.Unix() >= 0
}

func isParish(field validator.FieldLevel) bool {
	return slices.Contains(Parishes, field.Field().String())
}

func isWithinByteLimit(field validator.FieldLevel) bool {
	limit, err := strconv.Atoi(field.Param())
	return err == nil && field.Field().Len() <= limit
}
