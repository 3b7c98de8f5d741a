package rules_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/rules"
)

func buildUDF(fieldCount int, value string) jsonObject {
	udf := jsonObject{}
	for index := range fieldCount {
		udf["field"+strconv.Itoa(index)] = value
	}
	return udf
}

func TestParseEntryRefusesAValuePastALimit(t *testing.T) {
	defaults := loadCases(t).Defaults
	for _, test := range []struct {
		name, kind, property string
		value                any
		expectedField        string
		expectedReason       api.ViolationReason
	}{
		{"impossible date", "time", "date", "2027-02-30", "date", "invalid"},
		{"date before 2000", "time", "date", "1999-12-31", "date", "invalid"},
		{"date after 2099", "time", "date", "2100-01-01", "date", "invalid"},
		{"malformed id", "time", "id", "17", "id", "invalid"},
		{"long narrative", "time", "narrative", strings.Repeat("a", 4001), "narrative", "too_long"},
		{"NUL in a narrative", "time", "narrative", "a\x00b", "narrative", "invalid"},
		{"NUL in a description", "expense", "description", "\x00", "description", "invalid"},
		{"negative duration", "time", "durationMinutes", -6, "durationMinutes", "invalid"},
		{"long duration", "time", "durationMinutes", 600_001, "durationMinutes", "above_maximum"},
		{"duration that overflows", "time", "durationMinutes", 1e30, "durationMinutes", "invalid"},
		{"long unrounded duration", "time", "unroundedSeconds", 36_000_001, "unroundedSeconds", "above_maximum"},
		{"large quantity", "expense", "quantity", "1000000", "quantity", "above_maximum"},
		{"negative quantity", "expense", "quantity", "-1", "quantity", "invalid"},
		{"large unit rate", "expense", "unitRate", "100000000", "unitRate", "above_maximum"},
		{"unit rate with five places", "expense", "unitRate", "0.12345", "unitRate", "invalid"},
		{"unit rate with an exponent", "expense", "unitRate", "1e999999999", "unitRate", "invalid"},
		{"11 receipts", "expense", "receiptIds", slices.Repeat([]uuid.UUID{uuid.Max}, 11), "receiptIds", "above_maximum"},
		{"31 user-defined fields", "time", "udf", buildUDF(31, ""), "udf", "above_maximum"},
		{"long user-defined value", "time", "udf", buildUDF(1, strings.Repeat("a", 201)), "udf.field0", "too_long"},
		{"NUL in a user-defined key", "time", "udf", jsonObject{"\x00": ""}, "udf", "invalid"},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := rules.ParseEntry(mergeObjects[api.EntryInput](t, defaults[test.kind], jsonObject{test.property: test.value}))

			assert.Equal(t, rules.Violations{{Field: test.expectedField, Reason: test.expectedReason}}, actual)
		})
	}
}

func TestParseEntryAcceptsValuesAtTheLimits(t *testing.T) {
	defaults := loadCases(t).Defaults
	for kind, overrides := range map[string]jsonObject{
		"time": {
			"date": "2000-01-01", "narrative": strings.Repeat("😀", 4000), "durationMinutes": 600_000,
			"unroundedSeconds": 36_000_000, "udf": buildUDF(30, strings.Repeat("é", 200)),
		},
		"expense": {
			"date": "2099-12-31", "quantity": "999999.9999", "unitRate": "99999999.9999",
			"receiptIds": slices.Repeat([]uuid.UUID{uuid.Max}, 10),
		},
	} {
		_, violations := rules.ParseEntry(mergeObjects[api.EntryInput](t, defaults[kind], overrides))

		assert.Empty(t, violations, kind)
	}
}

func TestParseEntryKeepsTheLatestHundredEarlierTimers(t *testing.T) {
	expectedIDs := slices.Repeat([]uuid.UUID{uuid.Max}, 100)
	overrides := jsonObject{"earlierTimerIds": append([]uuid.UUID{uuid.New()}, expectedIDs...)}

	content, _ := rules.ParseEntry(mergeObjects[api.EntryInput](t, loadCases(t).Defaults["time"], overrides))

	assert.Equal(t, expectedIDs, content.EarlierTimerIDs)
}
