package auditpages_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/activity"
	"tenths/server/internal/audit"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

// startWithChanges returns a console in which a code, a person and a setting were changed, in that order.
func startWithChanges(t *testing.T) testserver.TenantConsole {
	t.Helper()
	console := testserver.StartConsole(t)
	console.EditForm(t, "/console/codes/matters/"+console.Matter.ID, url.Values{"status": {"closed"}})
	console.EditForm(t, "/console/people/"+console.User.ID.String(), url.Values{"role": {"administrator"}})
	console.EditForm(t, "/console/settings", url.Values{"roundingMinutes": {"15"}})
	return console
}

func listEvents(t *testing.T, session testserver.ConsoleSession, query string) []string {
	t.Helper()
	response := session.GetPage(t, "/console/audit?"+query)
	require.Equal(t, []string{"Audit log"}, response.ListTexts(t, "h1"))
	return response.ListTexts(t, "tbody p")
}

func TestTheLogDescribesEachChangeNewestFirst(t *testing.T) {
	assert.Equal(t, []string{
		"Changed the settings Rounding unit: 6 → 15",
		"Changed the profile of Test User Role: timekeeper → administrator",
		"Closed matter 10234-0017",
	}, listEvents(t, startWithChanges(t).ConsoleSession, ""))
}

func TestTheLogIsFiltered(t *testing.T) {
	console := startWithChanges(t)
	for _, query := range []string{"category=codes", "search=ada+10234"} {
		assert.Equal(t, []string{"Closed matter 10234-0017"}, listEvents(t, console.ConsoleSession, query), query)
	}
}

func TestTheLogOmitsOtherFirms(t *testing.T) {
	server := startWithChanges(t).Server

	assert.Empty(t, listEvents(t, server.OpenConsole(t, fixtures.CreateFirm(t, server.DB).ID), ""))
}

func TestSavingAnUnchangedFormIsNotLogged(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/settings", nil)
	console.EditForm(t, "/console/codes/matters/"+console.Matter.ID, nil)
	console.EditForm(t, "/console/people/"+console.User.ID.String(), nil)

	assert.Empty(t, listEvents(t, console.ConsoleSession, ""))
}

func TestThePeriodUsesTheFirmsTimeZone(t *testing.T) {
	console := testserver.StartConsole(t)
	require.NoError(t, console.Server.DB.Model(&console.Firm).Update("time_zone", "America/New_York").Error)
	require.NoError(t, audit.RecordEvent(console.Server.DB, audit.Event{
		FirmID: console.Firm.ID, Actor: audit.Actor{Label: "Test"}, Action: "firm_created",
		CreatedAt: time.Date(2026, time.July, 15, 0, 29, 0, 0, time.UTC),
	}))

	assert.Equal(t, []string{"Created the firm"}, listEvents(t, console.ConsoleSession, "from=2026-07-14&to=2026-07-14"))
}

func TestThePeriodIncludesTheLastHourOfADayThatHasNoMidnight(t *testing.T) {
	console := testserver.StartConsole(t)
	// Daylight saving time skips from 00:00 to 01:00 on 6 September. The event is at 23:30 that day.
	require.NoError(t, console.Server.DB.Model(&console.Firm).Update("time_zone", "America/Santiago").Error)
	require.NoError(t, audit.RecordEvent(console.Server.DB, audit.Event{
		FirmID: console.Firm.ID, Actor: audit.Actor{Label: "Test"}, Action: "firm_created",
		CreatedAt: time.Date(2026, time.September, 7, 2, 30, 0, 0, time.UTC),
	}))

	assert.Equal(t, []string{"Created the firm"}, listEvents(t, console.ConsoleSession, "from=2026-09-06&to=2026-09-06"))
}

func TestActivityCountsTheFirmsEventsAndPeopleInThePeriod(t *testing.T) {
	console := testserver.StartConsole(t)
	recordEvent := func(user users.User, at time.Time) {
		event := api.ActivityEvent{ID: uuid.New(), Type: "timer_started", At: at}
		require.NoError(t, activity.NewService(console.Server.DB).RecordActivity(t.Context(), user, []api.ActivityEvent{event}))
	}
	recordEvent(console.User, fixtures.Now)
	recordEvent(console.User, fixtures.Now)
	recordEvent(console.Administrator, fixtures.Now)
	recordEvent(console.User, fixtures.Now.AddDate(0, 0, -30))
	recordEvent(fixtures.CreateTenant(t, console.Server.DB).User, fixtures.Now)

	assert.Equal(t, []string{"Timer started 3 2"}, console.GetPage(t, "/console/audit/activity").ListTexts(t, "tbody tr"))
}

func TestAnInvalidDateIsExplainedBesideItsField(t *testing.T) {
	console := testserver.StartConsole(t)

	for query, expected := range map[string]string{
		"from=yesterday":                "Enter a date from 2000 to 2099.",
		"from=2027-01-06&to=2027-01-05": "Enter the From date or a later one.",
	} {
		assert.Equal(t, []string{expected}, console.GetPage(t, "/console/audit?"+query).ListTexts(t, ".field-error"), query)
	}
}

