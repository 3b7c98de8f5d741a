package timers

import (
	"bytes"
	"cmp"
	"slices"

	"tenths/server/api"
	"tenths/server/internal/mutations"
)

func (p *push) applyMutations() {
	for _, mutation := range p.mutations {
		p.batch.ApplyOnce(mutation.mutationID, func() mutations.Decision { return p.applyMutation(mutation) })
	}
	// This follows the whole batch, in which a phone's own pause can come after its next start.
	p.pauseAllButLatest()
}

func (p *push) applyMutation(mutation parsedMutation) mutations.Decision {
	if len(mutation.limitViolations) > 0 {
		return mutations.NewConflict(api.ConflictReasonUnstorable, mutation.limitViolations...)
	}
	if reason := p.findConflict(mutation); reason != "" {
		return mutations.NewConflict(reason)
	}
	violations := mutation.timer.clearUnknownCodes(p.lookup)
	if stored := p.timersByID[mutation.timer.ID]; stored != nil {
		// An older app omits billable, which must not clear the value that another phone set.
		mutation.timer.IsBillable = cmp.Or(mutation.timer.IsBillable, stored.IsBillable)
		if mutation.timer.State == api.TimerStateStopped {
			mutation.timer.BeforeStop = stored.toSnapshot()
		}
	}
	p.writeTimer(mutation.timer)
	return mutations.NewApplied(violations...)
}

// findConflict returns why mutation cannot replace the stored timer, or "" if it can.
func (p *push) findConflict(mutation parsedMutation) api.ConflictReason {
	timer := mutation.timer
	stored := p.timersByID[timer.ID]
	switch {
	case stored != nil && stored.State == api.TimerStateStopped:
		return api.ConflictReasonAlreadyStopped
	case timer.State != api.TimerStateStopped && p.hasEntry(timer):
		return api.ConflictReasonAlreadyStopped
	// The phone has to see the stored timer, so that it can offer the time that its action replaces.
	case stored != nil && stored.Version != mutation.baseVersion:
		return api.ConflictReasonVersionMismatch
	}
	return ""
}

// pauseAllButLatest pauses each running timer at the next one's start, as a single phone would have.
func (p *push) pauseAllButLatest() {
	var running []*Timer
	for _, timer := range p.timersByID {
		if timer.State == api.TimerStateRunning {
			running = append(running, timer)
		}
	}
	slices.SortFunc(running, p.compareStarts)
	for index := 1; index < len(running); index++ {
		running[index-1].pauseAt(*running[index].StartedAt)
		p.writeTimer(running[index-1])
	}
}

// compareStarts orders running timers by start. One that counts as stopped is first, so that it
// pauses no other.
func (p *push) compareStarts(first, second *Timer) int {
	switch {
	case p.hasEntry(first) == p.hasEntry(second):
		return cmp.Or(first.StartedAt.Compare(*second.StartedAt), bytes.Compare(first.ID[:], second.ID[:]))
	case p.hasEntry(first):
		return -1
	}
	return 1
}

func (p *push) hasEntry(timer *Timer) bool {
	return slices.Contains(p.idsWithEntry, timer.ID)
}

func (p *push) writeTimer(timer *Timer) {
	timer.UserID = p.user.ID
	timer.FirmID = p.user.FirmID
	timer.Version = p.batch.Version
	p.timersByID[timer.ID] = timer
	p.changedTimers[timer.ID] = timer
}
