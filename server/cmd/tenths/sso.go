package main

import (
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"tenths/server/internal/clock"
	"tenths/server/internal/config"
	"tenths/server/internal/sso"
)

func newSetSSOCommand() *cobra.Command {
	var firmID, secretPath string
	var registration sso.Registration
	command := &cobra.Command{
		Use:   "set-sso",
		Short: "Connect a firm to its OpenID Connect provider",
		Long: "Sets a firm's identity provider, or replaces its client secret. It requires PUBLIC_URL and TOKEN_SECRET.\n" +
			"Register PUBLIC_URL" + sso.CallbackPath + "/FIRM with the provider as the redirect URI.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			// The secret is not an argument, because other users of the host can read arguments.
			secret, err := os.ReadFile(secretPath)
			if err != nil {
				return fmt.Errorf("read --client-secret-file: %w", err)
			}
			registration.ClientSecret = strings.TrimSpace(string(secret))
			return withFirm(command, firmID, func(operation operation) error { return setProvider(command, operation, registration) })
		},
	}
	addRequiredFlag(command, &firmID, "firm", "firm identifier")
	addRequiredFlag(command, &registration.Issuer, "issuer", "issuer URL, exactly as in the provider's discovery document")
	addRequiredFlag(command, &registration.ClientID, "client-id", "client id at the provider")
	addRequiredFlag(command, &secretPath, "client-secret-file", "file that holds the client secret, such as /dev/stdin")
	return command
}

func setProvider(command *cobra.Command, operation operation, registration sso.Registration) error {
	publicURL, urlErr := config.LoadPublicURL()
	tokenSecret, secretErr := config.LoadTokenSecret()
	if err := errors.Join(urlErr, secretErr); err != nil {
		return err
	}
	service := sso.NewService(sso.Config{
		DB: operation.db, Clock: clock.System{}, Committer: operation.committer, PublicURL: publicURL, TokenSecret: tokenSecret,
	})
	if err := service.SetProvider(command.Context(), operation.author, registration); err != nil {
		return err
	}
	command.Printf("%s now offers single sign-on through %s.\nRedirect URI: %s\n",
		operation.author.FirmID, registration.Issuer, sso.BuildRedirectURI(publicURL, operation.author.FirmID))
	return nil
}

func newRemoveSSOCommand() *cobra.Command {
	var firmID string
	command := &cobra.Command{
		Use:   "remove-sso",
		Short: "Disconnect a firm from its OpenID Connect provider, and turn its passwords on",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withFirm(command, firmID, func(operation operation) error {
				if err := sso.RemoveProvider(command.Context(), operation.committer, operation.author); err != nil {
					return err
				}
				command.Printf("%s now signs in with passwords only.\n", operation.author.FirmID)
				return nil
			})
		},
	}
	addRequiredFlag(command, &firmID, "firm", "firm identifier")
	return command
}
