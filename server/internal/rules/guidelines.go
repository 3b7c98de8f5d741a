package rules

import (
	"strings"

	"tenths/server/api"
)

// MaxRoundingMinutes is the largest rounding unit of a firm or a client.
const MaxRoundingMinutes = 60

const (
	maxPhraseCount  = 200
	maxPhraseLength = 200
)

// ValidateGuidelines checks a client's guidelines before they are stored. ValidateRelease relies on it.
func ValidateGuidelines(guidelines api.ClientGuidelines) Violations {
	var violations Violations
	if unit := guidelines.RoundingMinutes; unit != nil && (*unit < 1 || *unit > MaxRoundingMinutes) {
		violations.Add("roundingMinutes", newViolation(api.ViolationReasonInvalid))
	}
	violations.Add("minNarrativeLength", CheckRange(&guidelines.MinNarrativeLength, MaxTextLength))
	violations.Add("forbiddenPhrases", checkPhrases(guidelines.ForbiddenPhrases))
	for expenseCodeID, maxRate := range guidelines.UnitRateCaps {
		violations.Add("unitRateCaps."+expenseCodeID, CheckDecimal(&maxRate, MaxUnitRateDigitCount))
	}
	violations.Add("receiptRequiredAbove", CheckDecimal(guidelines.ReceiptRequiredAbove, MaxUnitRateDigitCount))
	return violations
}

func checkPhrases(phrases []string) *api.Violation {
	for _, phrase := range phrases {
		if strings.TrimSpace(phrase) == "" {
			return newViolation(api.ViolationReasonInvalid)
		}
		if violation := CheckText(phrase, maxPhraseLength); violation != nil {
			return violation
		}
	}
	return CheckRange(new(len(phrases)), maxPhraseCount)
}
