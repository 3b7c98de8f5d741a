//go:build redis

package worker_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/notifications"
	"tenths/server/internal/testsmtp"
)

var temporaryFailure = testsmtp.Failures{Data: &smtp.SMTPError{Code: 451, Message: "Deferred: /auth/set-password?token=SECRET"}}

// makeReminderDue advances the clock from Friday to Monday 10:00, after a week without entries.
func (h harness) makeReminderDue(t *testing.T) {
	t.Helper()
	require.NoError(t, h.DB.Exec("UPDATE firms SET weekly_reminder_enabled = true").Error)
	require.NoError(t, h.DB.Exec("UPDATE users SET created_at = '2026-01-01'").Error)
	h.Clock.Advance(3 * 24 * time.Hour)
}

func TestRedisHoldsAMailUntilAWorkerStarts(t *testing.T) {
	h := newHarness(t)
	h.requestReset(t)

	h.startWorker(t)

	h.waitForQueue(t, isEmpty)
	assert.Equal(t, h.User.Email, h.smtpServer.GetOnlyMessage(t).Recipient)
}

func TestRedisRetriesAMailAfterATemporaryFailure(t *testing.T) {
	h := newHarness(t)
	h.smtpServer.SetFailures(temporaryFailure)
	h.requestReset(t)
	h.startWorker(t)
	h.waitForQueue(t, hasRetryTask)

	h.smtpServer.SetFailures(testsmtp.Failures{})
	_, err := h.inspector.RunAllRetryTasks(h.queueName)

	require.NoError(t, err)
	h.waitForQueue(t, isEmpty)
	assert.Len(t, h.smtpServer.ListMessages(t), 1)
}

func TestRedisKeepsAMailWhileSMTPIsDown(t *testing.T) {
	h := newHarness(t)
	h.smtpServer.Stop()
	h.requestReset(t)

	h.startWorker(t)

	h.waitForQueue(t, hasRetryTask)
	assert.Regexp(t, `"msg":"task failed".*connection refused.*"will_retry":true`, h.readLog(t))
}

func TestRedisArchivesAMailToAnUnknownMailbox(t *testing.T) {
	h := newHarness(t)
	h.smtpServer.SetFailures(testsmtp.Failures{Recipient: &smtp.SMTPError{Code: 550, Message: "No such mailbox"}})
	h.requestReset(t)

	h.startWorker(t)

	h.waitForQueue(t, hasArchivedTask)
	assert.Regexp(t, `reply code 550.*"will_retry":false`, h.readLog(t))
}

func TestRedisAndTheLogHoldNoLink(t *testing.T) {
	h := newHarness(t)
	h.smtpServer.SetFailures(temporaryFailure)
	h.requestReset(t)
	h.startWorker(t)
	h.waitForQueue(t, hasRetryTask)

	tasks, err := h.inspector.ListRetryTasks(h.queueName)

	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"FirmID": %q, "Email": %q}`, h.Firm.ID, h.User.Email), string(tasks[0].Payload))
	assert.NotContains(t, tasks[0].LastErr+h.readLog(t), "token=")
}

func TestRedisWithTwoWorkersSendsOneReminder(t *testing.T) {
	h := newHarness(t)
	h.makeReminderDue(t)

	h.startWorker(t)
	h.startWorker(t)

	h.waitForQueue(t, hasCompletedTask)
	assert.Equal(t, "Time is missing from last week", h.smtpServer.GetOnlyMessage(t).Subject)
}

func TestRedisDropsAReminderThatIsQueuedAgainAfterALostCommit(t *testing.T) {
	h := newHarness(t)
	h.makeReminderDue(t)
	scheduler := notifications.ReminderScheduler{DB: h.DB, Clock: h.Clock, Queue: h.queue}
	require.NoError(t, scheduler.EnqueueDueReminders(t.Context()))
	h.startWorker(t)
	h.waitForQueue(t, hasCompletedTask)
	require.NoError(t, h.DB.Exec("DELETE FROM reminder_runs").Error)

	require.NoError(t, scheduler.EnqueueDueReminders(t.Context()))

	h.waitForQueue(t, hasCompletedTask)
	assert.Len(t, h.smtpServer.ListMessages(t), 1)
}
