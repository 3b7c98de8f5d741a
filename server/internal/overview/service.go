// Package overview summarises a firm's month. It reads no narrative, so drafts stay private.
package overview

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenths/server/internal/firms"
)

// Service reads the summaries.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Day is the firm's released time on one work date.
type Day struct {
	WorkDate        time.Time
	Minutes         int
	BillableMinutes int
	IsWorkingDay    bool
}

// calendarQuery has one row for each date from @from to @to.
const calendarQuery = `
	SELECT day::date AS work_date, extract(isodow FROM day)::integer IN @workingDays AS is_working_day
	FROM generate_series(CAST(@from AS timestamp), @to, '1 day') day`

const listDaysQuery = `
	WITH calendar AS (` + calendarQuery + `)
	SELECT work_date, is_working_day, coalesce(minutes, 0) AS minutes, coalesce(billable_minutes, 0) AS billable_minutes
	FROM calendar
	LEFT JOIN (
		SELECT work_date, sum(duration_minutes) AS minutes, sum(duration_minutes) FILTER (WHERE is_billable) AS billable_minutes
		FROM entries
		WHERE firm_id = @firmID AND status = 'released' AND work_date BETWEEN @from AND @to
		GROUP BY work_date
	) released USING (work_date)
	ORDER BY work_date`

// ListDays returns one Day for each date of period.
func (s *Service) ListDays(ctx context.Context, firm firms.Firm, period Period) ([]Day, error) {
	var days []Day
	err := s.db.WithContext(ctx).Raw(listDaysQuery, map[string]any{
		"firmID":      firm.ID,
		"workingDays": firm.WorkingDays,
		"from":        period.From,
		"to":          period.To,
	}).Scan(&days).Error
	if err != nil {
		return nil, fmt.Errorf("sum released minutes of firm %s: %w", firm.ID, err)
	}
	return days, nil
}
