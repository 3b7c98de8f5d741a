package router

import (
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testnet"
)

const completeRequest = "GET / HTTP/1.1\r\nHost: tenths.example\r\n\r\n"

func sendRawRequest(t *testing.T, handler http.HandlerFunc, request string) net.Conn {
	t.Helper()
	connection := testnet.Connect(t, newHTTPServer(handler, slog.New(slog.DiscardHandler)))
	_, err := io.WriteString(connection, request)
	require.NoError(t, err)
	return connection
}

func TestAConnectionThatStopsSendingIsClosed(t *testing.T) {
	cases := map[string]struct {
		request         string
		expectedTimeout time.Duration
	}{
		"within the headers": {"GET / HTTP/1.1\r\n", 10 * time.Second},
		"within the body":    {"POST / HTTP/1.1\r\nHost: tenths.example\r\nContent-Length: 2\r\n\r\n{", 2 * time.Minute},
		"between requests":   {completeRequest, 2 * time.Minute},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				startedAt := time.Now()

				_, err := io.ReadAll(sendRawRequest(t, http.NotFound, testCase.request))

				require.NoError(t, err)
				assert.Equal(t, testCase.expectedTimeout, time.Since(startedAt))
			})
		})
	}
}

func TestAResponseThatIsNotReadTimesOutAfterFiveMinutes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		flushErrors := make(chan error)

		sendRawRequest(t, func(writer http.ResponseWriter, _ *http.Request) {
			flushErrors <- http.NewResponseController(writer).Flush()
		}, completeRequest)

		require.ErrorIs(t, <-flushErrors, os.ErrDeadlineExceeded)
		assert.Equal(t, 5*time.Minute, time.Since(startedAt))
	})
}
