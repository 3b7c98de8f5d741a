// Package testtls provides the loopback certificate of net/http/httptest to other test servers.
package testtls

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
)

var getClosedServer = sync.OnceValue(func() *httptest.Server {
	server := httptest.NewTLSServer(nil)
	server.Close()
	return server
})

// NewServerConfig returns a configuration that presents the certificate.
func NewServerConfig() *tls.Config {
	return &tls.Config{Certificates: getClosedServer().TLS.Certificates}
}

// NewRootCAs returns a pool that trusts the certificate.
func NewRootCAs() *x509.CertPool {
	pool := x509.NewCertPool()
	pool.AddCert(getClosedServer().Certificate())
	return pool
}
