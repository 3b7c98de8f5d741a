package jobs_test

import (
	"net"
	"testing"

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
			// The URL's timeouts exceed that of `go test`, so only the queue's own can end the call.
			queue, err := jobs.OpenRedisQueue(scheme+"://"+listener.Addr().String()+"?dial_timeout=24h&read_timeout=24h", "test")
			require.NoError(t, err)
			defer queue.Close()

			err = queue.EnqueueTask(t.Context(), asynq.NewTask("example", nil))

			assert.ErrorContains(t, err, "enqueue task example")
		})
	}
}

func TestOpenRedisQueueRefusesAnInvalidURLWithoutQuotingIt(t *testing.T) {
	_, err := jobs.OpenRedisQueue("redis://user:SECRET%@localhost", "test")

	require.ErrorContains(t, err, "must have the form redis://")
	assert.NotContains(t, err.Error(), "SECRET")
}
