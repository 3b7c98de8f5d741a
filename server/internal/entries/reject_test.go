package entries_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/entries"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
)

func TestARejectionReachesTheChangeFeedWithItsReason(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.syncEntry(releaseAction, 0, entry)
	cursor := h.listEntries(api.ListEntriesParams{}).Cursor

	_, err := h.service.RejectEntries(t.Context(), h.buildRejection(entry.ID))

	require.NoError(t, err)
	page := h.listEntries(api.ListEntriesParams{UpdatedSince: &cursor})
	require.Len(t, page.Entries, 1)
	assert.Equal(t, new("Too vague"), decodeTimeEntry(t, &page.Entries[0]).RejectReason)
}

func TestARejectionIsPublishedToTheAuthor(t *testing.T) {
	h := newHarness(t)

	h.createRejectedEntry(h.BuildTimeEntry())

	eventsAfterRelease := h.publisher.ListEvents()[1:]
	assert.Equal(t, []events.Event{{FirmID: h.Firm.ID, UserID: h.User.ID, Topic: "entries"}}, eventsAfterRelease)
}

func TestARejectionIsAudited(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.createRejectedEntry(entry)

	auditEvents := h.listAuditEvents(entries.ActionRejected)
	require.Len(t, auditEvents, 1)
	assert.Equal(t, map[string]any{"entryIds": []any{entry.ID.String()}, "reason": "Too vague"}, auditEvents[0].Details)
}

func TestOnlyAReleasedEntryCanBeRejected(t *testing.T) {
	h := newHarness(t)
	draft, alreadyRejected := h.BuildTimeEntry(), h.BuildTimeEntry()
	h.syncEntry(saveAction, 0, draft)
	h.createRejectedEntry(alreadyRejected)

	rejected, err := h.service.RejectEntries(t.Context(), h.buildRejection(draft.ID, alreadyRejected.ID))

	require.NoError(t, err)
	assert.Empty(t, rejected)
}

func TestAnotherFirmCannotRejectAnEntry(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.syncEntry(releaseAction, 0, entry)
	rejection := h.buildRejection(entry.ID)
	rejection.FirmID = fixtures.CreateFirm(t, h.db).ID

	_, err := h.service.RejectEntries(t.Context(), rejection)

	require.NoError(t, err)
	assert.Equal(t, api.EntryStatusReleased, h.loadEntry(entry.ID).Status)
}

func TestARejectionNeedsAStorableReason(t *testing.T) {
	h := newHarness(t)
	for _, reason := range []string{" ", "a\x00", strings.Repeat("a", 501)} {
		rejection := h.buildRejection()
		rejection.Reason = reason

		_, err := h.service.RejectEntries(t.Context(), rejection)

		assert.Equal(t, api.ErrorReasonInvalidRequest, apperror.GetReason(err))
	}
}

func TestEditingARejectedEntryMakesItADraft(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.syncEntry(saveAction, h.createRejectedEntry(entry), editNarrative(entry, "Corrected"))

	assert.Equal(t, api.EntryStatusDraft, h.loadEntry(entry.ID).Status)
}

func TestACorrectedRejectionIsExemptFromTheLockDate(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	draftVersion := h.syncEntry(saveAction, h.createRejectedEntry(entry), entry)
	h.Firm.LockDate = new(fixtures.Now.AddDate(0, 1, 0))

	assert.Equal(t, "synced", describeResult(h.pushEntry(releaseAction, draftVersion, entry)))
}

func TestReleasingACorrectionClearsWasRejected(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.syncEntry(releaseAction, h.createRejectedEntry(entry), entry)

	assert.False(t, h.loadEntry(entry.ID).WasRejected)
}

func TestReleasingACorrectionCountsASecondRelease(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()

	h.syncEntry(releaseAction, h.createRejectedEntry(entry), editNarrative(entry, "Corrected"))

	assert.Equal(t, 2, h.loadEntry(entry.ID).ReleaseCount)
}

func TestARepeatedRejectionLeavesTheCorrectionReleased(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.syncEntry(releaseAction, h.createRejectedEntry(entry), editNarrative(entry, "Corrected"))

	_, err := h.service.RejectEntries(t.Context(), h.buildRejection(entry.ID))

	require.NoError(t, err)
	assert.Equal(t, api.EntryStatusReleased, h.loadEntry(entry.ID).Status)
}

func TestARejectionNamesAtMostAThousandEntries(t *testing.T) {
	h := newHarness(t)

	_, err := h.service.RejectEntries(t.Context(), h.buildRejection(make([]uuid.UUID, 1001)...))

	assert.EqualError(t, err, "at most 1000 entries can be rejected at once")
}

func TestARejectionAtBothLimitsIsAccepted(t *testing.T) {
	h := newHarness(t)
	rejection := h.buildRejection(make([]uuid.UUID, 1000)...)
	rejection.Reason = strings.Repeat("é", 500)

	_, err := h.service.RejectEntries(t.Context(), rejection)

	assert.NoError(t, err)
}
