package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// PeriodicJob runs in every worker, so Run must be safe to repeat and to run concurrently.
type PeriodicJob struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunSchedule runs each job at once and then on its schedule. When ctx is cancelled, it waits for
// the running jobs and returns. A failure is logged, and the next run repeats the work.
func RunSchedule(ctx context.Context, logger *slog.Logger, periodicJobs []PeriodicJob) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range periodicJobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	var initialRuns sync.WaitGroup
	defer initialRuns.Wait()
	for _, entry := range scheduler.Entries() {
		initialRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
