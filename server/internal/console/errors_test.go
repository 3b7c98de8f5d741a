package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testserver"
)

func TestAFailedQueryShowsTheErrorPageWithRetry(t *testing.T) {
	console := testserver.StartConsole(t)
	require.NoError(t, console.Server.DB.Exec("ALTER TABLE tasks RENAME TO unavailable_tasks").Error)

	response := console.GetPage(t, "/console/codes/tasks")

	assert.Equal(t, http.StatusInternalServerError, response.Status)
	assert.Equal(t, []string{"Retry"}, response.ListTexts(t, `main a[href="/console/codes/tasks"]`))
}

func TestAnUnknownPageLinksBackToTheConsole(t *testing.T) {
	console := testserver.StartConsole(t)

	for _, path := range []string{"/unknown", "/codes/unknown", "/people/not-a-uuid", "/codes/matters/" + console.Matter.ID + "/guidelines"} {
		response := console.GetPage(t, "/console"+path)

		assert.Equal(t, []string{"Page not found"}, response.ListTexts(t, `main:has(a[href="/console"]) h1`), path)
	}
}

func TestAnOversizedFormIsRefused(t *testing.T) {
	response := testserver.StartConsole(t).SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/console/settings", Headers: map[string]string{"Expect": "100-continue"},
		Body: url.Values{"firmName": {strings.Repeat("a", 1<<20)}},
	})

	assert.Equal(t, []string{"That was too much to send at once"}, response.ListTexts(t, "h1"))
}

func TestAFailedSessionQueryIsNotASignOut(t *testing.T) {
	console := testserver.StartConsole(t)
	require.NoError(t, console.Server.DB.Exec("ALTER TABLE session_tokens RENAME TO unavailable_tokens").Error)

	assert.Equal(t, http.StatusInternalServerError, console.GetPage(t, "/console/people").Status)
}

func TestAMalformedFormIsRefused(t *testing.T) {
	response := testserver.StartConsole(t).SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/console/exports", Body: strings.NewReader("throughDate=%zz"),
		Headers: map[string]string{"Content-Type": "application/x-www-form-urlencoded"},
	})

	assert.Equal(t, []string{"That request wasn’t valid"}, response.ListTexts(t, "h1"))
}

func TestAChunkedFormIsLimitedTo1MiB(t *testing.T) {
	console := testserver.StartConsole(t)

	for byteCount, expectedStatus := range map[int]int{1 << 20: http.StatusSeeOther, 1<<20 + 1: http.StatusRequestEntityTooLarge} {
		request := testserver.BuildChunkedForm("/console/codes/tasks/utbms", byteCount)
		assert.Equal(t, expectedStatus, console.SendRequest(t, request).Status, byteCount)
	}
}
