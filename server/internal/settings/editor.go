package settings

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
)

// The audit actions.
const (
	ActionFirmCreated     audit.Action = "firm_created"
	ActionSettingsChanged audit.Action = "settings_changed"
)

// Editor changes a firm's settings and licence.
type Editor struct {
	committer *changes.Committer
}

// NewEditor returns an Editor.
func NewEditor(committer *changes.Committer) *Editor {
	return &Editor{committer: committer}
}

// UpdateFirm calls update on the current settings, then validates and stores the result.
func (e *Editor) UpdateFirm(ctx context.Context, author changes.Author, update func(*firms.Firm) error) error {
	return e.committer.CommitChange(ctx, author, func(tx *gorm.DB, stored firms.Firm) (*changes.Change, error) {
		updated := stored
		updated.UDFDefs = slices.Clone(stored.UDFDefs)
		if err := update(&updated); err != nil {
			return nil, err
		}
		if err := ValidateFirm(updated); err != nil {
			return nil, err
		}
		differences := compareFirms(stored, updated)
		if len(differences) == 0 {
			return nil, nil
		}
		// Without Select, GORM would skip the fields that are false, zero or nil.
		if err := tx.Select("*").Updates(&updated).Error; err != nil {
			return nil, fmt.Errorf("update firm %s: %w", stored.ID, err)
		}
		details := map[string]any{"differences": differences}
		return &changes.Change{Action: ActionSettingsChanged, Details: details, Topic: events.TopicSettings}, nil
	})
}

// CreateFirm validates and stores a new firm in tx, with its audit event.
func CreateFirm(ctx context.Context, tx *gorm.DB, actor audit.Actor, firm firms.Firm) error {
	if err := ValidateFirm(firm); err != nil {
		return err
	}
	if err := firms.CreateFirm(ctx, tx, &firm); err != nil {
		return err
	}
	return audit.RecordEvent(tx, audit.Event{FirmID: firm.ID, Actor: actor, Action: ActionFirmCreated, CreatedAt: firm.CreatedAt})
}
