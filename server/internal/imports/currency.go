package imports

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/currency"
	"golang.org/x/text/unicode/norm"

	"tenths/server/internal/codes"
)

// symbolExpression matches a currency symbol such as $ or US$, but no cent sign, which scales its number.
const symbolExpression = `[A-Z]{0,2}[^\P{Sc}¢￠]`

var (
	symbolOrWordPattern = regexp.MustCompile(symbolExpression + `|\pL+`)
	// currencyLabelPattern matches a code such as USD, or a symbol.
	currencyLabelPattern = regexp.MustCompile(`^([A-Z]{3}|` + symbolExpression + `)$`)
	taxAbbreviations     = []string{"GST", "HST", "VAT"}
)

// missingSymbolByCode holds the symbols for which currency.NarrowSymbol returns the code.
var missingSymbolByCode = map[string]string{"AFN": "؋", "AMD": "֏", "AZN": "₼", "GHS": "₵", "IRR": "﷼"}

// localSymbolByCode holds the symbols whose letters are not the country code, with which a currency code starts.
var localSymbolByCode = map[string]string{
	"AUD": "A$", "BMD": "BD$", "BND": "B$", "BRL": "R$", "BSD": "B$", "CAD": "C$", "DOP": "RD$", "EGP": "E£", "FJD": "F$",
	"GBP": "UK£", "GYD": "G$", "JMD": "J$", "KYD": "CI$", "LBP": "L£", "LRD": "L$", "NAD": "N$", "NIO": "C$", "SBD": "SI$",
	"SGD": "S$", "SYP": "S£", "TOP": "T$", "TWD": "NT$", "USD": "U$", "XAF": "CFA", "XCD": "EC$", "XOF": "CFA", "XPF": "CFP",
}

// checkRateCurrencies adds an error to f for each parsed rate that names a currency other than currencyCode.
func (f *File) checkRateCurrencies(currencyCode string) error {
	unit, err := currency.ParseISO(currencyCode)
	if err != nil {
		return fmt.Errorf("parse currencyCode %q: %w", currencyCode, err)
	}
	currencySymbol := cmp.Or(missingSymbolByCode[currencyCode], fmt.Sprint(currency.NarrowSymbol(unit)))
	for index, input := range f.Inputs {
		text := f.formattedRates[index]
		if input.UnitRate == nil || *input.UnitRate == "" || !hasForeignCurrency(text, currencyCode, currencySymbol) {
			continue
		}
		*input.UnitRate = ""
		message := fmt.Sprintf("The unit rate “%.40s” is in another currency. Convert it to %s, your firm’s currency.", text, currencyCode)
		f.Errors.AddUnparsedCell(input.RowNumber, codes.FieldUnitRate, text, message)
	}
	return nil
}

// hasForeignCurrency applies the rule of the app's function of the same name to each label in text.
func hasForeignCurrency(text, currencyCode, currencySymbol string) bool {
	countryCode := currencyCode[:2]
	for _, label := range listCurrencyLabels(text) {
		sign := strings.TrimLeftFunc(label, unicode.IsLetter)
		ownLabels := []string{currencyCode, localSymbolByCode[currencyCode]}
		if strings.Contains(currencySymbol, sign) {
			ownLabels = append(ownLabels, sign, countryCode+sign)
		}
		if !slices.Contains(ownLabels, label) {
			return true
		}
	}
	return false
}

// listCurrencyLabels returns the symbols and codes in text, to which a number format can add other words.
func listCurrencyLabels(text string) []string {
	// NFKC converts a full-width symbol, such as ￥, to its usual form.
	tokens := symbolOrWordPattern.FindAllString(norm.NFKC.String(removeUnit(text)), -1)
	return slices.DeleteFunc(tokens, func(token string) bool {
		return !currencyLabelPattern.MatchString(token) || slices.Contains(taxAbbreviations, token)
	})
}
