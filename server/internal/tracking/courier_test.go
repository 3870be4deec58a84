package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/tracking"
)

func TestDetectCourier(t *testing.T) {
	t.Parallel()
	for number, expectedCourier := range map[string]string{
		"1Z999AA10123456784":     "UPS",
		"9400111206206406260787": "USPS",
		"LZ123456785US":          "USPS",
		"779017972697":           "FedEx",
		"987654312345672":        "FedEx",
		"TBA300123456789":        "Amazon",
		"3318810025":             "DHL",
		"JJD0099999999000000001": "DHL",
		"C11031500001879":        "OnTrac",
		"SF1402837465019":        "SF Express",
		"YT2312345678901234":     "YunExpress",
		"ZX44710093":             "",
	} {
		assert.Equal(t, expectedCourier, tracking.DetectCourier(number), number)
	}
}
