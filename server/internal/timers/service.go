package timers

import (
	"context"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/auth"
	"tenths/server/internal/codes"
	"tenths/server/internal/cursor"
	"tenths/server/internal/events"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

const pageSize = 500

// Publisher announces a committed change to connected phones.
type Publisher interface {
	Publish(event events.Event)
}

// Service reads and writes timers. It needs no clock: every instant comes from a phone.
type Service struct {
	db        *gorm.DB
	publisher Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, publisher Publisher) *Service {
	return &Service{db: db, publisher: publisher}
}

// SyncTimers applies the mutations in one transaction, then returns one page of changed timers.
func (s *Service) SyncTimers(ctx context.Context, principal auth.Principal, request api.TimerSync) (api.TimerSyncResults, error) {
	if err := cursor.CheckEpoch(principal.Firm.SyncEpoch, request.SyncEpoch); err != nil {
		return api.TimerSyncResults{}, err
	}
	position, err := cursor.Decode[cursor.Position](principal.Firm.SyncEpoch, request.UpdatedSince)
	if err != nil {
		return api.TimerSyncResults{}, err
	}
	results, err := s.pushTimers(ctx, principal.User, request.Mutations)
	if err != nil {
		return api.TimerSyncResults{}, err
	}
	response, err := s.pullTimers(ctx, principal, position)
	response.Results = results
	return response, err
}

func (s *Service) pushTimers(ctx context.Context, user users.User, mutations []api.TimerMutation) ([]api.TimerMutationResult, error) {
	if len(mutations) == 0 {
		return []api.TimerMutationResult{}, nil
	}
	push := newPush(user, mutations)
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
	if len(push.changedTimers) > 0 {
		s.publisher.Publish(events.Event{FirmID: user.FirmID, UserID: user.ID, Topic: events.TopicTimers})
	}
	return push.buildResults(), nil
}

func (s *Service) pullTimers(ctx context.Context, principal auth.Principal, position cursor.Position) (api.TimerSyncResults, error) {
	db := s.db.WithContext(ctx)
	timers, err := listTimers(db, principal.User.ID, position, pageSize+1)
	if err != nil {
		return api.TimerSyncResults{}, err
	}
	hasMore := len(timers) > pageSize
	timers = timers[:min(len(timers), pageSize)]

	references := make([]rules.CodeIDs, len(timers))
	for index, timer := range timers {
		references[index] = timer.getCodeIDs()
	}
	lookup, err := codes.LoadLookup(db, principal.Firm.ID, references)
	if err != nil {
		return api.TimerSyncResults{}, err
	}

	page := api.TimerSyncResults{Timers: make([]api.Timer, len(timers)), HasMore: hasMore}
	for index, timer := range timers {
		page.Timers[index] = timer.toAPI(lookup)
		position = cursor.Position{Version: timer.Version, ID: timer.ID}
	}
	page.Cursor, err = cursor.Encode(principal.Firm.SyncEpoch, position)
	return page, err
}
