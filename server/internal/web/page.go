// Package web holds what server-rendered pages share: the document template, the design tokens,
// the font, and protection against cross-site requests.
package web

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
)

//go:embed templates
var templateFiles embed.FS

var messagePage = MustParsePage(templateFiles, nil, "templates/message.gohtml")

// Page is an HTML page inside the shared document template.
type Page struct {
	template *template.Template
}

// MustParsePage parses the files that match patterns, which define "title", "body" and optionally
// "head". They can call functions, and use the partials in templates/document.gohtml.
func MustParsePage(files fs.FS, functions template.FuncMap, patterns ...string) Page {
	document := template.New("").Funcs(template.FuncMap{"getAssetURL": getAssetURL}).Funcs(functions)
	template.Must(document.ParseFS(templateFiles, "templates/document.gohtml"))
	return Page{template: template.Must(document.ParseFS(files, patterns...))}
}

// MustExtend returns a copy of the page with the templates that match patterns added.
func (p Page) MustExtend(files fs.FS, patterns ...string) Page {
	return Page{template: template.Must(template.Must(p.template.Clone()).ParseFS(files, patterns...))}
}

// Render writes the page, or the error page if its template fails.
func (p Page) Render(c *gin.Context, status int, data any) {
	if err := p.writeDocument(c, status, data); err != nil {
		RenderUnexpectedError(c, err)
	}
}

// writeDocument buffers the output, so that a template error sends no partial page.
func (p Page) writeDocument(c *gin.Context, status int, data any) error {
	var output bytes.Buffer
	if err := p.template.ExecuteTemplate(&output, "document", data); err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	c.Data(status, "text/html; charset=utf-8", output.Bytes())
	return nil
}

// Message is a page that states an outcome and what to do next, in the user's words.
type Message struct {
	Title string
	Text  string
	// Link is shown as a button unless its URL is empty.
	Link Link
}

// Link is a labelled address.
type Link struct {
	Label, URL string
}

// UnexpectedErrorMessage is the Message for a failure that the user cannot correct.
var UnexpectedErrorMessage = Message{
	Title: "Something went wrong",
	Text:  "Tenths couldn’t finish that. Try again in a moment.",
}

// RenderMessage writes message as a page.
func RenderMessage(c *gin.Context, status int, message Message) {
	if err := messagePage.writeDocument(c, status, message); err != nil {
		apperror.Respond(c, err)
	}
}

// RenderError aborts the request with message and err's status, and records err for the request log.
func RenderError(c *gin.Context, err error, message Message) {
	_ = c.Error(err)
	c.Abort()
	RenderMessage(c, apperror.GetStatus(err), message)
}

// RenderUnexpectedError is RenderError with UnexpectedErrorMessage.
func RenderUnexpectedError(c *gin.Context, err error) {
	RenderError(c, err, UnexpectedErrorMessage)
}
