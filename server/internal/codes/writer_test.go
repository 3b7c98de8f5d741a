package codes_test

import (
	"strconv"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/rules"
)

func (h *harness) newWriter() *codes.Writer {
	h.t.Helper()
	writer, err := codes.NewWriter(h.db, h.Firm.ID)
	require.NoError(h.t, err)
	return writer
}

func TestWritingTheSameValuesChangesNothing(t *testing.T) {
	h := newHarness(t)
	h.finishPass(100)

	changedCount := fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertClients, h.Client) +
		fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertMatters, h.Matter)

	assert.Zero(t, changedCount)
	assert.Empty(t, h.finishPass(100))
}

func TestAnUpdatedRowKeepsItsID(t *testing.T) {
	h := newHarness(t)

	renamed := fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Name = "Alder Group" })

	assert.Equal(t, []string{h.Client.ID, "Alder Group"}, []string{renamed.ID, renamed.Name})
}

func TestAPreservedColumnKeepsItsValue(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Guidelines = &api.ClientGuidelines{} })

	_, err := h.newWriter().UpsertClients([]codes.Client{{Number: "10234", Name: "Alder Group"}}, "guidelines")

	require.NoError(t, err)
	assert.NotNil(t, h.pullPage(100).Clients[0].Guidelines)
}

func TestInvalidGuidelinesAreRefused(t *testing.T) {
	h := newHarness(t)
	h.Client.Guidelines = &api.ClientGuidelines{RoundingMinutes: new(0)}

	_, err := h.newWriter().UpsertClients([]codes.Client{h.Client})

	assert.EqualError(t, err, "guidelines.roundingMinutes: invalid")
}

func TestAWriteCanExceedTheParameterLimitOfOneStatement(t *testing.T) {
	h := newHarness(t)
	matters := make([]codes.Matter, 9000)
	for index := range matters {
		matters[index] = codes.Matter{ClientID: h.Client.ID, Number: strconv.Itoa(index), Name: "Matter"}
	}

	assert.EqualValues(t, 9000, fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertMatters, matters...))
}

func TestTheUTBMSSetAddsOnlyTheCodesThatTheFirmLacks(t *testing.T) {
	const setSize, existingCount = 29 + 11 + 24, 3
	h := newHarness(t)

	addedCount, err := h.newWriter().AddUTBMSCodes()

	require.NoError(t, err)
	assert.EqualValues(t, setSize-existingCount, addedCount)
}

func TestALookupHoldsTheSameValuesAsAPage(t *testing.T) {
	h := newHarness(t)
	h.ExpenseCode.UnitRate = new(decimal.RequireFromString("0.655"))
	fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertExpenseCodes, h.ExpenseCode)
	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.AllowedTaskIDs = []string{h.Task.ID} })
	ids := rules.CodeIDs{
		ClientID: &h.Client.ID, MatterID: &h.Matter.ID, TaskID: &h.Task.ID,
		ActivityCodeID: &h.ActivityCode.ID, ExpenseCodeID: &h.ExpenseCode.ID,
	}

	lookup, err := codes.LoadLookup(h.db, h.Firm.ID, []rules.CodeIDs{ids})

	require.NoError(t, err)
	page := h.pullPage(100)
	assert.Equal(t, rules.Codes{
		Client: &page.Clients[0], Matter: &page.Matters[0], Task: &page.Tasks[0],
		ActivityCode: &page.ActivityCodes[0], ExpenseCode: &page.ExpenseCodes[0],
	}, lookup.FindCodes(ids))
}
