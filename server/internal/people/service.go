// Package people lists a firm's users, and changes them on behalf of an administrator.
package people

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/users"
)

// The audit actions. Their details hold the person's id and name.
const (
	ActionAdded               audit.Action = "person_added"
	ActionChanged             audit.Action = "person_changed"
	ActionDeactivated         audit.Action = "person_deactivated"
	ActionReactivated         audit.Action = "person_reactivated"
	ActionSignedOut           audit.Action = "person_signed_out"
	ActionInvitationRequested audit.Action = "invitation_requested"
	ActionLinkIssued          audit.Action = "password_link_issued"
	ActionUnlinked            audit.Action = "sso_account_unlinked"
)

// ErrPasswordsDisabled is returned by IssueLink for a firm that signs in only through its identity provider.
var ErrPasswordsDisabled = apperror.New(api.ErrorReasonInvalidState, "Passwords are turned off, so nobody could sign in with one.")

var (
	errDeactivated  = apperror.New(api.ErrorReasonInvalidState, "Reactivate this person before creating a link.")
	errNotInvitable = apperror.New(api.ErrorReasonInvalidState, "An invitation is for an active person who hasn’t joined yet.")
)

// Invitation is a user and the link with which that user sets a password.
type Invitation struct {
	User users.User
	Link passwordlinks.Link
}

// Service changes people. The message of an invalid_state error is in an administrator's words.
type Service struct {
	clock     clock.Clock
	committer *changes.Committer
	links     *passwordlinks.Service
}

// NewService returns a Service.
func NewService(clock clock.Clock, committer *changes.Committer, links *passwordlinks.Service) *Service {
	return &Service{clock: clock, committer: committer, links: links}
}

// AddPerson creates an active user with no password.
func (s *Service) AddPerson(ctx context.Context, author changes.Author, profile Profile) (Invitation, error) {
	invitation := Invitation{User: users.NewUser(author.FirmID, profile.Email, profile.Name, profile.Role)}
	err := s.committer.CommitChange(ctx, author, func(tx *gorm.DB, _ firms.Firm) (change *changes.Change, err error) {
		if err := validateProfile(tx, invitation.User); err != nil {
			return nil, err
		}
		if err := users.CreateUser(ctx, tx, &invitation.User); err != nil {
			return nil, err
		}
		invitation.Link, err = s.links.CreateLink(tx, invitation.User, passwordlinks.InvitationLifetime)
		return newChange(ActionAdded, invitation.User, ""), err
	})
	return invitation, err
}

// UpdatePerson changes a user's name, email and role.
func (s *Service) UpdatePerson(ctx context.Context, author changes.Author, id uuid.UUID, profile Profile) error {
	return s.changePerson(ctx, author, id, func(tx *gorm.DB, _ firms.Firm, stored users.User) (*changes.Change, error) {
		updated := profile.applyTo(stored)
		differences := compareProfiles(stored, updated)
		if len(differences) == 0 {
			return nil, nil
		}
		change := newChange(ActionChanged, updated, events.TopicSettings)
		change.Details["differences"] = differences
		return change, saveProfile(tx, stored, updated)
	})
}

// DeactivatePerson ends a user's sessions and prevents new ones. The user's entries remain.
func (s *Service) DeactivatePerson(ctx context.Context, author changes.Author, id uuid.UUID) error {
	return s.changePerson(ctx, author, id, func(tx *gorm.DB, _ firms.Firm, user users.User) (*changes.Change, error) {
		if err := checkAdministratorRemains(tx, user); err != nil || !user.Active {
			return nil, err
		}
		return newChange(ActionDeactivated, user, events.TopicSessions),
			errors.Join(tx.Model(&user).Update("active", false).Error, s.revokeAccess(ctx, tx, user))
	})
}

// ReactivatePerson lets a deactivated user sign in again.
func (s *Service) ReactivatePerson(ctx context.Context, author changes.Author, id uuid.UUID) error {
	return s.changePerson(ctx, author, id, func(tx *gorm.DB, _ firms.Firm, user users.User) (*changes.Change, error) {
		if user.Active {
			return nil, nil
		}
		return newChange(ActionReactivated, user, ""), tx.Model(&user).Update("active", true).Error
	})
}

// SignOutPerson ends every session of a user.
func (s *Service) SignOutPerson(ctx context.Context, author changes.Author, id uuid.UUID) error {
	return s.changePerson(ctx, author, id, func(tx *gorm.DB, _ firms.Firm, user users.User) (*changes.Change, error) {
		return newChange(ActionSignedOut, user, events.TopicSessions), s.revokeAccess(ctx, tx, user)
	})
}

// UnlinkPerson ends a user's sessions, and lets the next single sign-on with the user's email bind its subject.
func (s *Service) UnlinkPerson(ctx context.Context, author changes.Author, id uuid.UUID) error {
	return s.changePerson(ctx, author, id, func(tx *gorm.DB, _ firms.Firm, user users.User) (*changes.Change, error) {
		if user.SSOSubject == nil {
			return nil, nil
		}
		return newChange(ActionUnlinked, user, events.TopicSessions),
			errors.Join(tx.Model(&user).Update("sso_subject", nil).Error, s.revokeAccess(ctx, tx, user))
	})
}

// IssueLink returns a new set-password link for an active user. The current password stays valid until it is used.
func (s *Service) IssueLink(ctx context.Context, author changes.Author, id uuid.UUID) (Invitation, error) {
	var invitation Invitation
	err := s.changePerson(ctx, author, id, func(tx *gorm.DB, firm firms.Firm, user users.User) (*changes.Change, error) {
		if !user.Active {
			return nil, errDeactivated
		}
		if firm.PasswordsDisabled {
			return nil, ErrPasswordsDisabled
		}
		link, err := s.links.CreateLink(tx, user, passwordlinks.InvitationLifetime)
		invitation = Invitation{User: user, Link: link}
		return newChange(ActionLinkIssued, user, ""), err
	})
	return invitation, err
}

// RecordInvitationRequest audits a request to invite an active user who has no credential. The caller then queues the mail.
func (s *Service) RecordInvitationRequest(ctx context.Context, author changes.Author, id uuid.UUID) error {
	return s.changePerson(ctx, author, id, func(_ *gorm.DB, _ firms.Firm, user users.User) (*changes.Change, error) {
		if !user.Active || user.HasCredential() {
			return nil, errNotInvitable
		}
		return newChange(ActionInvitationRequested, user, ""), nil
	})
}

// revokeAccess also deletes the user's password links, because a lost phone's mailbox can contain one.
func (s *Service) revokeAccess(ctx context.Context, tx *gorm.DB, user users.User) error {
	return errors.Join(auth.RevokeUserTokens(ctx, tx, user, s.clock.Now()), passwordlinks.DeleteLinks(tx, user))
}

func (s *Service) changePerson(
	ctx context.Context, author changes.Author, id uuid.UUID, write func(*gorm.DB, firms.Firm, users.User) (*changes.Change, error),
) error {
	return s.committer.CommitChange(ctx, author, func(tx *gorm.DB, firm firms.Firm) (*changes.Change, error) {
		user, err := users.GetUser(ctx, tx, firm.ID, id)
		if err != nil {
			return nil, err
		}
		return write(tx, firm, user)
	})
}

func newChange(action audit.Action, user users.User, topic events.Topic) *changes.Change {
	return &changes.Change{Action: action, Details: map[string]any{"userId": user.ID, "name": user.Name}, Topic: topic, UserID: user.ID}
}
