package objectstore_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/config"
	"tenths/server/internal/objectstore"
)

// startNotFoundStore returns a client of a store that responds to every request with 404 and errorCode.
func startNotFoundStore(t *testing.T, errorCode string) *objectstore.S3 {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusNotFound)
		_, _ = fmt.Fprintf(writer, "<Error><Code>%s</Code></Error>", errorCode)
	}))
	t.Cleanup(server.Close)
	return objectstore.NewS3(config.ObjectStore{
		Endpoint: server.URL, Bucket: "tenths", AccessKeyID: "key", SecretAccessKey: "secret", Region: "us-east-1", UsePathStyle: true,
	})
}

func TestDeleteObjectSucceedsIfTheStoreReportsAMissingKey(t *testing.T) {
	assert.NoError(t, startNotFoundStore(t, "NoSuchKey").DeleteObject(t.Context(), "receipts/1"))
}

func TestDeleteObjectFailsIfTheStoreReportsAMissingBucket(t *testing.T) {
	assert.ErrorContains(t, startNotFoundStore(t, "NoSuchBucket").DeleteObject(t.Context(), "receipts/1"), "NoSuchBucket")
}
