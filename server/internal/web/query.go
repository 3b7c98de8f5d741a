package web

import (
	"net/url"

	"github.com/gin-gonic/gin"
)

// AppendQuery returns path with the request's query, for a link between the pages of one flow.
func AppendQuery(c *gin.Context, path string) string {
	return (&url.URL{Path: path, RawQuery: c.Request.URL.Query().Encode()}).String()
}
