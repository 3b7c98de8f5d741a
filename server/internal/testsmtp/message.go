package testsmtp

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var linkPattern = regexp.MustCompile(`https://[^/\s]+(/\S+)`)

// Message is a received mail, decoded.
type Message struct {
	// Recipient is the address of the RCPT command.
	Recipient string
	Header    mail.Header
	Subject   string
	Text      string
	HTML      string
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages(t testing.TB) []Message {
	t.Helper()
	var messages []Message
	for _, delivery := range s.listDeliveries() {
		messages = append(messages, decodeMessage(t, delivery))
	}
	return messages
}

// GetOnlyMessage fails the test unless the server has accepted exactly one message.
func (s *Server) GetOnlyMessage(t testing.TB) Message {
	t.Helper()
	messages := s.ListMessages(t)
	require.Len(t, messages, 1)
	return messages[0]
}

// GetLinkPath returns the path and query of the message's link.
func (m Message) GetLinkPath(t testing.TB) string {
	t.Helper()
	match := linkPattern.FindStringSubmatch(m.Text)
	require.NotNil(t, match, "message has no link:\n%s", m.Text)
	return match[1]
}

func decodeMessage(t testing.TB, delivery delivery) Message {
	t.Helper()
	parsed, err := mail.ReadMessage(bytes.NewReader(delivery.data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	mediaType, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)
	require.Equal(t, "multipart/alternative", mediaType)
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	return Message{
		Recipient: delivery.recipient,
		Header:    parsed.Header,
		Subject:   subject,
		Text:      readPart(t, parts, "text/plain"),
		HTML:      readPart(t, parts, "text/html"),
	}
}

func readPart(t testing.TB, parts *multipart.Reader, expectedType string) string {
	t.Helper()
	part, err := parts.NextPart()
	require.NoError(t, err)
	require.Contains(t, part.Header.Get("Content-Type"), expectedType)
	content, err := io.ReadAll(part)
	require.NoError(t, err)
	return strings.ReplaceAll(string(content), "\r\n", "\n")
}
