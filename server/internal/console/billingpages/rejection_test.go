package billingpages_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
)

// fillRejectionForm returns the form of the page at path with every entry selected.
func (h harness) fillRejectionForm(path, reason string) url.Values {
	h.t.Helper()
	form := url.Values{}
	for _, input := range h.GetPage(h.t, path).FindElements(h.t, ".selection input[name]").EachIter() {
		form.Add(input.AttrOr("name", ""), input.AttrOr("value", ""))
	}
	form.Set("reason", reason)
	return form
}

func (h harness) listRejectReasons() []string {
	h.t.Helper()
	var reasons []string
	require.NoError(h.t, h.db.Table("entries").Where("status = 'rejected'").Pluck("reject_reason", &reasons).Error)
	return reasons
}

func TestRejectingSeveralEntriesGivesEachTheReason(t *testing.T) {
	h := newHarness(t)
	h.releaseTwoEntries()

	h.PostForm(t, "/console/review", h.fillRejectionForm("/console/review", "Name the document"))

	assert.Equal(t, []string{"Name the document", "Name the document"}, h.listRejectReasons())
}

func TestARejectionReturnsToTheSameFiltersAndPage(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	fixtures.CopyEntries(t, h.db, 50)
	path := "/console/review?client=alder&page=2&show=unexported"

	response := h.PostForm(t, "/console/review", h.fillRejectionForm(path, "Name the document"))

	assert.Equal(t, path, response.Header.Get("Location"))
}

func TestARejectionWithoutAReasonKeepsTheSelection(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	response := h.PostForm(t, "/console/review", h.fillRejectionForm("/console/review", " "))

	assert.Len(t, response.ReadFormValues(t)["entry"], 1)
}

func TestAMissingReasonIsExplainedBesideItsField(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)

	response := h.PostForm(t, "/console/review", h.fillRejectionForm("/console/review", " "))

	assert.Equal(t, []string{"Enter a reason of up to 500 characters."}, response.ListTexts(t, ".field-error"))
}

func TestAStalePageCannotRejectACorrection(t *testing.T) {
	h := newHarness(t)
	entry := h.BuildTimeEntry()
	key := h.ReleaseEntry(t, h.db, entry)
	staleForm := h.fillRejectionForm("/console/review", "Name the document")
	h.RejectEntries(t, h.db, key)
	h.ReleaseEntry(t, h.db, entry)

	h.PostForm(t, "/console/review", staleForm)

	assert.Empty(t, h.listRejectReasons())
}

func TestAnotherFirmsAdministratorCannotRejectAnEntry(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	otherSession := h.server.OpenConsole(t, fixtures.CreateFirm(t, h.db).ID)

	otherSession.PostForm(t, "/console/review", h.fillRejectionForm("/console/review", "Name the document"))

	assert.Empty(t, h.listRejectReasons())
}

func TestAMalformedEntryKeyIsRefused(t *testing.T) {
	h := newHarness(t)

	response := h.PostForm(t, "/console/review", url.Values{"entry": {"1:2"}, "reason": {"Name the document"}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

func TestTheConfirmationCountsReversalsAndEarlierRejections(t *testing.T) {
	h := newHarness(t)
	h.ReleaseTime(t, h.db)
	h.CreateBatch(t, h.db)
	h.ReleaseTime(t, h.db)
	key := h.ReleaseTime(t, h.db)
	form := h.fillRejectionForm("/console/review", "Name the document")
	h.RejectEntries(t, h.db, key)

	page := h.FollowRedirect(t, h.PostForm(t, "/console/review", form))

	assert.Equal(t, []string{"2 entries rejected and returned for correction. " +
		"1 entry had been exported, and will be reversed in the next batch. 1 entry had already been rejected.",
	}, page.ListTexts(t, "[role=status]"))
}

func TestARejectionWithoutASelectionIsExplained(t *testing.T) {
	response := newHarness(t).PostForm(t, "/console/review", url.Values{"reason": {"Name the document"}})

	assert.Equal(t, []string{"Select the entries to reject."}, response.ListTexts(t, ".alert"))
}
