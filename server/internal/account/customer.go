package account

import (
	"context"
	"regexp"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

// Customer is the part of a user that accompanies a package, a delivery request or a thread.
type Customer struct {
	ID            uuid.UUID `json:"id"`
	AccountNumber string    `json:"accountNumber"`
	FullName      string    `json:"fullName"`
	CompanyName   string    `json:"companyName"`
	AccountType   Type      `json:"accountType"`
	Phone         string    `json:"phone"`
}

// CustomerJSON is the SQL expression that encodes a row of users as a Customer.
const CustomerJSON = `json_build_object(
	'id', users.id, 'accountNumber', users.account_number, 'fullName', users.full_name,
	'companyName', users.company_name, 'accountType', users.account_type, 'phone', users.phone)`

// CustomerFilter selects a page of customers.
type CustomerFilter struct {
	database.PageRequest
	Search string `form:"q" validate:"max=200"`
}

// ErrCustomerNotFound is returned when no customer has the given id or account number.
var ErrCustomerNotFound = apperror.NewNotFound("We couldn’t find this customer.")

// A part of a phone or account number, once compacted.
var numberSearchPattern = regexp.MustCompile(`^(SJ)?[+(.)]*\d[\d(.)]*$`)

var newestCustomerFirst = database.SortKey[User]{
	Columns: []string{"id"}, Descending: true,
	GetValues: func(user User) []string { return []string{user.ID.String()} },
}

// ListCustomers returns the customers whose account number, name, company, phone or e-mail contain
// every search term.
func (s *Service) ListCustomers(ctx context.Context, filter CustomerFilter) (database.Page[User], error) {
	query := queryCustomers(s.DB.WithContext(ctx))
	for _, term := range splitSearchTerms(filter.Search) {
		query = query.Where("search_text ILIKE ?", database.BuildContainsPattern(term))
	}
	return database.FindPage(query, newestCustomerFirst, filter.PageRequest)
}

// GetCustomerProfile returns a customer's whole profile.
func (s *Service) GetCustomerProfile(ctx context.Context, userID uuid.UUID) (User, error) {
	return database.FindRow[User](queryCustomers(s.DB.WithContext(ctx)).Where("id = ?", userID), ErrCustomerNotFound)
}

// FindCustomer returns the customer with userID.
func FindCustomer(db *gorm.DB, userID uuid.UUID) (Customer, error) {
	return database.FindRow[Customer](queryCustomers(db).Where("id = ?", userID), ErrCustomerNotFound)
}

// FindCustomerByNumber returns the customer with the normalized accountNumber.
func FindCustomerByNumber(db *gorm.DB, accountNumber string) (Customer, error) {
	return database.FindRow[Customer](queryCustomers(db).Where("account_number = ?", accountNumber), ErrCustomerNotFound)
}

func queryCustomers(db *gorm.DB) *gorm.DB {
	return db.Table("users").Where("role = 'customer'")
}

func splitSearchTerms(search string) []string {
	compacted := userinput.CompactIdentifier(search)
	if match := numberSearchPattern.FindStringSubmatch(compacted); match != nil {
		return []string{match[1] + phonenumbers.NormalizeDigitsOnly(compacted)}
	}
	return userinput.SplitWords(search)
}
