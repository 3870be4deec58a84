package tracking

import "regexp"

// In each pattern the group is the tracking number.
var barcodePatterns = []*regexp.Regexp{
	regexp.MustCompile(`^420\d{9}(9[1-5](?:\d{20}|\d{24}))$`), // USPS, ZIP+4
	regexp.MustCompile(`^420\d{5}(9[1-5](?:\d{20}|\d{24}))$`), // USPS, ZIP
	regexp.MustCompile(`^\d{22}(\d{12})$`),                    // FedEx, 34 digits
	regexp.MustCompile(`^3\d{15}(\d{12})\d{4}$`),              // FedEx, 32 digits
	regexp.MustCompile(`^96\d{5}(\d{15})$`),                   // FedEx Ground
}

// extractFromBarcode applies the first pattern that matches. A 34-digit USPS barcode can match
// with either ZIP length; the split whose check digit is valid wins.
func extractFromBarcode(barcode string) string {
	var candidates []string
	for _, pattern := range barcodePatterns {
		if match := pattern.FindStringSubmatch(barcode); match != nil {
			candidates = append(candidates, match[1])
		}
	}
	for _, candidate := range candidates {
		if uspsNumberPattern.MatchString(candidate) && hasValidUSPSCheckDigit(candidate) {
			return candidate
		}
	}
	if len(candidates) > 0 {
		return candidates[0]
	}
	return barcode
}

// hasValidUSPSCheckDigit checks modulo 10, with weights 1 and 3 alternating from the last digit.
func hasValidUSPSCheckDigit(digits string) bool {
	sum := 0
	for index, digit := range digits {
		weight := 1
		if (len(digits)-index)%2 == 0 {
			weight = 3
		}
		sum += weight * int(digit-'0')
	}
	return sum%10 == 0
}
