package testserver

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/users"
)

// ConsoleSession sends requests with an administrator's session cookie.
type ConsoleSession struct {
	Administrator users.User
	server        *Server
	token         string
}

// TenantConsole is a running server, one tenant, and that tenant's signed-in administrator.
type TenantConsole struct {
	ConsoleSession
	fixtures.Tenant
	Server *Server
}

// StartConsole returns a TenantConsole on a new server. The overrides apply to its firm.
func StartConsole(t testing.TB, overrides ...func(*firms.Firm)) TenantConsole {
	t.Helper()
	server := Start(t)
	tenant := fixtures.CreateTenant(t, server.DB, overrides...)
	return TenantConsole{ConsoleSession: server.OpenConsole(t, tenant.Firm.ID), Tenant: tenant, Server: server}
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

// EditForm loads the form at path, replaces the fields in overrides, and submits it.
func (c ConsoleSession) EditForm(t testing.TB, path string, overrides url.Values) Response {
	t.Helper()
	form := c.GetPage(t, path).ReadFormValues(t)
	maps.Copy(form, overrides)
	return c.PostForm(t, path, form)
}

// BuildUpload returns a multipart POST whose field "file" holds content.
func BuildUpload(t testing.TB, path, fileName, content string) Request {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return Request{Method: http.MethodPost, Path: path, Body: &body, Headers: map[string]string{"Content-Type": writer.FormDataContentType()}}
}

// FollowRedirect requests the page that redirect names, with the cookies that it sets.
func (c ConsoleSession) FollowRedirect(t testing.TB, redirect Response) Response {
	t.Helper()
	request := Request{Path: redirect.Header.Get("Location")}
	SetSessionCookie(&request, c.token)
	for _, header := range redirect.Header.Values("Set-Cookie") {
		cookie, _, _ := strings.Cut(header, ";")
		request.Headers["Cookie"] += "; " + cookie
	}
	return c.server.SendRequest(t, request)
}
