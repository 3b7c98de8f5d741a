package billingpages

import (
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/rules"
)

// getToday returns the firm's current date as a work date.
func (h Handler) getToday(c *gin.Context) (time.Time, error) {
	location, err := console.GetFirm(c).LoadLocation()
	if err != nil {
		return time.Time{}, err
	}
	year, month, day := h.Clock.Now().In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC), nil
}

// readDate returns nil for an empty field, and for an invalid one, whose error it adds to form.
func readDate(form console.Form, name string) *time.Time {
	if form.Get(name) == "" {
		return nil
	}
	date, violation := rules.ParseWorkDate(form.Get(name))
	if violation != nil {
		form.Errors.Add(name, "Enter a date from 2000 to 2099.")
		return nil
	}
	return &date
}
