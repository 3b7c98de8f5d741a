package notifications_test

import (
	"log/slog"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/entries"
	"tenths/server/internal/notifications"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func TestEachOnDemandMailHasItsRetryLimit(t *testing.T) {
	queue := &testserver.Queue{}
	enqueuer := notifications.NewEnqueuer(queue, slog.New(slog.DiscardHandler))

	require.NoError(t, enqueuer.EnqueuePasswordReset(t.Context(), "northgate", "helen@firm.example"))
	require.NoError(t, enqueuer.EnqueueInvitation(t.Context(), users.User{}))
	require.NoError(t, enqueuer.EnqueueRejectionNotices(t.Context(), []entries.Entry{{}}))

	tasks := queue.TakeTasks()
	assert.Equal(t, []*asynq.Task{
		asynq.NewTask("mail:password_reset", tasks[0].Payload(), asynq.MaxRetry(7)),
		asynq.NewTask("mail:invitation", tasks[1].Payload(), asynq.MaxRetry(12)),
		asynq.NewTask("mail:rejection", tasks[2].Payload(), asynq.MaxRetry(12)),
	}, tasks)
}
