package tracking

import "regexp"

var uspsNumberPattern = regexp.MustCompile(`^9[1-5](\d{20}|\d{24})$`)

var courierFormats = []struct {
	courier string
	pattern *regexp.Regexp
}{
	{"UPS", regexp.MustCompile(`^1Z[0-9A-Z]{16}$`)},
	{"USPS", uspsNumberPattern},
	{"USPS", regexp.MustCompile(`^[A-Z]{2}\d{9}US$`)},
	{"FedEx", regexp.MustCompile(`^(\d{12}|\d{15})$`)},
	{"Amazon", regexp.MustCompile(`^TB[ACM]\d{12}$`)},
	{"DHL", regexp.MustCompile(`^(\d{10}|J?JD\d{16,20}|GM\d{16,18})$`)},
	{"OnTrac", regexp.MustCompile(`^([CD]\d{14}|1LS[0-9A-Z]{12,})$`)},
	{"SF Express", regexp.MustCompile(`^SF\d{12,13}$`)},
	{"YunExpress", regexp.MustCompile(`^YT\d{16}$`)},
}

// DetectCourier returns the courier whose format the normalized number has, or "".
func DetectCourier(number string) string {
	for _, format := range courierFormats {
		if format.pattern.MatchString(number) {
			return format.courier
		}
	}
	return ""
}
