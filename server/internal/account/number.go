package account

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"

	"gorm.io/gorm"

	"swallowtail/server/internal/userinput"
)

const maxNumberAttemptCount = 100

var accountNumberPattern = regexp.MustCompile(`^#?(?:SJ)?#?(\d{6})$`)

// NormalizeNumber returns "SJ104233" for "sj 104233", "SJ-104233" and "104233". Any other text is
// only compacted, and isValid is false.
func NormalizeNumber(text string) (accountNumber string, isValid bool) {
	compacted := userinput.CompactIdentifier(text)
	if match := accountNumberPattern.FindStringSubmatch(compacted); match != nil {
		return "SJ" + match[1], true
	}
	return compacted, false
}

// reserveAccountNumber returns a random number that has never been issued.
func reserveAccountNumber(tx *gorm.DB) (string, error) {
	for range maxNumberAttemptCount {
		accountNumber := "SJ" + generateSixDigits()
		result := tx.Exec("INSERT INTO account_numbers VALUES (?) ON CONFLICT DO NOTHING", accountNumber)
		if result.Error != nil || result.RowsAffected == 1 {
			return accountNumber, result.Error
		}
	}
	return "", fmt.Errorf("no unused account number in %d attempts", maxNumberAttemptCount)
}

func generateSixDigits() string {
	value, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never fails.
	return fmt.Sprintf("%06d", value)
}
