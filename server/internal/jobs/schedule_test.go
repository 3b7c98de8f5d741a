package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/jobs"
)

// runHourlyJob runs for 150 minutes of simulated time from midnight, and returns the log.
func runHourlyJob(t *testing.T, run func(context.Context) error) string {
	t.Helper()
	var log strings.Builder
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 150*time.Minute)
		defer cancel()
		periodicJobs := []jobs.PeriodicJob{{Name: "example", Schedule: "0 * * * *", Run: run}}
		require.NoError(t, jobs.RunSchedule(ctx, slog.New(slog.NewTextHandler(&log, nil)), periodicJobs))
	})
	return log.String()
}

func TestRunsAJobAtStartAndThenOnItsSchedule(t *testing.T) {
	var runTimes []string

	runHourlyJob(t, func(context.Context) error {
		runTimes = append(runTimes, time.Now().UTC().Format("15:04"))
		return nil
	})

	assert.Equal(t, []string{"00:00", "01:00", "02:00"}, runTimes)
}

func TestLogsAFailedJobAndRunsItAgain(t *testing.T) {
	log := runHourlyJob(t, func(context.Context) error { return errors.New("unreachable") })

	assert.Equal(t, 3, strings.Count(log, `msg="job failed" job=example error=unreachable`))
}

func TestRunsAJobAgainAfterAPanic(t *testing.T) {
	log := runHourlyJob(t, func(context.Context) error { panic("example panic") })

	assert.Equal(t, 3, strings.Count(log, "example panic"))
}
