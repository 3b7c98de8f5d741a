package billingpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/users"
)

// releaseTwoEntries releases "Alder" for the tenant, and "Birch" for another user, client and date.
func (h harness) releaseTwoEntries() {
	h.t.Helper()
	h.ReleaseTime(h.t, h.db, fixtures.WithTime("2027-01-05", 60), fixtures.WithNarrative("Alder"))
	other := h.Tenant
	other.User = fixtures.CreateUser(h.t, h.db, h.Firm.ID, func(user *users.User) { user.Name = "Sam O’Neill" })
	other.Client = fixtures.CreateClient(h.t, h.db, h.Firm.ID, func(client *codes.Client) { client.Number, client.Name = "110234", "Birch Mills" })
	other.Matter = fixtures.CreateMatter(h.t, h.db, other.Client, func(matter *codes.Matter) { matter.Name = "Sawmill Sale" })
	other.ReleaseTime(h.t, h.db, fixtures.WithTime("2027-01-06", 120), fixtures.WithNarrative("Birch"))
}

func TestReviewListsTheFirmsReleasesOfThisMonth(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()
	h.ReleaseTime(t, h.db, fixtures.WithTime("2026-12-31", 60))
	h.RejectEntries(t, h.db, h.ReleaseTime(t, h.db))
	fixtures.CreateTenant(t, h.db).ReleaseTime(t, h.db)

	assert.Equal(t, []string{"Birch", "Alder"}, h.readTexts("/console/review", ".narrative"))
}

func TestEachReviewFilterSelectsItsEntries(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()
	h.CreateBatch(t, h.db)
	h.ReleaseTime(t, h.db, fixtures.WithTime("2026-12-31", 60), fixtures.WithNarrative("December"))

	for query, expected := range map[string][]string{
		"from=2027-01-06":    {"Birch"},
		"to=2027-01-05":      {"Alder", "December"},
		"timekeeper=o'neill": {"Birch"},
		"client=birch":       {"Birch"},
		"client=10234":       {"Alder"},
		"client=1023":        {"Birch", "Alder"},
		"client=%25":         {},
		"matter=10234-0017":  {"Alder"},
		"matter=sale+saw":    {"Birch"},
		"show=unexported":    {"December"},
		"show=exported":      {"Birch", "Alder"},
		"show=time":          {"Birch", "Alder"},
		"show=expenses":      {},
		"show=warnings":      {},
	} {
		assert.Equal(t, expected, h.readTexts("/console/review?"+query, ".narrative"), query)
	}
}

func TestReviewTotalsCoverEveryPage(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.ReleaseEntry(t, h.db, h.BuildExpense())
	fixtures.CopyEntries(t, h.db, 29)

	assert.Equal(t, []string{"30.0", "30.0", "1,125.00", "0 of 60", "51–60 of 60"}, h.readTexts("/console/review?page=2", ".totals dd, .pager p"))
}

func TestAUnitRateIsShownWithTwoDecimalPlaces(t *testing.T) {
	h := newHarness(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.UnitRate = new("12.5") }))

	assert.Equal(t, []string{"3 × 12.50"}, h.readTexts("/console/review", "td.numeric small"))
}

func TestAQuantityOfOneIsNotShown(t *testing.T) {
	h := newHarness(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense(func(expense *api.ExpenseEntryInput) { expense.Quantity = new("1") }))

	assert.Equal(t, []string{"USD 12.50"}, h.readTexts("/console/review", "td.numeric"))
}

func TestEachGroupingSumsItsHours(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()

	for group, expected := range map[string][]string{
		"date":       {"Wed 6 Jan 2027", "2.0", "Tue 5 Jan 2027", "1.0"},
		"timekeeper": {"Sam O’Neill", "2.0", "Test User", "1.0"},
		"client":     {"Birch Mills", "2.0", "Alder Logistics", "1.0"},
		"matter":     {"Sawmill Sale", "2.0", "Harbour Lease Dispute", "1.0"},
	} {
		page := h.GetPage(t, "/console/review?group="+group)

		assert.Equal(t, expected, page.ListTexts(t, ".row-link, tbody strong"), group)
	}
}

func TestOnlyTheEntryTabExplainsSelection(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	for path, expected := range map[string]string{
		"/console/review":              "Released time and expenses. Select entries to reject them with a reason.",
		"/console/review?group=matter": "Released time and expenses.",
	} {
		assert.Equal(t, []string{expected}, h.readTexts(path, "h1 + p"), path)
	}
}

