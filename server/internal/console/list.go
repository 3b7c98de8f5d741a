package console

import (
	"maps"
	"net/url"
	"strconv"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/listing"
)

const (
	searchParameter = "search"
	pageParameter   = "page"
	maxPageNumber   = 1_000_000
)

// List is the state of a list page: its filters, its page, and the count of matching rows.
type List struct {
	listing.Query
	// Filters holds every query parameter but the page number.
	Filters Form
	// Path is the list's address without filters.
	Path string
	// TotalCount is set by the handler.
	TotalCount int
}

// Tab is one link of the "tabs" and "segments" partials.
type Tab struct {
	Label, URL string
	IsCurrent  bool
}

// ReadList returns the list state in the request's query or, for a POST, in its form.
func ReadList(c *gin.Context) List {
	filters := ReadForm(c)
	list := List{Query: listing.Query{Search: filters.Get(searchParameter)}, Filters: filters, Path: c.Request.URL.Path}
	if pageNumber, err := strconv.Atoi(filters.Get(pageParameter)); err == nil && pageNumber > 0 {
		list.PageIndex = min(pageNumber, maxPageNumber) - 1
	}
	maps.DeleteFunc(filters.Values, func(name string, values []string) bool { return name == pageParameter || values[0] == "" })
	return list
}

// IsFiltered reports whether the list can be empty although the firm has rows.
func (l List) IsFiltered() bool {
	return len(l.Filters.Values) > 0 || l.PageIndex > 0
}

// BuildURL returns the address of the list with its filters, and with parameter set to value.
func (l List) BuildURL(parameter, value string) string {
	query := maps.Clone(l.Filters.Values)
	query.Del(parameter)
	if value != "" {
		query.Set(parameter, value)
	}
	return (&url.URL{Path: l.Path, RawQuery: query.Encode()}).String()
}

// BuildSegments returns a link for each value of the filter parameter.
func (l List) BuildSegments(parameter string, options []Option) []Tab {
	tabs := make([]Tab, len(options))
	for index, option := range options {
		tabs[index] = Tab{option.Label, l.BuildURL(parameter, option.Value), l.Filters.Get(parameter) == option.Value}
	}
	return tabs
}

// Pager is the position of a page within its list.
type Pager struct {
	FirstRowNumber, LastRowNumber int
	PreviousURL, NextURL          string
}

// BuildPager returns the data of the "pager" partial.
func (l List) BuildPager() Pager {
	pageNumber := l.PageIndex + 1
	pager := Pager{
		FirstRowNumber: l.PageIndex*listing.PageSize + 1,
		LastRowNumber:  min(pageNumber*listing.PageSize, l.TotalCount),
	}
	if pageNumber > 1 {
		pager.PreviousURL = l.BuildURL(pageParameter, strconv.Itoa(pageNumber-1))
	}
	if pager.LastRowNumber < l.TotalCount {
		pager.NextURL = l.BuildURL(pageParameter, strconv.Itoa(pageNumber+1))
	}
	return pager
}
