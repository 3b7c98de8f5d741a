// Package apperror defines errors that carry an API reason, and maps them to HTTP responses.
package apperror

import (
	"errors"
	"fmt"

	"tenths/server/api"
)

// Error is an expected failure. Its message is sent to the caller.
type Error struct {
	Reason  api.ErrorReason
	Message string
}

func (e *Error) Error() string {
	return e.Message
}

// New returns an Error with a formatted message.
func New(reason api.ErrorReason, format string, args ...any) error {
	return &Error{Reason: reason, Message: fmt.Sprintf(format, args...)}
}

// GetReason returns the reason in err's chain: empty for nil, and internal for an uncoded error.
func GetReason(err error) api.ErrorReason {
	if err == nil {
		return ""
	}
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Reason
	}
	return api.ErrorReasonInternal
}

// GetMessage returns the message that is safe to send. An uncoded error discloses nothing.
func GetMessage(err error) string {
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Message
	}
	return "internal server error"
}
