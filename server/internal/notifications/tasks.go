// Package notifications decides which mails users receive and what they say. Requests enqueue tasks,
// and a worker turns each task into at most one mail.
package notifications

import (
	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tenths/server/internal/jobs"
	"tenths/server/internal/overview"
)

// A payload is stored in Redis, so it holds no link, narrative or matter name.
const (
	invitationTask    jobs.TaskType[recipient]       = "mail:invitation"
	passwordResetTask jobs.TaskType[resetRequest]    = "mail:password_reset"
	rejectionTask     jobs.TaskType[rejectionNotice] = "mail:rejection"
	reminderTask      jobs.TaskType[reminder]        = "mail:reminder"
)

// With asynq's delays, 12 retries span about 11 hours and 7 retries about 45 minutes.
var (
	defaultRetries       = asynq.MaxRetry(12)
	passwordResetRetries = asynq.MaxRetry(7)
)

type recipient struct {
	FirmID string
	UserID uuid.UUID
}

// resetRequest holds the submitted address. Only the worker looks it up.
type resetRequest struct {
	FirmID string
	Email  string
}

type rejectionNotice struct {
	Recipient      recipient
	TimeEntryCount int
	ExpenseCount   int
	WorkDates      overview.Period
}

type reminder struct {
	Recipient      recipient
	Week           overview.Period
	ShortDayCount  int
	MissingMinutes int
	OldDraftCount  int
}
