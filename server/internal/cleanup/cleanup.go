// Package cleanup deletes the rows that have expired or passed their retention period.
package cleanup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const activityRetention = 365 * 24 * time.Hour

// A rule deletes the rows of table whose column is at least retention in the past.
type rule struct {
	table, column string
	retention     time.Duration
}

var rules = []rule{
	{table: "sign_in_codes", column: "expires_at"},
	{table: "session_tokens", column: "expires_at"},
	{table: "rate_limits", column: "expires_at"},
	{table: "password_links", column: "expires_at"},
	{table: "import_uploads", column: "expires_at"},
	{table: "activity_events", column: "received_at", retention: activityRetention},
}

const batchSize = 5000

// Locked rows are skipped, so the cleanup cannot deadlock with a request or with another worker.
const deleteBatchSQL = `DELETE FROM @table WHERE ctid = ANY (ARRAY (
	SELECT ctid FROM @table WHERE @column <= @cutoff LIMIT @batchSize FOR UPDATE SKIP LOCKED
))`

// DeleteExpiredRows applies every rule, also after one fails, and returns the count of deleted rows.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB, now time.Time) (deletedCount int, err error) {
	for _, rule := range rules {
		rowCount, ruleErr := rule.deleteRows(db.WithContext(ctx), now)
		deletedCount += rowCount
		err = errors.Join(err, ruleErr)
	}
	return deletedCount, err
}

func (r rule) deleteRows(db *gorm.DB, now time.Time) (deletedCount int, err error) {
	for {
		result := db.Exec(deleteBatchSQL, map[string]any{
			"table":     clause.Table{Name: r.table},
			"column":    clause.Column{Name: r.column},
			"cutoff":    now.Add(-r.retention),
			"batchSize": batchSize,
		})
		if result.Error != nil {
			return deletedCount, fmt.Errorf("delete expired rows of %s: %w", r.table, result.Error)
		}
		deletedCount += int(result.RowsAffected)
		if result.RowsAffected < batchSize {
			return deletedCount, nil
		}
	}
}
