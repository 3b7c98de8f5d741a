package billingpages

import (
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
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
