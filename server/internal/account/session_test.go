package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

const sessionLifetime = 90 * 24 * time.Hour

func sendLogin(server *apptest.Server, email, password string) apptest.Response {
	return server.Anonymous.Post("/auth/login", apptest.Fields{"email": email, "password": password})
}

func TestLoginIgnoresTheCaseAndSpacesOfTheEmail(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer(apptest.Fields{"email": "keisha@example.com"})

	login := apptest.Decode[account.Login](sendLogin(server, " Keisha@Example.com ", apptest.Password))

	assert.Equal(t, customer.User.ID, login.User.ID)
}

func TestLoginAnswersTheSameForAnUnknownEmailAndAWrongPassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	wrongPassword := sendLogin(server, customer.User.Email, "not the password").RequireRefusal(http.StatusUnauthorized)
	unknownEmail := sendLogin(server, apptest.NewEmail(), apptest.Password).RequireRefusal(http.StatusUnauthorized)

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSpacesAroundAPasswordAreSignificant(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	email := server.RegisterCustomer(apptest.Fields{"password": " padded password "}).User.Email

	sendLogin(server, email, "padded password").RequireRefusal(http.StatusUnauthorized)
	sendLogin(server, email, " padded password ").RequireSuccess()
}

func TestLoginRefusesTextAppendedToA72BytePassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	password := strings.Repeat("a", 72)
	email := server.RegisterCustomer(apptest.Fields{"password": password}).User.Email

	sendLogin(server, email, password+"b").RequireRefusal(http.StatusUnauthorized)
	sendLogin(server, email, password).RequireSuccess()
}

func TestLogoutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	phone := server.RegisterCustomer()
	tablet := server.LogIn(phone.User.Email)

	phone.Post("/auth/logout", nil).RequireSuccess()

	phone.Get("/me").RequireRefusal(http.StatusUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestSessionExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Clock.AdvanceTime(sessionLifetime - time.Second)
	customer.Get("/me").RequireSuccess()

	server.Clock.AdvanceTime(time.Second)
	customer.Get("/me").RequireRefusal(http.StatusUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(customer.Token, &claims)
	require.NoError(t, err)

	customer.Token = lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret")))

	customer.Get("/me").RequireRefusal(http.StatusUnauthorized)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Clock.AdvanceTime(sessionLifetime)
	customer := server.RegisterCustomer()

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	var userIDs []uuid.UUID
	require.NoError(t, server.App.DB.Table("sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []uuid.UUID{customer.User.ID}, userIDs)
}
