package notifications

import (
	"context"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/firms"
	"tenths/server/internal/mail"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/users"
)

// Processor sends the mail of each task. It creates a link only while sending, so the link's
// secret exists nowhere but in the mail.
type Processor struct {
	DB     *gorm.DB
	Links  *passwordlinks.Service
	Sender mail.Sender
}

// composeFunc returns the content of a mail to user, or nil if the mail is no longer due.
type composeFunc func(tx *gorm.DB, firm firms.Firm, user users.User) (*mail.Content, error)

// BuildHandler returns the handler of every mail task.
func (p Processor) BuildHandler() asynq.Handler {
	mux := asynq.NewServeMux()
	mux.Use(skipPermanentFailures)
	invitationTask.RegisterHandler(mux, p.sendInvitation)
	passwordResetTask.RegisterHandler(mux, p.sendPasswordReset)
	rejectionTask.RegisterHandler(mux, p.sendRejectionNotice)
	reminderTask.RegisterHandler(mux, p.sendReminder)
	return mux
}

func (p Processor) sendInvitation(ctx context.Context, to recipient) error {
	return p.sendMail(ctx, to, func(tx *gorm.DB, firm firms.Firm, user users.User) (*mail.Content, error) {
		if user.HasCredential() {
			return nil, nil
		}
		if firm.PasswordsDisabled {
			return buildSSOInvitation(firm, user), nil
		}
		link, err := p.Links.AddLink(tx, user, passwordlinks.InvitationLifetime)
		return buildInvitation(firm, user, link.URL), err
	})
}

func (p Processor) sendPasswordReset(ctx context.Context, request resetRequest) error {
	owner, err := users.GetUserByEmail(ctx, p.DB, request.FirmID, request.Email)
	if errors.Is(err, users.ErrUserNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	to := recipient{FirmID: owner.FirmID, UserID: owner.ID}
	return p.sendMail(ctx, to, func(tx *gorm.DB, firm firms.Firm, user users.User) (*mail.Content, error) {
		if firm.PasswordsDisabled {
			return nil, nil
		}
		link, err := p.Links.AddLink(tx, user, passwordlinks.ResetLifetime)
		return buildPasswordReset(firm, link.URL), err
	})
}

func (p Processor) sendRejectionNotice(ctx context.Context, notice rejectionNotice) error {
	return p.sendMail(ctx, notice.Recipient, func(*gorm.DB, firms.Firm, users.User) (*mail.Content, error) {
		return buildRejectionNotice(notice), nil
	})
}

func (p Processor) sendReminder(ctx context.Context, reminder reminder) error {
	return p.sendMail(ctx, reminder.Recipient, func(*gorm.DB, firms.Firm, users.User) (*mail.Content, error) {
		return buildReminder(reminder), nil
	})
}

// sendMail sends nothing to a deactivated user.
func (p Processor) sendMail(ctx context.Context, to recipient, compose composeFunc) error {
	var message *mail.Message
	err := p.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders a new link with a change of address, which must invalidate it.
		firm, err := firms.LockFirm(tx, to.FirmID)
		if err != nil {
			return err
		}
		user, err := users.GetUser(ctx, tx, firm.ID, to.UserID)
		if err != nil || !user.Active {
			return err
		}
		content, err := compose(tx, firm, user)
		if content != nil {
			message = &mail.Message{RecipientName: user.Name, RecipientAddress: user.Email, FirmName: firm.Name, Content: *content}
		}
		return err
	})
	if err != nil || message == nil {
		return err
	}
	if err := p.Sender.SendMessage(ctx, *message); err != nil {
		return fmt.Errorf("send mail to user %s of firm %s: %w", to.UserID, to.FirmID, err)
	}
	return nil
}

func skipPermanentFailures(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		err := next.ProcessTask(ctx, task)
		if errors.Is(err, mail.ErrUndeliverable) || apperror.GetReason(err) == api.ErrorReasonNotFound {
			return fmt.Errorf("%w: %w", err, asynq.SkipRetry)
		}
		return err
	})
}
