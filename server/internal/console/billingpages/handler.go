// Package billingpages serves the console's Overview, Review, Export and API keys pages.
package billingpages

import (
	"embed"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apikeys"
	"tenths/server/internal/clock"
	"tenths/server/internal/console"
	"tenths/server/internal/entries"
	"tenths/server/internal/exports"
	"tenths/server/internal/notifications"
	"tenths/server/internal/overview"
	"tenths/server/internal/receipts"
	"tenths/server/internal/review"
)

//go:embed templates
var templateFiles embed.FS

// Handler holds the services behind the pages.
type Handler struct {
	Clock    clock.Clock
	Overview *overview.Service
	Review   *review.Service
	Receipts *receipts.Service
	Entries  *entries.Service
	Exports  *exports.Service
	APIKeys  *apikeys.Service
	Mail     *notifications.Enqueuer
}

// RegisterRoutes adds the pages to routes.
func (h Handler) RegisterRoutes(routes console.Routes) {
	routes.GET("", console.HandleErrors(h.showOverview))
	routes.GET("/review", console.HandleErrors(h.showReview))
	routes.POST("/review", console.HandleErrors(h.submitRejection))
	routes.GET("/review/receipts/:userID/:id", console.HandleErrors(h.showReceipt))
	routes.GET("/exports", console.HandleErrors(h.showExports))
	routes.LicenceExempt.POST("/exports", console.HandleErrors(h.submitBatch))
	routes.GET("/exports/:number/:format", console.HandleErrors(h.downloadBatch))
	routes.GET("/api-keys", console.HandleErrors(h.showKeys))
	routes.POST("/api-keys", console.HandleErrors(h.submitKey))
	routes.LicenceExempt.POST("/api-keys/:id/revoke", console.HandleErrors(h.submitRevocation))
}

func mustParsePage(pattern string) console.Page {
	return console.MustParsePage(templateFiles, templateFunctions, "templates/assets.gohtml", "templates/"+pattern)
}

// newUnfilteredList returns the first page of the list beside a posted form.
func newUnfilteredList(c *gin.Context) console.List {
	return console.List{Path: c.Request.URL.Path, Filters: console.NewForm(url.Values{})}
}
