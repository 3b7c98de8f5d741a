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

// validateInputs applies the checks that need no stored data, and returns the inputs that pass.
func validateInputs(codeType Type, inputs []Input) ([]*Input, InputErrors) {
	var validInputs []*Input
	var inputErrors InputErrors
	rowNumberByKey := make(map[codeKey]int, len(inputs))
	for index := range inputs {
		input := &inputs[index]
		if fieldErrors := validateFields(codeType, input); len(fieldErrors) > 0 {
			inputErrors = append(inputErrors, fieldErrors...)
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

func validateFields(codeType Type, input *Input) InputErrors {
	var inputErrors InputErrors
	checkText := func(field Field, noun, text string, maxLength int) {
		inputErrors.Add(input.RowNumber, field, rules.DescribeTextViolation(noun, text, maxLength))
	}
	if codeType == TypeMatters {
		checkText(FieldClientNumber, TypeClients.GetNouns().Number, input.ClientNumber, maxNumberLength)
	}
	if input.ClientName != "" {
		checkText(FieldClientName, TypeClients.GetNouns().Name, input.ClientName, maxNameLength)
	}
	checkText(FieldNumber, codeType.GetNouns().Number, input.Number, maxNumberLength)
	if input.Name != "" {
		checkText(FieldName, codeType.GetNouns().Name, input.Name, maxNameLength)
	}
	if input.UnitRate != nil && *input.UnitRate != "" && rules.CheckDecimal(input.UnitRate, rules.MaxUnitRateDigitCount) != nil {
		inputErrors.Add(input.RowNumber, FieldUnitRate, "The unit rate isn’t valid. "+rules.RateMessage)
	}
	return inputErrors
}
