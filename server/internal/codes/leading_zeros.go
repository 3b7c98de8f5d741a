package codes

import (
	"fmt"
	"strings"
)

const missingZerosMessage = "The firm already has this %s as %s. Has a spreadsheet removed the leading zeros? " +
	"Restore them and save the column as text."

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

// checkLeadingZeros refuses a row that would add 17 beside a stored 0017 of the same name, because
// the duplicate could never be deleted.
func (p *plan) checkLeadingZeros(inputs []*Input) {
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
		}
		if p.storedByKey[input.getKey()] == nil {
			p.errors.Add(input.RowNumber, FieldNumber, paddedCodes.describeMissingZeros(p.batch.Type, input.getKey(), input.Name))
		}
	}
}

func trimLeadingZeros(number string) string {
	return strings.TrimLeft(number, "0")
}
