// Package worker builds the background work from every feature. Both entry points use it.
package worker

import (
	"context"
	"log/slog"
	"net/url"

	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tenths/server/internal/changes"
	"tenths/server/internal/cleanup"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/jobs"
	"tenths/server/internal/mail"
	"tenths/server/internal/notifications"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/receipts"
)

// Queue is a jobs.Queue that a worker can also consume.
type Queue interface {
	jobs.Queue
	// ProcessTasks returns after ctx is cancelled.
	ProcessTasks(ctx context.Context, handler asynq.Handler, logger *slog.Logger) error
}

// Worker holds the dependencies that an entry point supplies. Any number of workers can share a database.
type Worker struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	PublicURL url.URL
	// Queue and Sender are nil if mail is not configured. The worker then only deletes expired data.
	Queue  Queue
	Sender mail.Sender
	// ObjectStore is nil if receipts are not configured.
	ObjectStore receipts.ObjectStore
}

// Run processes tasks and runs the periodic jobs until ctx is cancelled.
func (w Worker) Run(ctx context.Context) error {
	w.Logger.Info("worker started", "mail_enabled", w.Queue != nil, "receipts_enabled", w.ObjectStore != nil)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return jobs.RunSchedule(ctx, w.Logger, w.listPeriodicJobs()) })
	if w.Queue != nil {
		group.Go(func() error { return w.Queue.ProcessTasks(ctx, w.BuildTaskHandler(), w.Logger) })
	}
	return group.Wait()
}

// BuildTaskHandler returns the handler of every task type.
func (w Worker) BuildTaskHandler() asynq.Handler {
	committer := changes.NewCommitter(w.DB, w.Clock, events.NewPublisher(w.DB, w.Logger))
	links := passwordlinks.NewService(w.DB, w.Clock, committer, w.PublicURL)
	return notifications.Processor{DB: w.DB, Links: links, Sender: w.Sender}.BuildHandler()
}

func (w Worker) listPeriodicJobs() []jobs.PeriodicJob {
	periodicJobs := []jobs.PeriodicJob{
		w.buildDeletionJob("delete_expired_rows", "5 * * * *", func(ctx context.Context) (int, error) {
			return cleanup.DeleteExpiredRows(ctx, w.DB, w.Clock.Now())
		}),
	}
	if w.ObjectStore != nil {
		deleteOrphans := receipts.NewService(w.DB, w.Clock, w.ObjectStore).DeleteOrphans
		periodicJobs = append(periodicJobs, w.buildDeletionJob("delete_orphaned_receipts", "20 3 * * *", deleteOrphans))
	}
	if w.Queue != nil {
		scheduler := notifications.ReminderScheduler{DB: w.DB, Clock: w.Clock, Queue: w.Queue}
		// Every time zone's offset is a multiple of 15 minutes.
		periodicJobs = append(periodicJobs, jobs.PeriodicJob{Name: "enqueue_reminders", Schedule: "*/15 * * * *", Run: scheduler.EnqueueDueReminders})
	}
	return periodicJobs
}

func (w Worker) buildDeletionJob(name, schedule string, deleteData func(context.Context) (int, error)) jobs.PeriodicJob {
	return jobs.PeriodicJob{Name: name, Schedule: schedule, Run: func(ctx context.Context) error {
		deletedCount, err := deleteData(ctx)
		if err != nil {
			return err
		}
		w.Logger.Info("job completed", "job", name, "deleted_count", deletedCount)
		return nil
	}}
}
