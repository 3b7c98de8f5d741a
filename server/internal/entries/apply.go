package entries

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/mutations"
	"tenths/server/internal/rules"
)

const minCreationYear = 2000

func (p *push) applyMutations() {
	for _, mutation := range p.mutations {
		p.batch.ApplyOnce(mutation.MutationID, func() mutations.Decision { return p.applyMutation(mutation) })
	}
}

func (p *push) applyMutation(mutation parsedMutation) mutations.Decision {
	stored := p.entriesByID[mutation.content.ID]
	if reason := findConflict(mutation, stored); reason != "" {
		return mutations.NewConflict(reason)
	}
	// A delete needs only the id, so that a user can delete an entry that is unstorable.
	if mutation.Action == api.EntryActionDelete && mutation.content.ID != uuid.Nil {
		p.deleteEntry(mutation, stored)
		return mutations.NewApplied()
	}
	if len(mutation.limitViolations) > 0 {
		return mutations.NewConflict(api.ConflictReasonUnstorable, mutation.limitViolations...)
	}
	if stored != nil && stored.Kind != mutation.content.Kind {
		return mutations.NewConflict(api.ConflictReasonUnstorable, api.Violation{Field: "kind", Reason: api.ViolationReasonInvalid})
	}
	if p.isTimerRecorded(mutation.content) {
		return mutations.NewConflict(api.ConflictReasonAlreadyStopped)
	}

	entry := p.writeDraft(mutation.content, mutation.SplitFromID, stored)
	// The phone's time keeps the order of entries that were created offline and pushed together.
	if stored == nil && p.isPlausibleInstant(mutation.CreatedAt) {
		entry.CreatedAt = mutation.CreatedAt.UTC().Truncate(time.Microsecond)
	}
	violations := p.lookup.ClearUnknownCodes(&entry.CodeIDs)
	if mutation.Action == api.EntryActionRelease {
		violations = p.releaseEntry(mutation, entry)
	}
	entry.Violations = append(entry.Violations, violations...)
	return mutations.NewApplied(violations...)
}

func (p *push) isPlausibleInstant(instant *time.Time) bool {
	return instant != nil && instant.Year() >= minCreationYear && !instant.After(p.now)
}

// findConflict returns why mutation cannot replace stored, or "" if it can.
func findConflict(mutation parsedMutation, stored *Entry) api.ConflictReason {
	switch {
	case stored == nil:
		return ""
	case stored.Status == api.EntryStatusReleased:
		return api.ConflictReasonAlreadyReleased
	case stored.Version == mutation.BaseVersion:
		return ""
	case stored.IsDeleted && mutation.Action == api.EntryActionDelete:
		return ""
	case stored.IsDeleted:
		return api.ConflictReasonAlreadyDeleted
	// Two phones that stop the same timer write the same draft, so there is nothing to choose.
	case mutation.BaseVersion == 0 && !stored.WasRejected && reflect.DeepEqual(stored.EntryContent, mutation.content):
		return ""
	}
	return api.ConflictReasonVersionMismatch
}

// writeDraft replaces stored, which may be nil, with a draft of content. Only a new entry takes splitFromID.
func (p *push) writeDraft(content rules.EntryContent, splitFromID *uuid.UUID, stored *Entry) *Entry {
	entry := &Entry{
		UserID:          p.principal.User.ID,
		FirmID:          p.principal.Firm.ID,
		EntryContent:    content,
		Amount:          rules.CalculateAmount(content.Quantity, content.UnitRate),
		Version:         p.batch.Version,
		Status:          api.EntryStatusDraft,
		Violations:      []api.Violation{},
		ReleaseWarnings: []api.WarningType{},
		CreatedAt:       p.now,
		UpdatedAt:       p.now,
		SplitFromID:     splitFromID,
	}
	if stored != nil {
		entry.CreatedAt = stored.CreatedAt
		entry.SplitFromID = stored.SplitFromID
		entry.WasRejected = stored.WasRejected
		entry.ReleaseCount = stored.ReleaseCount
	}
	p.entriesByID[entry.ID] = entry
	p.changedEntries[entry.ID] = entry
	return entry
}

// deleteEntry writes a tombstone, also for an unknown id: it stops a delayed save from creating the
// entry, and keeps the entry's timer stopped. Unstorable content is left out.
func (p *push) deleteEntry(mutation parsedMutation, stored *Entry) {
	content := mutation.content
	if len(mutation.limitViolations) > 0 {
		content = rules.EntryContent{
			ID:         content.ID,
			Kind:       content.Kind,
			WorkDate:   p.now.UTC().Truncate(24 * time.Hour),
			TimerID:    content.TimerID,
			UDF:        map[string]string{},
			ReceiptIDs: []uuid.UUID{},
		}
	}
	p.lookup.ClearUnknownCodes(&content.CodeIDs)
	p.writeDraft(content, mutation.SplitFromID, stored).IsDeleted = true
}

// releaseEntry releases the draft that mutation wrote, or returns the rules that it breaks.
func (p *push) releaseEntry(mutation parsedMutation, entry *Entry) rules.Violations {
	date := entry.WorkDate.Format(time.DateOnly)
	violations := rules.ValidateRelease(mutation.content, rules.ReleaseContext{
		Firm:             p.principal.Firm,
		Codes:            p.lookup,
		ReleasedMinutes:  p.releasedMinutesByDate[date],
		WasRejected:      entry.WasRejected,
		ReceiptsEnabled:  p.receiptsEnabled,
		StoredReceiptIDs: p.storedReceiptIDs,
	})
	if len(violations) > 0 {
		return violations
	}

	entry.Status = api.EntryStatusReleased
	entry.ReleasedAt = &p.now
	entry.ReleaseCount++
	entry.WasRejected = false
	if mutation.Warnings != nil {
		distinctWarnings := slices.Compact(slices.Sorted(slices.Values(*mutation.Warnings)))
		entry.ReleaseWarnings = append(entry.ReleaseWarnings, distinctWarnings...)
	}
	p.releasedMinutesByDate[date] += entry.GetMinutes()
	p.releasedIDs = append(p.releasedIDs, entry.ID)
	return nil
}
