package rules

import (
	"strings"

	"github.com/shopspring/decimal"
)

var minutesPerHour = decimal.NewFromInt(60)

// FormatHours returns minutes as hours with one decimal place, or two where needed.
func FormatHours(minutes int) string {
	hours := decimal.NewFromInt(int64(minutes)).DivRound(minutesPerHour, 2)
	return strings.TrimSuffix(hours.StringFixed(2), "0")
}

// ConvertToMinutes rounds hours half-up to whole minutes, so that 0.17 is 10.
func ConvertToMinutes(hours decimal.Decimal) int {
	return int(hours.Mul(minutesPerHour).Round(0).IntPart())
}

// CalculateAmount returns quantity × unitRate rounded half-up to two places, or nil if either is nil.
func CalculateAmount(quantity, unitRate *string) *string {
	if quantity == nil || unitRate == nil {
		return nil
	}
	return new(parseDecimal(quantity).Mul(parseDecimal(unitRate)).StringFixed(2))
}

// parseDecimal parses a value that was validated when it was received. Nil is zero.
func parseDecimal(value *string) decimal.Decimal {
	if value == nil {
		return decimal.Zero
	}
	return decimal.RequireFromString(*value)
}
