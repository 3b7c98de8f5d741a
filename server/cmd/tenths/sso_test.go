package main

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testoidc"
)

// trustTestProviders stands in for SSL_CERT_FILE, which a process reads only once.
func trustTestProviders(t *testing.T) {
	t.Helper()
	defaultTransport := http.DefaultTransport
	http.DefaultTransport = testoidc.Transport
	t.Cleanup(func() { http.DefaultTransport = defaultTransport })
}

func runSetSSO(t *testing.T) (string, error) {
	t.Helper()
	t.Setenv("TOKEN_SECRET", rand.Text()+rand.Text())
	issuer := testoidc.Start(t).Registration.Issuer
	return runCommand(t, "set-sso --firm northgate --client-id tenths --issuer "+issuer, "--client-secret-file", writeFile(t, "secret\n"))
}

func TestSetSSOEnablesSingleSignOn(t *testing.T) {
	db := configureFirm(t)
	trustTestProviders(t)

	_, err := runSetSSO(t)

	require.NoError(t, err)
	assert.True(t, loadFirm(t, db).SSOEnabled)
}

func TestSetSSOPrintsTheRedirectURI(t *testing.T) {
	configureFirm(t)
	trustTestProviders(t)

	output, err := runSetSSO(t)

	require.NoError(t, err)
	assert.Contains(t, output, "Redirect URI: https://tenths.example/auth/sso/callback/northgate\n")
}

func TestSetSSORefusesAProviderWithAnUntrustedCertificate(t *testing.T) {
	configureFirm(t)

	_, err := runSetSSO(t)

	assert.ErrorContains(t, err, "failed to verify certificate")
}

func TestRemoveSSOTurnsPasswordsOn(t *testing.T) {
	db := configureFirm(t)
	require.NoError(t, db.Exec("UPDATE firms SET sso_enabled = true, passwords_disabled = true").Error)

	_, err := runCommand(t, "remove-sso --firm northgate")

	require.NoError(t, err)
	firm := loadFirm(t, db)
	assert.False(t, firm.SSOEnabled)
	assert.False(t, firm.PasswordsDisabled)
}
