package integration_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/testserver"
)

func (h harness) upsertCodes(codeType, rowsJSON string) api.UpsertResult {
	h.t.Helper()
	return testserver.DecodeBody[api.UpsertResult](h.t, h.sendPost("/integration/"+codeType, strings.NewReader(rowsJSON)))
}

func (h harness) pullCodes() api.CodePage {
	h.t.Helper()
	request := testserver.Request{Path: "/codes", Token: h.server.IssueToken(h.t, h.User)}
	return testserver.DecodeBody[api.CodePage](h.t, h.server.SendRequest(h.t, request))
}

func TestEveryUpsertedPropertyReachesThePhone(t *testing.T) {
	h := newHarness(t)

	h.upsertCodes("matters", `[{"clientNumber": "10234", "number": "0017", "name": "M", "open": false, "billable": false, "allowedTaskCodes": ["L330"]}]`)
	h.upsertCodes("clients", `[{"number": "10234", "name": "C", "open": false}]`)
	h.upsertCodes("tasks", `[{"code": "L330", "label": "T", "open": false}]`)
	h.upsertCodes("activity-codes", `[{"code": "A102", "label": "A", "open": false}]`)
	h.upsertCodes("expense-codes", `[{"code": "E107", "label": "E", "open": false, "unitRate": "0.655", "requiresQuantity": false}]`)

	page := h.pullCodes()
	assert.Equal(t, []api.Matter{{ID: h.Matter.ID, ClientID: h.Client.ID, Number: "0017", Name: "M", AllowedTaskIDs: []string{h.Task.ID}}}, page.Matters)
	assert.Equal(t, []api.Client{{ID: h.Client.ID, Number: "10234", Name: "C"}}, page.Clients)
	assert.Equal(t, []api.Task{{ID: h.Task.ID, Code: "L330", Label: "T"}}, page.Tasks)
	assert.Equal(t, []api.ActivityCode{{ID: h.ActivityCode.ID, Code: "A102", Label: "A"}}, page.ActivityCodes)
	assert.Equal(t, []api.ExpenseCode{{ID: h.ExpenseCode.ID, Code: "E107", Label: "E", UnitRate: new("0.655")}}, page.ExpenseCodes)
}

func TestARepeatedUpsertChangesNothing(t *testing.T) {
	h := newHarness(t)
	rows := `[{"number": "20001", "name": "Birch Mills"}]`
	h.upsertCodes("clients", rows)

	assert.Equal(t, api.UpsertResult{UnchangedCount: 1}, h.upsertCodes("clients", rows))
}

func TestOneInvalidRowWritesNothing(t *testing.T) {
	h := newHarness(t)

	response := h.sendPost("/integration/matters", []api.MatterUpsert{
		{ClientNumber: "10234", Number: "0018", Name: new("Depot Sale")},
		{ClientNumber: "99999", Number: "0001", Name: new("Unknown client")},
	})

	response.RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidRequest)
	assert.Len(t, h.pullCodes().Matters, 1)
}

func TestAMisspelledPropertyIsRefused(t *testing.T) {
	h := newHarness(t)

	response := h.sendPost("/integration/clients", strings.NewReader(`[{"number": "10234", "isOpen": false}]`))

	response.RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidRequest)
}

func TestPaddedValuesMatchTheStoredCode(t *testing.T) {
	h := newHarness(t)
	h.upsertCodes("matters", `[{"clientNumber": "10234", "number": "1", "name": "Lease", "allowedTaskCodes": ["L330"]}]`)

	result := h.upsertCodes("matters", `[{"clientNumber": " 10234 ", "number": "1  ", "name": "Lease ", "allowedTaskCodes": ["L330 "]}]`)

	assert.Equal(t, api.UpsertResult{UnchangedCount: 1}, result)
}

func TestANameWithANULCharacterIsRefused(t *testing.T) {
	response := newHarness(t).sendPost("/integration/clients", []api.ClientUpsert{{Number: "1", Name: new("Birch\x00")}})

	assert.Contains(t, response.Body, "Row 1: The client name has a character that can’t be stored.")
}

func TestARefusalDescribesOnlyTheFirstTwentyErrors(t *testing.T) {
	response := newHarness(t).sendPost("/integration/clients", slices.Repeat([]api.ClientUpsert{{Number: " "}}, 23))

	assert.Contains(t, response.Body, `Row 20: Enter the client number.\nand 3 more`)
}

func TestEachUpsertTakesAtMost5000Rows(t *testing.T) {
	h := newHarness(t)

	for _, codeType := range codes.Types {
		response := h.sendPost("/integration/"+string(codeType), make([]struct{}, 5001))
		assert.Contains(t, response.Body, "maximum number of items is 5000", codeType)
	}
}

func TestAnOmittedPropertyKeepsItsStoredValue(t *testing.T) {
	h := newHarness(t)
	h.upsertCodes("expense-codes", `[{"code": "E107", "open": false, "unitRate": "0.655"}]`)
	h.upsertCodes("matters", `[{"clientNumber": "10234", "number": "0017", "billable": false, "allowedTaskCodes": ["L330"]}]`)

	assert.Equal(t, api.UpsertResult{UnchangedCount: 1}, h.upsertCodes("expense-codes", `[{"code": "E107"}]`))
	assert.Equal(t, api.UpsertResult{UnchangedCount: 1}, h.upsertCodes("matters", `[{"clientNumber": "10234", "number": "0017"}]`))
}
