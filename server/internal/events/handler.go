package events

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/web"
)

const (
	subprotocol            = "tenths"
	tokenSubprotocolPrefix = "bearer."
)

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{subprotocol},
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   maxMessageBytes,
	WriteBufferSize:  maxMessageBytes,
	// The credential is not a cookie, so a page of another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeEvents handles GET /events. The client offers the subprotocols `tenths` and `bearer.<token>`:
// a browser's WebSocket cannot set another header, and a token in the URL would reach proxy logs.
func (h *Hub) ServeEvents(c *gin.Context) {
	token := findToken(c.Request)
	subscriber, err := h.config.Authenticate(c.Request.Context(), token)
	if err != nil {
		apperror.Respond(c, err)
		return
	}
	web.SetLogIdentity(c, subscriber.FirmID, subscriber.UserID.String())
	if !websocket.IsWebSocketUpgrade(c.Request) {
		apperror.Respond(c, apperror.New(api.ErrorReasonInvalidRequest, "GET /events requires a WebSocket upgrade"))
		return
	}

	ctx, cancel := context.WithCancel(context.Background())
	// Registering precedes the handshake, so that a phone that pulls on open misses no change.
	s := &socket{config: h.config, subscriber: subscriber, token: token, topics: newQueue[Topic](), cancel: cancel}
	if !h.addSocket(s) {
		apperror.Respond(c, apperror.New(api.ErrorReasonUnavailable, "the server is shutting down"))
		return
	}
	// On failure, Upgrade has written the response.
	if s.connection, err = upgrader.Upgrade(c.Writer, c.Request, nil); err != nil {
		h.removeSocket(s)
		return
	}
	// Returning frees the request's buffers and stack, which are most of a socket's memory.
	go func() {
		defer h.removeSocket(s)
		s.serveConnection(ctx)
	}()
}

func findToken(request *http.Request) string {
	for _, protocol := range websocket.Subprotocols(request) {
		if token, isToken := strings.CutPrefix(protocol, tokenSubprotocolPrefix); isToken {
			return token
		}
	}
	return ""
}
