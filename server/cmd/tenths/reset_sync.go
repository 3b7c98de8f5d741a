package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenths/server/internal/cursor"
)

func newResetSyncCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "reset-sync",
		Short: "Make every phone compare its entries with the database again",
		Long: "Replaces every firm's sync epoch. Run it after restoring a backup and before starting the server.\n" +
			"Each phone then downloads everything, and shows missing or differing entries as conflicts.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(db *gorm.DB) error {
				if err := cursor.ResetSync(command.Context(), db); err != nil {
					return err
				}
				command.Println("Every firm has a new sync epoch.")
				return nil
			})
		},
	}
}
