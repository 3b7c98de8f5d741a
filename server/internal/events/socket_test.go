package events_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/events"
	"tenths/server/internal/testserver"
)

func TestTheHandshakeDoesNotEchoTheToken(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, "tenths", openSocket(t, h.URL, h.token).Subprotocol())
}

func TestAHandshakeWithoutAValidTokenIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, subprotocols := range [][]string{{"tenths"}, {"tenths", "bearer.invalid"}} {
		_, status := dialEvents(t, h.URL, subprotocols...)

		assert.Equal(t, http.StatusUnauthorized, status)
	}
}

func TestRevokingATokenClosesItsSocketOnAnotherReplica(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.startReplica(t).URL, h.token)

	h.SendRequest(t, testserver.Request{Method: http.MethodDelete, Path: "/auth/token", Token: h.token})

	assert.Equal(t, 4401, readCloseCode(t, socket))
}

func TestASocketStaysOpenWhileTheLicenceIsInactive(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.DB.Exec("UPDATE firms SET licence_active = false").Error)
	socket := openSocket(t, h.URL, h.token)

	require.NoError(t, events.Notify(t.Context(), h.DB, h.buildUserEvent(events.TopicSessions), h.buildUserEvent(events.TopicSettings)))

	assert.Equal(t, "settings", readTopic(t, socket))
}

func TestShutdownClosesEverySocket(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)

	h.Stop()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestASeventeenthSocketOfOneUserClosesTheOldest(t *testing.T) {
	h := newHarness(t)
	oldest := openSocket(t, h.URL, h.token)

	for range 16 {
		openSocket(t, h.URL, h.token)
	}

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, oldest))
}

func TestAnOversizedMessageClosesItsSocket(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)

	require.NoError(t, socket.WriteMessage(websocket.BinaryMessage, make([]byte, 257)))

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, socket))
}

func TestATokenInTheURLIsRefused(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, http.StatusUnauthorized, h.SendRequest(t, testserver.Request{Path: "/events?token=" + h.token}).Status)
}

func TestAMessageHoldsOnlyItsTopic(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)

	require.NoError(t, events.Notify(t.Context(), h.DB, h.buildUserEvent(events.TopicEntries)))

	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	assert.JSONEq(t, `{"topic": "entries"}`, string(message))
}

func TestTheRequestLogNamesTheUserOfASocket(t *testing.T) {
	h := newHarness(t)

	h.SendRequest(t, testserver.Request{Path: "/events", Headers: map[string]string{"Sec-WebSocket-Protocol": "bearer." + h.token}})

	assert.Contains(t, h.StopAndReadLog(t), `"user_id":"`+h.tenant.User.ID.String()+`"`)
}

func TestSixteenSocketsOfOneUserStayOpen(t *testing.T) {
	h := newHarness(t)
	oldest := openSocket(t, h.URL, h.token)
	for range 15 {
		openSocket(t, h.URL, h.token)
	}

	require.NoError(t, events.Notify(t.Context(), h.DB, h.buildUserEvent(events.TopicEntries)))

	assert.Equal(t, "entries", readTopic(t, oldest))
}
