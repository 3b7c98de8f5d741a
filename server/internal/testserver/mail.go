package testserver

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/jobs"
	"tenths/server/internal/router"
	"tenths/server/internal/testsmtp"
	"tenths/server/internal/worker"
)

// Queue holds tasks in memory until a test takes them.
type Queue struct {
	mutex sync.Mutex
	tasks []*asynq.Task
}

// EnqueueTask implements jobs.Queue. Like the production queue, it fails once ctx has ended.
func (q *Queue) EnqueueTask(ctx context.Context, task *asynq.Task) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.tasks = append(q.tasks, task)
	return nil
}

// TakeTasks empties the queue.
func (q *Queue) TakeTasks() []*asynq.Task {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	tasks := q.tasks
	q.tasks = nil
	return tasks
}

// WithoutMail is an override for a server that has no REDIS_URL.
func WithoutMail(dependencies *router.Dependencies) {
	dependencies.Queue = nil
}

// WithRedisDown is an override that uses OpenUnreachableQueue.
func WithRedisDown(t testing.TB) func(*router.Dependencies) {
	t.Helper()
	return func(dependencies *router.Dependencies) { dependencies.Queue = OpenUnreachableQueue(t) }
}

// OpenUnreachableQueue returns the production queue, pointed at a port that drops every connection.
func OpenUnreachableQueue(t testing.TB) jobs.Queue {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	queue, err := jobs.OpenRedisQueue("redis://"+listener.Addr().String(), "test")
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = queue.Close(), listener.Close() })
	return queue
}

// BuildWorker returns a worker on the server's database and clock, with no queue, sender or object store.
func (s *Server) BuildWorker() worker.Worker {
	return worker.Worker{DB: s.DB, Clock: s.Clock, Logger: slog.New(slog.DiscardHandler), PublicURL: publicURL}
}

// DeliverMail runs the queued tasks against a new SMTP server, and returns what it received.
func (s *Server) DeliverMail(t testing.TB) []testsmtp.Message {
	t.Helper()
	smtpServer := testsmtp.Start(t, testsmtp.StartTLS)
	background := s.BuildWorker()
	background.Sender = smtpServer.NewSender(t)
	for _, task := range s.Queue.TakeTasks() {
		require.NoError(t, background.BuildTaskHandler().ProcessTask(t.Context(), task))
	}
	return smtpServer.ListMessages(t)
}

// DeliverOneMail fails the test unless DeliverMail returns exactly one message.
func (s *Server) DeliverOneMail(t testing.TB) testsmtp.Message {
	t.Helper()
	messages := s.DeliverMail(t)
	require.Len(t, messages, 1)
	return messages[0]
}
