package events_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

const (
	testTimeout       = 20 * time.Second
	listenerCondition = "datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'"
)

// harness is a running server whose listener is connected, and a signed-in user.
type harness struct {
	*testserver.Server
	tenant      fixtures.Tenant
	token       string
	databaseURL string
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	t.Parallel()
	h := &harness{}
	h.Server = testserver.Start(t, func(dependencies *router.Dependencies) { h.databaseURL = dependencies.DatabaseURL })
	h.waitForListener(t, h.Server, 1)
	h.tenant = fixtures.CreateTenant(t, h.DB)
	h.token = h.IssueToken(t, h.tenant.User)
	return h
}

// startReplica runs a second server that shares only the database with the first.
func (h *harness) startReplica(t *testing.T) *testserver.Server {
	t.Helper()
	replica := testserver.Start(t, func(dependencies *router.Dependencies) {
		dependencies.DatabaseURL = h.databaseURL
		dependencies.DB = testdb.Connect(t, h.databaseURL)
	})
	h.waitForListener(t, replica, 2)
	return replica
}

func (h *harness) buildUserEvent(topic events.Topic) events.Event {
	return events.Event{FirmID: h.tenant.Firm.ID, UserID: h.tenant.User.ID, Topic: topic}
}

// waitForListener returns once server delivers events. By then its listener has announced every
// topic to earlier sockets, so a later socket receives only what the test causes.
func (h *harness) waitForListener(t *testing.T, server *testserver.Server, expectedCount int64) {
	t.Helper()
	require.Eventually(t, func() bool {
		var listenerCount int64
		h.DB.Table("pg_stat_activity").Where(listenerCondition).Count(&listenerCount)
		return listenerCount == expectedCount
	}, testTimeout, 5*time.Millisecond)

	user := fixtures.CreateUser(t, h.DB, fixtures.CreateFirm(t, h.DB).ID)
	socket := openSocket(t, server.URL, h.IssueToken(t, user))
	require.NoError(t, events.Notify(t.Context(), h.DB, events.Event{FirmID: user.FirmID, Topic: "probe"}))
	for topic := ""; topic != "probe"; {
		topic = readTopic(t, socket)
	}
}

// dialEvents returns the handshake's status, and the socket if it was accepted.
func dialEvents(t *testing.T, serverURL string, subprotocols ...string) (*websocket.Conn, int) {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: subprotocols}
	socket, response, err := dialer.DialContext(t.Context(), strings.Replace(serverURL, "http", "ws", 1)+"/events", nil)
	require.NotNil(t, response, err)
	require.NoError(t, response.Body.Close())
	if socket != nil {
		t.Cleanup(func() { _ = socket.Close() })
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(testTimeout)))
	}
	return socket, response.StatusCode
}

func openSocket(t *testing.T, serverURL, token string) *websocket.Conn {
	t.Helper()
	socket, status := dialEvents(t, serverURL, "tenths", "bearer."+token)
	require.NotNil(t, socket, "handshake status %d", status)
	return socket
}

func readTopic(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	var message map[string]string
	require.NoError(t, socket.ReadJSON(&message))
	return message["topic"]
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}
