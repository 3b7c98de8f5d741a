package router_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/testserver"
)

func TestAnOversizedHostedFormIsRefusedWithAPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	form := url.Values{"email": {strings.Repeat("a", 16<<10)}}

	for _, path := range []string{"/auth/sign-in", "/auth/reset-password", "/auth/set-password", "/console/reset-password", "/console/sso"} {
		response := server.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: path, Body: form})

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, path)
		assert.Equal(t, []string{"That was too much to send at once"}, response.ListTexts(t, "h1"), path)
	}
}

func TestTheErrorPageOfAHostedFormHasNoLinkToTheConsole(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/auth/sign-in", Body: strings.NewReader("email=%zz"),
		Headers: map[string]string{"Content-Type": "application/x-www-form-urlencoded"},
	})

	assert.Equal(t, []string{"That request wasn’t valid"}, response.ListTexts(t, "h1"))
	assert.Empty(t, response.ListTexts(t, `a[href^="/console"]`))
}
