package mailer_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"regexp"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/mailer"
)

const sender = "Swallowtail <no-reply@example.com>"

func sendMail(t *testing.T, smtpURL string) error {
	t.Helper()
	return lo.Must(mailer.NewSMTP(smtpURL, sender)).SendMail(t.Context(), "keisha@example.com", "Hello", "Good morning")
}

func withSMTPURL(smtpURL string) apptest.Option {
	return func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Mailer = lo.Must(mailer.NewSMTP(smtpURL, sender))
	}
}

func TestSMTPSchemeUpgradesToTLS(t *testing.T) {
	t.Parallel()
	address, inbox := startSMTPServer(t, startTLS)

	require.NoError(t, sendMail(t, "smtp://"+address))

	mail := <-inbox
	assert.True(t, mail.isEncrypted)
	assert.Equal(t, "keisha@example.com", mail.recipient)
	assert.Contains(t, mail.content, "Good morning")
}

func TestCredentialsOfTheURLAreSentOverTLS(t *testing.T) {
	t.Parallel()
	for scheme, mode := range map[string]encryption{"smtp": startTLS, "smtps": implicitTLS} {
		address, inbox := startSMTPServer(t, mode)

		require.NoError(t, sendMail(t, scheme+"://mailer:p%40ss@"+address), "scheme %s", scheme)

		mail := <-inbox
		assert.True(t, mail.isEncrypted, "scheme %s", scheme)
		assert.Equal(t, "mailer:p@ss", mail.credentials, "scheme %s", scheme)
	}
}

func TestServerWithoutTLSReceivesNothing(t *testing.T) {
	t.Parallel()
	address, inbox := startSMTPServer(t, noTLS)

	err := sendMail(t, "smtp://"+address)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, inbox)
}

func TestURLCanTurnTLSOff(t *testing.T) {
	t.Parallel()
	address, inbox := startSMTPServer(t, noTLS)

	require.NoError(t, sendMail(t, "smtp://"+address+"?tls=none"))

	assert.False(t, (<-inbox).isEncrypted)
}

func TestInvalidSettingIsNamedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	cases := []struct{ smtpURL, from, expected string }{
		{"https://mailer:secret@mail.example.com", sender, "SMTP_URL"},
		{"smtp://mailer:secret@mail.example.com:port", sender, "SMTP_URL"},
		{"smtp://mailer:secret@mail.example.com:70000", sender, "SMTP_URL"},
		{"smtp://mailer:secret@", sender, "SMTP_URL"},
		{"smtp://mailer:secret@mail.example.com", "Swallowtail", "MAIL_FROM"},
	}
	for _, testCase := range cases {
		_, err := mailer.NewSMTP(testCase.smtpURL, testCase.from)

		require.ErrorContains(t, err, testCase.expected, "URL %s", testCase.smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestResetCodeArrivesBySMTP(t *testing.T) {
	t.Parallel()
	address, inbox := startSMTPServer(t, startTLS)
	server := apptest.StartServer(t, withSMTPURL("smtp://"+address))
	email := server.RegisterCustomer().User.Email

	server.Anonymous.Post("/auth/reset-request", apptest.Fields{"email": email}).RequireSuccess()
	server.App.Accounts.WaitForPendingMail()

	require.Len(t, inbox, 1)
	code := regexp.MustCompile(`code is (\d{6})`).FindStringSubmatch((<-inbox).content)[1]
	server.Anonymous.Post("/auth/reset", apptest.Fields{"email": email, "code": code, "password": "a brand new password"}).RequireSuccess()
}

func TestMailServerThatIsDownIsLoggedAndChangesNoResponse(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	server := apptest.StartServer(t, withSMTPURL("smtp://"+startDisconnectingServer(t)))
	server.App.Accounts.Logger = slog.New(slog.NewTextHandler(&logOutput, nil))

	response := server.Anonymous.Post("/auth/reset-request", apptest.Fields{"email": server.Staff.User.Email})
	server.App.Accounts.WaitForPendingMail()

	assert.Equal(t, http.StatusAccepted, response.Status)
	assert.Contains(t, logOutput.String(), `level=ERROR msg="send reset mail"`)
}
