package entries_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tenths/server/api"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/entries"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

func (h *harness) pushConcurrently(mutations []api.EntryMutation) {
	h.t.Helper()
	var group errgroup.Group
	for _, mutation := range mutations {
		group.Go(func() error {
			_, err := h.sendPush(mutation)
			return err
		})
	}
	require.NoError(h.t, group.Wait())
}

func TestConcurrentReleasesStayWithinTheDailyLimit(t *testing.T) {
	h := newHarness(t)

	h.pushConcurrently(h.buildReleases(10, 300))

	assert.Equal(t, 4, h.countEntries("released"))
	assert.Equal(t, 6, h.countEntries("draft"))
}

func TestConcurrentRetriesReleaseOnce(t *testing.T) {
	h := newHarness(t)

	h.pushConcurrently(slices.Repeat(h.buildReleases(1, 60), 8))

	assert.Len(t, h.listAuditEvents(entries.ActionReleased), 1)
}

// The second push starts after the first and tries to commit before it. If it could, a pull between
// the two commits would move the cursor past the first.
func TestACursorSkipsNeitherOfTwoOverlappingTransactions(t *testing.T) {
	h := newHarness(t)
	first, second := h.BuildTimeEntry(), h.BuildTimeEntry()
	firstTransaction := h.db.Begin()
	defer firstTransaction.Rollback()
	uncommitted := *h
	uncommitted.service = entries.NewService(firstTransaction, clocktest.New(fixtures.Now), h.publisher)
	uncommitted.syncEntry(saveAction, 0, first)

	secondMutation := fixtures.BuildEntryMutation(t, saveAction, 0, second)
	secondResult := make(chan error, 1)
	go func() {
		_, err := h.sendPush(secondMutation)
		secondResult <- err
	}()
	require.Eventually(t, func() bool { return len(secondResult) > 0 || testdb.HasBlockedTransaction(h.db) }, 10*time.Second, time.Millisecond)

	earlyPage := h.listEntries(api.ListEntriesParams{})
	require.NoError(t, firstTransaction.Commit().Error)
	require.NoError(t, <-secondResult)
	latePage := h.listEntries(api.ListEntriesParams{UpdatedSince: &earlyPage.Cursor})

	assert.Equal(t, []uuid.UUID{first.ID, second.ID}, listIDs(t, earlyPage, latePage))
}

func TestRejectionsThatNameUsersInOppositeOrderDoNotDeadlock(t *testing.T) {
	h := newHarness(t)
	forward, backward := h.buildRejection(), h.buildRejection()
	for range 20 {
		colleague, entry := h.addColleague(), h.BuildTimeEntry()
		colleague.syncEntry(releaseAction, 0, entry)
		key := entries.Key{UserID: colleague.User.ID, ID: entry.ID, ReleaseNumber: 1}
		forward.Keys = append(forward.Keys, key)
		backward.Keys = slices.Insert(backward.Keys, 0, key)
	}

	var group errgroup.Group
	for _, rejection := range []entries.Rejection{forward, backward} {
		group.Go(func() error {
			_, err := h.service.RejectEntries(t.Context(), rejection)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 20, h.countEntries("rejected"))
}
