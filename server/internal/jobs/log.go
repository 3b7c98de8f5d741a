package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
)

// asynqLogger implements asynq.Logger and asynq.ErrorHandler. It never logs a payload.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { panic(fmt.Sprint(arguments...)) }

func (l asynqLogger) HandleError(ctx context.Context, task *asynq.Task, err error) {
	taskID, _ := asynq.GetTaskID(ctx)
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	l.logger.Error("task failed", "type", task.Type(), "task_id", taskID, "error", err,
		"will_retry", retryCount < maxRetryCount && !errors.Is(err, asynq.SkipRetry))
}

func logCompletions(next asynq.Handler, logger *slog.Logger) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		if err := next.ProcessTask(ctx, task); err != nil {
			return err
		}
		taskID, _ := asynq.GetTaskID(ctx)
		logger.Info("task completed", "type", task.Type(), "task_id", taskID)
		return nil
	}
}
