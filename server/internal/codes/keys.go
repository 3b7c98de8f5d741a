package codes

import (
	"fmt"

	"tenths/server/internal/rules"
)

const (
	maxNumberLength = 64
	maxNameLength   = 500
)

// codeKey identifies a code within its type. Only a matter has a clientNumber.
type codeKey struct {
	clientNumber, number string
}

func (k codeKey) String() string {
	if k.clientNumber == "" {
		return k.number
	}
	return k.clientNumber + "-" + k.number
}

func (i *Input) getKey() codeKey {
	return codeKey{i.ClientNumber, i.Number}
}

// validateKeys returns the inputs whose key is valid and not repeated, and the errors of the others.
func validateKeys(codeType Type, inputs []Input) ([]*Input, InputErrors) {
	var validInputs []*Input
	var inputErrors InputErrors
	rowNumberByKey := make(map[codeKey]int, len(inputs))
	for index := range inputs {
		input := &inputs[index]
		if keyErrors := validateKey(codeType, input); len(keyErrors) > 0 {
			inputErrors = append(inputErrors, keyErrors...)
		} else if rowNumber, isDuplicate := rowNumberByKey[input.getKey()]; isDuplicate {
			inputErrors.Add(input.RowNumber, FieldNumber,
				fmt.Sprintf("Duplicate %s: %s is also on row %d.", codeType.GetNouns().Number, input.getKey(), rowNumber))
		} else {
			rowNumberByKey[input.getKey()] = input.RowNumber
			validInputs = append(validInputs, input)
		}
	}
	return validInputs, inputErrors
}

func validateKey(codeType Type, input *Input) InputErrors {
	var inputErrors InputErrors
	if codeType == TypeMatters {
		inputErrors.Add(input.RowNumber, FieldClientNumber,
			rules.DescribeTextViolation(TypeClients.GetNouns().Number, input.ClientNumber, maxNumberLength))
	}
	inputErrors.Add(input.RowNumber, FieldNumber, rules.DescribeTextViolation(codeType.GetNouns().Number, input.Number, maxNumberLength))
	return inputErrors
}
