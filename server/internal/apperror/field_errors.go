package apperror

import (
	"maps"
	"slices"
	"strings"

	"tenths/server/api"
)

// FieldErrors maps each invalid field of an input to a message in the user's words.
// As an error it has the reason invalid_request.
type FieldErrors map[string]string

// Add records message for field, unless message is empty or the field already has one.
func (e FieldErrors) Add(field, message string) {
	if message != "" && e[field] == "" {
		e[field] = message
	}
}

// Check records message for field unless isValid.
func (e FieldErrors) Check(isValid bool, field, message string) {
	if !isValid {
		e.Add(field, message)
	}
}

// ToError returns nil if every field is valid.
func (e FieldErrors) ToError() error {
	if len(e) == 0 {
		return nil
	}
	return e
}

func (e FieldErrors) Error() string {
	var messages []string
	for _, field := range slices.Sorted(maps.Keys(e)) {
		messages = append(messages, field+": "+e[field])
	}
	return strings.Join(messages, " ")
}

// Unwrap supplies the reason for GetReason and GetStatus.
func (e FieldErrors) Unwrap() error {
	return &Error{Reason: api.ErrorReasonInvalidRequest, Message: e.Error()}
}
