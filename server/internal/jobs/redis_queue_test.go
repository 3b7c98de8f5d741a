package jobs_test

import (
	"net"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/jobs"
)

func TestEnqueueTaskTimesOutWhenRedisDoesNotRespond(t *testing.T) {
	for _, scheme := range []string{"redis", "rediss"} {
		t.Run(scheme, func(t *testing.T) {
			t.Parallel()
			listener, err := net.Listen("tcp", "127.0.0.1:0")
			require.NoError(t, err)
			defer listener.Close()
			queue, err := jobs.OpenRedisQueue(scheme+"://"+listener.Addr().String()+"?dial_timeout=1m&read_timeout=1m", "test")
			require.NoError(t, err)
			defer queue.Close()
			startedAt := time.Now()

			err = queue.EnqueueTask(t.Context(), asynq.NewTask("example", nil))

			assert.ErrorContains(t, err, "enqueue task example")
			assert.Less(t, time.Since(startedAt), 30*time.Second)
		})
	}
}

func TestOpenRedisQueueRefusesAnInvalidURLWithoutQuotingIt(t *testing.T) {
	_, err := jobs.OpenRedisQueue("redis://user:SECRET%@localhost", "test")

	require.ErrorContains(t, err, "must have the form redis://")
	assert.NotContains(t, err.Error(), "SECRET")
}
