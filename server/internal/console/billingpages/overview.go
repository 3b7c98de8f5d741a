package billingpages

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/exports"
	"tenths/server/internal/overview"
	"tenths/server/internal/rules"
)

var overviewPage = mustParsePage("overview*.gohtml")

type overviewView struct {
	Today           time.Time
	Month           overview.Period
	Currency        string
	Pending         exports.Pending
	Chart           chart
	List            console.List
	Outstanding     []overview.OutstandingTime
	OldDraftAgeDays int
}

// BuildMonthURL returns the address of the month that is monthOffset months from the shown one.
func (v overviewView) BuildMonthURL(monthOffset int) string {
	return v.List.BuildURL("month", v.Month.From.AddDate(0, monthOffset, 0).Format("2006-01"))
}

func (h Handler) showOverview(c *gin.Context) (err error) {
	ctx, firm := c.Request.Context(), console.GetFirm(c)
	view := overviewView{Currency: firm.Currency, List: console.ReadList(c), OldDraftAgeDays: overview.OldDraftAgeDays}
	if view.Today, err = h.getToday(c); err != nil {
		return err
	}
	view.Month = overview.GetMonth(view.Today)
	if firstDay, violation := rules.ParseWorkDate(view.List.Filters.Get("month") + "-01"); violation == nil {
		view.Month = overview.GetMonth(firstDay)
	}

	if view.Pending, err = h.Exports.SumPending(ctx, firm.ID); err != nil {
		return err
	}
	days, err := h.Overview.ListDays(ctx, firm, view.Month)
	if err != nil {
		return err
	}
	view.Chart = buildChart(days)
	if view.Outstanding, err = h.Overview.ListOutstandingTime(ctx, firm, view.Month, view.Today, view.List.Query); err != nil {
		return err
	}
	if len(view.Outstanding) > 0 {
		view.List.TotalCount = view.Outstanding[0].TotalCount
	}
	overviewPage.Render(c, http.StatusOK, view)
	return nil
}
