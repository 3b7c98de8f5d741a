package worker_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/objectstore"
	"tenths/server/internal/objectstore/s3test"
	"tenths/server/internal/receipts"
	"tenths/server/internal/testserver"
	"tenths/server/internal/worker"
)

// startWorker runs background until the test ends.
func startWorker(t *testing.T, background worker.Worker) {
	t.Helper()
	runErrors := make(chan error, 1)
	go func() { runErrors <- background.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-runErrors) })
}

func waitUntil(t *testing.T, isMet func() bool) {
	t.Helper()
	require.Eventually(t, isMet, 30*time.Second, 10*time.Millisecond)
}

func waitUntilEmpty(t *testing.T, db *gorm.DB, table string) {
	t.Helper()
	waitUntil(t, func() bool {
		var rowCount int64
		return db.Table(table).Count(&rowCount).Error == nil && rowCount == 0
	})
}

func TestDeletesExpiredRowsWithoutAQueue(t *testing.T) {
	server := testserver.Start(t)
	server.RequestSignInCode(t, fixtures.CreateUser(t, server.DB, fixtures.CreateFirm(t, server.DB).ID, testserver.WithPassword(t)))
	server.Clock.Advance(time.Hour)

	startWorker(t, server.BuildWorker())

	waitUntilEmpty(t, server.DB, "sign_in_codes")
}

func TestDeletesOrphanedReceipts(t *testing.T) {
	server, bucket := testserver.Start(t), s3test.Start(t)
	background := server.BuildWorker()
	background.ObjectStore = objectstore.NewS3(bucket.Settings)
	user := fixtures.CreateUser(t, server.DB, fixtures.CreateFirm(t, server.DB).ID)
	require.NoError(t, background.ObjectStore.PutObject(t.Context(), "orphan", "image/png", strings.NewReader("image"), 5))
	require.NoError(t, server.DB.Table("receipts").Create(map[string]any{
		"object_key": "orphan", "user_id": user.ID, "id": uuid.New(), "firm_id": user.FirmID, "content_type": "image/png",
		"size_bytes": 5, "is_stored": true, "created_at": fixtures.Now, "orphaned_at": fixtures.Now,
	}).Error)
	server.Clock.Advance(receipts.OrphanRetention)

	startWorker(t, background)

	waitUntilEmpty(t, server.DB, "receipts")
	assert.Empty(t, bucket.ListKeys(t))
}
