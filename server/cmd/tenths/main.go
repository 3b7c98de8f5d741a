// Command tenths is the production server and its operator commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	// Firms' time zones must resolve on a host that has no zoneinfo files.
	_ "time/tzdata"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "tenths",
		Short:             "Time and expense server for law firms, configured by environment variables",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.SetOut(os.Stdout)
	root.AddCommand(
		newServeCommand(),
		newWorkerCommand(),
		newMigrateCommand(),
		newCreateFirmCommand(),
		newSetLicenceCommand(),
		newImportCodesCommand(),
		newIssuePasswordLinkCommand(),
		newSetSSOCommand(),
		newRemoveSSOCommand(),
		newResetSyncCommand(),
	)
	return root
}

func newLogger(command *cobra.Command, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(command.OutOrStdout(), &slog.HandlerOptions{Level: level}))
}