func TestADownloadNamesItsFormat(t *testing.T) {
	console := testserver.StartConsole(t)
	console.ReleaseTime(t, console.Server.DB)
	console.CreateBatch(t, console.Server.DB)
	key := console.CreateAPIKey(t, console.Server.DB)

	console.GetPage(t, "/console/exports/1/csv")
	console.GetPage(t, "/console/exports/1/xlsx")
	console.Server.SendRequest(t, testserver.Request{Method: http.MethodGet, Path: "/integration/batches/1/rows", Token: key.Secret})

	assert.Equal(t, []string{"Downloaded batch 1", "Downloaded batch 1 as XLSX", "Downloaded batch 1 as CSV"},
		listEvents(t, console.ConsoleSession, "search=downloaded"))
}

func TestLoadingUTBMSAgainIsNotLogged(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, "/console/codes/tasks/utbms", nil)
	console.PostForm(t, "/console/codes/tasks/utbms", nil)

	assert.Len(t, listEvents(t, console.ConsoleSession, ""), 1)
}

func TestAnEditedCodeIsLoggedWithItsOldAndNewValues(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/codes/tasks/"+console.Task.ID, url.Values{"name": {"Hearings"}})

	assert.Equal(t, []string{"Changed task L330 Name: Depositions → Hearings"}, listEvents(t, console.ConsoleSession, ""))
}

func TestAnImportIsLoggedWithItsCounts(t *testing.T) {
	console := testserver.StartConsole(t)
	upload := testserver.BuildUpload(t, "/console/codes/clients/import", "clients.csv", "Number,Name\n10234,Alder Group\n2,Birch\n3,Cedar\n")

	console.PostForm(t, console.SendRequest(t, upload).Header.Get("Location"), nil)

	assert.Contains(t, listEvents(t, console.ConsoleSession, "")[0], "2 added, 1 updated, 0 unchanged")
}

func TestSavingUnchangedGuidelinesIsNotLogged(t *testing.T) {
	console := testserver.StartConsole(t)

	for range 2 {
		console.EditForm(t, "/console/codes/clients/"+console.Client.ID+"/guidelines", url.Values{"taskRequired": {"on"}})
	}

	assert.Len(t, listEvents(t, console.ConsoleSession, ""), 1)
}

func TestBothTabsStartWithTheLastThirtyDays(t *testing.T) {
	console := testserver.StartConsole(t)

	for _, path := range []string{"/console/audit", "/console/audit/activity"} {
		form := console.GetPage(t, path).ReadFormValues(t)
		assert.Equal(t, []string{"2026-12-24", "2027-01-22"}, []string{form.Get("from"), form.Get("to")}, path)
	}
}

func TestAnAbsentValueIsLoggedAsNone(t *testing.T) {
	console := testserver.StartConsole(t)

	console.EditForm(t, "/console/settings", url.Values{"lockDate": {"2027-01-01"}})

	assert.Equal(t, []string{"Changed the settings Lock date: none → 2027-01-01"}, listEvents(t, console.ConsoleSession, ""))
}

func TestARepeatedInvitationIsLoggedUnderPeople(t *testing.T) {
	console := testserver.StartConsole(t)

	console.PostForm(t, "/console/people/"+console.User.ID.String()+"/invitation", nil)

	assert.Equal(t, []string{"Requested an invitation email for Test User"}, listEvents(t, console.ConsoleSession, "category=people"))
}

func TestARefusedInvitationIsNotLogged(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/people/"+console.Administrator.ID.String()+"/invitation", nil)

	require.Equal(t, http.StatusConflict, response.Status)
	assert.Empty(t, listEvents(t, console.ConsoleSession, ""))
}

func TestAChangedFieldIsLoggedWithTheLabelsOfItsForm(t *testing.T) {
	console := testserver.StartConsole(t)
	console.EditForm(t, "/console/settings/new-field", url.Values{"key": {"site"}, "label": {"Site"}})

	console.EditForm(t, "/console/settings/fields/site", url.Values{"type": {"code"}, "options": {"Court"}, "appliesTo": {"time"}})

	assert.Equal(t, "Changed the settings Field site, type: Text → List of choices "+
		"Field site, shown on: Time and expenses → Time Field site, choices changed", listEvents(t, console.ConsoleSession, "")[0])
}

func TestThePeriodStartsAtMidnightInTheFirmsTimeZone(t *testing.T) {
	t.Parallel()
	console := testserver.StartConsole(t)

	// In this time zone, the change is made at 23:00 on 21 January.
	console.EditForm(t, "/console/settings", url.Values{"timeZone": {"Pacific/Pago_Pago"}})

	require.Len(t, listEvents(t, console.ConsoleSession, "from=2027-01-21&to=2027-01-22"), 1)
	assert.Empty(t, listEvents(t, console.ConsoleSession, "from=2027-01-22&to=2027-01-22"))
}
