package notifications_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

const unknownEmail = "unknown@firm.example"

func (h harness) requestReset(t *testing.T, email string) testserver.Response {
	t.Helper()
	return h.SendRequest(t, testserver.BuildResetRequest(h.Firm.ID, email))
}

func (h harness) receiveResetLink(t *testing.T) string {
	t.Helper()
	h.requestReset(t, h.User.Email)
	return h.DeliverOneMail(t).GetLinkPath(t)
}

func TestAResetFromTheHostedPageSetsANewPassword(t *testing.T) {
	h := newHarness(t)
	page := h.SendRequest(t, testserver.Request{Path: testserver.BuildSignInPath(h.Firm.ID, nil)})
	resetPath := page.FindElements(t, `a:contains("Forgot your password?")`).AttrOr("href", "")

	h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: resetPath, Body: url.Values{"email": {strings.ToUpper(h.User.Email)}}})

	require.Equal(t, http.StatusOK, h.setPassword(t, h.DeliverOneMail(t).GetLinkPath(t)))
	assert.NotEmpty(t, h.RequestSignInCode(t, h.User))
}

// getNewLinkPath returns the address of the reset form that an invalid link offers.
func (h harness) getNewLinkPath(t *testing.T) string {
	t.Helper()
	page := h.SendRequest(t, testserver.Request{Path: "/auth/set-password?token=unknown"})
	return page.FindElements(t, `a:contains("Get a new link")`).AttrOr("href", "")
}

func TestAnInvalidLinkOffersATimekeeperANewOne(t *testing.T) {
	h := newHarness(t)
	form := url.Values{"firm": {h.Firm.ID}, "email": {h.User.Email}}

	h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: h.getNewLinkPath(t), Body: form})

	assert.Equal(t, "Reset your Tenths password", h.DeliverOneMail(t).Subject)
}

func TestTheResetFromAnInvalidLinkDoesNotLinkToTheConsole(t *testing.T) {
	h := newHarness(t)
	path, form := h.getNewLinkPath(t), url.Values{"firm": {h.Firm.ID}, "email": {h.User.Email}}

	formPage := h.SendRequest(t, testserver.Request{Path: path})
	resultPage := h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: path, Body: form})

	assert.Equal(t, []string{"Reset your password"}, formPage.ListTexts(t, "h1, a"))
	assert.Equal(t, []string{"Check your email"}, resultPage.ListTexts(t, "h1, a"))
}

func TestTheConsolesResetLinksBackToItsSignIn(t *testing.T) {
	page := newHarness(t).SendRequest(t, testserver.Request{Path: "/console/reset-password"})

	assert.Equal(t, "/console/sign-in", page.FindElements(t, `a:contains("Back to sign-in")`).AttrOr("href", ""))
}

func TestTheConsoleOffersAResetWhileTheLicenceIsLapsed(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.DB.Model(&h.Firm).Update("licence_active", false).Error)
	form := url.Values{"firm": {h.Firm.ID}, "email": {h.User.Email}}

	h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: "/console/reset-password", Body: form})

	assert.Equal(t, "Reset your Tenths password", h.DeliverOneMail(t).Subject)
}

func TestAResetRevokesTokensOnlyOnceTheLinkIsUsed(t *testing.T) {
	h := newHarness(t)
	request := testserver.Request{Path: "/settings", Token: h.IssueToken(t, h.User)}
	linkPath := h.receiveResetLink(t)
	require.Equal(t, http.StatusOK, h.SendRequest(t, request).Status)

	h.setPassword(t, linkPath)

	assert.Equal(t, http.StatusUnauthorized, h.SendRequest(t, request).Status)
}

func TestAResetInvalidatesACodeObtainedWithTheOldPassword(t *testing.T) {
	h := newHarness(t)
	h.User = fixtures.CreateUser(t, h.DB, h.Firm.ID, testserver.WithPassword(t))
	code := h.RequestSignInCode(t, h.User)

	h.setPassword(t, h.receiveResetLink(t))

	h.SendRequest(t, testserver.BuildTokenRequest(code)).RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidGrant)
}

func TestAResetLinkWorksOnce(t *testing.T) {
	h := newHarness(t)
	linkPath := h.receiveResetLink(t)
	require.Equal(t, http.StatusOK, h.setPassword(t, linkPath))

	assert.Equal(t, http.StatusNotFound, h.setPassword(t, linkPath))
}

func TestAResetLinkExpiresAfterAnHour(t *testing.T) {
	h := newHarness(t)
	linkPath := h.receiveResetLink(t)

	h.Clock.Advance(time.Hour)

	assert.Equal(t, http.StatusNotFound, h.setPassword(t, linkPath))
}

