package overview

import (
	"context"
	"fmt"
	"time"
)

// UnreleasedWork sums the drafts and rejected entries in one range of work dates.
type UnreleasedWork struct {
	FirstDate     time.Time
	LastDate      time.Time
	DraftCount    int
	RejectedCount int
	Minutes       int
	// UserNames holds the three users with the most entries, and OtherUserCount counts the rest.
	UserNames      []string `gorm:"serializer:json"`
	OtherUserCount int
}

const unreleasedWorkQuery = `
	SELECT min(first_date) AS first_date, max(last_date) AS last_date,
		sum(draft_count)::integer AS draft_count, sum(rejected_count)::integer AS rejected_count,
		coalesce(sum(minutes), 0)::integer AS minutes,
		to_jsonb((array_agg(
			CASE WHEN active THEN name ELSE name || ' (deactivated)' END ORDER BY draft_count + rejected_count DESC, name
		))[:3]) AS user_names,
		greatest(count(*) - 3, 0) AS other_user_count
	FROM (
		SELECT user_id, greatest(date_trunc('month', work_date::timestamp)::date, @earliestMonth) AS month,
			min(work_date) AS first_date, max(work_date) AS last_date, sum(duration_minutes) AS minutes,
			count(*) FILTER (WHERE status = 'draft') AS draft_count,
			count(*) FILTER (WHERE status = 'rejected') AS rejected_count
		FROM entries
		WHERE firm_id = @firmID AND status <> 'released' AND NOT is_deleted
		GROUP BY user_id, month
	) unreleased
	JOIN users ON users.id = user_id
	GROUP BY month ORDER BY month`

// ListUnreleasedWork returns the firm's unreleased work by month, oldest first. Everything before
// the previous month is one item.
func (s *Service) ListUnreleasedWork(ctx context.Context, firmID string, today time.Time) ([]UnreleasedWork, error) {
	var items []UnreleasedWork
	err := s.db.WithContext(ctx).Raw(unreleasedWorkQuery, map[string]any{
		"firmID":        firmID,
		"earliestMonth": GetMonth(today).From.AddDate(0, -2, 0),
	}).Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("sum unreleased entries of firm %s: %w", firmID, err)
	}
	return items, nil
}

// CountLockedDrafts returns the count of the firm's drafts that lockDate prevents from being released.
func (s *Service) CountLockedDrafts(ctx context.Context, firmID string, lockDate time.Time) (int, error) {
	var count int64
	err := s.db.WithContext(ctx).Table("entries").
		Where("firm_id = ? AND status = 'draft' AND NOT is_deleted AND NOT was_rejected AND work_date < ?", firmID, lockDate).
		Count(&count).Error
	if err != nil {
		return 0, fmt.Errorf("count locked drafts of firm %s: %w", firmID, err)
	}
	return int(count), nil
}
