// Package config reads the production configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

// Database is the configuration that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Public is the configuration of the commands that build links.
type Public struct {
	// URL is the origin at which browsers reach the server.
	URL url.URL `env:"PUBLIC_URL,notEmpty"`
}

// Server is the configuration of `tenths serve`.
type Server struct {
	Database    Database
	Public      Public
	ObjectStore ObjectStore
	Queue       Queue
	// Host is the address to bind. Empty selects every interface.
	Host        string `env:"LISTEN_HOST"`
	Port        string `env:"PORT" envDefault:"8080"`
	TokenSecret string `env:"TOKEN_SECRET"`
	TLSCertFile string `env:"TLS_CERT_FILE"`
	TLSKeyFile  string `env:"TLS_KEY_FILE"`
	// TLSProxies lists the IP addresses or CIDR ranges of the proxies that terminate TLS.
	TLSProxies []string   `env:"TLS_PROXIES"`
	LogLevel   slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the Database configuration.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadPublicURL reads and validates PUBLIC_URL.
func LoadPublicURL() (url.URL, error) {
	public, err := env.ParseAs[Public]()
	if err != nil {
		return url.URL{}, err
	}
	return public.URL, public.validateURL()
}

func (p Public) validateURL() error {
	if p.URL.Host == "" || strings.TrimSuffix(p.URL.String(), "/") != "https://"+p.URL.Host {
		return errors.New("PUBLIC_URL must be an https origin with no path, such as https://time.example.com")
	}
	return nil
}

// LoadServer reads and validates the Server configuration.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	for index, proxy := range server.TLSProxies {
		server.TLSProxies[index] = strings.TrimSpace(proxy)
	}
	return server, errors.Join(validateTokenSecret(server.TokenSecret), server.validateTLS(),
		server.ObjectStore.validateVariables(), server.Public.validateURL())
}

// LoadTokenSecret reads and validates TOKEN_SECRET.
func LoadTokenSecret() ([]byte, error) {
	secret := os.Getenv("TOKEN_SECRET")
	return []byte(secret), validateTokenSecret(secret)
}

func validateTokenSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("TOKEN_SECRET must be at least %d random characters: generate one with `openssl rand -base64 48`",
			minSecretLength)
	}
	return nil
}

func (s Server) validateTLS() error {
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if s.TLSCertFile == "" && len(s.TLSProxies) == 0 {
		return errors.New("TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, " +
			"or set TLS_PROXIES to the addresses of the proxies that terminate TLS")
	}
	return nil
}
