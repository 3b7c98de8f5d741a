package timers

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/mutations"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

// parsedMutation is a mutation with its converted timer.
type parsedMutation struct {
	mutationID      uuid.UUID
	baseVersion     int64
	timer           *Timer
	limitViolations rules.Violations
}

// push is the state of one request's mutations. It is loaded once, changed in memory, and saved once.
type push struct {
	user      users.User
	mutations []parsedMutation

	batch      *mutations.Batch
	lookup     rules.CodeLookup
	timersByID map[uuid.UUID]*Timer
	// idsWithEntry count as stopped whatever their state, because Stop writes the entry first.
	idsWithEntry []uuid.UUID

	changedTimers map[uuid.UUID]*Timer
}

func newPush(user users.User, requested []api.TimerMutation) *push {
	parsed := make([]parsedMutation, len(requested))
	for index, mutation := range requested {
		timer, violations := parseTimer(mutation.Timer)
		parsed[index] = parsedMutation{
			mutationID: mutation.MutationID, baseVersion: mutation.BaseVersion, timer: timer, limitViolations: violations,
		}
	}
	return &push{user: user, mutations: parsed, changedTimers: map[uuid.UUID]*Timer{}}
}

func (p *push) loadState(tx *gorm.DB) error {
	var mutationIDs, timerIDs []uuid.UUID
	var references []rules.CodeIDs
	for _, mutation := range p.mutations {
		mutationIDs = append(mutationIDs, mutation.mutationID)
		timerIDs = append(timerIDs, mutation.timer.ID)
		references = append(references, mutation.timer.getCodeIDs())
	}

	var err error
	if p.batch, err = mutations.BeginBatch(tx, p.user, mutationIDs); err != nil {
		return err
	}
	if p.timersByID, err = loadTimers(tx, p.user.ID, timerIDs); err != nil {
		return err
	}
	for _, timer := range p.timersByID {
		timerIDs = append(timerIDs, timer.ID)
		references = append(references, timer.getCodeIDs())
	}
	if p.idsWithEntry, err = entries.FindReferencedTimerIDs(tx, p.user.ID, timerIDs); err != nil {
		return err
	}
	p.lookup, err = codes.LoadLookup(tx, p.user.FirmID, references)
	return err
}

func (p *push) saveState(tx *gorm.DB) error {
	if err := upsertTimers(tx, slices.Collect(maps.Values(p.changedTimers))); err != nil {
		return err
	}
	return p.batch.SaveResults(tx)
}

func (p *push) buildResults() []api.TimerMutationResult {
	results := make([]api.TimerMutationResult, len(p.mutations))
	for index, mutation := range p.mutations {
		result := p.batch.GetResult(mutation.mutationID)
		results[index] = api.TimerMutationResult{
			MutationID:     result.MutationID,
			Outcome:        result.GetOutcome(),
			IsApplied:      result.IsApplied(),
			AppliedVersion: result.AppliedVersion,
			Reason:         result.ConflictReason,
			Violations:     result.Violations,
		}
		if current := p.timersByID[mutation.timer.ID]; current != nil {
			results[index].Timer = new(current.toAPI(p.lookup))
		}
	}
	return results
}
