package tracking_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/tracking"
)

// The courier numbers and formats are from jkeen/tracking_number_data (MIT, Jeff Keen and
// contributors). The pairs, their typed variants and the TBA, SF and ZX numbers are model-written.
var matchingPairs = []struct{ name, typed, scanned, expected string }{
	{"USPS with ZIP", "9400 1112 0620 6406 2607 87", "420787459400111206206406260787", "9400111206206406260787"},
	{"USPS with scanner prefix", "9261290336128704042634", "]C142090245\x1d9261290336128704042634", "9261290336128704042634"},
	{"USPS with ZIP+4", "9261290113185417468510", "4201028200009261290113185417468510", "9261290113185417468510"},
	{"USPS with ambiguous ZIP", "9400111206206406260787", "4203316693019400111206206406260787", "9400111206206406260787"},
	{"FedEx 34 digits", "7790 1797 2697", "1001921334250001000300779017972697", "779017972697"},
	{"FedEx 34 digits starting 96", "776632517510", "9622001900000000000000776632517510", "776632517510"},
	{"FedEx 32 digits", "784917580286", "32971514560102447849175802862014", "784917580286"},
	{"FedEx Ground", "987654312345672", "9611020987654312345672", "987654312345672"},
	{"UPS in lower case", "1z 999 aa1 01 2345 6784", "1Z999AA10123456784", "1Z999AA10123456784"},
	{"direction marks and line ending", "\u202dTBA300123456789\u202c", "TBA300123456789\r\n", "TBA300123456789"},
	{"full-width characters", "ＳＦ１４０２８３７４６５０１９", "SF1402837465019", "SF1402837465019"},
	{"unknown format", "zx-4471-0093", "ZX44710093", "ZX44710093"},
}

func TestTypedAndScannedInputGiveTheSameNumber(t *testing.T) {
	t.Parallel()
	for _, pair := range matchingPairs {
		for _, input := range []string{pair.typed, pair.scanned} {
			number, err := tracking.Parse(input)

			require.NoError(t, err, pair.name)
			assert.Equal(t, pair.expected, number, "%s: %q", pair.name, input)
		}
	}
}

func TestCheckDigitSelectsTheLongerUSPSNumber(t *testing.T) {
	t.Parallel()
	// Its last 22 digits also look like a USPS number, but fail the check digit.
	const number = "92749400111206206406260783"

	assert.Equal(t, number, tracking.Normalize("42033166"+number))
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	t.Parallel()
	for input, expectedMessage := range map[string]string{
		"9.40011E+21":                          "A spreadsheet shortened this number",
		"9,40011e+21":                          "A spreadsheet shortened this number",
		"1E+21":                                "A spreadsheet shortened this number",
		"TBA300123456789\nTBA300123456790":     "two tracking numbers on separate lines",
		"TBA300123456789\rTBA300123456790":     "two tracking numbers on separate lines",
		"TBA300123456789\u2028TBA300123456790": "two tracking numbers on separate lines",
		" - \u200b":                            "Enter the tracking number",
		"]C1":                                  "Enter the tracking number",
	} {
		_, err := tracking.Parse(input)

		assert.ErrorContains(t, err, expectedMessage, "input %q", input)
	}
}

func TestParseAcceptsTheLetterEBetweenDigits(t *testing.T) {
	t.Parallel()
	number, err := tracking.Parse("1E23456789")

	require.NoError(t, err)
	assert.Equal(t, "1E23456789", number)
}

// The app sends a stored number back when it edits or searches, so normalizing must be idempotent.
func FuzzNormalize(f *testing.F) {
	for _, pair := range matchingPairs {
		f.Add(pair.typed)
		f.Add(pair.scanned)
	}
	f.Add("e \u0301")
	f.Fuzz(func(t *testing.T, text string) {
		number := tracking.Normalize(text)

		assert.Equal(t, number, tracking.Normalize(number))
		assert.Equal(t, number, tracking.Normalize("]C1 "+text+"\r\n"))
		assert.NotRegexp(t, `[\p{Z}\p{Pd}\p{Cc}\p{Cf}a-z]`, number)
		assert.True(t, utf8.ValidString(number))
	})
}
