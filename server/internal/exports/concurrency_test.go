package exports_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/exports"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

// beginTransaction returns an open transaction. A service that runs in it commits only with it.
func (h harness) beginTransaction() *gorm.DB {
	h.t.Helper()
	tx := h.db.WithContext(h.t.Context()).Begin()
	require.NoError(h.t, tx.Error)
	return tx
}

// commitWhileBlocking starts runOperation, commits tx once the operation waits for a lock, and
// returns when the operation ends.
func (h harness) commitWhileBlocking(tx *gorm.DB, runOperation func()) {
	h.t.Helper()
	var operation sync.WaitGroup
	operation.Go(runOperation)
	require.Eventually(h.t, func() bool { return testdb.HasBlockedTransaction(h.db) }, 30*time.Second, 10*time.Millisecond)
	require.NoError(h.t, tx.Commit().Error)
	operation.Wait()
}

func (h harness) createBatchIfPending() {
	if _, err := h.service.CreateBatch(h.t.Context(), h.BuildBatchRequest()); !errors.Is(err, exports.ErrNothingToExport) {
		assert.NoError(h.t, err)
	}
}

func TestAReleaseThatCommitsAfterALaterOneIsInTheNextBatch(t *testing.T) {
	h := newHarness(t)
	colleague := h.Tenant
	colleague.User = fixtures.CreateUser(t, h.db, h.Firm.ID)
	push := h.beginTransaction()
	h.ReleaseTime(t, push, fixtures.WithNarrative("Late"))
	colleague.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)

	require.NoError(t, push.Commit().Error)

	assert.Equal(t, [][]string{{"Late"}}, h.exportColumns("Narrative"))
}

func TestAReleaseDuringAnExportDoesNotWaitAndIsInTheNextBatch(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	export := h.beginTransaction()
	h.CreateBatch(t, export)

	h.ReleaseTime(t, h.db, fixtures.WithNarrative("Concurrent"))
	require.NoError(t, export.Commit().Error)

	assert.Equal(t, [][]string{{"Concurrent"}}, h.exportColumns("Narrative"))
}

func TestAnExportDuringAnotherFindsNothingPending(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	export := h.beginTransaction()
	h.CreateBatch(t, export)

	var err error
	h.commitWhileBlocking(export, func() { _, err = h.service.CreateBatch(t.Context(), h.BuildBatchRequest()) })

	assert.ErrorIs(t, err, exports.ErrNothingToExport)
}

func TestARejectionDuringAnExportIsReversed(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db)
	export := h.beginTransaction()
	h.CreateBatch(t, export)

	h.commitWhileBlocking(export, func() { h.RejectEntries(t, h.db, key) })

	assert.Equal(t, [][]string{{"reversal"}}, h.exportColumns("Row Type"))
}

func TestAnExportDuringARejectionOmitsTheEntry(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db)
	rejection := h.beginTransaction()
	h.RejectEntries(t, rejection, key)

	var err error
	h.commitWhileBlocking(rejection, func() { _, err = h.service.CreateBatch(t.Context(), h.BuildBatchRequest()) })

	assert.ErrorIs(t, err, exports.ErrNothingToExport)
}

func TestAnExportWaitsForARejectionAndIncludesItsReversal(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)
	rejection := h.beginTransaction()
	h.RejectEntries(t, rejection, key)

	var batch exports.Batch
	h.commitWhileBlocking(rejection, func() { batch = h.CreateBatch(t, h.db) })

	assert.Equal(t, 1, batch.ReversalCount)
}

func TestTwoConcurrentRejectionsGiveOneReversal(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)
	rejection := h.beginTransaction()
	h.RejectEntries(t, rejection, key)

	h.commitWhileBlocking(rejection, func() { h.RejectEntries(t, h.db, key) })

	assert.Equal(t, [][]string{{"reversal"}}, h.exportColumns("Row Type"))
}

func TestBatchesSumToTheLastCorrectionsUnderConcurrentExports(t *testing.T) {
	h := newHarness(t)
	var workers sync.WaitGroup
	for range 4 {
		author := h.Tenant
		author.User = fixtures.CreateUser(t, h.db, h.Firm.ID)
		workers.Go(func() {
			entry := author.BuildTimeEntry()
			for range 10 {
				key := author.ReleaseEntry(t, h.db, entry)
				workers.Go(h.createBatchIfPending)
				author.RejectEntries(t, h.db, key)
			}
			entry.DurationMinutes = new(18)
			author.ReleaseEntry(t, h.db, entry)
		})
	}
	workers.Wait()
	h.createBatchIfPending()

	var netMinutesByEntry []int
	require.NoError(t, h.db.Model(&exports.Row{}).Group("entry_id").Pluck("sum(minutes)", &netMinutesByEntry).Error)
	assert.Equal(t, []int{18, 18, 18, 18}, netMinutesByEntry)
}
