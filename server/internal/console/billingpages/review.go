package billingpages

import (
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/overview"
	"tenths/server/internal/review"
	"tenths/server/internal/users"
)

var reviewPage = mustParsePage("review*.gohtml")

var groupOptions = []console.Option{
	{Label: "Entries"},
	{Value: string(review.DimensionDate), Label: "By date"},
	{Value: string(review.DimensionTimekeeper), Label: "By timekeeper"},
	{Value: string(review.DimensionClient), Label: "By client"},
	{Value: string(review.DimensionMatter), Label: "By matter"},
}

var subsetOptions = []console.Option{
	{Label: "All entries"},
	{Value: string(review.SubsetUnexported), Label: "Not yet exported"},
	{Value: string(review.SubsetExported), Label: "Exported"},
	{Value: string(review.SubsetWarnings), Label: "With warnings"},
	{Value: string(review.SubsetTime), Label: "Time only"},
	{Value: string(review.SubsetExpenses), Label: "Expenses only"},
}

type reviewView struct {
	Firm          firms.Firm
	List          console.List
	Tabs          []console.Tab
	SubsetOptions []console.Option
	// HasFilters is false if only the default period applies.
	HasFilters    bool
	PreviousMonth overview.Period
	// Dimension is empty for the list of entries.
	Dimension review.Dimension
	Totals    review.Totals
	Rows      []review.Row
	Groups    []review.Group
	Rejection console.Form
}

// GetPageNumber returns the value of the list's page parameter.
func (v reviewView) GetPageNumber() int {
	return v.List.PageIndex + 1
}

// BuildGroupURL returns the address of the entries that group sums.
func (v reviewView) BuildGroupURL(group review.Group) string {
	list := v.List
	list.Filters = console.NewForm(maps.Clone(list.Filters.Values))
	list.Filters.Del("group")
	if v.Dimension == review.DimensionDate {
		list.Filters.Set("from", group.Key)
		return list.BuildURL("to", group.Key)
	}
	return list.BuildURL(string(v.Dimension), group.Key)
}

func (h Handler) showReview(c *gin.Context) error {
	return h.renderReview(c, http.StatusOK, console.ReadList(c), console.NewForm(nil))
}

func (h Handler) renderReview(c *gin.Context, status int, list console.List, rejection console.Form) error {
	today, err := h.getToday(c)
	if err != nil {
		return err
	}
	month := overview.GetMonth(today)
	view := reviewView{
		Firm:          console.GetFirm(c),
		List:          list,
		Tabs:          list.BuildSegments("group", groupOptions),
		SubsetOptions: subsetOptions,
		HasFilters:    list.BuildURL("group", "") != list.Path,
		PreviousMonth: overview.GetMonth(month.From.AddDate(0, -1, 0)),
		Rejection:     rejection,
	}
	group := list.Filters.Get("group")
	if slices.ContainsFunc(groupOptions, func(option console.Option) bool { return option.Value == group }) {
		view.Dimension = review.Dimension(group)
	}

	filter := readFilter(list.Filters, view.Firm.ID, month)
	if len(list.Filters.Errors) > 0 {
		reviewPage.Render(c, http.StatusBadRequest, view)
		return nil
	}
	selection, err := h.Review.SelectEntries(c.Request.Context(), filter)
	if err != nil {
		return err
	}
	if err := view.loadPage(selection); err != nil {
		return err
	}
	// A rejection can empty the last page.
	if list.PageIndex > 0 && len(view.Rows)+len(view.Groups) == 0 {
		c.Redirect(http.StatusSeeOther, list.BuildURL("page", ""))
		return nil
	}
	reviewPage.Render(c, status, view)
	return nil
}

func (v *reviewView) loadPage(selection review.Selection) (err error) {
	if v.Totals, err = selection.SumEntries(); err != nil {
		return err
	}
	if v.Dimension == "" {
		v.List.TotalCount = v.Totals.EntryCount
		v.Rows, err = selection.ListRows(v.List.Query)
		return err
	}
	v.Groups, err = selection.ListGroups(v.Dimension, v.List.Query)
	if len(v.Groups) > 0 {
		v.List.TotalCount = v.Groups[0].GroupCount
	}
	return err
}

// readFilter sets defaultPeriod in a form that has no dates, so that no page reads the firm's whole
// history unless asked to. Unexported entries are listed whatever their date.
func readFilter(form console.Form, firmID string, defaultPeriod overview.Period) review.Filter {
	subset := review.Subset(form.Get("show"))
	if !form.Has("from") && !form.Has("to") && subset != review.SubsetUnexported {
		form.Set("from", defaultPeriod.From.Format(time.DateOnly))
		form.Set("to", defaultPeriod.To.Format(time.DateOnly))
	}
	from, to := form.ReadWorkDate("from"), form.ReadWorkDate("to")
	form.CheckDateOrder(from, to)
	return review.Filter{
		FirmID: firmID,
		From:   from,
		To:     to,
		Subset: subset,
		SearchByDimension: map[review.Dimension]string{
			review.DimensionTimekeeper: users.NormalizeEmail(form.Get("timekeeper")),
			review.DimensionClient:     form.Get("client"),
			review.DimensionMatter:     form.Get("matter"),
		},
	}
}
