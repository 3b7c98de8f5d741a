// Package testoidc runs an OpenID Connect provider on loopback, over TLS.
package testoidc

import (
	"crypto/tls"
	"io"
	"log"
	"maps"
	"net"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/sso"
	"tenths/server/internal/testtls"
)

// Transport trusts every Provider's certificate.
var Transport = &http.Transport{TLSClientConfig: &tls.Config{RootCAs: testtls.NewRootCAs()}, DisableKeepAlives: true}

// Provider is a running provider with one registered client.
type Provider struct {
	*mockoidc.MockOIDC
	Registration sso.Registration
}

// Claims are added to an ID token, and replace its default claims.
type Claims map[string]any

// Start runs a Provider until the test ends. Its tokens are valid for a day from fixtures.Now.
func Start(t testing.TB) *Provider {
	t.Helper()
	server, err := mockoidc.NewServer(nil)
	require.NoError(t, err)
	server.AccessTTL = 24 * time.Hour
	server.FastForward(time.Until(fixtures.Now))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, server.Start(tls.NewListener(listener, testtls.NewServerConfig()), testtls.NewServerConfig()))
	// A client that refuses the certificate would otherwise cause a line on standard error.
	server.Server.ErrorLog = log.New(io.Discard, "", 0)
	t.Cleanup(func() { require.NoError(t, server.Shutdown()) })
	return &Provider{server, sso.Registration{Issuer: server.Issuer(), ClientID: server.ClientID, ClientSecret: server.ClientSecret}}
}

// SignIn follows providerURL as the holder of claims, and returns the address of the callback.
func (p *Provider) SignIn(t testing.TB, providerURL string, claims Claims) *url.URL {
	t.Helper()
	p.QueueUser(account{MockUser: mockoidc.DefaultUser(), claims: claims})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, providerURL, nil)
	require.NoError(t, err)
	response, err := Transport.RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	callback, err := response.Location()
	require.NoError(t, err)
	return callback
}

// account implements mockoidc.User.
type account struct {
	*mockoidc.MockUser
	claims Claims
}

func (a account) Claims(_ []string, defaults *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	claims := jwt.MapClaims{"iss": defaults.Issuer, "aud": defaults.Audience, "exp": defaults.ExpiresAt, "nonce": defaults.Nonce}
	maps.Copy(claims, a.claims)
	return claims, nil
}
