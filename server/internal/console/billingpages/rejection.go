package billingpages

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/entries"
	"tenths/server/internal/notifications"
)

// submitRejection also receives the list's filters, so that the same page is shown afterwards.
func (h Handler) submitRejection(c *gin.Context) error {
	form, list := console.ReadForm(c), console.ReadList(c)
	list.Filters.Del("entry")
	list.Filters.Del("reason")
	keys, err := parseKeys(form.Values["entry"])
	if err != nil {
		return err
	}
	if len(keys) == 0 {
		form.Alert = "Select the entries to reject."
		return h.renderReview(c, http.StatusBadRequest, list, form)
	}

	rejected, err := h.Entries.RejectEntries(c.Request.Context(), entries.Rejection{
		FirmID: console.GetFirm(c).ID,
		Actor:  console.GetActor(c),
		Keys:   keys,
		Reason: form.Get("reason"),
	})
	if form.AddErrors(err) {
		return h.renderReview(c, http.StatusBadRequest, list, form)
	}
	if err != nil {
		return err
	}
	if err := h.Mail.EnqueueRejectionNotices(c.Request.Context(), rejected); err != nil {
		console.SetWarning(c, notifications.DescribeFailure(err)+" People still see the rejection in the app.")
	}
	console.Redirect(c, list.BuildURL("page", form.Get("page")), describeRejection(len(keys), rejected))
	return nil
}

func describeRejection(selectedCount int, rejected []entries.Entry) string {
	var sentences []string
	if len(rejected) > 0 {
		sentences = append(sentences, formatEntryCount(len(rejected))+" rejected and returned for correction.")
	}
	reversalCount := 0
	for _, entry := range rejected {
		if entry.ExportBatchNumber != nil {
			reversalCount++
		}
	}
	if reversalCount > 0 {
		sentences = append(sentences, formatEntryCount(reversalCount)+" had been exported, and will be reversed in the next batch.")
	}
	if ignoredCount := selectedCount - len(rejected); ignoredCount > 0 {
		sentences = append(sentences, formatEntryCount(ignoredCount)+" had already been rejected.")
	}
	return strings.Join(sentences, " ")
}

func formatEntryCount(count int) string {
	return console.FormatQuantity(count, "entry", "entries")
}
