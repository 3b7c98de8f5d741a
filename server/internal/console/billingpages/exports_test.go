package billingpages_test

import (
	"io"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/fixtures"
)

func TestACreatedBatchIsListedWithItsAuthorAndTotals(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	h.PostForm(t, "/console/exports", nil)

	assert.Equal(t, []string{"Batch 1", "22 Jan 2027, 10:00", "Ada Admin"}, h.readTexts("/console/exports", "td:first-child > :not(.narrow-only)"))
	assert.Equal(t, []string{"2", "1.0", "USD 37.50", "CSV XLSX"}, h.readTexts("/console/exports", "td:not(:first-child)"))
}

func TestANarrowBatchRowShowsTheTotalsOfItsHiddenColumns(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)
	h.RejectEntries(t, h.db, key)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	h.CreateBatch(t, h.db)

	assert.Equal(t, []string{"1 entry", "1 reversal", "USD 37.50 in expenses"}, h.readTexts("/console/exports", "tr:first-child .narrow-only"))
}

func TestAPendingReversalShowsItsAmount(t *testing.T) {
	h := newHarness(t)
	key := h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)

	h.RejectEntries(t, h.db, key)

	assert.Equal(t, []string{"taking back USD 37.50"}, h.readTexts("/console/exports", ".pending-totals small"))
}

func TestAThroughDateBeforeAllWorkCreatesNoBatch(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	response := h.PostForm(t, "/console/exports", url.Values{"throughDate": {"2027-01-21"}})

	assert.Equal(t, []string{"No batch was created: every released entry for those dates is already in a batch."}, response.ListTexts(t, ".alert"))
}

func TestAnInvalidThroughDateCreatesNoBatch(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	response := h.PostForm(t, "/console/exports", url.Values{"throughDate": {"0027-01-22"}})

	assert.Equal(t, []string{"Enter a date from 2000 to 2099.", "No batches yet"}, response.ListTexts(t, ".field-error, .empty-state h2"))
}

func TestABatchDownloadsAsANamedAttachment(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)

	response := h.GetPage(t, "/console/exports/1/xlsx")

	assert.Equal(t, "attachment; filename=tenths-"+h.Firm.ID+"-batch-0001.xlsx", response.Header.Get("Content-Disposition"))
}

func TestAnUnknownBatchOrFormatIsNotFound(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)

	for _, path := range []string{"2/csv", "99999999999/csv", "one/csv", "1/pdf"} {
		assert.Equal(t, http.StatusNotFound, h.GetPage(t, "/console/exports/"+path).Status, path)
	}
}

func (h harness) createBatchOfAnotherFirm() {
	h.t.Helper()
	other := fixtures.CreateTenant(h.t, h.db)
	other.ReleaseTime(h.t, h.db)
	other.CreateBatch(h.t, h.db)
}

func TestAnotherFirmsBatchIsNotListed(t *testing.T) {
	h := newHarness(t)
	h.createBatchOfAnotherFirm()

	assert.Empty(t, h.readTexts("/console/exports", "tbody tr"))
}

func TestAnotherFirmsBatchCannotBeDownloaded(t *testing.T) {
	h := newHarness(t)
	h.createBatchOfAnotherFirm()

	assert.Equal(t, http.StatusNotFound, h.GetPage(t, "/console/exports/1/csv").Status)
}

func TestAReadFailureAbortsTheDownloadInsteadOfTruncatingIt(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	fixtures.CopyEntries(t, h.db, 1000)
	h.CreateBatch(t, h.db)
	require.NoError(t, h.db.Exec(`UPDATE export_rows SET udf = '"unreadable"' WHERE line_number = 1001`).Error)
	token, err := h.server.Tokens.IssueToken(t.Context(), auth.AudienceConsole, h.Administrator)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, h.server.URL+"/console/exports/1/csv", nil)
	require.NoError(t, err)
	request.AddCookie(&http.Cookie{Name: console.SessionCookieName, Value: token.Value})

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestAConfirmationIsShownOnce(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	page := h.FollowRedirect(t, h.PostForm(t, "/console/exports", nil))

	assert.Equal(t, []string{"Batch 1 is ready to download."}, page.ListTexts(t, "[role=status]"))
	assert.Contains(t, page.Header.Get("Set-Cookie"), "tenths_flash=; Path=/console; Max-Age=0")
}

func TestTheReleasesOfADeactivatedUserAreExported(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	require.Equal(t, http.StatusSeeOther, h.PostForm(t, "/console/people/"+h.User.ID.String()+"/deactivate", nil).Status)

	assert.Equal(t, 1, h.CreateBatch(t, h.db).EntryCount)
}

// rejectExpenseAfterCurrencyChange leaves a pending reversal of USD 37.50 in a firm whose currency is EUR.
func (h *harness) rejectExpenseAfterCurrencyChange(t *testing.T) {
	t.Helper()
	key := h.ReleaseEntry(t, h.db, h.BuildExpense())
	h.CreateBatch(t, h.db)
	require.NoError(t, h.db.Model(&h.Firm).Update("currency", "EUR").Error)
	h.RejectEntries(t, h.db, key)
}

func TestAPendingReversalShowsItsOriginalCurrency(t *testing.T) {
	h := newHarness(t)
	timeKey := h.ReleaseTime(t, h.db)
	h.rejectExpenseAfterCurrencyChange(t)
	h.RejectEntries(t, h.db, timeKey)

	assert.Equal(t, []string{"taking back 1.0 h and USD 37.50"}, h.readTexts("/console/exports", ".pending-totals small"))
}

func TestABatchShowsOneTotalForEachCurrency(t *testing.T) {
	h := newHarness(t)
	h.rejectExpenseAfterCurrencyChange(t)
	h.ReleaseEntry(t, h.db, h.BuildExpense())

	h.CreateBatch(t, h.db)

	assert.Equal(t, []string{"EUR 37.50 USD -37.50"}, h.readTexts("/console/exports", "tr:first-child td:nth-child(4)"))
}
