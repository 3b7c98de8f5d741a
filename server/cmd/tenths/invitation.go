package main

import (
	"net/url"
	"time"

	"github.com/spf13/cobra"

	"tenths/server/internal/clock"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/people"
)

func (o operation) newPeopleService(publicURL url.URL) *people.Service {
	return people.NewService(clock.System{}, o.committer, passwordlinks.NewService(o.db, clock.System{}, o.committer, publicURL))
}

func printInvitation(command *cobra.Command, invitation people.Invitation) {
	command.Printf("%s sets a password with this link, which works once and expires at %s:\n%s\n",
		invitation.User.Email, invitation.Link.ExpiresAt.Format(time.RFC3339), invitation.Link.URL)
}
