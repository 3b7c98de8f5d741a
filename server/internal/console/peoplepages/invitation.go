package peoplepages

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/notifications"
	"tenths/server/internal/people"
	"tenths/server/internal/users"
)

var linkPage = console.MustParsePage(templateFiles, nil, "templates/link.gohtml")

type linkView struct {
	people.Invitation
	Location *time.Location
	// Neither of these is set for a link that the administrator only asked to see.
	IsMailQueued bool
	MailFailure  string
}

// inviteNewPerson shows a link as well, so that the person can join without the mail.
func (h Handler) inviteNewPerson(c *gin.Context, invitation people.Invitation) error {
	if console.GetFirm(c).PasswordsDisabled {
		h.sendInvitation(c, invitation.User)
		return nil
	}
	err := h.Mail.EnqueueInvitation(c.Request.Context(), invitation.User)
	view := linkView{Invitation: invitation, IsMailQueued: err == nil}
	if err != nil {
		view.MailFailure = notifications.DescribeFailure(err)
	}
	return renderLink(c, view)
}

func (h Handler) submitInvitation(c *gin.Context, person *people.Person) error {
	if err := h.People.RecordInvitationRequest(c.Request.Context(), console.GetAuthor(c), person.ID); err != nil {
		return renderRefusal(c, person, newProfileForm(person.User), err)
	}
	h.sendInvitation(c, person.User)
	return nil
}

func (h Handler) sendInvitation(c *gin.Context, user users.User) {
	personPath := buildPersonPath(user.ID)
	if err := h.Mail.EnqueueInvitation(c.Request.Context(), user); err != nil {
		console.SetWarning(c, notifications.DescribeFailure(err)+" Tell "+user.Name+" how to sign in yourself.")
		c.Redirect(http.StatusSeeOther, personPath)
		return
	}
	console.Redirect(c, personPath, "An invitation is on its way to "+user.Email+".")
}

func (h Handler) submitLinkRequest(c *gin.Context, person *people.Person) error {
	invitation, err := h.People.IssueLink(c.Request.Context(), console.GetAuthor(c), person.ID)
	if err != nil {
		return renderRefusal(c, person, newProfileForm(person.User), err)
	}
	return renderLink(c, linkView{Invitation: invitation})
}

// renderLink responds to the POST directly, because a redirect would have to carry the link in a URL or cookie.
func renderLink(c *gin.Context, view linkView) error {
	location, err := console.GetFirm(c).LoadLocation()
	if err != nil {
		return err
	}
	view.Location = location
	linkPage.Render(c, http.StatusOK, view)
	return nil
}
