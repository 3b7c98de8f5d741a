package main

import (
	"github.com/spf13/cobra"

	"tenths/server/internal/config"
	"tenths/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending schema migrations to DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}
			if err := database.Migrate(settings.URL); err != nil {
				return err
			}
			command.Println("The schema is up to date.")
			return nil
		},
	}
}
