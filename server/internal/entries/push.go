package entries

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/codes"
	"tenths/server/internal/mutations"
	"tenths/server/internal/receipts"
	"tenths/server/internal/rules"
)

// parsedMutation is a mutation with its decoded entry.
type parsedMutation struct {
	api.EntryMutation
	content         rules.EntryContent
	limitViolations rules.Violations
}

// push is the state of one request. It is loaded once, changed in memory, and saved once.
type push struct {
	principal       auth.Principal
	now             time.Time
	mutations       []parsedMutation
	receiptsEnabled bool

	batch                 *mutations.Batch
	lookup                rules.CodeLookup
	entriesByID           map[uuid.UUID]*Entry
	releasedMinutesByDate map[string]int
	storedReceiptIDs      []uuid.UUID

	changedEntries map[uuid.UUID]*Entry
	releasedIDs    []uuid.UUID
}

func newPush(principal auth.Principal, requested []api.EntryMutation, now time.Time) *push {
	parsed := make([]parsedMutation, len(requested))
	for index, mutation := range requested {
		content, violations := rules.ParseEntry(mutation.Entry)
		parsed[index] = parsedMutation{EntryMutation: mutation, content: content, limitViolations: violations}
	}
	return &push{principal: principal, now: now, mutations: parsed, changedEntries: map[uuid.UUID]*Entry{}}
}

func (p *push) loadState(tx *gorm.DB) error {
	var mutationIDs, entryIDs, receiptIDs []uuid.UUID
	var references []rules.CodeIDs
	var releaseDates []time.Time
	for _, mutation := range p.mutations {
		mutationIDs = append(mutationIDs, mutation.MutationID)
		entryIDs = append(entryIDs, mutation.content.ID)
		references = append(references, mutation.content.CodeIDs)
		if mutation.Action == api.EntryActionRelease {
			releaseDates = append(releaseDates, mutation.content.WorkDate)
			receiptIDs = append(receiptIDs, mutation.content.ReceiptIDs...)
		}
	}

	var err error
	user := p.principal.User
	if p.batch, err = mutations.BeginBatch(tx, user, mutationIDs); err != nil {
		return err
	}
	if p.entriesByID, err = loadEntries(tx, user.ID, entryIDs); err != nil {
		return err
	}
	if err = p.loadTimerEntries(tx); err != nil {
		return err
	}
	if p.releasedMinutesByDate, err = sumReleasedMinutes(tx, user.ID, releaseDates); err != nil {
		return err
	}
	if p.storedReceiptIDs, err = receipts.FindStoredIDs(tx, user.ID, receiptIDs); err != nil {
		return err
	}
	// A conflict returns the stored entry, which needs the labels of its own codes.
	for _, entry := range p.entriesByID {
		references = append(references, entry.CodeIDs)
	}
	p.lookup, err = codes.LoadLookup(tx, user.FirmID, references)
	return err
}

func (p *push) saveState(tx *gorm.DB) error {
	if err := upsertEntries(tx, slices.Collect(maps.Values(p.changedEntries))); err != nil {
		return err
	}
	if err := p.batch.SaveResults(tx); err != nil {
		return err
	}
	if len(p.releasedIDs) == 0 {
		return nil
	}
	return audit.RecordEvent(tx, audit.Event{
		FirmID:    p.principal.Firm.ID,
		Actor:     audit.Actor{UserID: &p.principal.User.ID},
		Action:    ActionReleased,
		Details:   map[string]any{"entryIds": p.releasedIDs},
		CreatedAt: p.now,
	})
}

func (p *push) buildResults() ([]api.EntryMutationResult, error) {
	results := make([]api.EntryMutationResult, len(p.mutations))
	for index, mutation := range p.mutations {
		result := p.batch.GetResult(mutation.MutationID)
		results[index] = api.EntryMutationResult{
			MutationID:     result.MutationID,
			Outcome:        result.GetOutcome(),
			IsApplied:      result.IsApplied(),
			AppliedVersion: result.AppliedVersion,
			Reason:         result.ConflictReason,
			Violations:     result.Violations,
		}
		if current := p.entriesByID[mutation.content.ID]; current != nil {
			entry, err := current.toAPI(p.lookup)
			if err != nil {
				return nil, err
			}
			results[index].Entry = &entry
		}
	}
	return results, nil
}
