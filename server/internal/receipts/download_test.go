package receipts_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/receipts"
	"tenths/server/internal/testserver"
)

func TestAColleagueCannotDownloadAReceipt(t *testing.T) {
	h := newHarness(t)

	response := h.createColleague().downloadReceipt(h.createReceipt(jpegImage))

	response.RequireError(t, http.StatusNotFound, api.ErrorReasonNotFound)
}

func TestTwoUsersCanUseTheSameReceiptID(t *testing.T) {
	h := newHarness(t)
	id, colleague := h.createReceipt(jpegImage), h.createColleague()

	colleague.uploadReceipt(id, pngImage)

	assert.Equal(t, jpegImage, h.downloadReceipt(id).Body)
	assert.Equal(t, pngImage, colleague.downloadReceipt(id).Body)
}

func TestAnAdministratorOpensAReceiptFromReview(t *testing.T) {
	h := newHarness(t)
	h.pushExpense(api.EntryActionRelease, h.createReceipt(jpegImage))
	administrator := h.server.OpenConsole(t, h.Firm.ID)
	link := administrator.GetPage(t, "/console/review").FindElements(t, `a:contains("Receipt 1")`)

	response := administrator.SendRequest(t, testserver.Request{Path: link.AttrOr("href", "")})

	assert.Equal(t, jpegImage, response.Body)
}

func TestAnotherFirmsAdministratorCannotOpenAReceipt(t *testing.T) {
	h := newHarness(t)
	path := fmt.Sprintf("/console/review/receipts/%s/%s", h.User.ID, h.createReceipt(jpegImage))
	administrator := h.server.OpenConsole(t, fixtures.CreateFirm(t, h.server.DB).ID)

	response := administrator.SendRequest(t, testserver.Request{Path: path})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestADownloadIsUnavailableWhileTheStoreIsDown(t *testing.T) {
	h := newHarness(t)
	id := h.createReceipt(jpegImage)

	h.bucket.IsDown.Store(true)

	h.downloadReceipt(id).RequireError(t, http.StatusServiceUnavailable, api.ErrorReasonUnavailable)
}

func TestAReceiptWhoseObjectIsLostIsNotFound(t *testing.T) {
	h := newHarness(t)
	id := h.createReceipt(jpegImage)

	require.NoError(t, h.objects.DeleteObject(t.Context(), h.bucket.ListKeys(t)[0]))

	h.downloadReceipt(id).RequireError(t, http.StatusNotFound, api.ErrorReasonNotFound)
}

func TestAReceiptIsNotFoundOnceTheStoreIsUnconfigured(t *testing.T) {
	h := newHarness(t)
	key := receipts.Key{FirmID: h.Firm.ID, UserID: h.User.ID, ID: h.createReceipt(buildJPEG(100))}

	_, err := receipts.NewService(h.server.DB, h.server.Clock, nil).OpenReceipt(t.Context(), key)

	assert.EqualError(t, err, "receipt not found")
}
