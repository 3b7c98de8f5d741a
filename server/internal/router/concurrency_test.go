package router

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/web"
)

// limitedRoute runs one request at a time, and counts those that reach its handler.
type limitedRoute struct {
	engine       *gin.Engine
	startedCount atomic.Int64
}

func newLimitedRoute(handleRequest gin.HandlerFunc) *limitedRoute {
	route := &limitedRoute{engine: gin.New()}
	countRequest := func(*gin.Context) { route.startedCount.Add(1) }
	route.engine.POST("/", web.RecoverPanics(apperror.Respond), limitConcurrency(1), countRequest, handleRequest)
	return route
}

// startRequest returns once the request has finished or is blocked.
func (r *limitedRoute) startRequest(ctx context.Context, body io.Reader, writer http.ResponseWriter) {
	go r.engine.ServeHTTP(writer, httptest.NewRequestWithContext(ctx, http.MethodPost, "/", body))
	synctest.Wait()
}

func respondOK(c *gin.Context) {
	c.JSON(http.StatusOK, "ok")
}

// stalledConnection blocks reads and writes until done is closed.
type stalledConnection struct {
	http.ResponseWriter
	done <-chan struct{}
}

func (s stalledConnection) Read([]byte) (int, error) {
	<-s.done
	return 0, io.ErrClosedPipe
}

func (s stalledConnection) Write(data []byte) (int, error) {
	return s.Read(data)
}

func TestARequestPastTheConcurrencyLimitWaits(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		finish := make(chan struct{})
		route := newLimitedRoute(func(*gin.Context) { <-finish })
		route.startRequest(t.Context(), nil, httptest.NewRecorder())
		route.startRequest(t.Context(), nil, httptest.NewRecorder())
		assert.EqualValues(t, 1, route.startedCount.Load())

		close(finish)
		synctest.Wait()

		assert.EqualValues(t, 2, route.startedCount.Load())
	})
}

func TestAWaitingRequestEndsWhenItsClientDisconnects(t *testing.T) {
	requestErrors := make(chan error, 1)
	observeRequest := func(c *gin.Context) {
		c.Next()
		requestErrors <- c.Errors.Last()
	}
	engine := gin.New()
	// With no permit, only the disconnection can end the wait.
	engine.POST("/", observeRequest, limitConcurrency(0), respondOK)
	server := httptest.NewServer(engine)
	defer server.Close()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL, strings.NewReader("{}"))
	require.NoError(t, err)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.Listener.Addr().String())
	require.NoError(t, err)

	require.NoError(t, request.Write(connection))
	require.NoError(t, connection.Close())

	assert.ErrorIs(t, <-requestErrors, context.Canceled)
}

func TestACancelledRequestNeverReachesItsHandler(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		finish := make(chan struct{})
		route := newLimitedRoute(func(*gin.Context) { <-finish })
		route.startRequest(t.Context(), nil, httptest.NewRecorder())
		ctx, cancel := context.WithCancel(t.Context())
		route.startRequest(ctx, nil, httptest.NewRecorder())

		cancel()
		close(finish)
		synctest.Wait()

		assert.EqualValues(t, 1, route.startedCount.Load())
	})
}

func TestAStalledRequestBodyDelaysNoOtherRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newLimitedRoute(respondOK)
		route.startRequest(t.Context(), stalledConnection{done: t.Context().Done()}, httptest.NewRecorder())

		route.startRequest(t.Context(), nil, httptest.NewRecorder())

		assert.EqualValues(t, 1, route.startedCount.Load())
	})
}

func TestAStalledResponseDelaysNoOtherRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newLimitedRoute(respondOK)
		route.startRequest(t.Context(), nil, stalledConnection{httptest.NewRecorder(), t.Context().Done()})

		route.startRequest(t.Context(), nil, httptest.NewRecorder())

		assert.EqualValues(t, 2, route.startedCount.Load())
	})
}

func TestAPanicReleasesItsPermit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newLimitedRoute(func(*gin.Context) { panic("handler failed") })
		route.startRequest(t.Context(), nil, httptest.NewRecorder())

		route.startRequest(t.Context(), nil, httptest.NewRecorder())

		assert.EqualValues(t, 2, route.startedCount.Load())
	})
}

func TestTwelvePushesRunAtOnce(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int64
		engine := gin.New()
		engine.POST("/entries/push", limitConcurrentPushes(indexOperations(spec)), func(*gin.Context) {
			startedCount.Add(1)
			<-t.Context().Done()
		})

		for range 13 {
			go engine.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/entries/push", nil))
		}
		synctest.Wait()

		assert.EqualValues(t, 12, startedCount.Load())
	})
}