func TestAGroupLinksToItsEntries(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()

	for _, group := range []string{"date", "timekeeper", "client", "matter"} {
		page := h.GetPage(t, "/console/review?group="+group)

		assert.Equal(t, []string{"Alder"}, h.readTexts(page.FindElements(t, ".row-link").Last().AttrOr("href", ""), ".narrative"), group)
	}
}

func TestReviewShowsTheWarningsThatAnEntryWasReleasedWith(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	require.NoError(t, h.db.Exec(`UPDATE entries SET release_warnings = '["block_billing", "vague_wording"]'`).Error)

	assert.Equal(t, []string{"Block billing", "Vague wording"}, h.readTexts("/console/review?show=warnings", ".badge"))
}

func TestAnInvalidPeriodIsExplainedBesideItsField(t *testing.T) {
	h := newHarness(t)

	for query, expected := range map[string]string{
		"from=yesterday":                "Enter a date from 2000 to 2099.",
		"from=2027-01-06&to=2027-01-05": "Enter the From date or a later one.",
	} {
		assert.Equal(t, []string{expected}, h.GetPage(t, "/console/review?"+query).ListTexts(t, ".field-error"), query)
	}
}

func TestReviewDistinguishesAnEmptyMonthFromNoMatch(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, []string{"Nothing released for this month yet"}, h.readTexts("/console/review", ".empty-state h2"))
	assert.Equal(t, []string{"Nothing matches"}, h.readTexts("/console/review?client=birch", ".empty-state h2"))
}

func TestAPagePastTheEndRedirectsToTheFirst(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, "/console/review?show=unexported", h.GetPage(t, "/console/review?show=unexported&page=2").Header.Get("Location"))
}

func TestBillableHoursOmitNonBillableTime(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.ReleaseTime(t, h.db, func(entry *api.TimeEntryInput) { entry.Billable = false })

	assert.Equal(t, []string{"2.0", "1.0"}, h.readTexts("/console/review", ".totals dd")[:2])
}

func TestAnotherFirmsClientNumberIsNotAnExactMatch(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	fixtures.CreateClient(t, h.db, fixtures.CreateFirm(t, h.db).ID, func(client *codes.Client) { client.Number = "1023" })

	assert.Equal(t, []string{"Draft reply brief"}, h.readTexts("/console/review?client=1023", ".narrative"))
}

func TestAReviewCheckboxNamesTheHoursOfItsEntry(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()

	assert.Equal(t, []string{"Birch"}, h.readTexts("/console/review", `tr:has([aria-label$="6 Jan 2027, 2.0 h"]) .narrative`))
}

func TestAWholeEmailSelectsOnlyThatTimekeeper(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()
	h.updateUser("email", "am@firm.example")
	require.NoError(t, h.db.Exec("UPDATE users SET email = ? WHERE name LIKE 'Sam%'", "sam@firm.example").Error)

	for _, email := range []string{"am@firm.example", "AM@Firm.example"} {
		assert.Equal(t, []string{"Alder"}, h.readTexts("/console/review?timekeeper="+email, ".narrative"), email)
	}
}

// releaseTimeForClients releases one entry for each new client, with the client's number as its narrative.
func (h harness) releaseTimeForClients(numbers ...string) {
	h.t.Helper()
	for _, number := range numbers {
		tenant := h.Tenant
		tenant.Client = fixtures.CreateClient(h.t, h.db, h.Firm.ID, func(client *codes.Client) { client.Number = number })
		tenant.Matter = fixtures.CreateMatter(h.t, h.db, tenant.Client)
		tenant.ReleaseTime(h.t, h.db, fixtures.WithNarrative(number))
	}
}

func TestAWholeNumberInAnotherLetterCaseSelectsOnlyThatCode(t *testing.T) {
	h := newHarness(t)
	h.releaseTimeForClients("ALD1", "WALD1")

	for _, query := range []string{"client=ald1", "matter=ald1-0017"} {
		assert.Equal(t, []string{"ALD1"}, h.readTexts("/console/review?"+query, ".narrative"), query)
	}
}

func TestLetterCaseDistinguishesTwoOtherwiseEqualNumbers(t *testing.T) {
	h := newHarness(t)
	h.releaseTimeForClients("ALD1", "ald1")

	assert.Equal(t, []string{"ald1"}, h.readTexts("/console/review?client=ald1", ".narrative"))
}

func TestReviewMarksOnlyTheEntriesOfADeactivatedUser(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()
	h.updateUser("active", false)

	assert.Equal(t, []string{"Alder", "Timekeeper deactivated"}, h.readTexts("/console/review", "tr:has([data-deactivated]) .narrative, .badge"))
}
