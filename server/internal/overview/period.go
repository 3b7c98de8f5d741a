package overview

import (
	"strings"
	"time"

	"tenths/server/internal/clock"
)

// Period is an inclusive range of work dates, each at midnight UTC.
type Period struct {
	From time.Time
	To   time.Time
}

// GetMonth returns the calendar month that contains date.
func GetMonth(date time.Time) Period {
	firstDay := time.Date(date.Year(), date.Month(), 1, 0, 0, 0, 0, time.UTC)
	return Period{From: firstDay, To: firstDay.AddDate(0, 1, -1)}
}

// formatDayEnds returns a PostgreSQL array literal of the instant at which each date ends in location.
func (p Period) formatDayEnds(location *time.Location) string {
	var instants []string
	for date := p.From; !date.After(p.To); date = date.AddDate(0, 0, 1) {
		instants = append(instants, clock.GetStartOfDay(date.AddDate(0, 0, 1), location).Format(time.RFC3339))
	}
	return "{" + strings.Join(instants, ",") + "}"
}
