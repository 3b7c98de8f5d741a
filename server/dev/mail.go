package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"

	"github.com/hibiken/asynq"

	"tenths/server/internal/mail"
)

const queueCapacity = 10_000

// memoryQueue stands in for Redis. It runs each task once, and loses waiting tasks on exit.
type memoryQueue chan *asynq.Task

func (q memoryQueue) EnqueueTask(_ context.Context, task *asynq.Task) error {
	select {
	case q <- task:
		return nil
	default:
		return errors.New("memory queue is full")
	}
}

func (q memoryQueue) ProcessTasks(ctx context.Context, handler asynq.Handler, logger *slog.Logger) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case task := <-q:
			if err := handler.ProcessTask(ctx, task); err != nil {
				logger.Error("task failed", "type", task.Type(), "error", err)
			}
		}
	}
}

// printingSender stands in for SMTP. It prints each mail's text, links included.
type printingSender struct {
	output io.Writer
}

func (s printingSender) SendMessage(_ context.Context, message mail.Message) error {
	text, err := message.RenderText()
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(s.output, "\nMail to %s: %s\n\n%s\n", message.RecipientAddress, message.Subject, text)
	return err
}
