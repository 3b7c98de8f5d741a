package codes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testdb"
)

type harness struct {
	fixtures.Tenant
	t  *testing.T
	db *gorm.DB
	// cursor advances with each page, like a phone's.
	cursor string
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	return &harness{Tenant: fixtures.CreateTenant(t, db), t: t, db: db}
}

func (h *harness) pullPage(limit int) api.CodePage {
	h.t.Helper()
	page, err := codes.NewService(h.db).ListCodes(h.t.Context(), h.Firm, &h.cursor, limit)
	require.NoError(h.t, err)
	h.cursor = page.Cursor
	return page
}

// finishPass returns the number or code of each remaining row of the pass.
func (h *harness) finishPass(limit int) []string {
	h.t.Helper()
	var keys []string
	for hasMore := true; hasMore; {
		page := h.pullPage(limit)
		hasMore = page.HasMore
		for _, client := range page.Clients {
			keys = append(keys, client.Number)
		}
		for _, task := range page.Tasks {
			keys = append(keys, task.Code)
		}
		for _, code := range page.ActivityCodes {
			keys = append(keys, code.Code)
		}
		for _, code := range page.ExpenseCodes {
			keys = append(keys, code.Code)
		}
		for _, matter := range page.Matters {
			keys = append(keys, matter.Number)
		}
	}
	return keys
}

func TestTheFirstPageHoldsOnlyTheFirmsCodes(t *testing.T) {
	h := newHarness(t)
	fixtures.CreateTenant(t, h.db)

	page := h.pullPage(100)

	assert.Equal(t, api.CodePage{
		Clients: []api.Client{{ID: h.Client.ID, Number: "10234", Name: "Alder Logistics", Open: true}},
		Matters: []api.Matter{{
			ID: h.Matter.ID, ClientID: h.Client.ID, Number: "0017", Name: "Harbour Lease Dispute",
			Open: true, Billable: true, AllowedTaskIDs: []string{},
		}},
		Tasks:         []api.Task{{ID: h.Task.ID, Code: "L330", Label: "Depositions", Open: true}},
		ActivityCodes: []api.ActivityCode{{ID: h.ActivityCode.ID, Code: "A102", Label: "Research", Open: true}},
		ExpenseCodes:  []api.ExpenseCode{{ID: h.ExpenseCode.ID, Code: "E107", Label: "Delivery", Open: true, RequiresQuantity: true}},
		TotalCount:    5,
		Cursor:        page.Cursor,
	}, page)
}

func TestEveryPageSizeReturnsEachCodeOnce(t *testing.T) {
	h := newHarness(t)
	fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertMatters,
		codes.Matter{ClientID: h.Client.ID, Number: "0018", Name: "Second"},
		codes.Matter{ClientID: h.Client.ID, Number: "0019", Name: "Third"})
	for limit := 1; limit <= 8; limit++ {
		h.cursor = ""

		assert.ElementsMatch(t, []string{"10234", "L330", "A102", "E107", "0017", "0018", "0019"}, h.finishPass(limit))
	}
}

func TestEveryPageOfAPassHasTheSameTotalCount(t *testing.T) {
	h := newHarness(t)

	assert.Equal(t, []int{5, 5}, []int{h.pullPage(3).TotalCount, h.pullPage(3).TotalCount})
}

func TestAnIdlePullReturnsNothing(t *testing.T) {
	h := newHarness(t)
	h.finishPass(100)

	assert.Empty(t, h.finishPass(100))
}

func TestAPullReturnsOnlyTheChangedMatter(t *testing.T) {
	h := newHarness(t)
	h.finishPass(100)

	fixtures.CreateMatter(t, h.db, h.Client, func(matter *codes.Matter) { matter.IsOpen = false })

	assert.Equal(t, []string{"0017"}, h.finishPass(100))
}

func TestAClientAndMatterAddedDuringAPassArriveTogetherInTheNext(t *testing.T) {
	h := newHarness(t)
	h.pullPage(4)

	client := fixtures.CreateClient(t, h.db, h.Firm.ID, func(client *codes.Client) { client.Number = "20000" })
	fixtures.CreateMatter(t, h.db, client, func(matter *codes.Matter) { matter.Number = "0001" })

	assert.Equal(t, []string{"0017"}, h.finishPass(100))
	assert.Equal(t, []string{"20000", "0001"}, h.finishPass(100))
}

func TestAClientEditedDuringAPassStaysInThatPass(t *testing.T) {
	h := newHarness(t)
	fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertClients, codes.Client{Number: "20000", Name: "Old name"})
	h.pullPage(1)

	fixtures.WriteCodes(t, h.db, h.Firm.ID, (*codes.Writer).UpsertClients, codes.Client{Number: "20000", Name: "New name"})

	assert.Contains(t, h.finishPass(100), "20000")
}

func TestAPullDuringAnOpenWriteDoesNotSkipIt(t *testing.T) {
	h := newHarness(t)
	tx := h.db.Begin()
	defer tx.Rollback()
	writer, err := codes.NewWriter(tx, h.Firm.ID)
	require.NoError(t, err)
	_, err = writer.UpsertTasks([]codes.Task{{Code: "L999", Label: "Late"}})
	require.NoError(t, err)

	h.finishPass(100)
	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, []string{"L999"}, h.finishPass(100))
}
