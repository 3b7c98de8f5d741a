// Package testsmtp runs an SMTP server on loopback, with TLS and authentication.
package testsmtp

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"net/url"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/mail"
	"tenths/server/internal/testtls"
)

// The password needs percent-encoding in a URL.
const username, password = "tenths", "smtp p@ssword"

// Encryption is the form of TLS that a Server offers.
type Encryption int

// The forms of TLS.
const (
	StartTLS Encryption = iota
	ImplicitTLS
	NoTLS
)

// Server records the messages that it accepts.
type Server struct {
	// Config is a working configuration for this server.
	Config mail.SMTPConfig
	// Stop closes the port. It also runs when the test ends.
	Stop func()

	mutex      sync.Mutex
	failures   Failures
	deliveries []delivery
}

// Failures holds the replies with which a Server refuses commands. A nil field accepts the command.
type Failures struct {
	Sender, Recipient, Data error
}

// Start runs a Server until the test ends.
func Start(t testing.TB, encryption Encryption) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)

	tlsConfig := testtls.NewServerConfig()
	address := url.URL{Scheme: "smtp", User: url.UserPassword(username, password), Host: listener.Addr().String()}
	switch encryption {
	case StartTLS:
		smtpServer.TLSConfig = tlsConfig
	case ImplicitTLS:
		address.Scheme, listener = "smtps", tls.NewListener(listener, tlsConfig)
	case NoTLS:
		smtpServer.AllowInsecureAuth = true
	}
	server.Config = mail.SMTPConfig{URL: address.String(), From: "Tenths <tenths@firm.example>", RootCAs: testtls.NewRootCAs()}
	server.Stop = sync.OnceFunc(func() { _, _ = listener.Close(), smtpServer.Close() })
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(server.Stop)
	return server
}

// NewSender returns the production sender for Config.
func (s *Server) NewSender(t testing.TB) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(s.Config)
	require.NoError(t, err)
	return sender
}

// SetFailures replaces the server's refusals.
func (s *Server) SetFailures(failures Failures) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failures = failures
}

func (s *Server) getFailures() Failures {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.failures
}

func (s *Server) addDelivery(delivery delivery) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.deliveries = append(s.deliveries, delivery)
}

func (s *Server) listDeliveries() []delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.deliveries)
}
