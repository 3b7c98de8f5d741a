package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"tenths/server/internal/clock"
	"tenths/server/internal/config"
	"tenths/server/internal/mail"
	"tenths/server/internal/worker"
)

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Send mail and reminders, and delete expired data",
		Long: "Runs the background jobs until SIGINT or SIGTERM. It requires DATABASE_URL and PUBLIC_URL.\n" +
			"Mail also requires REDIS_URL, SMTP_URL and MAIL_FROM. Deleting orphaned receipts requires the S3_ variables.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadWorker()
			if err != nil {
				return err
			}
			return withDatabase(command.Context(), func(db *gorm.DB) error {
				return withQueue(settings.Queue, func(queue worker.Queue) error { return runWorker(command, settings, db, queue) })
			})
		},
	}
}

func runWorker(command *cobra.Command, settings config.Worker, db *gorm.DB, queue worker.Queue) (err error) {
	background := worker.Worker{
		DB:          db,
		Clock:       clock.System{},
		Logger:      newLogger(command, settings.LogLevel),
		PublicURL:   settings.Public.URL,
		Queue:       queue,
		ObjectStore: newObjectStore(settings.ObjectStore),
	}
	if queue != nil {
		if background.Sender, err = mail.NewSMTPSender(mail.SMTPConfig{URL: settings.SMTPURL, From: settings.MailFrom}); err != nil {
			return fmt.Errorf("read SMTP_URL and MAIL_FROM: %w", err)
		}
	}
	return background.Run(command.Context())
}
