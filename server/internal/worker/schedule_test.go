package worker

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/internal/jobs"
	"tenths/server/internal/objectstore"
)

func TestEachPeriodicJobHasItsDocumentedSchedule(t *testing.T) {
	scheduleByName := map[string]string{}
	for _, job := range (Worker{Queue: &jobs.RedisQueue{}, ObjectStore: &objectstore.S3{}}).listPeriodicJobs() {
		scheduleByName[job.Name] = job.Schedule
	}

	assert.Equal(t, map[string]string{
		"enqueue_reminders": "*/15 * * * *", "delete_expired_rows": "5 * * * *", "delete_orphaned_receipts": "20 3 * * *",
	}, scheduleByName)
}
