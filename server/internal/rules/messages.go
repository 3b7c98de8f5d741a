package rules

import (
	"fmt"

	"tenths/server/api"
)

// RateMessage tells an administrator what CheckDecimal accepts as a rate or an amount.
const RateMessage = "Enter a figure such as 0.655 or 1250, with no thousands separator, up to 8 digits before the point and 4 after it."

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
