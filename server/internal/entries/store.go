package entries

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/cursor"
	"tenths/server/internal/database"
)

func loadEntries(tx *gorm.DB, userID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]*Entry, error) {
	var entries []*Entry
	if err := tx.Find(&entries, "user_id = ? AND id = ANY (?)", userID, database.FormatUUIDArray(ids)).Error; err != nil {
		return nil, fmt.Errorf("load entries of user %s: %w", userID, err)
	}
	entriesByID := make(map[uuid.UUID]*Entry, len(ids))
	for _, entry := range entries {
		entriesByID[entry.ID] = entry
	}
	return entriesByID, nil
}

// sumReleasedMinutes returns the user's released time on each of dates, keyed by YYYY-MM-DD.
func sumReleasedMinutes(tx *gorm.DB, userID uuid.UUID, dates []time.Time) (map[string]int, error) {
	minutesByDate := map[string]int{}
	if len(dates) == 0 {
		return minutesByDate, nil
	}
	var totals []struct {
		WorkDate time.Time
		Minutes  int
	}
	// The status is a FILTER, not a condition, so that the planner cannot choose a firm-wide index.
	err := tx.Model(&Entry{}).
		Select("work_date, coalesce(sum(duration_minutes) FILTER (WHERE status = 'released'), 0) AS minutes").
		Where("user_id = ? AND work_date IN ?", userID, dates).
		Group("work_date").Find(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum released minutes of user %s: %w", userID, err)
	}
	for _, total := range totals {
		minutesByDate[total.WorkDate.Format(time.DateOnly)] = total.Minutes
	}
	return minutesByDate, nil
}

func upsertEntries(tx *gorm.DB, entries []*Entry) error {
	if len(entries) == 0 {
		return nil
	}
	if err := database.UpsertRows(tx, entries); err != nil {
		return fmt.Errorf("save %d entries: %w", len(entries), err)
	}
	return nil
}

func listEntries(db *gorm.DB, userID uuid.UUID, filter api.ListEntriesParams, position cursor.Position, limit int) ([]*Entry, error) {
	query := db.Where("user_id = ?", userID)
	if filter.From != nil {
		query = query.Where("work_date >= ?", filter.From.Time)
	}
	if filter.To != nil {
		query = query.Where("work_date <= ?", filter.To.Time)
	}
	if filter.Status != nil {
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.From != nil || filter.To != nil || filter.Status != nil {
		query = query.Where("NOT is_deleted")
	}
	if filter.ReleasedFrom != nil {
		query = query.Where("(status <> 'released' OR work_date >= ?)", filter.ReleasedFrom.Time)
	}
	var entries []*Entry
	if err := query.Scopes(position.SelectRowsAfter).Limit(limit).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list entries of user %s: %w", userID, err)
	}
	return entries, nil
}

// FindReferencedTimerIDs returns those of timerIDs that an entry or tombstone of the user has as
// its timerId.
func FindReferencedTimerIDs(tx *gorm.DB, userID uuid.UUID, timerIDs []uuid.UUID) ([]uuid.UUID, error) {
	var referencedIDs []uuid.UUID
	err := tx.Model(&Entry{}).Where("user_id = ? AND timer_id IN ?", userID, timerIDs).Pluck("timer_id", &referencedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find entries of user %s by timer: %w", userID, err)
	}
	return referencedIDs, nil
}
