package main

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testdb"
)

// configureCertificate sets the TLS variables to a self-signed certificate and returns its pool.
func configureCertificate(t *testing.T) *x509.CertPool {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().Add(time.Hour)}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	require.NoError(t, err)
	keyDER, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)

	bundle := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
	bundle = append(bundle, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})...)
	path := filepath.Join(t.TempDir(), "bundle.pem")
	require.NoError(t, os.WriteFile(path, bundle, 0o600))
	t.Setenv("TLS_CERT_FILE", path)
	t.Setenv("TLS_KEY_FILE", path)

	pool := x509.NewCertPool()
	pool.AppendCertsFromPEM(bundle)
	return pool
}

// startServeCommand runs `tenths serve` until the test ends, and returns the address that it logs.
func startServeCommand(t *testing.T) string {
	t.Helper()
	t.Setenv("DATABASE_URL", testdb.Create(t))
	t.Setenv("TOKEN_SECRET", rand.Text()+rand.Text())
	t.Setenv("LISTEN_HOST", "127.0.0.1")
	t.Setenv("PUBLIC_URL", "https://tenths.example")
	t.Setenv("PORT", "0")
	logReader, logWriter := io.Pipe()
	defer logReader.Close()
	command := newRootCommand()
	command.SetArgs([]string{"serve"})
	command.SetOut(logWriter)

	commandErrors := make(chan error, 1)
	go func() {
		defer logWriter.Close()
		commandErrors <- command.ExecuteContext(t.Context())
	}()
	t.Cleanup(func() { assert.NoError(t, <-commandErrors) })

	var firstLine struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&firstLine))
	return firstLine.Address
}

func TestServeRespondsOverTLS(t *testing.T) {
	transport := &http.Transport{TLSClientConfig: &tls.Config{RootCAs: configureCertificate(t)}, ForceAttemptHTTP2: true}
	defer transport.CloseIdleConnections()

	response, err := (&http.Client{Transport: transport}).Get("https://" + startServeCommand(t) + "/health/ready")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestServeWithACertificateRefusesPlainHTTP(t *testing.T) {
	configureCertificate(t)

	response, err := http.Get("http://" + startServeCommand(t) + "/health/ready")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestServeRefusesTLS11(t *testing.T) {
	dialer := tls.Dialer{Config: &tls.Config{RootCAs: configureCertificate(t), MinVersion: tls.VersionTLS11, MaxVersion: tls.VersionTLS11}}

	_, err := dialer.DialContext(t.Context(), "tcp", startServeCommand(t))

	assert.ErrorContains(t, err, "protocol version not supported")
}
