// Package router builds the HTTP server from every feature. Both entry points call New.
package router

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
	"tenths/server/internal/console"
	"tenths/server/internal/events"
	"tenths/server/internal/jobs"
	"tenths/server/internal/receipts"
	"tenths/server/internal/signin"
	"tenths/server/internal/web"
)

// Dependencies holds the values that an entry point supplies.
type Dependencies struct {
	DB *gorm.DB
	// DatabaseURL opens the connection for LISTEN, which cannot come from DB's pool.
	DatabaseURL       string
	Clock             clock.Clock
	Logger            *slog.Logger
	TokenSecret       []byte
	IsRedirectAllowed signin.RedirectPolicy
	// PublicURL is the origin at which browsers reach the server. Links are built from it.
	PublicURL url.URL
	// ObjectStore holds receipts. If it is nil, the app does not offer them.
	ObjectStore receipts.ObjectStore
	// Queue holds mail tasks for a worker. If it is nil, pages say that no mail is sent.
	Queue jobs.Queue
	// ProviderTransport reaches the firms' identity providers. Nil selects http.DefaultTransport.
	ProviderTransport http.RoundTripper
	// TrustedProxies lists the IP addresses or CIDR ranges whose X-Forwarded-For is trusted.
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// Router is one replica of the server.
type Router struct {
	engine    *gin.Engine
	logger    *slog.Logger
	publisher *events.Publisher
	hub       *events.Hub
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// New returns a Router with every route registered.
func New(dependencies Dependencies) (*Router, error) {
	engine, err := newEngine(dependencies)
	if err != nil {
		return nil, err
	}
	services := newServices(dependencies)

	registerHealthRoutes(engine, dependencies.DB)
	web.RegisterAssets(engine)
	engine.GET("/events", services.hub.ServeEvents)

	shell := console.NewShell(dependencies.DB, services.tokens, services.passwords, dependencies.PublicURL)
	registerHostedPages(engine, shell, dependencies, services)
	registerConsole(shell.RegisterRoutes(engine), dependencies, services)

	err = registerOperations(engine, newAPIServer(dependencies, services), map[string]authenticator{
		"sessionToken": newSessionAuthenticator(services.tokens),
		"apiKey":       newAPIKeyAuthenticator(services.apiKeys),
	})
	if err != nil {
		return nil, err
	}
	return &Router{engine: engine, logger: dependencies.Logger, publisher: services.publisher, hub: services.hub}, nil
}

// ListRoutes returns every registered route.
func (r *Router) ListRoutes() gin.RoutesInfo {
	return r.engine.Routes()
}

func newEngine(dependencies Dependencies) (*gin.Engine, error) {
	engine := gin.New()
	// Handlers receive the gin.Context, which must expose the request's values and cancellation.
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	engine.Use(logRequests(dependencies.Logger), web.RecoverPanics(apperror.Respond), web.SetSecurityHeaders)
	engine.Use(dependencies.Middleware...)
	engine.NoRoute(respondNotFound)
	return engine, nil
}

func respondNotFound(c *gin.Context) {
	if strings.HasPrefix(c.Request.URL.Path, console.BasePath) {
		console.RenderError(c, console.ErrPageNotFound)
		return
	}
	apperror.Respond(c, apperror.New(api.ErrorReasonNotFound, "no route matches this method and path"))
}