func TestALaterRequestDoesNotInvalidateALink(t *testing.T) {
	h := newHarness(t)
	linkPath := h.receiveResetLink(t)

	h.receiveResetLink(t)

	assert.Equal(t, http.StatusOK, h.setPassword(t, linkPath))
}

func TestAnUnknownEmailGetsTheSamePage(t *testing.T) {
	h := newHarness(t)

	known, unknown := h.requestReset(t, h.User.Email), h.requestReset(t, unknownEmail)

	assert.Equal(t, http.StatusOK, unknown.Status)
	assert.Equal(t, strings.ReplaceAll(known.Body, h.User.Email, unknownEmail), unknown.Body)
}

func TestAnUnknownEmailIsQueuedLikeAKnownOne(t *testing.T) {
	h := newHarness(t)

	h.requestReset(t, h.User.Email)
	h.requestReset(t, unknownEmail)

	assert.Len(t, h.Queue.TakeTasks(), 2)
}

func TestOnlyAnActiveUserOfTheFirmIsMailed(t *testing.T) {
	h := newHarness(t)

	h.requestReset(t, h.User.Email)
	h.requestReset(t, unknownEmail)
	h.requestReset(t, fixtures.CreateUser(t, h.DB, h.Firm.ID, func(user *users.User) { user.Active = false }).Email)
	h.requestReset(t, fixtures.CreateUser(t, h.DB, fixtures.CreateFirm(t, h.DB).ID).Email)

	assert.Equal(t, h.User.Email, h.DeliverOneMail(t).Recipient)
}

func TestAFourthRequestInAnHourIsRefusedForAnyEmail(t *testing.T) {
	h := newHarness(t)
	for _, email := range []string{h.User.Email, unknownEmail} {
		for range 3 {
			require.Equal(t, http.StatusOK, h.requestReset(t, email).Status)
		}

		assert.Equal(t, http.StatusTooManyRequests, h.requestReset(t, email).Status)
	}
}

func TestOneClientCanRequestThirtyResetsInAnHour(t *testing.T) {
	h := newHarness(t)
	for index := range 30 {
		require.Equal(t, http.StatusOK, h.requestReset(t, fmt.Sprintf("user%d@firm.example", index)).Status)
	}

	assert.Equal(t, http.StatusTooManyRequests, h.requestReset(t, h.User.Email).Status)
}

func TestAMalformedEmailIsNotQueued(t *testing.T) {
	h := newHarness(t)

	response := h.requestReset(t, "correct horse battery")

	assert.Equal(t, []string{"Enter your work email, such as name@firm.com."}, response.ListTexts(t, ".field-error"))
	assert.Empty(t, h.Queue.TakeTasks())
}

func TestRequestsWhileRedisIsDownAreRefusedAndNotCounted(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))

	for range 4 {
		assert.Equal(t, []string{"Tenths can’t send email right now. Try again later, or ask your administrator for a link."},
			h.requestReset(t, h.User.Email).ListTexts(t, "[role=alert]"))
	}
}

func TestAServerWithoutMailRefersToTheAdministrator(t *testing.T) {
	h := newHarness(t, testserver.WithoutMail)

	assert.Equal(t, []string{"Ask your administrator for a link"}, h.requestReset(t, h.User.Email).ListTexts(t, "h1"))
}

func TestNoResetIsOfferedWhilePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	h.DisablePasswords(t, h.Firm.ID)

	assert.Equal(t, []string{"Your firm uses single sign-on"}, h.requestReset(t, h.User.Email).ListTexts(t, "h1"))
	assert.Empty(t, h.Queue.TakeTasks())
}

func TestAQueuedResetIsDroppedOncePasswordsAreOff(t *testing.T) {
	h := newHarness(t)
	require.Equal(t, http.StatusOK, h.requestReset(t, h.User.Email).Status)

	h.DisablePasswords(t, h.Firm.ID)

	assert.Empty(t, h.DeliverMail(t))
}

func TestAResetLinkWorksForAnHour(t *testing.T) {
	h := newHarness(t)
	linkPath := h.receiveResetLink(t)

	h.Clock.Advance(time.Hour - time.Second)

	assert.Equal(t, http.StatusOK, h.setPassword(t, linkPath))
}

func TestTheResetLimitEndsAfterAnHour(t *testing.T) {
	h := newHarness(t)
	for range 3 {
		h.requestReset(t, h.User.Email)
	}

	h.Clock.Advance(time.Hour - time.Second)
	assert.Equal(t, http.StatusTooManyRequests, h.requestReset(t, h.User.Email).Status)

	h.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusOK, h.requestReset(t, h.User.Email).Status)
}
