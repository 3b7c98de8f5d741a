// Package receipts stores the images that expenses reference.
package receipts

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"path"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
)

const (
	// MaxSizeBytes is the size limit of an upload, which the router enforces.
	MaxSizeBytes = 1 << 20
	// sniffLength is how many bytes http.DetectContentType considers.
	sniffLength = 512
)

var (
	errDisabled         = apperror.New(api.ErrorReasonInvalidState, "the server has no object store for receipts")
	errNotFound         = apperror.New(api.ErrorReasonNotFound, "receipt not found")
	errStoreUnavailable = apperror.New(api.ErrorReasonUnavailable, "the object store is unavailable")
)

// ObjectStore holds the images.
type ObjectStore interface {
	PutObject(ctx context.Context, key, contentType string, body io.Reader, sizeBytes int64) error
	// OpenObject returns an error that wraps fs.ErrNotExist if there is no such object.
	OpenObject(ctx context.Context, key string) (io.ReadCloser, error)
	// DeleteObject succeeds if there is no such object.
	DeleteObject(ctx context.Context, key string) error
}

// Image is an open receipt. The caller closes Body.
type Image struct {
	Body        io.ReadCloser
	ContentType string
	SizeBytes   int64
}

// Service reads, writes and deletes receipts.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	objects ObjectStore
}

// NewService returns a Service. A nil objects disables receipts.
func NewService(db *gorm.DB, clock clock.Clock, objects ObjectStore) *Service {
	return &Service{db: db, clock: clock, objects: objects}
}

// IsEnabled returns whether the server has an object store.
func (s *Service) IsEnabled() bool {
	return s.objects != nil
}

// StoreReceipt streams body to the object store. A stored receipt never changes: repeating its key
// succeeds without reading body. No database connection is held during the transfer.
func (s *Service) StoreReceipt(ctx context.Context, key Key, body io.Reader, sizeBytes int64) error {
	if !s.IsEnabled() {
		return errDisabled
	}
	db := s.db.WithContext(ctx)
	if isStored, err := renewReceipt(db, key); isStored || err != nil {
		return err
	}
	content := bufio.NewReader(body)
	contentType, err := detectImageType(content)
	if err != nil {
		return err
	}

	attempt := receipt{
		ObjectKey:   path.Join("receipts", key.FirmID, key.UserID.String(), uuid.NewString()),
		Key:         key,
		ContentType: contentType,
		SizeBytes:   sizeBytes,
		CreatedAt:   s.clock.Now(),
	}
	if err := db.Create(&attempt).Error; err != nil {
		return fmt.Errorf("record upload of receipt %s: %w", key.ID, err)
	}
	if err := s.objects.PutObject(ctx, attempt.ObjectKey, contentType, content, sizeBytes); err != nil {
		return fmt.Errorf("%w: %w", errStoreUnavailable, err)
	}
	return markStored(db, attempt)
}

// OpenReceipt returns the image. A receipt of another user or firm is reported as not found.
func (s *Service) OpenReceipt(ctx context.Context, key Key) (Image, error) {
	if !s.IsEnabled() {
		return Image{}, errNotFound
	}
	stored, err := getReceipt(s.db.WithContext(ctx), key)
	if err != nil {
		return Image{}, err
	}
	body, err := s.objects.OpenObject(ctx, stored.ObjectKey)
	if errors.Is(err, fs.ErrNotExist) {
		return Image{}, errNotFound
	}
	if err != nil {
		return Image{}, fmt.Errorf("%w: %w", errStoreUnavailable, err)
	}
	return Image{Body: body, ContentType: stored.ContentType, SizeBytes: stored.SizeBytes}, nil
}

func detectImageType(content *bufio.Reader) (string, error) {
	prefix, err := content.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", fmt.Errorf("read receipt: %w", err)
	}
	contentType := http.DetectContentType(prefix)
	if contentType != "image/jpeg" && contentType != "image/png" {
		return "", apperror.New(api.ErrorReasonUnsupportedMediaType, "content is %s, expected image/jpeg or image/png", contentType)
	}
	return contentType, nil
}
