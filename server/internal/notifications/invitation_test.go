package notifications_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/notifications"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func (h harness) addPerson(t *testing.T) testserver.Response {
	t.Helper()
	form := url.Values{"name": {"Priya Raman"}, "email": {"priya@firm.example"}, "role": {"timekeeper"}}
	return h.OpenConsole(t, h.Firm.ID).PostForm(t, "/console/people/new", form)
}

func readShownLink(t *testing.T, page testserver.Response) string {
	t.Helper()
	return strings.TrimPrefix(page.FindElements(t, ".secret code").Text(), "https://tenths.example")
}

func TestAnInvitationLetsANewPersonSignIn(t *testing.T) {
	h := newHarness(t)
	h.addPerson(t)

	message := h.DeliverOneMail(t)

	assert.Equal(t, "priya@firm.example", message.Recipient)
	assert.Contains(t, message.Text, "Firm identifier: "+h.Firm.ID)
	require.Equal(t, http.StatusOK, h.setPassword(t, message.GetLinkPath(t)))
	assert.NotEmpty(t, h.RequestSignInCode(t, users.User{FirmID: h.Firm.ID, Email: "priya@firm.example"}))
}

func TestAnInvitationExpiresAfterSevenDays(t *testing.T) {
	h := newHarness(t)
	h.addPerson(t)
	linkPath := h.DeliverOneMail(t).GetLinkPath(t)

	h.Clock.Advance(7 * 24 * time.Hour)

	assert.Equal(t, http.StatusNotFound, h.setPassword(t, linkPath))
}

func TestUsingTheShownLinkInvalidatesTheMailedOne(t *testing.T) {
	h := newHarness(t)
	shownPath := readShownLink(t, h.addPerson(t))
	mailedPath := h.DeliverOneMail(t).GetLinkPath(t)

	require.Equal(t, http.StatusOK, h.setPassword(t, shownPath))

	assert.Equal(t, http.StatusNotFound, h.setPassword(t, mailedPath))
}

func TestADelayedInvitationIsDroppedOnceThePersonHasAPassword(t *testing.T) {
	h := newHarness(t)
	require.Equal(t, http.StatusOK, h.setPassword(t, readShownLink(t, h.addPerson(t))))

	assert.Empty(t, h.DeliverMail(t))
}

func TestADelayedInvitationIsDroppedOnceThePersonHasUsedSingleSignOn(t *testing.T) {
	h := newHarness(t)
	h.addPerson(t)
	require.NoError(t, h.DB.Exec("UPDATE users SET sso_subject = 'subject-1' WHERE name = 'Priya Raman'").Error)

	assert.Empty(t, h.DeliverMail(t))
}

func TestAnInvitationCanBeSentAgain(t *testing.T) {
	h := newHarness(t)

	h.OpenConsole(t, h.Firm.ID).PostForm(t, "/console/people/"+h.User.ID.String()+"/invitation", nil)

	assert.Equal(t, h.User.Email, h.DeliverOneMail(t).Recipient)
}

func TestAnInvitationHasNoLinkWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.DisablePasswords(t, h.Firm.ID)
	h.addPerson(t)

	text := h.DeliverOneMail(t).Text

	assert.Contains(t, text, "continue with single sign-on")
	assert.NotContains(t, text, "https://")
}

func TestTheConsoleReportsAnInvitationThatWasNotQueued(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))

	page := h.addPerson(t)

	assert.Equal(t, []string{"The email couldn’t be queued, because the mail service isn’t responding. Send the link yourself."},
		page.ListTexts(t, "[role=alert]"))
}

func TestTheShownLinkWorksWhileRedisIsDown(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))

	page := h.addPerson(t)

	assert.Equal(t, http.StatusOK, h.setPassword(t, readShownLink(t, page)))
}

func TestTheConsoleReportsThatMailIsDisabled(t *testing.T) {
	page := newHarness(t, testserver.WithoutMail).addPerson(t)

	assert.Equal(t, []string{"No email was sent, because this server isn’t set up to send email. Send the link yourself."},
		page.ListTexts(t, "[role=alert]"))
}

func TestAnInvitationIsQueuedAfterItsRequestIsCancelled(t *testing.T) {
	queue := &testserver.Queue{}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, notifications.NewEnqueuer(queue, slog.New(slog.DiscardHandler)).EnqueueInvitation(ctx, users.User{}))

	assert.Len(t, queue.TakeTasks(), 1)
}

func TestTheConsoleReportsARepeatedInvitationThatWasNotQueued(t *testing.T) {
	h := newHarness(t, testserver.WithoutMail)
	console := h.OpenConsole(t, h.Firm.ID)

	page := console.FollowRedirect(t, console.PostForm(t, "/console/people/"+h.User.ID.String()+"/invitation", nil))

	assert.Equal(t, []string{"No email was sent, because this server isn’t set up to send email. Tell Test User how to sign in yourself."},
		page.ListTexts(t, ".notice-warning"))
}

func TestAnInvitationMentionsTheFirmsSingleSignOn(t *testing.T) {
	h := newHarness(t)
	h.StartProvider(t, h.Firm.ID)

	h.addPerson(t)

	assert.Contains(t, h.DeliverOneMail(t).Text, "use your firm’s single sign-on")
}

func TestAPersonWhoHasJoinedIsNotInvitedAgain(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.DB.Model(&h.User).Update("sso_subject", "subject-1").Error)

	h.OpenConsole(t, h.Firm.ID).PostForm(t, "/console/people/"+h.User.ID.String()+"/invitation", nil)

	assert.Empty(t, h.DeliverMail(t))
}
