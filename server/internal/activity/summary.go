package activity

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Count is how often something happened, and to how many users.
type Count struct {
	Type       string
	EventCount int
	UserCount  int
}

// Summary is a firm's app activity in a period.
type Summary struct {
	Total Count
	// CountsByType is ordered by EventCount, highest first.
	CountsByType []Count
}

// LoadSummary counts the firm's events that occurred at or after start and before end.
func LoadSummary(ctx context.Context, db *gorm.DB, firmID string, start, end time.Time) (Summary, error) {
	var counts []Count
	// Grouping by user first leaves few rows for count(DISTINCT), which sorts. ROLLUP adds the total.
	err := db.WithContext(ctx).Raw(`
		SELECT type, coalesce(sum(event_count), 0)::bigint AS event_count, count(DISTINCT user_id) AS user_count
		FROM (
			SELECT type, user_id, count(*) AS event_count FROM activity_events
			WHERE firm_id = ? AND occurred_at >= ? AND occurred_at < ? GROUP BY type, user_id
		) AS by_user
		GROUP BY ROLLUP (type) ORDER BY type IS NOT NULL, 2 DESC, type`, firmID, start, end).Scan(&counts).Error
	if err != nil {
		return Summary{}, fmt.Errorf("summarise activity of firm %s: %w", firmID, err)
	}
	return Summary{Total: counts[0], CountsByType: counts[1:]}, nil
}

// CountEvents returns the count of events of eventType.
func (s Summary) CountEvents(eventType string) int {
	for _, count := range s.CountsByType {
		if count.Type == eventType {
			return count.EventCount
		}
	}
	return 0
}
