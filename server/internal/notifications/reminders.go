package notifications

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"tenths/server/internal/clock"
	"tenths/server/internal/firms"
	"tenths/server/internal/jobs"
	"tenths/server/internal/overview"
)

const (
	daysPerWeek = 7
	// reminderHour is the hour on Monday, in the firm's time zone, at which reminders become due.
	reminderHour = 9
	// reminderWindow is how long they stay due, so that an outage delays them instead of dropping them.
	reminderWindow = 48 * time.Hour
)

// A second worker waits here for the first one's transaction, and changes no row if it commits.
const claimWeekSQL = `
	INSERT INTO reminder_runs AS stored (firm_id, week_start) VALUES (?, ?)
	ON CONFLICT (firm_id) DO UPDATE SET week_start = excluded.week_start WHERE stored.week_start < excluded.week_start`

// ReminderScheduler queues the weekly missing-time reminders.
type ReminderScheduler struct {
	DB    *gorm.DB
	Clock clock.Clock
	Queue jobs.Queue
}

// EnqueueDueReminders queues each firm's reminders once a week, however many workers call it.
func (s ReminderScheduler) EnqueueDueReminders(ctx context.Context) error {
	var enabledFirms []firms.Firm
	if err := s.DB.WithContext(ctx).Find(&enabledFirms, "weekly_reminder_enabled AND licence_active").Error; err != nil {
		return fmt.Errorf("list firms with reminders: %w", err)
	}
	var failures []error
	for _, firm := range enabledFirms {
		if err := s.enqueueFirmReminders(ctx, firm); err != nil {
			failures = append(failures, fmt.Errorf("enqueue reminders of firm %s: %w", firm.ID, err))
		}
	}
	return errors.Join(failures...)
}

func (s ReminderScheduler) enqueueFirmReminders(ctx context.Context, firm firms.Firm) error {
	location, err := firm.LoadLocation()
	if err != nil {
		return err
	}
	week, isDue := getDueWeek(s.Clock.Now().In(location))
	if !isDue {
		return nil
	}
	// A failure releases the claim. The next run then queues every reminder again, and the task ids
	// drop those that this run had queued.
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(claimWeekSQL, firm.ID, week.From)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		rows, err := overview.NewService(tx).ListAllOutstandingTime(ctx, firm, week, week.To.AddDate(0, 0, 1))
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := s.enqueueReminder(ctx, firm, week, row); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s ReminderScheduler) enqueueReminder(ctx context.Context, firm firms.Firm, week overview.Period, row overview.OutstandingTime) error {
	payload := reminder{
		Recipient:      recipient{FirmID: firm.ID, UserID: row.UserID},
		Week:           week,
		ShortDayCount:  row.ShortDayCount,
		MissingMinutes: row.MissingMinutes,
		OldDraftCount:  row.OldDraftCount,
	}
	taskID := fmt.Sprintf("reminder:%s:%s", row.UserID, week.From.Format(time.DateOnly))
	return reminderTask.EnqueueTask(ctx, s.Queue, payload, defaultRetries, asynq.TaskID(taskID), asynq.Retention(reminderWindow))
}

// getDueWeek returns the last complete Monday to Sunday before localNow, and whether its reminders are due.
func getDueWeek(localNow time.Time) (week overview.Period, isDue bool) {
	daysSinceMonday := (int(localNow.Weekday()) + daysPerWeek - int(time.Monday)) % daysPerWeek
	year, month, day := localNow.Date()
	monday := time.Date(year, month, day-daysSinceMonday, 0, 0, 0, 0, time.UTC)
	delay := localNow.Sub(time.Date(year, month, day-daysSinceMonday, reminderHour, 0, 0, 0, localNow.Location()))
	return overview.Period{From: monday.AddDate(0, 0, -daysPerWeek), To: monday.AddDate(0, 0, -1)}, delay >= 0 && delay < reminderWindow
}
