package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/config"
)

func loadWorker(t *testing.T, overrides environment) error {
	t.Helper()
	variables := environment{
		"PUBLIC_URL": "https://tenths.example",
		"REDIS_URL":  "redis://localhost",
		"SMTP_URL":   "smtp://localhost",
		"MAIL_FROM":  "tenths@firm.example",
	}
	setEnvironment(t, variables, overrides)
	_, err := config.LoadWorker()
	return err
}

func TestWorkerAcceptsCompleteMailSettings(t *testing.T) {
	assert.NoError(t, loadWorker(t, nil))
}

func TestWorkerAcceptsNoMailSettings(t *testing.T) {
	assert.NoError(t, loadWorker(t, environment{"REDIS_URL": "", "SMTP_URL": "", "MAIL_FROM": ""}))
}

func TestWorkerRefusesPartialMailSettings(t *testing.T) {
	for _, name := range []string{"REDIS_URL", "SMTP_URL", "MAIL_FROM"} {
		assert.ErrorContains(t, loadWorker(t, environment{name: ""}), "must be set together", name)
	}
}

func TestWorkerRefusesAPlainHTTPPublicURL(t *testing.T) {
	assert.ErrorContains(t, loadWorker(t, environment{"PUBLIC_URL": "http://tenths.example"}), "PUBLIC_URL")
}

func TestWorkerRefusesAPartialObjectStore(t *testing.T) {
	assert.ErrorContains(t, loadWorker(t, environment{"S3_BUCKET": "receipts"}), "S3_ENDPOINT")
}
