package testsmtp

import (
	"io"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

type delivery struct {
	recipient string
	data      []byte
}

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	recipient       string
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		s.isAuthenticated = actualUsername == username && actualPassword == password
		if !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return s.server.getFailures().Sender
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return s.server.getFailures().Recipient
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	if err := s.server.getFailures().Data; err != nil {
		return err
	}
	s.server.addDelivery(delivery{recipient: s.recipient, data: data})
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error {
	return nil
}
