// Package mail renders messages as HTML and plain text, and sends them over SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.gohtml"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.gotxt"))
)

// Sender delivers messages.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// Message is one mail to one user.
type Message struct {
	RecipientName    string
	RecipientAddress string
	FirmName         string
	Content
}

// Content is the source of both the HTML and the plain text, so the two cannot differ.
type Content struct {
	Subject string
	Heading string
	Summary string
	Details []Detail
	// Link is optional.
	Link *Link
	Note string
}

// Detail is one row of a message's table.
type Detail struct {
	Label, Value string
}

// Link is a message's button.
type Link struct {
	Label, URL string
}

// RenderHTML returns the HTML part.
func (m Message) RenderHTML() (string, error) {
	var output strings.Builder
	if err := htmlTemplate.Execute(&output, m); err != nil {
		return "", fmt.Errorf("render HTML part: %w", err)
	}
	return output.String(), nil
}

// RenderText returns the plain text part.
func (m Message) RenderText() (string, error) {
	var output strings.Builder
	if err := textTemplate.Execute(&output, m); err != nil {
		return "", fmt.Errorf("render text part: %w", err)
	}
	return output.String(), nil
}
