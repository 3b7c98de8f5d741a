package config_test

import (
	"log/slog"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/config"
)

type environment = map[string]string

func setEnvironment(t *testing.T, defaults, overrides environment) {
	t.Helper()
	variables := maps.Clone(defaults)
	maps.Copy(variables, overrides)
	for name, value := range variables {
		t.Setenv(name, value)
	}
}

func loadServer(t *testing.T, overrides environment) (config.Server, error) {
	t.Helper()
	variables := environment{
		"DATABASE_URL":  "postgres://localhost/tenths",
		"TOKEN_SECRET":  "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":    "https://tenths.example",
		"TLS_CERT_FILE": "certificate.pem",
		"TLS_KEY_FILE":  "key.pem",
		"TLS_PROXIES":   "",
		"PORT":          "",
	}
	setEnvironment(t, variables, overrides)
	return config.LoadServer()
}

func TestPortDefaultsTo8080(t *testing.T) {
	server, err := loadServer(t, nil)

	require.NoError(t, err)
	assert.Equal(t, "8080", server.Port)
}

func TestNamedProxiesReplaceTheCertificate(t *testing.T) {
	server, err := loadServer(t, environment{"TLS_CERT_FILE": "", "TLS_KEY_FILE": "", "TLS_PROXIES": "192.0.2.0/24,::1"})

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "::1"}, server.TLSProxies)
}

func TestSpacesBetweenProxiesAreIgnored(t *testing.T) {
	server, err := loadServer(t, environment{"TLS_PROXIES": "192.0.2.0/24, ::1"})

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "::1"}, server.TLSProxies)
}

func TestUnsafeConfigurationIsRefusedByVariableName(t *testing.T) {
	cases := map[string]struct {
		overrides        environment
		expectedVariable string
	}{
		"no database":             {environment{"DATABASE_URL": ""}, "DATABASE_URL"},
		"no secret":               {environment{"TOKEN_SECRET": ""}, "TOKEN_SECRET"},
		"short secret":            {environment{"TOKEN_SECRET": "0123456789abcdef0123456789abcde"}, "TOKEN_SECRET"},
		"repetitive secret":       {environment{"TOKEN_SECRET": strings.Repeat("changeme", 8)}, "TOKEN_SECRET"},
		"certificate without key": {environment{"TLS_KEY_FILE": ""}, "TLS_KEY_FILE"},
		"no public URL":           {environment{"PUBLIC_URL": ""}, "PUBLIC_URL"},
		"plain HTTP public URL":   {environment{"PUBLIC_URL": "http://tenths.example"}, "PUBLIC_URL"},
		"public URL with a path":  {environment{"PUBLIC_URL": "https://tenths.example/time"}, "PUBLIC_URL"},
		"partial object store":    {environment{"S3_BUCKET": "receipts"}, "S3_ENDPOINT"},
		"no TLS":                  {environment{"TLS_CERT_FILE": "", "TLS_KEY_FILE": ""}, "TLS_PROXIES"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := loadServer(t, testCase.overrides)

			assert.ErrorContains(t, err, testCase.expectedVariable)
		})
	}
}

func TestOptionalVariablesHaveTheDocumentedDefaults(t *testing.T) {
	server, err := loadServer(t, environment{"LISTEN_HOST": "", "LOG_LEVEL": "", "REDIS_QUEUE": "", "S3_REGION": "", "S3_PATH_STYLE": ""})

	require.NoError(t, err)
	assert.Empty(t, server.Host)
	assert.Equal(t, slog.LevelInfo, server.LogLevel)
	assert.Equal(t, "tenths", server.Queue.Name)
	assert.Equal(t, "us-east-1", server.ObjectStore.Region)
	assert.True(t, server.ObjectStore.UsePathStyle)
}
