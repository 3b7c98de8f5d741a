package events_test

import (
	"context"
	"errors"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/events"
	"tenths/server/internal/testnet"
)

var errTokenExpired = apperror.New(api.ErrorReasonUnauthorized, "token has expired")

// openInMemorySocket connects to a hub whose successive authentications return authenticationResults, and then nil.
func openInMemorySocket(t *testing.T, authenticationResults ...error) *websocket.Conn {
	t.Helper()
	hub := events.NewHub(events.HubConfig{
		Authenticate: func(context.Context, string) (subscriber events.Subscriber, err error) {
			if len(authenticationResults) > 0 {
				err, authenticationResults = authenticationResults[0], authenticationResults[1:]
			}
			return subscriber, err
		},
	})
	engine := gin.New()
	engine.GET("/events", hub.ServeEvents)
	dialer := websocket.Dialer{
		NetDial: func(string, string) (net.Conn, error) { return testnet.Connect(t, &http.Server{Handler: engine}), nil },
	}
	socket, response, err := dialer.Dial("ws://tenths.example/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Hour)))
	return socket
}

func TestASocketThatSendsPongsIsPingedEvery45Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket, openedAt := openInMemorySocket(t), time.Now()
		errThirdPing := errors.New("received the third ping")
		sendPong := socket.PingHandler()
		var pingSeconds []float64
		socket.SetPingHandler(func(data string) error {
			pingSeconds = append(pingSeconds, time.Since(openedAt).Seconds())
			if len(pingSeconds) == 3 {
				return errThirdPing
			}
			return sendPong(data)
		})

		_, _, err := socket.ReadMessage()

		require.ErrorIs(t, err, errThirdPing)
		assert.Equal(t, []float64{45, 90, 135}, pingSeconds)
	})
}

func TestASocketIsClosed30SecondsAfterAPingWithoutAPong(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := openInMemorySocket(t)
		var pingedAt time.Time
		socket.SetPingHandler(func(string) error {
			pingedAt = time.Now()
			return nil
		})

		assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
		assert.Equal(t, 30*time.Second, time.Since(pingedAt))
	})
}

func TestAnExpiredTokenClosesItsSocketAtTheNextPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket, openedAt := openInMemorySocket(t, nil, errTokenExpired), time.Now()

		assert.Equal(t, 4401, readCloseCode(t, socket))
		assert.Equal(t, 45*time.Second, time.Since(openedAt))
	})
}

func TestAFailedTokenCheckKeepsTheSocketOpenUntilTheNext(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket, openedAt := openInMemorySocket(t, nil, errors.New("database is down"), errTokenExpired), time.Now()

		readCloseCode(t, socket)

		assert.Equal(t, 90*time.Second, time.Since(openedAt))
	})
}
