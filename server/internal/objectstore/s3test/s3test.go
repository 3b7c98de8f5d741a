// Package s3test runs an S3-compatible server on loopback.
package s3test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/config"
)

const bucket = "tenths"

// Server is a gofakes3 server with one empty bucket.
type Server struct {
	// Settings point a client at the bucket.
	Settings config.ObjectStore
	// IsDown makes every request fail with status 503.
	IsDown atomic.Bool
	// RequestCount increases when a request's headers arrive.
	RequestCount atomic.Int64

	backend *s3mem.Backend
}

// Start runs a Server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	server := &Server{backend: s3mem.New()}
	require.NoError(t, server.backend.CreateBucket(bucket))
	handler := gofakes3.New(server.backend).Server()
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.RequestCount.Add(1)
		if server.IsDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(httpServer.Close)
	server.Settings = config.ObjectStore{
		Endpoint:        httpServer.URL,
		Bucket:          bucket,
		AccessKeyID:     "test-access-key",
		SecretAccessKey: "test-secret-key",
		Region:          "us-east-1",
		UsePathStyle:    true,
	}
	return server
}

// ListKeys returns the key of every object.
func (s *Server) ListKeys(t testing.TB) []string {
	t.Helper()
	objects, err := s.backend.ListBucket(bucket, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}
