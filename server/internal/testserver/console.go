package testserver

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/users"
)

// ConsoleSession sends requests with an administrator's session cookie.
type ConsoleSession struct {
	Administrator users.User
	server        *Server
	token         string
}

// OpenConsole adds the administrator Ada Admin to the firm, and signs her in.
func (s *Server) OpenConsole(t testing.TB, firmID string) ConsoleSession {
	t.Helper()
	administrator := fixtures.CreateUser(t, s.DB, firmID, WithPassword(t), func(user *users.User) {
		user.Name, user.Role = "Ada Admin", users.RoleAdministrator
	})
	token, err := s.Tokens.IssueToken(t.Context(), auth.AudienceConsole, administrator)
	require.NoError(t, err)
	return ConsoleSession{Administrator: administrator, server: s, token: token.Value}
}

// SetSessionCookie makes request carry token as the console's session.
func SetSessionCookie(request *Request, token string) {
	if request.Headers == nil {
		request.Headers = map[string]string{}
	}
	request.Headers["Cookie"] = console.SessionCookieName + "=" + token
}

// SendRequest performs request as the administrator.
func (c ConsoleSession) SendRequest(t testing.TB, request Request) Response {
	t.Helper()
	SetSessionCookie(&request, c.token)
	return c.server.SendRequest(t, request)
}

// GetPage requests the page at path.
func (c ConsoleSession) GetPage(t testing.TB, path string) Response {
	t.Helper()
	return c.SendRequest(t, Request{Path: path})
}

// PostForm submits form to path.
func (c ConsoleSession) PostForm(t testing.TB, path string, form url.Values) Response {
	t.Helper()
	return c.SendRequest(t, Request{Method: http.MethodPost, Path: path, Body: form})
}

// FindElements returns the elements of an HTML response that match a CSS selector.
func (r Response) FindElements(t testing.TB, selector string) *goquery.Selection {
	t.Helper()
	document, err := goquery.NewDocumentFromReader(strings.NewReader(r.Body))
	require.NoError(t, err)
	return document.Find(selector)
}

// ListTexts returns the text of each element that matches selector, with whitespace collapsed.
func (r Response) ListTexts(t testing.TB, selector string) []string {
	t.Helper()
	return r.FindElements(t, selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

// ReadFormValues returns what a browser would submit for the fields in the page's main element.
func (r Response) ReadFormValues(t testing.TB) url.Values {
	t.Helper()
	values := url.Values{}
	for _, field := range r.FindElements(t, "main input[name], main select, main textarea").EachIter() {
		name := field.AttrOr("name", "")
		switch {
		case field.Is("textarea"):
			values.Add(name, field.Text())
		case field.Is("select"):
			values.Add(name, field.Find("[selected]").AttrOr("value", field.Find("option").AttrOr("value", "")))
		case !field.Is("[type=checkbox], [type=radio]"):
			values.Add(name, field.AttrOr("value", ""))
		case field.Is("[checked]"):
			values.Add(name, field.AttrOr("value", "on"))
		}
	}
	return values
}
