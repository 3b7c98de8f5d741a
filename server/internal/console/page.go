package console

import (
	"embed"
	"html/template"
	"io/fs"
	"maps"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/auth"
	"tenths/server/internal/web"
)

//go:embed templates
var templateFiles embed.FS

// Page is a console page inside the layout.
type Page struct {
	page web.Page
}

type layoutView struct {
	auth.Principal
	Navigation []navigationGroup
	Path       string
	Flash      string
	Warning    string
	Data       any
}

// MustParsePage parses the files that match patterns. They define "heading" and "content", and
// optionally "breadcrumb", "subheading", "actions" and "assets".
func MustParsePage(files fs.FS, functions template.FuncMap, patterns ...string) Page {
	allFunctions := maps.Clone(templateFunctions)
	maps.Copy(allFunctions, functions)
	layout := web.MustParsePage(templateFiles, allFunctions, "templates/partials/*.gohtml", "templates/layout.gohtml")
	return Page{page: layout.MustExtend(files, patterns...)}
}

// MustParsePublicPage parses a web.Page that can use the console's partials but has no sidebar.
func MustParsePublicPage(files fs.FS, patterns ...string) web.Page {
	return web.MustParsePage(templateFiles, templateFunctions, "templates/partials/*.gohtml").MustExtend(files, patterns...)
}

// Render writes the page for the signed-in administrator. Its templates receive data.
func (p Page) Render(c *gin.Context, status int, data any) {
	p.page.Render(c, status, layoutView{
		Principal:  auth.GetPrincipal(c.Request.Context()),
		Navigation: navigation,
		Path:       c.Request.URL.Path,
		Flash:      takeFlash(c, flashCookieName),
		Warning:    takeFlash(c, warningCookieName),
		Data:       data,
	})
}
