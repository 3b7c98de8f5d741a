package timers

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/internal/cursor"
)

// loadTimers returns the user's timers with the given ids, and the running one.
func loadTimers(tx *gorm.DB, userID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]*Timer, error) {
	var timers []*Timer
	if err := tx.Find(&timers, "user_id = ? AND (id IN ? OR state = 'running')", userID, ids).Error; err != nil {
		return nil, fmt.Errorf("load timers of user %s: %w", userID, err)
	}
	timersByID := make(map[uuid.UUID]*Timer, len(timers))
	for _, timer := range timers {
		timersByID[timer.ID] = timer
	}
	return timersByID, nil
}

func upsertTimers(tx *gorm.DB, timers []*Timer) error {
	if len(timers) == 0 {
		return nil
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}, {Name: "id"}}, UpdateAll: true}
	if err := tx.Clauses(onConflict).Create(&timers).Error; err != nil {
		return fmt.Errorf("save %d timers: %w", len(timers), err)
	}
	return nil
}

func listTimers(db *gorm.DB, userID uuid.UUID, position cursor.Position, limit int) ([]*Timer, error) {
	var timers []*Timer
	err := db.Where("user_id = ?", userID).Scopes(position.SelectRowsAfter).Limit(limit).Find(&timers).Error
	if err != nil {
		return nil, fmt.Errorf("list timers of user %s: %w", userID, err)
	}
	return timers, nil
}
