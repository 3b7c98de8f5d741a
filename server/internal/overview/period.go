package overview

import "time"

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
