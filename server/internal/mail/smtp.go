package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
)

const minPermanentReplyCode = 500

// ErrUndeliverable marks a refusal of the recipient or the content, which a retry cannot change.
var ErrUndeliverable = errors.New("message is undeliverable")

// The URL itself is not quoted, because it holds the password.
var errInvalidURL = errors.New("SMTP URL must have the form smtp://user:password@host:port or smtps://user:password@host:port")

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTPConfig describes an SMTP server.
type SMTPConfig struct {
	// URL has the scheme smtp for mandatory STARTTLS, or smtps for implicit TLS. Credentials are optional.
	URL  string
	From string
	// RootCAs verifies the server's certificate. Nil selects the system's authorities.
	RootCAs *x509.CertPool
}

// SMTPSender is a Sender that never sends without TLS.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config. It opens no connection.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", config.From, err)
	}
	client, err := newSMTPClient(config)
	if err != nil {
		return nil, err
	}
	return &SMTPSender{client: client, from: from}, nil
}

func newSMTPClient(config SMTPConfig) (*gomail.Client, error) {
	address, err := url.Parse(config.URL)
	if err != nil || address.Hostname() == "" || defaultPortByScheme[address.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(cmp.Or(address.Port(), defaultPortByScheme[address.Scheme]))
	if err != nil {
		return nil, errInvalidURL
	}
	options := []gomail.Option{
		gomail.WithPort(port),
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithTLSConfig(&tls.Config{ServerName: address.Hostname(), RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	if address.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(address.Hostname(), options...)
}

// SendMessage implements Sender, with one connection for each message.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, encoded)
	// A failure after the server accepted the message is ignored, because a retry would send it twice.
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return convertSendError(sendError)
	}
	return fmt.Errorf("connect to SMTP server %s: %w", s.client.ServerAddr(), err)
}

func (s *SMTPSender) encodeMessage(message Message) (*gomail.Msg, error) {
	text, textErr := message.RenderText()
	html, htmlErr := message.RenderHTML()
	if err := errors.Join(textErr, htmlErr); err != nil {
		return nil, err
	}
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(s.from)
	encoded.ToMailAddress(&netmail.Address{Name: message.RecipientName, Address: message.RecipientAddress})
	encoded.Subject(message.Subject)
	// The default ends in the worker's host name, which is private and often not a domain name.
	senderDomain := s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]
	encoded.SetMessageIDWithValue(uuid.NewString() + "@" + senderDomain)
	// RFC 3834: suppresses out-of-office replies.
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, html)
	return encoded, nil
}

// convertSendError drops the reply's text. A spam filter can quote the message's link in it, and
// errors are written to the log and to Redis.
func convertSendError(sendError *gomail.SendError) error {
	err := fmt.Errorf("%s: reply code %d, enhanced status %q", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	isMessageRefused := sendError.Reason == gomail.ErrSMTPRcptTo || sendError.Reason == gomail.ErrSMTPDataClose
	if isMessageRefused && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	}
	return err
}
