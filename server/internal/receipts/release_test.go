package receipts_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
)

var unknownReceipt = []api.Violation{{Field: "receiptIds", Reason: api.ViolationReasonUnknownCode}}

func (h harness) requireReceiptAbove(amount string) {
	h.t.Helper()
	err := h.server.DB.Exec("UPDATE clients SET guidelines = jsonb_build_object('receiptRequiredAbove', ?::text)", amount).Error
	require.NoError(h.t, err)
}

func TestAGuidelineRefusesAReleaseWithoutAReceipt(t *testing.T) {
	h := newHarness(t)
	h.requireReceiptAbove("25")

	result := h.pushExpense(api.EntryActionRelease)

	assert.Equal(t, []api.Violation{{Field: "receiptIds", Reason: "required", Detail: new("25")}}, result.Violations)
}

func TestAStoredReceiptSatisfiesTheGuideline(t *testing.T) {
	h := newHarness(t)
	h.requireReceiptAbove("25")

	result := h.pushExpense(api.EntryActionRelease, h.createReceipt(jpegImage))

	assert.EqualValues(t, "synced", result.Outcome)
}

func TestTheGuidelineDoesNotApplyWithoutAStore(t *testing.T) {
	h := newHarnessWithStore(t, nil)
	h.requireReceiptAbove("25")

	assert.EqualValues(t, "synced", h.pushExpense(api.EntryActionRelease).Outcome)
}

func TestADraftCanReferenceAReceiptThatIsNotUploadedYet(t *testing.T) {
	assert.EqualValues(t, "synced", newHarness(t).pushExpense(api.EntryActionSave, uuid.New()).Outcome)
}

func TestAReleaseIsRefusedIfItsUploadFailed(t *testing.T) {
	h, id := newHarness(t), uuid.New()
	h.bucket.IsDown.Store(true)
	h.uploadReceipt(id, jpegImage)

	assert.Equal(t, unknownReceipt, h.pushExpense(api.EntryActionRelease, id).Violations)
}

func TestAReleaseCannotReferenceAColleaguesReceipt(t *testing.T) {
	h := newHarness(t)
	id := h.createColleague().createReceipt(jpegImage)

	assert.Equal(t, unknownReceipt, h.pushExpense(api.EntryActionRelease, id).Violations)
}

func TestAReleaseSucceedsWhileTheStoreIsDown(t *testing.T) {
	h := newHarness(t)
	id := h.createReceipt(jpegImage)

	h.bucket.IsDown.Store(true)

	assert.EqualValues(t, "synced", h.pushExpense(api.EntryActionRelease, id).Outcome)
}
