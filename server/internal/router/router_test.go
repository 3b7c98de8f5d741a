package router_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/database"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

func TestUnknownRouteReturnsAnErrorBody(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).SendRequest(t, testserver.Request{Path: "/unknown"})

	response.RequireError(t, http.StatusNotFound, api.ErrorReasonNotFound)
}

func TestAPIResponsesForbidCaching(t *testing.T) {
	t.Parallel()
	response := startSession(t).sendRequest(t, testserver.Request{Path: "/settings"})

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	s := startSession(t)
	s.sendRequest(t, s.buildRelease(t, s.BuildTimeEntry(fixtures.WithNarrative(strings.Repeat("a", 4000)))))

	response := s.sendRequest(t, testserver.Request{Path: "/entries", Headers: map[string]string{"Accept-Encoding": "gzip"}})

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Less(t, len(response.Body), 1000)
}

func TestPanicInAnOperationReturns500(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.DB.Callback().Query().Register("panic", func(*gorm.DB) { panic("injected failure") }))

	response := server.SendRequest(t, testserver.Request{Path: "/firms/northgate"})

	response.RequireError(t, http.StatusInternalServerError, api.ErrorReasonInternal)
}

func TestServerWithoutItsDatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, database.Close(server.DB))

	assert.Equal(t, http.StatusOK, server.SendRequest(t, testserver.Request{Path: "/health/live"}).Status)
	assert.Equal(t, http.StatusServiceUnavailable, server.SendRequest(t, testserver.Request{Path: "/health/ready"}).Status)
}

func TestRequestInFlightFinishesDuringShutdown(t *testing.T) {
	t.Parallel()
	servers := make(chan *testserver.Server, 1)
	beginShutdown := func(*gin.Context) {
		server := <-servers
		go server.Stop()
		assert.Eventually(t, func() bool { return !isListening(server) }, 10*time.Second, time.Millisecond)
	}
	s := createSession(t, testserver.Start(t, func(dependencies *router.Dependencies) {
		dependencies.Middleware = []gin.HandlerFunc{beginShutdown}
	}))
	servers <- s.server

	response := s.sendRequest(t, s.buildRelease(t, s.BuildTimeEntry()))

	assert.True(t, testserver.DecodeBody[api.EntryPushResults](t, response).Results[0].IsApplied)
}

func isListening(server *testserver.Server) bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	return err == nil && connection.Close() == nil
}

func TestPanicInAPageShowsTheErrorPage(t *testing.T) {
	t.Parallel()
	console := testserver.StartConsole(t)
	require.NoError(t, console.Server.DB.Callback().Query().Register("panic", func(*gorm.DB) { panic("injected failure") }))

	for _, path := range []string{"/console/people", testserver.BuildSignInPath(console.Firm.ID, nil)} {
		response := console.GetPage(t, path)

		assert.Equal(t, http.StatusInternalServerError, response.Status, path)
		assert.Equal(t, []string{"Something went wrong"}, response.ListTexts(t, "h1"), path)
	}
}

func TestFirmLookupReturnsOnlyTheNameAndLicenceState(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	fixtures.CreateFirm(t, server.DB, fixtures.WithLapsedLicence, func(firm *firms.Firm) { firm.ID = "harrow" })

	response := server.SendRequest(t, testserver.Request{Path: "/firms/harrow"})

	assert.JSONEq(t, `{"firmId": "harrow", "firmName": "Test Firm LLP", "licenceActive": false}`, response.Body)
}
