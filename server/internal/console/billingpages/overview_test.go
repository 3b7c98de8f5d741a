package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
)

func (h harness) updateUser(column string, value any) {
	h.t.Helper()
	require.NoError(h.t, h.db.Table("users").Where("id = ?", h.User.ID).Update(column, value).Error)
}

func (h harness) setPreferences(document string) {
	h.t.Helper()
	require.NoError(h.t, h.db.Exec("INSERT INTO preferences VALUES (?, ?, ?)", h.User.ID, h.Firm.ID, document).Error)
}

// listOutstandingSince returns the rows of the Overview's table for a user created on startDate.
func (h harness) listOutstandingSince(startDate string) []string {
	h.t.Helper()
	h.updateUser("created_at", startDate+"T09:00:00Z")
	return h.readTexts("/console", "tbody tr")
}

func TestTheChartSumsTheFirmsReleasedTimeByDay(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-01", 90))
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-01", 30), func(entry *api.TimeEntryInput) { entry.Billable = false })
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-02", 60)))
	fixtures.CreateTenant(t, h.db).ReleaseTime(t, h.db, fixtures.WithTime("2027-01-02", 60))

	assert.Equal(t, []string{"Fri 1 Jan: 2.0 hours, 1.5 billable", "Sat 2 Jan: 0.0 hours, 0.0 billable"},
		h.readTexts("/console", ".chart title")[:2])
}

func TestTheChartAxisEndsAtTheFirstGridLineAboveTheMaximum(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2026-12-31", 450))

	assert.Equal(t, []string{"0", "2", "4", "6", "8"}, h.readTexts("/console?month=2026-12", ".chart-hours"))
}

func TestHoursNotYetExportedIncludeEarlierMonths(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2026-11-30", 90))

	assert.Equal(t, []string{"1.5 hours"}, h.readTexts("/console", ".hero-figure"))
}

func TestMissingTimeCountsPastWorkingDaysBelowTheGoal(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-19", 600))
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-20", 390)))

	assert.Equal(t, []string{"Test User " + h.User.Email + " 8.5 h 2 short days, latest 21 Jan None"}, h.listOutstandingSince("2027-01-19"))
}

func TestASingleShortDayIsNotLabelledLatest(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, []string{"Test User " + h.User.Email + " 7.5 h 1 short day, on 21 Jan None"}, h.listOutstandingSince("2027-01-21"))
}

func TestADayOnWhichTheFirmDoesNotWorkIsNotMissing(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.WorkingDays = []int{1, 2, 3} })

	assert.Empty(t, h.listOutstandingSince("2027-01-21"))
}

func TestADayOffIsNotMissing(t *testing.T) {
	h := newHarness(t)
	h.setPreferences(`{"daysOff": ["2027-01-21"]}`)

	assert.Empty(t, h.listOutstandingSince("2027-01-21"))
}

func TestAUsersOwnGoalReplacesTheFirms(t *testing.T) {
	h := newHarness(t)
	h.setPreferences(`{"dailyGoalMinutes": 240}`)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-21", 240))

	assert.Empty(t, h.listOutstandingSince("2027-01-21"))
}

func TestADeactivatedUserHasNoMissingTime(t *testing.T) {
	h := newHarness(t)
	h.updateUser("active", false)

	assert.Empty(t, h.listOutstandingSince("2027-01-21"))
}

func TestTheOldDraftsOfADeactivatedUserAreListed(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-14", 60))
	h.updateUser("active", false)
	h.RejectEntries(t, h.db, key)

	assert.Equal(t, []string{"Deactivated", "1 draft 1.0 h, since 14 Jan 2027"}, h.readTexts("/console", "tbody .badge, tbody td:last-child"))
}

func TestAnAdministratorWhoRecordsNoTimeHasNoMissingTime(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", "administrator")

	assert.Empty(t, h.listOutstandingSince("2027-01-21"))
}

func TestTodayIsTheDateInTheFirmsTimeZone(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.TimeZone = "Pacific/Pago_Pago" })

	assert.Equal(t, []string{"Thursday 21 January 2027"}, h.readTexts("/console", ".page-header .muted"))
}

