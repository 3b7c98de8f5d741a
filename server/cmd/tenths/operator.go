package main

import (
	"log/slog"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
)

var operatorActor = audit.Actor{Label: "Server operator"}

// operation is what a command needs to change one firm.
type operation struct {
	db        *gorm.DB
	committer *changes.Committer
	author    changes.Author
	firm      firms.Firm
}

// withFirm calls run for the firm with firmID, then notifies connected phones of its changes.
func withFirm(command *cobra.Command, firmID string, run func(operation) error) error {
	ctx := command.Context()
	return withDatabase(ctx, func(db *gorm.DB) error {
		firm, err := firms.GetFirm(ctx, db, firmID)
		if err != nil {
			return err
		}
		publisher := events.NewPublisher(db, slog.Default())
		defer publisher.SendPending(ctx)
		return run(operation{
			db:        db,
			committer: changes.NewCommitter(db, clock.System{}, publisher),
			author:    changes.Author{FirmID: firm.ID, Actor: operatorActor},
			firm:      firm,
		})
	})
}

func addRequiredFlag(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage+" (required)")
	cobra.CheckErr(command.MarkFlagRequired(name))
}
