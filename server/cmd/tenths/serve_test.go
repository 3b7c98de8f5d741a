package main

import (
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testdb"
	"tenths/server/internal/testtls"
)

// configureCertificate sets the TLS variables to a self-signed certificate and returns its pool.
func configureCertificate(t *testing.T) *x509.CertPool {
	t.Helper()
	certificate := testtls.NewServerConfig().Certificates[0]
	keyDER, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)

	bundle := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]})
	bundle = append(bundle, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})...)
	path := filepath.Join(t.TempDir(), "bundle.pem")
	require.NoError(t, os.WriteFile(path, bundle, 0o600))
	t.Setenv("TLS_CERT_FILE", path)
	t.Setenv("TLS_KEY_FILE", path)
	return testtls.NewRootCAs()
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
