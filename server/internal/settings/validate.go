package settings

import (
	"slices"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"

	"tenths/server/internal/apperror"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
)

const (
	// DaysPerWeek is also the highest ISO weekday number.
	DaysPerWeek = 7

	maxFirmNameLength = 200
	minutesPerDay     = 24 * 60
)

// ValidateFirm returns apperror.FieldErrors if a setting is out of range.
func ValidateFirm(firm firms.Firm) error {
	fieldErrors := apperror.FieldErrors{}
	fieldErrors.Add("firmName", rules.DescribeTextViolation("firm’s name", firm.Name, maxFirmNameLength))

	unit, err := currency.ParseISO(firm.Currency)
	fieldErrors.Check(err == nil && unit.String() == firm.Currency, "currency", "Enter a three-letter code such as USD, GBP or EUR.")
	// LoadLocation also accepts "" and "Local", which name no zone that a phone could use.
	_, err = firm.LoadLocation()
	fieldErrors.Check(err == nil && firm.TimeZone != "" && firm.TimeZone != "Local",
		"timeZone", "Enter a time zone such as America/New_York or Europe/London.")

	maxDayMinutes := rules.ConvertToMinutes(firm.MaxDayHours)
	fieldErrors.Check(isInRange(firm.RoundingMinutes, 1, rules.MaxRoundingMinutes), "roundingMinutes", "Enter whole minutes from 1 to 60.")
	fieldErrors.Check(isInRange(maxDayMinutes, 1, minutesPerDay), "maxDayHours", "Enter hours above 0 and up to 24.")
	fieldErrors.Check(firm.MinEntryHours.GreaterThanOrEqual(decimal.Zero) && firm.MinEntryHours.LessThanOrEqual(firm.MaxDayHours),
		"minEntryHours", "Enter hours from 0 up to the daily limit.")
	fieldErrors.Check(isInRange(firm.DailyGoalMinutes, 1, minutesPerDay), "dailyGoal", "Enter hours above 0 and up to 24.")

	hasInvalidDay := slices.ContainsFunc(firm.WorkingDays, func(day int) bool { return !isInRange(day, 1, DaysPerWeek) })
	fieldErrors.Check(len(firm.WorkingDays) > 0 && !hasInvalidDay, "workingDays", "Choose at least one working day.")
	return fieldErrors.ToError()
}

func isInRange(value, minimum, maximum int) bool {
	return value >= minimum && value <= maximum
}
