package apptest

import (
	"context"
	"slices"
	"sync"
)

// Mail is one recorded message.
type Mail struct {
	Recipient, Subject, Body string
}

// MailRecorder implements account.Mailer.
type MailRecorder struct {
	mutex sync.Mutex
	mails []Mail
}

// SendMail records a message.
func (r *MailRecorder) SendMail(_ context.Context, recipient, subject, body string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.mails = append(r.mails, Mail{Recipient: recipient, Subject: subject, Body: body})
	return nil
}

// ListMails waits for the mail that is being sent, and returns all of it, oldest first.
func (s *Server) ListMails() []Mail {
	s.App.Accounts.WaitForPendingMail()
	s.Mailer.mutex.Lock()
	defer s.Mailer.mutex.Unlock()
	return slices.Clone(s.Mailer.mails)
}
