// Package objectstore reads and writes objects in any S3-compatible store.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"

	"tenths/server/internal/config"
)

const (
	connectTimeout  = 5 * time.Second
	responseTimeout = 10 * time.Second
	transferTimeout = 2 * time.Minute
)

// S3 is one bucket.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 returns an S3 without contacting the store. It uses only settings: the SDK's shared
// configuration, credential chain and instance metadata are never read.
func NewS3(settings config.ObjectStore) *S3 {
	httpClient := awshttp.NewBuildableClient().
		WithTimeout(transferTimeout).
		WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = connectTimeout }).
		WithTransportOptions(func(transport *http.Transport) { transport.ResponseHeaderTimeout = responseTimeout })
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		UsePathStyle: settings.UsePathStyle,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		HTTPClient:   httpClient,
		// A streamed body cannot be sent twice, so retrying is left to the caller.
		Retryer: aws.NopRetryer{},
		// Many S3-compatible stores refuse the trailing checksum of a streamed body.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3{client: client, bucket: settings.Bucket}
}

// PutObject streams sizeBytes from body to key.
func (s *S3) PutObject(ctx context.Context, key, contentType string, body io.Reader, sizeBytes int64) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: body, ContentLength: &sizeBytes}
	// Signing the payload would read all of it before the request starts.
	_, err := s.client.PutObject(ctx, input, s3.WithAPIOptions(v4.SwapComputePayloadSHA256ForUnsignedPayloadMiddleware))
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// OpenObject returns the content of key, or an error that wraps fs.ErrNotExist.
func (s *S3) OpenObject(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if isMissingKey(err) {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	return output.Body, nil
}

// DeleteObject deletes key, if it exists.
func (s *S3) DeleteObject(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	// AWS returns 204 for a missing key, but Google Cloud Storage returns NoSuchKey.
	if err != nil && !isMissingKey(err) {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

func isMissingKey(err error) bool {
	apiError, ok := errors.AsType[smithy.APIError](err)
	return ok && apiError.ErrorCode() == "NoSuchKey"
}
