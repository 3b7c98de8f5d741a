package entries

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/events"
	"tenths/server/internal/mutations"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

// Limits of one rejection.
const (
	MaxRejectReasonLength = 500
	MaxRejectCount        = 1000
)

// Key identifies one release of an entry. An id alone is unique only for one user, and a
// correction keeps its id.
type Key struct {
	UserID        uuid.UUID
	ID            uuid.UUID
	ReleaseNumber int
}

// GetReleaseKey returns the key of the entry's latest release.
func (e *Entry) GetReleaseKey() Key {
	return Key{UserID: e.UserID, ID: e.ID, ReleaseNumber: e.ReleaseCount}
}

// Rejection returns released entries to their authors.
type Rejection struct {
	FirmID string
	Actor  audit.Actor
	Keys   []Key
	Reason string
}

// RejectEntries rejects those of rejection.Keys that are current releases of the firm, and returns
// their entries. It ignores other keys, so a repeated request cannot reject a correction.
func (s *Service) RejectEntries(ctx context.Context, rejection Rejection) ([]Entry, error) {
	rejection.Reason = strings.TrimSpace(rejection.Reason)
	if rejection.Reason == "" || rules.CheckText(rejection.Reason, MaxRejectReasonLength) != nil {
		return nil, apperror.FieldErrors{"reason": fmt.Sprintf("Enter a reason of up to %d characters.", MaxRejectReasonLength)}
	}
	if len(rejection.Keys) > MaxRejectCount {
		return nil, apperror.New(api.ErrorReasonInvalidRequest, "at most %d entries can be rejected at once", MaxRejectCount)
	}

	var rejected []Entry
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := LockReleasedEntries(tx, rejection.FirmID); err != nil {
			return err
		}
		if rejected, err = rejectReleasedEntries(tx, rejection, now); err != nil || len(rejected) == 0 {
			return err
		}
		if err := queueReversals(tx, rejected); err != nil {
			return err
		}
		entryIDs := make([]uuid.UUID, len(rejected))
		for index, entry := range rejected {
			entryIDs[index] = entry.ID
		}
		return audit.RecordEvent(tx, audit.Event{
			FirmID:    rejection.FirmID,
			Actor:     rejection.Actor,
			Action:    ActionRejected,
			Details:   map[string]any{"entryIds": entryIDs, "reason": rejection.Reason},
			CreatedAt: now,
		})
	})
	if err != nil {
		return nil, err
	}
	for _, entry := range rejected {
		s.publisher.Publish(events.Event{FirmID: entry.FirmID, UserID: entry.UserID, Topic: events.TopicEntries})
	}
	return rejected, nil
}

func rejectReleasedEntries(tx *gorm.DB, rejection Rejection, now time.Time) ([]Entry, error) {
	var requestedUserIDs []uuid.UUID
	releasesByUser := map[uuid.UUID][][]any{}
	for _, key := range rejection.Keys {
		requestedUserIDs = append(requestedUserIDs, key.UserID)
		releasesByUser[key.UserID] = append(releasesByUser[key.UserID], []any{key.ID, key.ReleaseNumber})
	}
	// A key can name a user of another firm.
	var userIDs []uuid.UUID
	err := tx.Model(&users.User{}).Where("firm_id = ? AND id IN ?", rejection.FirmID, requestedUserIDs).Pluck("id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load users of firm %s: %w", rejection.FirmID, err)
	}

	var rejected []Entry
	for _, userID := range userIDs {
		version, err := mutations.IncrementCounter(tx, userID)
		if err != nil {
			return nil, err
		}
		var updated []Entry
		err = tx.Model(&updated).Clauses(clause.Returning{}).
			Where("user_id = ? AND (id, release_count) IN ? AND status = 'released'", userID, releasesByUser[userID]).
			Updates(map[string]any{
				"status":        api.EntryStatusRejected,
				"was_rejected":  true,
				"reject_reason": rejection.Reason,
				"version":       version,
				"updated_at":    now,
			}).Error
		if err != nil {
			return nil, fmt.Errorf("reject entries of user %s: %w", userID, err)
		}
		rejected = append(rejected, updated...)
	}
	return rejected, nil
}
