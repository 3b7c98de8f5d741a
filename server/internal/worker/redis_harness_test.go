//go:build redis

package worker_test

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/jobs"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
	"tenths/server/internal/testsmtp"
)

// harness is a server, an SMTP server, and a queue with a unique name in the Redis at REDIS_URL.
type harness struct {
	*testserver.Server
	fixtures.Tenant
	smtpServer *testsmtp.Server
	queue      *jobs.RedisQueue
	queueName  string
	inspector  *asynq.Inspector
	logFile    *os.File
}

func newHarness(t *testing.T) harness {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	h := harness{queueName: "tenths-test-" + rand.Text(), smtpServer: testsmtp.Start(t, testsmtp.StartTLS)}
	h.inspector = openInspector(t, redisURL, h.queueName)

	var err error
	h.queue, err = jobs.OpenRedisQueue(redisURL, h.queueName)
	require.NoError(t, err)
	h.logFile, err = os.Create(filepath.Join(t.TempDir(), "worker.log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, errors.Join(h.queue.Close(), h.logFile.Close())) })

	h.Server = testserver.Start(t, func(dependencies *router.Dependencies) { dependencies.Queue = h.queue })
	h.Tenant = fixtures.CreateTenant(t, h.DB)
	return h
}

// openInspector deletes the keys of queueName, and no others, when the test ends.
func openInspector(t *testing.T, redisURL, queueName string) *asynq.Inspector {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err, "set REDIS_URL to a redis:// URL")
	connection := redis.NewClient(options)
	require.NoError(t, connection.Ping(t.Context()).Err(), "set REDIS_URL to a running Redis server")
	inspector := asynq.NewInspectorFromRedisClient(connection)
	ctx := context.WithoutCancel(t.Context())
	t.Cleanup(func() {
		assert.NoError(t, inspector.DeleteQueue(queueName, true))
		for keys := connection.Scan(ctx, 0, "asynq:{"+queueName+"}:*", 0).Iterator(); keys.Next(ctx); {
			assert.NoError(t, connection.Del(ctx, keys.Val()).Err())
		}
		assert.NoError(t, connection.Close())
	})
	return inspector
}

func (h harness) startWorker(t *testing.T) {
	t.Helper()
	background := h.BuildWorker()
	background.Queue, background.Sender = h.queue, h.smtpServer.NewSender(t)
	background.Logger = slog.New(slog.NewJSONHandler(h.logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	startWorker(t, background)
}

func (h harness) requestReset(t *testing.T) {
	t.Helper()
	require.Equal(t, http.StatusOK, h.SendRequest(t, testserver.BuildResetRequest(h.Firm.ID, h.User.Email)).Status)
}

// waitForQueue waits until no task is pending or running, and isMet accepts the queue's counts.
func (h harness) waitForQueue(t *testing.T, isMet func(*asynq.QueueInfo) bool) {
	t.Helper()
	waitUntil(t, func() bool {
		info, err := h.inspector.GetQueueInfo(h.queueName)
		return err == nil && info.Pending+info.Active == 0 && isMet(info)
	})
}

func (h harness) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(h.logFile.Name())
	require.NoError(t, err)
	return string(content)
}

func isEmpty(info *asynq.QueueInfo) bool          { return info.Size == 0 }
func hasRetryTask(info *asynq.QueueInfo) bool     { return info.Retry > 0 }
func hasArchivedTask(info *asynq.QueueInfo) bool  { return info.Archived > 0 }
func hasCompletedTask(info *asynq.QueueInfo) bool { return info.Completed > 0 }
