package main

import (
	"github.com/spf13/cobra"

	"tenths/server/internal/firms"
	"tenths/server/internal/settings"
)

func newSetLicenceCommand() *cobra.Command {
	var firmID string
	command := &cobra.Command{
		Use:       "set-licence --firm ID active|lapsed",
		Short:     "Renew or end a firm's licence",
		Long:      "Sets a firm's licence. While it is lapsed, the firm's app and console are read-only and keep their data.",
		ValidArgs: []string{"active", "lapsed"},
		Args:      cobra.MatchAll(cobra.ExactArgs(1), cobra.OnlyValidArgs),
		RunE: func(command *cobra.Command, arguments []string) error {
			state := arguments[0]
			return withFirm(command, firmID, func(operation operation) error {
				err := settings.NewEditor(operation.committer).UpdateFirm(command.Context(), operation.author, func(firm *firms.Firm) error {
					firm.LicenceActive = state == "active"
					return nil
				})
				if err != nil {
					return err
				}
				command.Printf("The licence of %s is %s.\n", operation.author.FirmID, state)
				return nil
			})
		},
	}
	addRequiredFlag(command, &firmID, "firm", "firm identifier")
	return command
}
