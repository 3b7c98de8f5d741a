// Package auditpages serves the console's audit log and its summary of app activity.
package auditpages

import (
	"embed"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/internal/activity"
	"tenths/server/internal/audit"
	"tenths/server/internal/clock"
	"tenths/server/internal/console"
)

const (
	logPath      = console.BasePath + "/audit"
	activityPath = logPath + "/activity"
)

//go:embed templates
var templateFiles embed.FS

var (
	logPage = console.MustParsePage(templateFiles, map[string]any{"describeEvent": describeEvent},
		"templates/log.gohtml", "templates/period.gohtml")
	activityPage = console.MustParsePage(templateFiles, map[string]any{"formatIdentifier": formatIdentifier},
		"templates/activity.gohtml", "templates/period.gohtml")
)

// Handler serves the pages.
type Handler struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// RegisterRoutes adds the pages to the console.
func (h Handler) RegisterRoutes(routes console.Routes) {
	routes.GET("/audit", h.withPeriod(h.showLog))
	routes.GET("/audit/activity", h.withPeriod(h.showActivity))
}

type logView struct {
	Tabs            []console.Tab
	Period          period
	List            console.List
	CategoryOptions []console.Option
	Events          []audit.ListedEvent[details]
}

func (h Handler) showLog(c *gin.Context, period period) (err error) {
	view := logView{Tabs: buildTabs(logPath), Period: period, List: console.ReadList(c)}
	filter := audit.Filter{Query: view.List.Query, FirmID: console.GetFirm(c).ID, Start: period.start, End: period.end}
	for _, category := range categories {
		view.CategoryOptions = append(view.CategoryOptions, console.Option{Value: category.value, Label: category.label})
		if category.value == view.List.Filters.Get("category") {
			filter.Actions = category.actions
		}
	}
	if view.Events, view.List.TotalCount, err = audit.ListEvents[details](c.Request.Context(), h.DB, filter); err != nil {
		return err
	}
	logPage.Render(c, http.StatusOK, view)
	return nil
}

type activityView struct {
	activity.Summary
	Tabs   []console.Tab
	Period period
}

func (h Handler) showActivity(c *gin.Context, period period) error {
	summary, err := activity.LoadSummary(c.Request.Context(), h.DB, console.GetFirm(c).ID, period.start, period.end)
	if err != nil {
		return err
	}
	activityPage.Render(c, http.StatusOK, activityView{summary, buildTabs(activityPath), period})
	return nil
}

func buildTabs(currentPath string) []console.Tab {
	return []console.Tab{
		{Label: "Events", URL: logPath, IsCurrent: currentPath == logPath},
		{Label: "App activity", URL: activityPath, IsCurrent: currentPath == activityPath},
	}
}
