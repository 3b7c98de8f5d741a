package main

import (
	"crypto/tls"
	"fmt"
	"net"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenths/server/internal/clock"
	"tenths/server/internal/config"
	"tenths/server/internal/jobs"
	"tenths/server/internal/router"
	"tenths/server/internal/signin"
	"tenths/server/internal/worker"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the HTTP server",
		Long: "Runs the HTTP server until SIGINT or SIGTERM. It requires DATABASE_URL, TOKEN_SECRET, PUBLIC_URL, and\n" +
			"either TLS_CERT_FILE with TLS_KEY_FILE, or TLS_PROXIES. PORT, LISTEN_HOST and LOG_LEVEL are optional.\n" +
			"S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY enable receipts.\n" +
			"REDIS_URL enables mail, which `tenths worker` sends.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer()
			if err != nil {
				return err
			}
			return withDatabase(command.Context(), func(db *gorm.DB) error {
				return withQueue(settings.Queue, func(queue worker.Queue) error { return runServer(command, settings, db, queue) })
			})
		},
	}
}

func runServer(command *cobra.Command, settings config.Server, db *gorm.DB, queue jobs.Queue) error {
	server, err := router.New(router.Dependencies{
		DB:                db,
		DatabaseURL:       settings.Database.URL,
		Clock:             clock.System{},
		Logger:            newLogger(command, settings.LogLevel),
		TokenSecret:       []byte(settings.TokenSecret),
		IsRedirectAllowed: signin.IsAppRedirect,
		PublicURL:         settings.Public.URL,
		ObjectStore:       newObjectStore(settings.ObjectStore),
		Queue:             queue,
		TrustedProxies:    settings.TLSProxies,
	})
	if err != nil {
		return err
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	return server.Serve(command.Context(), listener)
}

func openListener(settings config.Server) (net.Listener, error) {
	address := net.JoinHostPort(settings.Host, settings.Port)
	if settings.TLSCertFile == "" {
		return net.Listen("tcp", address)
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", address, &tls.Config{
		Certificates: []tls.Certificate{certificate},
		MinVersion:   tls.VersionTLS12,
		NextProtos:   []string{"h2", "http/1.1"},
	})
}
