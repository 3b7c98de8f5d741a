package billingpages

import (
	"html/template"
	"regexp"
	"strconv"

	"github.com/shopspring/decimal"

	"tenths/server/internal/console"
	"tenths/server/internal/rules"
)

var templateFunctions = template.FuncMap{
	"formatReceiptName": formatReceiptName,
	"formatHours":       func(minutes int) string { return groupDigits(rules.FormatHours(minutes)) },
	"formatAmount":      func(amount decimal.Decimal) string { return groupDigits(amount.StringFixed(2)) },
	"formatWarning":     console.FormatWarning,
	"formatKey":         formatKey,
}

var integerPartPattern = regexp.MustCompile(`^-?[1-9][0-9]*`)

// groupDigits adds thousands separators to a decimal, without the rounding of a float.
func groupDigits(number string) string {
	return integerPartPattern.ReplaceAllStringFunc(number, func(digits string) string {
		value, err := strconv.Atoi(digits)
		if err != nil {
			return digits
		}
		return console.FormatCount(value)
	})
}
