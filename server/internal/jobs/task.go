// Package jobs runs background work: tasks from a Redis queue, and periodic jobs on a schedule.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/hibiken/asynq"
)

// Queue accepts tasks for a worker. A task runs at least once.
type Queue interface {
	EnqueueTask(ctx context.Context, task *asynq.Task) error
}

// TaskType names a kind of task and fixes the type of its payload.
type TaskType[Payload any] string

// EnqueueTask adds a task with payload to queue.
func (t TaskType[Payload]) EnqueueTask(ctx context.Context, queue Queue, payload Payload, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %s: %w", t, err)
	}
	return queue.EnqueueTask(ctx, asynq.NewTask(string(t), encoded, options...))
}

// RegisterHandler makes mux call handlePayload for each task of this type.
func (t TaskType[Payload]) RegisterHandler(mux *asynq.ServeMux, handlePayload func(context.Context, Payload) error) {
	mux.HandleFunc(string(t), func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload of task %s: %w: %w", t, err, asynq.SkipRetry)
		}
		return handlePayload(ctx, payload)
	})
}
