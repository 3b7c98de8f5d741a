package main

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/testoidc"
)

func TestSetSSORefusesAProviderWithAnUntrustedCertificate(t *testing.T) {
	configureFirm(t)
	t.Setenv("TOKEN_SECRET", rand.Text()+rand.Text())
	issuer := testoidc.Start(t).Registration.Issuer

	_, err := runCommand(t, "set-sso --firm northgate --client-id tenths --issuer "+issuer, "--client-secret-file", writeFile(t, "secret\n"))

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
