package imports

import (
	"regexp"
	"strconv"

	"github.com/shopspring/decimal"
)

// A spreadsheet stores binary floats, which are precise to 15 significant digits.
const spreadsheetPrecision = 15

// maxComparedScale excludes the floating-point error that a format with more decimal places shows.
const maxComparedScale = 6

var (
	// nonAmountPattern matches the percent and cent signs, which scale a figure, and the month of 12-Jan or Jan-00.
	// Only in January 1900 does the day of the month equal a date's stored number.
	nonAmountPattern = regexp.MustCompile(`[%¢￠]|\d-\pL|\pL\pL-\d|\bJan`)
	// minorUnitPattern matches a figure in cents or pence, such as "30 ct" or "45p".
	minorUnitPattern = regexp.MustCompile(`^[\d.,]+ ?(p|(?i:c|cts?|cents?|pence))( |\.?$)`)
	// unitPattern matches a unit of measure, which can have digits, such as "/m2" or " per 100".
	unitPattern = regexp.MustCompile(`(?i)( ?/\pL| / | per )[\pL\d]*`)
	// affixPattern matches the text around a figure, such as "Fr. " or "S/.", but not the decimal point of "$.50".
	affixPattern = regexp.MustCompile(`^([\pL\pM/]\.|[^\d.])*|\D*$`)
)

func parseStoredNumber(unformatted string) (decimal.Decimal, error) {
	number, err := strconv.ParseFloat(unformatted, 64)
	if err != nil {
		return decimal.Zero, err
	}
	return decimal.NewFromString(strconv.FormatFloat(number, 'g', spreadsheetPrecision, 64))
}

// showsNumber reports whether formatted is storedNumber, rounded. It returns false for a date, a time,
// a percentage, a Boolean and an amount in cents, which a spreadsheet also stores as a number.
func showsNumber(formatted string, storedNumber decimal.Decimal) bool {
	if nonAmountPattern.MatchString(formatted) || minorUnitPattern.MatchString(removeUnit(formatted)) {
		return false
	}
	figure := affixPattern.ReplaceAllString(removeUnit(formatted), "")
	// A format can group digits in any way, as in 1,25,000, so its separators are removed unchecked.
	shownNumber, isValid := pointNotation.parseNumber(pointNotation.replacer.Replace(figure))
	maxRoundingError := decimal.New(5, max(shownNumber.Exponent(), -maxComparedScale)-1)
	return isValid && shownNumber.Sub(storedNumber).Abs().LessThanOrEqual(maxRoundingError)
}

func removeUnit(formatted string) string {
	return unitPattern.ReplaceAllString(formatted, "")
}
