package notifications_test

import (
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/notifications"
	"tenths/server/internal/testserver"
)

const mondayMorning = "2027-01-25T09:00:00Z"

// newReminderHarness returns a firm in UTC with reminders on, whose timekeeper has recorded nothing.
func newReminderHarness(t *testing.T) harness {
	t.Helper()
	h := newHarness(t)
	h.updateFirm(t, "weekly_reminder_enabled", true)
	require.NoError(t, h.DB.Exec("UPDATE users SET created_at = '2026-01-01'").Error)
	return h
}

func (h harness) updateFirm(t *testing.T, column string, value any) {
	t.Helper()
	require.NoError(t, h.DB.Model(&h.Firm).Update(column, value).Error)
}

func (h harness) buildScheduler(t *testing.T, instant string) notifications.ReminderScheduler {
	t.Helper()
	now, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	return notifications.ReminderScheduler{DB: h.DB, Clock: clocktest.New(now), Queue: h.Queue}
}

func (h harness) enqueueReminders(t *testing.T, instant string) {
	t.Helper()
	require.NoError(t, h.buildScheduler(t, instant).EnqueueDueReminders(t.Context()))
}

func (h harness) recordFullDays(t *testing.T, dates ...string) {
	t.Helper()
	for _, date := range dates {
		h.ReleaseTime(t, h.DB, fixtures.WithTime(date, 450))
	}
}

func TestAReminderStatesLastWeeksMissingTime(t *testing.T) {
	h := newReminderHarness(t)
	h.recordFullDays(t, "2027-01-18", "2027-01-19", "2027-01-20")
	h.ReleaseTime(t, h.DB, fixtures.WithTime("2027-01-21", 360))

	h.enqueueReminders(t, mondayMorning)

	assert.Contains(t, h.DeliverOneMail(t).Text, "Week: 18 Jan – 24 Jan 2027\nMissing time: 9.0 h\nDays below your goal: 2\n")
}

func TestACompleteWeekGetsNoReminder(t *testing.T) {
	h := newReminderHarness(t)
	h.recordFullDays(t, "2027-01-18", "2027-01-19", "2027-01-20", "2027-01-21", "2027-01-22")

	h.enqueueReminders(t, mondayMorning)

	assert.Empty(t, h.DeliverMail(t))
}

func TestAnOldDraftGetsAReminderToRelease(t *testing.T) {
	h := newReminderHarness(t)
	h.recordFullDays(t, "2027-01-18", "2027-01-19", "2027-01-20", "2027-01-21", "2027-01-22")
	h.PushEntry(t, h.DB, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-11", 60)))

	h.enqueueReminders(t, mondayMorning)

	assert.Equal(t, "You have entries to release", h.DeliverOneMail(t).Subject)
}

func TestRemindersBecomeDueAtNineOnMondayInTheFirmsTimeZone(t *testing.T) {
	for _, testCase := range []struct{ timeZone, early, due string }{
		{"America/Los_Angeles", "2027-01-25T16:59:00Z", "2027-01-25T17:00:00Z"},
		{"Pacific/Auckland", "2027-01-24T19:59:00Z", "2027-01-24T20:00:00Z"},
		// Daylight saving time began the day before.
		{"America/New_York", "2027-03-15T12:59:00Z", "2027-03-15T13:00:00Z"},
	} {
		t.Run(testCase.timeZone, func(t *testing.T) {
			h := newReminderHarness(t)
			h.updateFirm(t, "time_zone", testCase.timeZone)

			h.enqueueReminders(t, testCase.early)
			assert.Empty(t, h.Queue.TakeTasks())

			h.enqueueReminders(t, testCase.due)
			assert.Len(t, h.Queue.TakeTasks(), 1)
		})
	}
}

func TestRemindersAreNotSentTwoDaysLate(t *testing.T) {
	h := newReminderHarness(t)

	h.enqueueReminders(t, "2027-01-27T09:00:00Z")

	assert.Empty(t, h.Queue.TakeTasks())
}

func TestRemindersAreQueuedOnceEachWeek(t *testing.T) {
	h := newReminderHarness(t)

	for _, instant := range []string{mondayMorning, "2027-01-25T09:15:00Z", "2027-02-01T09:00:00Z", "2027-02-02T09:00:00Z"} {
		h.enqueueReminders(t, instant)
	}

	assert.Len(t, h.Queue.TakeTasks(), 2)
}

func TestConcurrentSchedulersQueueOneReminder(t *testing.T) {
	h := newReminderHarness(t)
	scheduler := h.buildScheduler(t, mondayMorning)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, scheduler.EnqueueDueReminders(t.Context())) })
	}
	group.Wait()

	assert.Len(t, h.Queue.TakeTasks(), 1)
}

func TestRemindersAreQueuedAfterARedisOutage(t *testing.T) {
	h := newReminderHarness(t)
	scheduler := h.buildScheduler(t, mondayMorning)
	scheduler.Queue = testserver.OpenUnreachableQueue(t)
	require.Error(t, scheduler.EnqueueDueReminders(t.Context()))

	h.enqueueReminders(t, "2027-01-26T12:00:00Z")

	assert.Len(t, h.Queue.TakeTasks(), 1)
}

func TestRemindersNeedTheSettingAndALicence(t *testing.T) {
	for _, column := range []string{"weekly_reminder_enabled", "licence_active"} {
		t.Run(column, func(t *testing.T) {
			h := newReminderHarness(t)
			h.updateFirm(t, column, false)

			h.enqueueReminders(t, mondayMorning)

			assert.Empty(t, h.Queue.TakeTasks())
		})
	}
}

func TestAnAdministratorEnablesReminders(t *testing.T) {
	h := newReminderHarness(t)
	h.updateFirm(t, "weekly_reminder_enabled", false)

	h.OpenConsole(t, h.Firm.ID).EditForm(t, "/console/settings", url.Values{"weeklyReminder": {"on"}})

	h.enqueueReminders(t, mondayMorning)
	assert.Equal(t, h.User.Email, h.DeliverOneMail(t).Recipient)
}

func TestRemindersStayDueForTwoDays(t *testing.T) {
	h := newReminderHarness(t)

	h.enqueueReminders(t, "2027-01-27T08:59:00Z")

	assert.Len(t, h.Queue.TakeTasks(), 1)
}

func TestAReminderIsQueuedWithItsTaskOptions(t *testing.T) {
	h := newReminderHarness(t)

	h.enqueueReminders(t, mondayMorning)

	actual := h.Queue.TakeTasks()[0]
	taskID := asynq.TaskID("reminder:" + h.User.ID.String() + ":2027-01-18")
	assert.Equal(t, asynq.NewTask("mail:reminder", actual.Payload(), asynq.MaxRetry(12), taskID, asynq.Retention(48*time.Hour)), actual)
}

func TestADeactivatedUserWithAnOldDraftGetsNoReminder(t *testing.T) {
	h := newReminderHarness(t)
	h.PushEntry(t, h.DB, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-11", 60)))
	require.NoError(t, h.DB.Model(&h.User).Update("active", false).Error)

	h.enqueueReminders(t, mondayMorning)

	assert.Empty(t, h.DeliverMail(t))
}
