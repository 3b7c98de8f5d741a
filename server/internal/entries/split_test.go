package entries_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
)

func TestEveryActionStoresTheSplitFromIDOfANewEntry(t *testing.T) {
	h := newHarness(t)

	for _, action := range []api.EntryAction{saveAction, releaseAction, deleteAction} {
		mutation := fixtures.BuildEntryMutation(t, action, 0, h.BuildTimeEntry())
		mutation.SplitFromID = new(uuid.New())

		result := h.pushMutations(mutation)[0]

		assert.Equal(t, mutation.SplitFromID, decodeTimeEntry(t, result.Entry).SplitFromID, action)
	}
}

func TestAnEditDoesNotChangeSplitFromID(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	mutation := fixtures.BuildEntryMutation(t, saveAction, h.syncEntry(saveAction, 0, entry), entry)
	mutation.SplitFromID = new(uuid.New())

	h.pushMutations(mutation)

	assert.Nil(t, h.loadEntry(entry.ID).SplitFromID)
}

func TestAnEditOfASplitPartKeepsItsSplitFromID(t *testing.T) {
	h := newHarness(t)
	part := h.BuildTimeEntry()
	mutation := fixtures.BuildEntryMutation(t, saveAction, 0, part)
	mutation.SplitFromID = new(uuid.New())
	version := *h.pushMutations(mutation)[0].AppliedVersion

	h.syncEntry(saveAction, version, editNarrative(part, "Edited"))

	assert.Equal(t, mutation.SplitFromID, h.loadEntry(part.ID).SplitFromID)
}
