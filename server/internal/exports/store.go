package exports

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/listing"
)

// Only a reversal can have a foreign currency. Reversals are a batch's first lines, so no other row is read.
const batchColumns = `*, (
	SELECT json_object_agg(currency, amount) FROM (
		SELECT currency, sum(amount) AS amount FROM export_rows
		WHERE firm_id = export_batches.firm_id AND batch_number = export_batches.number
			AND line_number <= export_batches.reversal_count AND currency <> export_batches.currency
		GROUP BY currency
	) totals
) AS foreign_amount_by_currency`

// GetBatch returns the firm's batch with number.
func (s *Service) GetBatch(ctx context.Context, firmID string, number int32) (Batch, error) {
	return loadBatch(s.db.WithContext(ctx), firmID, int(number))
}

func loadBatch(db *gorm.DB, firmID string, number int) (Batch, error) {
	var batch Batch
	err := db.Select(batchColumns).Take(&batch, "firm_id = ? AND number = ?", firmID, number).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Batch{}, apperror.New(api.ErrorReasonNotFound, "the firm has no export batch %d", number)
	}
	if err != nil {
		return Batch{}, fmt.Errorf("load export batch %d of firm %s: %w", number, firmID, err)
	}
	return batch, nil
}

// SearchBatches returns one page of the firm's batches, newest first, and the count of all matches.
func (s *Service) SearchBatches(ctx context.Context, firmID string, query listing.Query) ([]Batch, int, error) {
	var batches []Batch
	var totalCount int64
	err := s.db.WithContext(ctx).Model(&Batch{}).Where("firm_id = ?", firmID).
		Scopes(query.MatchText("'batch ' || number || ' ' || created_by")).
		Count(&totalCount).Select(batchColumns).Scopes(query.SelectPage).Order("number DESC").Find(&batches).Error
	if err != nil {
		return nil, 0, fmt.Errorf("search export batches of firm %s: %w", firmID, err)
	}
	return batches, int(totalCount), nil
}

// ListBatchesAfter returns at most limit of the firm's batches that follow afterNumber, in order.
func (s *Service) ListBatchesAfter(ctx context.Context, firmID string, afterNumber, limit int) ([]Batch, error) {
	var batches []Batch
	err := s.db.WithContext(ctx).Select(batchColumns).Order("number").Limit(limit).
		Find(&batches, "firm_id = ? AND number > ?", firmID, afterNumber).Error
	if err != nil {
		return nil, fmt.Errorf("list export batches of firm %s: %w", firmID, err)
	}
	return batches, nil
}

// ListRows returns at most limit of the batch's rows that follow afterLineNumber, in order.
func (s *Service) ListRows(ctx context.Context, batch Batch, afterLineNumber, limit int) ([]Row, error) {
	// Line numbers have no gaps. With LIMIT, a planner that has no statistics for a new batch can
	// sort all of its remaining rows for each page.
	lastLineNumber := min(afterLineNumber+limit, batch.CountRows())
	var rows []Row
	err := selectRows(s.db.WithContext(ctx), batch).Order("line_number").
		Find(&rows, "line_number > ? AND line_number <= ?", afterLineNumber, lastLineNumber).Error
	if err != nil {
		return nil, fmt.Errorf("list rows of export batch %d of firm %s: %w", batch.Number, batch.FirmID, err)
	}
	return rows, nil
}

func selectRows(db *gorm.DB, batch Batch) *gorm.DB {
	return db.Model(&Row{}).Where("firm_id = ? AND batch_number = ?", batch.FirmID, batch.Number)
}

func loadNextNumber(tx *gorm.DB, firmID string) (int, error) {
	var number int
	err := tx.Model(&Batch{}).Select("coalesce(max(number), 0) + 1").Where("firm_id = ?", firmID).Scan(&number).Error
	if err != nil {
		return 0, fmt.Errorf("load next batch number: %w", err)
	}
	return number, nil
}
