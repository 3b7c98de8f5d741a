package codes

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

const maxDescribedErrorCount = 20

// InputError is the cause for which one row is refused, in an administrator's words.
type InputError struct {
	RowNumber int
	Field     Field
	Message   string
	// UnparsedText is the text of a cell that could not be parsed, and is therefore absent from its Input.
	UnparsedText string
}

// InputErrors is an error with the reason invalid_request.
type InputErrors []InputError

// Add records message, unless it is empty.
func (e *InputErrors) Add(rowNumber int, field Field, message string) {
	if message != "" {
		*e = append(*e, InputError{RowNumber: rowNumber, Field: field, Message: message})
	}
}

// AddUnparsedCell records message for a cell whose text could not be parsed.
func (e *InputErrors) AddUnparsedCell(rowNumber int, field Field, text, message string) {
	*e = append(*e, InputError{RowNumber: rowNumber, Field: field, Message: message, UnparsedText: text})
}

// FindUnparsedText returns the text that AddUnparsedCell recorded for a cell, or "".
func (e InputErrors) FindUnparsedText(rowNumber int, field Field) string {
	for _, inputError := range e {
		if inputError.RowNumber == rowNumber && inputError.Field == field && inputError.UnparsedText != "" {
			return inputError.UnparsedText
		}
	}
	return ""
}

// SortByRow orders the errors by row number.
func (e InputErrors) SortByRow() {
	slices.SortStableFunc(e, func(left, right InputError) int { return cmp.Compare(left.RowNumber, right.RowNumber) })
}

// ToError returns the errors in row order, or nil if there are none.
func (e InputErrors) ToError() error {
	if len(e) == 0 {
		return nil
	}
	e.SortByRow()
	return e
}

func (e InputErrors) Error() string {
	var lines []string
	for _, inputError := range e[:min(len(e), maxDescribedErrorCount)] {
		lines = append(lines, fmt.Sprintf("Row %d: %s", inputError.RowNumber, inputError.Message))
	}
	if len(e) > maxDescribedErrorCount {
		lines = append(lines, fmt.Sprintf("and %d more", len(e)-maxDescribedErrorCount))
	}
	return strings.Join(lines, "\n")
}

// Unwrap supplies the reason for apperror.GetReason.
func (e InputErrors) Unwrap() error {
	return &apperror.Error{Reason: api.ErrorReasonInvalidRequest, Message: e.Error()}
}
