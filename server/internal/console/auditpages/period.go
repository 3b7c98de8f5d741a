package auditpages

import (
	"cmp"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/clock"
	"tenths/server/internal/console"
)

const defaultPeriodDays = 30

// period is a range of whole days in the firm's time zone.
type period struct {
	Location *time.Location
	// Form holds the fields "from" and "to".
	Form       console.Form
	start, end time.Time
}

func (h Handler) withPeriod(next func(*gin.Context, period) error) gin.HandlerFunc {
	return console.HandleErrors(func(c *gin.Context) error {
		location, err := console.GetFirm(c).LoadLocation()
		if err != nil {
			return err
		}
		return next(c, readPeriod(console.ReadForm(c), h.Clock.Now().In(location)))
	})
}

// readPeriod returns an empty period if the form has an error.
func readPeriod(form console.Form, now time.Time) period {
	lastDay := readDate(form, "to", now)
	firstDay := readDate(form, "from", lastDay.AddDate(0, 0, 1-defaultPeriodDays))
	form.CheckDateOrder(&firstDay, &lastDay)
	location := now.Location()
	if len(form.Errors) > 0 {
		return period{Location: location, Form: form}
	}
	return period{
		Location: location,
		Form:     form,
		start:    clock.GetStartOfDay(firstDay, location),
		end:      clock.GetStartOfDay(lastDay.AddDate(0, 0, 1), location),
	}
}

// readDate fills an empty field with defaultDate, which it also returns for an invalid field.
func readDate(form console.Form, name string, defaultDate time.Time) time.Time {
	form.Set(name, cmp.Or(form.Get(name), defaultDate.Format(time.DateOnly)))
	return *cmp.Or(form.ReadWorkDate(name), &defaultDate)
}
