package rules

import (
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"tenths/server/api"
)

// Storage limits. MaxDurationSeconds exceeds a year, so that a timer that was never stopped is storable.
const (
	MaxTextLength      = 4000
	MaxDurationSeconds = 36_000_000
	MaxUDFCount        = 30
	MaxUDFKeyLength    = 64
	MaxUDFValueLength  = 200
	MaxReceiptCount    = 10
	// The digit counts are those before the decimal point.
	MaxQuantityDigitCount = 6
	MaxUnitRateDigitCount = 8

	minWorkYear = 2000
	maxWorkYear = 2099
)

var decimalPattern = regexp.MustCompile(`^(0|[1-9][0-9]*)(\.[0-9]{1,4})?$`)

// ParseWorkDate parses a YYYY-MM-DD date in the storable range as midnight UTC.
func ParseWorkDate(value string) (time.Time, *api.Violation) {
	date, err := time.Parse(time.DateOnly, value)
	if err != nil || date.Year() < minWorkYear || date.Year() > maxWorkYear {
		return time.Time{}, newViolation(api.ViolationReasonInvalid)
	}
	return date, nil
}

// CheckText checks that text has at most maxLength code points and that PostgreSQL can store it.
func CheckText(text string, maxLength int) *api.Violation {
	switch {
	case utf8.RuneCountInString(text) > maxLength:
		return newViolation(api.ViolationReasonTooLong)
	case strings.ContainsRune(text, 0) || !utf8.ValidString(text):
		return newViolation(api.ViolationReasonInvalid)
	}
	return nil
}

// CheckRange checks that value, unless nil, is between 0 and maximum.
func CheckRange(value *int, maximum int) *api.Violation {
	switch {
	case value == nil:
		return nil
	case *value < 0:
		return newViolation(api.ViolationReasonInvalid)
	case *value > maximum:
		return newViolation(api.ViolationReasonAboveMaximum)
	}
	return nil
}

// CheckDecimal checks that value, unless nil, is a non-negative decimal with no leading zero, at most
// maxDigitCount digits before the point and four after it. PostgreSQL returns such a value unchanged.
// The check does no arithmetic, so a huge value costs little.
func CheckDecimal(value *string, maxDigitCount int) *api.Violation {
	if value == nil {
		return nil
	}
	if !decimalPattern.MatchString(*value) {
		return newViolation(api.ViolationReasonInvalid)
	}
	if integerPart, _, _ := strings.Cut(*value, "."); len(integerPart) > maxDigitCount {
		return newViolation(api.ViolationReasonAboveMaximum)
	}
	return nil
}
