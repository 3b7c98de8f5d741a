package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tenths/server/api"
)

// Without keep-alives, no unused connection delays the server's shutdown.
var client = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: time.Minute},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Request describes one HTTP request.
type Request struct {
	// Method defaults to GET.
	Method string
	Path   string
	// Token is sent as a bearer token.
	Token   string
	Headers map[string]string
	// Body is a url.Values form, an io.Reader that is sent unchanged, or a value to encode as JSON.
	Body any
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// SendRequest performs request without following redirects.
func (s *Server) SendRequest(t testing.TB, request Request) Response {
	t.Helper()
	body, contentType := encodeBody(t, request.Body)
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, s.URL+request.Path, body)
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", contentType)
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}
	response, err := client.Do(httpRequest)
	require.NoError(t, err)
	defer response.Body.Close()
	// The body of an upgraded response is the open connection.
	if response.StatusCode == http.StatusSwitchingProtocols {
		return Response{Status: response.StatusCode, Header: response.Header}
	}
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(content)}
}

func encodeBody(t testing.TB, body any) (reader io.Reader, contentType string) {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil, ""
	case url.Values:
		return strings.NewReader(body.Encode()), "application/x-www-form-urlencoded"
	case io.Reader:
		return body, "application/json"
	default:
		content, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(content), "application/json"
	}
}

// DecodeBody requires status 200 and returns response's JSON body.
func DecodeBody[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, response.Body)
	var value T
	require.NoError(t, json.Unmarshal([]byte(response.Body), &value))
	return value
}

// RequireError fails the test unless the response is an ErrorBody with this status and reason.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedReason api.ErrorReason) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, r.Body)
	var body api.ErrorBody
	require.NoError(t, json.Unmarshal([]byte(r.Body), &body), r.Body)
	require.Equal(t, expectedReason, body.Reason)
}

// BuildChunkedForm returns a POST whose form has byteCount bytes and no declared length.
func BuildChunkedForm(path string, byteCount int) Request {
	return Request{
		Method: http.MethodPost, Path: path, Body: io.MultiReader(strings.NewReader(strings.Repeat("a", byteCount))),
		Headers: map[string]string{"Content-Type": "application/x-www-form-urlencoded"},
	}
}
