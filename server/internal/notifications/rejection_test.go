package notifications_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/entries"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

const rejectReason = "Belongs to Project Falcon"

func rejectInConsole(t *testing.T, administrator testserver.ConsoleSession, keys ...entries.Key) testserver.Response {
	t.Helper()
	form := url.Values{"reason": {rejectReason}}
	for _, key := range keys {
		form.Add("entry", fmt.Sprintf("%s:%s:%d", key.UserID, key.ID, key.ReleaseNumber))
	}
	return administrator.PostForm(t, "/console/review", form)
}

func (h harness) rejectThroughAPI(t *testing.T, key entries.Key) testserver.Response {
	t.Helper()
	releases := []api.ReleaseKey{{TimekeeperID: key.UserID, EntryID: key.ID, ReleaseNumber: key.ReleaseNumber}}
	return h.SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/integration/rejections", Token: h.CreateAPIKey(t, h.DB).Secret,
		Body: map[string]any{"reason": rejectReason, "releases": releases},
	})
}

func TestOneNoticeSummarisesAnAuthorsRejectedEntries(t *testing.T) {
	h := newHarness(t)

	rejectInConsole(t, h.OpenConsole(t, h.Firm.ID),
		h.ReleaseTime(t, h.DB, fixtures.WithTime("2027-01-20", 60)),
		h.ReleaseTime(t, h.DB, fixtures.WithTime("2027-01-18", 60)),
		h.ReleaseEntry(t, h.DB, h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.Date = "2027-01-19" })))

	message := h.DeliverOneMail(t)
	assert.Equal(t, "3 entries were rejected", message.Subject)
	assert.Contains(t, message.Text, "Time entries: 2\nExpenses: 1\nDated: 18 Jan – 20 Jan 2027\n")
}

func TestEachAuthorGetsASeparateNotice(t *testing.T) {
	h := newHarness(t)
	colleague := h.Tenant
	colleague.User = fixtures.CreateUser(t, h.DB, h.Firm.ID)

	rejectInConsole(t, h.OpenConsole(t, h.Firm.ID), h.ReleaseTime(t, h.DB), colleague.ReleaseTime(t, h.DB))

	messages := h.DeliverMail(t)
	require.Len(t, messages, 2)
	assert.ElementsMatch(t, []string{h.User.Email, colleague.User.Email}, []string{messages[0].Recipient, messages[1].Recipient})
}

func TestARejectionThroughTheAPIIsMailed(t *testing.T) {
	h := newHarness(t)

	h.rejectThroughAPI(t, h.ReleaseTime(t, h.DB))

	assert.Equal(t, "1 entry was rejected", h.DeliverOneMail(t).Subject)
}

func TestARepeatedRejectionIsMailedOnce(t *testing.T) {
	h := newHarness(t)
	administrator, key := h.OpenConsole(t, h.Firm.ID), h.ReleaseTime(t, h.DB)

	rejectInConsole(t, administrator, key)
	rejectInConsole(t, administrator, key)

	assert.Len(t, h.DeliverMail(t), 1)
}

func TestANoticeHoldsNoConfidentialText(t *testing.T) {
	h := newHarness(t)

	h.rejectThroughAPI(t, h.ReleaseTime(t, h.DB, fixtures.WithNarrative("Advise on the takeover")))

	message := h.DeliverOneMail(t)
	for _, confidentialText := range []string{"takeover", "Falcon", h.Client.Name, h.Matter.Name} {
		assert.NotContains(t, message.Subject+message.Text+message.HTML, confidentialText)
	}
}

func TestTheConsoleReportsANoticeThatWasNotQueued(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))
	administrator := h.OpenConsole(t, h.Firm.ID)

	page := administrator.FollowRedirect(t, rejectInConsole(t, administrator, h.ReleaseTime(t, h.DB)))

	assert.Equal(t, []string{
		"1 entry rejected and returned for correction.",
		"The email couldn’t be queued, because the mail service isn’t responding. People still see the rejection in the app.",
	}, page.ListTexts(t, ".notice"))
}

func TestTheAPIRejectsWhileRedisIsDown(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))

	response := h.rejectThroughAPI(t, h.ReleaseTime(t, h.DB))

	assert.Len(t, testserver.DecodeBody[api.RejectEntries200JSONResponse](t, response).Rejected, 1)
}

func TestANoticeThatWasNotQueuedIsLogged(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))

	h.rejectThroughAPI(t, h.ReleaseTime(t, h.DB))

	assert.Contains(t, h.StopAndReadLog(t), `"msg":"mail not queued","type":"mail:rejection"`)
}

func TestSignInAndReleaseWorkWhileRedisIsDown(t *testing.T) {
	h := newHarness(t, testserver.WithRedisDown(t))
	user := fixtures.CreateUser(t, h.DB, h.Firm.ID, testserver.WithPassword(t))
	release := fixtures.BuildEntryMutation(t, api.EntryActionRelease, 0, h.BuildTimeEntry())

	session := testserver.DecodeBody[api.Session](t, h.SendRequest(t, testserver.BuildTokenRequest(h.RequestSignInCode(t, user))))
	response := h.SendRequest(t, testserver.Request{
		Method: http.MethodPost, Path: "/entries/push", Token: session.Token,
		Body: api.EntryPush{SyncEpoch: h.Firm.SyncEpoch, Mutations: []api.EntryMutation{release}},
	})

	assert.Contains(t, response.Body, `"status":"released"`)
}

func TestANoticeThatSpansTwoYearsNamesBoth(t *testing.T) {
	h := newHarness(t)

	rejectInConsole(t, h.OpenConsole(t, h.Firm.ID), h.ReleaseTime(t, h.DB, fixtures.WithTime("2026-12-31", 60)), h.ReleaseTime(t, h.DB))

	assert.Contains(t, h.DeliverOneMail(t).Text, "Dated: 31 Dec 2026 – 22 Jan 2027\n")
}

func TestAQueuedNoticeHoldsOnlyIDsCountsAndDates(t *testing.T) {
	h := newHarness(t)

	h.rejectThroughAPI(t, h.ReleaseTime(t, h.DB))

	assert.JSONEq(t, fmt.Sprintf(`{
		"Recipient": {"FirmID": %q, "UserID": %q}, "TimeEntryCount": 1, "ExpenseCount": 0,
		"WorkDates": {"From": "2027-01-22T00:00:00Z", "To": "2027-01-22T00:00:00Z"}
	}`, h.Firm.ID, h.User.ID), string(h.Queue.TakeTasks()[0].Payload()))
}
