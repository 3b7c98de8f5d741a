package main

import (
	"context"
	"log/slog"
	"net/url"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenths/server/internal/changes"
	"tenths/server/internal/clock"
	"tenths/server/internal/config"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/people"
	"tenths/server/internal/settings"
	"tenths/server/internal/users"
)

func newCreateFirmCommand() *cobra.Command {
	var firmID, firmName, timeZone, currency string
	administrator := people.Profile{Role: users.RoleAdministrator}
	command := &cobra.Command{
		Use:   "create-firm",
		Short: "Create a licensed firm and its first administrator",
		Long:  "Creates a firm, and prints a one-time link with which its first administrator sets a password.\nIt requires PUBLIC_URL.",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			publicURL, err := config.LoadPublicURL()
			if err != nil {
				return err
			}
			firm := firms.NewFirm(firmID, firmName)
			firm.TimeZone, firm.Currency = timeZone, strings.ToUpper(currency)
			return withDatabase(command.Context(), func(db *gorm.DB) error {
				invitation, err := createFirm(command.Context(), db, publicURL, firm, administrator)
				if err != nil {
					return err
				}
				command.Printf("Created %s. Its firm identifier is %s.\n", firm.Name, firm.ID)
				printInvitation(command, invitation)
				return nil
			})
		},
	}
	addRequiredFlag(command, &firmID, "id", "identifier that people enter in the app: letters, digits and hyphens")
	addRequiredFlag(command, &firmName, "name", "name of the firm")
	addRequiredFlag(command, &administrator.Name, "admin-name", "name of the first administrator")
	addRequiredFlag(command, &administrator.Email, "admin-email", "email address of the first administrator")
	defaults := firms.NewFirm("", "")
	command.Flags().StringVar(&timeZone, "time-zone", defaults.TimeZone, "IANA time zone")
	command.Flags().StringVar(&currency, "currency", defaults.Currency, "ISO 4217 currency code")
	return command
}

// createFirm uses one transaction, so that no firm exists without an administrator.
func createFirm(
	ctx context.Context, db *gorm.DB, publicURL url.URL, firm firms.Firm, administrator people.Profile,
) (invitation people.Invitation, err error) {
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := settings.CreateFirm(ctx, tx, operatorActor, firm); err != nil {
			return err
		}
		operation := operation{
			db:        tx,
			committer: changes.NewCommitter(tx, clock.System{}, events.NewPublisher(db, slog.Default())),
			author:    changes.Author{FirmID: firm.ID, Actor: operatorActor},
		}
		invitation, err = operation.newPeopleService(publicURL).AddPerson(ctx, operation.author, administrator)
		return err
	})
	return invitation, err
}