func TestOldDraftsAreUnreleasedEntriesOlderThanSevenDays(t *testing.T) {
	h := newHarness(t)
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2026-12-01", 30)))
	h.RejectEntries(t, h.db, h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-14", 60)))
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-15", 60)))
	h.PushEntry(t, h.db, api.EntryActionDelete, h.BuildTimeEntry(fixtures.WithTime("2026-11-01", 60)))

	assert.Equal(t, []string{"2 drafts 1.5 h, since 1 Dec 2026"}, h.readTexts("/console", "tbody td:last-child"))
}

func TestNoPageShowsADraftNarrative(t *testing.T) {
	h := newHarness(t)
	h.PushEntry(t, h.db, api.EntryActionSave, h.BuildTimeEntry(fixtures.WithTime("2027-01-04", 60), fixtures.WithNarrative("Private note")))

	for _, path := range []string{"/console", "/console/review", "/console/review?show=unexported", "/console/exports"} {
		assert.NotContains(t, h.readTexts(path, "body")[0], "Private note", path)
	}
}

func TestMissingTimeOmitsAnotherFirmsUsers(t *testing.T) {
	h := newHarness(t)
	otherUser := fixtures.CreateTenant(t, h.db).User
	require.NoError(t, h.db.Model(&otherUser).Update("created_at", "2027-01-21T09:00:00Z").Error)

	assert.Empty(t, h.listOutstandingSince("2027-01-22"))
}

func TestADeletedDraftDoesNotCountTowardsTheGoal(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry(fixtures.WithTime("2027-01-21", 450))
	h.PushEntry(t, h.db, api.EntryActionSave, entry)
	h.PushEntry(t, h.db, api.EntryActionDelete, entry)

	assert.Len(t, h.listOutstandingSince("2027-01-21"), 1)
}

func TestTimeIsExpectedFromAFirstEntryThatPrecedesTheAccount(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2027-01-19", 450))

	for _, role := range []string{"timekeeper", "administrator"} {
		h.updateUser("role", role)

		assert.Equal(t, []string{"Test User " + h.User.Email + " 15.0 h 2 short days, latest 21 Jan None"}, h.listOutstandingSince("2027-01-22"), role)
	}
}

func TestADeletedDraftIsNotAFirstEntry(t *testing.T) {
	h := newHarness(t)
	h.updateUser("role", "administrator")
	entry := h.BuildTimeEntry(fixtures.WithTime("2027-01-19", 60))
	h.PushEntry(t, h.db, api.EntryActionSave, entry)
	h.PushEntry(t, h.db, api.EntryActionDelete, entry)

	assert.Empty(t, h.listOutstandingSince("2027-01-04"))
}

func TestTheMonthArrowsInheritTheTextColor(t *testing.T) {
	h := newHarness(t)

	assert.Len(t, h.readTexts("/console", ".month-picker a svg[stroke=currentColor]:has(path)"), 2)
}

func TestTimeIsExpectedFromTheAccountsCreationDateInTheFirmsTimeZone(t *testing.T) {
	// PostgreSQL reads CET as a fixed offset, although this IANA zone has daylight saving time.
	h := newHarness(t, func(firm *firms.Firm) { firm.TimeZone = "CET" })

	for createdAt, expected := range map[string]string{
		"2026-07-30T21:59:59Z": "2 short days, latest 31 Jul",
		"2026-07-30T22:00:00Z": "1 short day, on 31 Jul",
	} {
		h.updateUser("created_at", createdAt)

		assert.Equal(t, []string{expected}, h.readTexts("/console?month=2026-07", "tbody td:nth-child(2) small"), createdAt)
	}
}

func TestTheCreationDateIsCorrectJustBeforeASkippedMidnight(t *testing.T) {
	h := newHarness(t, func(firm *firms.Firm) { firm.TimeZone, firm.WorkingDays = "America/Santiago", []int{6} })
	// This is 23:30 on Saturday 5 September. Daylight saving time starts 30 minutes later.
	h.updateUser("created_at", "2026-09-06T03:30:00Z")

	assert.Equal(t, []string{"4 short days, latest 26 Sep"}, h.readTexts("/console?month=2026-09", "tbody td:nth-child(2) small"))
}

func TestAFutureMonthHasNoMissingTime(t *testing.T) {
	h := newHarness(t)
	h.updateUser("created_at", "2027-01-04T09:00:00Z")

	assert.Empty(t, h.readTexts("/console?month=2027-02", "tbody tr"))
}
