package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/httpapi"
)

const (
	requestLimit      = 5
	maxFailureCount   = 10
	maxResetMailCount = 5
)

func startLimitedServer(t *testing.T, limits httpapi.RateLimitConfig, trustedProxies ...string) *apptest.Server {
	t.Helper()
	return apptest.StartServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.RateLimits, config.TrustedProxies = limits, trustedProxies
	})
}

func forwardFor(client *apptest.Client, addresses string) *apptest.Client {
	return client.WithHeader("X-Forwarded-For", addresses)
}

func assertRateLimited(t *testing.T, response apptest.Response) {
	t.Helper()
	assert.Equal(t, "rate_limited", response.RequireRefusal(http.StatusTooManyRequests).Code)
	assert.Regexp(t, `^[1-9]\d{0,2}$`, response.Header.Get("Retry-After"))
}

func TestResponsesStateTheDefaultRateLimits(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.Equal(t, "10000", server.Staff.Get("/me").Header.Get("X-RateLimit-Limit"))
	assert.Equal(t, "30000", server.Anonymous.Get("/branches").Header.Get("X-RateLimit-Limit"))
	assert.Equal(t, "600", server.Anonymous.Post("/auth/register", fields{}).Header.Get("X-RateLimit-Limit"))
}

func TestRequestsAreLimitedPerSession(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{RequestsPerSession: requestLimit})

	for range requestLimit {
		server.Staff.Get("/me").RequireSuccess()
	}

	assertRateLimited(t, server.Staff.Get("/packages"))
	server.LogIn(server.Staff.User.Email).Get("/packages").RequireSuccess()
}

func TestPublicRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{PublicRequestsPerAddress: requestLimit}, "127.0.0.1")
	client := forwardFor(server.Anonymous, "203.0.113.1")

	for range requestLimit {
		client.Get("/branches").RequireSuccess()
	}

	assertRateLimited(t, client.Get("/rate-cards"))
	forwardFor(server.Anonymous, "203.0.113.2").Get("/rate-cards").RequireSuccess()
}

func TestAuthRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{AuthRequestsPerAddress: requestLimit}, "127.0.0.1")
	client := forwardFor(server.Anonymous, "203.0.113.1")

	for range requestLimit {
		client.Post("/auth/register", server.BuildRegistration()).RequireSuccess()
	}

	for _, path := range []string{"/auth/register", "/auth/login", "/auth/reset-request", "/auth/reset"} {
		assertRateLimited(t, client.Post(path, fields{}))
	}
	client.Get("/branches").RequireSuccess()
}

func TestForwardedAddressIsIgnoredFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{PublicRequestsPerAddress: requestLimit})

	for range requestLimit {
		server.Anonymous.Get("/branches")
	}

	assertRateLimited(t, forwardFor(server.Anonymous, "203.0.113.1").Get("/branches"))
}

func TestOnlyTheAddressThatTheTrustedProxyAppendedCounts(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{PublicRequestsPerAddress: requestLimit}, "127.0.0.1")

	for range requestLimit {
		forwardFor(server.Anonymous, "203.0.113.1").Get("/branches")
	}

	assertRateLimited(t, forwardFor(server.Anonymous, "203.0.113.2, 203.0.113.1").Get("/branches"))
}

func TestRealIPHeaderIsIgnored(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, httpapi.RateLimitConfig{PublicRequestsPerAddress: requestLimit}, "127.0.0.1")

	for range requestLimit {
		server.Anonymous.Get("/branches")
	}

	assertRateLimited(t, server.Anonymous.WithHeader("X-Real-IP", "203.0.113.1").Get("/branches"))
}

func TestFailedLoginsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, email := range []string{server.Staff.User.Email, "unknown@example.com"} {
		for range maxFailureCount {
			server.Anonymous.Post("/auth/login", fields{"email": email, "password": "wrong"}).RequireRefusal(http.StatusUnauthorized)
		}

		assertRateLimited(t, server.Anonymous.Post("/auth/login", fields{"email": " " + strings.ToUpper(email), "password": apptest.Password}))
	}
	assert.NotEmpty(t, server.LogIn(server.Admin.User.Email).Token)
}

func TestSuccessfulLoginsAreNotCountedAsFailures(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for range maxFailureCount + 1 {
		assert.NotEmpty(t, server.LogIn(server.Staff.User.Email).Token)
	}
}

func TestPasswordResetClearsFailedLogins(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	f := fixture{Server: server, owner: server.RegisterCustomer()}
	for range maxFailureCount {
		server.Anonymous.Post("/auth/login", fields{"email": f.owner.User.Email, "password": "wrong"})
	}

	server.Anonymous.Post("/auth/reset", f.buildPasswordReset().withField("password", apptest.Password).fields).RequireSuccess()

	assert.NotEmpty(t, server.LogIn(f.owner.User.Email).Token)
}

func TestWrongCurrentPasswordsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	change := fields{"currentPassword": "wrong", "newPassword": "another password"}

	for range maxFailureCount {
		server.Staff.Post("/me/password", change).RequireRefusal(http.StatusForbidden)
	}

	assertRateLimited(t, server.Staff.Post("/me/password", change))
	assertRateLimited(t, server.Staff.Patch("/me", fields{"email": apptest.NewEmail(), "currentPassword": "wrong"}))
	server.Staff.Patch("/me", fields{"fullName": "Andre Campbell"}).RequireSuccess()
	server.Admin.Post("/me/password", change).RequireRefusal(http.StatusForbidden)
}

func TestResetMailsAreLimitedPerEmail(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, email := range []string{server.Staff.User.Email, "unknown@example.com"} {
		for range maxResetMailCount {
			server.Anonymous.Post("/auth/reset-request", fields{"email": email}).RequireSuccess()
		}

		assertRateLimited(t, server.Anonymous.Post("/auth/reset-request", fields{"email": strings.ToUpper(email)}))
	}
	assert.Len(t, server.ListMails(), maxResetMailCount)
}
