package imports

import (
	"regexp"
	"strconv"

	"github.com/shopspring/decimal"
)

// A spreadsheet stores binary floats, which are precise to 15 significant digits.
const spreadsheetPrecision = 15

// affixPattern matches what a number format adds around a figure, such as "Fr. " or "/mile". It
// excludes the percent and cent signs, which scale the figure.
var affixPattern = regexp.MustCompile(`^(\pL\.|[^\d.%¢￠])*|[^\d%¢￠]*$`)

func parseStoredNumber(unformatted string) (decimal.Decimal, error) {
	number, err := strconv.ParseFloat(unformatted, 64)
	if err != nil {
		return decimal.Zero, err
	}
	return decimal.NewFromString(strconv.FormatFloat(number, 'g', spreadsheetPrecision, 64))
}

// showsNumber reports whether formatted is storedNumber, rounded. It is not for a date, a time, a
// percentage or a Boolean, which a spreadsheet also stores as a number.
func showsNumber(formatted string, storedNumber decimal.Decimal) bool {
	shownNumber, isValid := pointNotation.parseNumber(affixPattern.ReplaceAllString(formatted, ""))
	maxRoundingError := decimal.New(5, shownNumber.Exponent()-1)
	return isValid && shownNumber.Sub(storedNumber).Abs().LessThanOrEqual(maxRoundingError)
}
