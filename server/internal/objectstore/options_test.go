package objectstore

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/config"
)

func TestTheClientUsesTheConfiguredRegionAndAddressingStyle(t *testing.T) {
	options := NewS3(config.ObjectStore{Endpoint: "https://s3.example", Region: "eu-west-2", UsePathStyle: false}).client.Options()

	assert.Equal(t, "eu-west-2", options.Region)
	assert.False(t, options.UsePathStyle)
}
