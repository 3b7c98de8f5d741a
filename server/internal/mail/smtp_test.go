package mail_test

import (
	"crypto/x509"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/mail"
	"tenths/server/internal/testsmtp"
)

func TestSendsOverEitherFormOfTLS(t *testing.T) {
	for name, encryption := range map[string]testsmtp.Encryption{"STARTTLS": testsmtp.StartTLS, "implicit": testsmtp.ImplicitTLS} {
		t.Run(name, func(t *testing.T) {
			server := testsmtp.Start(t, encryption)

			require.NoError(t, server.NewSender(t).SendMessage(t.Context(), buildMessage()))

			received := server.GetOnlyMessage(t)
			assert.Equal(t, "maya@firm.example", received.Recipient)
			assert.Equal(t, "Müller & Co invited you", received.Subject)
			assert.Contains(t, received.Text, "Hello Maya Chen,")
			assert.Contains(t, received.HTML, `href="https://tenths.example/open?token=SECRET"`)
		})
	}
}

func TestKeepsANameWithPunctuationAndLineBreaksInOneHeader(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.StartTLS)
	message := buildMessage()
	message.RecipientName = "O’Brien, \"Pat\"\r\nBcc: other@firm.example"
	message.Subject = "Invitation\r\nBcc: other@firm.example"

	require.NoError(t, server.NewSender(t).SendMessage(t.Context(), message))

	header := server.GetOnlyMessage(t).Header
	recipients, err := header.AddressList("To")
	require.NoError(t, err)
	assert.Equal(t, []*netmail.Address{{Name: message.RecipientName, Address: "maya@firm.example"}}, recipients)
	assert.Empty(t, header.Get("Bcc"))
}

func TestTheMessageIDEndsInTheSendersDomain(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.StartTLS)

	require.NoError(t, server.NewSender(t).SendMessage(t.Context(), buildMessage()))

	assert.Regexp(t, `^<[^@]+@firm\.example>$`, server.GetOnlyMessage(t).Header.Get("Message-ID"))
}

func TestSendsNothingToAServerWithoutTLS(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.NoTLS)

	err := server.NewSender(t).SendMessage(t.Context(), buildMessage())

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages(t))
}

func TestReportsATemporaryFailure(t *testing.T) {
	for expectedText, injectFailure := range map[string]func(*testsmtp.Server){
		"connection refused": func(server *testsmtp.Server) { server.Stop() },
		"unknown authority":  func(server *testsmtp.Server) { server.Config.RootCAs = x509.NewCertPool() },
		"Authentication failed": func(server *testsmtp.Server) {
			server.Config.URL = strings.Replace(server.Config.URL, "tenths:", "tenths:wrong", 1)
		},
		"reply code 451": func(server *testsmtp.Server) {
			server.SetFailures(testsmtp.Failures{Recipient: &smtp.SMTPError{Code: 451, Message: "Try later"}})
		},
		"reply code 553": func(server *testsmtp.Server) {
			server.SetFailures(testsmtp.Failures{Sender: &smtp.SMTPError{Code: 553, Message: "Sender not verified"}})
		},
	} {
		t.Run(expectedText, func(t *testing.T) {
			server := testsmtp.Start(t, testsmtp.StartTLS)
			injectFailure(server)

			err := server.NewSender(t).SendMessage(t.Context(), buildMessage())

			assert.ErrorContains(t, err, expectedText)
			assert.NotErrorIs(t, err, mail.ErrUndeliverable)
		})
	}
}

func TestReportsAnUnknownMailboxAsUndeliverable(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.StartTLS)
	server.SetFailures(testsmtp.Failures{Recipient: &smtp.SMTPError{Code: 550, Message: "No such mailbox"}})

	err := server.NewSender(t).SendMessage(t.Context(), buildMessage())

	assert.ErrorIs(t, err, mail.ErrUndeliverable)
}

func TestOmitsALinkThatTheServerQuotesFromTheError(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.StartTLS)
	server.SetFailures(testsmtp.Failures{Data: &smtp.SMTPError{Code: 554, Message: "Blocked URL " + buildMessage().Link.URL}})

	err := server.NewSender(t).SendMessage(t.Context(), buildMessage())

	require.ErrorContains(t, err, "reply code 554")
	assert.NotContains(t, err.Error(), "SECRET")
}

func TestRefusesAnInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, address := range []string{"http://user:SECRET@localhost", "smtp://user:SECRET%@localhost", "user:SECRET@localhost"} {
		_, err := mail.NewSMTPSender(mail.SMTPConfig{URL: address, From: "tenths@firm.example"})

		require.ErrorContains(t, err, "SMTP URL must have the form", address)
		assert.NotContains(t, err.Error(), "SECRET")
	}
}

func TestRefusesAnInvalidSenderAddress(t *testing.T) {
	_, err := mail.NewSMTPSender(mail.SMTPConfig{URL: "smtp://localhost", From: "Tenths"})

	assert.ErrorContains(t, err, `parse sender address "Tenths"`)
}

func TestReportsRefusedContentAsUndeliverable(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.StartTLS)
	server.SetFailures(testsmtp.Failures{Data: &smtp.SMTPError{Code: 554, Message: "Blocked"}})

	assert.ErrorIs(t, server.NewSender(t).SendMessage(t.Context(), buildMessage()), mail.ErrUndeliverable)
}
