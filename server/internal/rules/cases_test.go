package rules_test

import (
	"encoding/json"
	"maps"
	"os"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
)

type jsonObject map[string]any

type releaseCase struct {
	Name, Kind                       string
	Entry, Firm, Guidelines, Context jsonObject
	Expected                         []api.Violation
}

type ruleCases struct {
	Defaults map[string]jsonObject
	Codes    api.CodePage
	Release  []releaseCase
	Hours    []struct {
		Minutes  int
		Expected string
	}
	Amounts []struct{ Quantity, UnitRate, Expected string }
}

func loadCases(t testing.TB) ruleCases {
	t.Helper()
	data, err := os.ReadFile("../../api/rule-cases.json")
	require.NoError(t, err)
	var cases ruleCases
	require.NoError(t, json.Unmarshal(data, &cases))
	require.NotZero(t, len(cases.Release)*len(cases.Hours)*len(cases.Amounts), "a list of cases is empty")
	return cases
}

func mergeObjects[Value any](t testing.TB, defaults, overrides jsonObject) Value {
	t.Helper()
	merged := maps.Clone(defaults)
	maps.Copy(merged, overrides)
	data, err := json.Marshal(merged)
	require.NoError(t, err)
	var value Value
	require.NoError(t, json.Unmarshal(data, &value))
	return value
}

func indexCodes[Code any](codes []Code, getID func(Code) string) map[string]*Code {
	codesByID := map[string]*Code{}
	for _, code := range codes {
		codesByID[getID(code)] = &code
	}
	return codesByID
}

func buildContext(t testing.TB, cases ruleCases, test releaseCase) rules.ReleaseContext {
	t.Helper()
	lookup := rules.CodeLookup{
		Clients:       indexCodes(cases.Codes.Clients, func(code api.Client) string { return code.ID }),
		Matters:       indexCodes(cases.Codes.Matters, func(code api.Matter) string { return code.ID }),
		Tasks:         indexCodes(cases.Codes.Tasks, func(code api.Task) string { return code.ID }),
		ActivityCodes: indexCodes(cases.Codes.ActivityCodes, func(code api.ActivityCode) string { return code.ID }),
		ExpenseCodes:  indexCodes(cases.Codes.ExpenseCodes, func(code api.ExpenseCode) string { return code.ID }),
	}
	if test.Guidelines != nil {
		lookup.Clients["client"].Guidelines = mergeObjects[*api.ClientGuidelines](t, cases.Defaults["guidelines"], test.Guidelines)
	}

	settings := mergeObjects[struct {
		firms.Firm
		LockDate *types.Date
	}](t, cases.Defaults["firm"], test.Firm)
	if settings.LockDate != nil {
		settings.Firm.LockDate = &settings.LockDate.Time
	}

	context := mergeObjects[struct {
		OtherMinutes                 int
		WasRejected, ReceiptsEnabled bool
	}](t, cases.Defaults["context"], test.Context)

	return rules.ReleaseContext{
		Firm:            settings.Firm,
		Codes:           lookup,
		ReleasedMinutes: context.OtherMinutes,
		WasRejected:     context.WasRejected,
		ReceiptsEnabled: context.ReceiptsEnabled,
	}
}

func TestReleaseCases(t *testing.T) {
	cases := loadCases(t)
	for _, test := range cases.Release {
		t.Run(test.Name, func(t *testing.T) {
			entry, violations := rules.ParseEntry(mergeObjects[api.EntryInput](t, cases.Defaults[test.Kind], test.Entry))
			require.Empty(t, violations)
			context := buildContext(t, cases, test)
			context.StoredReceiptIDs = entry.ReceiptIDs

			assert.ElementsMatch(t, test.Expected, rules.ValidateRelease(entry, context))
		})
	}
}

func TestHoursCases(t *testing.T) {
	for _, test := range loadCases(t).Hours {
		assert.Equal(t, test.Expected, rules.FormatHours(test.Minutes), "%d minutes", test.Minutes)
	}
}

func TestAmountCases(t *testing.T) {
	for _, test := range loadCases(t).Amounts {
		assert.Equal(t, &test.Expected, rules.CalculateAmount(&test.Quantity, &test.UnitRate))
	}
}

func TestAReceiptThatIsNotStoredIsRefused(t *testing.T) {
	cases := loadCases(t)
	overrides := jsonObject{"receiptIds": []string{"00000000-0000-4000-8000-000000000009"}}
	entry, _ := rules.ParseEntry(mergeObjects[api.EntryInput](t, cases.Defaults["expense"], overrides))

	actual := rules.ValidateRelease(entry, buildContext(t, cases, releaseCase{}))

	assert.Equal(t, rules.Violations{{Field: "receiptIds", Reason: "unknown_code"}}, actual)
}
