package userinput_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/userinput"
)

type form struct {
	Name     *string  `json:"name" validate:"omitnil,min=1,max=5"`
	Password *string  `json:"password" validate:"omitnil,password" trim:"false"`
	Phone    *string  `json:"phone" validate:"omitnil,phone"`
	TRN      string   `json:"trn" validate:"trn"`
	Date     string   `json:"date" validate:"omitempty,date"`
	Parish   string   `json:"parish" validate:"omitempty,parish"`
	Weight   *float64 `json:"weight" validate:"omitnil,cargo_weight_lb"`
	Fee      int      `json:"fee" validate:"gte=0"`
	Tags     []string `json:"tags" validate:"max=2,dive,max=4"`
}

func requireFieldMessages(t *testing.T, input form) map[string]string {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, userinput.Validate(&input), &refusal)
	return refusal.Fields
}

func TestInvalidFieldGetsAMessageThatNamesTheCause(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		input           form
		field, expected string
	}{
		"blank text":          {form{Name: new(" \t")}, "name", "This is required."},
		"long text":           {form{Name: new("abcdef")}, "name", "Use 5 characters or fewer."},
		"NUL character":       {form{Name: new("a\x00")}, "name", "a character that we can’t save"},
		"invalid UTF-8":       {form{Tags: []string{"\xff"}}, "tags", "a character that we can’t save"},
		"short password":      {form{Password: new("1234567")}, "password", "Use at least 8 characters."},
		"74-byte password":    {form{Password: new(strings.Repeat("é", 37))}, "password", "Accents and emoji count as more than one."},
		"empty phone":         {form{Phone: new("")}, "phone", "This is required."},
		"seven-digit phone":   {form{Phone: new("555-0142")}, "phone", "Add the area code"},
		"incomplete phone":    {form{Phone: new("876-555-014")}, "phone", "Enter a phone number like"},
		"phone extension":     {form{Phone: new("876-555-0142 ext 12")}, "phone", "without an extension"},
		"eight-digit TRN":     {form{TRN: "123-456-78"}, "trn", "nine digits"},
		"nonexistent date":    {form{Date: "2027-02-29"}, "date", "Choose a valid date."},
		"year 0":              {form{Date: "0000-01-01"}, "date", "Choose a valid date."},
		"unknown parish":      {form{Parish: "Portmore"}, "parish", "Choose one of the 14 parishes."},
		"zero weight":         {form{Weight: new(0.0)}, "weight", "Enter a number greater than 0."},
		"weight over limit":   {form{Weight: new(1e300)}, "weight", "Enter 100,000 or less."},
		"negative amount":     {form{Fee: -1}, "fee", "Enter 0 or more."},
		"long list":           {form{Tags: []string{"a", "b", "c"}}, "tags", "The limit is 2 items."},
		"long item of a list": {form{Tags: []string{"abcde"}}, "tags", "Use 4 characters or fewer."},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, requireFieldMessages(t, testCase.input)[testCase.field], testCase.expected)
		})
	}
}

func TestValidateTrimsEveryStringExceptPasswords(t *testing.T) {
	t.Parallel()
	input := form{Name: new("\u202a Ann\u00a0\u200b"), Tags: []string{" gift\n"}, Password: new(" password ")}

	require.NoError(t, userinput.Validate(&input))

	assert.Equal(t, form{Name: new("Ann"), Tags: []string{"gift"}, Password: new(" password ")}, input)
}

func TestPhoneIsAcceptedAsTypedAndNormalizedToE164(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"876-555-0142":                  "+18765550142",
		"876.555.0142":                  "+18765550142",
		"1 876 555 0142":                "+18765550142",
		"\u202a+1 (876) 555‑0142\u202c": "+18765550142",
		"(658) 555 0142":                "+16585550142",
		"+1 305 555 0142":               "+13055550142",
		"+44 20 7946 0142":              "+442079460142",
	} {
		input := form{Phone: &text}

		require.NoError(t, userinput.Validate(&input), "text %q", text)
		assert.Equal(t, expected, userinput.NormalizePhone(*input.Phone))
	}
}
