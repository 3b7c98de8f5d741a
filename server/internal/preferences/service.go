// Package preferences stores the settings that follow a user to a new phone.
package preferences

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/events"
	"tenths/server/internal/users"
)

// Publisher announces a committed change to connected phones.
type Publisher interface {
	Publish(event events.Event)
}

// Service reads and writes preferences.
type Service struct {
	db        *gorm.DB
	publisher Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, publisher Publisher) *Service {
	return &Service{db: db, publisher: publisher}
}

// GetPreferences returns the user's preferences. A field that was never set is null or empty.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (api.Preferences, error) {
	document, err := loadDocument(s.db.WithContext(ctx), userID)
	if err != nil {
		return api.Preferences{}, err
	}
	return decodeDocument(document)
}

// UpdatePreferences replaces the fields in update.UpdateMask and returns all preferences. Two phones
// that change different fields do not overwrite each other.
func (s *Service) UpdatePreferences(ctx context.Context, user users.User, update api.PreferencesUpdate) (api.Preferences, error) {
	patch, err := encodePatch(update)
	if err != nil {
		return api.Preferences{}, fmt.Errorf("encode preferences of user %s: %w", user.ID, err)
	}
	document, err := mergeDocument(s.db.WithContext(ctx), user, patch)
	if err != nil {
		return api.Preferences{}, err
	}
	s.publisher.Publish(events.Event{FirmID: user.FirmID, UserID: user.ID, Topic: events.TopicSettings})
	return decodeDocument(document)
}

// encodePatch returns a JSON object of the fields in update.UpdateMask.
func encodePatch(update api.PreferencesUpdate) ([]byte, error) {
	document, err := json.Marshal(update.Preferences)
	if err != nil {
		return nil, err
	}
	var valuesByField map[api.PreferenceField]json.RawMessage
	if err := json.Unmarshal(document, &valuesByField); err != nil {
		return nil, err
	}
	patch := map[api.PreferenceField]json.RawMessage{}
	for _, field := range update.UpdateMask {
		patch[field] = valuesByField[field]
	}
	return json.Marshal(patch)
}

func decodeDocument(document []byte) (api.Preferences, error) {
	preferences := api.Preferences{
		PinnedMatters: []api.PinnedMatter{},
		Abbreviations: []api.Abbreviation{},
		DaysOff:       []types.Date{},
	}
	if err := json.Unmarshal(document, &preferences); err != nil {
		return api.Preferences{}, fmt.Errorf("decode preferences: %w", err)
	}
	return preferences, nil
}
