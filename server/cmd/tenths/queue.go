package main

import (
	"fmt"

	"tenths/server/internal/config"
	"tenths/server/internal/jobs"
	"tenths/server/internal/worker"
)

// withQueue calls run with the mail queue, which is nil if REDIS_URL is unset.
func withQueue(settings config.Queue, run func(worker.Queue) error) error {
	if settings.RedisURL == "" {
		return run(nil)
	}
	queue, err := jobs.OpenRedisQueue(settings.RedisURL, settings.Name)
	if err != nil {
		return fmt.Errorf("read REDIS_URL: %w", err)
	}
	defer queue.Close()
	return run(queue)
}
