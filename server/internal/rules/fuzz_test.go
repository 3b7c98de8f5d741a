package rules_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/rules"
)

// FuzzValidateEntry checks that no JSON makes validation panic or report a field twice.
func FuzzValidateEntry(f *testing.F) {
	cases := loadCases(f)
	context := buildContext(f, cases, releaseCase{
		Guidelines: jsonObject{"forbiddenPhrases": []string{"work on"}, "receiptRequiredAbove": "25"},
		Context:    jsonObject{"receiptsEnabled": true},
	})
	for _, kind := range []string{"time", "expense"} {
		f.Add([]byte(mergeObjects[json.RawMessage](f, cases.Defaults[kind], nil)))
	}

	f.Fuzz(func(t *testing.T, data []byte) {
		var input api.EntryInput
		require.NoError(t, input.UnmarshalJSON(data))

		entry, violations := rules.ParseEntry(input)
		if len(violations) == 0 {
			violations = rules.ValidateRelease(entry, context)
		}

		var fields []string
		for _, violation := range violations {
			require.NotContains(t, fields, violation.Field)
			fields = append(fields, violation.Field)
		}
	})
}
