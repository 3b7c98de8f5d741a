package codes

import (
	"fmt"
	"regexp"
	"strings"
)

const missingZerosMessage = "The firm already has this %s as %s. Has a spreadsheet removed the leading zeros? " +
	"Restore them and save the column as text."

const numberFormatMessage = "The firm already has this %s as %s. Has a spreadsheet formatted the number? Save the column as text."

var (
	groupedIntegerPattern = regexp.MustCompile(`^\d{1,3}([,. ]\d{3})+$`)
	zeroFractionPattern   = regexp.MustCompile(`[.,]00?$`)
	separatorRemover      = strings.NewReplacer(",", "", ".", "", " ", "")
)

// unpaddedCode identifies a code after a spreadsheet has converted its number to an integer.
type unpaddedCode struct {
	clientNumber, number, name string
}

// paddedCodeIndex holds the keys of the stored codes whose number starts with a zero.
type paddedCodeIndex map[unpaddedCode]codeKey

func (i paddedCodeIndex) addCode(key codeKey, name string) {
	if number := trimLeadingZeros(key.number); number != key.number {
		i[unpaddedCode{key.clientNumber, number, name}] = key
	}
}

// describeMissingZeros returns "" unless a stored code differs only by having more leading zeros.
func (i paddedCodeIndex) describeMissingZeros(codeType Type, key codeKey, name string) string {
	storedKey := i[unpaddedCode{key.clientNumber, trimLeadingZeros(key.number), name}]
	if len(storedKey.number) <= len(key.number) {
		return ""
	}
	return fmt.Sprintf(missingZerosMessage, codeType.GetNouns().Singular, storedKey)
}

// checkReformattedNumbers refuses a row that would add 17 beside a stored 0017 of the same name, or
// 10,234 beside 10234, because the duplicate could never be deleted.
func (p *plan) checkReformattedNumbers(inputs []*Input) {
	paddedCodes, paddedClients := paddedCodeIndex{}, paddedCodeIndex{}
	for key, code := range p.storedByKey {
		paddedCodes.addCode(key, code.Name)
	}
	for number, client := range p.clients.storedByNumber {
		paddedClients.addCode(codeKey{number: number}, client.Name)
	}
	for _, input := range inputs {
		if p.clients.storedByNumber[input.ClientNumber] == nil {
			p.errors.Add(input.RowNumber, FieldClientNumber,
				paddedClients.describeMissingZeros(TypeClients, codeKey{number: input.ClientNumber}, input.ClientName))
			if stored := p.clients.storedByNumber[removeNumberFormat(input.ClientNumber)]; stored != nil && stored.Name == input.ClientName {
				p.errors.Add(input.RowNumber, FieldClientNumber, fmt.Sprintf(numberFormatMessage, TypeClients.GetNouns().Singular, stored.Number))
			}
		}
		if p.storedByKey[input.getKey()] == nil {
			p.errors.Add(input.RowNumber, FieldNumber, paddedCodes.describeMissingZeros(p.batch.Type, input.getKey(), input.Name))
			key := codeKey{input.ClientNumber, removeNumberFormat(input.Number)}
			if stored := p.storedByKey[key]; stored != nil && stored.Name == input.Name {
				p.errors.Add(input.RowNumber, FieldNumber, fmt.Sprintf(numberFormatMessage, p.batch.Type.GetNouns().Singular, key))
			}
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
