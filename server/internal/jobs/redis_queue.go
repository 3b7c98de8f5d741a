package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// enqueueTimeout bounds what an unreachable Redis adds to an HTTP request.
	enqueueTimeout  = time.Second
	shutdownTimeout = 20 * time.Second
	// SMTP services limit the concurrent connections of one account.
	concurrency = 3
)

// The URL itself is not quoted, because it holds the password.
var errInvalidURL = errors.New("URL of Redis must have the form redis://user:password@host:port/database, or rediss:// for TLS")

// RedisQueue is a Queue in Redis.
type RedisQueue struct {
	name       string
	connection *redis.Client
	client     *asynq.Client
}

// OpenRedisQueue returns the queue called name. It connects on first use, so a process can start
// while Redis is down.
func OpenRedisQueue(redisURL, name string) (*RedisQueue, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errInvalidURL
	}
	options.ContextTimeoutEnabled = true
	// The TLS dialer of go-redis ignores the context.
	options.DialTimeout = enqueueTimeout
	connection := redis.NewClient(options)
	return &RedisQueue{name: name, connection: connection, client: asynq.NewClientFromRedisClient(connection)}, nil
}

// Close releases the queue's connections.
func (q *RedisQueue) Close() error {
	return q.connection.Close()
}

// EnqueueTask implements Queue. A task whose asynq.TaskID is already known is dropped without an error.
func (q *RedisQueue) EnqueueTask(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue task %s: %w", task.Type(), err)
	}
	return nil
}

// ProcessTasks passes tasks to handler until ctx is cancelled, then lets running tasks finish.
// A task that fails is retried with an increasing delay.
func (q *RedisQueue) ProcessTasks(ctx context.Context, handler asynq.Handler, logger *slog.Logger) error {
	server := asynq.NewServerFromRedisClient(q.connection, asynq.Config{
		Concurrency:     concurrency,
		Queues:          map[string]int{q.name: 1},
		ShutdownTimeout: shutdownTimeout,
		ErrorHandler:    asynqLogger{logger},
		Logger:          asynqLogger{logger},
		LogLevel:        asynq.WarnLevel,
	})
	if err := server.Start(logCompletions(handler, logger)); err != nil {
		return fmt.Errorf("process queue %s: %w", q.name, err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}
