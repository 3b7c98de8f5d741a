// Package clock makes the current time an injected dependency.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns UTC time at PostgreSQL's precision, so that a stored value reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// ConvertToUTC returns instant in UTC, or nil if instant is nil.
func ConvertToUTC(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC())
}

// GetStartOfDay returns the first instant in location that has the year, month and day of date.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	year, month, day := date.Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	// If daylight saving time skips midnight, time.Date can return 23:00 on the previous day.
	if start.Day() != day {
		_, start = start.ZoneBounds()
	}
	return start
}
