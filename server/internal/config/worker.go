package config

import (
	"errors"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

// Queue is the configuration of the mail queue. An empty RedisURL disables mail.
type Queue struct {
	RedisURL string `env:"REDIS_URL"`
	// Name separates deployments that share a Redis database.
	Name string `env:"REDIS_QUEUE" envDefault:"tenths"`
}

// Worker is the configuration of `tenths worker`.
type Worker struct {
	Public      Public
	ObjectStore ObjectStore
	Queue       Queue
	SMTPURL     string     `env:"SMTP_URL"`
	MailFrom    string     `env:"MAIL_FROM"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadWorker reads and validates the Worker configuration.
func LoadWorker() (Worker, error) {
	worker, err := env.ParseAs[Worker]()
	if err != nil {
		return Worker{}, err
	}
	return worker, errors.Join(worker.Public.validateURL(), worker.ObjectStore.validateVariables(), worker.validateMail())
}

func (w Worker) validateMail() error {
	hasQueue, hasServer, hasSender := w.Queue.RedisURL != "", w.SMTPURL != "", w.MailFrom != ""
	if hasQueue != hasServer || hasServer != hasSender {
		return errors.New("REDIS_URL, SMTP_URL and MAIL_FROM must be set together, or all be unset to run without mail")
	}
	return nil
}
