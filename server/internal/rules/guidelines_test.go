package rules_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenths/server/api"
	"tenths/server/internal/rules"
)

func TestValidateGuidelinesNamesTheInvalidField(t *testing.T) {
	for expectedField, guidelines := range map[string]api.ClientGuidelines{
		"roundingMinutes":      {RoundingMinutes: new(0)},
		"minNarrativeLength":   {MinNarrativeLength: -1},
		"forbiddenPhrases":     {ForbiddenPhrases: []string{" "}},
		"unitRateCaps.copying": {UnitRateCaps: map[string]string{"copying": "ten"}},
		"receiptRequiredAbove": {ReceiptRequiredAbove: new("-1")},
	} {
		assert.Equal(t, rules.Violations{{Field: expectedField, Reason: "invalid"}}, rules.ValidateGuidelines(guidelines))
	}
}

func TestValidateGuidelinesRefusesAValuePastALimit(t *testing.T) {
	for expected, guidelines := range map[api.Violation]api.ClientGuidelines{
		{Field: "roundingMinutes", Reason: "invalid"}:        {RoundingMinutes: new(61)},
		{Field: "forbiddenPhrases", Reason: "too_long"}:      {ForbiddenPhrases: []string{strings.Repeat("a", 201)}},
		{Field: "forbiddenPhrases", Reason: "above_maximum"}: {ForbiddenPhrases: slices.Repeat([]string{"a"}, 201)},
	} {
		assert.Equal(t, rules.Violations{expected}, rules.ValidateGuidelines(guidelines))
	}
}

func TestValidateGuidelinesAcceptsTwoHundredPhrases(t *testing.T) {
	assert.Empty(t, rules.ValidateGuidelines(api.ClientGuidelines{ForbiddenPhrases: slices.Repeat([]string{"a"}, 200)}))
}
