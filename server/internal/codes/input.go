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

// Input creates or updates one code of any type. It is matched by Number, and a matter also by
// ClientNumber. An empty Name or a nil field keeps the stored value, or takes the default in a new code.
type Input struct {
	// RowNumber identifies the input in errors.
	RowNumber    int    `json:"-"`
	ClientNumber string `json:"clientNumber,omitempty"`
	// ClientName creates or renames a matter's client.
	ClientName string `json:"clientName,omitempty"`
	// Number and Name are the code and label of a task, activity code or expense code.
	Number           string    `json:"number"`
	Name             string    `json:"name,omitempty"`
	IsOpen           *bool     `json:"open,omitempty"`
	IsBillable       *bool     `json:"billable,omitempty"`
	AllowedTaskCodes *[]string `json:"allowedTaskCodes,omitempty"`
	// An empty UnitRate removes the rate.
	UnitRate         *string `json:"unitRate,omitempty"`
	RequiresQuantity *bool   `json:"requiresQuantity,omitempty"`
}

// Field is the JSON name of a field of Input.
type Field string

// The fields of Input.
const (
	FieldClientNumber     Field = "clientNumber"
	FieldClientName       Field = "clientName"
	FieldNumber           Field = "number"
	FieldName             Field = "name"
	FieldOpen             Field = "open"
	FieldBillable         Field = "billable"
	FieldAllowedTaskCodes Field = "allowedTaskCodes"
	FieldUnitRate         Field = "unitRate"
	FieldRequiresQuantity Field = "requiresQuantity"
)

// InputError is the cause for which one row is refused, in an administrator's words.
type InputError struct {
	RowNumber int
	Field     Field
	Message   string
}

// InputErrors is an error with the reason invalid_request.
type InputErrors []InputError

// Add records message, unless it is empty.
func (e *InputErrors) Add(rowNumber int, field Field, message string) {
	if message != "" {
		*e = append(*e, InputError{RowNumber: rowNumber, Field: field, Message: message})
	}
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
