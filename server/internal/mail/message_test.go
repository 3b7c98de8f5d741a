package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/mail"
)

func buildMessage() mail.Message {
	return mail.Message{
		RecipientName:    "Maya Chen",
		RecipientAddress: "maya@firm.example",
		FirmName:         "Müller & Co",
		Content: mail.Content{
			Subject: "Müller & Co invited you",
			Heading: "Welcome",
			Summary: "Your account is ready.",
			Details: []mail.Detail{{Label: "Firm identifier", Value: "mueller"}, {Label: "Role", Value: "Timekeeper"}},
			Link:    &mail.Link{Label: "Open", URL: "https://tenths.example/open?token=SECRET"},
			Note:    "The link works once.",
		},
	}
}

func TestRenderTextIncludesEveryPart(t *testing.T) {
	text, err := buildMessage().RenderText()

	require.NoError(t, err)
	assert.Equal(t, `Hello Maya Chen,

Your account is ready.

Firm identifier: mueller
Role: Timekeeper

Open:
https://tenths.example/open?token=SECRET

The link works once.

Sent by Tenths for Müller & Co
`, text)
}

func TestRenderHTMLEscapesNames(t *testing.T) {
	message := buildMessage()
	message.RecipientName = "<b>Maya</b>"

	html, err := message.RenderHTML()

	require.NoError(t, err)
	assert.Contains(t, html, "Hello &lt;b&gt;Maya&lt;/b&gt;,")
}

func TestRenderHTMLLoadsNoRemoteResource(t *testing.T) {
	html, err := buildMessage().RenderHTML()

	require.NoError(t, err)
	assert.NotRegexp(t, `src=|background=|url\(|<link|@import`, html)
}
