package billingpages

import (
	"html/template"
	"regexp"
	"strconv"

	"github.com/shopspring/decimal"

	"tenths/server/api"
	"tenths/server/internal/console"
	"tenths/server/internal/rules"
)

var templateFunctions = template.FuncMap{
	"formatReceiptName": formatReceiptName,
	"formatHours":       func(minutes int) string { return groupDigits(rules.FormatHours(minutes)) },
	"formatAmount":      func(amount decimal.Decimal) string { return groupDigits(amount.StringFixed(2)) },
	"formatWarning":     func(warning api.WarningType) string { return labelsByWarning[warning] },
	"formatKey":         formatKey,
}

var labelsByWarning = map[api.WarningType]string{
	api.WarningTypeBlockBilling:    "Several tasks in one entry",
	api.WarningTypeTravelCombined:  "Travel with other work",
	api.WarningTypeMissingSubject:  "No subject",
	api.WarningTypeVagueWording:    "Vague wording",
	api.WarningTypeClericalWork:    "Clerical work",
	api.WarningTypeLikelyDuplicate: "Likely duplicate",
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
