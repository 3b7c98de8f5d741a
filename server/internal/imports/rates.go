package imports

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"tenths/server/internal/codes"
)

// A spreadsheet stores binary floats, which are precise to 15 significant digits.
const spreadsheetPrecision = 15

const invalidRateMessage = "The unit rate “%.40s” isn’t valid. Use a positive figure such as 0.655."

// notation is a way to write a number.
type notation struct {
	pattern  *regexp.Regexp
	replacer *strings.Replacer
}

var (
	pointNotation = notation{
		regexp.MustCompile(`^([1-9]\d{0,2}([, '’]\d{3}){1,6}|\d{0,20})(\.\d{1,20})?([Ee][+-]?\d\d?)?$`),
		strings.NewReplacer(",", "", " ", "", "'", "", "’", ""),
	}
	commaNotation = notation{
		regexp.MustCompile(`^([1-9]\d{0,2}([. '’]\d{3}){1,6}|\d{0,20})(,\d{1,20})?([Ee][+-]?\d\d?)?$`),
		strings.NewReplacer(".", "", " ", "", "'", "", "’", "", ",", "."),
	}

	// currencyPattern matches a symbol or code only at either end, because in 12€50 it is the decimal separator.
	currencyPattern = regexp.MustCompile(`^([A-Z]{3})?(` + symbolExpression + `| )*|(` + symbolExpression + `| )*([A-Z]{3})?$`)

	// nonAmountPattern matches a percentage, a time or a Boolean, which a spreadsheet also stores as a number.
	nonAmountPattern = regexp.MustCompile(`%|\d:\d|^(TRUE|FALSE)$`)

	formattedDatePattern = regexp.MustCompile(`\d[-/.]\d+[-/.]\d|\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)`)
	// serialDatePattern matches the stored number of a date from 1927 to 2173.
	serialDatePattern = regexp.MustCompile(`^\d{5}$`)
	nonDigitPattern   = regexp.MustCompile(`\D`)
)

func (n notation) parseNumber(text string) (number string, isValid bool) {
	if isInCents(text) {
		return "", false
	}
	text = currencyPattern.ReplaceAllString(text, "")
	if !n.pattern.MatchString(text) {
		return "", false
	}
	value, err := decimal.NewFromString(n.replacer.Replace(text))
	return value.String(), err == nil
}

func isInCents(text string) bool {
	return strings.ContainsAny(text, "¢￠")
}

// isDateCell reports whether a spreadsheet shows its stored number as a date: in a decimal-comma
// locale, it converts 1.5 to 1 May. A date shown as 01.05 is detected by the absence of the stored digits.
func isDateCell(formatted, unformatted string) bool {
	if unformatted == "" || unformatted == formatted || shortenedNumberPattern.MatchString(formatted) {
		return false
	}
	hasStoredDigits := strings.Contains(nonDigitPattern.ReplaceAllString(formatted, ""), unformatted)
	return formattedDatePattern.MatchString(formatted) || serialDatePattern.MatchString(unformatted) && !hasStoredDigits
}

// selectRateText prefers a spreadsheet's stored number, because its format can show 0.655 as 0.66.
func selectRateText(formatted, unformatted string) string {
	number, err := strconv.ParseFloat(unformatted, 64)
	if err != nil || unformatted == formatted || isInCents(formatted) || nonAmountPattern.MatchString(formatted) {
		return formatted
	}
	return strconv.FormatFloat(number, 'g', spreadsheetPrecision, 64)
}

// normalizeRates rewrites each unit rate with a decimal point. A rate such as 1,250 is valid in both
// notations, so it follows the file's other rates. If they do not decide, only a point is trusted.
// In a sheet, 1.250 can also be a stored number, so decimal commas elsewhere do not decide it.
func normalizeRates(inputs []codes.Input, isSheet bool) codes.InputErrors {
	var inputErrors codes.InputErrors
	usesPoint, usesComma := findNotations(inputs)
	for _, input := range inputs {
		if input.UnitRate == nil || *input.UnitRate == "" {
			continue
		}
		text := *input.UnitRate
		pointNumber, isPoint := pointNotation.parseNumber(text)
		commaNumber, isComma := commaNotation.parseNumber(text)
		message := fmt.Sprintf(invalidRateMessage, text)
		if isPoint && isComma && pointNumber != commaNumber {
			hasPoint := strings.Contains(text, ".")
			isPoint = !usesComma && (usesPoint || hasPoint)
			isComma = usesComma && !usesPoint && (!isSheet || !hasPoint)
			message = fmt.Sprintf("The unit rate “%.40s” could mean %s or %s. Write it without a thousands separator, or with 4 decimal places.",
				text, pointNumber, commaNumber)
		}
		switch {
		case isPoint:
			*input.UnitRate = pointNumber
		case isComma:
			*input.UnitRate = commaNumber
		default:
			*input.UnitRate = ""
			inputErrors.AddUnparsed(input.RowNumber, codes.FieldUnitRate, text, message)
		}
	}
	return inputErrors
}

// findNotations reports the notations of the rates that are valid in only one.
func findNotations(inputs []codes.Input) (usesPoint, usesComma bool) {
	for _, input := range inputs {
		if input.UnitRate != nil {
			_, isPoint := pointNotation.parseNumber(*input.UnitRate)
			_, isComma := commaNotation.parseNumber(*input.UnitRate)
			usesPoint = usesPoint || isPoint && !isComma
			usesComma = usesComma || isComma && !isPoint
		}
	}
	return usesPoint, usesComma
}
