package entries_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

var january22 = &types.Date{Time: fixtures.Now}

func TestAPullReturnsEachEntryAsItsPushDid(t *testing.T) {
	h := newHarness(t)
	expected := []api.Entry{
		*h.pushEntry(releaseAction, 0, editNarrative(h.BuildTimeEntry(), "Müller 😀 <b>")).Entry,
		*h.pushEntry(saveAction, 0, h.BuildExpense()).Entry,
	}

	assert.Equal(t, expected, h.listEntries(api.ListEntriesParams{}).Entries)
}

func TestPagesSplitEntriesOfOneVersionWithoutLossOrRepeat(t *testing.T) {
	h := newHarness(t)
	h.pushMutations(h.buildReleases(4, 6)...)

	first := h.listEntries(api.ListEntriesParams{Limit: new(2)})
	second := h.listEntries(api.ListEntriesParams{Limit: new(2), UpdatedSince: &first.Cursor})

	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, listIDs(t, h.listEntries(api.ListEntriesParams{})), listIDs(t, first, second))
}

func TestAnIdlePullKeepsItsCursor(t *testing.T) {
	h := newHarness(t)
	h.syncEntry(saveAction, 0, h.BuildTimeEntry())
	cursor := h.listEntries(api.ListEntriesParams{}).Cursor

	page := h.listEntries(api.ListEntriesParams{UpdatedSince: &cursor})

	assert.Equal(t, api.EntryPage{Entries: []api.Entry{}, Cursor: cursor}, page)
}

func TestTheChangeFeedIncludesTombstones(t *testing.T) {
	h := newHarness(t)
	h.syncEntry(deleteAction, 0, h.BuildTimeEntry())

	page := h.listEntries(api.ListEntriesParams{})

	require.Len(t, page.Entries, 1)
	assert.True(t, decodeTimeEntry(t, &page.Entries[0]).IsDeleted)
}

func TestAFilteredListOmitsTombstones(t *testing.T) {
	h := newHarness(t)
	h.syncEntry(deleteAction, 0, h.BuildTimeEntry())

	assert.Empty(t, h.listEntries(api.ListEntriesParams{From: january22}).Entries)
}

func TestADateRangeIncludesBothEnds(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	h.syncEntry(saveAction, 0, entry)
	h.syncEntry(saveAction, 0, h.BuildTimeEntry(withDate("2027-01-21")))
	h.syncEntry(saveAction, 0, h.BuildTimeEntry(withDate("2027-01-23")))

	page := h.listEntries(api.ListEntriesParams{From: january22, To: january22})

	assert.Equal(t, []uuid.UUID{entry.ID}, listIDs(t, page))
}

func TestAStatusFilterOmitsOtherStatuses(t *testing.T) {
	h := newHarness(t)
	released := h.BuildTimeEntry()
	h.syncEntry(releaseAction, 0, released)
	h.syncEntry(saveAction, 0, h.BuildTimeEntry())

	page := h.listEntries(api.ListEntriesParams{Status: new(api.EntryStatusReleased)})

	assert.Equal(t, []uuid.UUID{released.ID}, listIDs(t, page))
}

func TestReleasedFromOmitsOnlyOlderReleasedEntries(t *testing.T) {
	h := newHarness(t)
	oldDraft, recent := h.BuildTimeEntry(withDate("2020-01-01")), h.BuildTimeEntry()
	h.syncEntry(saveAction, 0, oldDraft)
	h.syncEntry(releaseAction, 0, recent)
	h.syncEntry(releaseAction, 0, h.BuildTimeEntry(withDate("2020-01-01")))

	page := h.listEntries(api.ListEntriesParams{ReleasedFrom: january22})

	assert.Equal(t, []uuid.UUID{oldDraft.ID, recent.ID}, listIDs(t, page))
}

func TestAListOmitsAColleaguesEntries(t *testing.T) {
	h := newHarness(t)
	h.addColleague().syncEntry(releaseAction, 0, h.BuildTimeEntry())

	assert.Empty(t, h.listEntries(api.ListEntriesParams{ReleasedFrom: january22}).Entries)
}
