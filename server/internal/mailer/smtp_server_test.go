// The setting makes the roots of x509.SetFallbackRoots replace the system's, so that the mailer
// trusts the test certificate and needs no option for it.
//go:debug x509usefallbackroots=1

package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// loadTLSConfig borrows httptest's certificate, which is valid for 127.0.0.1.
var loadTLSConfig = sync.OnceValue(func() *tls.Config {
	httpServer := httptest.NewTLSServer(nil)
	defer httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: httpServer.TLS.Certificates}
})

type encryption int

const (
	noTLS encryption = iota
	startTLS
	implicitTLS
)

type receivedMail struct {
	credentials, recipient, content string
	isEncrypted                     bool
}

// startSMTPServer returns the address of a server on loopback, and the channel of the mail it accepts.
func startSMTPServer(t *testing.T, mode encryption) (string, <-chan receivedMail) {
	t.Helper()
	inbox := make(chan receivedMail, 10)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{connection: connection, inbox: inbox}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if mode != noTLS {
		server.TLSConfig = loadTLSConfig()
	}
	if mode == implicitTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return listener.Addr().String(), inbox
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	connection *smtp.Conn
	inbox      chan<- receivedMail
	mail       receivedMail
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.mail.credentials = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mail.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.mail.content = string(content)
	_, s.mail.isEncrypted = s.connection.TLSConnectionState()
	s.inbox <- s.mail
	return err
}

// startDisconnectingServer returns the address of a server that closes its connection unanswered.
// A closed port would not do: another test could bind it.
func startDisconnectingServer(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			_ = connection.Close()
		}
	}()
	return listener.Addr().String()
}
