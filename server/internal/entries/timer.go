package entries

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/rules"
)

// loadTimerEntries adds to entriesByID the entries that hold the time of the mutations' timers.
func (p *push) loadTimerEntries(tx *gorm.DB) error {
	var timerIDs []uuid.UUID
	for _, mutation := range p.mutations {
		if mutation.content.TimerID != nil {
			timerIDs = append(timerIDs, *mutation.content.TimerID)
		}
	}
	if len(timerIDs) == 0 {
		return nil
	}

	var entries []*Entry
	userID := p.principal.User.ID
	if err := tx.Find(&entries, "user_id = ? AND timer_id IN ?", userID, timerIDs).Error; err != nil {
		return fmt.Errorf("load entries of user %s by timer: %w", userID, err)
	}
	for _, entry := range entries {
		p.entriesByID[entry.ID] = entry
	}
	return nil
}

// isTimerRecorded reports whether another entry holds the time of content's timer. Of two phones
// that stop one timer, one can add it to the draft that it continues while the other makes a new entry.
func (p *push) isTimerRecorded(content rules.EntryContent) bool {
	if content.TimerID == nil {
		return false
	}
	for _, entry := range p.entriesByID {
		if entry.ID != content.ID && !entry.IsDeleted && entry.TimerID != nil && *entry.TimerID == *content.TimerID {
			return true
		}
	}
	return false
}
