package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"tenths/server/internal/config"
	"tenths/server/internal/people"
	"tenths/server/internal/users"
)

func newIssuePasswordLinkCommand() *cobra.Command {
	var firmID, email string
	command := &cobra.Command{
		Use:   "issue-password-link",
		Short: "Print a one-time link with which a person sets a password",
		Long:  "Prints a set-password link, for a firm whose only administrator cannot sign in. It requires PUBLIC_URL.",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			publicURL, err := config.LoadPublicURL()
			if err != nil {
				return err
			}
			return withFirm(command, firmID, func(operation operation) error {
				user, err := users.GetUserByEmail(command.Context(), operation.db, operation.author.FirmID, email)
				if err != nil {
					return err
				}
				invitation, err := operation.newPeopleService(publicURL).IssueLink(command.Context(), operation.author, user.ID)
				if errors.Is(err, people.ErrPasswordsDisabled) {
					return fmt.Errorf("firm %[1]s has disabled passwords: run `tenths remove-sso --firm %[1]s` first", operation.firm.ID)
				}
				if err != nil {
					return err
				}
				printInvitation(command, invitation)
				return nil
			})
		},
	}
	addRequiredFlag(command, &firmID, "firm", "firm identifier")
	addRequiredFlag(command, &email, "email", "email address of the person")
	return command
}
