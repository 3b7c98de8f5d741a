// Package peoplepages serves the console's People pages, and the page that a set-password link opens.
package peoplepages

import (
	"embed"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/internal/clock"
	"tenths/server/internal/console"
	"tenths/server/internal/notifications"
	"tenths/server/internal/people"
)

const listPath = console.BasePath + "/people"

//go:embed templates
var templateFiles embed.FS

var listPage = console.MustParsePage(templateFiles, nil, "templates/list.gohtml", "templates/status.gohtml")

var statusOptions = []console.Option{{Label: "Active"}, {Value: "deactivated", Label: "Deactivated"}}

// Handler serves the People pages.
type Handler struct {
	DB     *gorm.DB
	Clock  clock.Clock
	People *people.Service
	Mail   *notifications.Enqueuer
}

// RegisterRoutes adds the pages to the console.
func (h Handler) RegisterRoutes(routes console.Routes) {
	routes.GET("/people", console.HandleErrors(h.showList))
	routes.GET("/people/new", showNewPerson)
	routes.POST("/people/new", console.HandleErrors(h.submitNewPerson))
	routes.GET("/people/:id", h.withPerson(showPerson))
	routes.POST("/people/:id", h.withPerson(h.submitPerson))
	routes.POST("/people/:id/password-link", h.withPerson(h.submitLinkRequest))
	routes.POST("/people/:id/invitation", h.withPerson(h.submitInvitation))
	routes.POST("/people/:id/unlink", h.handleAction(h.People.UnlinkPerson, "%s is signed out, and can link another work account."))
	routes.POST("/people/:id/reactivate", h.handleAction(h.People.ReactivatePerson, "%s is reactivated."))
	routes.LicenceExempt.POST("/people/:id/deactivate", h.handleAction(h.People.DeactivatePerson, "%s is deactivated and signed out."))
	routes.LicenceExempt.POST("/people/:id/sign-out", h.handleAction(h.People.SignOutPerson, "%s is signed out everywhere."))
}

type listView struct {
	List       console.List
	Segments   []console.Tab
	People     []people.Person
	Counts     people.Counts
	IsReadOnly bool
}

func (h Handler) showList(c *gin.Context) error {
	list := console.ReadList(c)
	filter := people.Filter{Query: list.Query, FirmID: console.GetFirm(c).ID, IsActive: list.Filters.Get("status") != "deactivated"}
	rows, counts, err := people.ListPeople(c.Request.Context(), h.DB, filter, h.Clock.Now())
	if err != nil {
		return err
	}
	list.TotalCount = counts.DeactivatedCount
	if filter.IsActive {
		list.TotalCount = counts.ActiveCount
	}
	listPage.Render(c, http.StatusOK, listView{
		List:       list,
		Segments:   list.BuildSegments("status", statusOptions),
		People:     rows,
		Counts:     counts,
		IsReadOnly: !console.GetFirm(c).LicenceActive,
	})
	return nil
}
