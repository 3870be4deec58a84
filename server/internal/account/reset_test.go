package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"swallowtail/server/internal/apptest"
)

// No issued code has seven digits.
const wrongCode = "0000000"

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func requestResetCode(server *apptest.Server, email string) string {
	server.Anonymous.Post("/auth/reset-request", apptest.Fields{"email": email}).RequireSuccess()
	return resetCodePattern.FindString(lo.LastOrEmpty(server.ListMails()).Body)
}

func sendReset(server *apptest.Server, email, code string) apptest.Response {
	return server.Anonymous.Post("/auth/reset", apptest.Fields{"email": email, "code": code, "password": newPassword})
}

func sendWrongCodes(server *apptest.Server, email string, attemptCount int) {
	for range attemptCount {
		sendReset(server, email, wrongCode).RequireRefusal(http.StatusUnprocessableEntity)
	}
}

func exhaustDailyAttempts(server *apptest.Server, email string) {
	for range 2 {
		requestResetCode(server, email)
		sendWrongCodes(server, email, 5)
	}
}

func listResetColumn[Value any](t *testing.T, server *apptest.Server, column string) []Value {
	t.Helper()
	var values []Value
	require.NoError(t, server.App.DB.Table("password_resets").Pluck(column, &values).Error)
	return values
}

func TestMailedCodeSetsANewPassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email

	sendReset(server, email, requestResetCode(server, email)).RequireSuccess()

	assert.Equal(t, email, server.ListMails()[0].Recipient)
	sendLogin(server, email, newPassword).RequireSuccess()
}

func TestResetRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	sendReset(server, customer.User.Email, requestResetCode(server, customer.User.Email)).RequireSuccess()

	customer.Get("/me").RequireRefusal(http.StatusUnauthorized)
}

func TestResetAcceptsASpacedCodeAndAnUpperCaseEmail(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email

	code := requestResetCode(server, strings.ToUpper(email))

	sendReset(server, strings.ToUpper(email), code[:3]+" "+code[3:]).RequireSuccess()
}

func TestResetCodeIsStoredAsABcryptHash(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	code := requestResetCode(server, server.RegisterCustomer().User.Email)

	codeHash := listResetColumn[string](t, server, "code_hash")[0]
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)))
}

func TestResetCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email

	code := requestResetCode(server, email)
	sendReset(server, email, code).RequireSuccess()

	sendReset(server, email, code).RequireRefusal(http.StatusUnprocessableEntity)
}

func TestSimultaneousResetsUseTheCodeOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	code := requestResetCode(server, email)

	countByStatus := apptest.SendConcurrently(5, func(int) apptest.Response { return sendReset(server, email, code) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 4}, countByStatus)
}

func TestResetCodeIsValidJustUnder15Minutes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	code := requestResetCode(server, email)

	server.Clock.AdvanceTime(15*time.Minute - time.Second)

	sendReset(server, email, code).RequireSuccess()
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	code := requestResetCode(server, email)

	server.Clock.AdvanceTime(15 * time.Minute)

	assert.Contains(t, sendReset(server, email, code).RequireRefusal(http.StatusUnprocessableEntity).Fields["code"], "expired")
}

func TestFifthAttemptAtACodeCanSucceed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	code := requestResetCode(server, email)

	sendWrongCodes(server, email, 4)

	sendReset(server, email, code).RequireSuccess()
}

func TestSixthAttemptNeedsANewCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	code := requestResetCode(server, email)

	sendWrongCodes(server, email, 5)

	sendReset(server, email, code).RequireRefusal(http.StatusUnprocessableEntity)
	sendReset(server, email, requestResetCode(server, email)).RequireSuccess()
}

func TestEleventhAttemptOfADayWaitsForMidnightInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	exhaustDailyAttempts(server, email)

	server.Clock.SetTime("2027-01-06T23:59:00-05:00")
	code := requestResetCode(server, email)
	sendReset(server, email, code).RequireRefusal(http.StatusUnprocessableEntity)

	server.Clock.SetTime("2027-01-07T00:00:00-05:00")
	sendReset(server, email, code).RequireSuccess()
}

func TestSimultaneousAttemptsStayWithinBothLimits(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email

	for _, expectedAttemptCount := range []int{5, 5, 0} {
		requestResetCode(server, email)
		apptest.SendConcurrently(20, func(int) apptest.Response { return sendReset(server, email, wrongCode) })

		assert.Equal(t, []int{expectedAttemptCount}, listResetColumn[int](t, server, "code_attempt_count"))
	}
}

func TestResetRequestForAnUnknownEmailIsAcceptedAndMailsNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.Anonymous.Post("/auth/reset-request", apptest.Fields{"email": apptest.NewEmail()})

	assert.Equal(t, http.StatusAccepted, response.Status)
	assert.Empty(t, server.ListMails())
}

func TestResetAnswersTheSameForAnUnknownEmailAndAWrongCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	requestResetCode(server, email)

	known := sendReset(server, email, wrongCode).RequireRefusal(http.StatusUnprocessableEntity)
	unknown := sendReset(server, apptest.NewEmail(), wrongCode).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Equal(t, known, unknown)
}

func TestEmailChangeRevokesTheCodeMailedToTheOldAddress(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	code := requestResetCode(server, customer.User.Email)

	customer.Patch("/me", apptest.Fields{"email": "new@example.com", "currentPassword": apptest.Password}).RequireSuccess()

	sendReset(server, "new@example.com", code).RequireRefusal(http.StatusUnprocessableEntity)
}

func TestPasswordChangeRevokesTheResetCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	code := requestResetCode(server, customer.User.Email)

	changePassword(customer, apptest.Password).RequireSuccess()

	sendReset(server, customer.User.Email, code).RequireRefusal(http.StatusUnprocessableEntity)
}

func TestCleanupDeletesTheResetCodesOfEarlierDays(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	requestResetCode(server, server.RegisterCustomer().User.Email)
	server.Clock.AdvanceTime(24 * time.Hour)

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	assert.Empty(t, listResetColumn[string](t, server, "code_hash"))
}

func TestCleanupKeepsTheDailyAttemptCount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	email := server.RegisterCustomer().User.Email
	exhaustDailyAttempts(server, email)
	server.Clock.AdvanceTime(time.Hour)

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	sendReset(server, email, requestResetCode(server, email)).RequireRefusal(http.StatusUnprocessableEntity)
}
