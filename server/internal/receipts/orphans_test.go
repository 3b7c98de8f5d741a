package receipts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/receipts"
	"tenths/server/internal/testdb"
)

const day = 24 * time.Hour

func (h harness) newService() *receipts.Service {
	return receipts.NewService(h.server.DB, h.server.Clock, h.objects)
}

// deleteOrphansAfter advances the clock by delay, runs the cleanup, and returns its count.
func (h harness) deleteOrphansAfter(delay time.Duration) int {
	h.t.Helper()
	h.server.Clock.Advance(delay)
	deletedCount, err := h.newService().DeleteOrphans(h.t.Context())
	require.NoError(h.t, err)
	return deletedCount
}

// createOrphan returns a receipt that the cleanup has just found unreferenced.
func (h harness) createOrphan() uuid.UUID {
	h.t.Helper()
	id := h.createReceipt(jpegImage)
	h.deleteOrphansAfter(0)
	return id
}

func TestAnOrphanIsDeletedAfterThirtyDays(t *testing.T) {
	h := newHarness(t)
	h.createOrphan()

	assert.Equal(t, 0, h.deleteOrphansAfter(29*day))
	assert.Equal(t, 1, h.deleteOrphansAfter(day))
	assert.Empty(t, h.bucket.ListKeys(t))
}

func TestTheReceiptsOfDraftsAndReleasesAreKept(t *testing.T) {
	h := newHarness(t)
	h.pushExpense(api.EntryActionSave, h.createOrphan())
	h.pushExpense(api.EntryActionRelease, h.createOrphan())

	h.deleteOrphansAfter(365 * day)

	assert.Len(t, h.bucket.ListKeys(t), 2)
}

func TestTheReceiptOfADeletedEntryIsAnOrphan(t *testing.T) {
	h := newHarness(t)
	h.pushExpense(api.EntryActionDelete, h.createOrphan())

	assert.Equal(t, 1, h.deleteOrphansAfter(30*day))
}

func TestAColleaguesReferenceDoesNotKeepAReceipt(t *testing.T) {
	h := newHarness(t)
	h.createColleague().pushExpense(api.EntryActionSave, h.createOrphan())

	assert.Equal(t, 1, h.deleteOrphansAfter(30*day))
}

func TestARepeatedUploadRestartsTheRetentionPeriod(t *testing.T) {
	h := newHarness(t)
	id := h.createOrphan()
	h.server.Clock.Advance(29 * day)

	h.uploadReceipt(id, jpegImage)

	assert.Equal(t, 0, h.deleteOrphansAfter(2*day))
}

func TestAReferenceRestartsTheRetentionPeriod(t *testing.T) {
	h := newHarness(t)
	expense := h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.ReceiptIDs = []uuid.UUID{h.createOrphan()} })
	h.PushEntry(t, h.server.DB, api.EntryActionSave, expense)
	h.deleteOrphansAfter(29 * day)

	h.PushEntry(t, h.server.DB, api.EntryActionDelete, expense)

	assert.Equal(t, 0, h.deleteOrphansAfter(2*day))
}

func TestADeletedOrphanCanBeUploadedAgain(t *testing.T) {
	h := newHarness(t)
	id := h.createOrphan()
	h.deleteOrphansAfter(30 * day)

	h.uploadReceipt(id, jpegImage)

	assert.Equal(t, jpegImage, h.downloadReceipt(id).Body)
}

func TestAFailedUploadIsDeletedWithoutItsSuccessfulRetry(t *testing.T) {
	h, id := newHarness(t), uuid.New()
	h.bucket.IsDown.Store(true)
	h.uploadReceipt(id, jpegImage)
	h.bucket.IsDown.Store(false)
	h.uploadReceipt(id, jpegImage)
	h.pushExpense(api.EntryActionRelease, id)
	h.deleteOrphansAfter(0)

	assert.Equal(t, 1, h.deleteOrphansAfter(30*day))
	assert.Equal(t, jpegImage, h.downloadReceipt(id).Body)
}

func TestTheNextRunFinishesADeletionThatFailed(t *testing.T) {
	h := newHarness(t)
	h.createOrphan()
	h.server.Clock.Advance(30 * day)
	h.bucket.IsDown.Store(true)
	_, err := h.newService().DeleteOrphans(t.Context())
	require.Error(t, err)

	h.bucket.IsDown.Store(false)

	assert.Equal(t, 1, h.deleteOrphansAfter(day))
	assert.Empty(t, h.bucket.ListKeys(t))
}

func TestAnOrphanThatAnUncommittedPushReleasesIsKept(t *testing.T) {
	h := newHarness(t)
	expense := h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.ReceiptIDs = []uuid.UUID{h.createOrphan()} })
	h.server.Clock.Advance(30 * day)
	pushTransaction := h.server.DB.Begin()
	defer pushTransaction.Rollback()
	h.ReleaseEntry(t, pushTransaction, expense)

	cleanupResult := make(chan error, 1)
	go func() {
		_, err := h.newService().DeleteOrphans(t.Context())
		cleanupResult <- err
	}()
	require.Eventually(t, func() bool { return len(cleanupResult) > 0 || testdb.HasBlockedTransaction(h.server.DB) }, time.Minute, time.Millisecond)
	require.NoError(t, pushTransaction.Commit().Error)
	require.NoError(t, <-cleanupResult)

	assert.Len(t, h.bucket.ListKeys(t), 1)
}

func TestAWorkerWithoutAStoreKeepsAnOrphan(t *testing.T) {
	h := newHarness(t)
	id := h.createOrphan()
	h.server.Clock.Advance(30 * day)

	_, err := receipts.NewService(h.server.DB, h.server.Clock, nil).DeleteOrphans(t.Context())

	require.NoError(t, err)
	assert.Equal(t, http.StatusOK, h.downloadReceipt(id).Status)
}
