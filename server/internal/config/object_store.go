package config

import (
	"errors"
	"net"
	"net/url"
	"slices"
)

// ObjectStore locates the S3-compatible bucket that holds receipts.
type ObjectStore struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	// UsePathStyle puts the bucket in the URL's path instead of its host name.
	UsePathStyle bool `env:"S3_PATH_STYLE" envDefault:"true"`
}

// IsConfigured returns whether any variable without a default is set.
func (o ObjectStore) IsConfigured() bool {
	return o.Endpoint != "" || o.Bucket != "" || o.AccessKeyID != "" || o.SecretAccessKey != ""
}

func (o ObjectStore) validateVariables() error {
	if !o.IsConfigured() {
		return nil
	}
	if slices.Contains([]string{o.Endpoint, o.Bucket, o.AccessKeyID, o.SecretAccessKey}, "") {
		return errors.New("S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	}
	if endpoint, err := url.Parse(o.Endpoint); err != nil || !isSecureEndpoint(endpoint) {
		return errors.New("S3_ENDPOINT must be an https URL, or an http URL on a loopback address")
	}
	return nil
}

func isSecureEndpoint(endpoint *url.URL) bool {
	host := endpoint.Hostname()
	if endpoint.Scheme == "http" {
		return host == "localhost" || net.ParseIP(host).IsLoopback()
	}
	return endpoint.Scheme == "https" && host != ""
}
