// Command dev runs the server for development, over plain HTTP and with demo firms.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"tenths/server/dev/seed"
	"tenths/server/internal/clock"
	"tenths/server/internal/database"
	"tenths/server/internal/router"
	"tenths/server/internal/worker"
)

const (
	defaultDatabaseURL = "postgres://postgres@localhost:5432/tenths_dev?sslmode=disable"
	// The secret is constant, so that sessions survive a restart.
	tokenSecret = "tenths-dev-secret"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL), cmp.Or(os.Getenv("PORT"), "8080"))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, databaseURL, port string) (err error) {
	if err := createDatabaseIfAbsent(ctx, databaseURL); err != nil {
		return err
	}
	if err := database.Migrate(databaseURL); err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	logins, err := seed.ParseLogins(loginsJSON)
	if err != nil {
		return err
	}
	// Local time makes the demo entries end on the developer's own date.
	if err := seed.Run(ctx, db, logins, time.Now()); err != nil {
		return err
	}

	// Request lines would scroll the logins and Expo's QR code out of the terminal.
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	publicURL := url.URL{Scheme: "http", Host: "localhost:" + port}
	objectStore := directoryStore{directory: cmp.Or(os.Getenv("DATA_DIRECTORY"), defaultDataDirectory)}
	queue := make(memoryQueue, queueCapacity)
	server, err := router.New(router.Dependencies{
		DB:                db,
		DatabaseURL:       databaseURL,
		Clock:             clock.System{},
		Logger:            logger,
		TokenSecret:       []byte(tokenSecret),
		IsRedirectAllowed: isDevRedirect,
		PublicURL:         publicURL,
		ObjectStore:       objectStore,
		Queue:             queue,
		Middleware:        []gin.HandlerFunc{allowLocalOrigins()},
	})
	if err != nil {
		return err
	}
	// Every interface is bound, so that a phone on the same network can connect.
	listener, err := net.Listen("tcp", ":"+port)
	if err != nil {
		return fmt.Errorf("%w: stop the process that uses the port", err)
	}
	if err := printBanner(os.Stdout, port, logins); err != nil {
		return err
	}
	background := worker.Worker{
		DB:          db,
		Clock:       clock.System{},
		Logger:      logger,
		PublicURL:   publicURL,
		Queue:       queue,
		Sender:      printingSender{output: os.Stdout},
		ObjectStore: objectStore,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, listener) })
	group.Go(func() error { return background.Run(ctx) })
	return group.Wait()
}
