package rules_test

import (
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
