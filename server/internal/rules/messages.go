package rules

import (
	"fmt"

	"tenths/server/api"
)

// RateMessage tells an administrator what CheckDecimal accepts as a rate or an amount.
const RateMessage = "Enter an amount such as 0.655, below 100,000,000 and with up to 4 decimal places."

// DescribeTextViolation returns what is wrong with a required text, in an administrator's words,
// or the empty string. noun names the text, as in "client name".
func DescribeTextViolation(noun, text string, maxLength int) string {
	violation := CheckText(text, maxLength)
	switch {
	case text == "":
		return fmt.Sprintf("Enter the %s.", noun)
	case violation == nil:
		return ""
	case violation.Reason == api.ViolationReasonTooLong:
		return fmt.Sprintf("Shorten the %s to %d characters.", noun, maxLength)
	}
	return fmt.Sprintf("The %s has a character that can’t be stored.", noun)
}
