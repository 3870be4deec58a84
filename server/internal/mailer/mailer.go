// Package mailer sends plain-text mail by SMTP.
package mailer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTP sends mail through one server.
type SMTP struct {
	client *mail.Client
	from   string
}

// NewSMTP parses smtpURL, which is smtp://[user:password@]host[:port] for mandatory STARTTLS, the
// same with ?tls=none for no encryption, or smtps://… for implicit TLS.
func NewSMTP(smtpURL, from string) (*SMTP, error) {
	serverURL, err := url.Parse(smtpURL)
	if err != nil || defaultPortByScheme[serverURL.Scheme] == "" {
		// The parse error is dropped because it quotes the password.
		return nil, errors.New("SMTP_URL must be a valid smtp:// or smtps:// URL")
	}
	if err := mail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	client, err := mail.NewClient(serverURL.Hostname(), buildOptions(serverURL)...)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_URL: %w", err)
	}
	return &SMTP{client: client, from: from}, nil
}

// SendMail delivers one message to recipient.
func (s *SMTP) SendMail(ctx context.Context, recipient, subject, body string) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return err
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)
	return s.client.DialAndSendWithContext(ctx, message)
}

func buildOptions(serverURL *url.URL) []mail.Option {
	port, _ := strconv.Atoi(cmp.Or(serverURL.Port(), defaultPortByScheme[serverURL.Scheme]))
	options := []mail.Option{mail.WithPort(port)}
	if serverURL.Scheme == "smtps" {
		options = append(options, mail.WithSSL())
	}
	if serverURL.Query().Get("tls") == "none" {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(serverURL.User.Username()), mail.WithPassword(password))
	}
	return options
}
