package entries

import (
	"context"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/clock"
	"tenths/server/internal/cursor"
	"tenths/server/internal/events"
)

// The audit actions of this package.
const (
	// ActionReleased has the details `entryIds`.
	ActionReleased audit.Action = "entries_released"
	// ActionRejected has the details `entryIds` and `reason`.
	ActionRejected audit.Action = "entries_rejected"
)

// Publisher announces a committed change to connected phones.
type Publisher interface {
	Publish(event events.Event)
}

// Service reads and writes entries.
type Service struct {
	// ReceiptsEnabled is whether a client's guidelines can require a receipt.
	ReceiptsEnabled bool

	db        *gorm.DB
	clock     clock.Clock
	publisher Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher Publisher) *Service {
	return &Service{db: db, clock: clock, publisher: publisher}
}

// PushEntries applies the mutations in one transaction and returns a result for each. The count of
// SQL statements does not depend on the count of mutations.
func (s *Service) PushEntries(ctx context.Context, principal auth.Principal, request api.EntryPush) ([]api.EntryMutationResult, error) {
	if err := cursor.CheckEpoch(principal.Firm.SyncEpoch, request.SyncEpoch); err != nil {
		return nil, err
	}
	// PostgreSQL stores microseconds, and a result must equal the row that a later pull returns.
	push := newPush(principal, request.Mutations, s.clock.Now().Truncate(time.Microsecond))
	push.receiptsEnabled = s.ReceiptsEnabled
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := push.loadState(tx); err != nil {
			return err
		}
		push.applyMutations()
		return push.saveState(tx)
	})
	if err != nil {
		return nil, err
	}
	if len(push.changedEntries) > 0 {
		s.publisher.Publish(events.Event{FirmID: principal.Firm.ID, UserID: principal.User.ID, Topic: events.TopicEntries})
	}
	return push.buildResults()
}
