package codepages

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tenths/server/internal/codes"
	"tenths/server/internal/console"
)

var listPage = console.MustParsePage(templateFiles, nil, "templates/list.gohtml")

var (
	statusOptions  = []console.Option{{Label: "All"}, {Value: "open", Label: "Open"}, {Value: "closed", Label: "Closed"}}
	isOpenByStatus = map[string]*bool{"open": new(true), "closed": new(false)}
)

type listView struct {
	section
	Tabs, Segments []console.Tab
	List           console.List
	Items          []codes.Item
	Counts         codes.ItemCounts
	// Client is set if the list shows only that client's matters.
	Client *codes.Item
}

func (h Handler) showList(c *gin.Context, section section) {
	view, err := h.loadList(c, section)
	if err != nil {
		console.RenderError(c, err)
		return
	}
	listPage.Render(c, http.StatusOK, view)
}

func (h Handler) loadList(c *gin.Context, section section) (view listView, err error) {
	ctx, list := c.Request.Context(), console.ReadList(c)
	view = listView{section: section, Tabs: buildTabs(section.Type), Segments: list.BuildSegments("status", statusOptions), List: list}
	filter := codes.ItemFilter{
		Query: list.Query, FirmID: console.GetFirm(c).ID, Type: section.Type, IsOpen: isOpenByStatus[list.Filters.Get("status")],
	}
	if clientID, err := uuid.Parse(list.Filters.Get("client")); err == nil && section.Type == codes.TypeMatters {
		client, err := codes.GetItem(ctx, h.DB, filter.FirmID, codes.TypeClients, clientID)
		if err != nil {
			return listView{}, err
		}
		filter.ClientID, view.Client = &clientID, &client
	}
	view.Items, view.Counts, err = codes.ListItems(ctx, h.DB, filter)
	view.List.TotalCount = view.Counts.SelectCount(filter.IsOpen)
	return view, err
}

func buildTabs(currentType codes.Type) []console.Tab {
	tabs := make([]console.Tab, len(codes.Types))
	for index, codeType := range codes.Types {
		tabs[index] = console.Tab{Label: console.Capitalize(codeType.GetNouns().Plural), URL: buildListPath(codeType), IsCurrent: codeType == currentType}
	}
	return tabs
}

func (h Handler) submitUTBMS(c *gin.Context, section section) {
	createdCount, err := h.Editor.AddUTBMSCodes(c.Request.Context(), console.GetAuthor(c))
	switch {
	case err != nil:
		console.RenderError(c, err)
	case createdCount == 0:
		console.Redirect(c, section.Path, "Your firm already has every UTBMS code.")
	default:
		console.Redirect(c, section.Path, fmt.Sprintf("Added %s to your tasks, activity codes and expense codes.",
			console.FormatQuantity(createdCount, "UTBMS code", "UTBMS codes")))
	}
}
