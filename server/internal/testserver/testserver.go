// Package testserver runs the real server on loopback, with its own database and a test clock.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/auth"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/signin"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testoidc"
	"tenths/server/internal/users"
)

const tokenSecret = "tenths-test-secret"

var publicURL = url.URL{Scheme: "https", Host: "tenths.example"}

// Server is a running server and the handles that a test needs on it.
type Server struct {
	URL    string
	Router *router.Router
	DB     *gorm.DB
	Clock  *clocktest.Clock
	Tokens *auth.TokenService
	Queue  *Queue
	// Stop shuts the server down and waits for it. It also runs when the test ends.
	Stop func()

	logPath string
}

// Start runs a server with the production dependencies, after applying overrides to them.
func Start(t testing.TB, overrides ...func(*router.Dependencies)) *Server {
	t.Helper()
	databaseURL := testdb.Create(t)
	server := &Server{
		DB:      testdb.Connect(t, databaseURL),
		Clock:   clocktest.New(fixtures.Now),
		Queue:   &Queue{},
		logPath: filepath.Join(t.TempDir(), "server.log"),
	}
	server.Tokens = auth.NewTokenService(server.DB, server.Clock, []byte(tokenSecret))
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })

	dependencies := router.Dependencies{
		DB:                server.DB,
		DatabaseURL:       databaseURL,
		Clock:             server.Clock,
		Logger:            slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
		TokenSecret:       []byte(tokenSecret),
		IsRedirectAllowed: signin.IsAppRedirect,
		PublicURL:         publicURL,
		Queue:             server.Queue,
		ProviderTransport: testoidc.Transport,
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	server.Router, err = router.New(dependencies)
	require.NoError(t, err)
	server.serveOnLoopback(t)
	return server
}

func (s *Server) serveOnLoopback(t testing.TB) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.Router.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		if err := <-serveErrors; err != nil {
			t.Errorf("stop server: %v", err)
		}
	})
	t.Cleanup(s.Stop)
}

// IssueToken returns an app session token for user.
func (s *Server) IssueToken(t testing.TB, user users.User) string {
	t.Helper()
	token, err := s.Tokens.IssueToken(t.Context(), auth.AudienceApp, user)
	require.NoError(t, err)
	return token.Value
}

// StopAndReadLog returns the complete log. A request is logged after its response is sent.
func (s *Server) StopAndReadLog(t testing.TB) string {
	t.Helper()
	s.Stop()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}
