package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
)

func TestNormalizeNumber(t *testing.T) {
	t.Parallel()
	cases := []struct {
		text, expected string
		isValid        bool
	}{
		{"SJ104233", "SJ104233", true},
		{"sj 104233", "SJ104233", true},
		{"SJ-104233", "SJ104233", true},
		{"104233", "SJ104233", true},
		{"#SJ 104 233", "SJ104233", true},
		{"ＳＪ１０４２３３", "SJ104233", true},
		{"sj 10423", "SJ10423", false},
		{"SJ1042335", "SJ1042335", false},
		{"", "", false},
	}
	for _, testCase := range cases {
		accountNumber, isValid := account.NormalizeNumber(testCase.text)

		assert.Equal(t, testCase.expected, accountNumber, "text %q", testCase.text)
		assert.Equal(t, testCase.isValid, isValid, "text %q", testCase.text)
	}
}
