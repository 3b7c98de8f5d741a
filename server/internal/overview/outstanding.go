package overview

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/firms"
	"tenths/server/internal/listing"
)

// OldDraftAgeDays is the age of a work date above which an unreleased entry is an old draft.
const OldDraftAgeDays = 7

// OutstandingTime is one user's missing time and old drafts.
type OutstandingTime struct {
	UserID uuid.UUID
	Name   string
	Email  string
	// IsActive is false for a deactivated user, who can have old drafts but no missing time.
	IsActive bool
	// ShortDayCount counts the working days on which entries of any status sum to less than the goal.
	ShortDayCount  int
	MissingMinutes int
	LastShortDate  *time.Time
	// OldDraftCount includes rejected entries, and is not limited to the period.
	OldDraftCount   int
	OldDraftMinutes int
	OldestDraftDate *time.Time
	// TotalCount is the count of matching users on all pages.
	TotalCount int
}

// Time is expected from a timekeeper from the creation of the account, or from an earlier first entry.
// Many administrators record no time, so it is expected from them only from their first entry.
// width_bucket counts the days of the period that ended before created_at. AT TIME ZONE is not used,
// because PostgreSQL refuses or misreads some zone names that Go accepts.
const outstandingTimeQuery = `
	WITH calendar AS (` + calendarQuery + `),
	people AS MATERIALIZED (
		SELECT users.id AS user_id, name, email, active AS is_active,
			coalesce((document->>'dailyGoalMinutes')::integer, @goalMinutes) AS goal_minutes,
			coalesce(document->'daysOff', '[]') AS days_off,
			least(
				CASE role WHEN 'timekeeper' THEN CAST(@from AS date) + width_bucket(created_at, CAST(@dayEnds AS timestamptz[])) END,
				(SELECT min(work_date) FROM entries WHERE user_id = users.id AND NOT is_deleted)
			) AS first_date
		FROM users LEFT JOIN preferences ON preferences.user_id = users.id
		WHERE users.firm_id = @firmID
	),
	recorded AS (
		SELECT user_id, work_date, sum(duration_minutes) AS minutes FROM entries
		WHERE firm_id = @firmID AND status IN ('draft', 'released', 'rejected')
			AND work_date BETWEEN @from AND @to AND NOT is_deleted
		GROUP BY user_id, work_date
	),
	short_days AS (
		SELECT user_id, count(*) AS short_day_count, max(work_date) AS last_short_date,
			sum(goal_minutes - coalesce(minutes, 0))::integer AS missing_minutes
		FROM people CROSS JOIN calendar LEFT JOIN recorded USING (user_id, work_date)
		WHERE is_active AND is_working_day AND work_date >= first_date AND NOT days_off @> to_jsonb(work_date)
			AND coalesce(minutes, 0) < goal_minutes
		GROUP BY user_id
	),
	old_drafts AS (
		SELECT user_id, count(*) AS old_draft_count, sum(duration_minutes) AS old_draft_minutes,
			min(work_date) AS oldest_draft_date
		FROM entries
		WHERE firm_id = @firmID AND status <> 'released' AND NOT is_deleted AND work_date < @oldDraftDate
		GROUP BY user_id
	)
	SELECT * FROM short_days FULL JOIN old_drafts USING (user_id) JOIN people USING (user_id)`

// ListOutstandingTime returns one page of the users who have old drafts, or short days in period
// before today, with the most missing time first.
func (s *Service) ListOutstandingTime(
	ctx context.Context, firm firms.Firm, period Period, today time.Time, query listing.Query,
) ([]OutstandingTime, error) {
	return s.findOutstandingTime(ctx, firm, period, today, query.MatchText("name || ' ' || email"), query.SelectPage)
}

// ListAllOutstandingTime returns every page of ListOutstandingTime.
func (s *Service) ListAllOutstandingTime(ctx context.Context, firm firms.Firm, period Period, today time.Time) ([]OutstandingTime, error) {
	return s.findOutstandingTime(ctx, firm, period, today)
}

func (s *Service) findOutstandingTime(
	ctx context.Context, firm firms.Firm, period Period, today time.Time, scopes ...func(*gorm.DB) *gorm.DB,
) ([]OutstandingTime, error) {
	location, err := firm.LoadLocation()
	if err != nil {
		return nil, err
	}
	if !period.To.Before(today) {
		period.To = today.AddDate(0, 0, -1)
	}
	outstanding := s.db.Raw(outstandingTimeQuery, map[string]any{
		"firmID":       firm.ID,
		"goalMinutes":  firm.DailyGoalMinutes,
		"dayEnds":      period.formatDayEnds(location),
		"workingDays":  firm.WorkingDays,
		"from":         period.From,
		"to":           period.To,
		"oldDraftDate": today.AddDate(0, 0, -OldDraftAgeDays),
	})
	var rows []OutstandingTime
	err = s.db.WithContext(ctx).Table("(?) outstanding", outstanding).Select("*, count(*) OVER () AS total_count").
		Scopes(scopes...).Order("missing_minutes DESC NULLS LAST, name, user_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list outstanding time of firm %s: %w", firm.ID, err)
	}
	return rows, nil
}
