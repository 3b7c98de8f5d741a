// Package billingpages serves the console's Overview, Review, Export and API keys pages.
package billingpages

import (
	"embed"
	"net/url"
	"time"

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
	"tenths/server/internal/rules"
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
	routes.GET("", handleErrors(h.showOverview))
	routes.GET("/review", handleErrors(h.showReview))
	routes.POST("/review", handleErrors(h.submitRejection))
	routes.GET("/review/receipts/:userID/:id", handleErrors(h.showReceipt))
	routes.GET("/exports", handleErrors(h.showExports))
	routes.LicenceExempt.POST("/exports", handleErrors(h.submitBatch))
	routes.GET("/exports/:number/:format", handleErrors(h.downloadBatch))
	routes.GET("/api-keys", handleErrors(h.showKeys))
	routes.POST("/api-keys", handleErrors(h.submitKey))
	routes.LicenceExempt.POST("/api-keys/:id/revoke", handleErrors(h.submitRevocation))
}

func handleErrors(handleRequest func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handleRequest(c); err != nil {
			console.RenderError(c, err)
		}
	}
}

func mustParsePage(pattern string) console.Page {
	return console.MustParsePage(templateFiles, templateFunctions, "templates/assets.gohtml", "templates/"+pattern)
}

// getToday returns the firm's current date as a work date.
func (h Handler) getToday(c *gin.Context) (time.Time, error) {
	location, err := console.GetFirm(c).LoadLocation()
	if err != nil {
		return time.Time{}, err
	}
	year, month, day := h.Clock.Now().In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC), nil
}

// readDate returns nil for an empty field, and for an invalid one, whose error it adds to form.
func readDate(form console.Form, name string) *time.Time {
	if form.Get(name) == "" {
		return nil
	}
	date, violation := rules.ParseWorkDate(form.Get(name))
	if violation != nil {
		form.Errors.Add(name, "Enter a date from 2000 to 2099.")
		return nil
	}
	return &date
}

// newUnfilteredList returns the first page of the list beside a posted form.
func newUnfilteredList(c *gin.Context) console.List {
	return console.List{Path: c.Request.URL.Path, Filters: console.NewForm(url.Values{})}
}
