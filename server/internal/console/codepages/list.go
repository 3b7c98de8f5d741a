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

func (h Handler) showList(c *gin.Context, section section) (err error) {
	ctx, list := c.Request.Context(), console.ReadList(c)
	view := listView{section: section, Tabs: buildTabs(section.Type), Segments: list.BuildSegments("status", statusOptions), List: list}
	filter := codes.ItemFilter{
		Query: list.Query, FirmID: console.GetFirm(c).ID, Type: section.Type, IsOpen: isOpenByStatus[list.Filters.Get("status")],
	}
	if clientID, err := uuid.Parse(list.Filters.Get("client")); err == nil && section.Type == codes.TypeMatters {
		client, err := codes.GetItem(ctx, h.DB, filter.FirmID, codes.TypeClients, clientID)
		if err != nil {
			return err
		}
		filter.ClientID, view.Client = &clientID, &client
	}
	if view.Items, view.Counts, err = codes.ListItems(ctx, h.DB, filter); err != nil {
		return err
	}
	view.List.TotalCount = view.Counts.SelectCount(filter.IsOpen)
	listPage.Render(c, http.StatusOK, view)
	return nil
}

func buildTabs(currentType codes.Type) []console.Tab {
	tabs := make([]console.Tab, len(codes.Types))
	for index, codeType := range codes.Types {
		tabs[index] = console.Tab{Label: console.Capitalize(codeType.GetNouns().Plural), URL: buildListPath(codeType), IsCurrent: codeType == currentType}
	}
	return tabs
}

func (h Handler) submitUTBMS(c *gin.Context, section section) error {
	createdCount, err := h.Editor.AddUTBMSCodes(c.Request.Context(), console.GetAuthor(c))
	if err != nil {
		return err
	}
	message := "Your firm already has every UTBMS code."
	if createdCount > 0 {
		message = fmt.Sprintf("Added %s to your tasks, activity codes and expense codes.",
			console.FormatQuantity(createdCount, "UTBMS code", "UTBMS codes"))
	}
	console.Redirect(c, section.Path, message)
	return nil
}
