package imports

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/clock"
	"tenths/server/internal/codes"
)

const uploadLifetime = time.Hour

var errUploadNotFound = apperror.New(api.ErrorReasonNotFound, "That file has already been imported, or its preview has expired.")

// Upload is a file that awaits its import.
type Upload struct {
	FirmID    string
	ID        uuid.UUID
	CodeType  codes.Type
	FileName  string
	Content   []byte
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Upload) TableName() string {
	return "import_uploads"
}

// UploadStore keeps uploads in PostgreSQL, so that any replica can preview and import them.
type UploadStore struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewUploadStore returns an UploadStore.
func NewUploadStore(db *gorm.DB, clock clock.Clock) *UploadStore {
	return &UploadStore{db: db, clock: clock}
}

// SaveUpload stores upload and returns its new id. It also deletes every expired upload, because
// a deployment can run without a worker.
func (s *UploadStore) SaveUpload(ctx context.Context, upload Upload) (uuid.UUID, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Where("expires_at <= ?", now).Delete(&Upload{}).Error; err != nil {
		return uuid.Nil, fmt.Errorf("delete expired uploads: %w", err)
	}
	upload.ID, upload.ExpiresAt = uuid.New(), now.Add(uploadLifetime)
	if err := db.Create(&upload).Error; err != nil {
		return uuid.Nil, fmt.Errorf("save upload of firm %s: %w", upload.FirmID, err)
	}
	return upload.ID, nil
}

// GetUpload returns the firm's unexpired upload with codeType and id.
func (s *UploadStore) GetUpload(ctx context.Context, firmID string, codeType codes.Type, id uuid.UUID) (Upload, error) {
	var upload Upload
	err := s.db.WithContext(ctx).
		Take(&upload, "firm_id = ? AND id = ? AND code_type = ? AND expires_at > ?", firmID, id, codeType, s.clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Upload{}, errUploadNotFound
	}
	if err != nil {
		return Upload{}, fmt.Errorf("load upload %s: %w", id, err)
	}
	return upload, nil
}

// DeleteUpload removes upload.
func (s *UploadStore) DeleteUpload(ctx context.Context, upload Upload) error {
	if err := s.db.WithContext(ctx).Where("firm_id = ? AND id = ?", upload.FirmID, upload.ID).Delete(&Upload{}).Error; err != nil {
		return fmt.Errorf("delete upload %s: %w", upload.ID, err)
	}
	return nil
}
