package entries

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/internal/rules"
)

// loadTimerEntries adds to entriesByID the entries that hold the time of the mutations' timers.
func (p *push) loadTimerEntries(tx *gorm.DB) error {
	var timerIDs []uuid.UUID
	for _, mutation := range p.mutations {
		timerIDs = append(timerIDs, listTimerIDs(mutation.content)...)
	}
	if len(timerIDs) == 0 {
		return nil
	}

	var entries, continuedEntries []*Entry
	userID := p.principal.User.ID
	if err := tx.Find(&entries, "user_id = ? AND timer_id IN ?", userID, timerIDs).Error; err != nil {
		return fmt.Errorf("load entries of user %s by timer: %w", userID, err)
	}
	// earlier_timer_ids has no index, but each of its timers names the entry that it continues.
	continuedIDs := tx.Table("timers").Select("continued_entry_id").Where("user_id = ? AND id IN ?", userID, timerIDs)
	if err := tx.Find(&continuedEntries, "user_id = ? AND id IN (?)", userID, continuedIDs).Error; err != nil {
		return fmt.Errorf("load continued entries of user %s: %w", userID, err)
	}
	for _, entry := range slices.Concat(entries, continuedEntries) {
		p.entriesByID[entry.ID] = entry
	}
	return nil
}

// isTimerRecorded reports whether another entry holds the time of a timer of content. Of two phones
// that stop one timer, one can add it to the draft that it continues while the other makes a new entry.
func (p *push) isTimerRecorded(content rules.EntryContent) bool {
	timerIDs := listTimerIDs(content)
	for _, entry := range p.entriesByID {
		if entry.ID == content.ID || entry.IsDeleted {
			continue
		}
		for _, timerID := range listTimerIDs(entry.EntryContent) {
			if slices.Contains(timerIDs, timerID) {
				return true
			}
		}
	}
	return false
}

func listTimerIDs(content rules.EntryContent) []uuid.UUID {
	if content.TimerID == nil {
		return nil
	}
	return append([]uuid.UUID{*content.TimerID}, content.EarlierTimerIDs...)
}
