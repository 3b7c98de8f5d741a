package codes

import (
	"fmt"
	"regexp"
	"strings"
)

const missingZerosMessage = "The firm already has this %s as %s. Has a spreadsheet removed the leading zeros? " +
	"Restore them and save the column as text."

const numberFormatMessage = "The firm already has this %s as %s. Has a spreadsheet formatted the number? Save the column as text."

const thousandsSeparatorMessage = "“%s” has a thousands separator. Has a spreadsheet formatted the number? Save the column as text. " +
	"If the separator belongs there, add this %s in the console first."

var (
	// A point is no evidence of a number format, because firms use numbers such as 412.001 and 101.00.
	thousandsSeparatorPattern = regexp.MustCompile(`^[1-9]\d{0,2}([, '’]\d{3})+([.,]00?)?$`)
	groupedIntegerPattern     = regexp.MustCompile(`^\d{1,3}([,. ]\d{3})+$`)
	zeroFractionPattern       = regexp.MustCompile(`[.,]00?$`)
	separatorRemover          = strings.NewReplacer(",", "", ".", "", " ", "")
)

// unpaddedCode identifies a code after a spreadsheet has converted its number to an integer.
type unpaddedCode struct {
	clientNumber, number, name string
}

// storedCodeIndex holds the keys of stored codes. Of two that differ only in leading zeros, it holds the longer.
type storedCodeIndex map[unpaddedCode]codeKey

func (i storedCodeIndex) addCode(key codeKey, name string) {
	code := unpaddedCode{key.clientNumber, trimLeadingZeros(key.number), name}
	if len(key.number) > len(i[code].number) {
		i[code] = key
	}
}

// describeReformatting returns "" unless key has a thousands separator, or is a stored code's with a
// number format or fewer leading zeros.
func (i storedCodeIndex) describeReformatting(codeType Type, key codeKey, name string) string {
	unformattedNumber := removeNumberFormat(key.number)
	storedKey, isStored := i[unpaddedCode{key.clientNumber, trimLeadingZeros(unformattedNumber), name}]
	switch {
	case isStored && unformattedNumber != key.number:
		return fmt.Sprintf(numberFormatMessage, codeType.GetNouns().Singular, storedKey)
	case len(storedKey.number) > len(key.number):
		return fmt.Sprintf(missingZerosMessage, codeType.GetNouns().Singular, storedKey)
	case thousandsSeparatorPattern.MatchString(key.number):
		return fmt.Sprintf(thousandsSeparatorMessage, key.number, codeType.GetNouns().Singular)
	}
	return ""
}

// checkReformattedNumbers refuses a row that would add 17 beside a stored 0017 of the same name, or
// a number such as 10,234, because the code could never be deleted.
func (p *plan) checkReformattedNumbers(inputs []*Input) {
	storedCodes, storedClients := storedCodeIndex{}, storedCodeIndex{}
	for key, code := range p.storedByKey {
		storedCodes.addCode(key, code.Name)
	}
	for number, client := range p.clients.storedByNumber {
		storedClients.addCode(codeKey{number: number}, client.Name)
	}
	for _, input := range inputs {
		if p.clients.storedByNumber[input.ClientNumber] == nil {
			p.errors.Add(input.RowNumber, FieldClientNumber,
				storedClients.describeReformatting(TypeClients, codeKey{number: input.ClientNumber}, input.ClientName))
		}
		if p.storedByKey[input.getKey()] == nil {
			p.errors.Add(input.RowNumber, FieldNumber, storedCodes.describeReformatting(p.batch.Type, input.getKey(), input.Name))
		}
	}
}

func trimLeadingZeros(number string) string {
	return strings.TrimLeft(number, "0")
}

// removeNumberFormat turns 10,234 and 10234.0 into 10234.
func removeNumberFormat(number string) string {
	number = zeroFractionPattern.ReplaceAllString(number, "")
	if groupedIntegerPattern.MatchString(number) {
		return separatorRemover.Replace(number)
	}
	return number
}
