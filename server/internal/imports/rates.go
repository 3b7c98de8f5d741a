package imports

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"tenths/server/internal/codes"
)

const (
	invalidRateMessage   = "The unit rate “%.40s” isn’t valid. Use a positive figure such as 0.655."
	ambiguousRateMessage = "The unit rate “%.40s” could mean %s or %s. Write it without a thousands separator, or with 4 decimal places."
)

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
)

func (n notation) parseNumber(text string) (number decimal.Decimal, isValid bool) {
	text = currencyPattern.ReplaceAllString(text, "")
	if !n.pattern.MatchString(text) {
		return decimal.Zero, false
	}
	number, err := decimal.NewFromString(n.replacer.Replace(text))
	return number, err == nil
}

// normalizeRates rewrites each unit rate with a decimal point. A rate such as 1,250 is valid in both
// notations, so it follows the file's other rates. If they do not decide, only a point is trusted.
// In a sheet, 1.250 can also be a stored number, so decimal commas elsewhere do not decide it.
func normalizeRates(inputs []codes.Input, isSheet bool) codes.InputErrors {
	var inputErrors codes.InputErrors
	usesPoint, usesComma := findNotations(inputs, isSheet)
	for _, input := range inputs {
		if input.UnitRate == nil || *input.UnitRate == "" {
			continue
		}
		text := *input.UnitRate
		pointNumber, isPoint := pointNotation.parseNumber(text)
		commaNumber, isComma := commaNotation.parseNumber(text)
		isAmbiguous := isPoint && isComma && !pointNumber.Equal(commaNumber)
		if isAmbiguous {
			hasPoint := strings.Contains(text, ".")
			isPoint = !usesComma && (usesPoint || hasPoint)
			isComma = usesComma && !usesPoint && (!isSheet || !hasPoint)
		}
		*input.UnitRate = ""
		switch {
		case isPoint:
			*input.UnitRate = pointNumber.String()
		case isComma:
			*input.UnitRate = commaNumber.String()
		case isAmbiguous:
			inputErrors.AddUnparsedCell(input.RowNumber, codes.FieldUnitRate, text, fmt.Sprintf(ambiguousRateMessage, text, pointNumber, commaNumber))
		default:
			inputErrors.AddUnparsedCell(input.RowNumber, codes.FieldUnitRate, text, fmt.Sprintf(invalidRateMessage, text))
		}
	}
	return inputErrors
}

// findNotations reports the notations of the rates that are valid in only one. It skips a sheet's
// stored numbers, which have a decimal point in every locale.
func findNotations(inputs []codes.Input, isSheet bool) (usesPoint, usesComma bool) {
	for _, input := range inputs {
		if input.UnitRate == nil {
			continue
		}
		if _, err := parseStoredNumber(*input.UnitRate); isSheet && err == nil {
			continue
		}
		_, isPoint := pointNotation.parseNumber(*input.UnitRate)
		_, isComma := commaNotation.parseNumber(*input.UnitRate)
		usesPoint = usesPoint || isPoint && !isComma
		usesComma = usesComma || isComma && !isPoint
	}
	return usesPoint, usesComma
}
