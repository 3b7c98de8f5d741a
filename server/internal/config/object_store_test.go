package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildObjectStore(endpoint string) ObjectStore {
	return ObjectStore{Endpoint: endpoint, Bucket: "tenths", AccessKeyID: "id", SecretAccessKey: "secret"}
}

func TestTheObjectStoreIsOptional(t *testing.T) {
	assert.NoError(t, ObjectStore{Region: "us-east-1"}.validateVariables())
}

func TestAnObjectStoreWithoutKeysIsRefused(t *testing.T) {
	err := ObjectStore{Endpoint: "https://s3.example", Bucket: "tenths"}.validateVariables()

	assert.ErrorContains(t, err, "S3_SECRET_ACCESS_KEY must be set together")
}

func TestAnEncryptedOrLoopbackEndpointIsAccepted(t *testing.T) {
	for _, endpoint := range []string{"https://s3.example", "http://localhost:9000", "http://[::1]:9000"} {
		assert.NoError(t, buildObjectStore(endpoint).validateVariables(), endpoint)
	}
}

func TestAnUnencryptedOrMalformedEndpointIsRefused(t *testing.T) {
	for _, endpoint := range []string{"http://s3.example", "s3.example", "https://", "://"} {
		assert.ErrorContains(t, buildObjectStore(endpoint).validateVariables(), "S3_ENDPOINT must be an https URL", endpoint)
	}
}
