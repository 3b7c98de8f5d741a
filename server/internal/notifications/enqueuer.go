package notifications

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/entries"
	"tenths/server/internal/jobs"
	"tenths/server/internal/overview"
	"tenths/server/internal/rules"
	"tenths/server/internal/users"
)

// The errors of an Enqueuer.
var (
	ErrMailDisabled     = apperror.New(api.ErrorReasonInvalidState, "the server has no mail queue")
	ErrQueueUnavailable = apperror.New(api.ErrorReasonUnavailable, "the mail queue is unavailable")
)

// Enqueuer queues mail. It logs each failure, so a caller that cannot report an error can ignore it.
type Enqueuer struct {
	queue  jobs.Queue
	logger *slog.Logger
}

// NewEnqueuer returns an Enqueuer. A nil queue disables mail.
func NewEnqueuer(queue jobs.Queue, logger *slog.Logger) *Enqueuer {
	return &Enqueuer{queue: queue, logger: logger}
}

// IsEnabled reports whether the server is configured to send mail.
func (e *Enqueuer) IsEnabled() bool {
	return e.queue != nil
}

// EnqueueInvitation queues the mail that tells user how to sign in.
func (e *Enqueuer) EnqueueInvitation(ctx context.Context, user users.User) error {
	return enqueueMail(ctx, e, invitationTask, recipient{FirmID: user.FirmID, UserID: user.ID}, defaultRetries)
}

// EnqueuePasswordReset queues a reset for email without looking it up.
func (e *Enqueuer) EnqueuePasswordReset(ctx context.Context, firmID, email string) error {
	return enqueueMail(ctx, e, passwordResetTask, resetRequest{FirmID: firmID, Email: email}, passwordResetRetries)
}

// EnqueueRejectionNotices queues one mail for each author of rejected. It stops at the first
// failure, so an outage costs one timeout however many authors there are.
func (e *Enqueuer) EnqueueRejectionNotices(ctx context.Context, rejected []entries.Entry) error {
	entriesByUser := map[uuid.UUID][]entries.Entry{}
	for _, entry := range rejected {
		entriesByUser[entry.UserID] = append(entriesByUser[entry.UserID], entry)
	}
	for _, userEntries := range entriesByUser {
		if err := enqueueMail(ctx, e, rejectionTask, summarizeRejection(userEntries), defaultRetries); err != nil {
			return err
		}
	}
	return nil
}

// DescribeFailure returns the cause of an Enqueuer's error, as a sentence for an administrator.
func DescribeFailure(err error) string {
	if errors.Is(err, ErrMailDisabled) {
		return "No email was sent, because this server isn’t set up to send email."
	}
	return "The email couldn’t be queued, because the mail service isn’t responding."
}

func enqueueMail[Payload any](ctx context.Context, e *Enqueuer, taskType jobs.TaskType[Payload], payload Payload, retries asynq.Option) error {
	if !e.IsEnabled() {
		return ErrMailDisabled
	}
	// The change is already committed, so its mail is due even if the caller has disconnected.
	if err := taskType.EnqueueTask(context.WithoutCancel(ctx), e.queue, payload, retries); err != nil {
		e.logger.Error("mail not queued", "type", taskType, "error", err)
		return fmt.Errorf("%w: %w", ErrQueueUnavailable, err)
	}
	return nil
}

// summarizeRejection takes at least one entry, all of one user.
func summarizeRejection(rejected []entries.Entry) rejectionNotice {
	slices.SortFunc(rejected, func(left, right entries.Entry) int { return left.WorkDate.Compare(right.WorkDate) })
	first, last := rejected[0], rejected[len(rejected)-1]
	notice := rejectionNotice{
		Recipient: recipient{FirmID: first.FirmID, UserID: first.UserID},
		WorkDates: overview.Period{From: first.WorkDate, To: last.WorkDate},
	}
	for _, entry := range rejected {
		if entry.Kind == rules.KindTime {
			notice.TimeEntryCount++
		} else {
			notice.ExpenseCount++
		}
	}
	return notice
}
