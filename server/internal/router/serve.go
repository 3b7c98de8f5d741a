package router

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
	writeTimeout      = 5 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Serve handles requests on listener until ctx is cancelled, then lets requests in flight finish.
func (r *Router) Serve(ctx context.Context, listener net.Listener) error {
	handler, err := compressJSON(r.engine)
	if err != nil {
		return err
	}

	// Live updates stop last, because the requests that finish during shutdown still publish.
	backgroundCtx, cancelBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	defer background.Wait()
	defer cancelBackground()
	background.Go(func() { r.publisher.Run(backgroundCtx) })
	background.Go(func() { r.hub.Run(backgroundCtx) })

	server := newHTTPServer(handler, r.logger)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	r.logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	r.logger.Info("shutting down")
	shutdownCtx, cancelShutdown := context.WithTimeout(backgroundCtx, shutdownTimeout)
	defer cancelShutdown()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err)
	}
	return nil
}

func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}
