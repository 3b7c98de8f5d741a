package notifications_test

import (
	"context"
	"os"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/mail"
)

type failingSender struct {
	err error
}

func (s failingSender) SendMessage(context.Context, mail.Message) error {
	return s.err
}

func processInvitation(t *testing.T, sender mail.Sender) error {
	t.Helper()
	h := newHarness(t)
	h.addPerson(t)
	worker := h.BuildWorker()
	worker.Sender = sender
	return worker.BuildTaskHandler().ProcessTask(t.Context(), h.Queue.TakeTasks()[0])
}

func TestAnUndeliverableMailIsNotRetried(t *testing.T) {
	assert.ErrorIs(t, processInvitation(t, failingSender{mail.ErrUndeliverable}), asynq.SkipRetry)
}

func TestAMailIsRetriedAfterATimeout(t *testing.T) {
	err := processInvitation(t, failingSender{os.ErrDeadlineExceeded})

	require.Error(t, err)
	assert.NotErrorIs(t, err, asynq.SkipRetry)
}
